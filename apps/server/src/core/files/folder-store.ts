import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { errorCode } from '../errors';
import type { FileStore } from './store';

async function writeDurably(path: string, bytes?: Buffer): Promise<void> {
  const handle = await open(path, bytes ? 'w' : 'r', 0o600);
  try {
    if (bytes) await handle.writeFile(bytes);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function folderStore(folder: string): FileStore {
  const root = resolve(folder);
  return {
    async write(path, bytes) {
      const file = join(root, path);
      const firstCreated = await mkdir(dirname(file), { recursive: true, mode: 0o700 });
      await writeDurably(file, bytes);
      // A new name lasts through a power cut only once the folder that lists it is synced too.
      for (let entry = file; entry !== dirname(firstCreated ?? file); entry = dirname(entry)) {
        await writeDurably(dirname(entry));
      }
    },
    async read(path) {
      try {
        return (await open(join(root, path))).createReadStream();
      } catch (error) {
        if (errorCode(error) === 'ENOENT') return undefined;
        throw error;
      }
    },
    remove: (path) => rm(join(root, path), { force: true }),
  };
}
