import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';

/** Months are `YYYY-MM`, and lists are oldest first. */
export interface AccountHistory {
  /** It already held or owed money when its data starts. */
  predatesData: boolean;
  balance: string;
  /** The month from which the balance follows from the rows. */
  since: string;
  closedIn: string | null;
  moved: { month: string; amount: string }[];
  /** Balances stated before that, each carried to its month's end. */
  stated: { month: string; amount: string }[];
}

export async function readHistories(db: Database, userId: string): Promise<AccountHistory[]> {
  const { rows } = await sql<AccountHistory>`
    select current_balance as balance,
      is_external or exists (select from transactions where account_id = accounts.id and is_opening) as predates_data,
      to_char(least(coalesce(balance_as_of, opened_on), bank_today()), 'YYYY-MM') as since,
      case when closed_on <= bank_today() then to_char(closed_on, 'YYYY-MM') end as closed_in,
      array(
        select json_build_object('month', month, 'amount', sum(amount)::text) from (
          select to_char(least(posted_at, (select bank_today())), 'YYYY-MM') as month, sum(amount) as amount
          from transactions where account_id = accounts.id and status = 'posted' and not is_upcoming
          group by posted_at) days
        group by month order by month) as moved,
      array(
        select json_build_object('month', to_char(day, 'YYYY-MM'), 'amount', (stated.amount + (
          select coalesce(sum(amount), 0) from transactions entry
          where account_id = accounts.id and not takes_in(stated, entry)
            and posted_at >= day and posted_at < (date_trunc('month', day) + interval '1 month')::date))::text)
        from stated_balances stated
        where account_id = accounts.id and day < balance_as_of
          -- A balance typed later, for the same day or an earlier one, was a correction.
          and not exists (select from stated_balances
            where account_id = accounts.id and import_id is null and seq > stated.seq and day <= stated.day)
        order by day, seq) as stated
    from accounts where user_id = ${userId}`.execute(db);
  return rows;
}
