import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { root } from '../../../scripts/lib/shell.js';
import { buildServer } from '../../../scripts/lib/targets.js';
import { createDatabase } from './support/bank';
import { startDirectory } from './support/directory';
import { operator } from './support/operator';
import { BUILT_COMMAND, startCommand } from './support/process';

const EXAMPLES = join(root, 'docs/examples');

test('the commands of "Going live" lead from an empty database to a reconciled history', async () => {
  const page = readFileSync(join(root, 'docs/going-live.md'), 'utf8');
  const [serving, loading] = page.match(/(?<=```sh\n)[^`]+/g);
  const [directory] = await Promise.all([startDirectory({ ana: 'her own', zoe: 'hers' }), buildServer()]);
  onTestFinished(() => directory.stop());
  const ourOwn = {
    DATABASE_URL: await createDatabase('template0'),
    FILES_DIR: mkdtempSync(join(tmpdir(), 'bank-live-')),
    SIGNING_KEY: randomUUID(),
    DATA_KEY: randomUUID(),
    ...directory.settings,
  };
  onTestFinished(() => rmSync(ourOwn.FILES_DIR, { recursive: true }));
  // Only the settings that the page names.
  const env = Object.fromEntries(serving.match(/[A-Z_]+(?==)/g).map((name) => [name, ourOwn[name]]));
  const server = await startCommand(/^personal-banking (\w+)$/m.exec(serving)[1], { ...env, PORT: '0' });
  onTestFinished(() => server.stop());

  const installed = `personal-banking() { "${process.execPath}" "${BUILT_COMMAND}" "$@"; }`;
  const { stdout } = await promisify(execFile)('bash', ['-ec', `${installed}\n${loading}`], {
    cwd: EXAMPLES,
    env: { ...env, PATH: process.env.PATH },
  });
  expect(stdout).toContain('Balances compared: 4. All agree');

  const bank = operator({ url: () => server.url });
  const ana = await bank.signIn('ana', 'her own');
  const list = async (path) => (await ana.get(path)).body.items;
  const accounts = await list('/accounts');
  expect(accounts).toMatchObject([
    { last4: '4821', currentBalance: '1717.01', availableBalance: '1679.01' },
    { currentBalance: '5509.12', institution: { name: 'Example Credit Union' } },
    { currentBalance: '0.00', closedOn: '2026-11-20' },
  ]);
  const history = await list(`/accounts/${accounts[0].id}/transactions`);
  expect(history.map(({ amount }) => amount)).toEqual(['-38.00', '-51.36', '-1650.00', '2418.37', '1000.00']);
  expect(await list('/cards')).toMatchObject([{ last4: '0937', status: 'active' }, { status: 'closed' }]);
  const { bytes } = await ana.get(`/statements/${(await list('/statements'))[0].id}/file`);
  expect(bytes).toEqual(readFileSync(join(EXAMPLES, 'statement.pdf')));
  expect((await bank.http.post('/auth/login', { username: 'zoe', password: 'hers' })).status).toBe(403);
});
