import { isCashType } from '@bank/contract/accounts';
import { negate, toCents, type Cents } from '@bank/contract/money';
import type { Account } from '@bank/contract/wire/accounts';

/** A debt's balance is negative, so "owes more than 500" is a threshold of -500. */
export const thresholdFor = (account: Account, entered: Cents): Cents =>
  isCashType(account.type) ? entered : negate(entered);

/** A threshold as the user reads it. */
export function readThreshold(
  account: Account,
  threshold: Cents,
): { kind: 'below' | 'owing'; amount: Cents } {
  return isCashType(account.type) || threshold > 0
    ? { kind: 'below', amount: threshold }
    : { kind: 'owing', amount: negate(threshold) };
}

/** Such an alert stays silent until the balance has come back. */
export const isAlreadyPast = (account: Account, threshold: Cents): boolean =>
  toCents(account.availableBalance) < threshold;
