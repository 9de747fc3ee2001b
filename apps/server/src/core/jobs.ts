import { setTimeout as pause } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import { openPool } from './database/connection';
import { loggable } from './errors';
import type { Services } from './services';

export interface Job {
  /** Throwing has the job tried again, with back-off. A long job should end when `stopping` says so. */
  run: (services: Services, payload: unknown, stopping: AbortSignal) => Promise<void>;
  /** A cron pattern. Such a job also runs at start-up, to catch up after downtime. */
  schedule?: string;
  /** A server runs only one at a time. Those that come meanwhile become one more run, without a payload. */
  alone?: true;
}

/** The queue's own log lines quote error messages, which can hold account data. */
export const silentQueueLogger = new Logger(() => () => undefined);

export const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;
const LAST_BATCH_MS = 2000;

function oneAtATime(name: string, task: Task): Task {
  let isRunning = false;
  let isWanted = false;
  return async (payload, helpers) => {
    isWanted = isRunning;
    if (isRunning) return;
    isRunning = true;
    try {
      await task(payload, helpers);
    } finally {
      isRunning = false;
    }
    if (isWanted) await helpers.addJob(name, {}, { maxAttempts: 1 });
  };
}

function runnerOptions(jobs: Record<string, Job>, services: Services, stopping: AbortSignal): RunnerOptions {
  const task = (name: string, job: Job): Task => {
    const logged: Task = (payload) =>
      job.run(services, payload, stopping).catch((error: unknown) => {
        services.log.error({ job: name, error: loggable(error) }, 'job failed');
        throw error;
      });
    return job.alone ? oneAtATime(name, logged) : logged;
  };
  const entries = Object.entries(jobs);
  return {
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Unbatched, a job's completion is not awaited: stopping would lose it, and a database fault would be unhandled.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: silentQueueLogger,
    taskList: Object.fromEntries(entries.map(([name, job]) => [name, task(name, job)])),
    // A scheduled job's next run is its retry.
    parsedCronItems: parseCronItems(
      entries.flatMap(([task, { schedule }]) =>
        schedule ? [{ task, match: schedule, options: { maxAttempts: 1 } }] : [],
      ),
    ),
  };
}

/** Once two batches of completions have failed, a runner drains but never settles its promises. */
function watched(runner: Runner) {
  const drained = new Promise((resolve) => {
    runner.events.once('pool:gracefulShutdown:complete', resolve);
    runner.events.once('pool:gracefulShutdown:error', resolve);
  }).then(() => pause(LAST_BATCH_MS, undefined, { ref: false }));
  const stop = () => void runner.stop().catch(() => undefined);
  return { stop, ended: Promise.race([runner.promise, drained]).then(stop, stop) };
}

/** Starts working the queue, and returns the function that drains and stops it. */
export async function startJobs(jobs: Record<string, Job>, services: Services): Promise<() => Promise<void>> {
  const pgPool = openPool({ connectionString: services.config.DATABASE_URL, max: JOB_CONCURRENCY });
  const stopper = new AbortController();
  const stopping = stopper.signal;
  const start = async () => {
    for (const [name, { schedule }] of Object.entries(jobs)) {
      if (schedule) await pgPool.query('select graphile_worker.add_job($1, job_key := $1)', [name]);
    }
    return watched(await run({ ...runnerOptions(jobs, services, stopping), pgPool }));
  };
  let runner = await start();

  // The runner gives up when it loses the database at a bad moment, and the jobs must outlive that.
  const supervised = (async () => {
    for (;;) {
      await runner.ended;
      if (stopping.aborted) return;
      services.log.warn('restarting the job runner');
      await pause(RESTART_DELAY_MS);
      runner = await start().catch(() => runner);
      if (stopping.aborted) runner.stop();
    }
  })();

  return async () => {
    stopper.abort();
    runner.stop();
    await supervised;
    await pgPool.end();
  };
}
