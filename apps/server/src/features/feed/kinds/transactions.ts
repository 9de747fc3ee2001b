import { sql } from 'kysely';
import { amount, atMost, choice, coreId, day, oneLine, optional, textColumn } from '../columns';
import type { FeedKind, Tally } from '../kind';
import { unknownAccounts } from '../staging';

/** A customer's lines stay together, so a step can be longer. */
const LINES_PER_STEP = 1000;
/** A line that does more than add a row takes this many times as long, and its step's accounts are locked meanwhile. */
const CHANGE_WEIGHT = 20;
const STEPS_AT_ONCE = 4;

/** A core may keep a confirmation code in lower case, or without its hyphens. */
function readReference(cell: string): string {
  const [, ...groups] = /^(\w{4})[ -]?(\w{4})[ -]?(\w{4})$/.exec(cell.toUpperCase()) ?? [];
  return groups.join('-') || atMost(100, cell);
}

const columns = {
  transactionId: coreId,
  accountId: coreId,
  date: day,
  amount,
  description: oneLine(1000),
  status: optional(choice(['posted', 'pending', 'void'])),
  pendingId: optional(coreId),
  reference: optional(textColumn(readReference)),
};

const postedLines = sql`(select * from staged where status is null or status = 'posted')`;

/** A step's lines travel as the text of one `feed_line[]`. What each does is in the function `apply_feed_lines`. */
export const transactions: FeedKind<typeof columns, { lines: string }> = {
  columns,
  checks: () => [
    unknownAccounts,
    sql`
      select line, format('date %s is before %s, the day of the account''s opening balance', date, opened_on)
      from ${postedLines} s join accounts a on a.core_id = s.account_id where date < opened_on and fed_from is null`,
    sql`
      select line, format('amount %s differs from the %s that "%s" posted with. Void it, and send a new transaction',
        s.amount, t.amount, transaction_id)
      from ${postedLines} s join accounts a on a.core_id = s.account_id
      join transactions t on t.account_id = a.id and t.core_id = s.transaction_id
      where t.status = 'posted' and not t.is_reversed and t.amount <> s.amount`,
    sql`
      select line, format('amount %s differs from the %s that "%s" posts with on an earlier line', amount, first, transaction_id)
      from (
        select *, first_value(amount) over (partition by transaction_id, account_id order by line) as first
        from (select line, account_id, transaction_id, amount from ${postedLines} s) s) repeated
      where amount <> first`,
    sql`
      select line, 'it would make the balance too large' from (
        select line, current_balance + sum(s.amount) over (partition by a.id) as balance
        from staged s join accounts a on a.core_id = s.account_id
        where abs(s.amount) >= 1e6 and not exists (select from transactions where account_id = a.id and core_id = transaction_id)) large
      where abs(balance) >= 1e12`,
  ],
  // The ledger holds no row of 0.00: such a hold is left out, and one that posts as 0.00 is void.
  // A description that comes often gets its merchant once, here. The steps name the others, side by side.
  rows: sql`
    with weights as (
      select a.user_id, sum(case when s.status <> 'posted' or coalesce(pending_id, reference) is not null
        or (t.status, t.posted_at, t.description) <> ('posted', date, s.description)
        then ${sql.lit(CHANGE_WEIGHT)} else 1 end) as weight
      from staged s join accounts a on a.core_id = s.account_id
      left join transactions t on t.account_id = a.id and t.core_id = s.transaction_id group by a.user_id),
    owners as (
      select user_id, (sum(weight) over (order by user_id) - weight)::bigint / ${sql.lit(LINES_PER_STEP)} as step from weights),
    fed as materialized (select step, core_id, id, user_id, fed_from from owners join accounts using (user_id)),
    common as materialized (
      select description, merchant_of(description) as merchant from staged
      group by description having count(*) > ${sql.lit(STEPS_AT_ONCE)})
    select array_agg((line, a.id, user_id, fed_from, transaction_id, date, amount, description,
      case when amount = 0 then 'void' else coalesce(status, 'posted') end,
      nullif(pending_id, transaction_id), reference, merchant)::feed_line) as lines
    from staged s join fed a on a.core_id = s.account_id left join common using (description)
    where amount <> 0 or status is distinct from 'pending' group by step`,
  rowsPerStep: 1,
  stepsAtOnce: STEPS_AT_ONCE,

  async apply({ db, asOf, dryRun, report }, [step]) {
    const outcome = sql<Tally & { remarks: string[] }>`apply_feed_lines(${step?.lines}, ${asOf}, ${dryRun})`;
    const { remarks, ...tally } = await db
      .selectFrom(outcome.as('outcome'))
      .selectAll()
      .executeTakeFirstOrThrow();
    for (const remark of remarks) report(remark);
    return tally;
  },
};
