import * as argon2 from '@node-rs/argon2';
import * as bcrypt from '@node-rs/bcrypt';

const MAX_BCRYPT_COST = 15;
const MAX_ARGON2_KIB = 256 * 1024;
const MAX_ARGON2_PASSES = 10;

const WHOLE_BCRYPT = /^\$2[aby]\$(0[4-9]|[1-3]\d)\$[./A-Za-z\d]{53}$/;

const isBcrypt = (hash: string) => WHOLE_BCRYPT.test(hash);

/** Argon2id with the library's defaults. An accent typed as one code point or two is the same password. */
export const hashPassword = (password: string): Promise<string> => argon2.hash(password.normalize('NFC'));

/** Why a hash from the bank's own systems cannot be used, without quoting it. Undefined if it can. */
export function passwordHashProblem(hash: string): string | undefined {
  const unreadable = 'is not a whole argon2id or bcrypt ($2a$, $2b$, $2y$) hash';
  try {
    const cost = WHOLE_BCRYPT.exec(hash)?.[1];
    if (cost)
      return Number(cost) > MAX_BCRYPT_COST ? `has a bcrypt cost above ${MAX_BCRYPT_COST}` : undefined;
    if (!hash.startsWith('$argon2id$')) return unreadable;
    const { memoryCost, timeCost } = argon2.parseOptions(hash);
    return memoryCost > MAX_ARGON2_KIB || timeCost > MAX_ARGON2_PASSES
      ? `needs more than ${MAX_ARGON2_KIB / 1024} MB or ${MAX_ARGON2_PASSES} passes`
      : undefined;
  } catch {
    return unreadable;
  }
}

/** The bank's own site hashed an accent in whichever form it arrived, so each form is tried. */
export async function matchesHash(hash: string, password: string): Promise<boolean> {
  for (const form of new Set([password.normalize('NFC'), password, password.normalize('NFD')])) {
    if (await (isBcrypt(hash) ? bcrypt.verify(form, hash) : argon2.verify(hash, form))) return true;
  }
  return false;
}
