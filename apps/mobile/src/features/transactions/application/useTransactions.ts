import { MAX_PAGE_SIZE } from '@bank/contract/limits';
import { newestFirst, transactionMatcher, type Place } from '@bank/contract/transactions';
import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { api } from '../../../core/api/api';
import { useOnline } from '../../../core/api/connectivity';
import { bankToday } from '../../../core/bank-day';
import { refreshEverything } from '../../../core/query/query-client';
import { placeOf } from '../../../core/store/holdings';
import { bankStore, expectRows, useBankStore } from '../../../core/store/store';
import { recentMatches, useAskingTheBank, useRecentMatches } from './recent-matches';

export interface TransactionsState {
  /** Undefined while there is nothing to show yet. */
  rows: Transaction[] | undefined;
  /** True when the rows are the phone's own matches, because the bank cannot be asked. */
  fromSaved: boolean;
  /** True when the rows are all of the matches. */
  whole: boolean;
  online: boolean;
  reachesBackTo: string | undefined;
  error: Error | null;
  hasMore: boolean;
  loadMore: () => void;
  refresh: () => Promise<unknown>;
}

/** Puts a page's rows in the store, and keeps their ids. Pages start where the phone's own rows end. */
async function fetchPage(filter: TransactionFilter, cursor: string | undefined, signal: AbortSignal) {
  const gapDay = recentMatches(bankStore().getState(), filter).gap?.postedAt;
  const [to] = [filter.to, gapDay].sort();
  const keep = expectRows();
  const query = { ...filter, to, cursor, limit: cursor ? MAX_PAGE_SIZE : undefined };
  const { items, nextCursor } = await api.call('GET /transactions', { query, signal });
  keep(items);
  const last = items.at(-1);
  return { ids: items.map(({ id }) => id), end: last && placeOf(last), nextCursor };
}

/** Matches beyond the pages' reach wait for them, or rows would arrive above them. */
function merged(matches: Transaction[], listed: Transaction[], reach: Place | undefined): Transaction[] {
  const all = listed.length > 0 ? [...new Set([...matches, ...listed])].sort(newestFirst) : matches;
  const settled = reach ? all.filter((row) => newestFirst(row, reach) <= 0) : all;
  return settled.length > 0 ? settled : all;
}

/** The endless list for a filter, which must keep its identity: the phone's matches at once, and then the bank's. */
export function useTransactions(filter: TransactionFilter): TransactionsState {
  const online = useOnline();
  const { matches, gap, complete } = useRecentMatches(filter);
  const held = useBankStore(({ rows }) => rows);
  const named = useBankStore((state) => state.named);
  const feedError = useBankStore(({ error }) => error);
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['transactions', filter],
    queryFn: ({ pageParam, signal }) => fetchPage(filter, pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...useAskingTheBank(filter, !complete),
    // The feed brings single rows of any age, but none for a renamed tag, which a search may now match.
    meta: { changesWith: filter.q ? ['older-rows', 'tags'] : ['older-rows'] },
  });
  const whole = complete || (data !== undefined && !hasNextPage);
  const hasMore = !whole && online && !error;

  const rows = useMemo(() => {
    const ids = complete || !data ? [] : [...data.pages.flatMap((page) => page.ids), ...named];
    const listed = ids.flatMap((id) => held.get(id) ?? []).filter(transactionMatcher(filter));
    const reach = [gap ?? [], data?.pages.at(-1)?.end ?? []].flat().sort(newestFirst).at(-1);
    const found = merged(matches ?? [], listed, hasMore ? reach : undefined);
    return found.length > 0 || whole || (matches && !online) ? found : undefined;
  }, [complete, data, held, named, filter, matches, hasMore, gap, whole, online]);

  // The list reports its end only once for the same rows, so the wish is kept until it has grown.
  const [end, setEnd] = useState<{ filter: TransactionFilter; length: number }>();
  const length = rows?.length ?? 0;
  const wantsMore = end?.filter === filter && length <= end.length && hasMore && hasNextPage && !isFetching;
  useEffect(() => void (wantsMore && fetchNextPage()), [wantsMore, data, fetchNextPage]);

  return {
    rows,
    fromSaved: !online && rows !== undefined,
    whole,
    online,
    reachesBackTo: gap && [gap.postedAt, bankToday()].sort()[0],
    error: error ?? (rows || online ? null : feedError),
    hasMore,
    loadMore: () => setEnd({ filter, length }),
    refresh: refreshEverything,
  };
}
