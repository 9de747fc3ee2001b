import { accountEndpoints } from '@bank/contract/wire/accounts';
import { wholeList } from '../../core/database/paging';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { closeDueAccounts } from './bank-accounts';
import { addOutsideAccount, deleteOutsideAccount, editOutsideAccount } from './outside-accounts';
import { readAccount, readNumbers, selectAccounts } from './queries';
import { countDueRows } from './upcoming-rows';

export const accounts: Feature = {
  routes: routes(accountEndpoints, {
    'GET /accounts': async ({ db, userId }) => wholeList(await selectAccounts(db, userId).execute()),
    'GET /accounts/:id/numbers': ({ db, dataKey, userId, params }) =>
      readNumbers(db, dataKey, userId, params.id),
    'POST /accounts': {
      create: ({ db, userId, body }) => addOutsideAccount(db, userId, body),
      read: ({ db, userId }, id) => readAccount(db, userId, id),
    },
    'PATCH /accounts/:id': ({ db, userId, params, body }) => editOutsideAccount(db, userId, params.id, body),
    'DELETE /accounts/:id': ({ db, userId, params }) => deleteOutsideAccount(db, userId, params.id),
  }),
  jobs: {
    close_due_accounts: { schedule: '0 * * * *', run: closeDueAccounts },
    count_due_rows: { schedule: '* * * * *', run: countDueRows },
  },
};
