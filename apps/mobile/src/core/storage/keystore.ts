import * as SecureStore from 'expo-secure-store';

export interface KeystoreOptions {
  /** For tokens: a refresh can land just after the screen locks. */
  whileScreenLocked?: boolean;
  /** Released only to the fingers or face enrolled when it was written, and never to the phone's PIN. */
  biometric?: boolean;
  prompt?: string;
}

const native = ({
  whileScreenLocked,
  biometric,
  prompt,
}: KeystoreOptions): SecureStore.SecureStoreOptions => ({
  keychainAccessible: whileScreenLocked
    ? SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
    : SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  // A service of its own, so that the key that a new finger invalidates guards nothing else.
  ...(biometric && { keychainService: 'biometric', requireAuthentication: true }),
  ...(prompt !== undefined && { authenticationPrompt: prompt }),
});

/** The phone's secure store. A call that throws means "not now", never "not there". */
export const keystore = {
  read: (name: string, options: KeystoreOptions) => SecureStore.getItemAsync(name, native(options)),
  write: (name: string, value: string, options: KeystoreOptions) =>
    SecureStore.setItemAsync(name, value, native(options)),
  remove: (name: string, options: KeystoreOptions) => SecureStore.deleteItemAsync(name, native(options)),
  canBindToBiometrics: () => SecureStore.canUseBiometricAuthentication(),
};
