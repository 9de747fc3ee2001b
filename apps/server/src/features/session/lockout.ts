import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { HttpError } from '../../core/errors';

export const accountLocked = () => new HttpError(423, { code: 'account_locked', message: 'Account locked' });

const hashOf = (username: string) => sql<Buffer>`username_hash(${username})`;

const isOpen = sql<boolean>`coalesce(sign_in_failures.locked_until <= bank_now(), true)`;

/** Counts a try as a failure before it is checked, so parallel guesses cannot pass the limit. */
export async function countTry(db: Database, username: string): Promise<void> {
  await db
    .insertInto('signInFailures')
    .values({ usernameHash: hashOf(username), failures: 1 })
    .onConflict((conflict) =>
      conflict
        .column('usernameHash')
        .doUpdateSet({
          failures: sql`sign_in_failures.failures + 1`,
          lockedUntil: sql`lockout_end(sign_in_failures.failures + 1)`,
          lastTriedAt: sql`excluded.last_tried_at`,
        })
        .where(isOpen),
    )
    .returning('failures')
    .executeTakeFirstOrThrow(accountLocked);
}

/** Takes back a try that was no failure, and the lock that it completed. Earlier failures stay. */
export async function uncountTry(db: Database, username: string): Promise<void> {
  await db
    .updateTable('signInFailures')
    .set({ failures: sql`greatest(failures - 1, 0)`, lockedUntil: null })
    .where('usernameHash', '=', hashOf(username))
    .execute();
}

export async function clearFailures(db: Database, username: string): Promise<void> {
  await db.deleteFrom('signInFailures').where('usernameHash', '=', hashOf(username)).execute();
}

/** After a quiet day for each. Known names are forgotten like unknown ones, or the next lock would tell them apart. */
export async function forgetOldFailures(db: Database): Promise<void> {
  await db
    .deleteFrom('signInFailures')
    .where(sql<boolean>`last_tried_at < bank_now() - failures * interval '1 day'`)
    .where(isOpen)
    .execute();
}
