import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { requireAccount } from '../accounts/queries';
import { allOf, amongLinks, inRange, inScope, passing, soughtWords, type Condition } from './matching';

/** The condition on `transactions` for all of a user's rows that pass a filter. Its twin is `transactionMatcher`. */
export async function allMatches(
  db: Database,
  userId: string,
  filter: TransactionFilter,
): Promise<Condition> {
  if (filter.accountId) await requireAccount(db, userId, filter.accountId);
  const words = await soughtWords(db, userId, filter.q);
  return allOf([
    inScope(userId, filter),
    passing(userId, filter, words, amongLinks(inRange(filter))),
    ...(filter.tagId ?? []).map(whileInUse),
  ]);
}

/** A tag for a trip or a project covers a stretch of the history, and only that needs reading. */
function whileInUse(tagId: string): Condition {
  const links = sql`from transaction_tags where tag_id = ${tagId}`;
  return sql`transactions.posted_at between (select min(posted_at) ${links}) and (select max(posted_at) ${links})`;
}
