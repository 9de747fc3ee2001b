import type { Attachment } from '@bank/contract/wire/transactions';
import type { PhotoDraft } from '../../drafts/domain/draft';
import type { PhotoRef } from '../domain/photo-ref';

export interface ShownPhoto extends PhotoRef, Partial<Pick<Attachment, 'pageCount' | 'filedBy'>> {
  kind: Attachment['kind'];
  /** Set until the bank has it. */
  draft?: PhotoDraft;
}

export const shownDraft = (draft: PhotoDraft): ShownPhoto => ({
  id: draft.id,
  transactionId: draft.subject?.id ?? null,
  kind: draft.kind,
  draft,
});

export const isPdfPhoto = ({ pageCount, draft }: ShownPhoto): boolean => Boolean(pageCount ?? draft?.isPdf);

/** It is the bank that draws a PDF's first page. */
export const hasPicture = ({ draft }: ShownPhoto): boolean => !draft || (draft.converted && !draft.isPdf);
