import { newestFirst, transactionMatcher, type Place } from '@bank/contract/transactions';
import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';
import { useIsFocused } from '@react-navigation/native';
import { useOnline } from '../../../core/api/connectivity';
import { ALL_LEFT_OUT, isRecent, type Holdings } from '../../../core/store/holdings';
import { useBankStore } from '../../../core/store/store';
import { useDebounced } from '../../../core/useDebounced';

const PAUSE_BEFORE_ASKING_MS = 100;

export interface RecentMatches {
  /** Newest first. */
  matches: Transaction[];
  /** The newest place at which the bank may have a match that the phone lacks. */
  gap: Place | undefined;
}

/** A list and its totals share one filter, and so one pass over the rows. */
const latest = new WeakMap<TransactionFilter, RecentMatches & Pick<Holdings, 'rows' | 'firstLeftOut'>>();

export function recentMatches(held: Holdings, filter: TransactionFilter): RecentMatches {
  const { rows, firstLeftOut } = held;
  const known = latest.get(filter);
  if (known?.rows === rows && known.firstLeftOut === firstLeftOut) return known;
  const passes = transactionMatcher(filter);
  const matches = [...rows.values()].filter((row) => passes(row) && isRecent(held, row)).sort(newestFirst);
  const [gap] = (filter.accountId ? [firstLeftOut[filter.accountId]] : Object.values(firstLeftOut))
    .flatMap((end) => (end && end.postedAt >= (filter.from ?? '') ? end : []))
    .sort(newestFirst);
  const found = { rows, firstLeftOut, matches, gap: held.accounts ? gap : ALL_LEFT_OUT };
  latest.set(filter, found);
  return found;
}

/** Options for a query on a filter's rows. It asks while its screen shows, and again only after a change. */
export function useAskingTheBank(filter: TransactionFilter, needed = true) {
  const conditions = [
    needed,
    useOnline(),
    useIsFocused(),
    useBankStore(({ restored }) => restored),
    useDebounced(filter.q, PAUSE_BEFORE_ASKING_MS) === filter.q,
  ];
  const meta = { changesWith: ['transactions', 'tags'] as const };
  return { enabled: conditions.every(Boolean), meta, staleTime: Infinity, gcTime: 0 };
}

/** The phone's own matches. `filter` must keep its identity. */
export function useRecentMatches(filter: TransactionFilter) {
  const { matches, gap } = useBankStore((held) => recentMatches(held, filter));
  const restored = useBankStore((state) => state.restored);
  return {
    /** Undefined while the phone holds no rows to look through. */
    matches: restored && (gap !== ALL_LEFT_OUT || matches.length > 0) ? matches : undefined,
    gap,
    complete: restored && !gap,
  };
}
