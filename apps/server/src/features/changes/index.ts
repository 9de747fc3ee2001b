import { changeEndpoints } from '@bank/contract/wire/changes';
import pg from 'pg';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { sweepLog } from './log';
import { readChanges } from './read-changes';

const NOT_A_SNAPSHOT = '22P02';

export const changes: Feature = {
  routes: routes(changeEndpoints, {
    'GET /changes': ({ db, userId, query }) =>
      readChanges(db, userId, query.cursor).catch((error: unknown) => {
        if (error instanceof pg.DatabaseError && error.code === NOT_A_SNAPSHOT)
          return readChanges(db, userId);
        throw error;
      }),
  }),
  jobs: { sweep_changes: { schedule: '41 8 * * *', run: ({ db }) => sweepLog(db) } },
};
