import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { snakeCase } from './columns';
import type { Step } from './kind';

type Stated<Values> = { [Field in keyof Values]?: NonNullable<Values[Field]> };

interface Comparison<Line, Values, Row> {
  lines: Line[];
  /** The rows that have the lines' core ids. */
  known: Row[];
  coreIdOf: (line: Line) => string;
  /** Null stands for an empty cell. */
  valuesOf: (line: Line) => Values;
}

/** Dates each value by this file, unless it has a later time. Returns those that it dated, as `id field`. */
async function claim({ db, asOf }: Step, values: { id: string; field: string }[]): Promise<Set<string>> {
  const { rows } = await sql<{ name: string }>`
    insert into value_times as known
    select unnest(${values.map(({ id }) => id)}::uuid[]), unnest(${values.map(({ field }) => field)}::text[]), ${asOf}
    on conflict (row_id, field) do update set as_of = excluded.as_of where known.as_of <= excluded.as_of
    returning row_id || ' ' || field as name`.execute(db);
  return new Set(rows.map(({ name }) => name));
}

/**
 * Pairs each line with its `row`, or with the `id` for a new one. `changes` are the values that differ from the
 * row's, and that nothing has stated since the file was made.
 */
export async function compare<
  Line,
  Values extends object,
  Row extends { id: string; coreId: string | null } & Record<keyof Values, unknown>,
>(step: Step, { lines, known, coreIdOf, valuesOf }: Comparison<Line, Values, Row>) {
  const rows = new Map(known.map((row) => [row.coreId, row]));
  const pairs = lines.map((line) => {
    const row = rows.get(coreIdOf(line));
    const stated = Object.entries(valuesOf(line)).filter(([, value]) => value !== null);
    return { line, row, stated, id: row?.id ?? randomUUID() };
  });
  const newest = await claim(
    step,
    pairs.flatMap(({ id, stated }) => stated.map(([field]) => ({ id, field: snakeCase(field) }))),
  );
  return pairs.map(({ line, row, stated, id }) => {
    const differing = stated.filter(
      ([field, value]) =>
        row && row[field as keyof Values] !== value && newest.has(`${id} ${snakeCase(field)}`),
    );
    return {
      id,
      line,
      row,
      changes: differing.length > 0 ? (Object.fromEntries(differing) as Stated<Values>) : undefined,
    };
  });
}
