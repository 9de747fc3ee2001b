import { searchWords } from '@bank/contract/search';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { sql, type RawBuilder } from 'kysely';
import { selectValue, type Database } from '../../core/database/connection';
import { readAccount } from '../accounts/queries';
import { candidates, rowAtPlace } from './candidates';
import { allOf, amongLinks, byLookUp, inRange, inScope, passing, type Condition } from './matching';
import { lookUpWords } from './search-index';

type Rows = RawBuilder<unknown>;

/** One look-up costs about as much as reading this many rows in order. */
const ROWS_PER_LOOK_UP = 10;
const SAMPLED_ROWS = 200;
/** Past this, counting would itself be slow. */
const MAX_LOOK_UPS = 3000;

const countOf = (rows: Rows, limit: unknown) =>
  sql`(select count(*) from (select from (${rows}) found limit ${limit}) counted)`;

/** It counts, cheapest test first, since the planner's statistics know no word and no new tag. */
function lookUpsAreQuicker(db: Database, scope: Condition, passes: Condition, places: Rows) {
  const latest = sql`select * from transactions where ${scope} order by posted_at desc`;
  const sample = sql`select from (${latest} limit ${SAMPLED_ROWS}) transactions where ${passes}`;
  const breakEven = sql`count * ${ROWS_PER_LOOK_UP}`;
  return selectValue(
    db,
    sql<boolean>`case when ${countOf(sample, null)} > ${SAMPLED_ROWS / ROWS_PER_LOOK_UP} then false else (
      select case when count > ${MAX_LOOK_UPS} then false else ${countOf(latest, breakEven)} = ${breakEven} end
      from (select ${countOf(places, MAX_LOOK_UPS + 1)} as count offset 0) named) end`,
  );
}

/** A tag for a trip or a project covers a stretch of the history, and only that needs reading. */
function whileInUse(tagId: string): Condition {
  const links = sql`from transaction_tags where tag_id = ${tagId}`;
  return sql`transactions.posted_at between (select min(posted_at) ${links}) and (select max(posted_at) ${links})`;
}

/** The condition on `transactions` for all of a user's rows that pass a filter. Its twin is `transactionMatcher`. */
export async function allMatches(
  db: Database,
  userId: string,
  filter: TransactionFilter,
): Promise<Condition> {
  if (filter.accountId) await readAccount(db, userId, filter.accountId);
  const scope = inScope(userId, filter);
  const words = await lookUpWords(db, userId, searchWords(filter.q ?? ''));
  const places = candidates(userId, filter, words, sql`true`);
  const passes = passing(userId, filter, byLookUp);
  return places && (await lookUpsAreQuicker(db, scope, passes, places))
    ? sql`transactions.id = any(array(
        select id from (${places}) place, ${rowAtPlace(userId, filter)} transactions where ${passes}))`
    : allOf([
        scope,
        ...(filter.tagId ?? []).map(whileInUse),
        passing(userId, filter, amongLinks(inRange(filter))),
      ]);
}
