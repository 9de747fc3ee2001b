import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { afterAll, test } from 'vitest';
import { useCore } from '../support/feed';
import { simulateFeed } from '../support/feed-simulation';
import { BUILT_COMMAND, startSandbox } from '../support/process';

const bank = await startSandbox({ RATE_LIMIT_PER_MINUTE: '0' });
afterAll(() => bank.discard());
const files = useCore(bank);

function start(args) {
  const command = [BUILT_COMMAND, 'bank', ...args];
  const child = spawn(process.execPath, command, { env: { DATA_DIR: bank.dataDir }, stdio: 'ignore' });
  return { exited: once(child, 'exit').then(([code]) => code), kill: () => child.kill('SIGKILL') };
}

test.each([2, 3, 4, 5])(
  "our ledger equals the core's after a month of killed imports, with seed %i",
  (seed) => simulateFeed({ bank, files, start, seed, days: 30, longestLifeMs: 1200 }),
);
