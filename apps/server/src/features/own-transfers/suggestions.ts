import type { Day } from '@bank/contract/days';
import type { TransferPair, TransferSuggestion } from '@bank/contract/wire/own-transfers';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { rowColumns } from '../transactions/rows';

const MAX_SUGGESTIONS = 100;
const MAX_CANDIDATES = 2000;

/** Each row goes to the pair that is closest in time. */
async function latestPairs(db: Database, userId: string) {
  const { rows: closestFirst } = await sql<TransferPair & { day: Day }>`
    select from_id, to_id, day from (
      select * from transfer_candidates(${userId}, '-infinity', 'infinity') with ordinality
      order by day desc limit ${MAX_CANDIDATES}) latest
    order by ordinality`.execute(db);
  const paired = new Set<string>();
  const pairs = [];
  for (const pair of closestFirst) {
    if (paired.has(pair.fromId) || paired.has(pair.toId)) continue;
    paired.add(pair.fromId).add(pair.toId);
    pairs.push(pair);
  }
  return pairs.sort((a, b) => a.day.localeCompare(b.day)).slice(-MAX_SUGGESTIONS);
}

export async function suggestTransfers(db: Database, userId: string): Promise<TransferSuggestion[]> {
  const pairs = await latestPairs(db, userId);
  const ids = pairs.flatMap(({ fromId, toId }) => [fromId, toId]);
  if (ids.length === 0) return [];
  const found = await db.selectFrom('transactions').select(rowColumns).where('id', 'in', ids).execute();
  const rows = new Map(found.map((row) => [row.id, row]));
  return pairs.flatMap(({ fromId, toId }) => {
    const [from, to] = [rows.get(fromId), rows.get(toId)];
    return from && to ? { fromId, toId, from, to } : [];
  });
}
