import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate } from '../../apps/server/src/core/database/migrate';
import { startCluster } from '../../apps/server/src/sandbox/postgres/cluster';
import { dumpSchema, isSameSchema } from './dump';
import { tableTypes } from './table-types';

const SCHEMA_FILE = 'apps/server/schema.sql';
const TYPES_FILE = 'apps/server/src/core/database/tables.ts';

const dataDir = mkdtempSync(join(tmpdir(), 'bank-schema-'));
const cluster = await startCluster(dataDir);
try {
  await migrate(cluster.url);
  const schema = dumpSchema(cluster);
  const types = await tableTypes(cluster.url, TYPES_FILE);
  if (!process.argv.includes('--check')) {
    writeFileSync(SCHEMA_FILE, schema);
    writeFileSync(TYPES_FILE, types);
  } else if (
    types !== readFileSync(TYPES_FILE, 'utf8') ||
    !isSameSchema(cluster, schema, readFileSync(SCHEMA_FILE, 'utf8'))
  ) {
    console.error(`${SCHEMA_FILE} or ${TYPES_FILE} is behind the migrations. Run: npm run schema`);
    process.exitCode = 1;
  }
} finally {
  await cluster.stop();
  for (const folder of [cluster.home, dataDir]) rmSync(folder, { recursive: true, force: true });
}
