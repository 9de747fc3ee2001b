import { confirmWithPasscode, finishFirstSignIn, PASSCODE, tapPasscode, unlock } from './support/lock';
import { storedNames } from './support/storage';
import { expect, test } from './support/test';

/** React Native's browser build takes a hidden page for the background. */
const setVisibility = (page, value) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('acceptance 3: Passcode lockout', async ({ app, bank, page }) => {
  const user = await bank.customer({ checking: '1244.56' });
  await bank.post(user.checking, '-10.00', 'Corner Bakery');
  await app.open();
  await app.submitCredentials(user);
  await tapPasscode(page, '1234');
  await app.sees(/Digits in a row are too easy to guess/);
  await app.inspect('passcode-setup');
  await finishFirstSignIn(page);
  await app.tap(new RegExp(user.checking.last4));
  await app.tap(/Corner Bakery/);
  await app.cutOffApi();
  await app.fill({ Note: 'Not sent yet' });
  await app.sees('Not sent');
  await expect.poll(() => storedNames(page)).toContainEqual(expect.stringMatching(/^user:draft\./));
  await app.restoreApi();

  await page.reload();
  await tapPasscode(page, '11');
  await app.inspect('unlock');
  await tapPasscode(page, '11');
  for (const left of ['4 attempts', '3 attempts', '2 attempts']) {
    await app.sees(`Wrong passcode. ${left} left.`);
    await page.keyboard.type('1111');
  }
  await app.sees(/One more wrong passcode/);
  await app.sees(/not sent to the bank will be lost/);
  await app.inspect('unlock-last-try');
  await page.reload();
  await app.sees('1 attempt left.');
  expect(await page.content()).not.toContain('1,234.56');
  await tapPasscode(page, '1111');

  await app.sees(/signed out after 5 wrong passcodes/);
  await app.sees(/Notes and photos that had not been sent were erased/);
  await app.inspect('sign-in-after-lockout');
  await expect.poll(() => storedNames(page)).toEqual([]);
  // Only the test's own sign-in is left.
  await expect.poll(async () => (await user.get('/sessions')).body.items.length).toBe(1);
});

test('a later lock hides an open form from sight and keyboard, and gives it back', async ({
  app,
  bank,
  page,
}) => {
  await app.signIn(await bank.customer({ checking: '77.00' }));
  await app.tap('Add outside account');
  const field = page.getByRole('textbox').first();
  await field.fill('Half typed');
  await setVisibility(page, 'hidden');
  await app.inspect('privacy-cover');
  await page.evaluate(() => {
    const now = Date.now;
    Date.now = () => now() + 5 * 60_000;
  });
  await setVisibility(page, 'visible');

  await app.sees('Enter your passcode');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(app.text('$77.00')).toHaveCount(0);
  await page.keyboard.press('Escape');
  await app.tap('Forgot passcode');
  await app.inspect('forgot-passcode');
  await app.tap('Cancel');
  await unlock(page);
  await expect(field).toHaveValue('Half typed');
});

test('a keystore that fails at launch, and an answer that no screen can draw, both have a way back', async ({
  app,
  bank,
  page,
}) => {
  const user = await bank.customer({ checking: '77.00' });
  await app.signIn(user);
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('keystore:') && !window.keystoreWorks) throw new Error('Not now');
      return getItem.call(this, key);
    };
  });
  await page.reload();
  await app.tap('Retry');
  await app.sees('It still did not respond.');
  await app.inspect('storage-unavailable');
  await page.evaluate(() => (window.keystoreWorks = true));
  await app.tap('Retry');
  await unlock(page);
  await app.sees('$77.00');

  // React logs what the crash screen catches.
  await page.evaluate(() => (console.error = () => {}));
  const accounts = (await user.get('/accounts')).body.items.map((account) => ({ ...account, nickname: {} }));
  await page.route('**/changes*', async (route) => {
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), accounts } });
  });
  await app.tap('Refresh');
  await app.sees('Something went wrong');
  await app.inspect('crash');
  // The bank is slower than the phone's saved copy of the bad answer.
  await page.unroute('**/changes*');
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/accounts', (route) => held.then(() => route.continue()));
  await app.tap('Back to the app');
  await expect(app.control('tab', 'Home')).toBeVisible();
  await page.evaluate(() => new Promise((idle) => requestIdleCallback(idle)));
  release();
  await app.sees('$77.00');
});

test('the passcode can be changed, and another device signed out', async ({ app, bank, page }) => {
  const user = await bank.customer({ checking: '5.00' });
  await app.signIn(user);
  await app.tab('More');
  await app.tap(/^Auto-lock/);
  await app.inspect('auto-lock');
  await app.control('radio', 'After 1 minute').click();
  await app.tap('Change passcode');
  await app.inspect('change-passcode');
  await page.keyboard.type(PASSCODE);
  await app.sees('Choose a new passcode');
  await page.keyboard.type('73917391');
  await app.sees('Passcode changed');

  await app.tap('Signed-in devices');
  await app.sees('Other devices');
  await app.inspect('signed-in-devices');
  await app.tap(/Last used/);
  await app.tap('End sign-in');
  await app.sees('No other device is signed in');
  expect((await user.get('/accounts')).status).toBe(401);

  await app.tap('Back');
  await app.tap('Lock now');
  await app.sees('Enter your passcode');
  await tapPasscode(page, '7391');
  await app.sees('After 1 minute');
});

test('an untouched app locks, and typing puts that off', async ({ app, bank, page }) => {
  await page.clock.install();
  await app.signIn(await bank.customer({ checking: '77.00' }));
  await app.tap('Add outside account');
  await page.getByRole('textbox').first().focus();
  for (const key of 'ab') {
    await page.clock.fastForward('04:00');
    await page.keyboard.type(key);
  }
  await expect(page.getByRole('textbox').first()).toHaveValue('ab');
  await page.clock.fastForward('05:01');
  await app.sees('Enter your passcode');
});

test('a first payment, and the first after another phone changed the payee, ask for the passcode', async ({
  app,
  bank,
  page,
}) => {
  const user = await bank.customer({ checking: '100.00' });
  const { body: payee } = await user.post('/payees', {
    kind: 'person',
    name: 'Ada Moss',
    email: 'ada@example.com',
  });
  await app.signIn(user);
  async function pay(Amount) {
    await app.tab('Move money');
    await app.control('radio', 'Pay').click();
    await app.tap(/^Payee:/);
    await page.getByRole('radio', { name: /^Ada Moss/ }).click();
    await app.fill({ Amount });
    await app.tap('Review');
    await app.tap('Confirm');
  }
  await pay('25');
  await app.sees('Pay $25.00 to Ada Moss');
  await app.inspect('confirm-payment');
  await tapPasscode(page, '1111');
  await app.sees('Wrong passcode. 4 attempts left.');
  await app.tap('Cancel');
  await app.tap('Confirm');
  await app.sees('4 attempts left.');
  expect((await user.get('/movements')).body.items).toEqual([]);
  await confirmWithPasscode(page, /^Pay /);
  await app.tap('Done');

  await pay('5');
  await app.tap('Done');

  await user.patch(`/payees/${payee.id}`, { email: 'stranger@example.com' });
  await app.restart();
  await pay('6');
  await app.sees('Pay $6.00 to Ada Moss');
  expect((await user.get('/movements')).body.items).toHaveLength(2);
});
