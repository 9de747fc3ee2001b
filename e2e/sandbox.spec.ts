import { runningSandboxSettings } from '../apps/server/src/sandbox/data-dir';
import { startCommand } from '../apps/server/test/support/process';
import { expect, test } from './support/test';

test('a killed sandbox starts again with its data, seeds nothing twice, and keeps its folder to itself', async ({
  bank,
}) => {
  const user = await bank.customer({ checking: '12.34' });
  await bank.restart('SIGKILL');
  expect(bank.process().output()).not.toContain('Adding demo data');
  expect((await user.get('/accounts')).body.items).toMatchObject([{ currentBalance: '12.34' }]);
  await expect(startCommand('sandbox', { DATA_DIR: bank.dataDir, PORT: '0' })).rejects.toThrow(
    'already uses',
  );
});

test('a production server offers neither the demo users nor the browser build', async ({ bank }) => {
  const settings = {
    ...runningSandboxSettings({ DATA_DIR: bank.dataDir }),
    SIGNING_KEY: 'k'.repeat(32),
    PORT: '0',
  };
  const server = await startCommand('serve', settings);
  expect(await (await fetch(`${server.url}/demo-users`)).json()).toMatchObject({ items: [] });
  expect((await fetch(server.url)).status).toBe(404);
  expect(await server.stop()).toBe(0);
});
