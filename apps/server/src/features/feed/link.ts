import type { Day } from '@bank/contract/days';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database/connection';
import { isUniqueViolation, UsageError } from '../../core/errors';
import type { Columns } from './columns';
import { waitForTurn } from './import-file';
import { refuseBadLines, stage, type Desk } from './staging';

interface LinkTarget {
  table: 'users' | 'accounts' | 'cards';
  /** For accounts: lines before this day are in the ledger already. */
  fedFrom?: Day;
}

const alsoSet = ({ fedFrom }: LinkTarget) => (fedFrom ? sql`, fed_from = ${fedFrom}` : sql``);

/** Gives one row its core id. Returns false if there is no such row. */
export async function linkRow(
  db: Database,
  target: LinkTarget,
  id: string,
  coreId: string,
): Promise<boolean> {
  const linking = sql`update ${sql.table(target.table)} set core_id = ${coreId} ${alsoSet(target)} where id = ${id} returning id`;
  try {
    return await db.connection().execute(async (db) => {
      await waitForTurn(db);
      return (await linking.execute(db)).rows.length > 0;
    });
  } catch (error) {
    throw isUniqueViolation(error) ? new UsageError(`The core id ${coreId} is taken already`) : error;
  }
}

/** Links every row that a line of the file would double. Returns how many. */
export async function linkFile(
  desk: Desk,
  target: LinkTarget,
  kind: { columns: Columns; twins?: RawBuilder<unknown> },
) {
  await waitForTurn(desk.db);
  await stage(desk, kind.columns);
  await refuseBadLines(desk, [
    sql`
      with twins as (${kind.twins})
      select line, format('"%s" is not the only match of %s, or has several. Link it by hand', core_id, id) from twins
      where id in (select id from twins group by id having count(distinct core_id) > 1)
        or core_id in (select core_id from twins group by core_id having count(distinct id) > 1)`,
  ]);
  const { numAffectedRows } = await sql`
    update ${sql.table(target.table)} known set core_id = twin.core_id ${alsoSet(target)}
    from (${kind.twins}) twin where known.id = twin.id`.execute(desk.db);
  return Number(numAffectedRows);
}
