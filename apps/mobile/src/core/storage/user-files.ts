import { Image } from 'expo-image';
import type { Entry } from './entry';
import { cacheStore, fileStore, type FileStore } from './file-store';
import { sweepTemporaryFiles } from './temporary-files';
import { inVault } from './vault';

function sealedFile(store: FileStore, name: string): Entry<Uint8Array> {
  return {
    read: () =>
      inVault(async ({ unseal }) => {
        const sealed = await store.read(name);
        return sealed && unseal(sealed);
      }),
    write: (bytes) => inVault(async ({ seal }) => store.write(name, await seal(bytes))),
    remove: () => inVault(() => store.remove(name)),
  };
}

/** A file of the signed-in user's: encrypted, never evicted, and removed by the wipe. */
export const userFile = (name: string) => sealedFile(fileStore, name);

/** The same for a copy of what the bank holds, which the system may evict. */
export const cachedFile = (name: string) => sealedFile(cacheStore, name);

export const userFileNames = async (startingWith = ''): Promise<string[]> =>
  (await fileStore.names()).filter((name) => name.startsWith(startingWith));

async function removeExcept(store: FileStore, spares: (name: string) => boolean): Promise<void> {
  for (const name of await store.names()) if (!spares(name)) await store.remove(name);
}

/** `wanted` is asked once the writes before this have landed. */
export const removeCachedFilesExcept = (wanted: () => string[]): Promise<void> =>
  inVault(async () => {
    const names = new Set(wanted());
    await removeExcept(cacheStore, (name) => names.has(name));
  });

/** Removes every file that the app, or a library on its behalf, keeps for the user. */
export async function removeUserFiles(spares?: (name: string) => boolean): Promise<void> {
  await Promise.all([
    spares ? removeExcept(fileStore, spares) : fileStore.clear(),
    cacheStore.clear(),
    sweepTemporaryFiles(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
