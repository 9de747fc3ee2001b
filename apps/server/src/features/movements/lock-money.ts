import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';

/** Holds the user's bank accounts until the transaction ends, so balances and daily totals read next stay true. */
export async function lockMoney(db: Database, userId: string): Promise<void> {
  await sql`select lock_money(${userId})`.execute(db);
}
