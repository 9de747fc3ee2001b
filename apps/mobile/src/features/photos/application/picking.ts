import { isPdf } from '@bank/contract/attachments';
import { MAX_IMAGE_BYTES } from '@bank/contract/limits';
import { createStore, useStore } from 'zustand';
import { pickFile, type PickedFile } from '../../../core/device/file-picker';
import {
  pickFromLibrary,
  recoverPickedPhotos,
  takePhoto,
  type PickedPhoto,
} from '../../../core/device/photo-picker';
import { i18n } from '../../../core/i18n/i18n';
import { currentSignIn, perSignIn } from '../../../core/sign-in';
import { PICK_UNDER_WAY } from '../../../core/storage/entry-names';
import { removeTemporaryFile } from '../../../core/storage/temporary-files';
import { userEntry } from '../../../core/storage/user-storage';
import { addPdf, addPhoto, type Destination } from './uploads';

export type PhotoSource = 'camera' | 'library' | 'pdf';

export interface PickTarget extends Destination {
  /** How many more photos it can take. */
  room: number;
}

interface Picks {
  /** This run of the app has opened a picker. */
  opened: boolean;
  /** The pick that an earlier run died with. */
  lost?: PickTarget;
  /** A line for each file of the latest pick that was not added. */
  leftOut?: { transactionId: string | undefined; lines: string[] };
}

/** Android can destroy the app behind the picker, and its result then comes with no hint of what it was for. */
const savedTarget = userEntry<PickTarget>(PICK_UNDER_WAY);

const picks = perSignIn(() => createStore<Picks>(() => ({ opened: false })));

export const useLostPick = () => useStore(picks(), ({ lost }) => lost);

export const dismissLostPick = () => picks().setState({ lost: undefined });

/** Of a transaction, or with none, of the receipts. */
export const useLeftOut = (transactionId?: string) =>
  useStore(picks(), ({ leftOut }) => (leftOut?.transactionId === transactionId ? leftOut?.lines : undefined));

export const dismissLeftOut = () => picks().setState({ leftOut: undefined });

async function tellLeftOut({ subject }: PickTarget, outcomes: Promise<string | undefined>[]): Promise<void> {
  const state = picks();
  const lines = (await Promise.all(outcomes)).filter((line) => line !== undefined);
  if (lines.length > 0) state.setState({ leftOut: { transactionId: subject?.id, lines } });
}

const removeFile = ({ uri }: PickedPhoto) => void removeTemporaryFile(uri).catch(() => undefined);

/** With no target, the photos were picked under a sign-in that has ended. */
function addPicked(photos: PickedPhoto[], target: PickTarget | undefined, isOnlyCopy = true): void {
  if (!target) return photos.forEach(removeFile);
  const outcomes = photos.map(async (photo, index) => {
    const name = photo.fileName ?? i18n.t('photos.position', { number: index + 1, count: photos.length });
    if (index < target.room)
      return (await addPhoto(target, photo.uri, isOnlyCopy)) ? undefined : i18n.t('photos.noImage', { name });
    removeFile(photo);
    return i18n.t('photos.noRoom', { name, count: target.room });
  });
  void tellLeftOut(target, outcomes);
}

async function addPickedPdf(file: PickedFile | 'tooLarge', target: PickTarget): Promise<string | undefined> {
  if (file === 'tooLarge') return i18n.t('photos.pdfTooLarge', { megabytes: MAX_IMAGE_BYTES / 2 ** 20 });
  const { name, bytes } = file;
  if (!isPdf(bytes)) return i18n.t('photos.noPdf', { name });
  const reason = await addPdf(target, bytes);
  return reason && i18n.t('photos.refused', { name, reason });
}

/** Resolves when the picker closes. Each file then goes its own way, whichever screen is showing. */
export async function pickPhotos(source: PhotoSource, target: PickTarget): Promise<'closed' | 'denied'> {
  const signIn = currentSignIn();
  picks().setState({ opened: true, leftOut: undefined });
  // A full disk must not keep the user from the camera.
  await savedTarget.write(target).catch(() => undefined);
  try {
    if (source === 'pdf') {
      const file = await pickFile(['application/pdf'], MAX_IMAGE_BYTES);
      if (file && !signIn.ended) void tellLeftOut(target, [addPickedPdf(file, target)]);
      return 'closed';
    }
    const picked = source === 'camera' ? await takePhoto() : await pickFromLibrary(target.room);
    if (picked === 'denied') return picked;
    addPicked(picked, signIn.ended ? undefined : target, source === 'camera');
    return 'closed';
  } finally {
    savedTarget.remove().catch(() => undefined);
  }
}

/**
 * Takes up the photos that Android kept, which it does when it destroys the activity but not when it kills the
 * process. The launch leaves the picker's files alone while a target is saved.
 */
export async function recoverPick(): Promise<void> {
  const state = picks();
  const photos = await recoverPickedPhotos().catch(() => []);
  const target = await savedTarget.read().catch(() => undefined);
  // The app can lock and unlock behind a picker that is still open.
  if (photos.length === 0 && state.getState().opened) return;
  if (photos.length > 0) addPicked(photos, target);
  else if (target) state.setState({ lost: target });
  await savedTarget.remove().catch(() => undefined);
}
