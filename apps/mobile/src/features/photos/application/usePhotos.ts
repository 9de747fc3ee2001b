import { MAX_ATTACHMENTS, type AttachmentKind } from '@bank/contract/attachments';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useDrafts } from '../../drafts/application/drafts';
import { draftsOf, type PhotoDraft } from '../../drafts/domain/draft';
import type { ShownTransaction } from '../../transactions/application/useTransaction';
import { photosOf } from '../domain/kept-photo';
import { keepListing, keptPhotos } from '../infrastructure/kept-photos';
import { finishUpload } from './uploads';

export interface ShownPhoto {
  id: string;
  kind: AttachmentKind;
  /** Set until the bank has it. */
  draft?: PhotoDraft;
}

/** A transaction's photos: the bank's, as last seen until it answers, then those not sent yet. */
export function usePhotos({ id, attachments, attachmentCount }: ShownTransaction) {
  const drafts = useDrafts(
    useShallow((state) => draftsOf(state.drafts, id).filter((draft) => draft.type === 'photo')),
  );

  const kept = useStore(
    keptPhotos(),
    useShallow((state) => photosOf(state.kept, id)),
  );
  useEffect(() => void (attachments && keepListing(id, attachments)), [id, attachments]);

  // An upload whose answer was lost shows up among the bank's photos, and needs no retry.
  useEffect(() => {
    for (const photo of attachments ?? []) void finishUpload(photo);
  }, [drafts, attachments]);

  const atBank = attachments ?? kept;
  const unsent = drafts.filter((draft) => !atBank.some((photo) => photo.id === draft.id));
  const photos: ShownPhoto[] = [
    ...atBank,
    ...unsent.map((draft) => ({ id: draft.id, kind: draft.kind, draft })),
  ];
  /** Photos that the row counts, but whose list has not loaded. */
  const unlisted = attachments ? 0 : Math.max(0, attachmentCount - kept.length);
  const taken = photos.length + unlisted;
  return { photos, unlisted, taken, room: Math.max(0, MAX_ATTACHMENTS - taken) };
}
