import { asyncStorage } from '../device/@react-native-async-storage+async-storage';
import { allAppFiles } from '../device/expo-file-system';
import { secureStore } from '../device/expo-secure-store';

export const MINUTE = 60_000;

/** Gives a function that moves the wall clock, and the steady one by the same unless told otherwise. */
export function movableClocks() {
  const [wallNow, steadyNow] = [Date.now, performance.now];
  let ahead;
  beforeEach(() => {
    ahead = { wall: 0, steady: 0 };
    Date.now = () => wallNow() + ahead.wall;
    performance.now = () => wallNow() + ahead.steady;
  });
  afterEach(() => {
    Date.now = wallNow;
    performance.now = steadyNow;
  });
  return (wall, steady = wall) => void (ahead = { wall: ahead.wall + wall, steady: ahead.steady + steady });
}

export function expectNothingStored() {
  const entries = [...asyncStorage.items.keys()].filter((key) => !key.startsWith('device:'));
  expect([...secureStore.items.keys(), ...entries, ...allAppFiles()]).toEqual([]);
}
