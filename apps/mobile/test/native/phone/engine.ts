import { createContext, runInContext } from 'node:vm';

/** What V8 has and Hermes does not. */
const NOT_IN_HERMES = {
  globalThis: 'console Atomics FinalizationRegistry SharedArrayBuffer WebAssembly',
  Intl: 'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
  'Array.prototype': 'toSorted',
  'ArrayBuffer.prototype': 'maxByteLength resizable resize',
  'Intl.NumberFormat.prototype': 'formatToParts',
};

/** A JavaScript world with what Hermes and React Native's C++ give a bundle. Errors in its tasks go to `report`. */
export function createEngine(report) {
  const context = createContext();
  const run = (code, filename?) => runInContext(code, context, { filename, displayErrors: false });
  for (const [owner, names] of Object.entries(NOT_IN_HERMES))
    for (const name of names.split(' ')) run(`delete ${owner}.${name}`);

  const global = run('globalThis');
  const timers = new Set();
  let stopped = false;
  const task =
    (work, ...args) =>
    () => {
      try {
        if (!stopped) work(...args);
      } catch (error) {
        report(error);
      }
    };
  const timer =
    (start) =>
    (work, delay, ...args) => {
      const id = Number(start(task(work, ...args), delay).unref());
      timers.add(id);
      return id;
    };
  Object.assign(global, {
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException(error) {
      report(error);
      return true;
    },
    // Levels 2 and 3 are warnings and errors.
    nativeLoggingHook: (message, level) => level >= 2 && report(message),
    nativePerformanceNow: () => performance.now(),
    setTimeout: timer(setTimeout),
    setInterval: timer(setInterval),
    requestAnimationFrame: (work) => global.setTimeout(() => work(performance.now()), 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    atob,
    btoa,
    TextEncoder: class {
      encode = (text) => new global.Uint8Array(Buffer.from(text));
    },
  });
  return {
    global,
    run,
    task,
    stop() {
      stopped = true;
      for (const id of timers) clearTimeout(id);
    },
  };
}

/** A native object on which any call that is not `given` does nothing. */
export const standIn = (
  given = {},
  answer = (name) => (name.endsWith('Async') ? Promise.resolve(null) : undefined),
) =>
  new Proxy(given, {
    get: (_, name) =>
      name in given || !/^(?!then$)[a-z]/.test(String(name)) ? given[name] : () => answer(name),
  });

/** Native modules by name. All exist but the `absent` ones, so that a new library needs no entry to load. */
export function moduleRegistry(given, absent, make) {
  const made = {};
  return new Proxy(made, {
    get: (_, name) =>
      typeof name === 'string' && /^[A-Z]/.test(name) && !absent.test(name)
        ? (made[name] ??= standIn(make(given[name] ?? {})))
        : undefined,
  });
}
