import { sql, type Expression } from 'kysely';
import type { Database } from './connection';

/**
 * A query's rows, `size` at a time, without keeping a snapshot open meanwhile. `db` must be one connection or a
 * transaction. Kysely's `stream` will not do: pg-cursor waits for ever to close on a connection that was lost.
 */
export async function* fetchInBatches<Row>(
  db: Database,
  query: Expression<Row>,
  size: number,
): AsyncGenerator<Row[]> {
  await sql`declare batches no scroll cursor with hold for ${query}`.execute(db);
  const next = async () => (await sql<Row>`fetch ${sql.lit(size)} from batches`.execute(db)).rows;
  for (let rows = await next(); rows.length > 0; rows = await next()) yield rows;
  await sql`close batches`.execute(db);
}
