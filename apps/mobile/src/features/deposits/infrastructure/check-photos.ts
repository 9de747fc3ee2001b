import { CHECK_SIDES, type CheckSide } from '@bank/contract/deposits';
import type { PrepareOptions } from '../../../core/device/image-size';
import { prepareImage } from '../../../core/device/images';
import { CHECK_FILE_PREFIX } from '../../../core/storage/entry-names';
import { readFileBytes } from '../../../core/storage/temporary-files';
import { userFile } from '../../../core/storage/user-files';
import { thenRemove, withPlainCopy } from '../../../core/storage/plain-copies';

export type CheckPhotos = Record<CheckSide, Uint8Array>;

/** Moves a camera's or picker's file into memory. */
export const importPhoto = (uri: string): Promise<Uint8Array> => thenRemove(uri, readFileBytes);

/** The JPEG to send. */
export const preparePhoto = (taken: Uint8Array, options: PrepareOptions): Promise<Uint8Array> =>
  withPlainCopy('check.jpg', taken, async (uri) =>
    thenRemove((await prepareImage(uri, options)).uri, readFileBytes),
  );

const savedPhoto = (side: CheckSide) => userFile(CHECK_FILE_PREFIX + side);

/** Encrypted, so that a retry after a restart sends the very same bytes. */
export async function savePhotos(photos: CheckPhotos): Promise<void> {
  for (const side of CHECK_SIDES) await savedPhoto(side).write(photos[side]);
}

export async function readSavedPhotos(): Promise<CheckPhotos | undefined> {
  const [front, back] = await Promise.all(CHECK_SIDES.map((side) => savedPhoto(side).read()));
  return front && back && { front, back };
}

export const removeSavedPhotos = () => Promise.all(CHECK_SIDES.map((side) => savedPhoto(side).remove()));
