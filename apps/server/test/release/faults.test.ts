import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openPool } from '../../src/core/database/connection';
import { freePort, startCluster } from '../../src/sandbox/postgres/cluster';
import { filesUnder } from '../support/bank';
import { form } from '../support/http';
import { operator } from '../support/operator';
import { startCommand } from '../support/process';

const KILLS = 20;
const CUSTOMERS = 4;
const PATIENCE = { timeout: 90_000, interval: 50 };

const folder = mkdtempSync(join(tmpdir(), 'bank-faults-'));
let cluster, env, pool, server, photo;
const bank = operator({ url: () => `http://127.0.0.1:${env.PORT}`, env: () => env, pool: () => pool });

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

/** Repeats with one key until the answer is definite, as the app does. A 500 is a failure. */
async function create(user, path, body) {
  const headers = { 'idempotency-key': randomUUID() };
  const answer = await vi.waitUntil(
    () =>
      user.post(path, body, headers).then(
        (result) => result.status !== 503 && result,
        () => false,
      ),
    PATIENCE,
  );
  expect(answer.status, JSON.stringify(answer.body)).toBe(201);
  return answer.body.id;
}

async function outsideAccountOf(user) {
  return create(user, '/accounts', {
    institutionName: 'Lakeside',
    nickname: 'Fund',
    type: 'savings',
    last4: '1234',
    currentBalance: '0',
  });
}

const addRow = (user, accountId) =>
  create(user, `/accounts/${accountId}/transactions`, {
    postedAt: '2099-01-01',
    amount: '1.00',
    description: 'Under load',
  });

const idsIn = async (query, ...values) => (await bank.sql(query, ...values)).map(({ id }) => id).sort();

async function expectNoOrphanedFiles(filesDir) {
  // Also shows that the job runner is alive.
  await bank.sql(
    "update loose_files set delete_after = now(); select graphile_worker.add_job('sweep_files')",
  );
  await expect.poll(() => bank.sql('select path from loose_files'), PATIENCE).toEqual([]);
  const claimed = await idsIn('select unnest(array[storage_path, thumbnail_path]) as id from attachments');
  expect(filesUnder(filesDir).sort()).toEqual(claimed);
}

/** Keeps customers transferring, adding rows and uploading through `KILLS` faults, then audits what was acknowledged. */
async function survives(fault) {
  const users = await Promise.all(
    Array.from({ length: CUSTOMERS }, () => bank.customer({ checking: '9000', savings: '0' })),
  );
  let [rounds, running] = [0, true];
  const work = Promise.all(
    users.map(async (user) => {
      const done = { user, outsideId: await outsideAccountOf(user), movements: [], rows: [], photos: [] };
      const transfer = {
        kind: 'transfer',
        fromAccountId: user.checking.id,
        toAccountId: user.savings.id,
        amount: '1.00',
      };
      for (; running; rounds++) {
        done.movements.push(await create(user, '/movements', transfer));
        done.rows.push(await addRow(user, done.outsideId));
        done.photos.push(
          await create(
            user,
            `/transactions/${done.rows.at(-1)}/attachments`,
            form({ kind: 'receipt', file: photo }),
          ),
        );
      }
      return done;
    }),
  );
  const loadResumes = (from = rounds) =>
    Promise.race([work, vi.waitUntil(() => rounds >= from + CUSTOMERS, PATIENCE)]);
  for (let kill = 0; kill < KILLS; kill++) {
    await loadResumes();
    await fault();
  }
  await loadResumes();
  running = false;

  for (const { user, outsideId, movements, rows, photos } of await work) {
    expect(await idsIn('select id from money_movements where user_id = $1', user.userId)).toEqual(
      movements.sort(),
    );
    expect(await idsIn('select id from transactions where account_id = $1', outsideId)).toEqual(rows.sort());
    expect(await idsIn('select id from attachments where transaction_id = any($1)', rows)).toEqual(
      photos.sort(),
    );
    const balances = (await user.get('/accounts')).body.items.map(({ availableBalance }) => availableBalance);
    expect(balances).toEqual([`${9000 - movements.length}.00`, '0.00', `${rows.length}.00`]);
    for (const id of photos)
      expect((await sharp((await user.get(`/attachments/${id}/file`)).bytes).stats()).isOpaque).toBe(true);
  }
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

test('shutting down finishes a request that is under way', async () => {
  const user = await bank.customer();
  const headers = {
    authorization: `Bearer ${user.accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/tags`, { method: 'POST', headers });
  await once(slow, 'continue');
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
  server = await startCommand('serve', env);
});

test('a full file store refuses an upload cleanly, and takes it once there is room', async () => {
  await bank.sql('delete from attachments');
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

  const user = await bank.customer();
  const rowId = await addRow(user, await outsideAccountOf(user));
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
