import { deviceState } from '../support/device-state';

const MB = 1024 * 1024;

/** With Android's limits on both platforms. Set `fault` to a function that may throw before each call. */
export const asyncStorage = deviceState('async-storage', () => ({ items: new Map(), fault: undefined }));

const storedBytes = (items) =>
  [...items].reduce((total, [key, value]) => total + key.length + value.length, 0);

const calls = {
  getItem(key) {
    const value = asyncStorage.items.get(key) ?? null;
    if (value?.length > 2 * MB) throw new Error('Row too big to fit into CursorWindow');
    return value;
  },
  setItem(key, value) {
    if (storedBytes(new Map(asyncStorage.items).set(key, value)) > 6 * MB)
      throw new Error('database or disk is full');
    asyncStorage.items.set(key, value);
  },
  removeItem: (key) => void asyncStorage.items.delete(key),
  multiRemove: (keys) => keys.forEach((key) => asyncStorage.items.delete(key)),
  getAllKeys: () => [...asyncStorage.items.keys()],
};

export default Object.fromEntries(
  Object.entries(calls).map(([name, call]) => [
    name,
    async (...args) => {
      await asyncStorage.fault?.(name, ...args);
      return call(...args);
    },
  ]),
);
