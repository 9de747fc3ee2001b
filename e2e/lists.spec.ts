import { outsideAccount } from '../apps/server/test/support/outside';
import { expect, test } from './support/test';

const ROW = /[-+]\$[\d,.]+$/;

test('an account shows seven rows before scrolling, and sums only under a filter', async ({ app, page }) => {
  await app.signIn({ username: 'demo' });
  await app
    .button(/Checking/)
    .first()
    .click();
  await expect(app.control('heading', 'Pending')).toBeVisible();
  await expect(app.button(ROW).nth(6)).toBeInViewport({ ratio: 1 });
  const sums = page.getByRole('group', { name: 'Totals of all matches' });
  await expect(sums).toHaveCount(0);
  await app.inspect('account-list');
  await app.control('checkbox', 'Untagged').click();
  await expect(sums).toBeVisible();
});

test('so does an outside account, under its buttons and with a heading for each row', async ({
  app,
  bank,
}) => {
  const user = await bank.customer();
  const account = await outsideAccount(user);
  for (const day of '1234567') await account.type(`2026-01-0${day}`, '-5.00');
  await app.signIn(user);
  await app.tap(/^Fund/);
  await expect(app.button(ROW).nth(6)).toBeInViewport({ ratio: 1 });
});

test('a list scrolls past the saved rows to its oldest with a few dozen mounted', async ({
  app,
  bank,
  page,
}) => {
  const user = await bank.customer({ checking: '0' });
  await bank.cli('generate', user.checking.id, '--count', 700);
  await bank.post(user.checking, '-1.00', 'Zanzibar Ferry', '--date', '2015-05-01');
  await app.signIn(user);
  await app.tap(/^Checking/);
  await app.button(ROW).first().hover();
  const mounted = () => page.locator('button', { hasText: ROW }).count();
  let mostMounted = 0;
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    mostMounted = Math.max(mostMounted, await mounted());
    expect(await app.text('Zanzibar Ferry').count()).toBe(1);
  }).toPass({ intervals: [20], timeout: 90_000 });
  expect(mostMounted).toBeGreaterThan(10);
  expect(mostMounted).toBeLessThan(120);
});

test('a list can shrink while its rows are being measured', async ({ app, bank, page }) => {
  const user = await bank.customer({ checking: '0' });
  for (const name of ['Ferry', 'Ferry', 'Ferry', 'Ferry', 'Kiosk'])
    await bank.post(user.checking, '-1.00', name);
  await app.signIn(user);
  // A row reports its size on a timer, which is held here until a search has moved the row up.
  await page.evaluate(() => {
    const later = window.setTimeout;
    window.held = [];
    window.setTimeout = (work, ms) => (ms === 0 ? window.held.push(work) : later(work, ms));
  });
  await app.tap('Search');
  await expect(app.button(ROW)).toHaveCount(5);
  await app.fill({ 'Search transactions': 'ferry' });
  await expect(app.button(ROW)).toHaveCount(4);
  await page.evaluate(() => window.held.forEach((work) => work()));
  await expect(app.button(ROW)).toHaveCount(4);
});
