import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openPool } from '../../src/core/database/connection';
import { freePort, startCluster } from '../../src/sandbox/postgres/cluster';
import { filesUnder } from '../support/bank';
import { everydayLoad, feedLoad, importLoad, PATIENCE, seriesLoad } from '../support/fault-loads';
import { useCore } from '../support/feed';
import { form } from '../support/http';
import { operator } from '../support/operator';
import { startCommand } from '../support/process';

const KILLS = Number(process.env.KILLS ?? 20);
const LOADS = [seriesLoad, everydayLoad, everydayLoad, everydayLoad, importLoad, feedLoad];

const folder = mkdtempSync(join(tmpdir(), 'bank-faults-'));
let cluster, env, pool, server, photo;
const bank = operator({ url: () => `http://127.0.0.1:${env.PORT}`, env: () => env, pool: () => pool });
const core = useCore(bank);

beforeAll(async () => {
  cluster = await startCluster(folder);
  env = {
    DATABASE_URL: cluster.url,
    FILES_DIR: join(folder, 'files'),
    SIGNING_KEY: randomUUID(),
    DATA_KEY: randomUUID(),
    RATE_LIMIT_PER_MINUTE: '0',
  };
  env.PORT = String(await freePort());
  pool = openPool({ connectionString: cluster.url });
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  photo = await sharp({ create: { width: 400, height: 300, channels: 3, background: 'white', noise } })
    .jpeg()
    .toBuffer();

  const [first, second] = await Promise.all([
    startCommand('serve', env),
    startCommand('serve', { ...env, PORT: '0' }),
  ]);
  server = first;
  await second.stop();
});

afterAll(async () => {
  await server.stop();
  await pool.end();
  await cluster.stop();
  for (const path of [cluster.home, folder]) rmSync(path, { recursive: true, force: true });
});

async function expectNoOrphanedFiles(filesDir) {
  // Also shows that the job runner is alive.
  await bank.sql(
    "update loose_files set delete_after = now(); select graphile_worker.add_job('sweep_files')",
  );
  await expect.poll(() => bank.sql('select path from loose_files'), PATIENCE).toEqual([]);
  const claimed = await bank.sql(`select unnest(array[storage_path, thumbnail_path]) as path from attachments
    union select unnest(array[storage_path, thumbnail_path]) from receipts`);
  expect(filesUnder(filesDir).sort()).toEqual(claimed.map(({ path }) => path).sort());
}

/** Keeps every load going through `KILLS` faults, then audits what was acknowledged. */
async function survives(fault) {
  const loads = [];
  for (const start of LOADS) loads.push(await start({ bank, core, photo }));
  const started = performance.now();
  await Promise.all(loads.map((load) => load.round()));
  const roundMs = performance.now() - started;

  for (let kill = 0; kill < KILLS; kill++) {
    let running = true;
    // Each fault strikes a little later in the longest round.
    const striking = setTimeout((roundMs * (kill + 0.5)) / KILLS).then(() => {
      running = false;
      return fault();
    });
    const working = loads.map(async (load) => {
      while (running) await load.round();
    });
    await Promise.all([striking, ...working]);
  }
  for (const load of loads) await load.audit();
  await expectNoOrphanedFiles(env.FILES_DIR);
}

test(`killing the server ${KILLS} times under load loses and doubles nothing`, () =>
  survives(async () => {
    await server.stop('SIGKILL');
    server = await startCommand('serve', env);
  }));

test(`killing PostgreSQL ${KILLS} times under load loses and doubles nothing, and the server recovers by itself`, () =>
  survives(async () => {
    const postmaster = readFileSync(join(cluster.home, 'data/postmaster.pid'), 'utf8').split('\n')[0];
    // Stopped first, so that it starts no backend that the list would miss.
    process.kill(Number(postmaster), 'SIGSTOP');
    const backends = execFileSync('pgrep', ['-P', postmaster], { encoding: 'utf8' }).trim().split('\n');
    for (const pid of [...backends, postmaster]) process.kill(Number(pid), 'SIGKILL');
    await vi.waitFor(async () => {
      await startCluster(folder, Number(new URL(cluster.url).port));
      await bank.sql('select 1');
    }, PATIENCE);
  }));

test('shutting down finishes a request that is under way, and gives up on an abandoned one', async () => {
  const user = await bank.customer();
  const headers = {
    authorization: `Bearer ${user.accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const [slow, abandoned] = [0, 1].map(() => request(`${server.url}/tags`, { method: 'POST', headers }));
  await Promise.all([once(slow, 'continue'), once(abandoned, 'continue')]);
  const cutOff = once(abandoned, 'error');
  const exitCode = server.stop();
  await vi.waitUntil(
    () =>
      bank.http.get('/health').then(
        () => false,
        () => true,
      ),
    PATIENCE,
  );
  const [response] = await once(slow.end('{"name":"Late"}'), 'response');
  expect([response.resume().statusCode, await exitCode]).toEqual([201, 0]);
  expect(await cutOff).toMatchObject([{ code: 'ECONNRESET' }]);
  server = await startCommand('serve', env);
});

test('a full file store refuses an upload cleanly, and takes it once there is room', async () => {
  await bank.sql('delete from receipts; delete from attachments');
  await expectNoOrphanedFiles(env.FILES_DIR);
  await server.stop();
  // A 1 MB disk that only this server sees.
  const disk = join(folder, 'small-disk');
  mkdirSync(disk);
  const under = [
    'unshare',
    '--map-root-user',
    '--mount',
    'sh',
    '-c',
    `mount -t tmpfs -o size=1m tmpfs ${disk} && exec "$@"`,
    'sh',
  ];
  server = await startCommand('serve', { ...env, FILES_DIR: disk }, { under });
  const seenFromHere = `/proc/${server.pid}/root${disk}`;
  writeFileSync(join(seenFromHere, 'filler'), Buffer.alloc(2 ** 20 - 8192));

  const user = await bank.customer({ checking: '5' });
  const { id: rowId } = await bank.post(user.checking, '-1', 'Coffee');
  const upload = () =>
    user.post(`/transactions/${rowId}/attachments`, form({ kind: 'receipt', file: photo }), {
      'idempotency-key': 'same',
    });
  expect(await upload()).toMatchObject({ status: 503, body: { code: 'storage_unavailable' } });
  expect((await user.get(`/transactions/${rowId}`)).body.attachmentCount).toBe(0);
  expect(filesUnder(seenFromHere)).toEqual(['filler']);
  rmSync(join(seenFromHere, 'filler'));
  expect((await upload()).status).toBe(201);
  await expectNoOrphanedFiles(seenFromHere);
});
