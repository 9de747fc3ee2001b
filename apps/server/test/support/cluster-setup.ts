import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { buildServer } from '../../../../scripts/lib/targets.js';
import { migrate } from '../../src/core/database/migrate';
import { startCluster } from '../../src/sandbox/postgres/cluster';
import { startObjectStore } from './object-store';

/** One private cluster for the run, with a migrated template that each test file copies. */
export default async function setup(project) {
  // Files are read by the built worker, also when the server runs from the source.
  await buildServer();
  const dataDir = mkdtempSync(join(tmpdir(), 'bank-test-'));
  const cluster = await startCluster(dataDir);
  let objectStore;
  const tearDown = async () => {
    await objectStore?.stop();
    await cluster.stop();
    for (const folder of [cluster.home, dataDir]) rmSync(folder, { recursive: true, force: true });
  };
  try {
    const admin = new pg.Client(cluster.url);
    await admin.connect();
    // It does not outlive the run.
    await admin.query('alter system set fsync = off');
    await admin.query('select pg_reload_conf()');
    await admin.query('create database migrated');
    await admin.end();
    await migrate(cluster.url.replace(/postgres$/, 'migrated'));
    if (process.env.SEVERAL_SERVERS) objectStore = await startObjectStore(join(dataDir, 'objects'));
  } catch (error) {
    await tearDown();
    throw error;
  }
  project.provide('cluster', { url: cluster.url, programs: cluster.programs, bucket: objectStore?.bucket });
  return tearDown;
}
