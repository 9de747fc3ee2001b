import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { Cluster } from '../../apps/server/src/sandbox/postgres/cluster';

const HEADING = `-- The schema as the migrations leave it. Written by \`npm run schema\`, for reading only.
SET check_function_bodies = false;`;

/** pg_dump's own comments, settings and guards. */
const NOISE =
  /^(--( Name: .*| Dumped .*| PostgreSQL database dump.*)?|SET .*|SELECT pg_catalog\..*|\\(un)?restrict .*)\n/gm;

const runOn = ({ programs, url }: Cluster, database: string, program: string, args: string[], input = '') =>
  execFileSync(join(programs, program), [...args, url.replace(/postgres$/, database)], {
    encoding: 'utf8',
    input,
  });

export function dumpSchema(cluster: Cluster, database = 'postgres'): string {
  const options = ['--schema-only', '--no-owner', '--no-privileges', '--exclude-schema=graphile_worker'];
  const dump = runOn(cluster, database, 'pg_dump', options).replace(NOISE, '').replaceAll('public.', '');
  return `${HEADING}\n\n${dump.replace(/\n{3,}/g, '\n\n').trim()}\n`;
}

/** Each PostgreSQL version words a dump its own way, so both texts pass through the one at hand. */
export function isSameSchema(cluster: Cluster, one: string, other: string): boolean {
  const reworded = (schema: string, database: string) => {
    const psql = ['--quiet', '--no-psqlrc', '--set=ON_ERROR_STOP=1'];
    runOn(cluster, 'postgres', 'psql', psql, `create database ${database}`);
    runOn(cluster, database, 'psql', psql, schema);
    return dumpSchema(cluster, database);
  };
  return one === other || reworded(one, 'one') === reworded(other, 'other');
}
