import type { Day } from '@bank/contract/days';
import { toDecimal } from '@bank/contract/money';
import { sql } from 'kysely';
import { inTransaction, selectValue, type Database } from '../../core/database/connection';
import type { StageFile } from '../../core/files/staging';
import { closeMonth } from './content';
import { statementsLock } from './queries';

/** Publishes one account's statement for a month that has ended, unless it is there. */
export function publishStatement(
  db: Database,
  stage: StageFile,
  accountId: string,
  periodMonth: Day,
  whenBusy: 'wait' | 'skip' = 'wait',
): Promise<void> {
  return inTransaction(db, async (db) => {
    const lock = statementsLock(accountId);
    if (whenBusy === 'wait') await selectValue(db, sql`pg_advisory_xact_lock(${lock})`);
    else if (!(await selectValue(db, sql<boolean>`pg_try_advisory_xact_lock(${lock})`))) return;
    const published = await db
      .selectFrom('statements')
      .select('id')
      .where((eb) => eb.and({ accountId, periodMonth }))
      .executeTakeFirst();
    if (published) return;

    const content = await closeMonth(db, accountId, periodMonth);
    // Loaded here, so that no other command waits for the PDF library.
    const { drawStatement } = await import('./pdf');
    await db
      .insertInto('statements')
      .values({
        accountId,
        periodMonth,
        openingBalance: toDecimal(content.openingBalance),
        closingBalance: toDecimal(content.closingBalance),
        filePath: await stage('statements', 'pdf', await drawStatement(content)),
      })
      .execute();
  });
}
