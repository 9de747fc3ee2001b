import { MAX_TAG_SUGGESTIONS } from '@bank/contract/tags';
import type { TagLabel } from '@bank/contract/wire/transactions';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { notFound } from '../../core/errors';
import { rowsWithKeys } from '../transactions/search-index';
import { findOrCreateTags } from './queries';

/** How many of a merchant's latest transactions have a say in the suggestions. */
const MERCHANT_ROWS = 1000;

const ownTransaction = (db: Database, userId: string, id: string) =>
  db
    .selectFrom('transactions')
    .select('description')
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound('Transaction'));

export async function addTag(
  db: Database,
  userId: string,
  transactionId: string,
  name: string,
): Promise<string> {
  await ownTransaction(db, userId, transactionId);
  for (const tag of await findOrCreateTags(db, userId, [name])) {
    await sql`
      with used as (update tags set last_used_at = clock_timestamp() where id = ${tag.id})
      insert into transaction_tags (transaction_id, tag_id) values (${transactionId}, ${tag.id})
      on conflict do nothing`.execute(db);
  }
  return transactionId;
}

export async function removeTag(
  db: Database,
  userId: string,
  transactionId: string,
  tagId: string,
): Promise<void> {
  await ownTransaction(db, userId, transactionId);
  await db
    .deleteFrom('transactionTags')
    .where((eb) => eb.and({ transactionId, tagId }))
    .execute();
}

export async function suggestTags(db: Database, userId: string, transactionId: string): Promise<TagLabel[]> {
  const { description } = await ownTransaction(db, userId, transactionId);
  const sameMerchant = rowsWithKeys([
    sql`array[search_key(${userId}, 'merchant ' || merchant_of(${description}))]`,
  ]);
  const { rows } = await sql<TagLabel>`
    with merchant as (
      select tag_id, count(*) as uses
      from (select id from ${sameMerchant} found where id <> ${transactionId}
        order by posted_at desc limit ${MERCHANT_ROWS}) latest,
        lateral (select tag_id from transaction_tags where transaction_id = latest.id offset 0) links
      group by tag_id)
    select id, name, color from tags left join merchant on tag_id = id
    where user_id = ${userId}
    order by uses desc nulls last, last_used_at desc nulls last,
      (select max(posted_at) from transaction_tags where tag_id = tags.id) desc nulls last, search_text
    limit ${MAX_TAG_SUGGESTIONS}`.execute(db);
  return rows;
}
