import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { readConfig } from '../src/core/config';
import { boundedWaits, openDatabase } from '../src/core/database/connection';
import { migrate } from '../src/core/database/migrate';
import { toHttpError } from '../src/core/http/error-answers';
import { startServer } from '../src/server';
import { createDatabase, useBank } from './support/bank';
import { holdAccount, moneyCustomer, outcome } from './support/money';
import { csvOf, outsideAccount } from './support/outside';

const outside = {
  institutionName: 'Lakeside',
  nickname: 'Fund',
  type: 'savings',
  last4: '1234',
  currentBalance: '500',
};

describe('idempotency', () => {
  const bank = useBank();
  const key = () => ({ 'idempotency-key': randomUUID() });

  test('parallel repeats create one row, and later ones show it as it is now', async () => {
    const [user, headers] = [await bank.customer(), key()];
    const answers = await Promise.all(
      Array.from({ length: 15 }, () => user.post('/accounts', outside, headers)),
    );
    const { id } = answers[0].body;
    expect(answers.map(({ status, body }) => [status, body.id])).toEqual(Array(15).fill([201, id]));
    await user.patch(`/accounts/${id}`, { nickname: 'Renamed' });
    expect(await user.post('/accounts', outside, headers)).toMatchObject({
      status: 201,
      body: { id, nickname: 'Renamed' },
    });
    await user.delete(`/accounts/${id}`);
    expect((await user.post('/accounts', outside, headers)).status).toBe(404);
    expect((await user.get('/accounts')).body.items).toEqual([]);
  });

  test('a repeated bulk change gets the first answer, whose undo still works', async () => {
    const [user, headers] = [await bank.customer({ checking: '5.00' }), key()];
    const change = () => user.post('/transactions/bulk-tags', { filter: {}, add: ['Trip'] }, headers);
    const { body: first } = await change();
    expect((await change()).body).toEqual({ changed: 1, undoId: first.undoId });
    expect((await user.post(`/undo/${first.undoId}`)).body.changed).toBe(1);
  });

  test('bodies compare by their fields, not their order or spelling', async () => {
    const [user, headers] = [await bank.customer(), key()];
    const { id } = (await user.post('/accounts', outside, headers)).body;
    const reordered = Object.fromEntries(Object.entries({ ...outside, currentBalance: '500.00' }).reverse());
    expect((await user.post('/accounts', reordered, headers)).body.id).toBe(id);
    expect(await user.post('/accounts', { ...outside, last4: '9999' }, headers)).toMatchObject({
      status: 422,
      body: { code: 'idempotency_mismatch' },
    });
  });

  test("a rule's refusal settles the key, and a key belongs to one user", async () => {
    const [user, other, headers] = [await bank.customer(), await bank.customer(), key()];
    for (let repeat = 0; repeat < 2; repeat++) {
      expect((await user.post('/accounts', { ...outside, last4: '12' }, headers)).body.code).toBe(
        'last4_invalid',
      );
    }
    expect((await user.post('/accounts', outside, headers)).body.code).toBe('idempotency_mismatch');
    expect((await other.post('/accounts', outside, headers)).status).toBe(201);
  });
});

describe('errors and logs', () => {
  const bank = useBank();

  test.each([
    ['{"nickname":', 400, 'not valid JSON'],
    ['[]', 400, 'JSON object'],
    [{ ...outside, nickname: undefined }, 400, 'nickname is required'],
    [{ ...outside, nickname: 'a\0b' }, 400, 'nickname holds a character'],
    [{ ...outside, currentBalance: 4.35 }, 400, 'currentBalance must be a decimal string'],
    [{ ...outside, currentBalance: '1.250' }, 400, 'at most 2 decimals'],
    [{ ...outside, nickname: 'x'.repeat(41) }, 422, 'at most 40 characters'],
  ])('%j gets %i and names the cause', async (body, status, cause) => {
    const answer = await (await bank.customer()).post('/accounts', body, { 'x-request-id': 'trace-1' });
    expect(answer).toMatchObject({
      status,
      body: { message: expect.stringContaining(cause), requestId: 'trace-1' },
    });
    expect(answer.headers.get('cache-control')).toBe('no-store');
  });

  test('a body over 1 MB is refused', async () => {
    expect(
      (await bank.http.post('/auth/login', { username: 'x'.repeat(2 ** 20), password: '' })).status,
    ).toBe(413);
  });

  test('a balance past what the column holds is refused, and nothing changes', async () => {
    const user = await bank.customer();
    const { id } = (await user.post('/accounts', { ...outside, currentBalance: '999999999999.99' })).body;
    const row = { postedAt: '2099-01-01', amount: '1', description: 'One more' };
    expect((await user.post(`/accounts/${id}/transactions`, row)).body.code).toBe('amount_too_large');
    expect((await user.get('/transactions')).body.items).toEqual([]);
  });

  test('logs hold no password, token, search or amount, even when a query fails', async () => {
    const user = await bank.customer();
    await user.get('/transactions?q=hush-hush');
    await bank.sql('alter table accounts add constraint trap check (current_balance <> 7654.32)');
    expect((await user.post('/accounts', { ...outside, currentBalance: '7654.32' })).status).toBe(500);
    await expect.poll(() => bank.logs.join('')).toContain('request failed');
    const logged = bank.logs.join('');
    for (const secret of [user.password, user.accessToken, user.refreshToken, 'hush-hush', '7654.32']) {
      expect(logged).not.toContain(secret);
    }
  });
});

