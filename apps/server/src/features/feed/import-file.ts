import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import pMap from 'p-map';
import type { DataKey } from '../../core/data-key';
import type { Database } from '../../core/database/connection';
import { fetchInBatches } from '../../core/database/cursor';
import { errorCode, UsageError } from '../../core/errors';
import { withStagedFiles } from '../../core/files/staging';
import type { FileStore } from '../../core/files/store';
import type { Columns } from './columns';
import type { FeedKind, Step, Tally } from './kind';
import { oneLineEach, refuseBadLines, stage, type Desk } from './staging';

export interface ImportRun extends Desk {
  /** For the steps. */
  pool: Database;
  files: FileStore;
  dataKey: DataKey;
  asOf: string;
  dryRun: boolean;
}

/** Below PostgreSQL's wait before it looks for a deadlock, so that it is the feed that gives way, never a customer. */
const LOCK_WAIT_MS = 500;
const MAX_TRIES = 60;
const LOCK_CONFLICTS = ['55P03', '40P01'];

function tryStep(run: ImportRun, apply: (step: Step) => Promise<Tally>): Promise<Tally> {
  const { pool, files, asOf, dryRun, dataKey } = run;
  return withStagedFiles({ db: pool, files }, async (stageFile) => {
    const notices: string[] = [];
    const tally = await pool.transaction().execute(async (db) => {
      await sql`select set_config('bank.as_of', ${asOf}, true), set_config('lock_timeout', ${String(LOCK_WAIT_MS)}, true)`.execute(
        db,
      );
      if (dryRun) await sql`savepoint dry_run`.execute(db);
      const tally = await apply({
        db,
        asOf,
        dryRun,
        dataKey,
        stageFile,
        report: (notice) => notices.push(notice),
      });
      if (dryRun) await sql`rollback to dry_run`.execute(db);
      return tally;
    });
    for (const notice of notices) run.say(notice);
    return tally;
  });
}

async function runStep(run: ImportRun, apply: (step: Step) => Promise<Tally>): Promise<Tally> {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    try {
      return await tryStep(run, apply);
    } catch (error) {
      if (!LOCK_CONFLICTS.includes(errorCode(error) ?? '')) throw error;
      await setTimeout(LOCK_WAIT_MS);
    }
  }
  throw new UsageError(
    'Another transaction has held rows that the file needs for a minute. End it, and send the file again',
  );
}

/** Until the connection closes. Imports and links take turns, so what a check has found stays true. */
export async function waitForTurn(db: Database): Promise<void> {
  await sql`select pg_advisory_lock(hashtext('feed'))`.execute(db);
}

/** Checks the whole file, and then loads it in steps that each commit. */
export async function importFile<Layout extends Columns, Row>(
  run: ImportRun,
  name: string,
  kind: FeedKind<Layout, Row>,
) {
  const { db } = run;
  await waitForTurn(db);
  const lineCount = await stage(run, kind.columns);
  const checks = kind.checks(run.asOf);
  if (kind.key) checks.push(await oneLineEach(db, kind.key));
  if (kind.twins)
    checks.push(
      sql`select line, format('it matches %s, which has no core id yet. Use "bank link"', id) from (${kind.twins}) twin`,
    );
  await refuseBadLines(run, checks);

  const total = { added: 0, changed: 0 };
  const load = async (rows: Row[]) => {
    const { added, changed } = await runStep(run, (step) => kind.apply(step, rows));
    total.added += added;
    total.changed += changed;
    run.showProgress(`Of ${lineCount} lines, ${total.added} added and ${total.changed} changed so far`);
  };
  const rows = kind.rows ?? sql<Row>`select * from staged order by line`;
  await pMap(fetchInBatches(db, rows, kind.rowsPerStep), load, { concurrency: kind.stepsAtOnce });

  if (!run.dryRun)
    await sql`insert into feed_runs values (${name}, now()) on conflict (kind) do update set finished_at = now()`.execute(
      db,
    );
  return { ...total, unchanged: lineCount - total.added - total.changed };
}
