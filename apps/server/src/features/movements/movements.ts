import { toCents } from '@bank/contract/money';
import {
  checkDestination,
  checkMovementAmount,
  checkMovementDay,
  checkRecipient,
  NOT_CANCELLABLE,
  paymentsOn,
} from '@bank/contract/movements';
import { checkPayeeUnchanged } from '@bank/contract/payees';
import type { Movement, MovementRequest } from '@bank/contract/wire/movements';
import { bankToday, type Database } from '../../core/database/connection';
import { enforce, HttpError } from '../../core/errors';
import { readAccount } from '../accounts/queries';
import { readPayee } from '../payees/payees';
import { readMoneyLimits } from './limits';
import { lockMoney } from './lock-money';
import { movementColumns, readMovement } from './queries';

/** `db` must be a transaction. Triggers check the accounts and funds, set the status, copy the payee and take the hold. */
export async function addMovement(
  db: Database,
  userId: string,
  request: MovementRequest,
  idempotencyKey?: string,
) {
  const { kind, fromAccountId, toAccountId, payeeId, amount } = request;
  enforce(checkRecipient(request));
  // Deleting a payee holds it and then its movements, so it is locked ahead of the accounts.
  if (payeeId)
    enforce(checkPayeeUnchanged(await readPayee(db, userId, payeeId, { lock: true }), request.expectedPayee));
  await lockMoney(db, userId);

  const today = await bankToday(db);
  const scheduledFor = request.scheduledFor ?? today;
  const thatDay = await db
    .selectFrom('moneyMovements')
    .select(['kind', 'status', 'scheduledFor', 'amount'])
    .where((eb) => eb.and({ userId, scheduledFor, kind: 'payment' }))
    .execute();
  const from = await readAccount(db, userId, fromAccountId);
  if (toAccountId) enforce(checkDestination((await readAccount(db, userId, toAccountId)).id, from.id));
  enforce(checkMovementDay(scheduledFor, today));
  const paidThatDay = paymentsOn(scheduledFor, thatDay);
  enforce(
    checkMovementAmount({ kind, amount: toCents(amount), paidThatDay, limits: await readMoneyLimits(db) }),
  );
  const added = db
    .insertInto('moneyMovements')
    .values({ userId, kind, fromAccountId, toAccountId, payeeId, amount, scheduledFor, idempotencyKey });
  return (await added.returning('id').executeTakeFirstOrThrow()).id;
}

/** One statement, so of a cancel and the due-movements job exactly one finds the item still scheduled. */
export async function cancelMovement(db: Database, userId: string, id: string): Promise<Movement> {
  const cancelled = await db
    .updateTable('moneyMovements')
    .set({ status: 'cancelled' })
    .where((eb) => eb.and({ id, userId, status: 'scheduled' }))
    .returning(movementColumns)
    .executeTakeFirst();
  if (cancelled) return cancelled;
  const { status } = await readMovement(db, userId, id);
  throw new HttpError(409, NOT_CANCELLABLE, { status });
}

export async function markFailureSeen(db: Database, userId: string, id: string): Promise<Movement> {
  await db
    .updateTable('moneyMovements')
    .set({ failureSeen: true })
    .where((eb) => eb.and({ id, userId, status: 'failed' }))
    .execute();
  return readMovement(db, userId, id);
}
