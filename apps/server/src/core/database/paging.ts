import { DEFAULT_PAGE_SIZE } from '@bank/contract/limits';
import type { List, PageQuery } from '@bank/contract/wire/common';
import type { z } from 'zod';
import { malformed } from '../errors';

/** The whole of a short list. */
export const wholeList = <Item>(items: Item[]): List<Item> => ({ items, nextCursor: null });

interface Keyset<Row, Key> {
  /** The shape of the sort key, since a cursor comes back from the caller. */
  key: z.ZodType<Key>;
  keyOf: (row: Row) => Key;
}

/** Pages by sort key, so rows added meanwhile shift nothing. `fetch` returns the rows past `after`, in order. */
export async function keysetPage<Row, Key>(
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  { key, keyOf }: Keyset<Row, Key>,
  fetch: (after: Key | undefined, count: number) => Promise<Row[]>,
): Promise<List<Row>> {
  const rows = await fetch(cursor ? readCursor(cursor, key) : undefined, limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}

function readCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw malformed('cursor is not one that this list gave out', 'cursor');
  }
}
