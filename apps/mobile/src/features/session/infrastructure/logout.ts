import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { api } from '../../../core/api/api';
import { oneAtATime } from '../../../core/one-at-a-time';
import { deviceEntry } from '../../../core/storage/device-storage';

const MAX_OWED = 20;

/** Hashes of refresh tokens. One can end its sign-in but not use it, so it may outlive the wipe. */
const owed = deviceEntry<string[]>('owed-logouts');
const inTurn = oneAtATime();

const ignore = () => undefined;

const changeOwed = (change: (hashes: string[]) => string[]) =>
  inTurn(async () => {
    const hashes = change((await owed.read()) ?? []);
    await (hashes.length > 0 ? owed.write(hashes.slice(-MAX_OWED)) : owed.remove());
  });

async function logOut(tokenHash: string): Promise<void> {
  await api.call('POST /auth/logout', { body: { tokenHash } });
  await changeOwed((hashes) => hashes.filter((other) => other !== tokenHash));
}

/** It stays owed, across restarts, until the bank has heard of it. */
export function endOnServer(refreshToken: string): void {
  const tokenHash = bytesToHex(sha256(utf8ToBytes(refreshToken)));
  changeOwed((hashes) => [...hashes, tokenHash]).catch(ignore);
  logOut(tokenHash).catch(ignore);
}

export async function sendOwedLogouts(): Promise<void> {
  const hashes = await inTurn(owed.read).catch(ignore);
  await Promise.allSettled((hashes ?? []).map(logOut));
}
