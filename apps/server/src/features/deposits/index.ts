import { depositEndpoints } from '@bank/contract/wire/deposits';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { addDeposit, listDeposits, readDeposit, stageCheckImages } from './deposits';

export const deposits: Feature = {
  routes: routes(depositEndpoints, {
    'GET /deposits': ({ db, userId, query }) => listDeposits(db, userId, query),
    'POST /deposits': {
      stageFiles: ({ uploads }, stage) => stageCheckImages(uploads, stage),
      create: ({ db, userId, body, idempotencyKey }, { frontPath = '', backPath = '' }) =>
        addDeposit(db, userId, { ...body, frontPath, backPath, idempotencyKey }),
      read: ({ db, userId }, id) => readDeposit(db, userId, id),
    },
  }),
};
