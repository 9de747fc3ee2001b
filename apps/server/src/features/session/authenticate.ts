import { sql } from 'kysely';
import { PREPARED } from '../../core/database/prepared';
import { clientInfo, type Authenticate } from '../../core/http/mount';
import { enforceRate } from '../../core/http/rate-limit';
import { poolTurns } from '../../core/http/turns';
import type { Services } from '../../core/services';
import { accessTokenReader, notSignedIn, sessionRevoked } from './tokens';

/** Asks the database on every request, so that an ended sign-in stops working at once. */
export function authenticator({ db, config }: Services): Authenticate {
  const readAccessToken = accessTokenReader(config.SIGNING_KEY);
  const limit = config.RATE_LIMIT_PER_MINUTE;
  const takeTurn = poolTurns(config, 'admission');
  return async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw notSignedIn();
    const sessionId = readAccessToken(token);
    const { platform, appVersion } = clientInfo(request);
    const admission = sql<{ userId: string; requests: number }>`
      select user_id, requests from admit_request(${sessionId}, ${platform}, ${appVersion}, ${limit > 0}) ${PREPARED}`;
    const { rows } = await takeTurn(sessionId, () => admission.execute(db));
    const admitted = rows[0];
    if (!admitted) throw sessionRevoked();
    enforceRate(admitted.requests, limit);
    return { userId: admitted.userId, sessionId };
  };
}