describe('the rate limit', () => {
  const bank = useBank({ RATE_LIMIT_PER_MINUTE: '5' });

  test('holds per user and per minute', async () => {
    await bank.setNow('2027-01-04T10:00:10Z');
    const [user, other] = [await bank.customer(), await bank.customer()];
    const answers = await Promise.all(Array.from({ length: 7 }, () => user.get('/me')));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429]);
    expect((await other.get('/me')).status).toBe(200);
    await bank.setNow('2027-01-04T10:01:00Z');
    expect((await user.get('/me')).status).toBe(200);
  });

  test('holds per address before sign-in', async () => {
    await bank.setNow('2027-01-04T11:00:10Z');
    const answers = await Promise.all(
      Array.from({ length: 7 }, () => bank.http.post('/auth/refresh', { refreshToken: 'unknown' })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([401, 401, 401, 401, 401, 429, 429]);
  });
});

describe('a stuck transaction', () => {
  const bank = useBank({ DATABASE_TIMEOUT_MS: '3000', DATABASE_POOL_SIZE: '2' });

  test('costs the requests behind it a 503 and frees their connections, and their keys work later', async () => {
    const [user, other] = [await moneyCustomer(bank), await moneyCustomer(bank)];
    const release = await holdAccount(bank, user.checking);
    const blocked = [user.transfer('1', {}, 'first'), user.transfer('1', {}, 'second')];
    for (const answer of await Promise.all(blocked))
      expect(answer).toMatchObject({ status: 503, body: { code: 'busy' } });
    expect(await outcome(other.transfer('1'))).toBe('processing');
    await release();
    expect(await outcome(user.transfer('1', {}, 'first'))).toBe('processing');
    expect((await user.post('/movements/void-key', { idempotencyKey: 'second' })).body.made).toBeNull();
    expect((await user.get('/movements')).body.items).toHaveLength(1);
  });

  test('holds up no other customer and no read, however many requests pile up behind it', async () => {
    const [user, other] = [await moneyCustomer(bank), await moneyCustomer(bank)];
    const release = await holdAccount(bank, user.checking);
    const blocked = Promise.all(Array.from({ length: 30 }, () => user.transfer('1')));
    await bank.untilWaiting(1);
    expect(await outcome(other.transfer('1'))).toBe('processing');
    expect((await user.get('/movements')).body.items).toEqual([]);
    expect((await blocked).map(({ status, body }) => [status, body.code])).toEqual(
      Array(30).fill([503, 'busy']),
    );
    await release();
    expect(await outcome(user.transfer('1'))).toBe('processing');
  });

  test('is waited out by an export, a job, a command and a migration', async () => {
    const user = await bank.customer({ checking: '5.00' });
    await bank.jobsDone();
    const holder = await bank.pool().connect();
    await holder.query('begin; lock transactions, idempotency_keys, schema_migrations');
    const patient = Promise.all([
      user.get('/transactions/export'),
      bank.runJob('drop_expired_keys'),
      bank.post(user.checking, '1.00', 'Interest'),
      migrate(bank.env().DATABASE_URL),
    ]);
    await bank.untilWaiting(4);
    expect((await user.get('/transactions')).body.code).toBe('busy');
    await holder.query('commit');
    holder.release();
    expect((await patient)[0].bytes.toString()).toContain('5.00');
    expect(bank.logs.join('')).not.toContain('job failed');
  });

  test('a slow statement, an idle transaction and a full pool each end in a 503', async () => {
    const open = () => openDatabase(bank.env().DATABASE_URL, 1, boundedWaits(1000));
    const [slow, idle, full] = [open(), open(), open()];
    const pause = async (db) => {
      const [{ pid }] = (await sql`select pg_backend_pid() as pid`.execute(db)).rows;
      await expect
        .poll(() => bank.sql('select from pg_stat_activity where pid = $1', pid), { timeout: 30_000 })
        .toEqual([]);
      await sql`select`.execute(db);
    };
    const failures = await Promise.all(
      [
        sql`select pg_sleep(30)`.execute(slow),
        idle.transaction().execute(pause),
        full.connection().execute(() => sql`select`.execute(full)),
      ].map((work) => work.catch(toHttpError)),
    );
    expect(failures).toMatchObject(Array(3).fill({ status: 503 }));
    await Promise.all([slow, idle, full].map((db) => db.destroy()));
  });

  test("by default, a connection and a statement together take less than the app's 15 s", () => {
    const waits = boundedWaits(readConfig({ ...bank.env(), DATABASE_TIMEOUT_MS: '' }).DATABASE_TIMEOUT_MS);
    expect(waits.connectionTimeoutMillis + waits.statement_timeout).toBeLessThan(15_000);
  });
});

