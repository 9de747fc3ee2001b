import { randomUUID } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { sql } from 'kysely';
import { poolOf, selectValue, type Database } from '../../core/database/connection';
import { HttpError } from '../../core/errors';
import { fairTurns } from '../../core/http/turns';
import type { Services } from '../../core/services';
import { countsFor } from '../totals/counted';
import { allMatches } from '../transactions/all-matches';

const BATCH_ROWS = 250;
/** How many rows are written, by all exports together, before other requests get a turn. */
const SLICE_ROWS = 10;
const PAUSE_FOR_OTHERS_MS = 6;

const oneAtATime = () => fairTurns({ eachCaller: 1, inAll: 1, patienceMs: Infinity });
const turns = { toOpen: oneAtATime(), toRead: oneAtATime(), toWrite: oneAtATime() };

/** Exports run at full speed only while no other request is being answered. */
function giveWay(requestDb: Database): Promise<void> {
  const pool = poolOf(requestDb);
  return pool && pool.totalCount > pool.idleCount ? setTimeout(PAUSE_FOR_OTHERS_MS) : setImmediate();
}

export interface ExportedRow {
  id: string;
  postedAt: string;
  account: string;
  description: string;
  /** What the row counts for under the export's filter. */
  amount: string;
  fullAmount: string;
  note: string | null;
  status: 'pending' | 'posted' | 'reversed' | 'reversal';
  isTransfer: boolean;
  tags: [name: string, part: string | null][] | null;
  photoPaths: string[] | null;
}

async function readBatch(db: Database, exportId: string, number: number): Promise<ExportedRow[]> {
  const { rows } = await sql<ExportedRow>`
    select t.id, t.posted_at, nickname || ' (' || last4 || ')' as account, description, listed.amount,
      t.amount as full_amount, note, is_transfer,
      case when is_reversed then 'reversed' when reversal_of is not null then 'reversal' else status end as status,
      (select json_agg(array[name, part::text] order by tags.search_text)
        from transaction_tags join tags on tags.id = tag_id where transaction_id = t.id) as tags,
      (select array_agg(coalesce(pdf_path, storage_path) order by created_at)
        from attachments where transaction_id = t.id) as photo_paths
    from export_batches, unnest(transaction_ids, amounts) with ordinality listed(id, amount, place),
      -- "offset 0" keeps this a look-up by key, where the planner would read the whole table for each batch.
      lateral (select * from transactions where id = listed.id offset 0) t
    join accounts on accounts.id = t.account_id
    where export_id = ${exportId} and number = ${number} order by place`.execute(db);
  const stillOpen = sql<boolean>`exists (select from export_batches where export_id = ${exportId})`;
  // A file that breaks off is better than one that looks whole and is not.
  if (rows.length === 0 && !(await selectValue(db, stillOpen))) {
    throw new HttpError(503, { code: 'export_expired', message: 'The export was interrupted. Try again' });
  }
  return rows;
}

/** Notes the rows and what each counts for, in order, and answers how many there are. */
async function listRows(db: Database, exportId: string, userId: string, filter: TransactionFilter) {
  const { rows } = await sql<{ size: number }>`
    insert into export_batches (export_id, number, transaction_ids, amounts)
    select ${exportId}::uuid, (place - 1) / ${sql.lit(BATCH_ROWS)},
      array_agg(id order by place), array_agg(amount order by place)
    from (
      select id, ${countsFor(userId, filter)} as amount, row_number() over (order by posted_at desc, seq desc) as place
      from transactions where ${await allMatches(db, userId, filter)}) listed
    group by 2 returning cardinality(transaction_ids) as size`.execute(db);
  return rows.reduce((count, { size }) => count + size, 0);
}

/** Fixes which rows an export holds, so that none is lost or repeated if it changes meanwhile. */
export async function openBatches(
  { db: requestDb, patientDb: db }: Pick<Services, 'db' | 'patientDb'>,
  userId: string,
  filter: TransactionFilter,
) {
  const exportId = randomUUID();
  const count = await turns.toOpen(userId, () => listRows(db, exportId, userId, filter));
  return {
    count,
    async *read(): AsyncGenerator<ExportedRow[]> {
      for (let number = 0; number * BATCH_ROWS < count; number++) {
        const rows = await turns.toRead(userId, () => readBatch(db, exportId, number));
        for (let first = 0; first < rows.length; first += SLICE_ROWS) {
          await turns.toWrite(userId, () => giveWay(requestDb));
          yield rows.slice(first, first + SLICE_ROWS);
        }
      }
    },
    close: () => sql`delete from export_batches where export_id = ${exportId}`.execute(db),
  };
}

/** For the exports of a server that was killed. */
export async function dropAbandonedBatches(db: Database): Promise<void> {
  await sql`delete from export_batches where created_at < now() - interval '1 day'`.execute(db);
}
