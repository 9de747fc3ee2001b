import type { PageQuery } from '@bank/contract/wire/common';
import type { PastImport } from '@bank/contract/wire/imports';
import { z } from 'zod';
import type { Database } from '../../core/database/connection';
import { keysetPage } from '../../core/database/paging';
import { notFound } from '../../core/errors';
import { readAccount } from '../accounts/queries';

const selectImports = (db: Database, userId: string) =>
  db
    .selectFrom('imports')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select([
      'imports.id',
      'imports.seq',
      'accountId',
      'fileName',
      'added',
      'duplicates',
      'imports.createdAt',
    ])
    .select(['firstDay as from', 'lastDay as to'])
    .where('userId', '=', userId);

export const readImport = (db: Database, userId: string, id: string) =>
  selectImports(db, userId)
    .select('layout')
    .where('imports.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Import'));

const newestFirst = { key: z.int(), keyOf: (row: PastImport & { seq: number }) => row.seq };

export async function listImports(db: Database, userId: string, accountId: string, page: PageQuery) {
  await readAccount(db, userId, accountId);
  return keysetPage(page, newestFirst, (after, count) =>
    selectImports(db, userId)
      .where('accountId', '=', accountId)
      .where('imports.seq', '<', after ?? Number.MAX_SAFE_INTEGER)
      .orderBy('imports.seq', 'desc')
      .limit(count)
      .execute(),
  );
}
