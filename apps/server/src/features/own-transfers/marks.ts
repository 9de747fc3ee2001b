import { refusal } from '@bank/contract/refusal';
import { isDebit } from '@bank/contract/transactions';
import type { TransferPair } from '@bank/contract/wire/own-transfers';
import type { Transaction } from '@bank/contract/wire/transactions';
import { sql } from 'kysely';
import { inTransaction, selectValue, type Database } from '../../core/database/connection';
import { lockUserList } from '../../core/database/user-lock';
import { enforce } from '../../core/errors';
import { readTransaction, rowColumns } from '../transactions/rows';

const NOT_A_PAIR = refusal('not_a_pair', 'These two transactions no longer match');

/** The rows that could be a row's other side, closest first. One that belongs to another transfer could not. */
const otherSides = (db: Database, userId: string, { id, accountId, amount, postedAt }: Transaction) =>
  db
    .selectFrom('transactions')
    .select(rowColumns)
    .where('userId', '=', userId)
    .where('accountId', '<>', accountId)
    .where(
      sql<boolean>`amount = -${amount}::numeric and posted_at between ${postedAt}::date - 5 and ${postedAt}::date + 5
        and is_pairable(transactions) and not is_opening and not is_app_transfer(id)
        and not exists (select from transfer_pairs where is_transfer and (
          (from_id in (${id}, transactions.id) and to_id not in (${id}, transactions.id))
          or (to_id in (${id}, transactions.id) and from_id not in (${id}, transactions.id))))`,
    )
    .orderBy('isTransfer', 'desc')
    .orderBy(sql`abs(posted_at - ${postedAt}::date)`)
    .orderBy('seq')
    .limit(1);

const merchantsOfPairs = sql`select debit.user_id, merchant_key(debit.merchant), merchant_key(credit.merchant)
  from transfer_pairs join transactions debit on debit.id = from_id join transactions credit on credit.id = to_id`;

/** Marks the pair, and from its day on every pair of the same two merchants. */
async function confirmPair(db: Database, userId: string, one: Transaction, other: Transaction) {
  const [from, to] = isDebit(one) ? [one, other] : [other, one];
  await sql`select pair_as_transfer(${from.id}, ${to.id})`.execute(db);
  await sql`insert into transfer_habits ${merchantsOfPairs} where (from_id, to_id) = (${from.id}, ${to.id})
    on conflict do nothing`.execute(db);
  const firstDay = sql`least(${from.postedAt}::date, ${to.postedAt}::date)`;
  await sql`select follow_transfer_habits(${userId}, ${firstDay}, 'infinity')`.execute(db);
}

/** A mark that the user takes off was wrong, and so was the habit behind it. */
async function breakPair(db: Database, id: string) {
  const ofRow = sql<boolean>`transfer_pairs.is_transfer and (from_id = ${id} or to_id = ${id})`;
  await sql`delete from transfer_habits
    where (user_id, from_key, to_key) in (${merchantsOfPairs} where ${ofRow})`.execute(db);
  await db.updateTable('transferPairs').set({ isTransfer: false }).where(ofRow).execute();
}

export async function describeTransfer(db: Database, userId: string, id: string) {
  const row = await readTransaction(db, userId, id);
  const isFixed = await selectValue(db, sql<boolean>`is_app_transfer(${id})`);
  const otherSide = isFixed ? undefined : await otherSides(db, userId, row).executeTakeFirst();
  return { isFixed, otherSide: otherSide ?? null };
}

/** Marking the second side of a pair confirms it. */
export const markTransfer = (db: Database, userId: string, id: string, isTransfer: boolean) =>
  inTransaction(db, async (db): Promise<Transaction> => {
    await lockUserList(db, 'transfers', userId);
    const row = await readTransaction(db, userId, id);
    if (row.isTransfer === isTransfer) return row;
    await db.updateTable('transactions').set({ isTransfer }).where('id', '=', id).execute();
    if (isTransfer) {
      const other = await otherSides(db, userId, row).executeTakeFirst();
      if (other?.isTransfer) await confirmPair(db, userId, row, other);
    } else await breakPair(db, id);
    return { ...row, isTransfer };
  });

export const answerPair = (db: Database, userId: string, answer: TransferPair & { isTransfer: boolean }) =>
  inTransaction(db, async (db): Promise<void> => {
    await lockUserList(db, 'transfers', userId);
    const from = await readTransaction(db, userId, answer.fromId);
    const to = await readTransaction(db, userId, answer.toId);
    const fits =
      isDebit(from) && (await otherSides(db, userId, from).where('id', '=', to.id).executeTakeFirst());
    enforce(fits ? undefined : NOT_A_PAIR);
    if (answer.isTransfer) return confirmPair(db, userId, from, to);
    await db
      .insertInto('transferPairs')
      .values(answer)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
