import type { List } from '@bank/contract/wire/common';
import type { Transaction, TransactionDetail, TransactionFilter } from '@bank/contract/wire/transactions';
import type { InfiniteData } from '@tanstack/react-query';
import { listOptions, updateCachedList } from '../../../core/query/cached-list';
import { queryClient } from '../../../core/query/query-client';
import { accountOfRecentKey, isRecentKey, recentList } from './recent';

type Pages = InfiniteData<List<Transaction>>;

/** Any query that depends on transactions starts with `all`, so that `refreshTransactions` reaches it. */
export const transactionKeys = {
  all: ['transactions'] as const,
  lists: ['transactions', 'list'] as const,
  list: (filter: TransactionFilter) => ['transactions', 'list', filter] as const,
  details: ['transactions', 'detail'] as const,
  detail: (id: string) => ['transactions', 'detail', id] as const,
};

const recentQueries = {
  predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => isRecentKey(queryKey),
};

/** Returning the same row leaves it alone, and undefined removes it. */
export type RowChange = <Row extends Transaction>(row: Row) => Row | undefined;

function changed(rows: Transaction[], change: RowChange): Transaction[] {
  const next = rows.flatMap((row) => change(row) ?? []);
  return next.length === rows.length && next.every((row, index) => row === rows[index]) ? rows : next;
}

/** Changes rows wherever the app holds them: open lists, details and the offline copy. Lists keep their place. */
export function changeRows(change: RowChange): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: transactionKeys.all })) {
    const { queryKey, state } = query;
    if (state.data === undefined || (queryKey[1] !== 'list' && queryKey[1] !== 'detail')) continue;
    const pages = state.data as Pages;
    const next =
      queryKey[1] === 'list'
        ? { ...pages, pages: pages.pages.map((page) => ({ ...page, items: changed(page.items, change) })) }
        : change(state.data as TransactionDetail);
    if (next) queryClient.setQueryData(queryKey, next, { updatedAt: state.dataUpdatedAt });
    // A fetch under way may have been answered before this change, and would undo it.
    if (state.fetchStatus === 'fetching' && query.state.data !== state.data) {
      void queryClient.refetchQueries({ queryKey, exact: true });
    }
  }
  for (const [key] of queryClient.getQueriesData(recentQueries)) {
    updateCachedList(recentList(accountOfRecentKey(key)), (rows) => changed(rows, change));
  }
}

export function changeRow(id: string, fields: Partial<Transaction>): void {
  changeRows((row) => (row.id === id ? { ...row, ...fields } : row));
}

/** The row as any list holds it, or undefined. */
export function findRow(id: string): Transaction | undefined {
  const listed = queryClient
    .getQueriesData<Pages>({ queryKey: transactionKeys.lists })
    .flatMap(([, data]) => data?.pages.map(({ items }) => items) ?? []);
  const saved = queryClient.getQueriesData<Transaction[]>(recentQueries).map(([, rows]) => rows ?? []);
  for (const rows of [...listed, ...saved]) {
    const row = rows.find((candidate) => candidate.id === id);
    if (row) return row;
  }
  return undefined;
}

/** For a change to rows that are already in place: fetches again what is worked out from them, and no list. */
export const refreshTotals = (): Promise<void> =>
  queryClient.invalidateQueries({
    queryKey: transactionKeys.all,
    predicate: ({ queryKey }) => queryKey[1] !== 'list' && queryKey[1] !== 'detail',
  });

/** For a change that can add, remove or reorder rows. The offline copy follows in the background. */
export function refreshTransactions(): Promise<void> {
  for (const query of queryClient.getQueryCache().findAll(recentQueries)) {
    void queryClient.cancelQueries({ queryKey: query.queryKey }).then(() =>
      queryClient.prefetchQuery({
        ...listOptions(recentList(accountOfRecentKey(query.queryKey))),
        staleTime: 0,
      }),
    );
  }
  return queryClient.invalidateQueries({ queryKey: transactionKeys.all });
}
