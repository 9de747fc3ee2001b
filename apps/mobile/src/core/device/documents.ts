import { nameKey } from '@bank/contract/text';
import { Directory, type File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { whileInUse } from '../in-use';
import { removeTemporaryFile, writeTemporaryFile } from '../storage/temporary-files';
import type { Document, SaveOutcome } from './document';

/** Closing the folder picker is reported as an error, with one code on Android and another on iOS. */
const CANCELLED = new Set<unknown>(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']);

const codeOf = (error: unknown) => (error as { code?: unknown }).code;

async function pickFolder(): Promise<Directory | undefined> {
  try {
    return await whileInUse(Directory.pickDirectoryAsync());
  } catch (error) {
    if (CANCELLED.has(codeOf(error))) return undefined;
    throw error;
  }
}

/** Names that the folder does not list, the plain one first. iOS refuses one that is taken, and Android may list ids. */
function* freeNames(listed: (File | Directory)[], name: string): Generator<string, never> {
  const taken = new Set(listed.map((entry) => nameKey(entry.name)));
  for (let copy = 1; ; copy++) {
    const free = copy === 1 ? name : name.replace(/(\.[^.]*)?$/, ` (${copy})$1`);
    if (!taken.has(nameKey(free))) yield free;
  }
}

/** Saves into a folder that the user picks, replacing nothing. Throws if it cannot be written there. */
export async function saveDocument({ name, type, bytes }: Document): Promise<SaveOutcome> {
  const folder = await pickFolder();
  if (!folder) return 'cancelled';
  // Android wants a bare media type, and appends an extension of its own to any other.
  const file = folder.createFile(freeNames(folder.list(), name).next().value, type.replace(/;.*/, ''));
  try {
    file.write(bytes);
  } catch (error) {
    file.delete();
    throw error;
  }
  return 'saved';
}

/** The same for a temporary file of any size, which the system copies. */
export async function saveFile(file: File, name: string): Promise<SaveOutcome> {
  const folder = await pickFolder();
  if (!folder) return 'cancelled';
  const before = folder.list();
  const names = freeNames(before, name);
  for (;;) {
    const free = names.next().value;
    // A copy into a folder takes the file's own name.
    if (nameKey(file.name) !== nameKey(free)) file.rename(free);
    try {
      await file.copy(folder);
      return 'saved';
    } catch (error) {
      if (codeOf(error) === 'ERR_DESTINATION_ALREADY_EXISTS') continue;
      const isNew = (entry: File | Directory) => !before.some(({ uri }) => uri === entry.uri);
      folder
        .list()
        .find((entry) => nameKey(entry.name).endsWith(nameKey(free)) && isNew(entry))
        ?.delete();
      throw error;
    }
  }
}

/** On Android the other app reads the file by itself, and may do so after the user is back. */
const LATE_READ_MS = 120_000;

/** Shares a temporary file and removes it. The phone does not say whether the user went through with it. */
export async function shareFile(uri: string, type: string): Promise<void> {
  await whileInUse(shareAsync(uri, { mimeType: type.replace(/;.*/, '') }));
  if (Platform.OS === 'ios') await removeTemporaryFile(uri);
  else setTimeout(() => void removeTemporaryFile(uri), LATE_READ_MS);
}

export async function shareDocument({ name, type, bytes }: Document): Promise<void> {
  const uri = await writeTemporaryFile(name, bytes);
  await shareFile(uri, type).catch(async (error: unknown) => {
    await removeTemporaryFile(uri);
    throw error;
  });
}
