import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { HttpError } from '../../core/errors';

const MAX_FAILURES = 10;

export const accountLocked = () => new HttpError(423, { code: 'account_locked', message: 'Account locked' });

const hashOf = (username: string) => sql<Buffer>`username_hash(${username})`;

/** Counts a try as a failure before it is checked, so parallel guesses cannot pass the limit. */
export async function countTry(db: Database, username: string): Promise<void> {
  const counted = await db
    .insertInto('signInFailures')
    .values({ usernameHash: hashOf(username), failures: 1 })
    .onConflict((conflict) =>
      conflict
        .column('usernameHash')
        .doUpdateSet({ failures: sql`sign_in_failures.failures + 1` })
        .where('signInFailures.failures', '<', MAX_FAILURES),
    )
    .returning('failures')
    .executeTakeFirst();
  if (!counted) throw accountLocked();
}

/** A right password is no failure, but it clears no earlier ones either. */
export async function uncountTry(db: Database, username: string): Promise<void> {
  await db
    .updateTable('signInFailures')
    .set({ failures: sql`greatest(failures - 1, 0)` })
    .where('usernameHash', '=', hashOf(username))
    .execute();
}

export async function clearFailures(db: Database, username: string): Promise<void> {
  await db.deleteFrom('signInFailures').where('usernameHash', '=', hashOf(username)).execute();
}
