import { isCashType } from '@bank/contract/accounts';
import type { Account } from '@bank/contract/wire/accounts';
import type { ImportPreview } from '@bank/contract/wire/imports';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { selectAccounts } from '../accounts/queries';
import type { FileRow, Statement } from './reading/statement';

const ROWS_COMPARED = 40;

/** As in `Bank1234_Activity_20261031.csv`. A year is passed over. */
export const last4InName = (fileName: string): string | undefined =>
  /(?<!\d)(?!20[0-3])\d{4}(?!\d)/.exec(fileName)?.[0];

/** Those of the user's accounts that already have most of these rows. */
async function holdersOf(db: Database, userId: string, rows: FileRow[]): Promise<string[]> {
  const step = Math.ceil(rows.length / ROWS_COMPARED);
  const sample = rows.filter((_, at) => at % step === 0);
  const holders = await sql<{ accountId: string }>`
    select account_id from jsonb_to_recordset(${JSON.stringify(sample)}) as given(day date, amount numeric, description text),
      lateral (select distinct account_id from transactions
        where user_id = ${userId} and posted_at = given.day and amount = given.amount * 0.01
          and description = given.description) holders
    group by account_id having count(*) * 2 > ${sample.length}`.execute(db);
  return holders.rows.map(({ accountId }) => accountId);
}

/** Some banks put an id of their own in place of the number. Once imported into an account, it is that account's. */
async function importersOf(db: Database, userId: string, last4: string | undefined): Promise<string[]> {
  if (!last4) return [];
  const importers = await db
    .selectFrom('imports')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select('accountId')
    .distinct()
    .where('userId', '=', userId)
    .where('imports.last4', '=', last4)
    .execute();
  return importers.map(({ accountId }) => accountId);
}

function misfit(account: Account, { last4, type }: Statement['account']): string | null {
  if (last4) return `This file is for an account ending in ${last4}, and this one ends in ${account.last4}`;
  const isOtherKind = type && isCashType(type) !== isCashType(account.type);
  return isOtherKind ? `This file looks like it is for a ${type} account` : null;
}

interface Clues {
  described: Statement['account'];
  /** The rows that `account` lacks. */
  fresh: FileRow[];
  fileName: string;
}

/** Says why a file looks like another account's, if it does. Without `account`, the file is meant for a new one. */
export async function doubtsAbout(
  db: Database,
  userId: string,
  account: Account | undefined,
  { described, fresh, fileName }: Clues,
): Promise<Pick<ImportPreview, 'warning' | 'likelyAccountId'>> {
  const named = described.last4 ?? last4InName(fileName);
  const importers = await importersOf(db, userId, described.last4);
  const hasNumber = ({ id, last4 }: Account) => last4 === named || importers.includes(id);
  if (account && hasNumber(account)) return { warning: null, likelyAccountId: null };

  const holders = await holdersOf(db, userId, fresh);
  const others = (await selectAccounts(db, userId).execute()).filter(({ id }) => id !== account?.id);
  const likely = others.find(hasNumber) ?? others.find(({ id }) => holders.includes(id));
  if (!likely) return { warning: account ? misfit(account, described) : null, likelyAccountId: null };
  return {
    warning: `This file looks like it is for ${likely.nickname} •••• ${likely.last4}`,
    likelyAccountId: likely.isExternal ? likely.id : null,
  };
}
