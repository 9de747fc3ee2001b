import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { notFound } from '../../core/errors';
import { findOrCreateTags } from './queries';

const ownTransaction = (db: Database, userId: string, id: string) =>
  db
    .selectFrom('transactions')
    .select('id')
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
