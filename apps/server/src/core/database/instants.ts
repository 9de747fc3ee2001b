import { sql } from 'kysely';
import { selectValue, type Database } from './connection';

/** The instant that an operator typed. A day or a time without an offset is the bank's. */
export const instantAtBank = (db: Database, text: string): Promise<string> =>
  selectValue(
    db,
    /[T ].*[Z+-]/.test(text)
      ? sql<string>`${text}::timestamptz`
      : sql<string>`${text}::timestamp at time zone (select time_zone from app_config)`,
  );
