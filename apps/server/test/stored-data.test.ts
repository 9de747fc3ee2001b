import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TOTP } from 'otpauth';
import { expect, inject, onTestFinished, test } from 'vitest';
import { drawReceipt } from '../src/sandbox/receipts/draw-receipt';
import { startServer } from '../src/server';
import { createDatabase, DATA_KEY, filesUnder, useBank } from './support/bank';
import { customerWithEverything, readAll } from './support/full-customer';
import { form, httpClient } from './support/http';
import { operator, PASSWORD } from './support/operator';
import { ofxOf, statementForm } from './support/outside';

const RELEASES = join(import.meta.dirname, 'releases');
const bank = useBank({ S3_URL: '' });

const postgres = (program, ...args) => execFileSync(join(inject('cluster').programs, program), args);

function scratchFolder() {
  const folder = fs.mkdtempSync(join(tmpdir(), 'bank-backup-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  return folder;
}

/** Restores a backup as the manual says, and returns the settings of a server for it. */
async function restore(backup) {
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
  return env;
}

/** Starts today's server on a restored backup, and compares all that the customer sees. */
async function expectToOpenWhole(backup) {
  const { username, refreshToken, answers } = JSON.parse(
    fs.readFileSync(join(backup, 'expected.json'), 'utf8'),
  );
  const server = await startServer(await restore(backup));
  onTestFinished(server.stop);

  const url = () => server.url;
  const user = await operator({ url }).signIn(username);
  expect(await readAll(user, Object.keys(answers))).toMatchObject(answers);
  expect((await httpClient(url).post('/auth/refresh', { refreshToken })).status).toBe(200);
  expect(
    (await user.post(`/transactions/${answers['/transactions'].items[0].id}/tags`, { name: 'After' })).status,
  ).toBeLessThan(300);
}

/** Adds an import, a split, a transfer mark, a linked payee's series and a receipt, and gives the paths that show them. */
async function importSplitAndRepeat(user) {
  const { outside, row, payee, checking } = user;
  const series = {
    kind: 'payment',
    amount: '12',
    scheduledFor: '2027-03-31',
    memo: 'Apt 4',
    repeat: { every: 'month' },
  };
  const answers = [
    await user.post(
      '/receipts',
      form({ file: (await user.get(`/statements/${user.statement.id}/file`)).bytes }),
    ),
    await user.post(
      `/accounts/${outside.id}/imports`,
      statementForm(ofxOf([['2027-01-20', '-8.00', 'SQ *KIOSK']])),
    ),
    await user.patch(`/transactions/${row.id}/parts`, { parts: [{ name: 'Résumé', amount: '3.00' }] }),
    await user.patch(`/transactions/${row.id}/transfer`, { isTransfer: true }),
    await user.patch(`/payees/${payee.id}`, { linkedAccountId: outside.id }),
    await user.post(
      '/movements',
      { ...series, fromAccountId: checking.id, payeeId: payee.id },
      { 'idempotency-key': 'series' },
    ),
  ];
  expect(answers.map(({ status }) => status)).toEqual([201, 201, 200, 200, 200, 201]);
  const receipt = `/receipts/${answers[0].body.id}`;
  await expect.poll(async () => (await user.get(receipt)).body.state, { timeout: 50_000 }).toBe('waiting');
  return [receipt, `${receipt}/file`, `/accounts/${outside.id}/imports`, '/net-worth'];
}

test('a backup restores whole, even if a photo is deleted between the dump and the file copy', async () => {
  const user = await customerWithEverything(bank);
  const laterPaths = await importSplitAndRepeat(user);
  const backup = process.env.KEEP_RELEASE ? join(RELEASES, process.env.KEEP_RELEASE) : scratchFolder();
  fs.mkdirSync(backup, { recursive: true });
  const expected = {
    username: user.username,
    refreshToken: user.refreshToken,
    answers: await readAll(user, [...user.paths, ...laterPaths]),
  };
  fs.writeFileSync(join(backup, 'expected.json'), JSON.stringify(expected));
  await bank.cli('backup', 'start');
  postgres(
    'pg_dump',
    '--format=custom',
    '--no-owner',
    `--file=${join(backup, 'bank.dump')}`,
    bank.env().DATABASE_URL,
  );
  const [photo] = await bank.sql('select id, storage_path from attachments');
  expect((await user.delete(`/attachments/${photo.id}`)).status).toBe(204);
  await bank.runJob('sweep_files');
  fs.cpSync(bank.env().FILES_DIR, join(backup, 'files'), { recursive: true });
  await bank.cli('backup', 'finish');
  await expectToOpenWhole(backup);

  await bank.runJob('sweep_files');
  expect(await bank.storedFiles()).not.toContain(photo.storage_path);
});

test('a backup that outlasts its hold on the files is told so', async () => {
  await bank.cli('backup', 'start', '--hours', '1');
  await bank.sql("update running_backup set files_kept_until = files_kept_until - interval '1 hour'");
  expect(await bank.run('backup', 'finish')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('may lack'),
  });
});

const dumpOf = ({ DATABASE_URL }) => postgres('pg_dump', DATABASE_URL).toString();

test('a backup holds no one-time code secret', async () => {
  const { otpUri } = await bank.cli('user', 'add', 'coded', '--password', PASSWORD, '--otp');
  const dump = dumpOf(bank.env());
  expect(dump).toContain('coded');
  for (const secret of [new URL(otpUri).searchParams.get('secret'), DATA_KEY])
    expect(dump).not.toContain(secret);
});

test("1.1.0's plain one-time code secret is sealed at start-up, and its codes still work", async () => {
  const env = await restore(join(RELEASES, '1.1.0'));
  const secret = 'JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP';
  const enroll = `update credentials set otp_secret = '${secret}' returning username`;
  const username = postgres('psql', '-qAt', '-c', enroll, env.DATABASE_URL).toString().trim();
  const office = operator({ url: () => server.url, env: () => env });
  expect((await office.run('user', 'code', username)).stderr).toContain('Start the server once');
  const server = await startServer(env);
  onTestFinished(server.stop);

  expect(dumpOf(env)).not.toContain(secret);
  const { challengeId } = await office.signIn(username);
  const { now } = (await office.http.get('/config')).body;
  const code = new TOTP({ secret }).generate({ timestamp: Date.parse(now) });
  expect((await office.http.post('/auth/otp', { challengeId, code })).status).toBe(200);
});

test("1.1.0's look-alike tags become one, which has the rows and the rules of all", async () => {
  const backup = join(RELEASES, '1.1.0');
  const env = await restore(backup);
  const { username } = JSON.parse(fs.readFileSync(join(backup, 'expected.json'), 'utf8'));
  const lookAlikes = `
    with made as (
      insert into tags (user_id, name)
      select user_id, unnest(array['Mom''s ❤', 'Mom’s ❤\ufe0f', 'Mo\u00adm''s\u200b ❤']) from credentials
      where username = '${username}' returning id, user_id, length(name) - 6 as place),
    rules as (insert into tag_rules (user_id, tag_id, contains) select user_id, id, 'Florist ' || place from made)
    insert into transaction_tags (transaction_id, tag_id)
    select unnest(array(select id from transactions where user_id = made.user_id order by seq limit 2 offset place)), id from made`;
  postgres('psql', '-c', lookAlikes, env.DATABASE_URL);
  const server = await startServer(env);
  onTestFinished(server.stop);

  const user = await operator({ url: () => server.url }).signIn(username);
  const kept = (await user.get('/tags')).body.items.filter(({ name }) => name.includes('❤'));
  expect(kept).toMatchObject([{ name: "Mom's ❤", count: 4 }]);
  expect((await user.get('/tag-rules')).body.items.filter(({ tagId }) => tagId === kept[0].id)).toHaveLength(
    3,
  );
  expect((await user.post('/tags', { name: 'MOM’S ❤\ufe0f' })).body).toMatchObject({ tagId: kept[0].id });
});

test.each([
  ['', 'DATA_KEY: is not set'],
  ['short', 'DATA_KEY: must have at least 32'],
  [`not ${DATA_KEY}`, 'DATA_KEY: is not the key'],
])('the data key %j stops both the server and the back office', async (key, cause) => {
  const env = { ...bank.env(), DATA_KEY: key };
  await expect(startServer(env)).rejects.toThrow(cause);
  expect(await operator({ env: () => env }).run('queue')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(cause),
  });
});

test.each(fs.readdirSync(RELEASES))('what release %s stored opens whole', (version) =>
  expectToOpenWhole(join(RELEASES, version)),
);

test('search reads a photo that release 1.1.0 stored', async () => {
  const release = join(RELEASES, '1.1.0');
  const env = await restore(release);
  const photo = filesUnder(env.FILES_DIR).find((path) => path.startsWith('attachments'));
  fs.writeFileSync(join(env.FILES_DIR, photo), await drawReceipt(['Cordless drill 79.00']));
  const server = await startServer(env);
  onTestFinished(server.stop);
  const { username } = JSON.parse(fs.readFileSync(join(release, 'expected.json'), 'utf8'));
  const user = await operator({ url: () => server.url }).signIn(username);
  const found = async () => (await user.get('/transactions?q=drill')).body.items;
  await expect.poll(found, { timeout: 50_000, interval: 500 }).toMatchObject([{ attachmentCount: 1 }]);
});
