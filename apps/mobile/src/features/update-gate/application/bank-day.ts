import { dayInZone, type Day } from '@bank/contract/days';
import { useSyncExternalStore } from 'react';
import { usePolicyStore } from './policy';

const TICK_MS = 30_000;

/** The bank's clock, as of its last answer plus the time since. */
const bankNow = (): number => Date.now() + usePolicyStore.getState().policy.clockOffsetMs;

let latest = { key: '', day: '' };

/** The day at the bank, whatever the phone's clock and zone say. */
export function bankToday(): Day {
  const { timeZone } = usePolicyStore.getState().policy;
  const now = bankNow();
  // Every render asks, and Intl is slow on a phone.
  const key = `${timeZone} ${Math.floor(now / 60_000)}`;
  if (key !== latest.key) latest = { key, day: dayInZone(new Date(now), timeZone) };
  return latest.day;
}

function onBankClock(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS);
  const stop = usePolicyStore.subscribe(listener);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** Follows midnight at the bank while the screen stays open. */
export const useBankToday = (): Day => useSyncExternalStore(onBankClock, bankToday);
