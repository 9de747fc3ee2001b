import { totalEndpoints } from '@bank/contract/wire/totals';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { checkedMatching } from './checked-matching';
import { listPhotos } from './photos';
import { readSummary } from './summary';

export const totals: Feature = {
  routes: routes(totalEndpoints, {
    'GET /transactions/summary': async ({ db, userId, query }) =>
      readSummary(db, await checkedMatching(db, userId, query), query.breakdown ?? true),
    'GET /transactions/photos': async ({ db, userId, query }) =>
      listPhotos(db, await checkedMatching(db, userId, query), query),
  }),
};
