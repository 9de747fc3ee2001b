import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { writeTemporaryFile } from '../storage/temporary-files';
import type { Document, SaveOutcome } from './document';

/** Closing the folder picker is reported as an error, with one code on Android and another on iOS. */
const CANCELLED = new Set<unknown>(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']);

async function pickFolder(): Promise<Directory | undefined> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLED.has((error as { code?: unknown }).code)) return undefined;
    throw error;
  }
}

/** iOS refuses a name that is taken. Android's providers pick a free one themselves. */
function freeName(folder: Directory, name: string): string {
  const taken = new Set(folder.list().map((entry) => entry.name.toLowerCase()));
  let free = name;
  for (let copy = 2; taken.has(free.toLowerCase()); copy++)
    free = name.replace(/(\.[^.]*)?$/, ` (${copy})$1`);
  return free;
}

/** Saves into a folder that the user picks, replacing nothing. Throws if it cannot be written there. */
export async function saveDocument({ name, type, bytes }: Document): Promise<SaveOutcome> {
  const folder = await pickFolder();
  if (!folder) return 'cancelled';
  // Android wants a bare media type, and appends an extension of its own to any other.
  const file = folder.createFile(freeName(folder, name), type.replace(/;.*/, ''));
  try {
    file.write(bytes);
  } catch (error) {
    file.delete();
    throw error;
  }
  return 'saved';
}

/** The phone does not say whether the user went through with it. The other app may read late, so the copy stays until the next sweep. */
export async function shareDocument({ name, type, bytes }: Document): Promise<void> {
  await shareAsync(await writeTemporaryFile(name, bytes), { mimeType: type.replace(/;.*/, '') });
}
