import type { Topic } from '@bank/contract/changes';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api/api';
import type { Answer } from '../api/api-client';
import { readCopy, saveCopy } from '../storage/saved-copies';
import { fromOldList } from '../store/old-copies';
import { restoreStore } from '../store/saved-store';
import { bankStore, useBankStore } from '../store/store';
import { queryClient } from './query-client';

/** A list that is kept on the phone, so that it shows at once and offline. */
export interface CachedList<Item> {
  name: string;
  /** It is fetched again only when the bank reports a change to one of these, or the user refreshes. */
  changesWith: Topic[];
  fetch: (signal: AbortSignal) => Promise<Item[]>;
}

interface Copy<Item> {
  items: Item[];
  savedAt: number;
  /** Of its topics, when it was asked for. */
  version?: string;
}

/** The lists that the bank gives whole, in one answer. */
type WholeListName = 'alerts' | 'cards' | 'payees' | 'tag-rules';

export const wholeCachedList = <Name extends WholeListName>(
  name: Name,
  ...otherTopics: Topic[]
): CachedList<Answer<`GET /${Name}`>['items'][number]> => ({
  name,
  changesWith: [name, ...otherTopics],
  fetch: async (signal) => (await api.call<`GET /${WholeListName}`>(`GET /${name}`, { signal })).items,
});

const listKey = ({ name }: { name: string }) => ['cached', name];

const versionOf = ({ changesWith }: CachedList<unknown>): string =>
  changesWith.map((topic) => bankStore().getState().versions[topic]).join();

/** A copy that cannot be written costs only the list offline. */
function kept<Item>(list: CachedList<Item>, copy: Copy<Item>): Copy<Item> {
  saveCopy(list.name, copy).catch(() => undefined);
  return copy;
}

async function restore<Item>(list: CachedList<Item>): Promise<null> {
  const saved = await readCopy<Copy<Item>>(list.name);
  if (saved && saved.version === undefined) saved.items = fromOldList(list.name, saved.items);
  if (saved) queryClient.setQueryData<Copy<Item>>(listKey(list), (fetched) => fetched ?? saved);
  await restoreStore();
  return null;
}

export interface ListState<Item> {
  /** Undefined until the phone or the bank has supplied the list. */
  items: Item[] | undefined;
  /** When the bank last supplied or confirmed it, in milliseconds. */
  updatedAt: number | undefined;
  /** The latest fetch's failure. With `items`, those are the saved ones. */
  error: Error | null;
  refresh: () => Promise<unknown>;
}

export function useCachedList<Item>(list: CachedList<Item>): ListState<Item> {
  const { isSuccess: restored } = useQuery({
    queryKey: ['restored', list.name],
    queryFn: () => restore(list),
    staleTime: 'static',
    gcTime: Infinity,
  });
  const { data, error, refetch } = useQuery({
    queryKey: listKey(list),
    queryFn: async ({ signal }) =>
      kept(list, { version: versionOf(list), items: await list.fetch(signal), savedAt: Date.now() }),
    meta: { changesWith: list.changesWith },
    enabled: restored,
    staleTime: ({ state }) => (state.data?.version === versionOf(list) ? Infinity : 0),
    gcTime: Infinity,
  });
  const confirmedAt = useBankStore(({ updatedAt }) =>
    data?.version === versionOf(list) ? updatedAt : undefined,
  );
  return { items: data?.items, updatedAt: confirmedAt ?? data?.savedAt, error, refresh: refetch };
}

/** Shows a write's answer at once, ahead of the fetch that the write sets off. */
export function updateCachedList<Item>(list: CachedList<Item>, change: (items: Item[]) => Item[]): void {
  const queryKey = listKey(list);
  const state = queryClient.getQueryState<Copy<Item>>(queryKey);
  if (!state?.data) return;
  queryClient.setQueryData(queryKey, kept(list, { ...state.data, items: change(state.data.items) }));
  // A fetch under way may have been answered before this change, and would undo it.
  if (state.fetchStatus === 'fetching') void queryClient.refetchQueries({ queryKey });
}

/** Replaces the row with the same id, or adds it at the end. */
export const withRow = <Row extends { id: string }>(rows: Row[], row: Row): Row[] =>
  rows.some(({ id }) => id === row.id)
    ? rows.map((other) => (other.id === row.id ? row : other))
    : [...rows, row];
