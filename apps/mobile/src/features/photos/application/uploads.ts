import type { AttachmentKind } from '@bank/contract/attachments';
import type { Attachment } from '@bank/contract/wire/transactions';
import { api } from '../../../core/api/api';
import { ApiError } from '../../../core/api/api-error';
import { connectivity } from '../../../core/api/connectivity';
import { prepareImage } from '../../../core/device/images';
import { i18n } from '../../../core/i18n/i18n';
import { newId } from '../../../core/ids';
import { oneAtATime } from '../../../core/one-at-a-time';
import { readFileBytes } from '../../../core/storage/temporary-files';
import {
  draftStore,
  dropDraft,
  findDraft,
  keepDraft,
  keepPicture,
  nextPosition,
  readPicture,
  setActivity,
  showDraft,
} from '../../drafts/application/drafts';
import { failureOf } from '../../drafts/application/failure';
import type { PhotoDraft, Subject } from '../../drafts/domain/draft';
import { keepFile } from '../infrastructure/kept-photos';
import { thenRemove, withPlainCopy } from '../../../core/storage/plain-copies';
import { writePhoto } from './attachments';

// Photos take turns at each step, which keeps their order, holds one full-size picture in memory, and suits a weak signal.
const inStorageQueue = oneAtATime();
const inConversionQueue = oneAtATime();
const inUploadQueue = oneAtATime();

function findPhotoDraft(id: string): PhotoDraft | undefined {
  const draft = findDraft(id);
  return draft?.type === 'photo' ? draft : undefined;
}

/** Comes first, so that neither a failed conversion nor a kill during one loses the photo. */
async function keepOriginal(draft: PhotoDraft, uri: string): Promise<void> {
  const original = await readFileBytes(uri).catch(() => undefined);
  if (original) await keepPicture(draft.id, original);
  await keepDraft(draft);
}

/** Replaces the stored original with the picture as it will be sent. */
async function convert(draft: PhotoDraft, originalUri: string): Promise<void> {
  try {
    const { uri } = await inConversionQueue(() => prepareImage(originalUri));
    await keepPicture(draft.id, await thenRemove(uri, readFileBytes));
    await keepDraft(draft, { converted: true, failure: undefined });
  } catch {
    await keepDraft(draft, { failure: i18n.t('photos.notConverted') });
  }
}

/** Runs `work` on a plain copy of the draft's picture, and records why it failed. */
async function withPicture(draft: PhotoDraft, work: (uri: string) => Promise<void>): Promise<void> {
  try {
    const bytes = await readPicture(draft.id);
    if (bytes) await withPlainCopy(`${draft.id}.jpg`, bytes, work);
    else await keepDraft(draft, { failure: i18n.t('photos.fileLost') });
  } catch (error) {
    // The bank repeats a refusal for as long as the key is the same.
    const refused = error instanceof ApiError && !error.outcomeUnknown;
    await keepDraft(draft, { failure: failureOf(error), ...(refused && { idempotencyKey: newId() }) });
  }
}

/** Ends a draft that the bank now holds. Its picture stays on the phone, for viewing offline. */
export async function finishUpload(photo: Attachment): Promise<void> {
  const draft = findPhotoDraft(photo.id);
  if (!draft) return;
  const picture = readPicture(draft.id).catch(() => undefined);
  const [bytes] = await Promise.all([picture, dropDraft(draft)]);
  if (bytes) await keepFile(photo.id, 'full', bytes);
}

async function upload(id: string): Promise<void> {
  const draft = findPhotoDraft(id);
  if (!draft || !connectivity.getState().online) return;
  await withPicture(draft, async (uri) => {
    const sending = api.call('POST /transactions/:id/attachments', {
      params: { id: draft.subject.id },
      body: { id, kind: draft.kind },
      files: { file: { uri } },
      idempotencyKey: draft.idempotencyKey,
      onProgress: (done, total) => setActivity(id, { step: 'sending', progress: total ? done / total : 0 }),
    });
    await finishUpload(await writePhoto(draft.subject.id, sending));
  });
}

async function uploadIfReady(id: string): Promise<void> {
  if (findPhotoDraft(id)?.converted && connectivity.getState().online) {
    setActivity(id, { step: 'sending' });
    await inUploadQueue(() => upload(id));
  }
  setActivity(id, undefined);
}

/** Shows a picked photo at once, stores it, and sends it if the phone is online. It removes the picker's file. */
export async function addPhoto(subject: Subject, kind: AttachmentKind, originalUri: string): Promise<void> {
  const draft: PhotoDraft = {
    type: 'photo',
    id: newId(),
    subject,
    position: nextPosition(),
    kind,
    idempotencyKey: newId(),
    converted: false,
  };
  showDraft(draft, { step: 'preparing', originalUri });
  await inStorageQueue(() => keepOriginal(draft, originalUri));
  await thenRemove(originalUri, (uri) => convert(draft, uri));
  await uploadIfReady(draft.id);
}

/** Tries a waiting photo again, from the step that failed. */
export async function sendPhoto(id: string): Promise<void> {
  const draft = findPhotoDraft(id);
  if (!draft || draftStore().getState().activities[id]) return;
  if (!draft.converted) {
    setActivity(id, { step: 'preparing' });
    await withPicture(draft, (uri) => convert(draft, uri));
  }
  await uploadIfReady(id);
}
