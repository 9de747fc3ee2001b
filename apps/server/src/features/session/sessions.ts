import type { Tokens } from '@bank/contract/wire/session';
import { sql } from 'kysely';
import { bankNow, inTransaction, type Database } from '../../core/database/connection';
import type { ClientInfo } from '../../core/http/routes';
import type { Services } from '../../core/services';
import {
  hashToken,
  newRefreshToken,
  sessionExpired,
  sessionRevoked,
  signAccessToken,
  successorOf,
} from './tokens';

export type SessionCall = Pick<Services, 'db' | 'config'> & { client: ClientInfo };

interface Owner {
  userId: string;
  authSubject: string;
}

export const sessionIsActive = sql<boolean>`session_is_active(sessions)`;

/** Narrow it with `where` to say which sign-ins end. */
export const endSessions = (db: Database) =>
  db.updateTable('sessions').set({ revokedAt: bankNow }).where('revokedAt', 'is', null);

export const sessionOfToken = (db: Database, refreshToken: string) =>
  db.selectFrom('refreshTokens').select('sessionId').where('tokenHash', '=', hashToken(refreshToken));

async function grant(
  call: SessionCall,
  owner: Owner,
  sessionId: string,
  generation: number,
  refreshToken: string,
) {
  const tokenHash = hashToken(refreshToken);
  await call.db
    .insertInto('refreshTokens')
    .values({ sessionId, generation, tokenHash })
    .onConflict((conflict) => conflict.columns(['sessionId', 'generation']).doUpdateSet({ tokenHash }))
    .execute();
  const accessToken = await signAccessToken(call.config.SIGNING_KEY, owner.authSubject, sessionId);
  return { accessToken, refreshToken, userId: owner.userId };
}

export async function openSession(call: SessionCall, owner: Owner): Promise<Tokens> {
  const session = call.db
    .insertInto('sessions')
    .values({ userId: owner.userId, ...call.client })
    .returning('id');
  return grant(call, owner, (await session.executeTakeFirstOrThrow()).id, 0, newRefreshToken());
}

/** The token before the newest still works, because phones lose answers. An older one means theft. */
export async function refreshSession(call: SessionCall, refreshToken: string): Promise<Tokens> {
  const tokens = await inTransaction(call.db, async (db) => {
    const session = await db
      .selectFrom('refreshTokens')
      .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessionId', 'userId', 'authSubject', 'revokedAt', sessionIsActive.as('active')])
      .select(['refreshTokens.generation as presented', 'sessions.generation as newest'])
      .where('tokenHash', '=', hashToken(refreshToken))
      .forNoKeyUpdate('sessions')
      .executeTakeFirst();
    if (!session || session.revokedAt) return undefined;
    if (!session.active) throw sessionExpired();
    const { sessionId, presented, newest } = session;
    if (presented < newest - 1) {
      await endSessions(db).where('id', '=', sessionId).execute();
      return undefined;
    }
    const generation = presented + 1;
    await db
      .updateTable('sessions')
      .set({ generation, lastUsedAt: bankNow })
      .where('id', '=', sessionId)
      .execute();
    return grant(
      { ...call, db },
      session,
      sessionId,
      generation,
      successorOf(refreshToken, call.config.SIGNING_KEY),
    );
  });
  if (!tokens) throw sessionRevoked();
  return tokens;
}
