import type { DemoUser } from '@bank/contract/wire/session';
import type { FastifyInstance } from 'fastify';
import { readConfig, type Environment } from './core/config';
import { openDataKey } from './core/data-key';
import { boundedWaits, openDatabase } from './core/database/connection';
import { migrate } from './core/database/migrate';
import { openFileStore } from './core/files/store';
import { createApp, type LogStream } from './core/http/app';
import { mount } from './core/http/mount';
import { poolTurns } from './core/http/turns';
import { JOB_CONCURRENCY, startJobs } from './core/jobs';
import type { Services } from './core/services';
import { features } from './features';
import { authenticator } from './features/session/authenticate';
import { passwordChecker } from './features/session/passwords';

const EXPORT_CONNECTIONS = 2;
const PATIENT_POOL_WAIT_MS = 60_000;

interface ServerOptions extends Pick<Services, 'sampleStatement'> {
  demoUsers?: DemoUser[];
  logStream?: LogStream;
  /** Runs once the schema is current, before the first request is taken. */
  beforeListening?: (app: FastifyInstance, services: Services) => Promise<void>;
}

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs under way, then lets go of the database. */
  stop: () => Promise<void>;
}

/** Starts the API and its jobs. */
export async function startServer(env: Environment, options: ServerOptions = {}): Promise<RunningServer> {
  const config = readConfig(env);
  const files = openFileStore(env);
  await migrate(config.DATABASE_URL);
  const app = await createApp(config, options.logStream);
  const db = openDatabase(
    config.DATABASE_URL,
    config.DATABASE_POOL_SIZE,
    boundedWaits(config.DATABASE_TIMEOUT_MS),
  );
  const patientDb = openDatabase(config.DATABASE_URL, JOB_CONCURRENCY + EXPORT_CONNECTIONS, {
    connectionTimeoutMillis: PATIENT_POOL_WAIT_MS,
  });

  let stopJobs: (() => Promise<void>) | undefined;
  const stop = async () => {
    await Promise.all([app.close(), stopJobs?.()]);
    await Promise.all([db.destroy(), patientDb.destroy()]);
  };
  try {
    const dataKey = await openDataKey(patientDb, env);
    const checkPassword = passwordChecker(db, config, env);
    const demoUsers = options.demoUsers ?? [];
    const services: Services = {
      config,
      env,
      db,
      patientDb,
      files,
      dataKey,
      checkPassword,
      log: app.log,
      demoUsers,
      sampleStatement: options.sampleStatement,
    };
    const patientServices = { ...services, db: patientDb };
    for (const feature of features) await feature.setUp?.(app, services);
    const admission = {
      authenticate: authenticator(services),
      turnToRead: poolTurns(config, 'reads'),
      turnToChange: poolTurns(config, 'changes'),
    };
    for (const route of features.flatMap((feature) => feature.routes)) mount(app, route, services, admission);
    await options.beforeListening?.(app, patientServices);
    stopJobs = await startJobs(
      Object.fromEntries(features.flatMap(({ jobs }) => Object.entries(jobs ?? {}))),
      patientServices,
    );
    return { url: await app.listen({ host: config.HOST, port: config.PORT }), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
