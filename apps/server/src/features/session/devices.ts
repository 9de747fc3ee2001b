import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import type { Caller } from '../../core/http/routes';

const MAX_DEVICES = 100;

export const DEVICE_COLUMNS = ['id', 'platform', 'model', 'appVersion', 'createdAt', 'lastUsedAt'] as const;

export const sessionIsActive = sql<boolean>`session_is_active(sessions)`;

/** Oldest first, so that a flood of new sign-ins cannot crowd out the owner's phones. */
export const activeSignIns = (db: Database, userId: string) =>
  db
    .selectFrom('sessions')
    .where('userId', '=', userId)
    .where(sessionIsActive)
    .orderBy('createdAt')
    .limit(MAX_DEVICES);

/** The last used first. */
export async function listDevices(db: Database, { userId, sessionId }: Caller) {
  const devices = await activeSignIns(db, userId)
    .select(DEVICE_COLUMNS)
    .clearOrderBy()
    .orderBy('lastUsedAt', 'desc')
    .execute();
  return devices.map((device) => ({ ...device, current: device.id === sessionId }));
}
