import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../ids';

const OUR_FOLDER = 'Temporary';
const PICKER_FOLDER = 'ImagePicker';

/** The others are where the camera, the pickers and the image manipulator leave plain copies. */
const FOLDERS = [OUR_FOLDER, PICKER_FOLDER, 'Camera', 'ImageManipulator', 'Contacts'];

const PICKER_GRACE_MS = 24 * 60 * 60_000;

/** A plain file for another library or app to read. Gives its URI, which ends in `name`. */
export function writeTemporaryFile(name: string, bytes: Uint8Array): Promise<string> {
  return Promise.resolve().then(() => {
    const folder = new Directory(Paths.cache, OUR_FOLDER, newId());
    folder.create({ intermediates: true });
    const file = new File(folder, name);
    file.write(bytes);
    return file.uri;
  });
}

export const readFileBytes = async (uri: string): Promise<Uint8Array> => new File(uri).bytes();

function removeIfPossible(open: () => File | Directory): void {
  try {
    const found = open();
    if (found.exists) found.delete();
  } catch {
    // The next sweep tries again.
  }
}

/** Never fails, and touches nothing outside the app's cache. */
export function removeTemporaryFile(uri: string): Promise<void> {
  if (uri.startsWith(Paths.cache.uri)) removeIfPossible(() => new File(uri));
  return Promise.resolve();
}

export function sweepTemporaryFiles(): Promise<void> {
  for (const name of FOLDERS) removeIfPossible(() => new Directory(Paths.cache, name));
  return Promise.resolve();
}

/** Removes what a killed run left. A recent pick stays, since Android may be restarting the app to deliver it. */
export function sweepAtLaunch(): void {
  for (const name of FOLDERS)
    if (name !== PICKER_FOLDER) removeIfPossible(() => new Directory(Paths.cache, name));
  try {
    for (const picked of new Directory(Paths.cache, PICKER_FOLDER).list())
      if (picked instanceof File && (picked.lastModified ?? 0) < Date.now() - PICKER_GRACE_MS)
        picked.delete();
  } catch {
    // Nothing was ever picked, or the next launch tries again.
  }
}
