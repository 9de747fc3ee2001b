import type { Day } from '@bank/contract/days';
import { sum, toCents } from '@bank/contract/money';
import { monthAfter } from '@bank/contract/statements';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';

/** Closes an account's month, and gives all that its statement says. */
export async function closeMonth(db: Database, accountId: string, periodMonth: Day) {
  await sql`select close_statement_month(${accountId}, ${periodMonth})`.execute(db);
  const entries = db.selectFrom('statementEntries as e').where('e.accountId', '=', accountId);
  const { opening, ...account } = await db
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'accounts.userId')
    .innerJoin('institutions', 'institutions.id', 'institutionId')
    .select(['institutions.name as bankName', 'displayName', 'mailingAddress', 'nickname', 'type', 'last4'])
    .select(
      entries
        .select(sql<string | null>`sum(amount)`.as('sum'))
        .where('periodMonth', '<', periodMonth)
        .as('opening'),
    )
    .where('accounts.id', '=', accountId)
    .executeTakeFirstOrThrow();
  const posted = await entries
    .innerJoin('transactions', 'id', 'transactionId')
    .select(['postedAt', 'description', 'e.amount'])
    .where('periodMonth', '=', periodMonth)
    .orderBy('postedAt')
    .orderBy('seq')
    .execute();
  const pending = await db
    .selectFrom('transactions')
    .select('amount')
    .where((eb) => eb.and({ accountId, status: 'pending' }))
    .where('postedAt', '>=', periodMonth)
    .where('postedAt', '<', monthAfter(periodMonth))
    .execute();
  const stillPending = pending.map(({ amount }) => toCents(amount));
  const rows = posted.map((row) => ({ ...row, amount: toCents(row.amount) }));
  const openingBalance = toCents(opening ?? '0');
  const closingBalance = sum([openingBalance, ...rows.map(({ amount }) => amount)]);
  return { ...account, periodMonth, openingBalance, closingBalance, rows, stillPending };
}

export type StatementContent = Awaited<ReturnType<typeof closeMonth>>;
