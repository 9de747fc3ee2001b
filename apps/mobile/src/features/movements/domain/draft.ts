import type { Day } from '@bank/contract/days';
import { isLive } from '@bank/contract/movements';
import type { Movement, MovementRequest } from '@bank/contract/wire/movements';

/** What Review shows and Confirm sends. */
export type MovementDraft = Pick<
  Movement,
  'kind' | 'fromAccountId' | 'toAccountId' | 'payeeId' | 'payee' | 'amount' | 'scheduledFor'
> &
  Pick<MovementRequest, 'memo' | 'repeat'>;

/** What another screen fills the form with. */
export type MovementStart = Partial<
  Pick<Movement, 'fromAccountId' | 'toAccountId' | 'payeeId' | 'amount' | 'memo'>
>;

/** Once its date has passed at the bank, a draft is for today. */
export const draftOn = (draft: MovementDraft, today: Day): MovementDraft =>
  draft.scheduledFor < today ? { ...draft, scheduledFor: today } : draft;

/** Two sent at once are the same even across midnight. Two scheduled for different days are not. */
export const isRepeatOf = (earlier: Movement, draft: MovementDraft, today: Day): boolean =>
  isLive(earlier) &&
  earlier.fromAccountId === draft.fromAccountId &&
  earlier.toAccountId === draft.toAccountId &&
  earlier.payeeId === draft.payeeId &&
  earlier.amount === draft.amount &&
  draftOn(earlier, today).scheduledFor === draft.scheduledFor;
