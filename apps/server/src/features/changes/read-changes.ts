import { recentRowsPerAccount } from '@bank/contract/changes';
import type { Changes } from '@bank/contract/wire/changes';
import { sql } from 'kysely';
import { selectValue, type Database } from '../../core/database/connection';
import type { Transactions } from '../../core/database/tables';
import { selectAccounts } from '../accounts/queries';
import { listTags } from '../tags/queries';
import { rowColumns } from '../transactions/rows';
import { currentCursor, readLog, type Logged } from './log';

/** The latest rows of each account, and where they end. */
async function latestRows(db: Database, accountIds: string[], count: number) {
  if (accountIds.length === 0) return { rows: [], replaced: [] };
  // The planner cannot read this limit, so it walks the index even where its statistics are stale.
  const found = await db
    .selectFrom(
      sql<Transactions & { place: number }>`(
        select latest.* from unnest(${accountIds}::uuid[]) account, lateral (
          select *, row_number() over (order by posted_at desc, seq desc) as place from transactions
          where account_id = account order by posted_at desc, seq desc limit (select ${count + 1}::int)) latest)`.as(
        'transactions',
      ),
    )
    .select([...rowColumns, 'place'])
    .execute();
  const leftOut = new Map(found.filter(({ place }) => place > count).map((row) => [row.accountId, row]));
  return {
    rows: found.filter(({ place }) => place <= count),
    replaced: accountIds.map((accountId) => ({ accountId, firstLeftOut: leftOut.get(accountId) ?? null })),
  };
}

async function namedRows(db: Database, userId: string, ids: string[]) {
  if (ids.length === 0) return { rows: [], deletedIds: [] };
  const rows = await db
    .selectFrom('transactions')
    .select(rowColumns)
    .where('userId', '=', userId)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
  const present = new Set(rows.map(({ id }) => id));
  return { rows, deletedIds: ids.filter((id) => !present.has(id)) };
}

/** However much changed in an account, it sends no more rows than a new phone would get. */
async function changedRows(db: Database, userId: string, { topics, idsIn }: Logged) {
  const accounts = topics.includes('transactions')
    ? await db.selectFrom('accounts').select('id').where('userId', '=', userId).execute()
    : [];
  const count = recentRowsPerAccount(accounts.length);
  const accountIds: string[] = [];
  const rowIds: string[] = [];
  for (const { id } of accounts) {
    const ids = idsIn(id);
    if (ids && ids.length <= count) rowIds.push(...ids);
    else accountIds.push(id);
  }
  const named = await namedRows(db, userId, rowIds);
  const latest = await latestRows(db, accountIds, count);
  return {
    transactions: [...named.rows, ...latest.rows],
    deletedIds: named.deletedIds,
    replaced: latest.replaced,
  };
}

/** All of it is read in one snapshot, so balances agree with rows. */
export const readChanges = (pool: Database, userId: string, cursor?: string): Promise<Changes> =>
  pool
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => {
      const logged = await readLog(db, userId, cursor);
      const changed = logged.topics;
      return {
        cursor: await currentCursor(db, userId),
        changed,
        accounts: changed.includes('accounts') ? await selectAccounts(db, userId).execute() : undefined,
        tags: changed.includes('tags') ? await listTags(db, userId) : undefined,
        ...(await changedRows(db, userId, logged)),
        lastSeq: await selectValue(db, sql<number>`(select last_value from transactions_seq_seq)`),
      };
    });
