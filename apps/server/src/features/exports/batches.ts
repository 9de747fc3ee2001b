import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import { selectValue, type Database } from '../../core/database/connection';
import { HttpError } from '../../core/errors';

const BATCH_ROWS = 1000;

export interface ExportedRow {
  id: string;
  postedAt: string;
  account: string;
  description: string;
  amount: string;
  note: string | null;
  status: 'pending' | 'posted' | 'reversed' | 'reversal';
  isTransfer: boolean;
  tags: string | null;
  photoPaths: string[] | null;
}

async function readBatch(db: Database, exportId: string, number: number): Promise<ExportedRow[]> {
  const { rows } = await sql<ExportedRow>`
    select t.id, t.posted_at, nickname || ' (' || last4 || ')' as account, description, amount, note, is_transfer,
      case when is_reversed then 'reversed' when reversal_of is not null then 'reversal' else status end as status,
      (select string_agg(name, ', ' order by tags.search_text)
        from transaction_tags join tags on tags.id = tag_id where transaction_id = t.id) as tags,
      (select array_agg(coalesce(pdf_path, storage_path) order by created_at)
        from attachments where transaction_id = t.id) as photo_paths
    from export_batches, unnest(transaction_ids) with ordinality listed(id, place),
      -- "offset 0" keeps this a look-up by key, where the planner would read the whole table for each batch.
      lateral (select * from transactions where id = listed.id offset 0) t
    join accounts on accounts.id = t.account_id
    where export_id = ${exportId} and number = ${number} order by place`.execute(db);
  return rows;
}

/** Fixes which rows an export holds and in what order, so that none is lost or repeated if it changes meanwhile. */
export async function openBatches(db: Database, matches: RawBuilder<boolean>) {
  const exportId = randomUUID();
  const { numAffectedRows = 0n } = await sql`
    insert into export_batches (export_id, number, transaction_ids)
    select ${exportId}::uuid, (place - 1) / ${sql.lit(BATCH_ROWS)}, array_agg(id order by place)
    from (select id, row_number() over (order by posted_at desc, seq desc) as place from transactions where ${matches}) listed
    group by 2`.execute(db);
  return {
    async *read(): AsyncGenerator<ExportedRow[]> {
      for (let number = 0; number < numAffectedRows; number++) {
        const rows = await readBatch(db, exportId, number);
        const stillOpen = sql<boolean>`exists (select from export_batches where export_id = ${exportId})`;
        // A file that breaks off is better than one that looks whole and is not.
        if (rows.length === 0 && !(await selectValue(db, stillOpen))) {
          throw new HttpError(503, {
            code: 'export_expired',
            message: 'The export was interrupted. Try again',
          });
        }
        yield rows;
      }
    },
    close: () => sql`delete from export_batches where export_id = ${exportId}`.execute(db),
  };
}

/** For the exports of a server that was killed. */
export async function dropAbandonedBatches(db: Database): Promise<void> {
  await sql`delete from export_batches where created_at < now() - interval '1 day'`.execute(db);
}
