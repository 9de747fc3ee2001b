import { sql, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const MARK = '/* prepared */';

/**
 * Ends a statement that takes longer to plan than to run, so that each connection prepares it once. It must have few
 * different texts, since a connection keeps them all, and a plan that suits any customer's values.
 */
export const PREPARED = sql.raw(MARK);

const names = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (!text.endsWith(MARK)) return undefined;
  if (!names.has(text)) names.set(text, `statement_${names.size}`);
  return names.get(text);
}

/** The driver prepares a statement that has a name, and Kysely gives none. */
export const namingPrepared = (client: pg.PoolClient) =>
  ({
    query: (text: string, values?: unknown[]) => client.query({ name: nameOf(text), text, values }),
    release: (destroy?: boolean) => client.release(destroy),
  }) as unknown as PostgresPoolClient;
