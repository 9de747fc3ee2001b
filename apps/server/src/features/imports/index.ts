import { importEndpoints } from '@bank/contract/wire/imports';
import { bankToday } from '../../core/database/connection';
import { wholeList } from '../../core/database/paging';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { fairTurns } from '../../core/http/turns';
import { asOutsideAccount } from '../accounts/outside-accounts';
import { readAccount } from '../accounts/queries';
import { addImport, readForAccount, requireAnswers } from './imports';
import { previewImport } from './preview';
import { listImports, readImport } from './queries';
import { undoEffect, undoImport } from './undo';

/** A file of 20 MB takes ten times that while it is read. */
const readingTurn = fairTurns({ eachCaller: 1, inAll: 4, patienceMs: 60_000 });

export const imports: Feature = {
  routes: routes(importEndpoints, {
    'POST /imports/preview': ({ db, userId, uploads, body }) =>
      readingTurn(userId, () => previewImport(db, userId, uploads.file, body)),
    'POST /accounts/:id/imports': async ({ db, userId, params, uploads, body }) => {
      const account = asOutsideAccount(await readAccount(db, userId, params.id));
      const statement = await readingTurn(userId, () =>
        readForAccount(db, account, uploads.file, body.choices),
      );
      requireAnswers(statement);
      return {
        create: ({ db }) => addImport(db, userId, account.id, statement, body.fileName),
        read: ({ db }, id) => readImport(db, userId, id),
      };
    },
    'GET /accounts/:id/imports': ({ db, userId, params, query }) => listImports(db, userId, params.id, query),
    'GET /imports/samples': async ({ db, sampleStatement }) =>
      wholeList(sampleStatement ? [sampleStatement(await bankToday(db))] : []),
    'GET /imports/:id': async ({ db, userId, params }) => ({
      ...(await readImport(db, userId, params.id)),
      ...(await undoEffect(db, params.id)),
    }),
    'DELETE /imports/:id': ({ db, userId, params }) => undoImport(db, userId, params.id),
  }),
};
