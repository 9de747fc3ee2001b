import type { Tagging } from '@bank/contract/wire/tags';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { HttpError, notFound } from '../../core/errors';
import { setParts } from './parts';
import { findOrCreateTags } from './queries';

const ownTransaction = (db: Database, userId: string, id: string) =>
  db
    .selectFrom('transactions')
    .select('id')
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound('Transaction'));

const holdTag = (db: Database, userId: string, id: string) =>
  db
    .selectFrom('tags')
    .select('id')
    .where((eb) => eb.and({ id, userId }))
    .forKeyShare()
    .executeTakeFirstOrThrow(
      () => new HttpError(404, { code: 'not_found', message: 'That tag has been merged or deleted' }),
    );

/** Puts tags on a row, and sets the parts that are given. It must run in a transaction. */
export async function addTags(
  db: Database,
  userId: string,
  transactionId: string,
  taggings: Tagging[],
): Promise<string> {
  await ownTransaction(db, userId, transactionId);
  const parts = new Map<string, string | null>();
  for (const { name, tagId, amount } of taggings) {
    const tags = tagId ? [await holdTag(db, userId, tagId)] : await findOrCreateTags(db, userId, [name]);
    for (const tag of tags) {
      await sql`
        with used as (update tags set last_used_at = clock_timestamp() where id = ${tag.id})
        insert into transaction_tags (transaction_id, tag_id) values (${transactionId}, ${tag.id})
        on conflict do nothing`.execute(db);
      if (amount !== undefined) parts.set(tag.id, amount);
    }
  }
  if (parts.size > 0) await setParts(db, userId, transactionId, parts);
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
