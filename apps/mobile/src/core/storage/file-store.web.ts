import type { FileStore } from './file-store';

const STORE = 'files';

function openDatabase(name: string): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error ?? new Error('The file store did not open'));
  });
}

/** Answers only once the transaction has committed, since a full disk shows no sooner. */
async function transact<Result>(
  databaseName: string,
  mode: IDBTransactionMode,
  work: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const database = await openDatabase(databaseName);
  return new Promise<Result>((resolve, reject) => {
    const transaction = database.transaction(STORE, mode);
    const request = work(transaction.objectStore(STORE));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error ?? new Error('The file store refused a change'));
  }).finally(() => database.close());
}

const createFileStore = (database: string): FileStore => ({
  read: (name) =>
    transact(database, 'readonly', (store) => store.get(name) as IDBRequest<Uint8Array | undefined>),
  write: async (name, bytes) =>
    void (await transact(database, 'readwrite', (store) => store.put(bytes, name))),
  remove: (name) => transact(database, 'readwrite', (store) => store.delete(name)),
  names: async () =>
    (await transact(database, 'readonly', (store) => store.getAllKeys())).filter(
      (key) => typeof key === 'string',
    ),
  clear: () => transact(database, 'readwrite', (store) => store.clear()),
});

export const fileStore = createFileStore('user-files');
export const cacheStore = createFileStore('user-cache');
