import { day, id, type List, type PageQuery } from '@bank/contract/wire/common';
import type { ListedPhoto } from '@bank/contract/wire/totals';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../core/database/connection';
import { keysetPage } from '../../core/database/paging';

const PLACE = sql`(transactions.posted_at, transactions.seq, attachments.id)`;

const newestFirst = {
  key: z.tuple([day, z.int(), id]),
  keyOf: (photo: ListedPhoto & { seq: number }): [string, number, string] => [
    photo.postedAt,
    photo.seq,
    photo.id,
  ],
};

export function listPhotos(
  db: Database,
  matches: RawBuilder<boolean>,
  page: PageQuery,
): Promise<List<ListedPhoto>> {
  return keysetPage(page, newestFirst, (after, count) =>
    db
      .selectFrom('transactions')
      .innerJoin('attachments', 'attachments.transactionId', 'transactions.id')
      .select(['attachments.id', 'transactionId', 'kind', 'attachments.createdAt', 'description', 'amount'])
      .select(['transactions.postedAt', 'transactions.seq'])
      .where(matches)
      .where(after ? sql<boolean>`${PLACE} < (${sql.join(after)})` : sql.lit(true))
      .orderBy('transactions.postedAt', 'desc')
      .orderBy('transactions.seq', 'desc')
      .orderBy('attachments.id', 'desc')
      .limit(count)
      .execute(),
  );
}
