import { DEFAULT_PAGE_SIZE } from '@bank/contract/limits';
import { day, type List, type PageQuery } from '@bank/contract/wire/common';
import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../core/database/connection';
import { keysetPage } from '../../core/database/paging';
import { PREPARED } from '../../core/database/prepared';
import type { Transactions } from '../../core/database/tables';
import { requireAccount } from '../accounts/queries';
import {
  allOf,
  byLookUp,
  inAmountRange,
  inOwnAccount,
  inRange,
  inScope,
  isIndexed,
  passing,
  rowHolds,
  soughtWords,
  withOwnTag,
  withTagOf,
  type Condition,
  type SoughtWord,
} from './matching';
import { rowColumns } from './rows';

type Rows = RawBuilder<unknown>;
type Limit = number | RawBuilder<number> | null;

interface Search {
  userId: string;
  filter: TransactionFilter;
  words: SoughtWord[];
  pastCursor: Condition;
}

/**
 * In pages' worth of rows. A filter that a few rows of the sample pass is likely to fill its page from the latest rows,
 * before an index would.
 */
const LATEST = { sample: 5, read: 80 };
const FEW_MATCHES = 3;

const newestFirst = {
  key: z.tuple([day, z.int()]),
  keyOf: (row: Transaction): [string, number] => [row.postedAt, row.seq],
};

const inOrder = sql`order by posted_at desc, seq desc`;

/**
 * A limit that the planner cannot read; null is none. It then expects an early stop and walks an index in order,
 * where an account that its statistics take for a small one would have all of its rows sorted.
 */
const upTo = (count: Limit) => sql`limit (select (${count})::int)`;

/** The `(posted_at, seq)` of the rows that may pass a filter, from indexes. Undefined when none narrows it. */
function candidates({ userId, filter, words, pastCursor }: Search): Rows | undefined {
  const { tagId = [], untagged, hasPhoto, noPhoto, minAmount, maxAmount } = filter;
  const inReach = allOf([pastCursor, inRange(filter)]);
  const placesIn = (table: string, condition: Condition, range = inReach) =>
    sql`select posted_at, seq from ${sql.table(table)} where ${condition} and ${range}`;
  const holding = (held: SoughtWord[]) => {
    const holds = allOf([
      (minAmount ?? maxAmount) && sql`user_id = ${userId}`,
      inAmountRange(filter),
      ...held.map((word) => rowHolds(userId, word)),
    ]);
    // `is true` keeps the planner off the account's index, which would read its whole history.
    return placesIn('transactions', holds, sql`${inReach} is true`);
  };
  const indexed = words.filter(isIndexed);
  const inNoTag = indexed.filter(({ tagIds }) => tagIds.length === 0);

  const sets = tagId.map((id) => placesIn('transaction_tags', sql`tag_id = ${id}`));
  for (const word of indexed.filter(({ tagIds }) => tagIds.length > 0)) {
    sets.push(sql`(${holding([word])} union all ${placesIn('transaction_tags', withTagOf(word))})`);
  }
  if (inNoTag.length > 0 || (minAmount ?? maxAmount)) sets.push(holding(inNoTag));
  if (hasPhoto === true || noPhoto === false) sets.push(placesIn('attachments', inOwnAccount(userId)));
  if (untagged === false && sets.length === 0) sets.push(placesIn('transaction_tags', withOwnTag(userId)));
  return sets.length > 0 ? sql.join(sets, sql` intersect `) : undefined;
}

/** Reads the latest rows when that fills the page, and otherwise only the rows that the indexes name. */
function firstRows(search: Search, count: number): Rows {
  const { userId, filter, words, pastCursor } = search;
  const inView = sql`select * from transactions where ${inScope(userId, filter)}`;
  const latest = (limit: Limit) => sql`(${inView} and ${pastCursor} ${inOrder} ${upTo(limit)})`;
  const passes = passing(userId, filter, words, byLookUp);
  const firstPassing = (rows: Rows, order = inOrder) =>
    sql`(select transactions.* from ${rows} transactions where ${passes} ${order} limit ${sql.lit(count)})`;

  const places = candidates(search);
  if (!places) return firstPassing(latest(null));
  const named = firstPassing(
    sql`(select distinct * from (${places}) places ${inOrder} ${upTo(null)}) place,
      lateral (${inView} and posted_at = place.posted_at and seq = place.seq limit 1)`,
    sql`order by place.posted_at desc, place.seq desc`,
  );
  const worthReading = sql<number>`case when exists (
    select from ${latest(count * LATEST.sample)} transactions where ${passes} offset ${FEW_MATCHES - 1}
  ) then ${count * LATEST.read}::int else 0 end`;
  return sql`(with recent as ${firstPassing(latest(worthReading))}
    select * from recent where (select count(*) from recent) = ${count}
    union all select * from ${named} named where (select count(*) from recent) < ${count})`;
}

/** A page of the default size, with no filter, and with one word of any kind or two ordinary ones. */
const isUsual = (
  { limit = DEFAULT_PAGE_SIZE, ...query }: TransactionFilter & PageQuery,
  words: SoughtWord[],
) =>
  limit === DEFAULT_PAGE_SIZE &&
  Object.keys(query).every((name) => ['accountId', 'q', 'cursor'].includes(name)) &&
  words.length <= (words.some(({ tagIds, amounts }) => tagIds.length > 0 || amounts) ? 1 : 2);

export async function listTransactions(
  db: Database,
  userId: string,
  query: TransactionFilter & PageQuery,
): Promise<List<Transaction>> {
  const words = await soughtWords(db, userId, query.q);
  const page = await keysetPage(query, newestFirst, (after, count) => {
    const pastCursor = after ? sql<boolean>`(posted_at, seq) < (${after[0]}, ${after[1]})` : sql.lit(true);
    const rows = firstRows({ userId, filter: query, words, pastCursor }, count);
    return db
      .selectFrom(rows.$castTo<Transactions>().as('transactions'))
      .select(rowColumns)
      .orderBy('postedAt', 'desc')
      .orderBy('seq', 'desc')
      .$if(isUsual(query, words), (list) => list.modifyEnd(PREPARED))
      .execute();
  });
  // Any row proves that the account is the user's, so only an empty page needs the look-up.
  if (page.items.length === 0 && query.accountId) await requireAccount(db, userId, query.accountId);
  return page;
}
