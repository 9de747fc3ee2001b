import { removeTemporaryFile, writeTemporaryFile } from './temporary-files';

/** Uses an unencrypted file, and removes it however that ends. The next launch sweeps one that stays. */
export async function thenRemove<Result>(
  uri: string,
  work: (uri: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(uri);
  } finally {
    await removeTemporaryFile(uri).catch(() => undefined);
  }
}

/** The phone's uploader, converter and photo library read only files, so they get one for as long as they need it. */
export const withPlainCopy = async <Result>(
  name: string,
  bytes: Uint8Array,
  work: (uri: string) => Promise<Result>,
) => thenRemove(await writeTemporaryFile(name, bytes), work);
