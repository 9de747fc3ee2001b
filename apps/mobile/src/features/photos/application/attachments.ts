import type { AttachmentKind } from '@bank/contract/attachments';
import type { Attachment } from '@bank/contract/wire/transactions';
import { notifyManager } from '@tanstack/react-query';
import { api } from '../../../core/api/api';
import { unlessAlreadyGone } from '../../../core/api/api-error';
import { queryClient } from '../../../core/query/query-client';
import { changeRow, changeRows, transactionKeys } from '../../transactions/application/row-cache';
import type { ShownTransaction } from '../../transactions/application/useTransaction';
import { forgetPhoto } from './photo-files';

/** Applies a change that the bank has made to whatever shows the row, and resolves once the screens have it. */
async function showChange(id: string, change: (photos: Attachment[]) => Attachment[]): Promise<void> {
  const before = queryClient.getQueryData<ShownTransaction>(transactionKeys.detail(id))?.attachments;
  if (before) {
    const attachments = change(before);
    const attachmentCount = attachments.length;
    changeRows((row) =>
      row.id === id ? { ...row, attachmentCount, ...('attachments' in row && { attachments }) } : row,
    );
  } else {
    // Lists hold only a count, which may or may not include this change already.
    api.call('GET /transactions/:id', { params: { id } }).then(
      ({ attachmentCount }) => changeRow(id, { attachmentCount }),
      () => undefined,
    );
  }
  void queryClient.invalidateQueries({
    queryKey: transactionKeys.all,
    predicate: ({ queryKey: [, kind, key] }) => (kind === 'detail' ? key === id && !before : kind !== 'list'),
  });
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}

export const showAttachment = (photo: Attachment): Promise<void> =>
  showChange(photo.transactionId, (photos) =>
    photos.some(({ id }) => id === photo.id)
      ? photos.map((other) => (other.id === photo.id ? photo : other))
      : [...photos, photo],
  );

export async function markAttachment(id: string, kind: AttachmentKind): Promise<void> {
  await showAttachment(await api.call('PATCH /attachments/:id', { params: { id }, body: { kind } }));
}

export async function deleteAttachment(transactionId: string, id: string): Promise<void> {
  await api.call('DELETE /attachments/:id', { params: { id } }).catch(unlessAlreadyGone);
  await showChange(transactionId, (photos) => photos.filter((photo) => photo.id !== id));
  await forgetPhoto(id);
}
