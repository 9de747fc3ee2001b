import { healthEndpoints } from '@bank/contract/wire/health';
import { sql } from 'kysely';
import type { Feature } from '../../core/feature';
import { sweepFiles } from '../../core/files/staging';
import { routes } from '../../core/http/routes';
import { serveMetrics } from './metrics';

export const upkeep: Feature = {
  routes: routes(healthEndpoints, {
    'GET /health': async ({ db }) => {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  }),
  setUp: serveMetrics,
  jobs: {
    sweep_files: { schedule: '* * * * *', run: sweepFiles },
    // The queue by itself would leave a killed server's jobs locked for four hours.
    free_abandoned_jobs: {
      schedule: '* * * * *',
      run: async ({ db }) => {
        await sql`select graphile_worker.force_unlock_workers(array(
          select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes'))`.execute(
          db,
        );
      },
    },
    // A scheduled job has one attempt, and the queue would keep each failed one for good.
    drop_failed_runs: {
      schedule: '29 * * * *',
      run: async ({ db }) => {
        await sql`select graphile_worker.complete_jobs(array(
          select id from graphile_worker.jobs where max_attempts = 1 and attempts = 1 and locked_at is null))`.execute(
          db,
        );
      },
    },
    drop_expired_keys: {
      schedule: '17 * * * *',
      run: async ({ db }) => {
        await db
          .deleteFrom('idempotencyKeys')
          .where('expiresAt', '<', sql<string>`now()`)
          .execute();
        await db
          .deleteFrom('rateCounters')
          .where('minute', '<', sql<string>`now() - interval '1 hour'`)
          .execute();
      },
    },
  },
};
