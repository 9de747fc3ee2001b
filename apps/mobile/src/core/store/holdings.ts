import type { Topic } from '@bank/contract/changes';
import { byTagName } from '@bank/contract/tags';
import { newestFirst, type Place } from '@bank/contract/transactions';
import type { Account } from '@bank/contract/wire/accounts';
import type { Changes } from '@bank/contract/wire/changes';
import type { Tag } from '@bank/contract/wire/tags';
import type { Transaction } from '@bank/contract/wire/transactions';

/** What the phone holds of the user's accounts, tags and transactions. */
export interface Holdings {
  cursor?: string;
  /** When the bank last answered, in milliseconds. */
  updatedAt?: number;
  /** The cursor at which each topic last changed. A list that was fetched under the same one is current. */
  versions: Partial<Record<Topic, string>>;
  lastSeq: number;
  accounts?: Account[];
  tags?: Tag[];
  /** Each account's recent rows, and any older ones that a screen has fetched. */
  rows: ReadonlyMap<string, Transaction>;
  /** By account, where its recent rows end. An account without an entry is held whole. */
  firstLeftOut: Record<string, Place | undefined>;
  /** The rows that the feed has named as changed or deleted since it last replaced an account's. Not saved. */
  named: ReadonlySet<string>;
}

export const NO_HOLDINGS: Holdings = {
  versions: {},
  lastSeq: 0,
  rows: new Map(),
  firstLeftOut: {},
  named: new Set(),
};

/** The `firstLeftOut` of an account whose rows have yet to arrive. */
export const ALL_LEFT_OUT: Place = { postedAt: '2999-12-31', seq: Number.MAX_SAFE_INTEGER };

export const placeOf = ({ postedAt, seq }: Place): Place => ({ postedAt, seq });

/** Recent rows are complete, saved, and kept current by the feed alone. */
export function isRecent({ firstLeftOut }: Holdings, row: Transaction): boolean {
  const end = firstLeftOut[row.accountId];
  return !end || newestFirst(row, end) < 0;
}

/** The same row unless one of its tags was renamed, recolored or deleted. */
function relabeled(row: Transaction, tags: Map<string, Tag>): Transaction {
  if (row.tags.every(({ id, name, color }) => tags.get(id)?.name === name && tags.get(id)?.color === color))
    return row;
  const labels = row.tags.flatMap((label) => {
    const tag = tags.get(label.id);
    return tag ? { ...label, name: tag.name, color: tag.color } : [];
  });
  return { ...row, tags: labels.sort(byTagName) };
}

/** `held` has its new accounts and ends already. */
function rowsAfter(held: Holdings, changes: Changes): Holdings['rows'] {
  const accountIds = new Set(held.accounts?.map(({ id }) => id));
  const replaced = new Set(changes.replaced.map(({ accountId }) => accountId));
  const tags = changes.tags && new Map(changes.tags.map((tag) => [tag.id, tag]));
  const gone = [...changes.deletedIds];
  const renewed: Transaction[] = [];
  for (const row of held.rows.values()) {
    const shown = tags ? relabeled(row, tags) : row;
    if (!accountIds.has(row.accountId) || (replaced.has(row.accountId) && isRecent(held, row)))
      gone.push(row.id);
    else if (shown !== row) renewed.push(shown);
  }
  if (gone.length + renewed.length + changes.transactions.length === 0) return held.rows;
  const rows = new Map(held.rows);
  for (const row of renewed) rows.set(row.id, row);
  for (const id of gone) rows.delete(id);
  for (const row of changes.transactions) rows.set(row.id, row);
  return rows;
}

/** Whatever did not change keeps its identity, so nothing is drawn or saved again for it. */
export function applyChanges(before: Holdings, changes: Changes): Holdings {
  const { cursor, lastSeq, changed, replaced, accounts = before.accounts, tags = before.tags } = changes;
  const held = { ...before, cursor, lastSeq, accounts, tags };
  if (changed.length === 0) return held;
  held.versions = { ...before.versions, ...Object.fromEntries(changed.map((topic) => [topic, cursor])) };
  const ends = { ...before.firstLeftOut };
  for (const { accountId, firstLeftOut } of replaced) ends[accountId] = firstLeftOut ?? undefined;
  held.firstLeftOut = Object.fromEntries((accounts ?? []).map(({ id }) => [id, ends[id]]));
  const ids = [...before.named, ...changes.deletedIds, ...changes.transactions.map(({ id }) => id)];
  held.named = new Set(replaced.length > 0 ? [] : ids);
  return { ...held, rows: rowsAfter(held, changes) };
}
