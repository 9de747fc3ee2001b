import type { DemoUser } from '@bank/contract/wire/session';
import type { FastifyInstance } from 'fastify';
import { readConfig, type Environment } from './core/config';
import { openDatabase } from './core/database/connection';
import { migrate } from './core/database/migrate';
import { openFileStore } from './core/files/store';
import { createApp, type LogStream } from './core/http/app';
import { mount } from './core/http/mount';
import { startJobs } from './core/jobs';
import type { Services } from './core/services';
import { features } from './features';
import { authenticator } from './features/session/authenticate';

interface ServerOptions {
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
  const db = openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  const services: Services = { config, env, db, files, log: app.log, demoUsers: options.demoUsers ?? [] };

  let stopJobs: (() => Promise<void>) | undefined;
  const stop = async () => {
    await Promise.all([app.close(), stopJobs?.()]);
    await db.destroy();
  };
  try {
    for (const feature of features) await feature.setUp?.(app, services);
    const authenticate = authenticator(services);
    for (const route of features.flatMap((feature) => feature.routes))
      mount(app, route, services, authenticate);
    await options.beforeListening?.(app, services);
    stopJobs = await startJobs(
      Object.fromEntries(features.flatMap(({ jobs }) => Object.entries(jobs ?? {}))),
      services,
    );
    return { url: await app.listen({ host: config.HOST, port: config.PORT }), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
