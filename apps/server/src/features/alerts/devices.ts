import type { PushDevice } from '@bank/contract/wire/alerts';
import type { Database } from '../../core/database/connection';
import { notFound } from '../../core/errors';
import { sessionRevoked } from '../session/tokens';

/** A sign-in has one token and a token one sign-in, so a phone that changes hands hears only its new user. */
export async function registerDevice(db: Database, sessionId: string, device: PushDevice): Promise<string> {
  // The lock keeps a sign-out at this moment from leaving the token behind.
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .where('revokedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => sessionRevoked());
  await db
    .deleteFrom('pushTokens')
    .where('sessionId', '=', sessionId)
    .where('token', '<>', device.token)
    .execute();
  const { id } = await db
    .insertInto('pushTokens')
    .values({ ...device, sessionId })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId, platform: device.platform }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export const readDevice = (db: Database, sessionId: string, id: string) =>
  db
    .selectFrom('pushTokens')
    .select(['id', 'platform', 'token'])
    .where((eb) => eb.and({ id, sessionId }))
    .executeTakeFirstOrThrow(() => notFound('Device'));
