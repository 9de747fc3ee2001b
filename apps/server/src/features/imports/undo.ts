import type { UndoEffect } from '@bank/contract/wire/imports';
import { sql } from 'kysely';
import { inTransaction, type Database } from '../../core/database/connection';
import { balanceInForce, lockWholeAccount } from '../accounts/outside-accounts';
import { readImport } from './queries';
import { inBatches, resighted, saveResighted, selectHeldRows } from './sightings';

/** The rows that no other import of the same layout holds. Undo takes that layout's sighting from them. */
const releasedBy = (importId: string) => sql<{ id: string }>`
  select unnest(transaction_ids) as id from imports where id = ${importId}
  except
  select unnest(other.transaction_ids) from imports other join imports undone using (account_id, layout)
  where undone.id = ${importId} and other.id <> undone.id
    and other.first_day <= undone.last_day and other.last_day >= undone.first_day`;

const hasNoOtherSource = sql<boolean>`jsonb_array_length(sightings) = 1`;

const carriesUserWork = sql<boolean>`note is not null
  or exists (select from transaction_tags where transaction_id = transactions.id)
  or exists (select from attachments where transaction_id = transactions.id)
  or not sightings -> 0 @> jsonb_build_object('day', posted_at, 'amount', amount * 100, 'description', description)`;

export const undoEffect = (db: Database, importId: string): Promise<UndoEffect> =>
  db
    .selectFrom('transactions')
    .select(sql<number>`count(*)`.as('removes'))
    .select(sql<number>`count(*) filter (where ${carriesUserWork})`.as('withUserWork'))
    .where(sql<boolean>`id in (${releasedBy(importId)})`)
    .where(hasNoOtherSource)
    .executeTakeFirstOrThrow();

export function undoImport(db: Database, userId: string, id: string): Promise<void> {
  return inTransaction(db, async (db) => {
    const { accountId, layout } = await readImport(db, userId, id);
    await lockWholeAccount(db, userId, accountId);
    const released = (await releasedBy(id).execute(db)).rows.map((row) => row.id);
    const batches = [...inBatches(released)].map((ids) => sql<boolean>`id = any(${ids})`);
    for (const inBatch of batches)
      await db.deleteFrom('transactions').where(inBatch).where(hasNoOtherSource).execute();
    // Its balance goes with it, and the one before comes back into force.
    await db.deleteFrom('imports').where('id', '=', id).execute();

    const balance = await balanceInForce(db, accountId);
    for (const inBatch of batches) {
      const kept = await selectHeldRows(db, accountId).where(inBatch).execute();
      const restored = kept.map((row) => {
        const others = row.sightings?.filter((sighting) => sighting.layout !== layout) ?? [];
        return resighted(row, others, balance);
      });
      await saveResighted(db, restored);
    }
  });
}
