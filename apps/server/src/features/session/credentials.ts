import { tidy } from '@bank/contract/text';
import { sql } from 'kysely';
import { inTransaction, type Database } from '../../core/database/connection';
import { clearFailures } from './lockout';
import { hashPassword } from './password-hashes';

export const selectCredentials = (db: Database) =>
  db
    .selectFrom('credentials')
    .innerJoin('users', 'users.id', 'credentials.userId')
    .select(['userId', 'username', 'passwordHash', 'otpSecret', 'locked', 'enrolled', 'authSubject']);

export const findCredentials = (db: Database, username: string) =>
  selectCredentials(db)
    .where('usernameKey', '=', sql<string>`name_key(${tidy(username)})`)
    .executeTakeFirst();

interface NewUser {
  username: string;
  /** None when the bank's directory checks passwords. */
  password?: string;
  displayName?: string;
  mailingAddress?: string;
  enrolled?: boolean;
  /** Sealed. */
  otpSecret?: string;
  locked?: boolean;
}

/** Returns the new user's id. */
export async function addUser(
  db: Database,
  { username, password, otpSecret, locked, ...profile }: NewUser,
): Promise<string> {
  const passwordHash = password === undefined ? null : await hashPassword(password);
  return inTransaction(db, async (db) => {
    const user = db.insertInto('users').values({ ...profile, displayName: profile.displayName ?? username });
    const { id } = await user.returning('id').executeTakeFirstOrThrow();
    await db
      .insertInto('credentials')
      .values({ userId: id, username, passwordHash, otpSecret, locked })
      .execute();
    await clearFailures(db, username);
    return id;
  });
}
