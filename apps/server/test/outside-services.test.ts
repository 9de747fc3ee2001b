import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer as createHttpServer } from 'node:http';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { debianProgram } from '../../../scripts/lib/debian.js';
import { boundedWaits, openDatabase } from '../src/core/database/connection';
import { openFileStore } from '../src/core/files/store';
import { openSenders } from '../src/features/alerts/senders';
import { freePort } from '../src/sandbox/postgres/cluster';
import { isRoot } from '../src/sandbox/postgres/programs';
import { createDatabase, useBank } from './support/bank';
import { objectStoreSettings } from './support/object-store';
import { startPushGateways } from './support/push-gateways';

vi.mock('../src/features/alerts/senders/sender', async (original) => ({
  ...(await original()),
  SEND_TIMEOUT_MS: 3000,
}));

async function listening(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${server.address().port}`;
}

describe('behind PgBouncer in session mode', () => {
  const program = debianProgram('pgbouncer');
  let folder, bouncer;
  afterAll(() => {
    bouncer.kill('SIGKILL');
    rmSync(folder, { recursive: true });
  });
  const bank = useBank(async () => {
    const url = new URL(await createDatabase());
    const port = await freePort();
    folder = mkdtempSync(join(tmpdir(), 'bank-pgbouncer-'));
    chmodSync(folder, 0o755);
    writeFileSync(join(folder, 'users'), `"${url.username}" "${url.password}"\n`);
    const settings = [
      ...['[databases]', `* = host=127.0.0.1 port=${url.port}`],
      ...['[pgbouncer]', 'listen_addr = 127.0.0.1', `listen_port = ${port}`, 'unix_socket_dir ='],
      ...['pool_mode = session', 'default_pool_size = 50', 'auth_type = scram-sha-256', 'auth_file = users'],
    ];
    writeFileSync(join(folder, 'pgbouncer.ini'), settings.join('\n'));
    bouncer = spawn(program, [...(isRoot ? ['--user=nobody'] : []), 'pgbouncer.ini'], {
      cwd: folder,
      stdio: 'ignore',
    });
    await vi.waitFor(() => once(connect(port, '127.0.0.1').end(), 'connect'), 30_000);
    url.port = String(port);
    return { DATABASE_URL: url.href };
  });

  test('requests, commands and jobs work', async () => {
    const user = await bank.customer({ checking: '5.00' });
    expect((await user.get('/accounts')).body.items).toMatchObject([{ currentBalance: '5.00' }]);
    await bank.runJob('drop_expired_keys');
    expect(bank.logs.join('')).not.toContain('job failed');
  });

  test('a connection keeps its timeouts', async () => {
    const db = openDatabase(bank.env().DATABASE_URL, 1, boundedWaits(9000));
    onTestFinished(() => db.destroy());
    const { rows } = await sql`select name, setting from pg_settings where source = 'session'`.execute(db);
    expect(Object.fromEntries(rows.map(({ name, setting }) => [name, setting]))).toMatchObject({
      lock_timeout: '3000',
      statement_timeout: '9000',
      idle_in_transaction_session_timeout: '9000',
      jit: 'off',
    });
  });
});

test('a connection to APNs that is dropped in silence is replaced', async () => {
  const gateways = await startPushGateways();
  const sockets = [];
  const firewall = createServer((near) => {
    const far = connect(Number(new URL(gateways.env.APNS_URL).port), '127.0.0.1');
    near.pipe(far).pipe(near);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => undefined));
  });
  const { ios } = await openSenders({ ...gateways.env, APNS_URL: `https://${await listening(firewall)}` });
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    gateways.stop();
  });
  const dropAll = () => sockets.forEach((socket) => socket.unpipe().pause());
  const send = () => ios.send('token', { id: 'push', accountId: 'account', title: 'Low', body: 'Low' });

  expect(await send()).toEqual({ result: 'sent' });
  dropAll();
  expect(await send()).toEqual({ result: 'retry', detail: 'no answer' });
  expect(await send()).toEqual({ result: 'sent' });
  dropAll();
  await expect(ios.close()).resolves.toBeUndefined();
});

test('a bucket that may not be listed has missing files, and one that may not be read is unavailable', async () => {
  const objects = new Map();
  let mayRead = true;
  const bucket = createHttpServer(async (request, response) => {
    if (request.method === 'PUT') objects.set(request.url, await buffer(request));
    else if (!mayRead || !objects.has(request.url)) response.statusCode = 403;
    response.end(response.statusCode === 200 ? objects.get(request.url) : '<Code>AccessDenied</Code>');
  });
  const files = openFileStore(objectStoreSettings(`http://${await listening(bucket)}`, 'bank'));
  await files.write('photos/kept.jpg', Buffer.from('kept'));

  expect(await text(await files.read('photos/kept.jpg'))).toBe('kept');
  expect(await files.read('photos/gone.jpg')).toBeUndefined();
  mayRead = false;
  await expect(files.read('photos/kept.jpg')).rejects.toMatchObject({ status: 503 });
});
