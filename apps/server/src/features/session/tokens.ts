import { createHash, createHmac, randomBytes } from 'node:crypto';
import { createSigner, createVerifier, TOKEN_ERROR_CODES } from 'fast-jwt';
import { errorCode, HttpError } from '../../core/errors';

const ACCESS_TOKEN_LIFE = '15m';

const unauthorized = (code: string, message: string) => new HttpError(401, { code, message });
export const notSignedIn = () => unauthorized('not_signed_in', 'Sign in to continue');
export const sessionExpired = () => unauthorized('session_expired', 'Your sign-in has expired');
export const sessionRevoked = (details?: { reason: 'credentials_changed' }) =>
  new HttpError(401, { code: 'session_revoked', message: 'This sign-in was ended' }, details);

export function signAccessToken(signingKey: string, authSubject: string, sessionId: string): string {
  const sign = createSigner({ key: signingKey, algorithm: 'HS256', expiresIn: ACCESS_TOKEN_LIFE });
  return sign({ sub: authSubject, sid: sessionId });
}

/**
 * Returns the function that checks an access token and gives its sign-in's id. It is synchronous, so it never waits
 * for the worker threads that hash passwords and shrink photos.
 */
export function accessTokenReader(signingKey: string): (token: string) => string {
  const verify = createVerifier({ key: signingKey, algorithms: ['HS256'], requiredClaims: ['sid', 'exp'] });
  return (token) => {
    try {
      return (verify(token) as { sid: string }).sid;
    } catch (error) {
      throw errorCode(error) === TOKEN_ERROR_CODES.expired ? sessionExpired() : notSignedIn();
    }
  };
}

export const newRefreshToken = (): string => randomBytes(32).toString('base64url');

/** Derived, not drawn, so that a repeated refresh gets the same successor although only hashes are stored. */
export const successorOf = (refreshToken: string, signingKey: string): string =>
  createHmac('sha256', signingKey).update(`refresh:${refreshToken}`).digest('base64url');

export const hashToken = (token: string): Buffer => createHash('sha256').update(token).digest();
