import { isDay, type Day } from './days';
import { formatMoney, negate, sum, toCents, type Cents } from './money';
import { checkDailyLimit, checkItemLimit, checkPositive, type MoneyLimits } from './money-rules';
import { refusal, type Refusal } from './refusal';
import { checkLine, tidy } from './text';
import type { Movement } from './wire/movements';

export const MOVEMENT_KINDS = ['transfer', 'payment'] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

export const MOVEMENT_STATUSES = ['scheduled', 'processing', 'completed', 'failed', 'cancelled'] as const;
export type MovementStatus = (typeof MOVEMENT_STATUSES)[number];

export const MAX_MEMO_LENGTH = 80;

/** A memo as it is stored. */
export const tidyMemo = (typed: string | null | undefined): string | null => tidy(typed ?? '') || null;

export const checkMemo = (typed: string | null | undefined): Refusal | undefined =>
  typed?.trim() ? checkLine(typed, { field: 'memo', label: 'Memo', limit: MAX_MEMO_LENGTH }) : undefined;

/** Failed and canceled items moved nothing. */
export const isLive = ({ status }: Pick<Movement, 'status'>): boolean =>
  status !== 'failed' && status !== 'cancelled';

/** What counts against the daily payment limit of `day`. */
export const paymentsOn = (
  day: Day,
  movements: readonly Pick<Movement, 'kind' | 'status' | 'scheduledFor' | 'amount'>[],
): Cents =>
  sum(
    movements
      .filter((movement) => movement.kind === 'payment' && movement.scheduledFor === day && isLive(movement))
      .map(({ amount }) => toCents(amount)),
  );

/** The same date next year, or February 28 for a leap day. */
export function lastSchedulableDay(today: Day): Day {
  const nextYear = Number(today.slice(0, 4)) + 1;
  const sameDate = `${nextYear}${today.slice(4)}`;
  return isDay(sameDate) ? sameDate : `${nextYear}-02-28`;
}

export function checkMovementDay(day: Day, today: Day): Refusal | undefined {
  if (day < today) return refusal('date_past', 'That date has passed at the bank', 'scheduledFor');
  if (day <= lastSchedulableDay(today)) return undefined;
  return refusal('date_too_far', 'Choose a date at most a year ahead', 'scheduledFor');
}

export const checkDestination = (toAccountId: string, fromAccountId: string): Refusal | undefined =>
  toAccountId === fromAccountId
    ? refusal('same_account', 'Choose two different accounts', 'toAccountId')
    : undefined;

/** A transfer names an account and a payment names a payee, never both. */
export function checkRecipient(request: {
  kind: MovementKind;
  toAccountId?: string | null;
  payeeId?: string | null;
}): Refusal | undefined {
  const [needed, barred] =
    request.kind === 'transfer'
      ? (['toAccountId', 'payeeId'] as const)
      : (['payeeId', 'toAccountId'] as const);
  if (!request[needed]) return refusal('recipient_missing', `A ${request.kind} needs ${needed}`, needed);
  return request[barred]
    ? refusal('recipient_extra', `A ${request.kind} takes no ${barred}`, barred)
    : undefined;
}

interface ProposedAmount {
  kind: MovementKind;
  amount: Cents;
  /** `paymentsOn` its date. */
  paidThatDay: Cents;
  limits: MoneyLimits;
}

export const checkMovementAmount = ({
  kind,
  amount,
  paidThatDay,
  limits,
}: ProposedAmount): Refusal | undefined =>
  checkPositive(amount) ??
  checkItemLimit(amount, limits, kind) ??
  (kind === 'payment' ? checkDailyLimit(amount, paidThatDay, limits, kind) : undefined);

/** The form's warning for an item dated today. The database decides, as it takes the hold. */
export const checkFunds = (amount: Cents, availableBalance: string): Refusal | undefined =>
  amount > toCents(availableBalance)
    ? refusal('insufficient_funds', 'Exceeds available balance', 'amount')
    : undefined;

/** Nothing can be sent back from a loan, so it takes no more than is owed, less what is `promised` to it. */
export function checkPayoff(
  amount: Cents,
  loan: { availableBalance: string },
  promised: Cents,
): Refusal | undefined {
  const left = Math.max(0, negate(sum([toCents(loan.availableBalance), promised]))) as Cents;
  if (amount <= left) return undefined;
  const counting = promised > 0 ? `, after the ${formatMoney(promised)} that is scheduled or on its way` : '';
  return refusal(
    'exceeds_amount_owed',
    `Exceeds the ${formatMoney(left)} left to pay on this loan${counting}`,
    'amount',
  );
}
