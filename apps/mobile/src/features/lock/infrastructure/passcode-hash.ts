import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

/** No cost can protect 10,000 codes: the keystore and the five tries do. So this one keeps unlocking instant. */
const ROUNDS = 128;
const FORMAT = /^pbkdf2-sha256\$([1-9]\d{0,5})\$((?:[\da-f]{2})+)\$([\da-f]{64})$/;

const derive = (passcode: string, salt: Uint8Array, rounds: number) =>
  bytesToHex(pbkdf2(sha256, passcode, salt, { c: rounds, dkLen: 32 }));

/** The result names its own method, rounds and salt, so that a later release can change them. */
export const hashPasscode = (passcode: string, salt: Uint8Array, rounds = ROUNDS): string =>
  ['pbkdf2-sha256', rounds, bytesToHex(salt), derive(passcode, salt, rounds)].join('$');

export const isPasscodeHash = (value: unknown): value is string =>
  typeof value === 'string' && FORMAT.test(value);

export function matchesHash(passcode: string, hash: string): boolean {
  const [, rounds, salt = '', digest] = FORMAT.exec(hash) ?? [];
  return digest !== undefined && derive(passcode, hexToBytes(salt), Number(rounds)) === digest;
}
