import type { Attachment, RowTag, Transaction } from '@bank/contract/wire/transactions';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database/connection';
import { notFound } from '../../core/errors';

/** Most rows have nothing in the table, and finding that out is quicker than sorting nothing. */
const listIfAnyIn = <Item>(table: string, list: RawBuilder<unknown>) => sql<Item[]>`
  case when (select true from ${sql.raw(table)} where transaction_id = transactions.id limit 1)
    then (${list}) else '[]' end`;

/** Selects a row of `transactions` as the API shows it. */
export const rowColumns = [
  'transactions.id',
  'transactions.accountId',
  'transactions.postedAt',
  'transactions.seq',
  'transactions.amount',
  'transactions.description',
  'transactions.merchant',
  'transactions.status',
  'transactions.note',
  'transactions.noteVersion',
  'transactions.receiptText',
  'transactions.isManual',
  sql<boolean>`transactions.sightings is not null`.as('isImported'),
  'transactions.alreadyCounted',
  'transactions.isUpcoming',
  'transactions.isTransfer',
  'transactions.isOpening',
  'transactions.isReversed',
  'transactions.reversalOf',
  listIfAnyIn<RowTag>(
    'transaction_tags',
    sql`select json_agg(json_build_object('id', tags.id, 'name', name, 'color', color, 'amount', part::text)
      order by tags.search_text, name_key collate "C")
    from transaction_tags join tags on tags.id = tag_id where transaction_id = transactions.id`,
  ).as('tags'),
  sql<boolean>`(select count(shrunk_from) > 0 from transaction_tags where transaction_id = transactions.id)`.as(
    'partsShrunk',
  ),
  listIfAnyIn<Attachment>(
    'attachments',
    sql`select json_agg(json_build_object('id', id, 'transactionId', transaction_id, 'kind', kind,
      'pageCount', page_count, 'filedBy', filed_by,
      'createdAt', to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')) order by created_at)
    from attachments where transaction_id = transactions.id`,
  ).as('attachments'),
  sql<number>`(select count(*) from attachments where transaction_id = transactions.id)`.as(
    'attachmentCount',
  ),
] as const;

export function readTransaction(db: Database, userId: string, id: string): Promise<Transaction> {
  return db
    .selectFrom('transactions')
    .select(rowColumns)
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound('Transaction'));
}
