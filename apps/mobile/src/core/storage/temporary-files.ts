import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../ids';

const OUR_FOLDER = 'Temporary';
const PICKED_PHOTOS = 'ImagePicker';

/** The others are where the camera, the pickers and the image manipulator leave plain copies. */
const FOLDERS = [OUR_FOLDER, PICKED_PHOTOS, 'DocumentPicker', 'Camera', 'ImageManipulator', 'Contacts'];

/** A place for a file that the phone itself will write. */
export function newTemporaryFile(name: string): File {
  const folder = new Directory(Paths.cache, OUR_FOLDER, newId());
  folder.create({ intermediates: true });
  return new File(folder, name);
}

/** A plain file for another library or app to read. Gives its URI, which ends in `name`. */
export function writeTemporaryFile(name: string, bytes: Uint8Array): Promise<string> {
  return Promise.resolve().then(() => {
    const file = newTemporaryFile(name);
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

export function sweepTemporaryFiles({ keepPickedPhotos = false } = {}): Promise<void> {
  for (const name of FOLDERS)
    if (!(keepPickedPhotos && name === PICKED_PHOTOS))
      removeIfPossible(() => new Directory(Paths.cache, name));
  return Promise.resolve();
}
