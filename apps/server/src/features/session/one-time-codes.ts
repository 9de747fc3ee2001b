import { Secret, TOTP } from 'otpauth';
import type { DataKey } from '../../core/data-key';

export const newSealedOtpSecret = ({ seal }: DataKey): string => seal(new Secret().base32);

export const oneTimeCodes = (secret: string, label?: string, issuer?: string) =>
  new TOTP({ secret, label, issuer });

/** The 30-second step that a code belongs to, allowing one step of clock drift. */
export function stepOfCode(secret: string, code: string, timestamp: number): number | undefined {
  const codes = oneTimeCodes(secret);
  const token = code.replace(/[\s-]/g, '');
  const drift = /^\d{6}$/.test(token) ? codes.validate({ token, timestamp, window: 1 }) : null;
  return drift === null ? undefined : codes.counter({ timestamp }) + drift;
}
