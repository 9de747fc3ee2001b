import { MAX_ATTACHMENTS, type AttachmentKind } from '@bank/contract/attachments';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useDrafts } from '../../drafts/application/drafts';
import { draftsOf, type PhotoDraft } from '../../drafts/domain/draft';
import { keptPhotos } from '../infrastructure/kept-photos';
import { finishUpload } from './uploads';

export interface ShownPhoto {
  id: string;
  kind: AttachmentKind;
  /** Set until the bank has it. */
  draft?: PhotoDraft;
}

/** A transaction's photos: the bank's, then those not sent yet. */
export function usePhotos({ id, attachments, attachmentCount }: Transaction) {
  const drafts = useDrafts(
    useShallow((state) => draftsOf(state.drafts, id).filter((draft) => draft.type === 'photo')),
  );

  // An upload whose answer was lost shows up among the bank's photos, and needs no retry.
  useEffect(() => {
    for (const photo of attachments) void finishUpload(photo);
  }, [drafts, attachments]);

  const unsent = drafts.filter((draft) => !attachments.some((photo) => photo.id === draft.id));
  const photos: ShownPhoto[] = [
    ...attachments,
    ...unsent.map((draft) => ({ id: draft.id, kind: draft.kind, draft })),
  ];
  const onPhone = useStore(
    keptPhotos(),
    ({ kept }) => attachments.filter((photo) => kept.some((file) => file.id === photo.id)).length,
  );
  const taken = attachmentCount + unsent.length;
  return { photos, notOnPhone: attachmentCount - onPhone, taken, room: Math.max(0, MAX_ATTACHMENTS - taken) };
}
