import type { Day } from './days';
import { merchantKey, merchantOf } from './merchants';
import { magnitude, toCents, type Cents } from './money';
import { asksForRests, untaggedRest } from './parts';
import { refusal, type Refusal } from './refusal';
import { matchesSearch, searchWords } from './search';
import { checkLine } from './text';
import type { Transaction, TransactionFilter } from './wire/transactions';

export const MAX_DESCRIPTION_LENGTH = 140;

export const checkDescription = (description: string) =>
  checkLine(description, { field: 'description', label: 'Description', limit: MAX_DESCRIPTION_LENGTH });

export function checkManualAmount(amount: Cents): Refusal | undefined {
  return amount === 0 ? refusal('amount_zero', 'Enter an amount other than 0', 'amount') : undefined;
}

/** Checks the fields that are present, so it serves both creating and editing. */
export function checkManualTransaction({ amount, description }: { amount?: string; description?: string }) {
  return (
    (amount === undefined ? undefined : checkManualAmount(toCents(amount))) ??
    (description === undefined ? undefined : checkDescription(description))
  );
}

/** History from before the balance was entered is taken to be part of that balance. */
export const countedByDefault = (postedAt: Day, balanceAsOf: Day | null): boolean =>
  balanceAsOf !== null && postedAt < balanceAsOf;

/** A voided transaction and its reversal cancel out, and an opening balance is no movement of money. */
export const isCounted = (row: Transaction): boolean =>
  !row.isReversed && row.reversalOf === null && !row.isOpening;

export const isDebit = (row: Transaction): boolean => row.amount.startsWith('-');

/** An untagged credit is income as far as anyone can tell, so only a tag has refunds. */
export const isSpending = (row: Transaction): boolean =>
  isCounted(row) && !row.isTransfer && (isDebit(row) || row.tags.length > 0);

export const hasUntaggedSpending = (row: Transaction): boolean => isDebit(row) && untaggedRest(row) > 0;

/** The server's list filter as a predicate, for rows held on the phone. */
export function transactionMatcher(filter: TransactionFilter): (row: Transaction) => boolean {
  const words = searchWords(filter.q ?? '');
  const agrees = (wanted: boolean | undefined, actual: boolean) => wanted === undefined || wanted === actual;
  const merchant = filter.merchant && merchantKey(filter.merchant);
  const size = (amount: string) => magnitude(toCents(amount));
  return (row) =>
    (filter.accountId === undefined || row.accountId === filter.accountId) &&
    (filter.from === undefined || row.postedAt >= filter.from) &&
    (filter.to === undefined || row.postedAt <= filter.to) &&
    (filter.minAmount === undefined || size(row.amount) >= size(filter.minAmount)) &&
    (filter.maxAmount === undefined || size(row.amount) <= size(filter.maxAmount)) &&
    (merchant === undefined || merchantKey(merchantOf(row)) === merchant) &&
    agrees(filter.untagged, asksForRests(filter) ? hasUntaggedSpending(row) : row.tags.length === 0) &&
    agrees(filter.hasNote, row.note !== null) &&
    agrees(filter.hasPhoto, row.attachmentCount > 0) &&
    agrees(filter.noPhoto, row.attachmentCount === 0) &&
    agrees(filter.spending, isSpending(row)) &&
    (filter.tagId ?? []).every((id) => row.tags.some((tag) => tag.id === id)) &&
    matchesSearch(row, words);
}

/** What puts a row in order. */
export type Place = Pick<Transaction, 'postedAt' | 'seq'>;

export const newestFirst = (a: Place, b: Place): number =>
  a.postedAt === b.postedAt ? b.seq - a.seq : a.postedAt < b.postedAt ? 1 : -1;
