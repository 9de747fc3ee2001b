import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { freePort } from '../src/sandbox/postgres/cluster';
import { startServer } from '../src/server';
import { useBank } from './support/bank';
import { httpClient } from './support/http';

const bank = useBank();
let server, port;
beforeAll(async () => {
  port = await freePort();
  const settings = { METRICS_PORT: String(port), DATABASE_POOL_SIZE: '2', LOG_LEVEL: 'silent' };
  server = await startServer({ ...bank.env(), ...settings });
});
afterAll(() => server.stop());

const clientOf = ({ accessToken }) =>
  httpClient(() => server.url, { authorization: `Bearer ${accessToken}` });

async function scrape() {
  const text = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  return Object.fromEntries(
    [...text.matchAll(/^(bank_.*) (\S+)$/gm)].map(([, name, value]) => [name, Number(value)]),
  );
}

test('requests are counted and timed by route, with no id or made-up path, and only on the metrics port', async () => {
  const [client, id] = [clientOf(await bank.customer()), randomUUID()];
  for (const path of ['/accounts', '/accounts', `/transactions/${id}`, `/${id}`]) await client.get(path);
  expect((await client.get('/metrics')).status).toBe(404);
  await expect.poll(scrape).toMatchObject({
    'bank_http_requests_total{method="GET",route="/accounts",status="200"}': 2,
    'bank_http_requests_total{method="GET",route="/transactions/:id",status="404"}': 1,
    'bank_http_requests_total{method="GET",route="unknown",status="404"}': 2,
    'bank_http_request_duration_seconds_count{method="GET",route="/accounts"}': 2,
  });
  expect(Object.keys(await scrape()).join()).not.toContain(id);
});

test('a full pool can be seen while it is full', async () => {
  const users = await Promise.all([1, 2, 3].map(() => bank.customer()));
  const holder = await bank.pool().connect();
  await holder.query('begin; lock sessions');
  const stuck = Promise.all(users.map((user) => clientOf(user).get('/me')));
  await expect.poll(scrape, { timeout: 30_000 }).toMatchObject({
    'bank_database_pool_connections{pool="requests",state="busy"}': 2,
    'bank_database_pool_connections{pool="requests",state="waiting"}': 1,
    bank_database_up: 1,
  });
  await holder.query('commit');
  holder.release();
  await stuck;
});

test('a waiting job, a failed push and a late feed show', async () => {
  const { userId } = await bank.customer();
  await bank.setNow('2027-01-04T10:00:00Z');
  await bank.sql("insert into feed_runs (kind, finished_at) values ('transactions', '2027-01-04T08:00:00Z')");
  await bank.sql(
    `with push as (insert into pushes (user_id, alert_id, account_id, title, body) values ($1, $1, $1, '', '') returning id)
     insert into push_deliveries (push_id, session_id, platform, state)
     select id, gen_random_uuid(), 'ios', state from push, unnest('{failed, sent}'::text[]) state`,
    userId,
  );
  await bank.sql("select graphile_worker.add_job('unclaimed', run_at := now() - interval '1 hour')");
  const metrics = await scrape();
  expect(metrics).toMatchObject({
    bank_pushes_failed: 1,
    'bank_feed_age_seconds{kind="transactions"}': 7200,
  });
  expect(metrics.bank_job_lag_seconds).toBeGreaterThanOrEqual(3600);
});

test('a reading that fails is left out, and the rest are still served', async () => {
  await bank.sql('alter table feed_runs rename to away');
  const metrics = await scrape();
  expect(metrics.bank_database_up).toBe(0);
  expect(Object.keys(metrics).join()).toContain('bank_database_pool_connections');
  expect(Object.keys(metrics).join()).not.toContain('bank_feed_age_seconds');
});
