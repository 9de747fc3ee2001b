import { createHash, createHmac, randomBytes, webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { HttpError } from '../../core/errors';

const ACCESS_TOKEN_LIFE = '15m';

const unauthorised = (code: string, message: string) => new HttpError(401, { code, message });
export const notSignedIn = () => unauthorised('not_signed_in', 'Sign in to continue');
export const sessionExpired = () => unauthorised('session_expired', 'Your sign-in has expired');
export const sessionRevoked = (details?: { reason: 'credentials_changed' }) =>
  new HttpError(401, { code: 'session_revoked', message: 'This sign-in was ended' }, details);

export function signAccessToken(signingKey: string, authSubject: string, sessionId: string): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(authSubject)
    .setIssuedAt()
    .setExpirationTime(ACCESS_TOKEN_LIFE)
    .sign(Buffer.from(signingKey));
}

/** Returns the function that checks an access token and gives its sign-in's id. */
export function accessTokenReader(signingKey: string): (token: string) => Promise<string> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = webcrypto.subtle.importKey('raw', Buffer.from(signingKey), algorithm, false, ['verify']);
  return async (token) => {
    try {
      return (await jwtVerify<{ sid: string }>(token, await key, { algorithms: ['HS256'] })).payload.sid;
    } catch (error) {
      throw error instanceof errors.JWTExpired ? sessionExpired() : notSignedIn();
    }
  };
}

export const newRefreshToken = (): string => randomBytes(32).toString('base64url');

/** Derived, not drawn, so that a repeated refresh gets the same successor although only hashes are stored. */
export const successorOf = (refreshToken: string, signingKey: string): string =>
  createHmac('sha256', signingKey).update(`refresh:${refreshToken}`).digest('base64url');

export const hashToken = (token: string): Buffer => createHash('sha256').update(token).digest();
