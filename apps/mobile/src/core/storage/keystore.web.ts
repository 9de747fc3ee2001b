import type { keystore as phoneKeystore } from './keystore';

const PREFIX = 'keystore:';

/** A browser has no keystore, which is why the browser build is only a preview. */
export const keystore: typeof phoneKeystore = {
  read: (name) => Promise.resolve(localStorage.getItem(PREFIX + name)),
  write: (name, value) => Promise.resolve(localStorage.setItem(PREFIX + name, value)),
  remove: (name) => Promise.resolve(localStorage.removeItem(PREFIX + name)),
  canBindToBiometrics: () => false,
};
