import { createHash, randomUUID } from 'node:crypto';
import { checkAddedNotRemoved, checkBulkTags } from '@bank/contract/bulk-tags';
import type { BulkTagRequest, TagChange } from '@bank/contract/wire/bulk-tags';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { enforce, HttpError, notFound } from '../../core/errors';
import { findOrCreateTags } from '../tags/queries';
import { partUnder } from '../totals/counted';
import { allMatches } from '../transactions/all-matches';
import { applyChange, findChange, inTurn } from './changes';

const among = (ids: string[]) => sql<boolean>`id = any(${ids}::uuid[])`;

/** Holds the rows until the change commits. One that is missing, or someone else's, refuses it all. */
async function holdOwn(
  db: Database,
  userId: string,
  table: 'tags' | 'transactions',
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const held = await db
    .selectFrom(table)
    .select('id')
    .where('userId', '=', userId)
    .where(among(ids))
    .forKeyShare()
    .execute();
  if (held.length < new Set(ids).size) throw notFound(table === 'tags' ? 'Tag' : 'Transaction');
}

/** The same for a repeat under one idempotency key, which then finds the first change. */
const idOfRequest = (key: string, request: BulkTagRequest) =>
  createHash('sha256')
    .update(JSON.stringify([key, request]))
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');

export function changeTags(
  db: Database,
  userId: string,
  request: BulkTagRequest,
  key?: string,
): Promise<TagChange> {
  enforce(checkBulkTags(request));
  const {
    transactionIds = [],
    filter,
    exceptIds = [],
    maxSeq = Number.MAX_SAFE_INTEGER,
    add = [],
    remove = [],
    undoId = key === undefined ? randomUUID() : idOfRequest(key, request),
  } = request;
  return inTurn(db, userId, async (db) => {
    const earlier = await findChange(db, userId, undoId);
    if (earlier) return earlier;
    await holdOwn(db, userId, 'transactions', transactionIds);
    await holdOwn(db, userId, 'tags', remove);
    const added = await findOrCreateTags(db, userId, add);
    enforce(checkAddedNotRemoved(added, remove));
    const addedIds = added.map(({ id }) => id);
    await sql`update tags set last_used_at = clock_timestamp() where ${among(addedIds)}`.execute(db);

    const chosen = filter ? await allMatches(db, userId, filter) : among(transactionIds);
    // Tagging a list of untagged spending takes only what it showed of a split row.
    const part = filter?.untagged && added.length === 1 ? partUnder(userId, filter) : undefined;
    return applyChange(
      db,
      userId,
      undoId,
      sql`select transactions.id as transaction_id, account_id, posted_at, seq, tag_id,
          ${part ?? null}::numeric as part, tag_id = any(${addedIds}::uuid[]) as added
        from transactions, unnest(${[...addedIds, ...new Set(remove)]}::uuid[]) tag_id
        where ${chosen} and not ${among(exceptIds)} and seq <= ${maxSeq}`,
    );
  });
}

/** The undo is a change of its own, so undoing that redoes the first. A repeat gets the first answer. */
export function undoChange(db: Database, userId: string, id: string): Promise<TagChange> {
  return inTurn(db, userId, async (db) => {
    const change = await findChange(db, userId, id);
    if (!change)
      throw new HttpError(404, { code: 'not_found', message: 'That change can no longer be undone' });
    if (change.undoneBy)
      return (await findChange(db, userId, change.undoneBy)) ?? { changed: 0, undoId: change.undoneBy };

    const undo = await applyChange(
      db,
      userId,
      randomUUID(),
      // The join leaves out manual transactions that were deleted since.
      sql`with noted as (select * from tag_change_parts where user_id = ${userId} and change_id = ${id})
        select transaction_id, account_id, posted_at, seq, tag_id, part, not added as added
        from (select unnest(transaction_ids) as transaction_id, tag_id, added from noted) links
        left join (select key::uuid as transaction_id, tag_id, value::numeric as part from noted, jsonb_each(amounts)) parts
          using (transaction_id, tag_id)
        join transactions on transactions.id = transaction_id`,
    );
    await db
      .updateTable('tagChanges')
      .set({ undoneBy: undo.undoId })
      .where((eb) => eb.and({ id, userId }))
      .execute();
    return undo;
  });
}
