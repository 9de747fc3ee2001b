import { merchantEndpoints } from '@bank/contract/wire/merchants';
import { wholeList } from '../../core/database/paging';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { listUntaggedMerchants, tagMerchant } from './untagged';

export const merchants: Feature = {
  routes: routes(merchantEndpoints, {
    'GET /merchants/untagged': async ({ db, userId, query }) =>
      wholeList(await listUntaggedMerchants(db, userId, query)),
    'POST /merchants/tag': ({ db, userId, body, idempotencyKey }) =>
      tagMerchant(db, userId, body, idempotencyKey),
  }),
};
