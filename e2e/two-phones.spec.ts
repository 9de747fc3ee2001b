import { outsideAccount } from '../apps/server/test/support/outside';
import { appDriver } from './support/app';
import { expect, test } from './support/test';

test('what one phone or the bank changes shows on the other phone with no tap', async ({
  page,
  app,
  bank,
  browser,
}) => {
  const user = await bank.customer({ checking: '500.00' });
  const outside = await outsideAccount(user);
  await outside.type('2026-03-02', '-216.47', { description: 'Seabright Inn' });
  const otherPage = await browser.newPage();
  const other = appDriver(otherPage, bank);
  await page.clock.install();
  for (const phone of [app, other]) {
    await phone.signIn(user);
    await phone.tap('Search');
    await phone.tap(/Seabright Inn/);
  }
  const halfAMinutePasses = () => page.clock.fastForward(29_000);

  await other.fill({ 'Add a tag': 'Trip' });
  await other.field('Add a tag').press('Enter');
  await other.fill({ Note: 'Two nights' });
  await other.sees('Saved');
  await halfAMinutePasses();
  await app.sees('“Trip” was added.');
  await expect(app.field('Note')).toHaveValue('Two nights');

  await app.tap('Back');
  await app.tap(/Seabright Inn/);
  for (const name of ['Edit transaction', 'Delete transaction', 'Delete']) await other.tap(name);
  await other.sees('Opening balance');
  await bank.sql(
    "insert into transactions (account_id, amount, description) values ($1, -4, 'Ferry')",
    user.checking.id,
  );
  await halfAMinutePasses();
  await app.sees('This transaction no longer exists');
  await app.inspect('transaction-gone');

  await page.route(/\/changes/, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Broken' } }),
  );
  await app.tap('Back');
  await app.sees('Ferry');
  await expect(app.text('Seabright Inn')).toHaveCount(0);
  await app.tap('Back');
  await app.sees('$996.00');
  await app.sees(/^Could not refresh/);
  await app.inspect('home-not-refreshed');
  await otherPage.close();
});
