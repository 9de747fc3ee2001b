import { test } from 'vitest';
import { useBank } from './support/bank';
import { useCore } from './support/feed';
import { simulateFeed } from './support/feed-simulation';
import { operator } from './support/operator';

const bank = useBank();
const files = useCore(bank);

/** In this process, where cutting its connections stands for a kill. The release layer `feed` kills real ones. */
function start(args) {
  const env = { ...bank.env(), DATABASE_URL: `${bank.env().DATABASE_URL}?application_name=feed` };
  let hasExited = false;
  const exited = operator({ ...bank, env: () => env })
    .run(...args)
    .then(({ code }) => code)
    .finally(() => (hasExited = true));
  // Between two tries at a locked step it has no query to lose, and would connect again.
  async function kill() {
    while (!hasExited)
      await bank.sql(`select count(pg_terminate_backend(pid)), pg_sleep(0.05) from pg_stat_activity
        where datname = current_database() and application_name = 'feed'`);
  }
  return { exited, kill };
}

test("after repeats, reordering and kills, our ledger equals the core's", () =>
  simulateFeed({ bank, files, start, seed: 1, days: 10, longestLifeMs: 150 }));
