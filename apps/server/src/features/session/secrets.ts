import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { Secret, TOTP } from 'otpauth';

/** Argon2id with the library's defaults. An accent typed as one code point or two is the same password. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFC'));

let decoyHash: Promise<string> | undefined;

/** An unknown user costs the same work as a known one, so timing tells nothing. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  decoyHash ??= hashPassword(randomUUID());
  const decoy = await decoyHash;
  return verify(passwordHash ?? decoy, password.normalize('NFC'));
}

export const newOtpSecret = (): string => new Secret().base32;

export const oneTimeCodes = (secret: string, label?: string, issuer?: string) =>
  new TOTP({ secret, label, issuer });

/** The 30-second step that a code belongs to, allowing one step of clock drift. */
export function stepOfCode(secret: string, code: string, timestamp: number): number | undefined {
  const codes = oneTimeCodes(secret);
  const token = code.replace(/[\s-]/g, '');
  const drift = /^\d{6}$/.test(token) ? codes.validate({ token, timestamp, window: 1 }) : null;
  return drift === null ? undefined : codes.counter({ timestamp }) + drift;
}
