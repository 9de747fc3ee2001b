import type { LockPorts, LockRecord } from './lock';

/** The lock's record in memory, kept in step with a store that may refuse any write. */
export function createRecordKeeper(write: LockPorts['writeRecord']) {
  let record: LockRecord | undefined;
  let behind = false;

  async function store(next: LockRecord): Promise<boolean> {
    record = next;
    behind = true;
    try {
      await write(next);
    } catch {
      return false;
    }
    if (record === next) behind = false;
    return true;
  }

  return {
    get: () => record,

    adopt(stored: LockRecord | undefined): void {
      record = stored;
      behind = false;
    },

    /** For a change that counts only once it is stored. False, and undone, if the store refused. */
    async commit(next: LockRecord): Promise<boolean> {
      const before = record;
      const stored = await store(next);
      if (!stored && record === next) record = before;
      return stored;
    },

    /** For a change that holds at once. `catchUp` stores it later if the store refuses now. */
    async amend(change: Partial<LockRecord>): Promise<void> {
      if (record) await store({ ...record, ...change });
    },

    async catchUp(): Promise<void> {
      if (record && behind) await store(record);
    },
  };
}
