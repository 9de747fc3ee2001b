import { checkRoomForReceipt } from '@bank/contract/receipts';
import { id as anId, type List } from '@bank/contract/wire/common';
import type { Receipt, ReceiptCharge, ReceiptQuery } from '@bank/contract/wire/receipts';
import { sql, type Insertable } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../core/database/connection';
import { keysetPage } from '../../core/database/paging';
import type { DB } from '../../core/database/tables';
import { enforce, notFound } from '../../core/errors';
import { fileColumns } from '../attachments/files';
import { requireFreeId } from '../attachments/queries';

export const missingReceipt = () => notFound('Receipt');

/** Joined afresh, so that a candidate that has since been deleted or reversed is not offered. */
const charges = sql<ReceiptCharge[]>`(
  select coalesce(json_agg(json_build_object('id', t.id, 'accountId', t.account_id, 'postedAt', t.posted_at,
    'amount', t.amount::text, 'merchant', t.merchant) order by place), '[]')
  from unnest(case when filed_at is null then candidates else array[attachments.transaction_id] end)
    with ordinality listed(id, place)
  join transactions t using (id) where filed_at is not null or not t.is_reversed)`;

const selectReceipts = (db: Database, userId: string) =>
  db
    .selectFrom('receipts')
    .leftJoin('attachments', 'attachments.receiptId', 'receipts.id')
    .select(['receipts.id', 'state', 'merchant', 'date', 'total', 'receipts.pageCount', 'receipts.createdAt'])
    .select(['transactionId', 'filedBy', 'filedAt', charges.as('charges')])
    .where('receipts.userId', '=', userId);

const withCandidates = (row: Omit<Receipt, 'candidates'>): Receipt => ({
  ...row,
  candidates: row.state === 'filed' ? [] : row.charges.map(({ id }) => id),
});

export const readReceipt = (db: Database, userId: string, id: string): Promise<Receipt> =>
  selectReceipts(db, userId)
    .where('receipts.id', '=', id)
    .executeTakeFirstOrThrow(missingReceipt)
    .then(withCandidates);

export function listReceipts(
  db: Database,
  userId: string,
  { state, ...page }: ReceiptQuery,
): Promise<List<Receipt>> {
  const time = state?.every((wanted) => wanted === 'filed') ? 'filedAt' : 'createdAt';
  const latestFirst = {
    key: z.tuple([z.iso.datetime().startsWith('2'), anId]),
    keyOf: (receipt: Receipt): [string, string] => [receipt[time] ?? '', receipt.id],
  };
  return keysetPage(page, latestFirst, async (after, count) => {
    let query = selectReceipts(db, userId).orderBy(`receipts.${time}`, 'desc').orderBy('receipts.id', 'desc');
    if (state) query = query.where('state', 'in', state);
    if (after)
      query = query.where(sql<boolean>`(${sql.ref(`receipts.${time}`)}, receipts.id) < (${sql.join(after)})`);
    return (await query.limit(count).execute()).map(withCandidates);
  });
}

export const receiptFiles = (db: Database, userId: string, id: string) =>
  db
    .selectFrom('receipts')
    .select(fileColumns)
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirstOrThrow(missingReceipt);

export const selectUnfiled = (db: Database, userId: string) =>
  db.selectFrom('receipts').select('id').where('userId', '=', userId).where('filedAt', 'is', null);

/** `db` must be a transaction. */
export async function addReceipt(db: Database, receipt: Insertable<DB['receipts']>): Promise<string> {
  // So that parallel uploads count in turn.
  await sql`select pg_advisory_xact_lock(hashtext('receipts'), hashtext(${receipt.userId}))`.execute(db);
  enforce(checkRoomForReceipt((await selectUnfiled(db, receipt.userId).execute()).length));
  await requireFreeId(db, receipt.id);
  return (await db.insertInto('receipts').values(receipt).returning('id').executeTakeFirstOrThrow()).id;
}
