import { isCashType } from './accounts';
import { formatMoney, type Cents } from './money';
import { refusal, type Refusal } from './refusal';
import type { Account } from './wire/accounts';

/** Only these send money and take checks. */
export const isBankCashAccount = ({ type, isExternal }: Pick<Account, 'type' | 'isExternal'>): boolean =>
  !isExternal && isCashType(type);

export function checkPositive(amount: Cents): Refusal | undefined {
  return amount > 0 ? undefined : refusal('amount_not_positive', 'Enter an amount greater than 0', 'amount');
}

export function checkItemLimit(amount: Cents, limit: Cents, kind: 'transfer' | 'payment' | 'deposit') {
  if (amount <= limit) return undefined;
  const item = kind === 'deposit' ? 'check' : kind;
  return refusal(`${kind}_limit`, `Exceeds the limit of ${formatMoney(limit)} per ${item}`, 'amount');
}

export function checkDailyLimit(amount: Cents, used: Cents, limit: Cents, kind: 'payment' | 'deposit') {
  if (used + amount <= limit) return undefined;
  const left = formatMoney(Math.max(0, limit - used) as Cents);
  return refusal(
    `daily_${kind}_limit`,
    `Exceeds the daily ${kind} limit of ${formatMoney(limit)}. ${left} is left for that day`,
    'amount',
  );
}

export const KEY_VOIDED = refusal('key_voided', 'This request was called off, and no money moved');
