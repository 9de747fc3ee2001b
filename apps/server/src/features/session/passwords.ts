import { createHmac } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { setTimeout as pause } from 'node:timers/promises';
import { nameKey, tidy } from '@bank/contract/text';
import { sql } from 'kysely';
import { readIfAnySet, type Config, type Environment } from '../../core/config';
import { selectValue, type Database } from '../../core/database/connection';
import { fairTurns } from '../../core/http/turns';
import type { CheckPassword } from '../../core/password-check';
import { findCredentials } from './credentials';
import { directoryPasswords, directorySettings } from './directory';
import { countTry, uncountTry } from './lockout';
import { matchesHash } from './password-hashes';

/** Whatever knows the customers' passwords. */
export interface PasswordSource {
  /** How many checks may run together. */
  atOnce: number;
  /** The least time that a refusal must take, to hide whether the username exists. */
  refusalMs?: () => number;
  accepts: (attempt: {
    username: string;
    password: string;
    passwordHash?: string | null;
  }) => Promise<boolean>;
}

/** The app gives up after 15 s. */
const PATIENCE_MS = 12_000;

function storedHashes(db: Database, config: Config): PasswordSource {
  const firstHashFrom = (userId: string) => sql`(select password_hash from credentials
    where user_id >= ${userId} and password_hash is not null order by user_id limit 1)`;
  return {
    // Half of the cores, and of Node's four worker threads, stay free for everyone who is signed in.
    atOnce: availableParallelism() < 4 ? 1 : 2,
    async accepts({ username, password, passwordHash }) {
      // Hashes differ in cost, so an unknown name borrows some customer's, and always the same one.
      const near = createHmac('sha256', config.DATA_KEY).update(nameKey(username)).digest('hex').slice(0, 32);
      const decoy = sql<string | null>`coalesce(${firstHashFrom(near)}, ${firstHashFrom('0'.repeat(32))})`;
      const borrowed = await selectValue(db, decoy);
      const hash = passwordHash ?? borrowed;
      return hash !== null && (await matchesHash(hash, password)) && hash === passwordHash;
    },
  };
}

/** Returns the function that checks a password in its turn, and counts a wrong one towards the lockout. */
export function passwordChecker(db: Database, config: Config, env: Environment): CheckPassword {
  const directory = readIfAnySet(directorySettings, env);
  const source = directory ? directoryPasswords(directory) : storedHashes(db, config);
  const takeTurn = fairTurns({ eachCaller: source.atOnce, inAll: source.atOnce, patienceMs: PATIENCE_MS });

  async function check(username: string, password: string) {
    const started = performance.now();
    await countTry(db, username);
    let isWrong = false;
    try {
      const credentials = await findCredentials(db, username);
      isWrong = !(await source.accepts({ username, ...credentials, password }));
      return { isWrong, credentials, started };
    } finally {
      if (!isWrong) await uncountTry(db, username);
    }
  }

  return async (origin, { username, password }) => {
    const { started, ...verdict } = await takeTurn(origin, () => check(tidy(username), password));
    if (verdict.isWrong && source.refusalMs)
      await pause(Math.max(0, started + source.refusalMs() - performance.now()));
    return verdict;
  };
}
