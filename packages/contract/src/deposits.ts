import type { Day } from './days';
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

export function checkDeposit(
  account: Pick<Account, 'type' | 'isExternal'>,
  amount: Cents,
  depositedToday: Cents,
  limits = DEFAULT_MONEY_LIMITS,
) {
  if (isBankCashAccount(account)) return checkDepositAmount(amount, depositedToday, limits);
  return refusal(
    'deposit_account_invalid',
    'Deposit to a checking or savings account at the bank',
    'accountId',
  );
}
