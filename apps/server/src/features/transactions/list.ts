import { day, type List, type PageQuery } from '@bank/contract/wire/common';
import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../core/database/connection';
import { keysetPage } from '../../core/database/paging';
import { readAccount } from '../accounts/queries';
import { matching } from './matching';
import { rowColumns } from './rows';

const newestFirst = {
  key: z.tuple([day, z.int()]),
  keyOf: (row: Transaction & { seq: number }): [string, number] => [row.postedAt, row.seq],
};

export async function listTransactions(
  db: Database,
  userId: string,
  query: TransactionFilter & PageQuery,
): Promise<List<Transaction>> {
  const page = await keysetPage(query, newestFirst, (after, count) =>
    db
      .selectFrom('transactions')
      .select([...rowColumns, 'seq'])
      .where(matching(userId, query))
      .where(after ? sql<boolean>`(posted_at, seq) < (${after[0]}, ${after[1]})` : sql.lit(true))
      .orderBy('postedAt', 'desc')
      .orderBy('seq', 'desc')
      .limit(count)
      .execute(),
  );
  // Any row proves that the account is the user's, so only an empty page needs the look-up.
  if (page.items.length === 0 && query.accountId) await readAccount(db, userId, query.accountId);
  return page;
}
