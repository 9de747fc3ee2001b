import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { afterAll, beforeAll, expect, inject } from 'vitest';
import { openDatabase, openPool } from '../../src/core/database/connection';
import { markAsSandbox } from '../../src/sandbox/marker';
import { startServer } from '../../src/server';
import { objectPaths, objectStoreSettings } from './object-store';
import { operator } from './operator';
import { startCommand } from './process';

export const DATA_KEY = 'the key that every test bank seals with';

/** A new database in the run's cluster. */
export async function createDatabase(template = 'migrated') {
  const { url } = inject('cluster');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = openPool({ connectionString: url });
  await admin.query(`create database ${name} template ${template}`);
  await admin.end();
  return url.replace(/postgres$/, name);
}

/** Two `serve` processes, which take requests in turn. */
async function startTwoServers(env, log) {
  const servers = await Promise.all([1, 2].map(() => startCommand('serve', env, { onOutput: log })));
  let turn = 0;
  return {
    get url() {
      return servers[turn++ % 2].url;
    },
    stop: () => Promise.all(servers.map(({ stop }) => stop())),
  };
}

export const filesUnder = (folder) =>
  (existsSync(folder) ? readdirSync(folder, { recursive: true, withFileTypes: true }) : [])
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)));

/**
 * A real server on its own database and file folder, for the tests of one file or `describe`.
 * Under SEVERAL_SERVERS it is two processes on an S3-compatible store instead.
 * `settings` adds to its environment; give a function for values that are known only once tests start.
 */
export function useBank(settings = {}) {
  const logs = [];
  let env, pool, db, server, scratch;
  const start = async () => {
    const write = (line) => logs.push(line);
    server = await (inject('cluster').bucket
      ? startTwoServers(env, write)
      : startServer(env, { logStream: { write } }));
  };

  beforeAll(async () => {
    scratch = mkdtempSync(join(tmpdir(), 'bank-files-'));
    env = {
      DATABASE_URL: await createDatabase(),
      FILES_DIR: join(scratch, 'files'),
      ...(inject('cluster').bucket && objectStoreSettings(inject('cluster').bucket, randomUUID())),
      SIGNING_KEY: randomUUID(),
      DATA_KEY,
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '0',
      // Tests hold locks while they line up a race, however slow the machine is.
      DATABASE_TIMEOUT_MS: '120000',
      ...(typeof settings === 'function' ? await settings() : settings),
    };
    pool = openPool({ connectionString: env.DATABASE_URL, max: 5 });
    db = openDatabase(env.DATABASE_URL, 20);
    await markAsSandbox(db);
    await start();
  });
  afterAll(async () => {
    await server?.stop();
    await pool?.end();
    await db?.destroy();
    rmSync(scratch, { recursive: true, force: true });
  });

  const parts = { url: () => server.url, env: () => env, pool: () => pool };
  const bank = operator({ ...parts, db: () => db });
  return {
    ...parts,
    ...bank,
    logs,
    /** `whileDown` runs between the stop and the start. */
    async restart(whileDown?) {
      await server.stop();
      await whileDown?.();
      await start();
    },
    /** Waits until the queue holds no job that is due. */
    jobsDone: () =>
      expect
        .poll(() => bank.sql('select task_identifier from graphile_worker.jobs where run_at <= now()'), {
          timeout: 30_000,
        })
        .toEqual([]),
    /** Waits until at least this many statements are waiting for a lock. */
    untilWaiting(count) {
      const waiting =
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
      return expect
        .poll(async () => (await bank.sql(waiting)).length, { timeout: 30_000 })
        .toBeGreaterThanOrEqual(count);
    },
    /** Runs a job now, and waits for it. */
    async runJob(name) {
      await bank.sql('select graphile_worker.add_job($1)', name);
      await this.jobsDone();
    },
    /** The path of every file in the store. */
    storedFiles: async () => (env.S3_URL ? objectPaths(env) : filesUnder(env.FILES_DIR)),
  };
}
