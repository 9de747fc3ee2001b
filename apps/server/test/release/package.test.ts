import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { appDriver } from '../../../../e2e/support/app';
import { chromiumOptions } from '../../../../scripts/lib/chromium.js';
import { root, run } from '../../../../scripts/lib/shell.js';
import { startSandbox } from '../support/process';

/** As from a user's own shell: npm's settings for this test run must not reach the install. */
const outsideNpm = Object.fromEntries(
  Object.keys(process.env)
    .filter((name) => /^(npm_|INIT_CWD|NODE_ENV)/.test(name))
    .map((name) => [name, undefined]),
);

async function tarball(folder) {
  await run('npm', ['pack', '--pack-destination', folder], { env: outsideNpm, quiet: true });
  return join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.tgz')),
  );
}

test.each([
  ['a tarball', tarball],
  ['a git URL', () => `git+file://${root}`],
])('installed from %s, the command reads a receipt and imports a file', async (_name, source) => {
  const folder = mkdtempSync(join(tmpdir(), 'bank-install-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'package.json'), '{}');
  await run('npm', ['install', await source(folder)], { cwd: folder, env: outsideNpm, quiet: true });

  const command = join(folder, 'node_modules/.bin/personal-banking');
  await expect(run(command, ['serve'], { env: { DATABASE_URL: '' }, quiet: true })).rejects.toThrow(
    'DATABASE_URL: is not set',
  );
  const bank = await startSandbox({}, command);
  onTestFinished(bank.discard);
  const env = { DATA_DIR: bank.dataDir, DATABASE_URL: '' };
  expect(await run(command, ['bank', 'account', 'list', 'demo'], { env, quiet: true })).toContain(
    'Everyday Checking',
  );
  await expect
    .poll(() => bank.sql('select merchant from receipts'), { timeout: 60_000 })
    .toEqual([{ merchant: "Nonna's Kitchen" }]);

  const browser = await chromium.launch(chromiumOptions());
  onTestFinished(() => browser.close());
  const app = appDriver(await browser.newPage(), bank);
  await app.signIn({ username: 'demo' });
  await app.sees('Everyday Checking');
  for (const name of ['Add outside account', /^Import a file/, 'Try a sample file', 'Add account'])
    await app.tap(name);
  await expect
    .poll(() => bank.sql('select from imports where added > 0'), { timeout: 15_000 })
    .toHaveLength(1);
});
