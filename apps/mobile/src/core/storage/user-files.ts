import { Image } from 'expo-image';
import type { Entry } from './entry';
import { fileStore } from './file-store';
import { sweepTemporaryFiles } from './temporary-files';
import { inVault } from './vault';

/** A file of the signed-in user's: encrypted, never evicted, and removed by the wipe. */
export function userFile(name: string): Entry<Uint8Array> {
  return {
    read: () =>
      inVault(async ({ unseal }) => {
        const sealed = await fileStore.read(name);
        return sealed && unseal(sealed);
      }),
    write: (bytes) => inVault(async ({ seal }) => fileStore.write(name, await seal(bytes))),
    remove: () => inVault(() => fileStore.remove(name)),
  };
}

export const userFileNames = async (startingWith = ''): Promise<string[]> =>
  (await fileStore.names()).filter((name) => name.startsWith(startingWith));

/** Removes every file that the app, or a library on its behalf, keeps for the user. */
export async function removeAllUserFiles(): Promise<void> {
  await Promise.all([
    fileStore.clear(),
    sweepTemporaryFiles(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
