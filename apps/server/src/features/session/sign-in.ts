import { sql } from 'kysely';
import { bankNow, inTransaction, type Database } from '../../core/database/connection';
import { HttpError } from '../../core/errors';
import type { Credentials, PasswordVerdict } from '../../core/password-check';
import type { Services } from '../../core/services';
import { selectCredentials } from './credentials';
import { accountLocked, clearFailures, countTry } from './lockout';
import { stepOfCode } from './one-time-codes';
import { openSession, type SessionCall } from './sessions';

const MAX_CODE_TRIES = 5;

const incorrectCredentials = () =>
  new HttpError(401, { code: 'incorrect_credentials', message: 'Incorrect credentials' });
const notEnrolled = () => new HttpError(403, { code: 'not_enrolled', message: 'Not enrolled' });
const incorrectCode = () =>
  new HttpError(401, { code: 'incorrect_code', message: 'Incorrect code', field: 'code' });
const tooManyCodes = () =>
  new HttpError(
    401,
    { code: 'challenge_expired', message: 'Too many wrong codes. Sign in again' },
    { reason: 'too_many_codes' },
  );
const challengeExpired = () =>
  new HttpError(401, { code: 'challenge_expired', message: 'That code request has expired. Sign in again' });

/** Holds the user's rows while `grant` runs, so that a lock or new password at that moment ends what it grants. */
function whileAllowed<Result>(db: Database, checked: Credentials, grant: (db: Database) => Promise<Result>) {
  return inTransaction(db, async (db) => {
    const current = await selectCredentials(db)
      .where('userId', '=', checked.userId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (current?.passwordHash !== checked.passwordHash) throw incorrectCredentials();
    if (current.locked) throw accountLocked();
    if (!current.enrolled) throw notEnrolled();
    return grant(db);
  });
}

async function issueTokens(call: SessionCall, credentials: Credentials) {
  await clearFailures(call.db, credentials.username);
  return openSession(call, credentials);
}

export async function signIn(call: SessionCall, { isWrong, credentials }: PasswordVerdict) {
  if (isWrong) throw incorrectCredentials();
  // The directory knows people who are no customers here.
  if (!credentials) throw notEnrolled();
  return whileAllowed(call.db, credentials, async (db) => {
    if (credentials.otpSecret === null) return issueTokens({ ...call, db }, credentials);
    const challenge = db.insertInto('otpChallenges').values({ userId: credentials.userId }).returning('id');
    return { otpRequired: true as const, challengeId: (await challenge.executeTakeFirstOrThrow()).id };
  });
}

export async function answerChallenge(call: SessionCall & Services, challengeId: string, code: string) {
  const challenge = await call.db
    .updateTable('otpChallenges')
    .set({ tries: sql`tries + 1` })
    .where('id', '=', challengeId)
    .where('tries', '<', MAX_CODE_TRIES)
    .where('expiresAt', '>', bankNow)
    .returning(['userId', 'tries', bankNow.as('now')])
    .executeTakeFirst();
  if (!challenge) throw challengeExpired();
  const credentials = await selectCredentials(call.db)
    .where('userId', '=', challenge.userId)
    .executeTakeFirstOrThrow();
  await countTry(call.db, credentials.username);

  const wrongCode = challenge.tries < MAX_CODE_TRIES ? incorrectCode : tooManyCodes;
  const step = credentials.otpSecret
    ? stepOfCode(call.dataKey.open(credentials.otpSecret), code, Date.parse(challenge.now))
    : undefined;
  if (step === undefined) throw wrongCode();
  return whileAllowed(call.db, credentials, async (db) => {
    const spent = await db.deleteFrom('otpChallenges').where('id', '=', challengeId).executeTakeFirst();
    if (spent.numDeletedRows === 0n) throw challengeExpired();
    const firstUse = await db
      .updateTable('credentials')
      .set({ lastOtpStep: step })
      .where('userId', '=', credentials.userId)
      .where('lastOtpStep', '<', step)
      .executeTakeFirst();
    if (firstUse.numUpdatedRows === 0n) throw wrongCode();
    return issueTokens({ ...call, db }, credentials);
  });
}
