import type { Readable } from 'node:stream';
import { z } from 'zod';
import { readSettings, type Environment } from '../config';
import { folderStore } from './folder-store';

/** Paths are made by the server, never from a user's text. */
export interface FileStore {
  /** Resolves once the file is durable. */
  write: (path: string, bytes: Buffer) => Promise<void>;
  /** Undefined if there is no such file. */
  read: (path: string) => Promise<Readable | undefined>;
  /** Removing a missing file succeeds. */
  remove: (path: string) => Promise<void>;
}

const storeSettings = z.object({
  FILES_DIR: z.string({ error: 'is not set (the folder for photos, checks and statements)' }),
});

export function openFileStore(env: Environment): FileStore {
  return folderStore(readSettings(storeSettings, env).FILES_DIR);
}
