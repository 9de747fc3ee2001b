import { checkOpen } from './accounts';
import { isDay, type Day } from './days';
import { sum, toCents, type Cents } from './money';
import {
  checkDailyLimit,
  checkItemLimit,
  checkPositive,
  isBankCashAccount,
  DEFAULT_MONEY_LIMITS,
  type MoneyLimits,
} from './money-rules';
import { refusal, type Refusal } from './refusal';
import type { Account } from './wire/accounts';
import type { Movement } from './wire/movements';

export const MOVEMENT_KINDS = ['transfer', 'payment'] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

export const MOVEMENT_STATUSES = ['scheduled', 'processing', 'completed', 'failed', 'cancelled'] as const;
export type MovementStatus = (typeof MOVEMENT_STATUSES)[number];

export const NOT_CANCELLABLE = refusal('not_cancellable', 'Only a scheduled item can be cancelled');

type Party = Pick<Account, 'id' | 'type' | 'isExternal' | 'availableBalance' | 'closedOn'>;

/** Failed and cancelled items moved nothing. */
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

function checkSource(from: Party): Refusal | undefined {
  if (isBankCashAccount(from)) return checkOpen(from, 'fromAccountId');
  return refusal('source_invalid', 'Send from a checking or savings account at the bank', 'fromAccountId');
}

export function checkDestination(to: Party, fromAccountId: string): Refusal | undefined {
  if (to.id === fromAccountId) return refusal('same_account', 'Choose two different accounts', 'toAccountId');
  if (!to.isExternal) return checkOpen(to, 'toAccountId');
  return refusal('destination_invalid', 'Transfers go only to your accounts at the bank', 'toAccountId');
}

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

export interface ProposedMovement {
  kind: MovementKind;
  amount: Cents;
  scheduledFor: Day;
  today: Day;
  from: Party;
  /** For a transfer. */
  to?: Party;
  /** `paymentsOn` its date. */
  paidThatDay: Cents;
  limits?: MoneyLimits;
}

export function checkMovementAmount(proposal: Omit<ProposedMovement, 'from'> & { from?: Party }) {
  const { kind, amount, scheduledFor, today, from, paidThatDay, limits = DEFAULT_MONEY_LIMITS } = proposal;
  const isShort = from !== undefined && scheduledFor === today && amount > toCents(from.availableBalance);
  return (
    checkPositive(amount) ??
    checkItemLimit(amount, limits, kind) ??
    (kind === 'payment' ? checkDailyLimit(amount, paidThatDay, limits, kind) : undefined) ??
    (isShort ? refusal('insufficient_funds', 'Exceeds available balance', 'amount') : undefined)
  );
}

export function checkMovement(proposal: ProposedMovement): Refusal | undefined {
  const { from, to, scheduledFor, today } = proposal;
  return (
    checkSource(from) ??
    (to && checkDestination(to, from.id)) ??
    checkMovementDay(scheduledFor, today) ??
    checkMovementAmount(proposal)
  );
}
