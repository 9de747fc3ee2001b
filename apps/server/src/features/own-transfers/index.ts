import { ownTransferEndpoints } from '@bank/contract/wire/own-transfers';
import { wholeList } from '../../core/database/paging';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { answerPair, describeTransfer, markTransfer } from './marks';
import { suggestTransfers } from './suggestions';

export const ownTransfers: Feature = {
  routes: routes(ownTransferEndpoints, {
    'GET /transactions/:id/transfer': ({ db, userId, params }) => describeTransfer(db, userId, params.id),
    'PATCH /transactions/:id/transfer': ({ db, userId, params, body }) =>
      markTransfer(db, userId, params.id, body.isTransfer),
    'GET /transfer-suggestions': async ({ db, userId }) => wholeList(await suggestTransfers(db, userId)),
    'PATCH /transfer-suggestions': ({ db, userId, body }) => answerPair(db, userId, body),
  }),
};
