import { appDriver } from './support/app';
import { finishFirstSignIn } from './support/lock';
import { storedNames } from './support/storage';
import { expect, test } from './support/test';

test('two phones left on Home each hear of the other within 30 seconds', async ({
  app,
  bank,
  browser,
  page,
}) => {
  const user = await bank.customer({ checking: '77.00' });
  const otherPage = await browser.newPage();
  const other = appDriver(otherPage, bank);
  for (const { clock } of [page, otherPage]) await clock.install();
  await app.signIn(user);
  await app.sees('$77.00');
  await other.signIn(user);
  await other.sees('$77.00');

  await page.clock.fastForward('00:30');
  await app.sees('New sign-in: Browser');
  await app.tap("This wasn't me");
  await app.sees('That sign-in has ended');
  await otherPage.clock.fastForward('00:30');
  await other.sees(/ended from another device/);
  await expect.poll(() => storedNames(otherPage)).toEqual([]);
  await otherPage.close();
});

test('the owner answers for new sign-ins, and a lost phone wipes itself at Unlock', async ({
  app,
  bank,
  page,
}) => {
  const user = await bank.customer({ checking: '77.00' });
  const signInOn = (model) =>
    bank.signIn(user.username, user.password, { 'x-app-platform': 'android', 'x-device-model': model });
  await app.signIn(user);
  const [own, stranger] = [await signInOn('Pixel 8'), await signInOn('Galaxy A15')];
  await app.tap('Refresh');
  await app.sees('New sign-in: Galaxy A15');
  await app.inspect('new-sign-in');
  await app.tap("This wasn't me");
  await expect(app.button(/^Call the bank/)).toBeVisible();
  await app.inspect('not-me');
  expect((await stranger.get('/me')).status).toBe(401);
  await app.tap('Close');
  await app.tap('It was me');
  await expect(app.text(/^New sign-in/)).toBeHidden();
  expect((await own.get('/me')).status).toBe(200);

  await app.tab('More');
  await app.tap('Signed-in devices');
  await app.sees('Pixel 8');
  await app.tap('Sign out all other devices');
  await app.tap('End sign-ins');
  await app.sees('No other device is signed in');
  expect((await own.get('/me')).status).toBe(401);

  await page.goto('about:blank');
  await (await signInOn('Pixel 8')).post('/sessions/end-others');
  await app.open();
  await app.sees(/ended from another device/);
  await app.inspect('sign-in-ended');
  await expect.poll(() => storedNames(page)).toEqual([]);
});

test('a note and a photo added offline outlive a change of password', async ({ app, bank, page }) => {
  const user = await bank.customer({ checking: '77.00' });
  const row = await bank.post(user.checking, '-10.00', 'Corner Bakery');
  await app.signIn(user);
  await app.tap(new RegExp(user.checking.last4));
  await app.tap(/Corner Bakery/);
  await app.cutOffApi();
  await app.fill({ Note: 'Not sent yet' });
  await app.tap('Add photo');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(/^Library/)]);
  await chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() });
  const drafts = async () => (await storedNames(page)).filter((name) => /^(user:)?draft/.test(name));
  // The photo has an entry and a file.
  await expect.poll(drafts).toHaveLength(3);

  await bank.cli('user', 'set', user.username, '--password', 'new horse');
  await app.restoreApi();
  await app.sees(/What you had not sent is kept for you/);
  await app.inspect('unsent-kept');
  const kept = ['keystore:storageKey', 'keystore:userId', ...(await drafts())].sort();
  await expect.poll(async () => (await storedNames(page)).sort()).toEqual(kept);
  await app.submitCredentials({ ...user, password: 'new horse' });
  await finishFirstSignIn(page);
  await app.tap('Send now');
  const again = await bank.signIn(user.username, 'new horse');
  await expect
    .poll(async () => (await again.get(`/transactions/${row.id}`)).body)
    .toMatchObject({ note: 'Not sent yet', attachmentCount: 1 });
});
