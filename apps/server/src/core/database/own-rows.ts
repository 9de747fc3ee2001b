import { notFound } from '../errors';
import type { Database } from './connection';
import type { DB } from './tables';

type OwnedTable = {
  [Name in keyof DB]: DB[Name] extends { id: unknown; userId: unknown } ? Name : never;
}[keyof DB];

/** Deletes a user's row. `thing` names it in the 404 for one that is missing, or someone else's. */
export async function deleteOwn(
  db: Database,
  table: OwnedTable,
  row: { id: string; userId: string },
  thing: string,
): Promise<void> {
  await db
    .deleteFrom(table)
    .where((eb) => eb.and(row))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound(thing));
}
