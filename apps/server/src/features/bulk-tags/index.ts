import { bulkTagEndpoints } from '@bank/contract/wire/bulk-tags';
import { sql } from 'kysely';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { changeTags, undoChange } from './bulk-tags';

export const bulkTags: Feature = {
  routes: routes(bulkTagEndpoints, {
    'POST /transactions/bulk-tags': ({ db, userId, body, idempotencyKey }) =>
      changeTags(db, userId, body, idempotencyKey),
    'POST /undo/:undoId': ({ db, userId, params }) => undoChange(db, userId, params.undoId),
  }),
  jobs: {
    drop_old_tag_changes: {
      schedule: '23 * * * *',
      run: async ({ db }) => {
        await db
          .deleteFrom('tagChanges')
          .where('createdAt', '<', sql<string>`now() - interval '7 days'`)
          .execute();
      },
    },
  },
};
