import type { TagChange } from '@bank/contract/wire/bulk-tags';
import { sql, type RawBuilder } from 'kysely';
import { inTransaction, type Database } from '../../core/database/connection';

/** These writes grow with the history, so a request's usual limit would cut them short. */
const STATEMENT_TIMEOUT = '2min';

/** Runs one user's large tag writes in turn. Side by side, they would take their rows' locks in any order. */
export function inTurn<Result>(
  db: Database,
  userId: string,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, async (db) => {
    await sql`select pg_advisory_xact_lock(hashtextextended('bulk tags ' || ${userId}, 0)),
      set_config('statement_timeout', ${STATEMENT_TIMEOUT}, true)`.execute(db);
    return work(db);
  });
}

export const findChange = (db: Database, userId: string, id: string) =>
  db
    .selectFrom('tagChanges')
    .select(['id as undoId', 'changed', 'undoneBy'])
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirst();

/**
 * Makes a change and notes what it did. `wanted` selects `(transaction_id, tag_id, part, added)` and the row's
 * place. It is read once, so a filter on tags does not see the change's own effect.
 */
export async function applyChange(
  db: Database,
  userId: string,
  id: string,
  wanted: RawBuilder<unknown>,
): Promise<TagChange> {
  const { rows } = await sql<{ changed: number }>`
    with wanted as materialized (${wanted} for key share of transactions),
    came as (
      insert into transaction_tags (transaction_id, tag_id, part, account_id, posted_at, seq)
      select transaction_id, tag_id, part, account_id, posted_at, seq from wanted where added
      on conflict do nothing returning transaction_id, tag_id, part, true as added),
    went as (
      -- "is true" keeps the join off the tag index, which a planner that has not seen a new tag takes for empty.
      delete from transaction_tags link using wanted
      where not added and link.transaction_id = wanted.transaction_id and (link.tag_id = wanted.tag_id) is true
      returning link.transaction_id, link.tag_id, coalesce(link.shrunk_from, link.part), false),
    done as (table came union all table went),
    parts as (
      insert into tag_change_parts (user_id, change_id, tag_id, added, transaction_ids, amounts)
      select ${userId}::uuid, ${id}::uuid, tag_id, added, array_agg(transaction_id),
        jsonb_object_agg(transaction_id, part) filter (where part is not null)
      from done group by tag_id, added)
    insert into tag_changes (user_id, id, changed)
    select ${userId}::uuid, ${id}::uuid, count(distinct transaction_id) from done
    returning changed`.execute(db);
  return { changed: rows[0]?.changed ?? 0, undoId: id };
}
