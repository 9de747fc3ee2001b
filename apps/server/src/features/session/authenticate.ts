import { sql } from 'kysely';
import { clientInfo, type Authenticate } from '../../core/http/mount';
import { enforceRate } from '../../core/http/rate-limit';
import type { Services } from '../../core/services';
import { accessTokenReader, notSignedIn, sessionRevoked } from './tokens';

/** Asks the database on every request, so that an ended sign-in stops working at once. */
export function authenticator({ db, config }: Services): Authenticate {
  const readAccessToken = accessTokenReader(config.SIGNING_KEY);
  const limit = config.RATE_LIMIT_PER_MINUTE;
  return async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw notSignedIn();
    const sessionId = readAccessToken(token);
    const { platform, appVersion } = clientInfo(request);
    const { rows } = await sql<{ userId: string; requests: number }>`
      select * from admit_request(${sessionId}, ${platform}, ${appVersion}, ${limit > 0})`.execute(db);
    const admitted = rows[0];
    if (!admitted) throw sessionRevoked();
    enforceRate(admitted.requests, limit);
    return { userId: admitted.userId, sessionId };
  };
}
