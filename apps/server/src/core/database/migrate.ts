import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { migrations } from '../../migrations';
import { UsageError } from '../errors';
import { silentQueueLogger } from '../jobs';
import { openPool } from './connection';

/** Brings the schema up to date. Servers that start together take turns, so each step runs once. */
export async function migrate(connectionString: string): Promise<void> {
  const pool = openPool({ connectionString, max: 2 });
  try {
    const client = await pool.connect();
    try {
      await client.query("select pg_advisory_lock(hashtext('personal-banking migrations'))");
      await migrateJobQueue({ pgPool: pool, logger: silentQueueLogger });
      await client.query('create table if not exists schema_migrations (name text primary key)');
      const { rows } = await client.query<{ name: string }>('select name from schema_migrations');
      const unknown = rows.find(({ name }) => !(name in migrations));
      if (unknown) throw new UsageError(`This database is from a newer release (it has ${unknown.name})`);
      for (const [name, statements] of Object.entries(migrations)) {
        if (rows.some((row) => row.name === name)) continue;
        await client.query('begin');
        await client.query(statements);
        await client.query('insert into schema_migrations values ($1)', [name]);
        await client.query('commit');
      }
    } finally {
      // Closing the connection frees the lock and rolls back a step that failed.
      client.release(true);
    }
  } finally {
    await pool.end();
  }
}
