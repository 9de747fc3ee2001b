import { checkPayee, samePayee, tidyPayee } from '@bank/contract/payees';
import { refusal } from '@bank/contract/refusal';
import type { Payee, PayeeFields } from '@bank/contract/wire/payees';
import { sql } from 'kysely';
import { inTransaction, type Database } from '../../core/database/connection';
import { deleteOwn } from '../../core/database/own-rows';
import { lockUserList } from '../../core/database/user-lock';
import { conflict, enforce, notFound } from '../../core/errors';
import { readAccount } from '../accounts/queries';

const selectPayees = (db: Database, userId: string) =>
  db.selectFrom('payees').selectAll().where('userId', '=', userId);

const LINK_NOT_OUTSIDE = refusal(
  'link_not_outside',
  'Link an outside account. To pay an account at this bank, make a transfer',
  'linkedAccountId',
);

async function validPayee(db: Database, userId: string, { linkedAccountId, ...fields }: PayeeFields) {
  const payee = tidyPayee(fields);
  enforce(checkPayee(payee));
  const account = linkedAccountId && (await readAccount(db, userId, linkedAccountId));
  enforce(account && !account.isExternal ? LINK_NOT_OUTSIDE : undefined);
  return { ...payee, linkedAccountId };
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

/** `db` must be a transaction. A payee that is saved already is the answer. */
export async function addPayee(db: Database, userId: string, fields: PayeeFields): Promise<string> {
  const payee = await validPayee(db, userId, fields);
  await lockUserList(db, 'payees', userId);
  const saved = await listPayees(db, userId);
  const twin = samePayee(saved, payee);
  if (twin && payee.linkedAccountId)
    await editPayee(db, userId, twin.id, { linkedAccountId: payee.linkedAccountId });
  if (twin) return twin.id;
  const added = db.insertInto('payees').values({ userId, ...payee });
  return (await added.returning('id').executeTakeFirstOrThrow()).id;
}

export const editPayee = (db: Database, userId: string, id: string, changes: Partial<PayeeFields>) =>
  inTransaction(db, async (db): Promise<Payee> => {
    await lockUserList(db, 'payees', userId);
    const before = await readPayee(db, userId, id, { lock: true });
    const payee = await validPayee(db, userId, { ...before, ...changes });
    // Twins that an earlier release saved can still be linked.
    const twin = !samePayee([before], payee) && samePayee(await listPayees(db, userId), payee);
    if (twin)
      throw conflict('payee_exists', `You already have this payee: ${twin.name}`, { existingId: twin.id });
    return db.updateTable('payees').set(payee).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
  });

export const deletePayee = (db: Database, userId: string, id: string): Promise<void> =>
  deleteOwn(db, 'payees', { id, userId }, 'Payee');
