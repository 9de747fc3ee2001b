import type { Day } from './days';
import { sum, toCents, type Cents } from './money';
import { checkDailyLimit, checkItemLimit, checkPositive, type MoneyLimits } from './money-rules';
import type { Refusal } from './refusal';
import type { Deposit } from './wire/deposits';

export const DEPOSIT_STATUSES = ['submitted', 'under_review', 'accepted', 'rejected'] as const;
export type DepositStatus = (typeof DEPOSIT_STATUSES)[number];

export const CHECK_SIDES = ['front', 'back'] as const;
export type CheckSide = (typeof CHECK_SIDES)[number];

/** What counts against the daily deposit limit of `day`. */
export const depositsOn = (
  day: Day,
  deposits: readonly Pick<Deposit, 'status' | 'submittedOn' | 'amount'>[],
): Cents =>
  sum(
    deposits
      .filter(({ status, submittedOn }) => submittedOn === day && status !== 'rejected')
      .map(({ amount }) => toCents(amount)),
  );

export const checkDepositAmount = (
  amount: Cents,
  depositedToday: Cents,
  limits: MoneyLimits,
): Refusal | undefined =>
  checkPositive(amount) ??
  checkItemLimit(amount, limits, 'deposit') ??
  checkDailyLimit(amount, depositedToday, limits, 'deposit');
