import { MAX_ATTACHMENTS, type AttachmentKind } from '@bank/contract/attachments';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { dropDraft, useDrafts } from '../../drafts/application/drafts';
import { draftsOf, type PhotoDraft } from '../../drafts/domain/draft';
import type { ShownTransaction } from '../../transactions/application/useTransaction';

export interface ShownPhoto {
  id: string;
  kind: AttachmentKind;
  /** Set until the bank has it. */
  draft?: PhotoDraft;
}

/** A transaction's photos: the bank's, then those still on the phone. */
export function usePhotos({ id, attachments, attachmentCount }: ShownTransaction) {
  const drafts = useDrafts(
    useShallow((state) => draftsOf(state.drafts, id).filter((draft) => draft.type === 'photo')),
  );

  // An upload whose answer was lost shows up among the bank's photos, and needs no retry.
  useEffect(() => {
    for (const draft of drafts)
      if (attachments?.some((photo) => photo.id === draft.id)) void dropDraft(draft);
  }, [drafts, attachments]);

  const unsent = drafts.filter((draft) => !attachments?.some((photo) => photo.id === draft.id));
  const photos: ShownPhoto[] = [
    ...(attachments ?? []),
    ...unsent.map((draft) => ({ id: draft.id, kind: draft.kind, draft })),
  ];
  /** Photos that the row counts, but whose list has not loaded. */
  const unlisted = attachments ? 0 : attachmentCount;
  const taken = photos.length + unlisted;
  return { photos, unlisted, taken, room: Math.max(0, MAX_ATTACHMENTS - taken) };
}
