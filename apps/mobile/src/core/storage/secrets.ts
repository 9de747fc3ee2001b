import { keystore, type KeystoreOptions } from './keystore';

/** Every secret, in the order that the wipe deletes them. The keystore cannot list its keys. */
const SECRETS = {
  storageKey: {},
  refreshToken: { whileScreenLocked: true },
  accessToken: { whileScreenLocked: true },
  userId: { whileScreenLocked: true },
} satisfies Record<string, KeystoreOptions>;

export type SecretName = keyof typeof SECRETS;

export const readSecret = (name: SecretName) => keystore.read(name, SECRETS[name]);

export const writeSecret = (name: SecretName, value: string) => keystore.write(name, value, SECRETS[name]);

export const removeSecret = (name: SecretName) => keystore.remove(name, SECRETS[name]);

export async function removeAllSecrets(): Promise<void> {
  for (const name of Object.keys(SECRETS) as SecretName[]) await removeSecret(name);
}
