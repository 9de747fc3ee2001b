import AsyncStorage from '@react-native-async-storage/async-storage';
import { base64 } from '@scure/base';
import { pack, unpack, type Entry } from './entry';
import { inVault } from './vault';

const PREFIX = 'user:';

/** Belongs to the signed-in user: encrypted, never evicted, and removed by the wipe. Keep it under 1 MB. */
export function userEntry<Value>(name: string): Entry<Value> {
  const key = PREFIX + name;
  return {
    read: () =>
      inVault(async ({ unseal }) => {
        const sealed = await AsyncStorage.getItem(key);
        if (sealed === null) return undefined;
        return unpack<Value>(new TextDecoder().decode(await unseal(base64.decode(sealed))));
      }),
    write: (value) =>
      inVault(async ({ seal }) => {
        await AsyncStorage.setItem(key, base64.encode(await seal(new TextEncoder().encode(pack(value)))));
      }),
    remove: () => inVault(() => AsyncStorage.removeItem(key)),
  };
}

export async function userEntryNames(startingWith = ''): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX + startingWith)).map((key) => key.slice(PREFIX.length));
}

export async function removeUserEntries(spares?: (name: string) => boolean): Promise<void> {
  const keys = (await userEntryNames()).filter((name) => !spares?.(name)).map((name) => PREFIX + name);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
