import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import { z } from 'zod';
import { errorCode } from '../errors';
import type { FileStore } from './store';

const TIMEOUT_MS = 60_000;
const PROBE = 'read-check';

const required = z.string({ error: 'is needed with S3_URL' });

export const s3Settings = z.object({
  S3_URL: z.url({
    protocol: /^https?$/,
    error: "must be the bucket's address, as in https://files.bank.example/bucket",
  }),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: required,
  S3_SECRET_ACCESS_KEY: required,
});

export function s3Store(settings: z.output<typeof s3Settings>): FileStore {
  const {
    S3_URL,
    S3_REGION: region,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  const client = new AwsClient({ service: 's3', region, accessKeyId, secretAccessKey, retries: 2 });

  /** Undefined when there is no such object, which only a write may not be told. */
  async function request(method: string, path: string, body?: Buffer) {
    const url = `${S3_URL.replace(/\/+$/, '')}/${path}`;
    const response = await client.fetch(url, { method, body, signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (response.ok && method === 'GET') return response.body;
    await response.body?.cancel();
    if (response.ok || (response.status === 404 && method !== 'PUT')) return undefined;
    throw Object.assign(new Error('The file store refused a request'), { code: `S3_${response.status}` });
  }

  /** Without s3:ListBucket, AWS answers 403 for a missing object. It is missing if one that exists can be read. */
  async function missingUnlessRefused(error: unknown): Promise<undefined> {
    if (errorCode(error) !== 'S3_403') throw error;
    await request('PUT', PROBE, Buffer.from(PROBE));
    await (await request('GET', PROBE))?.cancel();
  }

  return {
    write: async (path, bytes) => void (await request('PUT', path, bytes)),
    async read(path) {
      const body = await request('GET', path).catch(missingUnlessRefused);
      return body ? Readable.fromWeb(body) : undefined;
    },
    remove: async (path) => void (await request('DELETE', path)),
  };
}
