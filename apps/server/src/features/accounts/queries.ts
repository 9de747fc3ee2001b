import type { Day } from '@bank/contract/days';
import type { Account } from '@bank/contract/wire/accounts';
import { sql } from 'kysely';
import type { DataKey } from '../../core/data-key';
import type { Database } from '../../core/database/connection';
import { PREPARED } from '../../core/database/prepared';
import { notFound } from '../../core/errors';

/** A user's accounts as the API shows them: the bank's first, each side in the order opened. */
export const selectAccounts = (db: Database, userId: string) =>
  db
    .selectFrom('accounts')
    .innerJoin('institutions as i', 'i.id', 'accounts.institutionId')
    .select(['accounts.id', 'accounts.userId', 'institutionId', 'nickname', 'type', 'last4', 'currency'])
    .select(['availableBalance', 'currentBalance', 'isExternal', 'balanceAsOf', 'updatedAt'])
    .select(sql<Day | null>`case when closed_on <= bank_today() then closed_on end`.as('closedOn'))
    .select(
      sql<
        Account['institution']
      >`json_build_object('id', i.id, 'name', i.name, 'isHomeBank', i.is_home_bank)`.as('institution'),
    )
    .where('accounts.userId', '=', userId)
    .orderBy('isExternal')
    .orderBy('seq');

/** With `lock`, the account's row is held until the transaction ends. */
export function readAccount(
  db: Database,
  userId: string,
  id: string,
  { lock = false } = {},
): Promise<Account> {
  return selectAccounts(db, userId)
    .where('accounts.id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate('accounts'))
    .executeTakeFirstOrThrow(() => notFound('Account'));
}

/** The 404 for an account that is missing, or someone else's. */
export async function requireAccount(db: Database, userId: string, id: string): Promise<void> {
  const { rows } =
    await sql`select from accounts where id = ${id} and user_id = ${userId} ${PREPARED}`.execute(db);
  if (rows.length === 0) throw notFound('Account');
}

export async function readNumbers(db: Database, dataKey: DataKey, userId: string, id: string) {
  const { sealedNumber, routingNumber } = await db
    .selectFrom('accounts')
    .leftJoin('appConfig', (join) => join.on('isExternal', '=', false))
    .select(['sealedNumber', 'routingNumber'])
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound('Account'));
  return { accountNumber: sealedNumber && dataKey.open(sealedNumber), routingNumber };
}

export async function bankName(db: Database): Promise<string> {
  return (
    await db
      .selectFrom('institutions')
      .select('name')
      .where('isHomeBank', '=', true)
      .executeTakeFirstOrThrow()
  ).name;
}
