import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { sql, type RawBuilder } from 'kysely';
import { allOf, inOwnAccount, inRange, inScope, withOwnTag, type Condition } from './matching';
import { rowsWithKeys, type WordEntry } from './search-index';

/** A query for the `(posted_at, seq)` of rows. */
type Places = RawBuilder<unknown>;

const joined = (sets: Places[], operator: 'union all' | 'intersect'): Places =>
  sql.join(
    sets.map((set) => sql`(${set})`),
    sql.raw(` ${operator} `),
  );

/**
 * The places of the rows that may pass a filter, from indexes alone; undefined when no index narrows it.
 * It can hold too many and never too few, since the caller checks each row.
 */
export function candidates(
  userId: string,
  filter: TransactionFilter,
  words: WordEntry[],
  pastCursor: Condition,
): Places | undefined {
  const { accountId, tagId = [], untagged, hasNote, hasPhoto } = filter;
  const placesIn = (table: RawBuilder<unknown>, condition?: Condition): Places =>
    sql`select posted_at, seq from ${table} entries where ${allOf([condition, pastCursor, inRange(filter)])}`;
  const linked = (condition: Condition) => placesIn(sql`transaction_tags`, condition);
  const noted = hasNote === undefined ? undefined : sql<boolean>`(note is not null) = ${hasNote}`;
  const holding = (keySets: string[][]) =>
    placesIn(rowsWithKeys(keySets.map((keys) => sql`${keys}::bigint[]`)), noted);

  const narrow = words.flatMap(({ keys, tagIds }) =>
    keys ? [{ keys, tagIds: untagged ? [] : tagIds }] : [],
  );
  // Words that name no tag go to the index together, which intersects them without reading a row.
  const textOnly = narrow.filter(({ tagIds }) => tagIds.length === 0).map(({ keys }) => keys);
  const sets = [
    ...(textOnly.length > 0 ? [holding(textOnly)] : []),
    ...narrow
      .filter(({ tagIds }) => tagIds.length > 0)
      .map(({ keys, tagIds }) =>
        joined([holding([keys, ...textOnly]), linked(sql`tag_id = any(${tagIds})`)], 'union all'),
      ),
    ...tagId.map((id) => linked(sql`tag_id = ${id}`)),
  ];
  if (hasPhoto) sets.push(placesIn(sql`attachments`, accountId ? undefined : inOwnAccount(userId)));
  if (untagged === false && sets.length === 0) sets.push(linked(withOwnTag(userId)));
  return sets.length > 0 ? joined(sets, 'intersect') : undefined;
}

/** For a `from` clause that has `place` before it: the user's row at that place, by one look-up. */
export const rowAtPlace = (userId: string, filter: TransactionFilter) =>
  sql`lateral (select * from transactions
    where ${inScope(userId, filter)} and posted_at = place.posted_at and seq = place.seq offset 0)`;
