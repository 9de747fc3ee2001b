import { healthEndpoints } from '@bank/contract/wire/health';
import { sql } from 'kysely';
import type { Feature } from '../../core/feature';
import { sweepFiles } from '../../core/files/staging';
import { routes } from '../../core/http/routes';

export const upkeep: Feature = {
  routes: routes(healthEndpoints, {
    'GET /health': async ({ db }) => {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  }),
  jobs: {
    sweep_files: { schedule: '* * * * *', run: sweepFiles },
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
