import { pack, unpack } from './entry';
import { userFile, userFileNames } from './user-files';
import { userEntry, userEntryNames } from './user-storage';

// Copies of what the bank holds. They are files, since Android allows entries 6 MB in all, which drafts need.
const PREFIX = 'cache:';

const fileOf = (name: string) => userFile(PREFIX + name);

/** Where releases up to 1.1.0 kept the same copy. */
const oldEntryOf = <Value>(name: string) => userEntry<Value>(PREFIX + name);

/** An unreadable copy is a miss: the bank is simply asked again. */
export const readCopy = <Value>(name: string): Promise<Value | undefined> =>
  fileOf(name)
    .read()
    .then((bytes) =>
      bytes ? unpack<Value>(new TextDecoder().decode(bytes)) : oldEntryOf<Value>(name).read(),
    )
    .catch(() => undefined);

export async function saveCopy(name: string, value: unknown): Promise<void> {
  await fileOf(name).write(new TextEncoder().encode(pack(value)));
  await oldEntryOf(name).remove();
}

export async function dropCopies(unwanted: (name: string) => boolean): Promise<void> {
  const stored = [...(await userFileNames(PREFIX)), ...(await userEntryNames(PREFIX))];
  const names = stored.map((name) => name.slice(PREFIX.length)).filter(unwanted);
  await Promise.all(names.flatMap((name) => [fileOf(name).remove(), oldEntryOf(name).remove()]));
}
