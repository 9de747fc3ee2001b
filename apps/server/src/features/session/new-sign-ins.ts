import type { Platform } from '@bank/contract/access';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { activeSignIns, DEVICE_COLUMNS, sessionIsActive } from './devices';

const MAX_NOTICES = 20;

/** Never the model, which is the caller's own text and would reach the lock screen in the bank's name. */
const PLACES: Record<Platform, string> = {
  ios: 'on an iPhone',
  android: 'on an Android phone',
  web: 'in a web browser',
};

interface NewSignIn {
  id: string;
  userId: string;
  platform: Platform | null;
}

/** Tells the user's other phones: on Home, and by push where they take pushes. */
export async function announceSignIn(db: Database, { id, userId, platform }: NewSignIn): Promise<void> {
  const others = await activeSignIns(db, userId)
    .leftJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
    .select(['sessions.id as sessionId', 'pushTokens.platform'])
    .where('sessions.id', '<>', id)
    .execute();
  if (others.length === 0) return;
  await db
    .insertInto('signInNotices')
    .values(others.map(({ sessionId }) => ({ sessionId, newSessionId: id })))
    .execute();

  if (!others.some((other) => other.platform)) return;
  const place = platform ? PLACES[platform] : 'on another device';
  const body = `Someone signed in to your account ${place}. If this wasn't you, open the app now.`;
  const push = await db
    .insertInto('pushes')
    .values({ userId, title: 'New sign-in', body })
    .returning('id')
    .executeTakeFirstOrThrow();
  await sql`select send_to_phones(${push.id}, ${userId})`.execute(db);
}

/** Newest first. One that has ended stays, since an intruder may sign out again. */
export const listNewSignIns = (db: Database, sessionId: string) =>
  db
    .selectFrom('signInNotices')
    .innerJoin('sessions', 'sessions.id', 'signInNotices.newSessionId')
    .select(DEVICE_COLUMNS)
    .select(sessionIsActive.as('active'))
    .where('sessionId', '=', sessionId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(MAX_NOTICES)
    .execute();

/** Narrow it with `where` to drop only one of this phone's notices. */
export const dropNotices = (db: Database, sessionId: string) =>
  db.deleteFrom('signInNotices').where('sessionId', '=', sessionId);
