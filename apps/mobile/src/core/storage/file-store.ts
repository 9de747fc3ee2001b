import { base64urlnopad, utf8 } from '@scure/base';
import { Directory, File, Paths } from 'expo-file-system';

const UNFINISHED = '.part';

// The documents folder, because the system may empty the cache whenever it needs space.
const folder = () => new Directory(Paths.document, 'user-files');

/** Names are encoded, so that any text is a safe file name. */
const fileOf = (name: string, suffix = '') =>
  new File(folder(), base64urlnopad.encode(utf8.decode(name)) + suffix);

const attempt = <Result>(work: () => Result): Promise<Result> => Promise.resolve().then(work);

/** Bytes by name, as they are given. */
export const fileStore = {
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
