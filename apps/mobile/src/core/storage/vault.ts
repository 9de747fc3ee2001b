import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { oneAtATime } from '../one-at-a-time';
import { readSecret, writeSecret } from './secrets';

/** Thrown for any use of the user's storage after the wipe, or before a sign-in. */
class VaultClosedError extends Error {}

export interface Cipher {
  seal: (bytes: Uint8Array) => Promise<Uint8Array>;
  unseal: (sealed: Uint8Array) => Promise<Uint8Array>;
}

let cipher: Cipher | undefined;
const inTurn = oneAtATime();

function adoptKey(key: AESEncryptionKey): void {
  cipher = {
    seal: async (bytes) => (await aesEncryptAsync(bytes, key)).combined(),
    // Always bytes: Android's `fromCombined` throws on the base64 text that its types allow.
    unseal: (sealed) => aesDecryptAsync(AESSealedData.fromCombined(sealed), key),
  };
}

/** Opens the user's storage with its saved key. False if there is none. */
export async function openVault(): Promise<boolean> {
  const saved = await readSecret('storageKey');
  if (saved !== null) adoptKey(await AESEncryptionKey.import(saved, 'base64'));
  return saved !== null;
}

export async function createVault(): Promise<void> {
  const key = await AESEncryptionKey.generate();
  await writeSecret('storageKey', await key.encoded('base64'));
  adoptKey(key);
}

/** Refuses all further work, and waits for the piece under way, so that nothing lands after the wipe. */
export async function closeVault(): Promise<void> {
  cipher = undefined;
  await inTurn(() => Promise.resolve());
}

/** Runs `work` on the user's storage, in the order asked. It must not call `inVault` itself. */
export function inVault<Result>(work: (cipher: Cipher) => Promise<Result>): Promise<Result> {
  const opened = cipher;
  return inTurn(async () => {
    if (!opened || opened !== cipher) throw new VaultClosedError();
    const value = await work(opened);
    if (opened !== cipher) throw new VaultClosedError();
    return value;
  });
}
