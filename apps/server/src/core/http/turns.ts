import pLimit, { type LimitFunction } from 'p-limit';
import type { Config } from '../config';
import { boundedWaits } from '../database/connection';
import { bankBusy } from '../errors';

export type TakeTurn = <Result>(caller: string, work: () => Promise<Result>) => Promise<Result>;

interface TurnLimits {
  eachCaller: number;
  inAll?: number;
  /** Work that has waited longer is refused as busy, and never starts. */
  patienceMs: number;
}

/** Bounds the work that runs at once. A caller waits in a line of their own first, so none crowds out the others. */
export function fairTurns({ eachCaller, inAll = Infinity, patienceMs }: TurnLimits): TakeTurn {
  const sharedTurn = pLimit(inAll);
  const lines = new Map<string, { ownTurn: LimitFunction; length: number }>();
  return async (caller, work) => {
    const line = lines.get(caller) ?? { ownTurn: pLimit(eachCaller), length: 0 };
    lines.set(caller, line);
    line.length++;
    const giveUpAt = performance.now() + patienceMs;
    const unlessLate = () => (performance.now() > giveUpAt ? Promise.reject(bankBusy()) : work());
    try {
      return await line.ownTurn(() => sharedTurn(unlessLate));
    } finally {
      line.length--;
      if (line.length === 0) lines.delete(caller);
    }
  };
}

/**
 * Gives one customer's changes half of the pool at most, so that those stuck behind a lock on an account leave
 * connections for everyone else. The rest wait here, as long as they would have waited for a connection.
 */
export const customerTurns = ({ DATABASE_POOL_SIZE, DATABASE_TIMEOUT_MS }: Config): TakeTurn =>
  fairTurns({
    eachCaller: Math.floor(DATABASE_POOL_SIZE / 2),
    patienceMs: boundedWaits(DATABASE_TIMEOUT_MS).connectionTimeoutMillis,
  });
