import { checkPayee, tidyPayee } from '@bank/contract/payees';
import type { Payee, PayeeFields } from '@bank/contract/wire/payees';
import { sql } from 'kysely';
import { inTransaction, type Database } from '../../core/database/connection';
import { deleteOwn } from '../../core/database/own-rows';
import { enforce, notFound } from '../../core/errors';

const selectPayees = (db: Database, userId: string) =>
  db.selectFrom('payees').selectAll().where('userId', '=', userId);

function validPayee(fields: PayeeFields) {
  const payee = tidyPayee(fields);
  enforce(checkPayee(payee));
  return payee;
}

export const listPayees = (db: Database, userId: string): Promise<Payee[]> =>
  selectPayees(db, userId)
    .orderBy(sql`name collate "und-x-icu"`)
    .orderBy('id')
    .execute();

/** With `lock`, the payee can be neither edited nor deleted until the transaction ends. */
export const readPayee = (db: Database, userId: string, id: string, { lock = false } = {}): Promise<Payee> =>
  selectPayees(db, userId)
    .where('id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => notFound('Payee'));

export async function addPayee(db: Database, userId: string, fields: PayeeFields): Promise<string> {
  const added = db.insertInto('payees').values({ userId, ...validPayee(fields) });
  return (await added.returning('id').executeTakeFirstOrThrow()).id;
}

export const editPayee = (db: Database, userId: string, id: string, changes: Partial<PayeeFields>) =>
  inTransaction(db, async (db): Promise<Payee> => {
    const payee = await readPayee(db, userId, id, { lock: true });
    return db
      .updateTable('payees')
      .set(validPayee({ ...payee, ...changes }))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });

export const deletePayee = (db: Database, userId: string, id: string): Promise<void> =>
  deleteOwn(db, 'payees', { id, userId }, 'Payee');
