import { depositEndpoints } from '@bank/contract/wire/deposits';
import type { Feature } from '../../core/feature';
import { voidKey } from '../../core/http/idempotency';
import { routes } from '../../core/http/routes';
import { addDeposit, listDeposits, markRejectionSeen, readDeposit, stageCheckImages } from './deposits';

export const deposits: Feature = {
  routes: routes(depositEndpoints, {
    'GET /deposits': ({ db, userId, query }) => listDeposits(db, userId, query),
    'POST /deposits': {
      stageFiles: ({ uploads }, stage) => stageCheckImages(uploads, stage),
      create: ({ db, userId, body, idempotencyKey }, { frontPath = '', backPath = '' }) =>
        addDeposit(db, userId, { ...body, frontPath, backPath, idempotencyKey }),
      read: ({ db, userId }, id) => readDeposit(db, userId, id),
    },
    'POST /deposits/void-key': async ({ db, userId, body }) => {
      const id = await voidKey(db, userId, 'POST /deposits', body.idempotencyKey);
      return { made: id === null ? null : await readDeposit(db, userId, id) };
    },
    'POST /deposits/:id/seen': ({ db, userId, params }) => markRejectionSeen(db, userId, params.id),
  }),
};
