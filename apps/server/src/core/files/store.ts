import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { dataDirOf, readSettings, type Environment } from '../config';
import { HttpError } from '../errors';
import { folderStore } from './folder-store';
import { s3Settings, s3Store } from './s3-store';

/** Paths are made by the server, never from a user's text. */
export interface FileStore {
  /** Resolves once the file is durable. */
  write: (path: string, bytes: Buffer) => Promise<void>;
  /** Undefined if there is no such file. */
  read: (path: string) => Promise<Readable | undefined>;
  /** Removing a missing file succeeds. */
  remove: (path: string) => Promise<void>;
}

const unavailable = (message: string) => (cause: unknown) => {
  throw Object.assign(new HttpError(503, { code: 'storage_unavailable', message }), { cause });
};

export function openFileStore(env: Environment): FileStore {
  const store = env.S3_URL
    ? s3Store(readSettings(s3Settings, env))
    : folderStore(env.FILES_DIR || join(dataDirOf(env), 'files'));
  return {
    ...store,
    write: (path, bytes) =>
      store
        .write(path, bytes)
        .catch(unavailable('The bank cannot store files right now. Nothing was saved, so try again later')),
    read: (path) =>
      store.read(path).catch(unavailable('The bank cannot read its files right now. Try again later')),
  };
}
