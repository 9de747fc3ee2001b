import type { Day } from '@bank/contract/days';
import { monthAfter, monthBefore } from '@bank/contract/statements';
import { sql } from 'kysely';
import pMap from 'p-map';
import { bankToday, type Database } from '../../core/database/connection';
import { fetchInBatches } from '../../core/database/cursor';
import { UsageError } from '../../core/errors';
import { withStagedFiles } from '../../core/files/staging';
import type { FileStore } from '../../core/files/store';
import { publishStatement } from './publish';
import { selectStatements } from './queries';

/** Enough to keep a core drawing while other statements wait for the database and the file store. */
const AT_ONCE = 6;

/** Each statement holds one, and staging its file takes another for a moment. */
export const PUBLISHING_CONNECTIONS = AT_ONCE + 2;

const PAGE_SIZE = 500;

/** A month, for one account or else for all at the bank. */
export interface StatementRun {
  month: Day;
  accountId?: string;
}

/** The accounts that are still owed the month's statement: those open in it, by their own days or by their rows. */
async function* unpublished(db: Database, { month, accountId }: StatementRun) {
  const ofAccount = sql<boolean>`account_id = a.id`;
  const statements = db.selectFrom('statements').select('id').where(ofAccount);
  const rows = db.selectFrom('transactions').select('id').where(ofAccount);
  const nextMonth = monthAfter(month);
  const owed = db
    .selectFrom('accounts as a')
    .select('a.id')
    .where('isExternal', '=', false)
    .$if(accountId !== undefined, (query) => query.where('a.id', '=', accountId ?? ''))
    .where((eb) => eb.not(eb.exists(statements.where('periodMonth', '=', month))))
    .where((eb) => eb('openedOn', '<', nextMonth).or(eb.exists(rows.where('postedAt', '<', nextMonth))))
    .where((eb) =>
      eb('closedOn', 'is', null)
        .or('closedOn', '>=', month)
        .or(eb.exists(rows.where('postedAt', '>=', month))),
    )
    .orderBy('a.id')
    .limit(PAGE_SIZE);
  // In pages, since a cursor would hold one snapshot for the whole run.
  let page = await owed.execute();
  for (let last = page.at(-1); last; last = page.at(-1)) {
    yield page.map(({ id }) => id);
    page = await owed.where('a.id', '>', last.id).execute();
  }
}

/** Each statement commits by itself, so a run that is interrupted carries on when repeated. */
export async function publishMonth(storage: { db: Database; files: FileStore }, run: StatementRun) {
  const { db } = storage;
  const lastEnded = monthBefore(await bankToday(db));
  if (run.month > lastEnded) throw new UsageError(`${run.month.slice(0, 7)} has not ended at the bank yet`);
  // Runs side by side first leave each other's accounts alone, and then wait for any that is unfinished.
  for (const whenBusy of ['skip', 'wait'] as const) {
    const publish = (id: string) =>
      withStagedFiles(storage, (stage) => publishStatement(db, stage, id, run.month, whenBusy));
    for await (const ids of unpublished(db, run)) await pMap(ids, publish, { concurrency: AT_ONCE });
  }
  if (run.accountId && !(await statementsOf(db, run).executeTakeFirst()))
    throw new UsageError(`That account was not open in ${run.month.slice(0, 7)}`);
}

function statementsOf(db: Database, { month, accountId }: StatementRun) {
  const all = selectStatements(db).where('periodMonth', '=', month).orderBy('accounts.seq');
  return accountId ? all.where('accountId', '=', accountId) : all;
}

/** `db` must be one connection. */
export async function* publishedStatements(db: Database, run: StatementRun) {
  for await (const page of fetchInBatches(db, statementsOf(db, run), PAGE_SIZE)) yield* page;
}
