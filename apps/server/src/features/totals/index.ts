import { totalEndpoints } from '@bank/contract/wire/totals';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { allMatches } from '../transactions/all-matches';
import { listPhotos } from './photos';
import { readSummary } from './summary';

export const totals: Feature = {
  routes: routes(totalEndpoints, {
    'GET /transactions/summary': ({ db, userId, query }) =>
      readSummary(db, userId, query, query.breakdown ?? true),
    'GET /transactions/photos': async ({ db, userId, query }) =>
      listPhotos(db, await allMatches(db, userId, query), query),
  }),
};
