import type { Attachment } from '@bank/contract/wire/transactions';
import { createStore } from 'zustand';
import { currentSignIn, perSignIn } from '../../../core/sign-in';
import { cachedFile, removeCachedFilesExcept } from '../../../core/storage/user-files';
import { userEntry } from '../../../core/storage/user-storage';
import { photosOf, withinBudget, withListing, type KeptPhoto, type PhotoSize } from '../domain/kept-photo';

const index = userEntry<KeptPhoto[]>('keptPhotos');

const fileName = (id: string, size: string) => `photo-${size}-${id}`;
const fileNames = (kept: KeptPhoto[]) =>
  kept.flatMap(({ id, bytes }) => Object.keys(bytes).map((size) => fileName(id, size)));

/** The bank's photos that this phone keeps for offline viewing. Losing one costs only a download, so nothing here fails. */
export const keptPhotos = perSignIn(() => createStore<{ kept: KeptPhoto[] }>(() => ({ kept: [] })));

const ignore = () => undefined;
const sweep = () => removeCachedFilesExcept(() => fileNames(keptPhotos().getState().kept));

/** Reads the index once per sign-in, and removes any file that a kill left out of it. */
export const restoreKeptPhotos = perSignIn(async (signIn) => {
  const kept = (await index.read().catch(ignore)) ?? [];
  if (signIn.ended) return;
  keptPhotos().setState({ kept });
  sweep().catch(ignore);
});

/** Edits the index and removes the files that it no longer names. `added` is written if the index then names it. */
async function change(
  edit: (kept: KeptPhoto[]) => KeptPhoto[],
  added?: { name: string; bytes: Uint8Array },
): Promise<void> {
  const signIn = currentSignIn();
  await restoreKeptPhotos();
  // After a wipe these photos belong to nobody.
  if (signIn.ended) return;
  const before = keptPhotos().getState().kept;
  const kept = withinBudget(edit(before));
  const changed = JSON.stringify(kept) !== JSON.stringify(before);
  if (changed) keptPhotos().setState({ kept });
  const names = new Set(fileNames(kept));
  await Promise.allSettled([
    changed && index.write(kept),
    fileNames(before).some((name) => !names.has(name)) && sweep(),
    added && names.has(added.name) && cachedFile(added.name).write(added.bytes),
  ]);
}

/** Records which photos the bank says that a transaction has. */
export const keepListing = (transactionId: string, photos: Attachment[]): Promise<void> =>
  change((kept) => withListing(kept, transactionId, photos));

export const keepPhoto = (photo: Attachment): Promise<void> =>
  change((kept) => (kept.some(({ id }) => id === photo.id) ? kept : [...kept, { ...photo, bytes: {} }]));

/** Only for a photo that is recorded, so that a download which ends after a delete leaves nothing. */
export const keepFile = (id: string, size: PhotoSize, bytes: Uint8Array): Promise<void> =>
  change(
    (kept) => {
      const found = kept.find((photo) => photo.id === id);
      if (!found) return kept;
      const grown = { ...found, bytes: { ...found.bytes, [size]: bytes.length } };
      const siblings = photosOf(kept, found.transactionId).map((photo) => (photo === found ? grown : photo));
      return withListing(kept, found.transactionId, siblings);
    },
    { name: fileName(id, size), bytes },
  );

export const dropKeptPhotos = (unwanted: (photo: KeptPhoto) => boolean): Promise<void> =>
  change((kept) => kept.filter((photo) => !unwanted(photo)));

export const readKeptFile = (id: string, size: PhotoSize): Promise<Uint8Array | undefined> =>
  cachedFile(fileName(id, size)).read().catch(ignore);
