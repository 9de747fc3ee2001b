import { checkThreshold } from '@bank/contract/alerts';
import { toCents } from '@bank/contract/money';
import type { AlertFields, BalanceAlert } from '@bank/contract/wire/alerts';
import { inTransaction, type Database } from '../../core/database/connection';
import { deleteOwn } from '../../core/database/own-rows';
import { enforce, notFound } from '../../core/errors';
import { readAccount } from '../accounts/queries';

export const selectAlerts = (db: Database, userId: string) =>
  db
    .selectFrom('balanceAlerts')
    .select(['id', 'userId', 'accountId', 'threshold', 'enabled', 'lastFiredAt'])
    .where('userId', '=', userId)
    .orderBy('seq');

export const readAlert = (db: Database, userId: string, id: string): Promise<BalanceAlert> =>
  selectAlerts(db, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Alert'));

export async function addAlert(db: Database, userId: string, fields: AlertFields): Promise<string> {
  const { type } = await readAccount(db, userId, fields.accountId);
  enforce(checkThreshold(toCents(fields.threshold), type));
  return (await db.insertInto('balanceAlerts').values(fields).returning('id').executeTakeFirstOrThrow()).id;
}

export const editAlert = (db: Database, userId: string, id: string, changes: Partial<AlertFields>) =>
  inTransaction(db, async (db) => {
    const alert = await readAlert(db, userId, id);
    if (changes.accountId !== undefined || changes.threshold !== undefined) {
      // The account is locked before the alert, in the order that a balance change takes them.
      const { type } = await readAccount(db, userId, changes.accountId ?? alert.accountId, { lock: true });
      enforce(checkThreshold(toCents(changes.threshold ?? alert.threshold), type));
    }
    if (Object.keys(changes).length > 0)
      await db.updateTable('balanceAlerts').set(changes).where('id', '=', id).execute();
    return readAlert(db, userId, id);
  });

export const deleteAlert = (db: Database, userId: string, id: string): Promise<void> =>
  deleteOwn(db, 'balanceAlerts', { id, userId }, 'Alert');
