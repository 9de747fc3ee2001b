import {
  checkBalanceDay,
  checkOutsideAccount,
  NOT_OUTSIDE_ACCOUNT,
  tidyLast4,
} from '@bank/contract/accounts';
import type { Day } from '@bank/contract/days';
import { tidy } from '@bank/contract/text';
import type { Account, OutsideAccountFields } from '@bank/contract/wire/accounts';
import { sql } from 'kysely';
import { bankToday, inTransaction, type Database } from '../../core/database/connection';
import { enforce, HttpError } from '../../core/errors';
import { readAccount } from './queries';

export type OutsideAccount = Account & { balanceAsOf: Day };

export function asOutsideAccount({ balanceAsOf, ...account }: Account): OutsideAccount {
  if (balanceAsOf === null) throw new HttpError(422, NOT_OUTSIDE_ACCOUNT);
  return { ...account, balanceAsOf };
}

/** Holds the account until the transaction ends, so that changes to its balance take turns. */
export const lockOutsideAccount = async (db: Database, userId: string, id: string) =>
  asOutsideAccount(await readAccount(db, userId, id, { lock: true }));

/** For a change that may touch every row of the account, or wait for one that does, and so outlast the usual limits. */
export async function lockWholeAccount(db: Database, userId: string, id: string) {
  await sql`select set_config('statement_timeout', '60s', true), set_config('lock_timeout', '60s', true)`.execute(
    db,
  );
  return lockOutsideAccount(db, userId, id);
}

/** An existing institution keeps its spelling, unless it is `respelled`. */
async function institutionNamed(
  db: Database,
  userId: string,
  typed: string,
  respelled: string | null = null,
) {
  const name = tidy(typed);
  const { id } = await db
    .insertInto('institutions')
    .values({ userId, name })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'nameKey']).doUpdateSet({
        name: sql`case when institutions.id = ${respelled} then excluded.name else institutions.name end`,
      }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function dropInstitutionIfUnused(db: Database, id: string): Promise<void> {
  // Taken first, so that the check below sees an account that is being added at this moment.
  await db.selectFrom('institutions').select('id').where('id', '=', id).forUpdate().execute();
  const accounts = db
    .selectFrom('accounts')
    .select('id')
    .where('institutionId', '=', id)
    .where('isExternal', '=', true);
  await db
    .deleteFrom('institutions')
    .where('id', '=', id)
    .where((eb) => eb.not(eb.exists(accounts)))
    .execute();
}

async function balanceDay(db: Database, given: Day | undefined): Promise<Day> {
  const today = await bankToday(db);
  enforce(checkBalanceDay(given ?? today, today));
  return given ?? today;
}

export const balanceInForce = (db: Database, accountId: string) =>
  db
    .selectFrom('statedBalances')
    .select(['seq', 'day', 'amount', 'importId'])
    .where((eb) => eb.and({ accountId, inForce: true }))
    .executeTakeFirstOrThrow();

export async function addOutsideAccount(
  db: Database,
  userId: string,
  fields: OutsideAccountFields,
): Promise<string> {
  enforce(checkOutsideAccount(fields));
  const { id } = await db
    .insertInto('accounts')
    .values({
      userId,
      institutionId: await institutionNamed(db, userId, fields.institutionName),
      nickname: tidy(fields.nickname),
      type: fields.type,
      last4: tidyLast4(fields.last4),
      isExternal: true,
      currentBalance: fields.currentBalance,
      availableBalance: fields.currentBalance,
      balanceAsOf: await balanceDay(db, fields.balanceAsOf),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function editOutsideAccount(
  db: Database,
  userId: string,
  id: string,
  fields: Partial<OutsideAccountFields>,
) {
  return inTransaction(db, async (db) => {
    const before = await lockWholeAccount(db, userId, id);
    enforce(checkOutsideAccount(fields));
    const { institutionName, nickname, type, last4, currentBalance, balanceAsOf } = fields;
    if (currentBalance !== undefined || (balanceAsOf ?? before.balanceAsOf) !== before.balanceAsOf) {
      const amount = currentBalance ?? (await balanceInForce(db, id)).amount;
      const day = await balanceDay(db, balanceAsOf);
      await db.insertInto('statedBalances').values({ accountId: id, day, amount }).execute();
    }
    const institutionId = institutionName
      ? await institutionNamed(db, userId, institutionName, before.institutionId)
      : before.institutionId;
    await db
      .updateTable('accounts')
      .set({ institutionId, type, nickname: nickname && tidy(nickname), last4: last4 && tidyLast4(last4) })
      .where('id', '=', id)
      .execute();
    if (institutionId !== before.institutionId) await dropInstitutionIfUnused(db, before.institutionId);
    return readAccount(db, userId, id);
  });
}

export function deleteOutsideAccount(db: Database, userId: string, id: string): Promise<void> {
  return inTransaction(db, async (db) => {
    const { institutionId } = await lockWholeAccount(db, userId, id);
    await db.deleteFrom('accounts').where('id', '=', id).execute();
    await dropInstitutionIfUnused(db, institutionId);
  });
}
