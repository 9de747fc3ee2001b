import { MAX_PAGE_SIZE } from '@bank/contract/limits';
import { newestFirst, transactionMatcher } from '@bank/contract/transactions';
import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../../core/api/api';
import { useOnline } from '../../../core/api/connectivity';
import { listKey, listOptions, restoreOptions, type CachedList } from '../../../core/query/cached-list';
import { queryClient } from '../../../core/query/query-client';
import { dropSavedLists } from '../../../core/storage/list-cache';
import { useAccounts } from '../../accounts/application/accounts';

const RECENT_ROWS = 500;
const FRESH_FOR_MS = 5 * 60_000;
const PREFIX = 'recent:';

/** An account's latest transactions, which are what can be read offline. */
export const recentList = (accountId: string): CachedList<Transaction> => ({
  name: PREFIX + accountId,
  datedBy: 'postedAt',
  fetch: async (signal) => {
    const rows: Transaction[] = [];
    let cursor: string | undefined;
    do {
      const query = { cursor, limit: Math.min(MAX_PAGE_SIZE, RECENT_ROWS - rows.length) };
      const page = await api.call('GET /accounts/:id/transactions', {
        params: { id: accountId },
        query,
        signal,
      });
      rows.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor && rows.length < RECENT_ROWS);
    return rows;
  },
});

export const isRecentKey = ([kind, name]: readonly unknown[]) =>
  kind === 'cached' && String(name).startsWith(PREFIX);

export const accountOfRecentKey = ([, name]: readonly unknown[]) => String(name).slice(PREFIX.length);

const balancesWhenFetched = new WeakMap<object, string>();

/** Fetches every account's recent rows in the background, one account at a time, after each refresh of the accounts. */
export function useKeepRecentSaved(): void {
  const { items: accounts, updatedAt } = useAccounts();
  const online = useOnline();
  useEffect(() => {
    if (!accounts || !online) return;
    let wanted = true;
    const names = new Set(accounts.map(({ id }) => PREFIX + id));
    const isOfDeletedAccount = (name: string) => name.startsWith(PREFIX) && !names.has(name);
    queryClient.removeQueries({ predicate: ({ queryKey: [, name] }) => isOfDeletedAccount(String(name)) });
    void dropSavedLists(isOfDeletedAccount);
    void (async () => {
      for (const account of accounts) {
        if (!wanted) return;
        const list = recentList(account.id);
        const cached = () => queryClient.getQueryCache().find({ queryKey: listKey(list) }) ?? {};
        const unchanged = balancesWhenFetched.get(cached()) === account.updatedAt;
        await queryClient.prefetchQuery({ ...listOptions(list), staleTime: unchanged ? FRESH_FOR_MS : 0 });
        balancesWhenFetched.set(cached(), account.updatedAt);
      }
    })();
    return () => void (wanted = false);
  }, [accounts, updatedAt, online]);
}

export interface SavedRows {
  /** By account, each newest first. Undefined for an account with nothing saved. */
  lists: (Transaction[] | undefined)[];
  restoring: boolean;
  updatedAt: number | undefined;
  /** The day back to which every account is saved, if any has older rows that are not. */
  reachesBackTo: string | undefined;
}

/** What the phone holds for one account, or for all. It fetches nothing. */
export function useSavedRows(accountId: string | undefined): SavedRows {
  const accounts = useAccounts().items ?? [];
  const lists = (accountId ? [accountId] : accounts.map(({ id }) => id)).map(recentList);
  const restored = useQueries({ queries: lists.map(restoreOptions) });
  const saved = useQueries({
    queries: lists.map((list) => ({ ...listOptions(list), enabled: false })),
    combine,
  });
  const cutOffDays = saved.lists.map((rows, index) => {
    const trimmed = restored[index]?.data?.trimmedAt === saved.times[index];
    return rows && (trimmed || rows.length >= RECENT_ROWS) ? rows.at(-1)?.postedAt : undefined;
  });
  return {
    lists: saved.lists,
    restoring: restored.some(({ isPending }) => isPending),
    updatedAt: saved.times.filter(Boolean).sort((a, b) => a - b)[0],
    reachesBackTo: cutOffDays.filter(Boolean).sort().at(-1),
  };
}

/** The saved rows that pass a filter, newest first. Undefined when nothing is saved. */
export function savedMatches(
  lists: SavedRows['lists'],
  filter: TransactionFilter,
): Transaction[] | undefined {
  if (!lists.some(Boolean)) return undefined;
  return lists
    .flatMap((rows) => rows ?? [])
    .filter(transactionMatcher(filter))
    .sort(newestFirst);
}

// Outside the hook, so that the result keeps its identity while the rows do.
const combine = (results: { data: Transaction[] | undefined; dataUpdatedAt: number }[]) => ({
  lists: results.map(({ data }) => data),
  times: results.map(({ dataUpdatedAt }) => dataUpdatedAt),
});
