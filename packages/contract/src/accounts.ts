import { addDays, type Day } from './days';
import { refusal, type Refusal } from './refusal';
import { checkLine } from './text';

export const ACCOUNT_TYPES = ['checking', 'savings', 'credit', 'loan'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

/** Cash accounts make up the total. On the others a negative balance is money owed. */
export const isCashType = (type: AccountType): boolean => type === 'checking' || type === 'savings';

/** A closed account leaves the totals and takes no new money. Its history stays readable. */
export const isOpen = ({ closedOn }: { closedOn?: string | null }): boolean => !closedOn;

export const checkInstitutionName = (name: string) =>
  checkLine(name, { field: 'institutionName', label: 'Institution name', limit: 60 });

export const checkNickname = (name: string) =>
  checkLine(name, { field: 'nickname', label: 'Nickname', limit: 40 });

/** The digits of a last-4 entry, without the spaces and mask that people copy along with them. */
export const tidyLast4 = (typed: string): string => typed.normalize('NFKC').replace(/[\s*•·.x-]/gi, '');

export function checkLast4(typed: string): Refusal | undefined {
  if (/^\d{4}$/.test(tidyLast4(typed))) return undefined;
  return refusal('last4_invalid', 'Enter the last 4 digits of the account number', 'last4');
}

/** Checks the fields that are present, so it serves both creating and editing. */
export function checkOutsideAccount(fields: { institutionName?: string; nickname?: string; last4?: string }) {
  const { institutionName, nickname, last4 } = fields;
  return (
    (institutionName === undefined ? undefined : checkInstitutionName(institutionName)) ??
    (nickname === undefined ? undefined : checkNickname(nickname)) ??
    (last4 === undefined ? undefined : checkLast4(last4))
  );
}

/** The bank's tomorrow is allowed, since it is already today on a phone farther east. */
export function checkBalanceDay(day: Day, today: Day): Refusal | undefined {
  if (day <= addDays(today, 1)) return undefined;
  return refusal('balance_in_future', 'A balance cannot be for a day that is still to come', 'balanceAsOf');
}

/** Whether a row is still part of the stated balance once it moves to `day`. Only crossing that balance's day changes it. */
export function countedAfterMove(
  row: { postedAt: Day; alreadyCounted: boolean },
  day: Day,
  balanceAsOf: Day,
): boolean {
  if (day < balanceAsOf && row.postedAt >= balanceAsOf) return true;
  if (day > balanceAsOf && row.postedAt <= balanceAsOf) return false;
  return row.alreadyCounted;
}

export const NOT_OUTSIDE_ACCOUNT = refusal(
  'not_outside_account',
  'Only outside accounts can be changed by hand',
);
