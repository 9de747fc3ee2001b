import { MAX_ATTACHMENTS } from '@bank/contract/attachments';
import { addDays, type Day } from '@bank/contract/days';
import { cents, toDecimal } from '@bank/contract/money';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../core/database/connection';
import type { Facts } from './matching/facts';
import { postingDays, type Charge } from './matching/verdict';

const MAX_CHARGES = 300;
/** With no date to go by, the charges of this many days are looked at for their names. */
const RECENT_DAYS = 5;

export interface Clues {
  amounts: string[];
  days: Day[];
}

/** The amounts and days by which a transaction can matter to a receipt. */
export const cluesOf = ({ totals, dates }: Facts, today: Day): Clues => ({
  amounts: totals.map((total) => toDecimal(cents(total))),
  days: (dates.length > 0 ? dates : [addDays(today, -RECENT_DAYS), today]).flatMap(postingDays),
});

/** How many of the two clues a row of `transactions` meets. */
export const cluesMet = (amounts: Expression<unknown>, days: Expression<unknown>) =>
  sql<number>`(abs(amount) = any(${amounts}::numeric[]))::int + (posted_at = any(${days}::date[]))::int`;

const selectRows = (db: Database, userId: string) =>
  db.selectFrom('transactions').where('userId', '=', userId);

export function chargesFor(db: Database, userId: string, clues: Clues, isRefund: boolean): Promise<Charge[]> {
  const met = cluesMet(sql.val(clues.amounts), sql.val(clues.days));
  const isTaken = sql<boolean>`(select count(*) >= ${MAX_ATTACHMENTS} or count(receipt_id) > 0
    from attachments where transaction_id = transactions.id)`;
  return selectRows(db, userId)
    .select(['id', 'accountId', 'postedAt', 'amount', 'merchant', isTaken.as('isTaken')])
    .where('amount', isRefund ? '>' : '<', '0')
    .where((eb) => eb.and({ isReversed: false, isTransfer: false }))
    .where('reversalOf', 'is', null)
    .where(met, '>', 0)
    .orderBy(met, 'desc')
    .orderBy('postedAt', 'desc')
    .orderBy('seq')
    .limit(MAX_CHARGES)
    .execute();
}

/** Digits that the bank does not know, such as a phone wallet's, say nothing. */
export async function accountsEndingIn(db: Database, userId: string, endings: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from accounts where user_id = ${userId} and last4 = any(${endings})
    union select account_id from cards where user_id = ${userId} and last4 = any(${endings})`.execute(db);
  return rows.map(({ id }) => id);
}
