import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '../api/api';
import type { Answer } from '../api/api-client';
import { connectivity } from '../api/connectivity';
import { dropSavedLists, readSavedList, saveList } from '../storage/list-cache';
import { queryClient } from './query-client';

/** A list that is kept on the phone, so that it shows at once and offline. */
export interface CachedList<Item> {
  name: string;
  /** Newest first, if the rows have dates. */
  fetch: (signal: AbortSignal) => Promise<Item[]>;
  /** The field that says how old a row is, for a list that may lose its oldest rows to save space. */
  datedBy?: keyof Item & string;
}

/** The lists that the bank gives whole, in one answer. */
type WholeListName = 'accounts' | 'alerts' | 'cards' | 'payees' | 'statements' | 'tag-rules' | 'tags';

export const wholeCachedList = <Name extends WholeListName>(
  name: Name,
): CachedList<Answer<`GET /${Name}`>['items'][number]> => ({
  name,
  fetch: async (signal) => (await api.call<`GET /${WholeListName}`>(`GET /${name}`, { signal })).items,
});

export const listKey = ({ name }: { name: string }) => ['cached', name] as const;

export const listOptions = <Item>(list: CachedList<Item>) =>
  queryOptions({
    queryKey: listKey(list),
    gcTime: Infinity,
    queryFn: async ({ signal }) => {
      const items = await list.fetch(signal);
      void saveList(list.name, { items, savedAt: Date.now(), datedBy: list.datedBy });
      return items;
    },
  });

/** Puts the saved copy in place, once, unless the bank's answer came first. */
export const restoreOptions = <Item>(list: CachedList<Item>) =>
  queryOptions({
    queryKey: ['restored', list.name],
    staleTime: 'static',
    gcTime: Infinity,
    queryFn: async () => {
      const saved = await readSavedList<Item>(list.name);
      if (saved && queryClient.getQueryData(listKey(list)) === undefined) {
        queryClient.setQueryData(listKey(list), saved.items, { updatedAt: saved.savedAt });
      }
      return { trimmedAt: saved?.trimmed ? saved.savedAt : null };
    },
  });

export interface ListState<Item> {
  /** Undefined until the phone or the bank has supplied the list. */
  items: Item[] | undefined;
  /** When the bank last supplied it, in milliseconds. */
  updatedAt: number | undefined;
  /** The latest fetch's failure. With `items`, those are the saved ones. */
  error: Error | null;
  refresh: () => Promise<unknown>;
}

export function useCachedList<Item>(
  list: CachedList<Item>,
  options: { refetchInterval?: number } = {},
): ListState<Item> {
  const { isPending: restoring } = useQuery(restoreOptions(list));
  const { data, dataUpdatedAt, error, refetch } = useQuery({ ...listOptions(list), ...options });
  return {
    items: data,
    updatedAt: dataUpdatedAt || undefined,
    error: restoring ? null : error,
    refresh: refetch,
  };
}

/** Changes a loaded list on every screen and in the saved copy, without claiming that it is any fresher. */
export function updateCachedList<Item>(list: CachedList<Item>, change: (items: Item[]) => Item[]): void {
  const state = queryClient.getQueryState<Item[]>(listKey(list));
  if (!state?.data) return;
  const items = change(state.data);
  if (items === state.data) return;
  queryClient.setQueryData(listKey(list), items, { updatedAt: state.dataUpdatedAt });
  void saveList(list.name, { items, savedAt: state.dataUpdatedAt, datedBy: list.datedBy });
  // A fetch under way may have been answered before this change, and would undo it.
  if (state.fetchStatus === 'fetching') void queryClient.refetchQueries({ queryKey: listKey(list) });
}

export const refreshCachedList = (list: { name: string }) =>
  queryClient.invalidateQueries({ queryKey: listKey(list) });

/** Drops the bank's answers, and their saved copies too unless the phone is offline and could not replace them. */
export async function forgetAnswers(): Promise<void> {
  if (connectivity.getState().online) await dropSavedLists(() => true);
  queryClient.removeQueries();
}

/** Replaces the row with the same id, or adds it at the end. */
export const withRow = <Row extends { id: string }>(rows: Row[], row: Row): Row[] =>
  rows.some(({ id }) => id === row.id)
    ? rows.map((other) => (other.id === row.id ? row : other))
    : [...rows, row];
