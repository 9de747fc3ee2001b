import { Logger, parseCronItems, run, type Task } from 'graphile-worker';
import { openPool } from './database/connection';
import { loggable } from './errors';
import type { Services } from './services';

export interface Job {
  /** Throwing has the job tried again, with back-off. */
  run: (services: Services, payload: unknown) => Promise<void>;
  /** A cron pattern. Such a job also runs at start-up, to catch up after downtime. */
  schedule?: string;
}

/** The queue's own log lines quote error messages, which can hold account data. */
export const silentQueueLogger = new Logger(() => () => undefined);

const CONCURRENCY = 4;

/** Starts working the queue, and returns the function that drains and stops it. */
export async function startJobs(jobs: Record<string, Job>, services: Services): Promise<() => Promise<void>> {
  const task =
    (name: string, job: Job): Task =>
    (payload) =>
      job.run(services, payload).catch((error: unknown) => {
        services.log.error({ job: name, error: loggable(error) }, 'job failed');
        throw error;
      });
  const scheduled = Object.entries(jobs).flatMap(([name, { schedule }]) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  const pgPool = openPool({ connectionString: services.config.DATABASE_URL, max: CONCURRENCY });
  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: silentQueueLogger,
    taskList: Object.fromEntries(Object.entries(jobs).map(([name, job]) => [name, task(name, job)])),
    parsedCronItems: parseCronItems(scheduled),
  });
  await Promise.all(scheduled.map(({ task }) => runner.addJob(task, {}, { jobKey: task })));
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
