import { setTimeout as pause } from 'node:timers/promises';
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
  /** For work on the server's one thread: a line that does not empty rests between turns while others are calling. */
  givesWay?: boolean;
}

interface Line {
  ownTurn: LimitFunction;
  length: number;
  since: number;
  lastTurnMs: number;
}

/** Longer than all that a screen of the app asks for. */
const LASTING_MS = 500;
const REST = { timesLastTurn: 4, mostMs: 60 };

/** Bounds the work that runs at once. A caller waits in a line of their own first, so none crowds out the others. */
export function fairTurns({ eachCaller, inAll = Infinity, patienceMs, givesWay }: TurnLimits): TakeTurn {
  const sharedTurn = pLimit(inAll);
  const lines = new Map<string, Line>();
  let latest = { caller: '', at: 0, anotherAt: 0 };
  const lastCallBesides = (caller: string) => (caller === latest.caller ? latest.anotherAt : latest.at);
  return async (caller, work) => {
    latest = { caller, at: performance.now(), anotherAt: lastCallBesides(caller) };
    const line = lines.get(caller) ?? {
      ownTurn: pLimit(eachCaller),
      length: 0,
      since: performance.now(),
      lastTurnMs: 0,
    };
    lines.set(caller, line);
    line.length++;
    const giveUpAt = performance.now() + patienceMs;
    const unlessLate = async () => {
      if (performance.now() > giveUpAt) throw bankBusy();
      const lately = performance.now() - LASTING_MS;
      if (givesWay && line.since < lately && lastCallBesides(caller) > lately)
        await pause(Math.min(line.lastTurnMs * REST.timesLastTurn, REST.mostMs));
      const started = performance.now();
      return work().finally(() => (line.lastTurnMs = performance.now() - started));
    };
    try {
      return await line.ownTurn(() => sharedTurn(unlessLate));
    } finally {
      line.length--;
      if (line.length === 0) lines.delete(caller);
    }
  };
}

const SHARE_OF_POOL = {
  // A burst of requests would all wait for the same counter.
  admission: 1 / 10,
  // A read may keep a core of the database busy, and totals use two connections.
  reads: 1 / 5,
  // Those stuck behind a lock on an account must leave room for the customer's other changes.
  changes: 1 / 2,
};

/** Holds one caller's work to its share of the pool. The rest waits as long as it would have for a connection. */
export const poolTurns = (config: Config, work: keyof typeof SHARE_OF_POOL): TakeTurn =>
  fairTurns({
    eachCaller: Math.max(1, Math.floor(config.DATABASE_POOL_SIZE * SHARE_OF_POOL[work])),
    patienceMs: boundedWaits(config.DATABASE_TIMEOUT_MS).connectionTimeoutMillis,
    givesWay: work !== 'changes',
  });
