import { summarise } from '@bank/contract/totals';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../../../core/api/api';
import { networkError } from '../../../core/api/api-error';
import { useOnline } from '../../../core/api/connectivity';
import { savedMatches, useSavedRows } from '../../transactions/application/recent';
import { transactionKeys } from '../../transactions/application/row-cache';

const PHOTOS_PER_PAGE = 8;

const totalsKey = [...transactionKeys.all, 'totals'] as const;

/** Asks again whenever its screen comes back into view, since the screens above it edit rows. */
function useFreshWhileShown() {
  const online = useOnline();
  return { enabled: useIsFocused() && online, staleTime: 0, gcTime: 0 };
}

/** The totals of all matches. Offline they are those of the saved rows. `filter` must keep its identity. */
export function useSummary(filter: TransactionFilter, { breakdown = false } = {}) {
  const online = useOnline();
  const { lists, restoring, updatedAt } = useSavedRows(filter.accountId);
  const { data, error, refetch } = useQuery({
    queryKey: [...totalsKey, 'summary', filter, breakdown],
    queryFn: ({ signal }) =>
      api.call('GET /transactions/summary', { query: { ...filter, breakdown }, signal }),
    ...useFreshWhileShown(),
  });
  const saved = useMemo(() => {
    const rows = online ? undefined : savedMatches(lists, filter);
    return rows && summarise(rows, { breakdown });
  }, [online, lists, filter, breakdown]);
  return {
    // After a failure the last answer may be out of date, and a wrong total is worse than none.
    summary: saved ?? (error && online ? undefined : data),
    fromSaved: saved !== undefined,
    updatedAt,
    error: online || restoring ? error : networkError(),
    refresh: refetch,
  };
}

export type SummaryState = ReturnType<typeof useSummary>;

export function useMatchingPhotos(filter: TransactionFilter) {
  const { data, isError, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [...totalsKey, 'photos', filter],
    queryFn: ({ pageParam, signal }) =>
      api.call('GET /transactions/photos', {
        query: { ...filter, cursor: pageParam, limit: PHOTOS_PER_PAGE },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...useFreshWhileShown(),
  });
  return {
    photos: data?.pages.flatMap(({ items }) => items) ?? [],
    failed: isError,
    hasMore: hasNextPage,
    busy: isFetching,
    load: () => void (hasNextPage ? fetchNextPage() : refetch()),
  };
}
