import { searchWords } from '@bank/contract/search';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { sql } from 'kysely';
import { selectValue, type Database } from '../../core/database/connection';
import { readAccount } from '../accounts/queries';
import {
  allOf,
  amongLinks,
  inRange,
  inScope,
  passing,
  rowHolds,
  tagsHoldingAny,
  type Condition,
} from './matching';

/** The condition on `transactions` for all of a user's rows that pass a filter. Its twin is `transactionMatcher`. */
export async function allMatches(
  db: Database,
  userId: string,
  filter: TransactionFilter,
): Promise<Condition> {
  if (filter.accountId) await readAccount(db, userId, filter.accountId);
  const passes = (wanted: TransactionFilter) =>
    allOf([
      inScope(userId, wanted),
      passing(userId, wanted, amongLinks(inRange(wanted))),
      ...(wanted.tagId ?? []).map(whileInUse),
    ]);
  const words = searchWords(filter.q ?? '');
  if (
    words.length === 0 ||
    (await selectValue(db, sql<boolean>`exists (${tagsHoldingAny(userId, words)})`))
  ) {
    return passes(filter);
  }
  // With no tag in play, the indexes can answer for the words.
  return allOf([passes({ ...filter, q: '' }), sql`transactions.user_id = ${userId}`, ...words.map(rowHolds)]);
}

/** A tag for a trip or a project covers a stretch of the history, and only that needs reading. */
function whileInUse(tagId: string): Condition {
  const links = sql`from transaction_tags where tag_id = ${tagId}`;
  return sql`transactions.posted_at between (select min(posted_at) ${links}) and (select max(posted_at) ${links})`;
}
