import { sql } from 'kysely';
import type { Database } from './connection';

/** Puts one user's changes to a list in line until the transaction ends, so that a count or a search for a twin holds. */
export async function lockUserList(db: Database, list: string, userId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${list}), hashtext(${userId}))`.execute(db);
}
