import type { MonthTotal, Summary, TagTotal } from '@bank/contract/wire/totals';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { allMatches } from '../transactions/all-matches';
import { allOf, inRange, IS_COUNTED, untaggedRests, withOwnTag } from '../transactions/matching';
import { countsFor } from './counted';

type MonthRow = MonthTotal & { spentBeforeRefunds: string };

/** The whole first, then each month. Rows are summed by day and kind, so that each costs one addition. */
async function monthTotals(
  db: Database,
  userId: string,
  filter: TransactionFilter,
  byMonth: boolean,
): Promise<MonthRow[]> {
  const matches = await allMatches(db, userId, filter);
  const day = byMonth ? sql`posted_at` : sql`null::date`;
  const total = (where: string) => sql.raw(`coalesce(sum(amount) filter (where ${where}), 0.00)`);
  const { rows } = await sql<MonthRow>`
    select month, coalesce(sum(count), 0)::int as count,
      ${total('not debit')} as money_in, -${total('debit')} as money_out,
      -${total('not is_transfer')} as spent, -${total('debit and not is_transfer')} as spent_before_refunds
    from (
      select to_char(${day}, 'YYYY-MM') as month, amount < 0 as debit, is_transfer, count(*), sum(${countsFor(userId, filter)}) as amount
      from transactions where ${matches} group by ${day}, 2, 3) days
    group by rollup (month) order by grouping(month) desc, month`.execute(db);
  return rows;
}

/** A full join is never a loop, so the links are read once however new their tag is to the planner. */
async function tagTotals(db: Database, userId: string, filter: TransactionFilter): Promise<TagTotal[]> {
  // The join already keeps only spending, and asking for that again would read every link twice.
  const matches = await allMatches(
    db,
    userId,
    filter.spending && !filter.untagged ? { ...filter, spending: undefined } : filter,
  );
  const tagged = filter.untagged ? sql.lit(false) : allOf([withOwnTag(userId), inRange(filter)]);
  const links = sql`select seq, tag_id, part from transaction_tags where ${tagged}
    union all select seq, null, part from (${untaggedRests(userId, filter)}) rests`;
  const { rows } = await sql<TagTotal>`
    select tag_id, count, spent,
      case when tag_id is not null then json_build_object('id', id, 'name', name, 'color', color) end as tag
    from (
      select tag_id, count(amount), -sum(case when part is null then amount else part * sign(amount) end) as spent
      from (select seq, amount from transactions where ${matches} and ${IS_COUNTED} and not is_transfer) counted
      full join (${links}) link using (seq)
      where tag_id is not null or amount < 0 group by tag_id) totals
    left join tags on tags.id = tag_id
    where count > 0
    order by spent desc, search_text, name_key collate "C"`.execute(db);
  return rows;
}

/** Its twin is `summarize` in the contract. */
export async function readSummary(
  db: Database,
  userId: string,
  filter: TransactionFilter,
  breakdown: boolean,
): Promise<Summary> {
  const [[whole, ...months], byTag] = await Promise.all([
    monthTotals(db, userId, filter, breakdown),
    breakdown ? tagTotals(db, userId, filter) : [],
  ]);
  if (!whole) throw new Error('A rollup always has its total');
  return { ...whole, byTag, byMonth: breakdown ? months : [] };
}
