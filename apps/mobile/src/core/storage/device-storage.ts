import AsyncStorage from '@react-native-async-storage/async-storage';
import { pack, unpack, type Entry } from './entry';

/** Belongs to the phone, not the user: stored in the clear, and kept through sign-out. */
export function deviceEntry<Value>(name: string): Entry<Value> {
  const key = `device:${name}`;
  return {
    async read() {
      const text = await AsyncStorage.getItem(key);
      return text === null ? undefined : unpack<Value>(text);
    },
    write: (value) => AsyncStorage.setItem(key, pack(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}
