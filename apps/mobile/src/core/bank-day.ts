import { dayInZone, type Day } from '@bank/contract/days';
import { useSyncExternalStore } from 'react';
import { createStore } from 'zustand';

const TICK_MS = 30_000;

interface BankClock {
  timeZone: string;
  /** How far the bank's clock is ahead of the phone's. */
  clockOffsetMs: number;
}

const clock = createStore<BankClock>(() => ({ timeZone: 'UTC', clockOffsetMs: 0 }));

export const setBankClock = ({ timeZone, clockOffsetMs }: BankClock): void =>
  clock.setState({ timeZone, clockOffsetMs });

/** The bank's clock, as of its last answer plus the time since. */
export const bankNow = (): number => Date.now() + clock.getState().clockOffsetMs;

let latest = { key: '', day: '' };

/** The day at the bank, whatever the phone's clock and zone say. */
export function bankToday(): Day {
  const { timeZone } = clock.getState();
  const now = bankNow();
  // Every render asks, and Intl is slow on a phone.
  const key = `${timeZone} ${Math.floor(now / 60_000)}`;
  if (key !== latest.key) latest = { key, day: dayInZone(new Date(now), timeZone) };
  return latest.day;
}

function onBankClock(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS);
  const stop = clock.subscribe(listener);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** Follows midnight at the bank while the screen stays open. */
export const useBankToday = (): Day => useSyncExternalStore(onBankClock, bankToday);
