import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';

/** For a closing that was announced ahead of its day. A trigger sees to the others. */
export async function closeCardsOfClosedAccounts({ db }: { db: Database }): Promise<void> {
  await sql`update cards set status = 'closed'
    where status <> 'closed' and account_id in (select id from accounts where closed_on <= bank_today())`.execute(
    db,
  );
}
