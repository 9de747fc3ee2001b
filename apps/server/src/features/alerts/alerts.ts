import { checkThreshold } from '@bank/contract/alerts';
import { toCents } from '@bank/contract/money';
import type { AlertFields, BalanceAlert } from '@bank/contract/wire/alerts';
import { sql } from 'kysely';
import { inTransaction, type Database } from '../../core/database/connection';
import { deleteOwn } from '../../core/database/own-rows';
import { lockUserList } from '../../core/database/user-lock';
import { conflict, enforce, notFound } from '../../core/errors';
import { readAccount } from '../accounts/queries';

const lastPush = sql<BalanceAlert['lastPush']>`case when last_fired_at is not null then (
  select case when bool_or(state = 'sent') then 'sent' when bool_or(state = 'pending') then 'pending'
    when bool_or(state in ('failed', 'dropped')) then 'failed' else 'unsent' end
  from push_deliveries
  where push_id = (select id from pushes where alert_id = balance_alerts.id order by seq desc limit 1)) end`;

export const selectAlerts = (db: Database, userId: string) =>
  db
    .selectFrom('balanceAlerts')
    .select(['id', 'userId', 'accountId', 'threshold', 'enabled', 'lastFiredAt', 'offForNewType'])
    .select(lastPush.as('lastPush'))
    .where('userId', '=', userId)
    .orderBy('seq');

export const readAlert = (db: Database, userId: string, id: string): Promise<BalanceAlert> =>
  selectAlerts(db, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Alert'));

/** Checks an account and threshold, and gives the user's first alert that already has them. */
async function checkAmongAlerts(db: Database, userId: string, { accountId, threshold }: AlertFields) {
  await lockUserList(db, 'alerts', userId);
  // The account is locked before the alert, in the order that a balance change takes them.
  const { type } = await readAccount(db, userId, accountId, { lock: true });
  enforce(checkThreshold(toCents(threshold), type));
  const alerts = await selectAlerts(db, userId).execute();
  return alerts.find((alert) => alert.accountId === accountId && alert.threshold === threshold);
}

/** `db` must be a transaction. */
export async function addAlert(db: Database, userId: string, fields: AlertFields): Promise<string> {
  const twin = await checkAmongAlerts(db, userId, fields);
  if (twin) return (await editAlert(db, userId, twin.id, { enabled: fields.enabled ?? true })).id;
  return (await db.insertInto('balanceAlerts').values(fields).returning('id').executeTakeFirstOrThrow()).id;
}

export const editAlert = (db: Database, userId: string, id: string, changes: Partial<AlertFields>) =>
  inTransaction(db, async (db) => {
    const alert = await readAlert(db, userId, id);
    const { accountId = alert.accountId, threshold = alert.threshold } = changes;
    if (changes.accountId !== undefined || changes.threshold !== undefined) {
      const twin = await checkAmongAlerts(db, userId, { accountId, threshold });
      if (twin && twin.id !== id)
        throw conflict('alert_exists', 'You already have this alert', { existingId: twin.id });
    }
    if (Object.keys(changes).length > 0)
      await db.updateTable('balanceAlerts').set(changes).where('id', '=', id).execute();
    return readAlert(db, userId, id);
  });

export const deleteAlert = (db: Database, userId: string, id: string): Promise<void> =>
  deleteOwn(db, 'balanceAlerts', { id, userId }, 'Alert');
