import { storedPhotoSize } from '@bank/contract/attachments';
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
import type { PhotoDraft } from '../../drafts/domain/draft';
import { keepFile } from '../infrastructure/kept-photos';
import { thenRemove, withPlainCopy } from '../../../core/storage/plain-copies';
import { writePhoto } from './attachments';
import { showReceipt } from './receipt-list';

// Photos take turns at each step, which keeps their order, holds one full-size picture in memory, and suits a weak signal.
const inStorageQueue = oneAtATime();
const inConversionQueue = oneAtATime();
const inUploadQueue = oneAtATime();

export function findPhotoDraft(id: string): PhotoDraft | undefined {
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
    const { uri } = await inConversionQueue(() => prepareImage(originalUri, { fit: storedPhotoSize }));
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
    const unfit = refused && [413, 415].includes(error.status);
    await keepDraft(draft, { failure: failureOf(error), unfit, ...(refused && { idempotencyKey: newId() }) });
  }
}

/** Ends a draft that the bank now holds. Its picture stays on the phone, for viewing offline. */
export async function finishUpload(id: string): Promise<void> {
  const draft = findPhotoDraft(id);
  if (!draft) return;
  const picture = draft.isPdf ? undefined : readPicture(id).catch(() => undefined);
  const [bytes] = await Promise.all([picture, dropDraft(draft)]);
  if (bytes) await keepFile(id, 'full', bytes);
}

function send({ id, subject, kind, idempotencyKey }: PhotoDraft, uri: string): Promise<unknown> {
  const onProgress = (done: number, total?: number) =>
    setActivity(id, { step: 'sending', progress: total ? done / total : 0 });
  const input = { files: { file: { uri } }, idempotencyKey, onProgress };
  if (!subject) return api.call('POST /receipts', { ...input, body: { id } }).then(showReceipt);
  const params = { id: subject.id };
  return writePhoto(
    subject.id,
    api.call('POST /transactions/:id/attachments', { ...input, params, body: { id, kind } }),
  );
}

async function upload(id: string): Promise<void> {
  const draft = findPhotoDraft(id);
  if (!draft || !connectivity.getState().online) return;
  await keepDraft(draft, { untried: false });
  await withPicture(draft, (uri) => send(draft, uri).then(() => finishUpload(id)));
}

async function uploadIfReady(id: string): Promise<void> {
  if (findPhotoDraft(id)?.converted && connectivity.getState().online) {
    setActivity(id, { step: 'sending' });
    await inUploadQueue(() => upload(id));
  }
  setActivity(id, undefined);
}

export type Destination = Pick<PhotoDraft, 'subject' | 'kind'>;

const newDraft = ({ subject, kind }: Destination): PhotoDraft => ({
  type: 'photo',
  id: newId(),
  subject,
  position: nextPosition(),
  kind,
  idempotencyKey: newId(),
  converted: false,
  untried: true,
});

/**
 * Shows a picked photo at once, stores it, and starts to send it if the phone is online. It removes the picker's file.
 * One that cannot be converted is refused, with false, unless the app has the only copy.
 */
export async function addPhoto(to: Destination, originalUri: string, isOnlyCopy: boolean): Promise<boolean> {
  const draft = newDraft(to);
  showDraft(draft, { step: 'preparing', originalUri });
  await inStorageQueue(() => keepOriginal(draft, originalUri));
  await thenRemove(originalUri, (uri) => convert(draft, uri));
  const isRefused = !isOnlyCopy && findPhotoDraft(draft.id)?.converted === false;
  if (isRefused) await dropDraft(draft);
  else void uploadIfReady(draft.id);
  return !isRefused;
}

/** Stores a PDF, and sends it if the phone is online. Resolves to the reason if the bank will not take the file. */
export async function addPdf(to: Destination, bytes: Uint8Array): Promise<string | undefined> {
  const draft = { ...newDraft(to), isPdf: true, converted: true };
  showDraft(draft, { step: 'preparing' });
  await keepPicture(draft.id, bytes);
  await keepDraft(draft);
  await uploadIfReady(draft.id);
  const { unfit, failure } = findPhotoDraft(draft.id) ?? {};
  if (!unfit) return undefined;
  await dropDraft(draft);
  return failure;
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
