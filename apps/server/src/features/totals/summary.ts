import type { MonthTotal, Summary, TagTotal } from '@bank/contract/wire/totals';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database/connection';

type Condition = RawBuilder<boolean>;
type MonthRow = MonthTotal & { spentBeforeRefunds: string };

const COUNTS = sql`not is_reversed and reversal_of is null`;

/** The whole first, then each month. Rows are summed by day and kind, so that each costs one addition. */
async function monthTotals(db: Database, matches: Condition, byMonth: boolean): Promise<MonthRow[]> {
  const day = byMonth ? sql`posted_at` : sql`null::date`;
  const total = (where: string) => sql.raw(`coalesce(sum(amount) filter (where counts and ${where}), 0.00)`);
  const { rows } = await sql<MonthRow>`
    select month, coalesce(sum(count), 0)::int as count,
      ${total('not debit')} as money_in, -${total('debit')} as money_out,
      -${total('not is_transfer')} as spent, -${total('debit and not is_transfer')} as spent_before_refunds
    from (
      select to_char(${day}, 'YYYY-MM') as month, amount < 0 as debit, is_transfer, ${COUNTS} as counts,
        count(*), sum(amount) as amount
      from transactions where ${matches} group by ${day}, 2, 3, 4) days
    group by rollup (month) order by grouping(month) desc, month`.execute(db);
  return rows;
}

async function tagTotals(db: Database, matches: Condition): Promise<TagTotal[]> {
  const { rows } = await sql<TagTotal>`
    select tag_id, count, spent,
      case when tag_id is not null then json_build_object('id', id, 'name', name, 'color', color) end as tag
    from (
      select link.tag_id, count(*), -sum(amount) as spent
      from transactions left join transaction_tags link on link.transaction_id = transactions.id
      where ${matches} and ${COUNTS} and not is_transfer and (link.tag_id is not null or amount < 0)
      group by link.tag_id) totals
    left join tags on tags.id = tag_id
    order by spent desc, search_text, name_key collate "C"`.execute(db);
  return rows;
}

/** Its twin is `summarise` in the contract. */
export async function readSummary(db: Database, matches: Condition, breakdown: boolean): Promise<Summary> {
  const [[whole, ...months], byTag] = await Promise.all([
    monthTotals(db, matches, breakdown),
    breakdown ? tagTotals(db, matches) : [],
  ]);
  if (!whole) throw new Error('A rollup always has its total');
  return { ...whole, byTag, byMonth: breakdown ? months : [] };
}
