import { isCashType } from './accounts';
import { formatMoney, toCents, type Cents } from './money';
import { refusal, type Refusal } from './refusal';
import type { Account } from './wire/accounts';

export const LIMIT_NAMES = ['transfer', 'payment', 'dailyPayment', 'deposit', 'dailyDeposit'] as const;

/** The bank's settings, as decimal amounts: for one item, and for one customer's day. */
export type MoneyLimits = Record<(typeof LIMIT_NAMES)[number], string>;

/** What the app assumes until the bank has answered. */
export const DEFAULT_MONEY_LIMITS: MoneyLimits = {
  transfer: '10000.00',
  payment: '2500.00',
  dailyPayment: '2500.00',
  deposit: '5000.00',
  dailyDeposit: '10000.00',
};

/** Only these send money and take checks. */
export const isBankCashAccount = ({ type, isExternal }: Pick<Account, 'type' | 'isExternal'>): boolean =>
  !isExternal && isCashType(type);

export function checkPositive(amount: Cents): Refusal | undefined {
  return amount > 0 ? undefined : refusal('amount_not_positive', 'Enter an amount greater than 0', 'amount');
}

export function checkItemLimit(amount: Cents, limits: MoneyLimits, kind: 'transfer' | 'payment' | 'deposit') {
  const limit = toCents(limits[kind]);
  if (amount <= limit) return undefined;
  const item = kind === 'deposit' ? 'check' : kind;
  return refusal(`${kind}_limit`, `Exceeds the limit of ${formatMoney(limit)} per ${item}`, 'amount');
}

export function checkDailyLimit(
  amount: Cents,
  used: Cents,
  limits: MoneyLimits,
  kind: 'payment' | 'deposit',
) {
  const limit = toCents(kind === 'payment' ? limits.dailyPayment : limits.dailyDeposit);
  if (used + amount <= limit) return undefined;
  const left = formatMoney(Math.max(0, limit - used) as Cents);
  return refusal(
    `daily_${kind}_limit`,
    `Exceeds the daily ${kind} limit of ${formatMoney(limit)}. ${left} is left for that day`,
    'amount',
  );
}

export const KEY_VOIDED = refusal('key_voided', 'This request was called off, and no money moved');
