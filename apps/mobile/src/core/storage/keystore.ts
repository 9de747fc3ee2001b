import * as SecureStore from 'expo-secure-store';

export interface KeystoreOptions {
  /** For tokens: a refresh can land just after the screen locks. */
  whileScreenLocked?: boolean;
}

const native = ({ whileScreenLocked }: KeystoreOptions) => ({
  keychainAccessible: whileScreenLocked
    ? SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
    : SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
});

/** The phone's secure store. A call that throws means "not now", never "not there". */
export const keystore = {
  read: (name: string, options: KeystoreOptions) => SecureStore.getItemAsync(name, native(options)),
  write: (name: string, value: string, options: KeystoreOptions) =>
    SecureStore.setItemAsync(name, value, native(options)),
  remove: (name: string, options: KeystoreOptions) => SecureStore.deleteItemAsync(name, native(options)),
};
