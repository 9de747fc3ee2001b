import { toCents } from '@bank/contract/money';
import { checkFunds, checkMemo, checkMovementDay, tidyMemo } from '@bank/contract/movements';
import { checkOccurrenceDay } from '@bank/contract/repeats';
import type { Movement, MovementEdits } from '@bank/contract/wire/movements';
import { bankToday, inTransaction, type Database } from '../../core/database/connection';
import { conflict, enforce } from '../../core/errors';
import { readAccount } from '../accounts/queries';
import { enforceAmount } from './limits';
import { lockMoney } from './lock-money';
import { readMovement } from './queries';

const WHAT_HAPPENED = {
  processing: 'has already been sent',
  completed: 'has already been sent',
  failed: 'has already failed',
  cancelled: 'has already been canceled',
};

type TooLate = 'not_cancellable' | 'not_editable';

function requireScheduled(item: Movement, code: TooLate): Movement {
  const { kind, status } = item;
  if (status === 'scheduled') return item;
  const action = code === 'not_cancellable' ? 'cancel' : 'change';
  throw conflict(code, `Too late to ${action}: this ${kind} ${WHAT_HAPPENED[status]}`, { status });
}

/** A scheduled item is locked after its accounts and a sent one ahead of them, so this never waits for a sent one. */
async function lockScheduled(db: Database, userId: string, id: string, code: TooLate): Promise<Movement> {
  requireScheduled(await readMovement(db, userId, id), code);
  return requireScheduled(await readMovement(db, userId, id, { lock: true }), code);
}

const updateItem = (db: Database, id: string) => db.updateTable('moneyMovements').where('id', '=', id);

/** False if nothing of the series was left. */
async function stopSeries(db: Database, userId: string, seriesId: string): Promise<boolean> {
  const waiting = await db
    .selectFrom('moneyMovements')
    .select('id')
    .where((eb) => eb.and({ seriesId, status: 'scheduled' }))
    .executeTakeFirst();
  if (!waiting) return false;
  const { status } = await readMovement(db, userId, waiting.id, { lock: true });
  // It started or was skipped while this waited for the lock, so another has taken its place.
  if (status !== 'scheduled') return stopSeries(db, userId, seriesId);
  await db.updateTable('movementSeries').set({ isStopped: true }).where('id', '=', seriesId).execute();
  await updateItem(db, waiting.id).set({ status: 'cancelled' }).execute();
  return true;
}

/** In a series that goes on, a trigger schedules the next occurrence. */
export const cancelMovement = (db: Database, userId: string, id: string, endSeries = false) =>
  inTransaction(db, async (db): Promise<Movement> => {
    const { seriesId } = await readMovement(db, userId, id);
    if (!endSeries || !seriesId || !(await stopSeries(db, userId, seriesId))) {
      await lockScheduled(db, userId, id, 'not_cancellable');
      await updateItem(db, id).set({ status: 'cancelled' }).execute();
    }
    return readMovement(db, userId, id);
  });

/** As for a new item dated today, what would make it fail refuses the request. */
async function startNow(
  db: Database,
  userId: string,
  { id, amount, fromAccountId }: Movement,
): Promise<void> {
  const { availableBalance } = await readAccount(db, userId, fromAccountId);
  enforce(checkFunds(toCents(amount), availableBalance));
  await updateItem(db, id).set({ status: 'processing' }).execute();
}

export const editMovement = (db: Database, userId: string, id: string, edits: MovementEdits) =>
  inTransaction(db, async (db): Promise<Movement> => {
    // In the order of a new payment, since starting this one checks its payee again.
    const { payeeId } = await readMovement(db, userId, id);
    await db.selectFrom('payees').select('id').where('id', '=', payeeId).forKeyShare().execute();
    await lockMoney(db, userId);
    const before = await lockScheduled(db, userId, id, 'not_editable');
    const { amount = before.amount, scheduledFor = before.scheduledFor, andLater = false } = edits;
    const memo = edits.memo === undefined ? before.memo : tidyMemo(edits.memo);
    const after = { ...before, amount, scheduledFor };
    const isMoved = scheduledFor !== before.scheduledFor;

    const today = await bankToday(db);
    enforce(checkMemo(memo));
    if (isMoved) enforce(checkMovementDay(scheduledFor, today));
    if (isMoved && before.repeat) enforce(checkOccurrenceDay(scheduledFor, before.repeat, andLater));
    if (isMoved || edits.amount !== undefined) await enforceAmount(db, userId, after);

    if (andLater && before.repeat) {
      // An unchanged February 28 must not turn a series of the 31st into one of the 28th.
      const anchor = isMoved && { anchorDay: scheduledFor, anchorOccurrence: before.repeat.occurrence };
      await db
        .updateTable('movementSeries')
        .set((eb) => ({ amount: edits.amount ?? eb.ref('amount'), memo, ...anchor }))
        .where('id', '=', before.seriesId)
        .execute();
    }
    await updateItem(db, id).set({ amount, scheduledFor, memo }).execute();
    if (isMoved && scheduledFor === today) await startNow(db, userId, after);
    return readMovement(db, userId, id);
  });
