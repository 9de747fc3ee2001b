import { countedAfterMove } from '@bank/contract/accounts';
import { addDays, type Day } from '@bank/contract/days';
import { toCents } from '@bank/contract/money';
import { sql } from 'kysely';
import { inTransaction, type Database } from '../../core/database/connection';
import { fetchInBatches } from '../../core/database/cursor';
import type { FileRow } from './reading/statement';

/** A row as one layout of file wrote it. These are its identity, so the user is free to edit the row itself. */
export interface Sighting extends FileRow {
  layout: string;
  /** Of a typed row: whether the stated balance of that time held it, for Undo. */
  counted?: { balanceSeq: number; already: boolean };
}

/** The layout of what the user typed, which is kept when a file's row takes its place. */
export const TYPED = 'typed';

/** Enough rows to share a statement's cost, and few enough to stay far inside its time limit. */
const BATCH_ROWS = 5000;
const ROWS_PER_READ = 1000;
/** A row moves by up to 3 days each time that another layout takes its place. */
const DRIFT_DAYS = 15;

export interface HeldRow {
  id: string;
  postedAt: Day;
  amount: string;
  description: string;
  alreadyCounted: boolean;
  sightings: Sighting[] | null;
}

export function* inBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let from = 0; from < items.length; from += BATCH_ROWS) yield items.slice(from, from + BATCH_ROWS);
}

export const sightingOf = ({ day, amount, description, sourceId }: FileRow, layout: string): Sighting => ({
  layout,
  day,
  amount,
  description,
  sourceId,
});

/** What the row showed before any edit. */
export const lastSighting = (row: HeldRow): Sighting =>
  row.sightings?.at(-1) ?? {
    layout: TYPED,
    day: row.postedAt,
    amount: toCents(row.amount),
    description: row.description,
  };

export const selectHeldRows = (db: Database, accountId: string) =>
  db
    .selectFrom('transactions')
    .select(['id', 'postedAt', 'amount', 'description', 'alreadyCounted'])
    .select(sql<HeldRow['sightings']>`sightings`.as('sightings'))
    .where('accountId', '=', accountId);

/** The rows that a file of these days could hold, wherever the user has moved them. */
export async function heldRowsAround(db: Database, accountId: string, from: Day, to: Day) {
  const query = selectHeldRows(db, accountId)
    .where(
      sql<boolean>`coalesce((sightings -> 0 ->> 'day')::date, posted_at)
        between ${addDays(from, -DRIFT_DAYS)} and ${addDays(to, DRIFT_DAYS)}`,
    )
    .orderBy('seq');
  const rows: HeldRow[] = [];
  // In pieces, so that other requests run between them.
  await inTransaction(db, async (db) => {
    for await (const batch of fetchInBatches(db, query, ROWS_PER_READ)) rows.push(...batch);
  });
  return rows;
}

interface BalanceInForce {
  seq: number;
  day: Day;
}

function isCountedOn(day: Day, row: HeldRow, { counted }: Sighting, balance: BalanceInForce): boolean {
  if (day === row.postedAt) return row.alreadyCounted;
  if (counted?.balanceSeq === balance.seq) return counted.already;
  return day === balance.day || countedAfterMove(row, day, balance.day);
}

/** The row with other sightings. It shows the last of them, except where the user has edited it. */
export function resighted(row: HeldRow, sightings: Sighting[], balance: BalanceInForce): HeldRow {
  const before = lastSighting(row);
  const after = sightings.at(-1) ?? before;
  const postedAt = row.postedAt === before.day ? after.day : row.postedAt;
  return {
    ...row,
    postedAt,
    description: row.description === before.description ? after.description : row.description,
    alreadyCounted: isCountedOn(postedAt, row, after, balance),
    sightings: after.layout === TYPED ? null : sightings,
  };
}

export async function saveResighted(db: Database, rows: HeldRow[]): Promise<void> {
  for (const batch of inBatches(rows)) {
    await sql`
      update transactions set posted_at = given."postedAt", description = given.description,
        already_counted = given."alreadyCounted", sightings = given.sightings
      from jsonb_to_recordset(${JSON.stringify(batch)})
        as given(id uuid, "postedAt" date, description text, "alreadyCounted" boolean, sightings jsonb)
      where transactions.id = given.id`.execute(db);
  }
}
