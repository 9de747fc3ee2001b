import { sum, toCents } from '@bank/contract/money';
import { LIMIT_NAMES, type MoneyLimits } from '@bank/contract/money-rules';
import { checkMovementAmount, checkPayoff, paymentsOn } from '@bank/contract/movements';
import type { Movement } from '@bank/contract/wire/movements';
import { sql } from 'kysely';
import { selectValue, type Database } from '../../core/database/connection';
import { enforce } from '../../core/errors';
import { readAccount } from '../accounts/queries';

export const readMoneyLimits = (db: Database): Promise<MoneyLimits> =>
  db.selectFrom('moneyLimits').select(LIMIT_NAMES).executeTakeFirstOrThrow();

/** With an `id`, it is an edit, and does not count against itself. */
type Proposal = Pick<Movement, 'kind' | 'amount' | 'scheduledFor'> &
  Partial<Pick<Movement, 'id' | 'toAccountId'>>;

/** The bank's limits, and what a loan still takes. Call `lockMoney` first. */
export async function enforceAmount(db: Database, userId: string, proposal: Proposal): Promise<void> {
  const { id = null, kind, scheduledFor, toAccountId } = proposal;
  const amount = toCents(proposal.amount);
  const others = db
    .selectFrom('moneyMovements')
    .select(['kind', 'status', 'scheduledFor', 'amount'])
    .where('userId', '=', userId)
    .where('id', 'is distinct from', id);
  const thatDay = await others.where((eb) => eb.and({ scheduledFor, kind: 'payment' })).execute();
  const limits = await readMoneyLimits(db);
  enforce(checkMovementAmount({ kind, amount, paidThatDay: paymentsOn(scheduledFor, thatDay), limits }));

  const to = toAccountId ? await readAccount(db, userId, toAccountId) : undefined;
  if (to?.type !== 'loan') return;
  const sent = await selectValue(db, sql<string>`on_its_way_to(${to.id})`);
  const scheduled = await others.where((eb) => eb.and({ toAccountId, status: 'scheduled' })).execute();
  enforce(checkPayoff(amount, to, sum([sent, ...scheduled.map((item) => item.amount)].map(toCents))));
}
