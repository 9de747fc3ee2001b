import { transactionEndpoints } from '@bank/contract/wire/transactions';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { listTransactions } from './list';
import { addManualTransaction, deleteManualTransaction, editManualTransaction } from './manual';
import { readTransaction } from './rows';

export const transactions: Feature = {
  routes: routes(transactionEndpoints, {
    'GET /transactions': ({ db, userId, query }) => listTransactions(db, userId, query),
    'GET /accounts/:id/transactions': ({ db, userId, params, query }) =>
      listTransactions(db, userId, { ...query, accountId: params.id }),
    'GET /transactions/:id': ({ db, userId, params }) => readTransaction(db, userId, params.id),
    'POST /accounts/:id/transactions': {
      create: ({ db, userId, params, body }) => addManualTransaction(db, userId, params.id, body),
      read: ({ db, userId }, id) => readTransaction(db, userId, id),
    },
    'PATCH /transactions/:id': ({ db, userId, params, body }) =>
      editManualTransaction(db, userId, params.id, body),
    'DELETE /transactions/:id': ({ db, userId, params }) => deleteManualTransaction(db, userId, params.id),
  }),
};
