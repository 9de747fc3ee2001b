import type { AttachmentKind } from '@bank/contract/attachments';
import type { Attachment, Transaction } from '@bank/contract/wire/transactions';
import { api } from '../../../core/api/api';
import { unlessAlreadyGone } from '../../../core/api/api-error';
import { withRow } from '../../../core/query/cached-list';
import { catchUp, writeRow } from '../../../core/store/catch-up';
import type { PhotoRef } from '../domain/photo-ref';

const withPhotos = (row: Transaction, attachments: Attachment[]): Transaction => ({
  ...row,
  attachments,
  attachmentCount: attachments.length,
});

/** Waits for a write that answers with a photo, and resolves once its transaction shows it. */
export const writePhoto = (transactionId: string, write: Promise<Attachment>): Promise<Attachment> =>
  writeRow(transactionId, write, (photo, row) => withPhotos(row, withRow(row.attachments, photo)));

export const markAttachment = (transactionId: string, id: string, kind: AttachmentKind) =>
  writePhoto(transactionId, api.call('PATCH /attachments/:id', { params: { id }, body: { kind } }));

export function deletePhoto({ id, transactionId }: PhotoRef): Promise<void> {
  const params = { id };
  if (transactionId === null)
    return api.call('DELETE /receipts/:id', { params }).catch(unlessAlreadyGone).then(catchUp);
  const deletion = api.call('DELETE /attachments/:id', { params }).catch(unlessAlreadyGone);
  const isOther = (photo: Attachment) => photo.id !== id;
  return writeRow(transactionId, deletion, (_, row) => withPhotos(row, row.attachments.filter(isOther)));
}
