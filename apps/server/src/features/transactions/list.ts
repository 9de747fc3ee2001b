import { searchWords } from '@bank/contract/search';
import { day, type List, type PageQuery } from '@bank/contract/wire/common';
import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../core/database/connection';
import { keysetPage } from '../../core/database/paging';
import type { Transactions } from '../../core/database/tables';
import { readAccount } from '../accounts/queries';
import { candidates, rowAtPlace } from './candidates';
import { amongLinks, byLookUp, inScope, passing, type Condition, type HasLink } from './matching';
import { rowColumns } from './rows';
import { lookUpWords } from './search-index';

/** A filter that one row in this many passes fills its page from the latest rows, before an index would. */
const ROWS_READ_PER_MATCH = 25;

const newestFirst = {
  key: z.tuple([day, z.int()]),
  keyOf: (row: Transaction & { seq: number }): [string, number] => [row.postedAt, row.seq],
};

const inOrder = sql`order by posted_at desc, seq desc`;

/**
 * A limit that the planner cannot read; null is none. It then expects an early stop and walks an index in order,
 * where an account that its statistics take for a small one would have all of its rows sorted.
 */
const upTo = (count: number | null) => sql`limit (select ${count}::int)`;

/** Reads the latest rows when that fills the page, and otherwise only the rows that the indexes name. */
async function findRows(
  db: Database,
  userId: string,
  filter: TransactionFilter,
  pastCursor: Condition,
  count: number,
) {
  const scope = sql`from transactions where ${inScope(userId, filter)}`;
  const latest = (limit: number | null) =>
    sql`(select * ${scope} and ${pastCursor} ${inOrder} ${upTo(limit)})`;
  const firstPassing = (rows: RawBuilder<unknown>, hasLink: HasLink, order = inOrder) =>
    db
      .selectFrom(
        sql<Transactions>`(select transactions.* from ${rows} transactions
          where ${passing(userId, filter, hasLink)} ${order} limit ${count})`.as('transactions'),
      )
      .select([...rowColumns, 'seq'])
      .orderBy('postedAt', 'desc')
      .orderBy('seq', 'desc')
      .execute();

  const words = searchWords(filter.q ?? '');
  if (words.length > 0 || filter.untagged !== undefined) {
    const reach = count * ROWS_READ_PER_MATCH;
    const sameDays = sql<boolean>`${pastCursor} and posted_at >= (select min(posted_at) from (
      select posted_at ${scope} and ${pastCursor} ${inOrder} ${upTo(reach)}) days)`;
    const rows = await firstPassing(latest(reach), amongLinks(sameDays));
    if (rows.length === count) return rows;
  }
  const entries = await lookUpWords(db, userId, words);
  if (entries.some(({ keys, tagIds }) => keys?.length === 0 && tagIds.length === 0)) return [];
  const places = candidates(userId, filter, entries, pastCursor);
  if (!places) return firstPassing(latest(null), amongLinks(pastCursor));
  return firstPassing(
    sql`(select distinct * from (${places}) places ${inOrder} ${upTo(null)}) place, ${rowAtPlace(userId, filter)}`,
    byLookUp,
    sql`order by place.posted_at desc, place.seq desc`,
  );
}

export async function listTransactions(
  db: Database,
  userId: string,
  query: TransactionFilter & PageQuery,
): Promise<List<Transaction>> {
  const page = await keysetPage(query, newestFirst, (after, count) =>
    findRows(
      db,
      userId,
      query,
      after ? sql`(posted_at, seq) < (${after[0]}, ${after[1]})` : sql`true`,
      count,
    ),
  );
  // Any row proves that the account is the user's, so only an empty page needs the look-up.
  if (page.items.length === 0 && query.accountId) await readAccount(db, userId, query.accountId);
  return page;
}