describe('a small pool', () => {
  const bank = useBank({ DATABASE_POOL_SIZE: '2' });

  test.each([
    ['slow reads', 'lock transactions'],
    ['requests to be counted', 'select from sessions where user_id = $1 for update'],
  ])("leaves others a connection, behind one customer's %s", async (_, lock) => {
    const [user, other] = [await bank.customer(), await bank.customer()];
    const holder = await bank.pool().connect();
    await holder.query('begin');
    await holder.query(lock, lock.includes('$1') ? [user.userId] : []);
    let answered = 0;
    const read = () => user.get('/transactions', { 'x-app-version': '9.0.0' }).then(() => answered++);
    const stuck = Promise.all(Array.from({ length: 10 }, read));
    await bank.untilWaiting(1);
    expect([(await other.get('/me')).status, answered]).toEqual([200, 0]);
    await holder.query('commit');
    holder.release();
    await stuck;
  });
});

describe('starting and stopping', () => {
  const bank = useBank();

  test('a job that finishes as the server stops is not left locked', async () => {
    const locked = () =>
      bank.sql('select task_identifier from graphile_worker.jobs where locked_at is not null');
    for (let round = 0; round < 3; round++)
      await bank.restart(async () => expect(await locked()).toEqual([]));
  });

  test('a failed run of a scheduled job is dropped, and a job that has tries left is kept', async () => {
    await bank.sql(
      `select graphile_worker.reschedule_jobs(array[(graphile_worker.add_job('tried', max_attempts := tries)).id],
         run_at := now() + interval '1 day', attempts := 1) from unnest('{1, 2}'::int[]) tries`,
    );
    await bank.runJob('drop_failed_runs');
    expect(
      await bank.sql("select max_attempts from graphile_worker.jobs where task_identifier = 'tried'"),
    ).toEqual([{ max_attempts: 2 }]);
  });

  test('two migrations at once both succeed', async () => {
    const url = await createDatabase('template0');
    await expect(Promise.all([migrate(url), migrate(url)])).resolves.toHaveLength(2);
  });

  test('a production server names the settings that it lacks', async () => {
    await expect(startServer({})).rejects.toThrow(/DATABASE_URL: is not set[^]*SIGNING_KEY: is not set/);
  });

  test('an import that loses its connection while it reads the account is answered, and can be repeated', async () => {
    const account = await outsideAccount(await bank.customer());
    const send = () => account.import(csvOf([['2026-10-02', '-1.00', 'Shop']]));
    const holder = await bank.pool().connect();
    await holder.query('begin; lock transactions');
    const sending = send();
    const cut = `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like '%sightings%'`;
    await expect.poll(() => bank.sql(cut), { timeout: 20_000 }).not.toEqual([]);
    await holder.query('commit').then(() => holder.release());
    expect([(await sending).status, (await send()).status]).toEqual([503, 201]);
  });
});
