import { finishFirstSignIn } from './support/lock';
import { expect, test } from './support/test';

test.afterEach(async ({ bank }) => {
  await bank.sql(
    "update app_config set min_version = '0.0.0', latest_version = null, message = null, scheduled_min_version = null, scheduled_from = null",
  );
  await statusBecomes(bank, 401);
});

/** A server can be a second behind the database. */
async function statusBecomes(bank, status) {
  const asOldApp = () => bank.http.get('/accounts', { 'x-app-version': '0.0.1', 'x-app-platform': 'web' });
  await expect.poll(async () => (await asOldApp()).status, { intervals: [100] }).toBe(status);
}

test('acceptance 1: Update required, offline too, until the minimum is lowered', async ({
  app,
  bank,
  page,
}) => {
  await app.signIn(await bank.customer({ checking: '1234.56', savings: '0' }));
  await app.tab('Move money');
  await app.fill({ Amount: '42.17' });
  await app.tab('Home');
  await bank.cli(
    'min-version',
    '99.0.0',
    '--force',
    '--message',
    'This update keeps your accounts safe. It takes about a minute.',
  );
  await statusBecomes(bank, 426);
  await app.tap('Refresh');
  await app.sees('Update required');
  await expect(app.text('$1,234.56')).toHaveCount(0);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await app.inspect('update-required');

  await bank.cli('min-version', '0.0.0');
  await expect(app.text('$1,234.56').first()).toBeVisible({ timeout: 15_000 });
  await app.tab('Move money');
  await expect(app.field('Amount')).toHaveValue('42.17');
  await app.tab('Home');

  await bank.sql("update app_config set min_version = '99.0.0'");
  await statusBecomes(bank, 426);
  await app.tap('Refresh');
  await app.sees('Update required');
  await app.cutOffApi();
  await page.reload();
  await app.tap('Check again');
  await app.sees(/could not be reached/);
  await app.sees('99.0.0');

  await bank.cli('min-version', '0.0.0');
  await app.restoreApi();
  await expect(app.text('Update required')).toBeHidden({ timeout: 15_000 });
});

test("a captive portal's page does not lift the block", async ({ app, bank, page }) => {
  await bank.cli('min-version', '99.0.0', '--force');
  await app.open();
  await app.sees('Update required');
  await page.route('**/config', (route) =>
    route.fulfill({ contentType: 'text/html', body: '{"minVersion":"0.0.0"}' }),
  );
  await app.tap('Check again');
  await app.sees(/could not be reached/);
  await app.sees('Update required');
});

test('a newer version is offered, and a scheduled minimum is announced', async ({ app, bank }) => {
  await bank.cli('latest-version', '99.0.0');
  await app.signIn(await bank.customer({ checking: '1234.56' }));
  await app.sees('Version 99.0.0 is available');
  await app.inspect('update-available');
  await app.tap('Not now');
  await expect(app.text('Version 99.0.0 is available')).toBeHidden();

  const [{ day }] = await bank.sql('select (bank_today() + 5)::text as day');
  await bank.cli('min-version', '99.0.0', '--from', day);
  await app.restart();
  await app.sees(/^This version stops working on/);
  await app.inspect('update-countdown');
});

test('once the block lifts, a refused sign-in shows no error, and a refused transfer is back at Review', async ({
  app,
  bank,
  page,
}) => {
  async function tapIntoBlock(name) {
    await bank.cli('min-version', '99.0.0', '--force');
    await statusBecomes(bank, 426);
    await app.tap(name);
    await app.sees('Update required');
    await bank.cli('min-version', '0.0.0');
    await statusBecomes(bank, 401);
    await expect(app.text('Update required')).toBeHidden({ timeout: 15_000 });
  }
  const user = await bank.customer({ checking: '50.00', savings: '0' });
  await app.open();
  await app.fill({ Username: user.username, Password: user.password });
  await tapIntoBlock('Sign in');
  await expect(app.text(/no longer supported/)).toBeHidden();
  await app.tap('Sign in');
  await finishFirstSignIn(page);

  await app.tab('Move money');
  await app.fill({ Amount: '20' });
  await app.tap('Review');
  await expect(app.button('Confirm')).toBeEnabled();
  await tapIntoBlock('Confirm');
  await app.sees('Your transfer was not sent');
  await app.inspect('turned-away');
  await app.tap('Confirm');
  await app.sees('Transfer sent');
  expect((await user.get('/movements')).body.items).toHaveLength(1);
});
