import { searchWords } from '@bank/contract/search';
import { day, type List, type PageQuery } from '@bank/contract/wire/common';
import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../core/database/connection';
import { keysetPage } from '../../core/database/paging';
import type { Transactions } from '../../core/database/tables';
import { readAccount } from '../accounts/queries';
import {
  allOf,
  amongLinks,
  byLookUp,
  inAmountRange,
  inOwnAccount,
  inRange,
  inScope,
  passing,
  rowHolds,
  tagsHoldingAny,
  withOwnTag,
  type Condition,
  type HasLink,
} from './matching';
import { rowColumns } from './rows';

type Rows = RawBuilder<unknown>;

/** A filter that one row in this many passes fills its page from the latest rows, before an index would. */
const ROWS_READ_PER_MATCH = 25;
const TRIGRAM_LENGTH = 3;

const newestFirst = {
  key: z.tuple([day, z.int()]),
  keyOf: (row: Transaction): [string, number] => [row.postedAt, row.seq],
};

const inOrder = sql`order by posted_at desc, seq desc`;

/**
 * A limit that the planner cannot read; null is none. It then expects an early stop and walks an index in order,
 * where an account that its statistics take for a small one would have all of its rows sorted.
 */
const upTo = (count: number | null) => sql`limit (select ${count}::int)`;

/** The `(posted_at, seq)` of the rows that may pass a filter, from indexes. Undefined when none narrows it. */
function candidates(userId: string, filter: TransactionFilter, pastCursor: Condition): Rows | undefined {
  const { q = '', tagId = [], untagged, hasPhoto, noPhoto, minAmount, maxAmount } = filter;
  const placesIn = (table: string, ...conditions: Condition[]) =>
    sql`select posted_at, seq from ${sql.table(table)} where ${allOf([...conditions, pastCursor, inRange(filter)])}`;
  const words = searchWords(q).filter(({ text }) => text.length >= TRIGRAM_LENGTH);
  const byOwnFields = placesIn(
    'transactions',
    sql`user_id = ${userId}`,
    inAmountRange(filter),
    ...words.map(rowHolds),
  );

  const sets = tagId.map((id) => placesIn('transaction_tags', sql`tag_id = ${id}`));
  if (words.length > 0) {
    const byTagName = placesIn(
      'transaction_tags',
      sql`tag_id = any(array(${tagsHoldingAny(userId, words)}))`,
    );
    sets.push(sql`(${byOwnFields} union all ${byTagName})`);
  } else if (minAmount ?? maxAmount) sets.push(byOwnFields);
  if (hasPhoto === true || noPhoto === false) sets.push(placesIn('attachments', inOwnAccount(userId)));
  if (untagged === false && sets.length === 0) sets.push(placesIn('transaction_tags', withOwnTag(userId)));
  return sets.length > 0 ? sql.join(sets, sql` intersect `) : undefined;
}

/** Reads the latest rows when that fills the page, and otherwise only the rows that the indexes name. */
function firstRows(userId: string, filter: TransactionFilter, pastCursor: Condition, count: number): Rows {
  const inView = sql`select * from transactions where ${inScope(userId, filter)}`;
  const latest = (limit: number | null) => sql`(${inView} and ${pastCursor} ${inOrder} ${upTo(limit)})`;
  const firstPassing = (rows: Rows, hasLink: HasLink, order = inOrder) =>
    sql`(select transactions.* from ${rows} transactions where ${passing(userId, filter, hasLink)} ${order} limit ${count})`;

  const places = candidates(userId, filter, pastCursor);
  if (!places) return firstPassing(latest(null), byLookUp);
  const named = firstPassing(
    sql`(select distinct * from (${places}) places ${inOrder} ${upTo(null)}) place,
      lateral (${inView} and posted_at = place.posted_at and seq = place.seq limit 1)`,
    byLookUp,
    sql`order by place.posted_at desc, place.seq desc`,
  );
  return sql`(with recent as ${firstPassing(latest(count * ROWS_READ_PER_MATCH), byLookUp)}
    select * from recent where (select count(*) from recent) = ${count}
    union all select * from ${named} named where (select count(*) from recent) < ${count})`;
}

export async function listTransactions(
  db: Database,
  userId: string,
  query: TransactionFilter & PageQuery,
): Promise<List<Transaction>> {
  const page = await keysetPage(query, newestFirst, (after, count) => {
    const pastCursor = after ? sql<boolean>`(posted_at, seq) < (${after[0]}, ${after[1]})` : sql.lit(true);
    return db
      .selectFrom(firstRows(userId, query, pastCursor, count).$castTo<Transactions>().as('transactions'))
      .select(rowColumns)
      .orderBy('postedAt', 'desc')
      .orderBy('seq', 'desc')
      .execute();
  });
  // Any row proves that the account is the user's, so only an empty page needs the look-up.
  if (page.items.length === 0 && query.accountId) await readAccount(db, userId, query.accountId);
  return page;
}
