import type { Day } from '@bank/contract/days';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { rangeOf, type Period } from './period';

export type AmountRange = Pick<TransactionFilter, 'minAmount' | 'maxAmount'>;

/** What the user has typed and switched on above a list. */
export interface Choices {
  query: string;
  period: Period;
  tagIds: string[];
  amounts: AmountRange | undefined;
  merchant: string | undefined;
  untagged: boolean;
  hasNote: boolean;
  hasPhoto: boolean;
  noPhoto: boolean;
  spending: boolean;
}

export const SWITCHES = ['untagged', 'spending', 'noPhoto', 'hasPhoto', 'hasNote'] as const;

export const NO_CHIPS: Omit<Choices, 'query'> = {
  period: 'all',
  tagIds: [],
  amounts: undefined,
  merchant: undefined,
  untagged: false,
  hasNote: false,
  hasPhoto: false,
  noPhoto: false,
  spending: false,
};

export const hasChips = ({ query: _, period, tagIds, ...others }: Choices): boolean =>
  period !== 'all' || tagIds.length > 0 || Object.values(others).some(Boolean);

/** Choosing one of two opposites drops the other, since no row could pass both. */
export function changeChoices(choices: Choices, change: Partial<Choices>): Choices {
  return {
    ...choices,
    ...(change.untagged && { tagIds: [] }),
    ...(change.tagIds?.length && { untagged: false }),
    ...(change.hasPhoto && { noPhoto: false }),
    ...(change.noPhoto && { hasPhoto: false }),
    ...change,
  };
}

export function filterOf(
  { query, period, tagIds, amounts, merchant, untagged, hasNote, hasPhoto, noPhoto, spending }: Choices,
  today: Day,
): TransactionFilter {
  return {
    ...rangeOf(period, today),
    ...amounts,
    merchant,
    q: query || undefined,
    tagId: tagIds.length > 0 ? tagIds : undefined,
    untagged: untagged || undefined,
    hasNote: hasNote || undefined,
    hasPhoto: hasPhoto || undefined,
    noPhoto: noPhoto || undefined,
    spending: spending || undefined,
  };
}

export const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
