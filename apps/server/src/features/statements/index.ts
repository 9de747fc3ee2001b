import { STATEMENTS_PAGE_SIZE } from '@bank/contract/limits';
import { statementFileName } from '@bank/contract/statements';
import { day } from '@bank/contract/wire/common';
import { statementEndpoints, type Statement } from '@bank/contract/wire/statements';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../core/database/connection';
import { keysetPage } from '../../core/database/paging';
import { notFound } from '../../core/errors';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { selectStatements } from './queries';

const statementsOf = (db: Database, userId: string) => selectStatements(db).where('userId', '=', userId);

const BY_MONTH = {
  key: z.tuple([day, z.int()]),
  keyOf: ({ periodMonth, seq }: Statement & { seq: number }): [string, number] => [periodMonth, seq],
};

export const statements: Feature = {
  routes: routes(statementEndpoints, {
    'GET /statements': ({ db, userId, query: { accountId, ...page } }) =>
      keysetPage({ limit: STATEMENTS_PAGE_SIZE, ...page }, BY_MONTH, (after, count) => {
        let found = statementsOf(db, userId).select('accounts.seq');
        if (accountId) found = found.where('accountId', '=', accountId);
        if (after)
          found = found.where(sql<boolean>`(period_month, -accounts.seq) < (${after[0]}, ${-after[1]})`);
        return found.orderBy('periodMonth', 'desc').orderBy('accounts.seq').limit(count).execute();
      }),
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
