import type { Day } from '@bank/contract/days';
import { cents, toDecimal } from '@bank/contract/money';
import type { Database } from '../../core/database/connection';
import { balanceInForce, type OutsideAccount } from '../accounts/outside-accounts';
import { inTurns } from './in-turns';
import { matchRows } from './matching';
import type { FileBalance, FileRow, Statement } from './reading/statement';
import { heldRowsAround, lastSighting, resighted, sightingOf, type HeldRow } from './sightings';

/** What importing a statement would do to an account. The preview shows it, and the import carries it out. */
export interface Plan {
  fresh: FileRow[];
  /** Rows that this layout has shown before, and that stay as they are. */
  seen: HeldRow[];
  replaced: { before: HeldRow; after: HeldRow }[];
  /** The file's balance, if it takes over from the one stated. */
  balance?: FileBalance;
}

export const daysCovered = ({ rows }: Statement) => ({
  from: rows[0]?.day ?? null,
  to: rows.at(-1)?.day ?? null,
});

/**
 * A download made in the evening is stamped with tomorrow's day in Greenwich, and one made on Saturday may hold Monday's
 * rows. Those leave the balance, since they will count when their day comes.
 */
export function balanceOf({ balance, rows }: Statement, today: Day): FileBalance | undefined {
  if (!balance || balance.day <= today) return balance;
  const toCome = rows.filter(({ day }) => day > today && day <= balance.day);
  return {
    day: today,
    amount: cents(toCome.reduce<number>((rest, { amount }) => rest - amount, balance.amount)),
  };
}

/** Of two balances for one day, the file's is the later unless it brings nothing new, or lacks a row of that day. */
async function isLatest(
  db: Database,
  account: OutsideAccount,
  { day, amount }: FileBalance,
  { fresh, lacked }: { fresh: FileRow[]; lacked: HeldRow[] },
) {
  if (day !== account.balanceAsOf) return day > account.balanceAsOf;
  const importedBefore = await db
    .selectFrom('statedBalances')
    .select('id')
    .where((eb) => eb.and({ accountId: account.id, day, amount: toDecimal(amount) }))
    .where('importId', 'is not', null)
    .executeTakeFirst();
  const { importId } = await balanceInForce(db, account.id);
  if (importId === null) return !importedBefore;
  if (importedBefore && !fresh.some((row) => row.day === day)) return false;
  return !lacked.some((row) => row.sightings && lastSighting(row).day === day);
}

export async function planImport(
  db: Database,
  account: OutsideAccount,
  statement: Statement,
  today: Day,
): Promise<Plan> {
  const { rows, layout } = statement;
  const { from, to } = daysCovered(statement);
  const held = from && to ? await heldRowsAround(db, account.id, from, to) : [];
  const { seen, replacing } = await matchRows(rows, held, layout);

  const inForce = await balanceInForce(db, account.id);
  const plan: Plan = { fresh: [], seen: [], replaced: [] };
  const lacked = new Set(held);
  await inTurns(rows, (row) => {
    const before = (seen.get(row) ?? replacing.get(row))?.held;
    if (!before) return void plan.fresh.push(row);
    lacked.delete(before);
    if (seen.has(row)) return void plan.seen.push(before);
    const counted = { balanceSeq: inForce.seq, already: before.alreadyCounted };
    const sightings = [
      ...(before.sightings ?? [{ ...lastSighting(before), counted }]),
      sightingOf(row, layout),
    ];
    plan.replaced.push({ before, after: resighted(before, sightings, inForce) });
  });

  const balance = balanceOf(statement, today);
  if (balance && (await isLatest(db, account, balance, { fresh: plan.fresh, lacked: [...lacked] })))
    plan.balance = balance;
  return plan;
}
