import type { Logout, Tokens } from '@bank/contract/wire/session';
import { bankNow, inTransaction, type Database } from '../../core/database/connection';
import type { ClientInfo } from '../../core/http/routes';
import type { Services } from '../../core/services';
import { sessionIsActive } from './devices';
import { announceSignIn } from './new-sign-ins';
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

/** Narrow it with `where` to say which sign-ins end. */
export const endSessions = (db: Database) =>
  db.updateTable('sessions').set({ revokedAt: bankNow, disowned: true }).where('revokedAt', 'is', null);

export async function logOut(db: Database, proof: Logout): Promise<void> {
  const tokenHash =
    'tokenHash' in proof ? Buffer.from(proof.tokenHash, 'hex') : hashToken(proof.refreshToken);
  const owning = db.selectFrom('refreshTokens').select('sessionId').where('tokenHash', '=', tokenHash);
  await endSessions(db).where('id', 'in', owning).execute();
}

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
  const accessToken = signAccessToken(call.config.SIGNING_KEY, owner.authSubject, sessionId);
  return { accessToken, refreshToken, userId: owner.userId };
}

export async function openSession(call: SessionCall, owner: Owner): Promise<Tokens> {
  const session = { userId: owner.userId, ...call.client };
  const { id } = await call.db
    .insertInto('sessions')
    .values(session)
    .returning('id')
    .executeTakeFirstOrThrow();
  await announceSignIn(call.db, { ...session, id });
  return grant(call, owner, id, 0, newRefreshToken());
}

/** The token before the newest still works, because phones lose answers. An older one means theft. */
export async function refreshSession(call: SessionCall, refreshToken: string): Promise<Tokens> {
  const tokens = await inTransaction(call.db, async (db) => {
    const session = await db
      .selectFrom('refreshTokens')
      .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select([
        'sessionId',
        'userId',
        'authSubject',
        'model',
        'revokedAt',
        'disowned',
        sessionIsActive.as('active'),
      ])
      .select(['refreshTokens.generation as presented', 'sessions.generation as newest'])
      .where('tokenHash', '=', hashToken(refreshToken))
      .forNoKeyUpdate('sessions')
      .executeTakeFirst();
    if (!session || session.disowned) return undefined;
    if (session.revokedAt) throw sessionRevoked({ reason: 'credentials_changed' });
    if (!session.active) throw sessionExpired();
    const { sessionId, presented, newest } = session;
    if (presented < newest - 1) {
      await endSessions(db).where('id', '=', sessionId).execute();
      return undefined;
    }
    const generation = presented + 1;
    await db
      .updateTable('sessions')
      .set({ generation, lastUsedAt: bankNow, model: session.model ?? call.client.model })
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
