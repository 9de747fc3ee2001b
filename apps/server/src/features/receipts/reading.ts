import { buffer } from 'node:stream/consumers';
import { MAX_RECEIPT_TEXT } from '@bank/contract/receipts';
import { tidy } from '@bank/contract/text';
import { sql } from 'kysely';
import { inTransaction, type Database } from '../../core/database/connection';
import type { Services } from '../../core/services';
import { runApart } from '../../core/worker/run-apart';
import { matchReceipt } from './filing';

const MAX_ATTEMPTS = 3;
const NOW = sql<string>`now()`;
/** A reader keeps renewing its claim on a file, so a killed server's claim soon lapses. */
const CLAIM = sql<string>`now() + interval '20 seconds'`;
const RENEW_EVERY_MS = 5000;
/** A job hands over to the next well before the queue would take it for abandoned. */
const SHIFT_MS = 60_000;
/** No JPEG with a legible line is this small. */
const BLANK_BYTES = 1024;

interface Claim {
  id: string;
  attempts: number;
}

function claimNext(db: Database): Promise<Claim | undefined> {
  const next = db
    .selectFrom('unreadFiles')
    .select('id')
    .where('dueAt', '<=', NOW)
    .orderBy('round')
    .orderBy('seq')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('unreadFiles')
    .set({ dueAt: CLAIM })
    .where('id', '=', next)
    .returning(['id', 'attempts'])
    .executeTakeFirst();
}

/** Nothing for a file that was deleted, or marked as a check, while it waited. */
async function findUnread(db: Database, id: string) {
  const { rows } = await sql<{ storagePath: string; pdfPath: string | null }>`
    select storage_path, pdf_path from receipts where id = ${id} and text is null
    union select storage_path, pdf_path from attachments where id = ${id} and text is null and kind <> 'check'`.execute(
    db,
  );
  return rows[0];
}

const storable = (text: string) =>
  text
    .normalize('NFKC')
    .slice(0, MAX_RECEIPT_TEXT)
    .split('\n')
    .map((line) => tidy(line.replace(/[\p{Cc}\p{Cs}]/gu, ' ')))
    .filter(Boolean)
    .join('\n');

/** The receipt is matched in the same step, so that none is seen waiting that is about to be filed. */
async function saveText(db: Database, id: string, text: string): Promise<void> {
  await db.deleteFrom('unreadFiles').where('id', '=', id).execute();
  if (!(await findUnread(db, id))) return;
  await db.updateTable('receipts').set({ text }).where('id', '=', id).execute();
  await db
    .updateTable('attachments')
    .set({ text })
    .where('id', '=', id)
    .where('kind', '<>', 'check')
    .execute();
  await matchReceipt(db, id);
}

const queued = (db: Database, id: string) => db.updateTable('unreadFiles').where('id', '=', id);

/** Empty if there is nothing to read, or no use in trying. Undefined if this try failed. */
async function textOf({ db, files }: Services, { id, attempts }: Claim, stopping: AbortSignal) {
  const paths = attempts < MAX_ATTEMPTS ? await findUnread(db, id) : undefined;
  const stream = paths && (await files.read(paths.pdfPath ?? paths.storagePath));
  const bytes = stream && (await buffer(stream));
  if (!bytes || (!paths.pdfPath && bytes.length < BLANK_BYTES)) return '';

  await queued(db, id)
    .set({ attempts: attempts + 1 })
    .execute();
  const renewal = queued(db, id).set({ dueAt: CLAIM });
  const renewing = setInterval(() => void renewal.execute().catch(() => undefined), RENEW_EVERY_MS);
  return runApart(paths.pdfPath ? 'readPdf' : 'readPhoto', [bytes], stopping).finally(() =>
    clearInterval(renewing),
  );
}

async function readFile(services: Services, claim: Claim, stopping: AbortSignal): Promise<void> {
  const { db, log } = services;
  const { id, attempts } = claim;
  try {
    const text = await textOf(services, claim, stopping);
    if (text !== undefined) return await inTransaction(db, (db) => saveText(db, id, storable(text)));
    log.warn({ id }, 'a receipt could not be read');
    await queued(db, id)
      .set({ dueAt: NOW, round: sql`round + 1` })
      .execute();
  } catch (error) {
    if (!stopping.aborted) throw error;
    await queued(db, id).set({ dueAt: NOW, attempts }).execute();
  }
}

/** Reads the files that wait, one at a time. One that cannot be read is kept, with no text. */
export async function readWaitingFiles(services: Services, stopping: AbortSignal): Promise<void> {
  const shiftEnds = performance.now() + SHIFT_MS;
  while (!stopping.aborted && performance.now() < shiftEnds) {
    const claim = await claimNext(services.db);
    if (!claim) break;
    await readFile(services, claim, stopping);
  }
  await sql`select graphile_worker.add_job('read_receipts', run_at := min(due_at), max_attempts := 1,
    job_key := 'read_more_receipts') from unread_files having count(*) > 0`.execute(services.db);
}
