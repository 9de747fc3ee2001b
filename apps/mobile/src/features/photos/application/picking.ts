import type { AttachmentKind } from '@bank/contract/attachments';
import { createStore, useStore } from 'zustand';
import { pickFromLibrary, recoverPickedPhotos, takePhoto } from '../../../core/device/photo-picker';
import { currentSignIn, perSignIn } from '../../../core/sign-in';
import { PICK_UNDER_WAY } from '../../../core/storage/entry-names';
import { removeTemporaryFile } from '../../../core/storage/temporary-files';
import { userEntry } from '../../../core/storage/user-storage';
import type { Subject } from '../../drafts/domain/draft';
import { addPhoto } from './uploads';

export type PhotoSource = 'camera' | 'library';

interface PickTarget {
  subject: Subject;
  kind: AttachmentKind;
  /** How many more photos the transaction can take. */
  room: number;
}

/** Android can destroy the app behind the picker, and its result then comes with no hint of what it was for. */
const savedTarget = userEntry<PickTarget>(PICK_UNDER_WAY);

/** `opened`: this run of the app has opened a picker. `lost`: the transaction whose pick an earlier run died with. */
const picks = perSignIn(() => createStore<{ opened: boolean; lost?: Subject }>(() => ({ opened: false })));

export const useLostPick = () => useStore(picks(), ({ lost }) => lost);

export const dismissLostPick = () => picks().setState({ lost: undefined });

/** With no target, the photos were picked under a sign-in that has ended. */
function addPicked(uris: string[], target: PickTarget | undefined): void {
  for (const [index, uri] of uris.entries()) {
    if (target && index < target.room) void addPhoto(target.subject, target.kind, uri);
    else removeTemporaryFile(uri).catch(() => undefined);
  }
}

/** Resolves when the picker closes. Each photo then goes its own way, whichever screen is showing. */
export async function pickPhotos(source: PhotoSource, target: PickTarget): Promise<'closed' | 'denied'> {
  const signIn = currentSignIn();
  picks().setState({ opened: true });
  // A full disk must not keep the user from the camera.
  await savedTarget.write(target).catch(() => undefined);
  try {
    const picked = source === 'camera' ? await takePhoto() : await pickFromLibrary(target.room);
    if (picked === 'denied') return picked;
    addPicked(picked, signIn.ended ? undefined : target);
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
  const uris = await recoverPickedPhotos().catch(() => []);
  const target = await savedTarget.read().catch(() => undefined);
  // The app can lock and unlock behind a picker that is still open.
  if (uris.length === 0 && state.getState().opened) return;
  if (uris.length > 0) addPicked(uris, target);
  else if (target) state.setState({ lost: target.subject });
  await savedTarget.remove().catch(() => undefined);
}
