import { notFound } from '../errors';
import type { Database } from './connection';
import type { Tables } from './tables';

type OwnedTable = {
  [Name in keyof Tables]: Tables[Name] extends { id: unknown; userId: unknown } ? Name : never;
}[keyof Tables];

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
