import { Platform } from 'react-native';
import { deviceState } from '../support/device-state';
import { hasStrongBiometrics, sensor } from './expo-local-authentication';

/**
 * `fault` runs before each call, and may throw or hang. `options` holds what each item was created with.
 * With `ignoresDeletes`, a delete fails without saying so, as it can on iOS.
 */
export const secureStore = deviceState('secure-store', () => ({
  items: new Map(),
  options: new Map(),
  fault: undefined,
  ignoresDeletes: false,
}));

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'when-unlocked';
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after-first-unlock';

export const canUseBiometricAuthentication = hasStrongBiometrics;

async function locate(call, key, { keychainService }, value?) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  await secureStore.fault?.(call, key, value);
  return keychainService ? `${keychainService}/${key}` : key;
}

async function prompt({ authenticationPrompt }) {
  sensor.prompts.push(authenticationPrompt);
  if (!hasStrongBiometrics() || !(await sensor.recognises())) throw new Error('User canceled the operation');
}

export async function getItemAsync(key, options = {}) {
  const name = await locate('read', key, options);
  const created = secureStore.options.get(name);
  if (created?.requireAuthentication) {
    if (created.enrolment !== sensor.enrolment) return null;
    await prompt(options);
  }
  return secureStore.items.get(name) ?? null;
}

export async function setItemAsync(key, value, options = {}) {
  if (value.length > 2048) throw new Error('Value too large');
  const name = await locate('write', key, options, value);
  const exists = secureStore.items.has(name);
  // iOS does not prompt for a first write, and an overwrite changes the value alone.
  if (options.requireAuthentication && (Platform.OS === 'android' || exists)) await prompt(options);
  if (!exists) secureStore.options.set(name, { ...options, enrolment: sensor.enrolment });
  secureStore.items.set(name, value);
}

export async function deleteItemAsync(key, options = {}) {
  const name = await locate('delete', key, options);
  if (secureStore.ignoresDeletes) return;
  secureStore.items.delete(name);
  secureStore.options.delete(name);
}
