import { CHECK_SIDES, type CheckSide } from '@bank/contract/deposits';
import { prepareImage } from '../../../core/device/images';
import {
  readFileBytes,
  removeTemporaryFile,
  writeTemporaryFile,
} from '../../../core/storage/temporary-files';
import { userFile } from '../../../core/storage/user-files';

export type CheckPhotos = Record<CheckSide, Uint8Array>;

/** A check shows an account number, so a plain file of it lasts only as long as the work on it. */
async function thenRemove<Result>(uri: string, work: (uri: string) => Promise<Result>): Promise<Result> {
  try {
    return await work(uri);
  } finally {
    await removeTemporaryFile(uri);
  }
}

export const withPlainFile = async <Result>(
  name: string,
  jpeg: Uint8Array,
  work: (uri: string) => Promise<Result>,
) => thenRemove(await writeTemporaryFile(`check-${name}.jpg`, jpeg), work);

const prepared = async (uri: string, rotate = 0) =>
  thenRemove((await prepareImage(uri, { rotate })).uri, readFileBytes);

/** Turns a camera's or picker's file into the JPEG to send, held in memory. */
export const importPhoto = (uri: string): Promise<Uint8Array> => thenRemove(uri, prepared);

export const rotatePhoto = (jpeg: Uint8Array, degrees: number): Promise<Uint8Array> =>
  withPlainFile('turned', jpeg, (uri) => prepared(uri, degrees));

const savedPhoto = (side: CheckSide) => userFile(`check-${side}`);

/** Encrypted, so that a retry after a restart sends the very same bytes. */
export async function savePhotos(photos: CheckPhotos): Promise<void> {
  for (const side of CHECK_SIDES) await savedPhoto(side).write(photos[side]);
}

export async function readSavedPhotos(): Promise<CheckPhotos | undefined> {
  const [front, back] = await Promise.all(CHECK_SIDES.map((side) => savedPhoto(side).read()));
  return front && back && { front, back };
}

export const removeSavedPhotos = () => Promise.all(CHECK_SIDES.map((side) => savedPhoto(side).remove()));
