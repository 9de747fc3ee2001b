import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { removeTemporaryFile, writeTemporaryFile } from '../storage/temporary-files';

/** Asks for leave to add photos only, never to read them. */
export async function addToPhotoLibrary(photo: {
  name: string;
  type: string;
  bytes: Uint8Array;
}): Promise<'saved' | 'cancelled' | 'denied'> {
  if (!(await requestPermissionsAsync(true, [])).granted) return 'denied';
  const uri = await writeTemporaryFile(photo.name, photo.bytes);
  await Asset.create(uri).finally(() => removeTemporaryFile(uri));
  return 'saved';
}
