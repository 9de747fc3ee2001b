import { TOPICS, type Topic } from '@bank/contract/changes';
import { sql, type RawBuilder } from 'kysely';
import { selectValue, type Database } from '../../core/database/connection';

const CURSOR_LIFE = sql`interval '14 days'`;

/** A cursor is a snapshot, which tells a late commit from one already seen, then its time and a checksum. */
const CURSOR = /^(\d+:\d+:[\d,]*)_(\d{1,11})_(\w+)$/;

/**
 * Sums up the user's log as a snapshot sees it. It comes out differently after a restore that lost something which
 * the cursor had seen, after a sweep, after an upgrade, which may give rows new fields, and once an account's
 * closing day has come, which no write marks.
 */
const checksum = (userId: string, snapshot: RawBuilder<unknown>) => sql`(
  select left(md5(concat_ws(' ', ${userId}::uuid, (select count(*) from schema_migrations),
    (select count(*) from accounts where user_id = ${userId} and closed_on <= bank_today()),
    sum(extract(epoch from logged_at)))), 16)
  from changes where user_id = ${userId} and pg_visible_in_snapshot(xid, ${snapshot}))`;

export const currentCursor = (db: Database, userId: string): Promise<string> =>
  selectValue(
    db,
    sql<string>`concat_ws('_', pg_current_snapshot(), extract(epoch from now())::bigint,
      ${checksum(userId, sql`pg_current_snapshot()`)})`,
  );

export interface Logged {
  topics: Topic[];
  /** The changed transactions of an account. Null when they are not known one by one. */
  idsIn: (accountId: string) => string[] | null;
}

const EVERYTHING: Logged = { topics: [...TOPICS], idsIn: () => null };

/** What was committed since the cursor. */
export async function readLog(db: Database, userId: string, cursor = ''): Promise<Logged> {
  const [, snapshotText, issuedAt, seen] = CURSOR.exec(cursor) ?? [];
  if (!seen) return EVERYTHING;
  const snapshot = sql`${snapshotText}::pg_snapshot`;
  const holds = sql<boolean>`to_timestamp(${issuedAt}) > now() - ${CURSOR_LIFE} and ${checksum(userId, snapshot)} = ${seen}`;
  if (!(await selectValue(db, holds))) return EVERYTHING;

  // A dump from another cluster brings entries from this one's future, which would be news every time.
  const { rows } = await sql<{ accountId: string | null; topics: Topic[]; ids: string[] | null }>`
    select account_id, array_agg(distinct topic) as topics,
      case when every(id is not null) then array_agg(distinct id) end as ids
    from changes left join unnest(transaction_ids) id on true
    where user_id = ${userId} and xid >= pg_snapshot_xmin(${snapshot})
      and not pg_visible_in_snapshot(xid, ${snapshot}) and pg_visible_in_snapshot(xid, pg_current_snapshot())
    group by account_id`.execute(db);
  const topics = rows.flatMap(({ accountId, topics }): Topic[] =>
    accountId ? [...topics, 'transactions'] : topics,
  );
  const byAccount = new Map(rows.map((entry) => [entry.accountId, entry]));
  return {
    topics: [...new Set(topics)],
    idsIn: (accountId) => (byAccount.get(accountId) ?? { ids: [] }).ids,
  };
}

/** A sweep starts the user's phones afresh, so it waits until there is a month of entries to remove. */
export async function sweepLog(db: Database): Promise<void> {
  const unneeded = sql`now() - ${CURSOR_LIFE} - interval '1 day'`;
  await sql`delete from changes where logged_at < ${unneeded}
    and user_id in (select user_id from changes where logged_at < ${unneeded} - interval '30 days')`.execute(
    db,
  );
}
