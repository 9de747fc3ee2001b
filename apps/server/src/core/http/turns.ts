import pLimit, { type LimitFunction } from 'p-limit';
import type { Config } from '../config';
import { boundedWaits } from '../database/connection';
import { bankBusy } from '../errors';

export type TakeTurn = <Result>(userId: string, change: () => Promise<Result>) => Promise<Result>;

/**
 * Gives one customer's changes half of the pool at most, so that those stuck behind a lock on an account leave
 * connections for everyone else. The rest wait here, as long as they would have waited for a connection.
 */
export function customerTurns({ DATABASE_POOL_SIZE, DATABASE_TIMEOUT_MS }: Config): TakeTurn {
  const patienceMs = boundedWaits(DATABASE_TIMEOUT_MS).connectionTimeoutMillis;
  const lines = new Map<string, { inTurn: LimitFunction; length: number }>();
  return async (userId, change) => {
    const line = lines.get(userId) ?? { inTurn: pLimit(Math.floor(DATABASE_POOL_SIZE / 2)), length: 0 };
    lines.set(userId, line);
    line.length++;
    const giveUpAt = performance.now() + patienceMs;
    try {
      return await line.inTurn(() => (performance.now() > giveUpAt ? Promise.reject(bankBusy()) : change()));
    } finally {
      if (--line.length === 0) lines.delete(userId);
    }
  };
}
