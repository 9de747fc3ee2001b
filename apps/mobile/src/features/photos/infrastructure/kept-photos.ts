import { createStore } from 'zustand';
import { currentSignIn, perSignIn } from '../../../core/sign-in';
import { cachedFile, removeCachedFilesExcept } from '../../../core/storage/user-files';
import { userEntry } from '../../../core/storage/user-storage';
import { isRecent } from '../../../core/store/holdings';
import { bankStore } from '../../../core/store/store';
import { withFile, withinBudget, type KeptPhoto, type PhotoSize } from '../domain/kept-photo';

const index = userEntry<KeptPhoto[]>('keptPhotos');

const fileName = (id: string, size: string) => `photo-${size}-${id}`;
const fileNames = (kept: KeptPhoto[]) =>
  kept.flatMap(({ id, bytes }) => Object.keys(bytes).map((size) => fileName(id, size)));

/** The bank's photos that this phone keeps for offline viewing. Losing one costs only a download, so nothing here fails. */
export const keptPhotos = perSignIn(() => createStore<{ kept: KeptPhoto[] }>(() => ({ kept: [] })));

const ignore = () => undefined;
const sweep = () => removeCachedFilesExcept(() => fileNames(keptPhotos().getState().kept));

/** Reads the index once per sign-in, and removes any file that a kill left out of it. */
const restore = perSignIn(async (signIn) => {
  const kept = (await index.read().catch(ignore)) ?? [];
  if (signIn.ended) return;
  keptPhotos().setState({ kept });
  sweep().catch(ignore);
});

/** Only these are kept, since the phone would not hear of every delete among the others. */
function recentPhotoIds(): Set<string> {
  const held = bankStore().getState();
  const rows = [...held.rows.values()].filter((row) => row.attachments.length > 0 && isRecent(held, row));
  return new Set(rows.flatMap(({ attachments }) => attachments.map(({ id }) => id)));
}

/** Removes the pictures that are gone or over the budget, after counting the one that is `added`. */
export async function tidyKeptPhotos(added?: {
  id: string;
  size: PhotoSize;
  bytes: Uint8Array;
}): Promise<void> {
  const signIn = currentSignIn();
  await restore();
  if (signIn.ended) return;
  const before = keptPhotos().getState().kept;
  const wanted = recentPhotoIds();
  const all = added ? withFile(before, added.id, added.size, added.bytes.length) : before;
  const kept = withinBudget(all.filter(({ id }) => wanted.has(id)));
  if (!added && kept.length === before.length) return;
  keptPhotos().setState({ kept });
  await Promise.allSettled([
    index.write(kept),
    kept.length < all.length && sweep(),
    added && kept.at(-1)?.id === added.id && cachedFile(fileName(added.id, added.size)).write(added.bytes),
  ]);
}

export const keepFile = (id: string, size: PhotoSize, bytes: Uint8Array) =>
  tidyKeptPhotos({ id, size, bytes });

export const readKeptFile = (id: string, size: PhotoSize): Promise<Uint8Array | undefined> =>
  cachedFile(fileName(id, size)).read().catch(ignore);
