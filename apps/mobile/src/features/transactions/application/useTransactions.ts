import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { api } from '../../../core/api/api';
import { networkError } from '../../../core/api/api-error';
import { useOnline } from '../../../core/api/connectivity';
import { savedMatches, useSavedRows } from './recent';
import { transactionKeys } from './row-cache';

export interface TransactionsState {
  /** Undefined while there is nothing to show yet. */
  rows: Transaction[] | undefined;
  /** True when the rows are the phone's own matches, because the bank cannot be asked. */
  fromSaved: boolean;
  online: boolean;
  reachesBackTo: string | undefined;
  updatedAt: number | undefined;
  error: Error | null;
  hasMore: boolean;
  loadMore: () => void;
  refresh: () => Promise<unknown>;
}

/** The endless list for a filter, which must keep its identity between renders. Saved rows stand in until the bank answers. */
export function useTransactions(filter: TransactionFilter): TransactionsState {
  const online = useOnline();
  const { lists, restoring, reachesBackTo, updatedAt } = useSavedRows(filter.accountId);
  const { data, dataUpdatedAt, error, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: transactionKeys.list(filter),
    queryFn: ({ pageParam, signal }) =>
      api.call('GET /transactions', { query: { ...filter, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // Once left, a list is dropped: it would come back with stale matches, and refetch every page.
    gcTime: 0,
    enabled: online,
  });

  const live = useMemo(() => data?.pages.flatMap(({ items }) => items), [data]);

  // The list reports its end only once for the same rows, so the wish is kept through a refresh under way.
  const [readToEnd, setReadToEnd] = useState<Transaction[]>();
  const wantsMore = readToEnd === live && online && hasNextPage && !isFetching && !error;
  useEffect(() => void (wantsMore && fetchNextPage()), [wantsMore, readToEnd, fetchNextPage]);

  const needsSaved = !live || !online;
  const saved = useMemo(
    () => (needsSaved ? savedMatches(lists, filter) : undefined),
    [needsSaved, lists, filter],
  );

  // Going offline never shortens a list that the user has scrolled through.
  const fromSaved = !online && saved !== undefined && (!live || (hasNextPage && saved.length > live.length));
  const standIn = !error && saved?.length ? saved : undefined;
  return {
    rows: fromSaved ? saved : (live ?? standIn),
    fromSaved,
    online,
    reachesBackTo,
    updatedAt: fromSaved ? updatedAt : dataUpdatedAt || undefined,
    error: restoring ? null : (error ?? (online ? null : networkError())),
    hasMore: online && !error && (hasNextPage || !live),
    loadMore: () => setReadToEnd(live),
    refresh: refetch,
  };
}
