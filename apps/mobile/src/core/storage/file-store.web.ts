import type { fileStore as phoneFileStore } from './file-store';

const STORE = 'files';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('user-files');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error ?? new Error('The file store did not open'));
  });
}

/** Answers only once the transaction has committed, since a full disk shows no sooner. */
async function transact<Result>(
  mode: IDBTransactionMode,
  work: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const database = await openDatabase();
  return new Promise<Result>((resolve, reject) => {
    const transaction = database.transaction(STORE, mode);
    const request = work(transaction.objectStore(STORE));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error ?? new Error('The file store refused a change'));
  }).finally(() => database.close());
}

export const fileStore: typeof phoneFileStore = {
  read: (name) => transact('readonly', (store) => store.get(name) as IDBRequest<Uint8Array | undefined>),
  write: async (name, bytes) => void (await transact('readwrite', (store) => store.put(bytes, name))),
  remove: (name) => transact('readwrite', (store) => store.delete(name)),
  names: async () =>
    (await transact('readonly', (store) => store.getAllKeys())).filter((key) => typeof key === 'string'),
  clear: () => transact('readwrite', (store) => store.clear()),
};
