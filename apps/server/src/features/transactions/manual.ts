import { countedAfterMove } from '@bank/contract/accounts';
import { tidy } from '@bank/contract/text';
import { checkManualTransaction, countedByDefault } from '@bank/contract/transactions';
import type { ManualTransactionFields } from '@bank/contract/wire/transactions';
import { inTransaction, type Database } from '../../core/database/connection';
import { enforce } from '../../core/errors';
import { lockOutsideAccount } from '../accounts/outside-accounts';
import { readTransaction } from './rows';

export async function addManualTransaction(
  db: Database,
  userId: string,
  accountId: string,
  fields: ManualTransactionFields,
): Promise<string> {
  const { balanceAsOf } = await lockOutsideAccount(db, userId, accountId);
  enforce(checkManualTransaction(fields));
  const alreadyCounted = fields.alreadyCounted ?? countedByDefault(fields.postedAt, balanceAsOf);
  const { id } = await db
    .insertInto('transactions')
    .values({ ...fields, accountId, description: tidy(fields.description), alreadyCounted })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function lockAccountOf(db: Database, userId: string, transactionId: string) {
  return lockOutsideAccount(db, userId, (await readTransaction(db, userId, transactionId)).accountId);
}

export function editManualTransaction(
  db: Database,
  userId: string,
  id: string,
  fields: Partial<ManualTransactionFields>,
) {
  return inTransaction(db, async (db) => {
    const { balanceAsOf } = await lockAccountOf(db, userId, id);
    enforce(checkManualTransaction(fields));
    if (Object.keys(fields).length > 0) {
      const description = fields.description && tidy(fields.description);
      const row = await readTransaction(db, userId, id);
      const alreadyCounted =
        fields.alreadyCounted ?? countedAfterMove(row, fields.postedAt ?? row.postedAt, balanceAsOf);
      await db
        .updateTable('transactions')
        .set({ ...fields, description, alreadyCounted })
        .where('id', '=', id)
        .execute();
    }
    return readTransaction(db, userId, id);
  });
}

export function deleteManualTransaction(db: Database, userId: string, id: string): Promise<void> {
  return inTransaction(db, async (db) => {
    await lockAccountOf(db, userId, id);
    await db.deleteFrom('transactions').where('id', '=', id).execute();
  });
}
