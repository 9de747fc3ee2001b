import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { root } from '../../../../scripts/lib/shell.js';
import { freePort } from '../../src/sandbox/postgres/cluster';

const KEYS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const client = new AwsClient({ ...KEYS, service: 's3', region: 'us-east-1', retries: 0 });

/** SeaweedFS's program: the one that WEED names, or conda-forge's, installed on first use. */
function weedProgram() {
  const prefix = join(root, '.cache/seaweedfs');
  const program = process.env.WEED ?? join(prefix, 'bin/weed');
  if (!existsSync(program))
    execFileSync('micromamba', ['create', '-qy', '-p', prefix, '-c', 'conda-forge', 'seaweedfs']);
  return program;
}

/** An S3-compatible store on loopback, with one bucket. */
export async function startObjectStore(folder) {
  mkdirSync(folder);
  const identity = {
    name: 'bank',
    actions: ['Admin'],
    credentials: [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }],
  };
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) ports[flag] = await freePort();
  }
  const flags = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 128,
    'volume.max': 20,
  };
  const args = Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`);
  const weed = spawn(weedProgram(), ['server', ...args], { cwd: folder, stdio: 'ignore' });
  const exited = once(weed, 'exit');
  const stop = () => (weed.kill('SIGKILL'), exited);

  const bucket = `http://127.0.0.1:${ports['s3.port']}/bank`;
  const put = (url, body?) =>
    client.fetch(url, { method: 'PUT', body }).then(
      ({ ok }) => ok,
      () => false,
    );
  for (let attempt = 0; attempt < 240; attempt++) {
    await put(bucket);
    if (await put(`${bucket}/ready`, 'yes')) return { bucket, stop };
    await pause(500);
  }
  await stop();
  throw new Error('SeaweedFS did not start');
}

export const objectStoreSettings = (bucket, prefix) => ({
  S3_URL: `${bucket}/${prefix}`,
  S3_ACCESS_KEY_ID: KEYS.accessKeyId,
  S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
});

export async function objectPaths({ S3_URL }) {
  const [, bucket, prefix] = /^(.*)\/([^/]+)$/.exec(S3_URL);
  const listing = await (await client.fetch(`${bucket}?list-type=2&prefix=${prefix}/`)).text();
  return [...listing.matchAll(/<Key>[^/]+\/(.*?[^/])<\/Key>/g)].map(([, path]) => path);
}
