import { sql } from 'kysely';
import { inTransaction, type Database } from '../../core/database/connection';
import { lockMoney } from './lock-money';

const selectDue = (db: Database) =>
  db
    .selectFrom('moneyMovements')
    .where('status', '=', 'scheduled')
    .where('scheduledFor', '<=', sql<string>`bank_today()`);

/** Oldest first, so when funds run short it is the later item that fails, whichever server does the work. */
async function startForUser(db: Database, userId: string): Promise<void> {
  await lockMoney(db, userId);
  const due = await selectDue(db)
    .select('id')
    .where('userId', '=', userId)
    .orderBy('scheduledFor')
    .orderBy('seq')
    .forNoKeyUpdate()
    // Whoever holds one may be waiting for these accounts. If it is still scheduled, the next run takes it.
    .skipLocked()
    .execute();
  for (const { id } of due) {
    await db.updateTable('moneyMovements').set({ status: 'processing' }).where('id', '=', id).execute();
  }
}

/** Moves every due item to processing. Its trigger takes the hold, or fails the item when funds are short. */
export async function startDueMovements({ db }: { db: Database }): Promise<void> {
  const errors: unknown[] = [];
  for (const { userId } of await selectDue(db).select('userId').distinct().execute()) {
    // One user's trouble must not hold up everyone else's payments.
    await inTransaction(db, (db) => startForUser(db, userId)).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
