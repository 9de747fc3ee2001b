import type { Day } from '@bank/contract/days';
import { toDecimal } from '@bank/contract/money';
import type { Statement } from '@bank/contract/wire/statements';
import { sql } from 'kysely';
import { inTransaction, type Database } from '../../core/database/connection';
import type { StageFile } from '../../core/files/staging';
import { closeMonth } from './content';

/** Publishes one account's statement for a month that has ended, or gives the one that is there. */
export function publishStatement(
  db: Database,
  stage: StageFile,
  accountId: string,
  periodMonth: Day,
): Promise<Statement> {
  return inTransaction(db, async (db) => {
    // Not the account's row, which would hold up its payments while the PDF is drawn.
    await sql`select pg_advisory_xact_lock(hashtext('statements'), hashtext(${accountId}))`.execute(db);
    const published = await db
      .selectFrom('statements')
      .selectAll()
      .where((eb) => eb.and({ accountId, periodMonth }))
      .executeTakeFirst();
    if (published) return published;

    const content = await closeMonth(db, accountId, periodMonth);
    // Loaded here, so that no other command waits for the PDF library.
    const { drawStatement } = await import('./pdf');
    return db
      .insertInto('statements')
      .values({
        accountId,
        periodMonth,
        openingBalance: toDecimal(content.openingBalance),
        closingBalance: toDecimal(content.closingBalance),
        filePath: await stage('statements', 'pdf', await drawStatement(content)),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
