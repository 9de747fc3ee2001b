import { sql, type RawBuilder } from 'kysely';
import pMap from 'p-map';
import type { Database } from '../../core/database/connection';
import { fetchInBatches } from '../../core/database/cursor';
import { UsageError } from '../../core/errors';
import { BadLine } from '../../core/reading/text';
import { snakeCase, type Columns, type FeedFile } from './columns';
import { readLines, type Problem } from './read-lines';

/** A file is checked whole in the temporary table `staged`, which takes no memory here and goes with its connection. */
export interface Desk {
  /** One connection. */
  db: Database;
  file: FeedFile;
  /** Tells the operator, apart from the result. */
  say: (notice: string) => void;
  /** May be dropped when the last was a moment ago. */
  showProgress: (progress: string) => void;
}

/** Selects the `line` and the cause of each bad line in `staged`. */
export type Check = RawBuilder<unknown>;

const PROBLEMS_AT_ONCE = 1000;

async function noteProblems(db: Database, problems: Problem[]): Promise<void> {
  if (problems.length === 0) return;
  const causes = problems.map(({ cause }) => cause.replaceAll('\0', ' '));
  const lines = problems.map(({ line }) => line);
  await sql`insert into problems select * from unnest(${lines}::int[], ${causes}::text[])`.execute(db);
}

/** Reads the file into `staged`, and returns how many lines that holds. */
export async function stage({ db, file, say, showProgress }: Desk, layout: Columns): Promise<number> {
  const names = ['line', ...Object.keys(layout).map(snakeCase)];
  const types = ['int', ...Object.values(layout).map(({ sqlType }) => sqlType)];
  const definitions = types.map(
    (type, place) => `${names[place]} ${type.replace('text', 'text collate "C"')}`,
  );
  await sql`
    set work_mem = '64MB';
    set cursor_tuple_fraction = 1;
    create temporary table problems (line int, cause text);
    create temporary table staged (${sql.raw(definitions.join())})`.execute(db);

  let count = 0;
  const cells = sql.raw(types.map((type, place) => `(value ->> ${place})::${type}`).join());
  const insert = async ({ lines, problems }: { lines: unknown[][]; problems: Problem[] }) => {
    const batch = JSON.stringify(lines);
    await sql`insert into staged select ${cells} from jsonb_array_elements(${batch})`.execute(db);
    await noteProblems(db, problems);
    count += lines.length;
    showProgress(`Read ${count} lines`);
  };
  try {
    // One batch is read while the one before it is stored.
    await pMap(readLines(file, layout, say), insert, { concurrency: 2 });
  } catch (error) {
    if (!(error instanceof BadLine)) throw error;
    await noteProblems(db, [{ line: error.line, cause: error.message }]);
  }
  await sql`set default_statistics_target = 10; analyze staged`.execute(db);
  return count;
}

/** Names each line that could not be read or that fails a check, and then throws. */
export async function refuseBadLines({ db, say }: Desk, checks: Check[]): Promise<void> {
  for (const check of checks) await sql`insert into problems ${check}`.execute(db);
  const byLine = sql<Problem>`select line, string_agg(distinct cause, '; ') as cause from problems group by line order by line`;
  let count = 0;
  for await (const problems of fetchInBatches(db, byLine, PROBLEMS_AT_ONCE)) {
    for (const { line, cause } of problems) say(`line ${line}: ${cause}`);
    count += problems.length;
  }
  if (count > 0)
    throw new UsageError(
      `The file has ${count} bad ${count === 1 ? 'line' : 'lines'}, so nothing was changed`,
    );
}

export const unknownAccounts: Check = sql`
  select line, format('account_id "%s" is unknown. Import or link that account first', account_id) from staged s
  where not exists (select from accounts where core_id = s.account_id)`;

/** Drops the lines that only repeat an earlier one. The check names those that give the same `key` other values. */
export async function oneLineEach(db: Database, key: string): Promise<Check> {
  await sql`
    delete from staged where line in (select line from (
      select line, row_number() over (partition by ${sql.raw(key)}, to_jsonb(s) - 'line' order by line) from staged s) numbered
    where row_number > 1)`.execute(db);
  return sql`
    select line, format('line %s has the same %s with other values', first, ${key}::text)
    from (select line, min(line) over (partition by ${sql.raw(key)}) as first from staged) numbered where line > first`;
}
