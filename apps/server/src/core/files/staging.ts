import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { inTransaction, type Database } from '../database/connection';
import type { FileStore } from './store';

/**
 * A file that no row points at is listed in `loose_files`, from before its first byte is written. The
 * `track_files` trigger takes it off that list when a row claims it, and puts it back when the row goes.
 * So no crash leaves a row without its file, or a file that nothing will delete.
 */
interface Storage {
  db: Database;
  files: FileStore;
}

/** Stores a file and returns its path, which a row must claim. */
export type StageFile = (folder: string, extension: string, bytes: Buffer) => Promise<string>;

const SWEEP_BATCH = 200;

/** A dump may still hold a row that has gone since, so its file must stay until it is copied. */
const noBackupRuns = sql<boolean>`not exists (select from running_backup where files_kept_until > now())`;

/** Runs `work`, then deletes whichever of its staged files no row claimed. `db` must not be a transaction. */
export async function withStagedFiles<Result>(storage: Storage, work: (stage: StageFile) => Promise<Result>) {
  const { db, files } = storage;
  const writes = new Map<string, Promise<void>>();
  const write = async (path: string, bytes: Buffer) => {
    await db
      .insertInto('looseFiles')
      .values({ path, deleteAfter: sql`now() + interval '15 minutes'` })
      .execute();
    await files.write(path, bytes);
  };
  try {
    return await work(async (folder, extension, bytes) => {
      const name = randomUUID();
      const path = `${folder}/${name.slice(0, 2)}/${name}.${extension}`;
      writes.set(path, write(path, bytes));
      await writes.get(path);
      return path;
    });
  } finally {
    if (writes.size > 0) {
      await Promise.allSettled(writes.values());
      // What this misses is still listed, and the sweep job deletes it.
      await deleteLooseFiles(storage, [...writes.keys()]).catch(() => undefined);
    }
  }
}

/** Deletes the given loose files, or else a batch of those that are due. Returns how many went. */
function deleteLooseFiles({ db, files }: Storage, paths?: string[]): Promise<number> {
  return inTransaction(db, async (db) => {
    const batch = db
      .selectFrom('looseFiles')
      .select('path')
      .where((eb) => (paths ? eb('path', 'in', paths) : eb('deleteAfter', '<=', sql<string>`now()`)))
      .where(noBackupRuns)
      .limit(SWEEP_BATCH)
      .forUpdate()
      .skipLocked();
    const rows = await db.deleteFrom('looseFiles').where('path', 'in', batch).returning('path').execute();
    await Promise.all(rows.map(({ path }) => files.remove(path)));
    return rows.length;
  });
}

export async function sweepFiles(storage: Storage): Promise<void> {
  while ((await deleteLooseFiles(storage)) >= SWEEP_BATCH);
}
