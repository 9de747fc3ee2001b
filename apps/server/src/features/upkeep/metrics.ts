import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { boundedWaits, openDatabase, poolOf, type Database } from '../../core/database/connection';
import type { Services } from '../../core/services';

/** Shorter than the 10 s that Prometheus waits. */
const READING_TIMEOUT_MS = 4000;

/** What the database says, so the same on every server. Columns other than `value` are labels. */
const READINGS = [
  {
    name: 'bank_job_lag_seconds',
    help: 'How long the oldest job that is due has waited',
    query: sql`select coalesce(extract(epoch from now() - min(run_at)), 0) as value from graphile_worker.jobs
      where run_at <= now() and locked_at is null and attempts < max_attempts`,
  },
  {
    name: 'bank_pushes_failed',
    help: 'Push deliveries that were given up on',
    query: sql`select count(*) as value from push_deliveries where state = 'failed'`,
  },
  {
    name: 'bank_pushes_retrying',
    help: 'Push deliveries that wait for another try',
    query: sql`select count(*) as value from push_deliveries where state = 'pending' and attempts > 0`,
  },
  {
    name: 'bank_feed_age_seconds',
    help: "Time since each kind of the core's file was last loaded",
    labelNames: ['kind'],
    query: sql`select kind, extract(epoch from bank_now() - finished_at) as value from feed_runs`,
  },
];

function countRequests(app: FastifyInstance, registers: Registry[]): void {
  const requests = new Counter({
    name: 'bank_http_requests_total',
    help: 'Requests answered',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  const durations = new Histogram({
    name: 'bank_http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route'],
    registers,
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    // The pattern, never the path, which holds ids and whatever a caller makes up.
    const route = routeOptions.url ?? 'unknown';
    requests.inc({ method, route, status: statusCode });
    durations.observe({ method, route }, elapsedTime / 1000);
    done();
  });
}

function watchPools(pools: Record<string, Database>, registers: Registry[]): void {
  new Gauge({
    name: 'bank_database_pool_connections',
    help: 'Connections that are busy or idle, and callers waiting for one',
    labelNames: ['pool', 'state'],
    registers,
    collect() {
      for (const [pool, db] of Object.entries(pools)) {
        const { totalCount = 0, idleCount = 0, waitingCount = 0 } = poolOf(db) ?? {};
        this.set({ pool, state: 'busy' }, totalCount - idleCount);
        this.set({ pool, state: 'idle' }, idleCount);
        this.set({ pool, state: 'waiting' }, waitingCount);
      }
    },
  });
}

/** A new registry each time, so that a reading which fails is absent, never stale. */
async function readDatabase(db: Database): Promise<Registry> {
  const registry = new Registry();
  const up = new Gauge({
    name: 'bank_database_up',
    help: 'Whether the database answered',
    registers: [registry],
  });
  try {
    for (const { query, ...description } of READINGS) {
      const { rows } = await query.$castTo<{ value: string }>().execute(db);
      const gauge = new Gauge({ ...description, registers: [registry] });
      for (const { value, ...labels } of rows) gauge.set(labels, Number(value));
    }
    up.set(1);
  } catch {
    up.set(0);
  }
  return registry;
}

/** Serves `/metrics` on its own port, which the bank's proxy does not publish. */
export async function serveMetrics(app: FastifyInstance, { config, db, patientDb }: Services): Promise<void> {
  if (config.METRICS_PORT === undefined) return;
  const register = new Registry();
  collectDefaultMetrics({ register });
  countRequests(app, [register]);
  watchPools({ requests: db, jobs: patientDb }, [register]);

  // Its own connection, so that a full pool can be seen.
  const readingsDb = openDatabase(config.DATABASE_URL, 1, boundedWaits(READING_TIMEOUT_MS));
  const listener = Fastify().get('/metrics', async (_request, reply) => {
    const all = Registry.merge([register, await readDatabase(readingsDb)]);
    return reply.type(all.contentType).send(await all.metrics());
  });
  app.addHook('onClose', async () => {
    await listener.close();
    await readingsDb.destroy();
  });
  await listener.listen({ host: config.METRICS_HOST, port: config.METRICS_PORT });
}
