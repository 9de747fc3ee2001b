import { summarize } from '@bank/contract/totals';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../../../core/api/api';
import { useOnline } from '../../../core/api/connectivity';
import { refreshEverything } from '../../../core/query/query-client';
import { useBankStore } from '../../../core/store/store';
import { useAskingTheBank, useRecentMatches } from '../../transactions/application/recent-matches';

const PHOTOS_PER_PAGE = 8;

/** The totals of all matches, or offline of those on the phone. `filter` must keep its identity. */
export function useSummary(filter: TransactionFilter, { breakdown = false } = {}) {
  const online = useOnline();
  const { matches, complete } = useRecentMatches(filter);
  const feedError = useBankStore(({ error }) => error);
  const { data, error } = useQuery({
    queryKey: ['summary', filter, breakdown],
    queryFn: ({ signal }) =>
      api.call('GET /transactions/summary', { query: { ...filter, breakdown }, signal }),
    ...useAskingTheBank(filter, !complete),
  });
  // After a failure the last answer may be out of date, and a wrong total is worse than none.
  const answered = error && online ? undefined : data;
  const counted = complete || !online ? matches : undefined;
  const own = useMemo(
    () => counted && summarize(counted, { ...filter, breakdown }),
    [counted, filter, breakdown],
  );
  return {
    summary: own ?? answered,
    fromSaved: !online && own !== undefined,
    error: online ? error : feedError,
    refresh: refreshEverything,
  };
}

export type SummaryState = ReturnType<typeof useSummary>;

export function useMatchingPhotos(filter: TransactionFilter) {
  const { data, isError, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['photos', filter],
    queryFn: ({ pageParam, signal }) =>
      api.call('GET /transactions/photos', {
        query: { ...filter, cursor: pageParam, limit: PHOTOS_PER_PAGE },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...useAskingTheBank(filter),
  });
  return {
    photos: data?.pages.flatMap(({ items }) => items) ?? [],
    failed: isError,
    hasMore: hasNextPage,
    busy: isFetching,
    load: () => void (hasNextPage ? fetchNextPage() : refetch()),
  };
}
