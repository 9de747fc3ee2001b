import { resolve } from 'node:path';
import { z } from 'zod';
import { UsageError } from './errors';

export const setting = (hint: string) => z.string({ error: `is not set (${hint})` });

export const keySetting = setting('make one with: openssl rand -base64 48').min(
  32,
  'must have at least 32 characters',
);

const port = z.coerce.number().int().min(0).max(65535);

const listenSettings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(8080),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(0).default(1200),
  TRUST_PROXY: z.string().optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

const serverSettings = listenSettings.extend({
  DATABASE_URL: setting("the bank's PostgreSQL connection string"),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  DATABASE_TIMEOUT_MS: z.coerce.number().int().min(1000).max(3_600_000).default(9000),
  SIGNING_KEY: keySetting,
  DATA_KEY: keySetting,
});

export type Environment = Record<string, string | undefined>;
export type Config = z.output<typeof serverSettings>;

/** Reads settings from the environment, where an empty value counts as unset. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  throw new UsageError(
    parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
  );
}

/** For an optional service. Half of its settings is a mistake that would go unnoticed, so it stops the start. */
export const readIfAnySet = <Schema extends z.ZodObject>(schema: Schema, env: Environment) =>
  Object.keys(schema.shape).some((name) => env[name]) ? readSettings(schema, env) : undefined;

export const readConfig = (env: Environment): Config => readSettings(serverSettings, env);

export const dataDirOf = (env: Environment): string => resolve(env.DATA_DIR || '.data');
