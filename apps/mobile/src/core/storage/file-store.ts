import { base64urlnopad, utf8 } from '@scure/base';
import { Directory, File, Paths } from 'expo-file-system';

const UNFINISHED = '.part';

const attempt = <Result>(work: () => Result): Promise<Result> => Promise.resolve().then(work);

/** Bytes by name, as they are given. */
function createFileStore(folder: () => Directory) {
  /** Names are encoded, so that any text is a safe file name. */
  const fileOf = (name: string, suffix = '') =>
    new File(folder(), base64urlnopad.encode(utf8.decode(name)) + suffix);

  return {
    async read(name: string): Promise<Uint8Array | undefined> {
      const file = fileOf(name);
      return file.exists ? file.bytes() : undefined;
    },
    /** Writes beside the file and then moves, so that a full disk never leaves half of one. */
    async write(name: string, bytes: Uint8Array): Promise<void> {
      folder().create({ idempotent: true, intermediates: true });
      const unfinished = fileOf(name, UNFINISHED);
      unfinished.write(bytes);
      await unfinished.move(fileOf(name), { overwrite: true });
    },
    remove: (name: string): Promise<void> =>
      attempt(() => {
        const file = fileOf(name);
        if (file.exists) file.delete();
      }),
    names: (): Promise<string[]> =>
      attempt(() =>
        (folder().exists ? folder().list() : [])
          .filter(({ name }) => !name.endsWith(UNFINISHED))
          .map(({ name }) => utf8.encode(base64urlnopad.decode(name))),
      ),
    clear: (): Promise<void> =>
      attempt(() => {
        if (folder().exists) folder().delete();
      }),
  };
}

export type FileStore = ReturnType<typeof createFileStore>;

export const fileStore = createFileStore(() => new Directory(Paths.document, 'user-files'));

/** The system may empty this one whenever it needs space, and leaves it out of backups. */
export const cacheStore = createFileStore(() => new Directory(Paths.cache, 'user-cache'));
