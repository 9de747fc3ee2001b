import type { FastifyInstance } from 'fastify';
import type { Route } from './http/routes';
import type { Job } from './jobs';
import type { Services } from './services';

/** What a feature adds to the server. */
export interface Feature {
  routes: Route[];
  /** By name, which SQL passes to `graphile_worker.add_job`. */
  jobs?: Record<string, Job>;
  /** Runs once before any route is added, for hooks and settings checks. */
  setUp?: (app: FastifyInstance, services: Services) => void | Promise<void>;
}
