import { isCashType } from '@bank/contract/accounts';
import type { Account } from '@bank/contract/wire/accounts';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { selectAccounts } from '../accounts/queries';
import type { Plan } from './plan';
import type { FileRow, Statement } from './reading/statement';

const ROWS_COMPARED = 40;

/** As in `Bank1234_Activity_20261031.csv`. A year is passed over. */
export const last4InName = (fileName: string): string | undefined =>
  /(?<!\d)(?!20[0-3])\d{4}(?!\d)/.exec(fileName)?.[0];

/** The user's other account that already has most of these rows. */
async function holderOf(db: Database, account: Account, rows: FileRow[]): Promise<string | undefined> {
  const step = Math.ceil(rows.length / ROWS_COMPARED);
  const sample = rows.filter((_, at) => at % step === 0);
  const holders = await sql<{ accountId: string }>`
    select account_id from jsonb_to_recordset(${JSON.stringify(sample)}) as given(day date, amount numeric, description text),
      lateral (select distinct account_id from transactions
        where user_id = ${account.userId} and posted_at = given.day and amount = given.amount * 0.01
          and description = given.description and account_id <> ${account.id}) holders
    group by account_id having count(*) * 2 > ${sample.length} limit 1`.execute(db);
  return holders.rows[0]?.accountId;
}

/** Says why a file looks like another account's, if it does. */
export async function wrongAccountWarning(
  db: Database,
  account: Account,
  statement: Statement,
  plan: Plan,
  fileName: string,
) {
  const { last4, type } = statement.account;
  // Some banks put an id of their own in place of the number. Once imported here, it is this account's.
  const importedBefore = () =>
    db
      .selectFrom('imports')
      .select('id')
      .where((eb) => eb.and({ accountId: account.id, last4 }))
      .executeTakeFirst();
  const named = last4 ?? last4InName(fileName);
  if (named === account.last4 || (last4 && (await importedBefore()))) return undefined;

  const holderId = await holderOf(db, account, plan.fresh);
  const accounts = await selectAccounts(db, account.userId).execute();
  const other =
    accounts.find((candidate) => candidate.last4 === named) ?? accounts.find(({ id }) => id === holderId);
  if (other) return `This file looks like it is for ${other.nickname} •••• ${other.last4}`;
  if (last4) return `This file is for an account ending in ${last4}, and this one ends in ${account.last4}`;
  if (type && isCashType(type) !== isCashType(account.type))
    return `This file looks like it is for a ${type} account`;
  return undefined;
}
