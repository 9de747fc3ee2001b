import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { loggable } from '../../core/errors';
import type { Services } from '../../core/services';
import { matchReceipt } from './filing';
import { cluesMet } from './ledger';
import { selectUnfiled } from './queries';

interface News {
  userId: string;
  ids: string[];
}

/** One that is being read is among them, since its first try may have looked before these charges came. */
function receiptsConcerned(db: Database, { userId, ids }: News) {
  const hasNewCharge = sql<boolean>`exists (
    select from transactions,
      (select min(first_day) as first_day, max(last_day) as last_day from new_charges where id = any(${ids})) news
    where user_id = ${userId} and posted_at between first_day and last_day
      and ${cluesMet(sql.ref('amounts'), sql.ref('days'))} > 0)`;
  return selectUnfiled(db, userId)
    .where((eb) => eb('state', '=', 'reading').or(hasNewCharge))
    .orderBy('createdAt')
    .execute();
}

/** Tries waiting receipts again, for each customer whose transactions have changed. */
export async function matchNewCharges({ db, log }: Services, stopping: AbortSignal): Promise<void> {
  await sql`delete from new_charges where not exists (
    select from receipts where user_id = new_charges.user_id and filed_at is null)`.execute(db);
  const { rows } = await sql<News>`
    select user_id, array_agg(id) as ids from new_charges group by user_id order by min(id)`.execute(db);
  for (const news of rows) {
    if (stopping.aborted) return;
    try {
      for (const { id } of await receiptsConcerned(db, news)) await matchReceipt(db, id);
      await sql`delete from new_charges where id = any(${news.ids})`.execute(db);
    } catch (error) {
      // The next run tries this customer again, and the others go on now.
      log.error({ error: loggable(error) }, 'receipts were not matched');
    }
  }
}
