import { statementFileName } from '@bank/contract/statements';
import { statementEndpoints } from '@bank/contract/wire/statements';
import type { Database } from '../../core/database/connection';
import { wholeList } from '../../core/database/paging';
import { notFound } from '../../core/errors';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { selectStatements } from './queries';

const statementsOf = (db: Database, userId: string) => selectStatements(db).where('userId', '=', userId);

export const statements: Feature = {
  routes: routes(statementEndpoints, {
    'GET /statements': async ({ db, userId, query: { accountId } }) => {
      const all = statementsOf(db, userId).orderBy('periodMonth', 'desc').orderBy('accounts.seq');
      return wholeList(await (accountId ? all.where('accountId', '=', accountId) : all).execute());
    },
    'GET /statements/:id/file': async ({ db, files, userId, params }) => {
      const { filePath, last4, periodMonth } = await statementsOf(db, userId)
        .select('last4')
        .where('statements.id', '=', params.id)
        .executeTakeFirstOrThrow(() => notFound('Statement'));
      const content = await files.read(filePath);
      if (!content) throw notFound('Statement');
      return { type: 'application/pdf', content, fileName: statementFileName(last4, periodMonth) };
    },
  }),
};
