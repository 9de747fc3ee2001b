import { MAX_ATTACHMENTS } from '@bank/contract/attachments';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useDrafts } from '../../drafts/application/drafts';
import { draftsOf } from '../../drafts/domain/draft';
import { keptPhotos } from '../infrastructure/kept-photos';
import { useIsWanted } from './removals';
import { shownDraft, type ShownPhoto } from './shown-photo';
import { finishUpload } from './uploads';

/** The drafts of a transaction, or with none the receipts, that are not among those `atBank`. */
export function useUnsentPhotos(transactionId: string | undefined, atBank?: { id: string }[]): ShownPhoto[] {
  const drafts = useDrafts(
    useShallow((state) =>
      draftsOf(state.drafts)
        .filter((draft) => draft.type === 'photo')
        .filter(({ subject }) => subject?.id === transactionId),
    ),
  );

  // An upload whose answer was lost shows up among the bank's photos, and needs no retry.
  useEffect(() => {
    for (const { id } of atBank ?? []) void finishUpload(id);
  }, [drafts, atBank]);

  return drafts.filter((draft) => !atBank?.some(({ id }) => id === draft.id)).map(shownDraft);
}

/** A transaction's photos: the bank's, then those not sent yet. */
export function usePhotos(row: Transaction) {
  const unsent = useUnsentPhotos(row.id, row.attachments);
  const attachments = row.attachments.filter(useIsWanted());
  const attachmentCount = row.attachmentCount - (row.attachments.length - attachments.length);
  const photos: ShownPhoto[] = [...attachments, ...unsent];
  const onPhone = useStore(
    keptPhotos(),
    ({ kept }) => attachments.filter((photo) => kept.some((file) => file.id === photo.id)).length,
  );
  const taken = attachmentCount + unsent.length;
  return { photos, notOnPhone: attachmentCount - onPhone, taken, room: Math.max(0, MAX_ATTACHMENTS - taken) };
}
