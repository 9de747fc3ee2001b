import type { Day } from '@bank/contract/days';
import { CamelCasePlugin, Kysely, PostgresDialect, sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import { namingPrepared } from './prepared';
import type { DB } from './tables';

/** The pool or an open transaction. */
export type Database = Kysely<DB>;

const CONNECT_TIMEOUT_MS = 5000;
/** The system's own default is two hours, long after a firewall has dropped a quiet connection. */
const KEEP_ALIVE_MS = 30_000;

/** Days stay text, instants become ISO text, and counts become numbers. Money is text already. */
function wireTypes() {
  const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
  const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, (text) => text);
  types.setTypeParser(TIMESTAMPTZ, (text) => parseInstant(text).toISOString());
  types.setTypeParser(INT8, Number);
  return types;
}

export function openPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    ...config,
  });
  // A lost connection also fails its query, which reports it. Unheard, the event would end the process.
  const ignore = () => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

/**
 * For requests, so that one stuck transaction cannot take every connection. A lock is given up on first, which frees
 * a connection for whoever is waiting for one.
 */
export const boundedWaits = (timeoutMs: number) => ({
  lock_timeout: Math.round(timeoutMs / 3),
  connectionTimeoutMillis: Math.round(timeoutMs / 2),
  statement_timeout: timeoutMs,
  idle_in_transaction_session_timeout: timeoutMs,
});

type Waits = Partial<ReturnType<typeof boundedWaits>>;

const lostConnections = new WeakSet<Error>();

/** The driver gives these no code, so they are known by where they come from. */
export const isLostConnection = (error: Error): boolean => lostConnections.has(error);

function noteDriverError(error: unknown): void {
  // The server's own answers, and our mistakes, are of other classes.
  if (error instanceof Error && error.constructor === Error) lostConnections.add(error);
}

const pools = new WeakMap<Database, pg.Pool>();

export const poolOf = (db: Database): pg.Pool | undefined => pools.get(db);

export function openDatabase(connectionString: string, poolSize = 2, waits: Waits = {}): Database {
  const { connectionTimeoutMillis = CONNECT_TIMEOUT_MS, ...timeouts } = waits;
  // Compiling a plan costs far more than any of our queries takes to run.
  const settings = { ...timeouts, jit: 'off' };
  const pool = openPool({
    connectionString,
    max: poolSize,
    types: wireTypes(),
    connectionTimeoutMillis,
    // Not as start-up parameters, which PgBouncer refuses or drops.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it, whatever its types say.
    onConnect: (client) =>
      client.query('select set_config(key, value, false) from json_each_text($1)', [settings]),
  });
  const connect = () =>
    pool.connect().then(namingPrepared, (error: unknown) => {
      noteDriverError(error);
      throw error;
    });
  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
    log: (event) => (event.level === 'error' ? noteDriverError(event.error) : undefined),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  pools.set(db, pool);
  return db;
}

/** Joins the transaction that `db` is already in, or starts one. */
export function inTransaction<Result>(
  db: Database,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  return db.isTransaction ? work(db) : db.transaction().execute(work);
}

export async function selectValue<Value>(db: Database, value: RawBuilder<Value>): Promise<Value> {
  return (await db.selectNoFrom(value.as('value')).executeTakeFirstOrThrow()).value as Value;
}

export const bankNow = sql<string>`bank_now()`;

export const bankToday = (db: Database): Promise<Day> => selectValue(db, sql<Day>`bank_today()`);
