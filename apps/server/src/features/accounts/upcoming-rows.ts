import { sql } from 'kysely';
import { inTransaction, type Database } from '../../core/database/connection';
import { errorCode } from '../../core/errors';

const NUMBER_TOO_LARGE = '22003';

const isDue = sql<boolean>`is_upcoming and posted_at <= bank_today()`;

/** Lets the outside rows whose day has come into their balances. */
export async function countDueRows({ db }: { db: Database }): Promise<void> {
  const due = await db.selectFrom('transactions').select('accountId').distinct().where(isDue).execute();
  for (const { accountId } of due) {
    await inTransaction(db, async (db) => {
      // The account before its rows, as a customer's own change takes them.
      await db.selectFrom('accounts').select('id').where('id', '=', accountId).forNoKeyUpdate().execute();
      await db
        .updateTable('transactions')
        .set({ isUpcoming: false })
        .where('accountId', '=', accountId)
        .where(isDue)
        .execute();
    }).catch((error: unknown) => {
      // Such rows stay upcoming until their owner mends them, and hold up no other account.
      if (errorCode(error) !== NUMBER_TOO_LARGE) throw error;
    });
  }
}
