import {
  checkDestination,
  checkMemo,
  checkMovementDay,
  checkRecipient,
  tidyMemo,
} from '@bank/contract/movements';
import { checkPayeeUnchanged } from '@bank/contract/payees';
import { checkRepeat } from '@bank/contract/repeats';
import type { Movement, MovementRequest } from '@bank/contract/wire/movements';
import { bankToday, type Database } from '../../core/database/connection';
import { enforce } from '../../core/errors';
import { readAccount } from '../accounts/queries';
import { readPayee } from '../payees/payees';
import { enforceAmount } from './limits';
import { lockMoney } from './lock-money';
import { readMovement } from './queries';

/** `db` must be a transaction. Triggers check the accounts and funds, set the status, copy the payee and take the hold. */
export async function addMovement(
  db: Database,
  userId: string,
  request: MovementRequest,
  idempotencyKey?: string,
) {
  const { kind, fromAccountId, toAccountId, payeeId, amount, repeat } = request;
  enforce(checkRecipient(request) ?? checkMemo(request.memo));
  // Deleting a payee holds it and then its movements, so it is locked ahead of the accounts.
  if (payeeId)
    enforce(checkPayeeUnchanged(await readPayee(db, userId, payeeId, { lock: true }), request.expectedPayee));
  await lockMoney(db, userId);

  const today = await bankToday(db);
  const scheduledFor = request.scheduledFor ?? today;
  const from = await readAccount(db, userId, fromAccountId);
  if (toAccountId) enforce(checkDestination((await readAccount(db, userId, toAccountId)).id, from.id));
  enforce(checkMovementDay(scheduledFor, today));
  if (repeat) enforce(checkRepeat(repeat, scheduledFor));
  await enforceAmount(db, userId, { kind, toAccountId, amount, scheduledFor });

  const memo = tidyMemo(request.memo);
  const series =
    repeat &&
    (await db
      .insertInto('movementSeries')
      .values({ ...repeat, anchorDay: scheduledFor, amount, memo })
      .returning(['id as seriesId', 'anchorOccurrence as occurrence'])
      .executeTakeFirstOrThrow());
  const added = db.insertInto('moneyMovements').values({
    userId,
    kind,
    fromAccountId,
    toAccountId,
    payeeId,
    amount,
    memo,
    scheduledFor,
    idempotencyKey,
    ...series,
  });
  return (await added.returning('id').executeTakeFirstOrThrow()).id;
}

export async function markFailureSeen(db: Database, userId: string, id: string): Promise<Movement> {
  await db
    .updateTable('moneyMovements')
    .set({ failureSeen: true })
    .where((eb) => eb.and({ id, userId, status: 'failed' }))
    .execute();
  return readMovement(db, userId, id);
}
