import { readSecret, writeSecret } from '../../../core/storage/secrets';
import { inVault } from '../../../core/storage/vault';
import { LOCK_DELAYS, LONGEST_DELAY } from '../domain/absence';
import type { LockRecord } from '../domain/lock';
import { isPasscodeHash } from './passcode-hash';

function parse(text: string): LockRecord | undefined {
  try {
    const { passcodeHash, failedAttempts, delay, biometricProof } = JSON.parse(text) as Record<
      string,
      unknown
    >;
    if (!isPasscodeHash(passcodeHash) || typeof failedAttempts !== 'number' || failedAttempts < 0)
      return undefined;
    return {
      passcodeHash,
      failedAttempts,
      delay: LOCK_DELAYS.find((known) => known === delay) ?? LONGEST_DELAY,
      biometricProof: typeof biometricProof === 'string' ? biometricProof : undefined,
    };
  } catch {
    return undefined;
  }
}

/** A damaged record counts as none, which leads to the wipe. */
export async function readRecord(): Promise<LockRecord | undefined> {
  const text = await readSecret('passcode');
  return text === null ? undefined : parse(text);
}

/** Through the vault's queue, so that nothing is written after the wipe. */
export const writeRecord = (record: LockRecord): Promise<void> =>
  inVault(() => writeSecret('passcode', JSON.stringify(record)));
