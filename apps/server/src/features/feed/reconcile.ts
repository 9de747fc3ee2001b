import type { Day } from '@bank/contract/days';
import { sql, type RawBuilder } from 'kysely';
import { UsageError } from '../../core/errors';
import { amount, coreId, day } from './columns';
import { refuseBadLines, stage, unknownAccounts, type Desk } from './staging';

interface Difference {
  accountId: string;
  date: Day;
  coreBalance: string;
  balance: string;
  difference: string;
}

/**
 * The posted balance of a row of `accounts` as a day begins. It is worked back from the balance that the customer
 * sees, so that is what gets compared. A voided row counts on no day, and the opening balance on every day.
 */
export const postedBefore = (day: RawBuilder<unknown>) => sql<string>`current_balance - (
  select coalesce(sum(t.amount), 0) from transactions t
  where t.account_id = accounts.id and posted_at >= ${day} and status = 'posted'
    and not is_reversed and reversal_of is null and not is_opening)`;

/** Compares the core's balances with ours. */
export async function reconcile(desk: Desk): Promise<{ compared: number; differences: Difference[] }> {
  const compared = await stage(desk, { accountId: coreId, date: day, balance: amount });
  await refuseBadLines(desk, [unknownAccounts]);
  if (compared === 0) throw new UsageError('The file holds no balance to compare');
  const { rows } = await sql<Difference>`
    with both_sides as materialized (
      select line, s.account_id, date, s.balance as core_balance, ${postedBefore(sql`date + 1`)} as balance
      from staged s join accounts on accounts.core_id = s.account_id)
    select account_id, date, core_balance, balance, balance - core_balance as difference
    from both_sides where balance <> core_balance order by line`.execute(desk.db);
  return { compared, differences: rows };
}
