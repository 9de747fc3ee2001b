import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { afterAll, beforeAll, expect, inject } from 'vitest';
import { openDatabase, openPool } from '../../src/core/database/connection';
import { markAsSandbox } from '../../src/sandbox/marker';
import { startServer } from '../../src/server';
import { operator } from './operator';

/** A new database in the run's cluster. */
export async function createDatabase(template = 'migrated') {
  const { url } = inject('cluster');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = openPool({ connectionString: url });
  await admin.query(`create database ${name} template ${template}`);
  await admin.end();
  return url.replace(/postgres$/, name);
}

/**
 * A real server on its own database and file folder, for the tests of one file or `describe`.
 * `settings` adds to its environment; give a function for values that are known only once tests start.
 */
export function useBank(settings = {}) {
  const logs = [];
  let env, pool, server, scratch;
  const start = async () => {
    server = await startServer(env, { logStream: { write: (line) => logs.push(line) } });
  };

  beforeAll(async () => {
    scratch = mkdtempSync(join(tmpdir(), 'bank-files-'));
    env = {
      DATABASE_URL: await createDatabase(),
      FILES_DIR: join(scratch, 'files'),
      SIGNING_KEY: randomUUID(),
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '0',
      ...(typeof settings === 'function' ? await settings() : settings),
    };
    pool = openPool({ connectionString: env.DATABASE_URL, max: 5 });
    const db = openDatabase(env.DATABASE_URL);
    await markAsSandbox(db);
    await db.destroy();
    await start();
  });
  afterAll(async () => {
    await server?.stop();
    await pool?.end();
    rmSync(scratch, { recursive: true, force: true });
  });

  const parts = { url: () => server.url, env: () => env, pool: () => pool };
  const bank = operator(parts);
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
    /** Runs a job now, and waits for it. */
    async runJob(name) {
      await bank.sql('select graphile_worker.add_job($1)', name);
      await this.jobsDone();
    },
    /** The path of every file in the store. */
    storedFiles: async () =>
      existsSync(env.FILES_DIR)
        ? readdirSync(env.FILES_DIR, { recursive: true, withFileTypes: true })
            .filter((entry) => entry.isFile())
            .map((entry) => relative(env.FILES_DIR, join(entry.parentPath, entry.name)))
        : [],
  };
}
