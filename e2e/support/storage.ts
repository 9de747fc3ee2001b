/** Runs in the page. Counts the steps under way in the app's storage, each of which starts as the last one ends. */
export function watchStorage() {
  if (!isSecureContext || 'storageSteps' in window) return;
  window.storageSteps = 0;
  const around = ({ prototype }, name, watch) => {
    const original = prototype[name];
    prototype[name] = function (...values) {
      const result = original.apply(this, values);
      watch(result);
      return result;
    };
  };
  const [start, end] = [() => window.storageSteps++, () => window.storageSteps--];
  around(IDBFactory, 'open', start);
  around(IDBDatabase, 'close', end);
  for (const name of ['encrypt', 'decrypt'])
    around(SubtleCrypto, name, (done) => {
      start();
      done.then(end, end);
    });
}

/** The app shows an answer first, and saves its copy a few milliseconds later. */
export const copiesSaved = (page) => page.waitForFunction(() => !window.storageSteps);

/** Of every entry and file that the app keeps for a user. */
export const storedNames = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const names = Object.keys(localStorage).filter((key) => !key.startsWith('device:'));
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      names.push(...(await result(database.transaction('files').objectStore('files').getAllKeys())));
      database.close();
    }
    return names;
  });
