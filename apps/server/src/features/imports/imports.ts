import type { Day } from '@bank/contract/days';
import { toDecimal } from '@bank/contract/money';
import type { ImportChoices } from '@bank/contract/wire/imports';
import { sql } from 'kysely';
import { bankToday, type Database } from '../../core/database/connection';
import { HttpError } from '../../core/errors';
import { balanceInForce, lockWholeAccount, type OutsideAccount } from '../accounts/outside-accounts';
import { balanceOf, daysCovered, planImport } from './plan';
import { cleanText } from './reading/descriptions';
import { readStatement } from './reading/read-statement';
import type { FileBalance, FileRow, Statement } from './reading/statement';
import { inBatches, saveResighted, sightingOf } from './sightings';

const LONGEST_FILE_NAME = 120;

/** Reads a file for an account, with the choices that its last file of that layout settled. */
export function readForAccount(db: Database, account: OutsideAccount, file: Buffer, given?: ImportChoices) {
  const choicesFor = async (layout: string) => {
    const last = await db
      .selectFrom('imports')
      .select(sql<ImportChoices>`choices`.as('choices'))
      .where((eb) => eb.and({ accountId: account.id, layout }))
      .orderBy('seq', 'desc')
      .limit(1)
      .executeTakeFirst();
    return { ...last?.choices, ...given };
  };
  return readStatement(file, { accountType: account.type, choicesFor });
}

export function requireAnswers({ questions }: Statement): void {
  if (questions[0])
    throw new HttpError(422, { code: 'import_ambiguous', message: questions[0].message }, { questions });
}

interface Target {
  accountId: string;
  layout: string;
  balanceAsOf: Day;
}

/** Returns the new rows' ids, with commas between them. */
async function insertRows(db: Database, rows: FileRow[], { accountId, layout, balanceAsOf }: Target) {
  const sightings = JSON.stringify(rows.map((row) => sightingOf(row, layout)));
  const inserted = await sql<{ ids: string }>`
    with given as materialized (
      select *, (seen ->> 'day')::date as day, seen ->> 'description' as description
      from jsonb_array_elements(${sightings}) with ordinality as listed (seen)),
    merchants as materialized (
      select jsonb_object_agg(description, merchant_of(description)) as named
      from (select distinct description from given) descriptions),
    added as (
      insert into transactions
        (account_id, user_id, is_manual, posted_at, amount, description, merchant, already_counted, sightings)
      select accounts.id, user_id, is_external, day, (seen -> 'amount')::numeric * 0.01, description,
        (select named from merchants) ->> description, day <= ${balanceAsOf}, '[]' || seen
      from given join accounts on accounts.id = ${accountId} order by ordinality returning id)
    select string_agg(id::text, ',') as ids from added`.execute(db);
  return inserted.rows.map(({ ids }) => ids).join();
}

/** Kept even if it does not take over, since it will if a later file is undone. SQL decides which one is in force. */
async function stateBalance(
  db: Database,
  accountId: string,
  importId: string,
  balance: FileBalance,
  takesOver: boolean,
) {
  const stated = { accountId, importId, day: balance.day, amount: toDecimal(balance.amount) };
  const inForce = await balanceInForce(db, accountId);
  if (takesOver || stated.day < inForce.day) await db.insertInto('statedBalances').values(stated).execute();
  // The same balance again shares the first one's place, so that it takes in no row typed between the two.
  else if (stated.amount === inForce.amount && inForce.importId)
    await db
      .insertInto('statedBalances')
      .values({ ...stated, seq: inForce.seq })
      .execute();
}

/** Runs in a transaction, and returns the import's id. Imports into one account take turns. */
export async function addImport(
  db: Database,
  userId: string,
  accountId: string,
  statement: Statement,
  fileName = '',
) {
  const account = await lockWholeAccount(db, userId, accountId);
  const today = await bankToday(db);
  const plan = await planImport(db, account, statement, today);
  const replaced = plan.replaced.map(({ after }) => after);
  const { from, to } = daysCovered(statement);
  const { id } = await db
    .insertInto('imports')
    .values({
      accountId,
      fileName: cleanText(fileName.slice(0, LONGEST_FILE_NAME)),
      layout: statement.layout,
      choices: JSON.stringify(statement.choices),
      last4: statement.account.last4,
      firstDay: from,
      lastDay: to,
      added: plan.fresh.length,
      duplicates: plan.seen.length + replaced.length,
      transactionIds: [],
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  // In this order, a new balance finds the replaced rows on their new days, and need not mark the new rows again.
  await saveResighted(db, replaced);
  const balance = balanceOf(statement, today);
  if (balance) await stateBalance(db, accountId, id, balance, plan.balance !== undefined);
  const ids = [...plan.seen, ...replaced].map((row) => row.id);
  const target = {
    accountId,
    layout: statement.layout,
    balanceAsOf: plan.balance?.day ?? account.balanceAsOf,
  };
  for (const batch of inBatches(plan.fresh)) ids.push(await insertRows(db, batch, target));
  await sql`update imports set transaction_ids = ${`{${ids.join()}}`} where id = ${id}`.execute(db);
  return id;
}
