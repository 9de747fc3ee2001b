import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test } from 'vitest';
import { startServer } from '../src/server';
import { createDatabase, DATA_KEY, useBank } from './support/bank';
import { customerWithEverything, readAll } from './support/full-customer';
import { httpClient } from './support/http';
import { operator } from './support/operator';

const RELEASES = join(import.meta.dirname, 'releases');
const bank = useBank({ S3_URL: '' });

const postgres = (program, ...args) => execFileSync(join(inject('cluster').programs, program), args);

function scratchFolder() {
  const folder = fs.mkdtempSync(join(tmpdir(), 'bank-backup-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  return folder;
}

/** Restores a backup as the manual says, starts today's server on it, and compares all that the customer sees. */
async function expectToOpenWhole(backup) {
  const { username, refreshToken, answers } = JSON.parse(
    fs.readFileSync(join(backup, 'expected.json'), 'utf8'),
  );
  const env = {
    DATABASE_URL: await createDatabase('template0'),
    FILES_DIR: scratchFolder(),
    SIGNING_KEY: randomUUID(),
    DATA_KEY,
    PORT: '0',
    LOG_LEVEL: 'silent',
  };
  postgres(
    'pg_restore',
    '--no-owner',
    '--exit-on-error',
    `--dbname=${env.DATABASE_URL}`,
    join(backup, 'bank.dump'),
  );
  fs.cpSync(join(backup, 'files'), env.FILES_DIR, { recursive: true });
  const server = await startServer(env);
  onTestFinished(server.stop);

  const url = () => server.url;
  const user = await operator({ url }).signIn(username);
  expect(await readAll(user, Object.keys(answers))).toMatchObject(answers);
  expect((await httpClient(url).post('/auth/refresh', { refreshToken })).status).toBe(200);
  expect(
    (await user.post(`/transactions/${answers['/transactions'].items[0].id}/tags`, { name: 'After' })).status,
  ).toBeLessThan(300);
}

test('a backup restores whole', async () => {
  const user = await customerWithEverything(bank);
  const backup = process.env.KEEP_RELEASE ? join(RELEASES, process.env.KEEP_RELEASE) : scratchFolder();
  fs.mkdirSync(backup, { recursive: true });
  const expected = {
    username: user.username,
    refreshToken: user.refreshToken,
    answers: await readAll(user, user.paths),
  };
  fs.writeFileSync(join(backup, 'expected.json'), JSON.stringify(expected));
  postgres(
    'pg_dump',
    '--format=custom',
    '--no-owner',
    `--file=${join(backup, 'bank.dump')}`,
    bank.env().DATABASE_URL,
  );
  fs.cpSync(bank.env().FILES_DIR, join(backup, 'files'), { recursive: true });
  await expectToOpenWhole(backup);
});

test.each(fs.readdirSync(RELEASES))('what release %s stored opens whole', (version) =>
  expectToOpenWhole(join(RELEASES, version)),
);
