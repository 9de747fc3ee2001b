import type { AttachmentKind } from '@bank/contract/attachments';
import type { CurrentNote } from '@bank/contract/notes';
import type { Transaction } from '@bank/contract/wire/transactions';

/** Enough of a transaction to say what a draft belongs to, even when the row is gone. */
export type Subject = Pick<Transaction, 'id' | 'description' | 'merchant' | 'amount' | 'postedAt'> &
  Partial<Pick<Transaction, 'accountId'>>;

export const subjectOf = ({ id, accountId, description, merchant, amount, postedAt }: Subject): Subject => ({
  id,
  accountId,
  description,
  merchant,
  amount,
  postedAt,
});

interface AnyDraft {
  id: string;
  /** Orders the drafts. */
  position: number;
  /** Why it cannot be sent, or why the last attempt failed. */
  failure?: string;
}

/** Its id is its transaction's. */
export interface NoteDraft extends AnyDraft {
  type: 'note';
  subject: Subject;
  text: string;
  baseVersion: number;
  /** Notes sent without an answer. A conflict with one of these is with this phone's own save. */
  unanswered: (string | null)[];
  /** The other device's note, until the user chooses. */
  theirs?: CurrentNote;
}

/** Its id becomes the photo's id at the bank. */
export interface PhotoDraft extends AnyDraft {
  type: 'photo';
  /** None for a receipt whose charge the bank is to find. */
  subject?: Subject;
  isPdf?: boolean;
  kind: AttachmentKind;
  idempotencyKey: string;
  /** False while its file is still the original, which is never sent. */
  converted: boolean;
  /** True until the first upload starts. After that the bank may hold it, whatever the phone has heard. */
  untried?: boolean;
  /** The bank will not take this file, so a retry is of no use. */
  unfit?: boolean;
}

export type Draft = NoteDraft | PhotoDraft;

/** What is being done with a draft right now. A draft with none waits for the user. */
export type Activity =
  { step: 'typing' } | { step: 'preparing'; originalUri?: string } | { step: 'sending'; progress?: number };

/** The drafts of one transaction, or of all, oldest first. */
export const draftsOf = (drafts: Record<string, Draft>, transactionId?: string): Draft[] =>
  Object.values(drafts)
    .filter(({ subject }) => transactionId === undefined || subject?.id === transactionId)
    .sort((a, b) => a.position - b.position);

export function groupBySubject(drafts: Draft[]): { subject: Subject | undefined; drafts: Draft[] }[] {
  const subjects = new Map(drafts.map(({ subject }) => [subject?.id, subject]));
  return [...subjects.values()].map((subject) => ({
    subject,
    drafts: drafts.filter((draft) => draft.subject?.id === subject?.id),
  }));
}
