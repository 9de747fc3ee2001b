import { keystore, type KeystoreOptions } from './keystore';

/** Every secret, in the order that the wipe deletes them. The keystore cannot list its keys. */
const SECRETS = {
  storageKey: {},
  refreshToken: { whileScreenLocked: true },
  accessToken: { whileScreenLocked: true },
  userId: { whileScreenLocked: true },
  passcode: {},
  biometricSecret: { biometric: true },
} satisfies Record<string, KeystoreOptions>;

export type SecretName = keyof typeof SECRETS;

export const readSecret = (name: SecretName, prompt?: string) =>
  keystore.read(name, { ...SECRETS[name], prompt });

export const writeSecret = (name: SecretName, value: string, prompt?: string) =>
  keystore.write(name, value, { ...SECRETS[name], prompt });

export async function removeSecret(name: SecretName): Promise<void> {
  const options: KeystoreOptions = SECRETS[name];
  await keystore.remove(name, options);
  // iOS does not report a delete that failed. Reading the biometric secret would prompt.
  if (!options.biometric && (await readSecret(name)) !== null) throw new Error(`The keystore kept ${name}`);
}

/** Goes on past a secret that cannot be removed, and throws at the end. */
export async function removeSecrets(spared: SecretName[]): Promise<void> {
  const kept: SecretName[] = [];
  for (const name of Object.keys(SECRETS) as SecretName[])
    if (!spared.includes(name)) await removeSecret(name).catch(() => kept.push(name));
  if (kept.length > 0) throw new Error(`The keystore kept ${kept.join(', ')}`);
}
