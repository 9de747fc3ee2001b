import { payeeEndpoints } from '@bank/contract/wire/payees';
import { wholeList } from '../../core/database/paging';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { addPayee, deletePayee, editPayee, listPayees, readPayee } from './payees';

export const payees: Feature = {
  routes: routes(payeeEndpoints, {
    'GET /payees': async ({ db, userId }) => wholeList(await listPayees(db, userId)),
    'POST /payees': {
      create: ({ db, userId, body }) => addPayee(db, userId, body),
      read: ({ db, userId }, id) => readPayee(db, userId, id),
    },
    'PATCH /payees/:id': ({ db, userId, params, body }) => editPayee(db, userId, params.id, body),
    'DELETE /payees/:id': ({ db, userId, params }) => deletePayee(db, userId, params.id),
  }),
};
