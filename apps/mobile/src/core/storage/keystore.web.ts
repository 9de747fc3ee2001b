import type { keystore as phoneKeystore } from './keystore';

const PREFIX = 'keystore:';

/** `localStorage` throws where the phone's keystore rejects. */
const attempt = <Result>(work: () => Result) => new Promise<Result>((resolve) => resolve(work()));

/** A browser has no keystore, which is why the browser build is only a preview. */
export const keystore: typeof phoneKeystore = {
  read: (name) => attempt(() => localStorage.getItem(PREFIX + name)),
  write: (name, value) => attempt(() => localStorage.setItem(PREFIX + name, value)),
  remove: (name) => attempt(() => localStorage.removeItem(PREFIX + name)),
  canBindToBiometrics: () => false,
};
