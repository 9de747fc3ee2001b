import { deviceState } from '../support/device-state';

export const secureStore = deviceState('secure-store', () => ({ items: new Map() }));

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'when-unlocked';
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after-first-unlock';

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return key;
}

export const getItemAsync = async (key) => secureStore.items.get(checked(key)) ?? null;

export async function setItemAsync(key, value) {
  if (value.length > 2048) throw new Error('Value too large');
  secureStore.items.set(checked(key), value);
}

export const deleteItemAsync = async (key) => void secureStore.items.delete(checked(key));
