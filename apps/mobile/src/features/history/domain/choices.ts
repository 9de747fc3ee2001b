import type { Day } from '@bank/contract/days';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { rangeOf, type Period } from './period';

/** What the user has typed and switched on above a list. */
export interface Choices {
  query: string;
  period: Period;
  tagIds: string[];
  untagged: boolean;
  hasNote: boolean;
  hasPhoto: boolean;
  spending: boolean;
}

export const NO_CHIPS: Omit<Choices, 'query'> = {
  period: 'all',
  tagIds: [],
  untagged: false,
  hasNote: false,
  hasPhoto: false,
  spending: false,
};

export const hasChips = ({ period, tagIds, untagged, hasNote, hasPhoto, spending }: Choices): boolean =>
  period !== 'all' || tagIds.length > 0 || untagged || hasNote || hasPhoto || spending;

/** No row is both tagged and untagged, so choosing one drops the other. */
export function changeChoices(choices: Choices, change: Partial<Choices>): Choices {
  return {
    ...choices,
    ...(change.untagged && { tagIds: [] }),
    ...(change.tagIds?.length && { untagged: false }),
    ...change,
  };
}

export function filterOf(
  { query, period, tagIds, untagged, hasNote, hasPhoto, spending }: Choices,
  today: Day,
): TransactionFilter {
  return {
    ...rangeOf(period, today),
    q: query || undefined,
    tagId: tagIds.length > 0 ? tagIds : undefined,
    untagged: untagged || undefined,
    hasNote: hasNote || undefined,
    hasPhoto: hasPhoto || undefined,
    spending: spending || undefined,
  };
}

export const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
