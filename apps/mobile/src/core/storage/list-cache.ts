import { perSignIn } from '../sign-in';
import { userEntry, userEntryNames } from './user-storage';

const PREFIX = 'cache:';

/** As stored, in base64. Android allows 6 MB in all, and cannot read back an entry over about 2 MB. */
export const CACHE_BUDGET_BYTES = 4 * 1024 * 1024;
const ENTRY_BUDGET_BYTES = 1536 * 1024;
const ENTRY_OVERHEAD_BYTES = 256;

export interface SavedList<Item> {
  items: Item[];
  savedAt: number;
  /** The field that says how old a row is. Rows without one go last. */
  datedBy?: string;
  /** True when older rows were dropped for space. */
  trimmed?: boolean;
}

interface Measured {
  list: SavedList<unknown>;
  rowSizes: number[];
}

const entryOf = <Item>(name: string) => userEntry<SavedList<Item>>(PREFIX + name);

/** An unreadable entry is a miss: the list is simply fetched again. */
export const readSavedList = <Item>(name: string) =>
  entryOf<Item>(name)
    .read()
    .catch(() => undefined);

const measure = (list: SavedList<unknown>): Measured => ({
  list,
  rowSizes: list.items.map((row) =>
    Math.ceil(((new TextEncoder().encode(JSON.stringify(row)).length + 1) * 4) / 3),
  ),
});

const sizeOf = ({ rowSizes }: Measured) =>
  rowSizes.reduce((total, size) => total + size, ENTRY_OVERHEAD_BYTES);

function oldestDate({ list: { items, datedBy } }: Measured): string {
  const date = datedBy && (items.at(-1) as Record<string, unknown>)[datedBy];
  return typeof date === 'string' ? date : '~';
}

/** Drops the oldest row of any of the lists until they fit. Returns the lists that lost rows. */
function trim(lists: Measured[], budget: number): Set<Measured> {
  const shortened = new Set<Measured>();
  let excess = lists.reduce((total, measured) => total + sizeOf(measured), -budget);
  while (excess > 0) {
    const filled = lists.filter(({ rowSizes }) => rowSizes.length > 0);
    if (filled.length === 0) break;
    const oldest = filled.reduce((found, next) => (oldestDate(next) < oldestDate(found) ? next : found));
    if (!shortened.has(oldest))
      oldest.list = { ...oldest.list, items: [...oldest.list.items], trimmed: true };
    oldest.list.items.pop();
    excess -= oldest.rowSizes.pop() ?? 0;
    shortened.add(oldest);
  }
  return shortened;
}

async function measureStored(): Promise<Map<string, Measured>> {
  const lists = new Map<string, Measured>();
  for (const name of (await userEntryNames(PREFIX).catch(() => [])).map((key) => key.slice(PREFIX.length))) {
    const list = await readSavedList(name);
    if (list) lists.set(name, measure(list));
  }
  return lists;
}

const stored = perSignIn(async (signIn) => ({ signIn, lists: await measureStored() }));

async function change(edit: (lists: Map<string, Measured>) => Promise<unknown>[]): Promise<void> {
  const { signIn, lists } = await stored();
  // After a wipe these rows belong to nobody. And a cache that cannot be written costs only the offline copy.
  if (!signIn.ended) await Promise.allSettled(edit(lists));
}

/** Saves a list whose rows are newest first, within the budget that all lists share. */
export function saveList(name: string, list: SavedList<unknown>): Promise<void> {
  return change((lists) => {
    const saved = measure(list);
    trim([saved], ENTRY_BUDGET_BYTES);
    lists.set(name, saved);
    const shortened = trim([...lists.values()], CACHE_BUDGET_BYTES);
    // The others shrink first, to make room.
    const others = [...lists].filter(([other, measured]) => other !== name && shortened.has(measured));
    return [...others, [name, saved] as const].map(([key, measured]) => entryOf(key).write(measured.list));
  });
}

export function dropSavedLists(unwanted: (name: string) => boolean): Promise<void> {
  return change((lists) =>
    [...lists.keys()].filter(unwanted).map((name) => {
      lists.delete(name);
      return entryOf(name).remove();
    }),
  );
}
