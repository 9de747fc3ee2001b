import { confirmWithPasscode } from './support/lock';
import { expect, test } from './support/test';

test.afterEach(({ bank }) => bank.setNow());

test('acceptance 6: Same-day transfer', async ({ app, bank, page }) => {
  const user = await bank.customer({ checking: '200.00', savings: '0.00' });
  await app.signIn(user);
  await app.tab('Move money');
  await app.fill({ Amount: '250.00' });
  await app.tap('Review');
  await app.sees('Exceeds available balance');
  await app.inspect('transfer');
  await app.fill({ Amount: '150.00' });
  await app.tap('Review');
  await app.sees('Sent now, cannot be canceled');
  await app.inspect('transfer-review');

  // The bank takes the request, and its answer is lost.
  await page.route('**/movements', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.tap('Confirm');
  await app.sees(/is unknown/);
  await expect(app.button('Retry')).toBeEnabled();
  await app.inspect('transfer-unknown');
  await app.tap('Retry');
  await app.sees('Processing');
  const { items } = (await user.get('/movements')).body;
  expect(items).toMatchObject([{ amount: '150.00', status: 'processing' }]);
  await app.sees(items[0].confirmationCode);
  await app.inspect('transfer-receipt');
  await app.tap('Done');
  await app.sees('$50.00 available');

  await app.tab('Home');
  await app.sees('$150.00 on its way to Savings');
  await bank.cli('movement', items[0].id, 'failed', '--reason', 'The savings account is frozen');
  await app.tap('Refresh');
  await app.sees('The savings account is frozen');
  await app.inspect('failed-notice');
  await app.tap(/failed/);
  await app.sees('Transfer failed');
  await app.tap('Back');
  await expect(app.button(/failed/)).toBeHidden();

  // This request is held up on its way, and arrives after the user has called it off.
  await app.tab('Move money');
  await app.fill({ Amount: '20.00' });
  await app.tap('Review');
  await page.route('**/movements', (route) => route.abort(), { times: 1 });
  const [late] = await Promise.all([page.waitForRequest('**/movements'), app.tap('Confirm')]);
  await app.tap('Check with the bank');
  await app.tap('Do not send');
  await app.sees('Your transfer will not be sent');
  await app.inspect('transfer-called-off');
  const key = { 'idempotency-key': late.headers()['idempotency-key'] };
  expect((await user.post('/movements', late.postDataJSON(), key)).body.code).toBe('key_voided');
  await app.tap('Go back');

  await app.cutOffApi();
  await app.tap('Refresh');
  await app.sees("You're offline");
  await expect(app.button('Review')).toBeDisabled();
});

test.describe('at 23:00 in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('acceptance 7: Cancel scheduled payment', async ({ app, bank, page }) => {
    const now = '2031-07-01T23:00-07:00';
    await bank.setNow(now);
    await page.clock.setSystemTime(now);
    const user = await bank.customer({ checking: '200.00' });
    await app.signIn(user);
    await app.tab('Move money');
    await app.control('radio', 'Pay').click();
    await app.sees("Dates follow the bank's time zone, where today is Jul 2, 2031.");
    await expect(app.field('Date')).toHaveValue('2031-07-02');
    await app.tap('Add payee');
    await app.fill({ Name: 'City Power & Water', 'Account reference': '4410-22871' });
    await app.tap('Save');
    await app.fill({ Amount: '960.20', Date: '2031-07-09' });
    await app.inspect('pay');
    await app.tap('Review');
    await app.sees('Scheduled for Jul 9, 2031');
    await app.tap('Confirm');
    await confirmWithPasscode(page, /^Pay /);
    await app.sees('Payment scheduled');
    await app.tap('Done');

    await app.tap(/^Payee:/);
    await app.inspect('payees');
    await app.tap('Edit City Power & Water');
    await app.sees('Scheduled payments are unchanged');
    await app.inspect('payee');
    await app.tap('Delete payee');
    await app.tap('Delete');

    const cancel = app.button('Cancel $960.20 to City Power & Water');
    await cancel.evaluate((element) => element.scrollIntoView());
    await app.inspect('scheduled');
    await cancel.click();
    await app.tap('Cancel payment');
    await app.sees('Canceled');
    expect((await user.get('/movements')).body.items).toMatchObject([
      { status: 'cancelled', scheduledFor: '2031-07-09' },
    ]);
  });
});

for (const timezoneId of ['Pacific/Honolulu', 'Australia/Sydney']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a date stays that date, and is reviewed again once it becomes the bank's today", async ({
      app,
      bank,
    }) => {
      await bank.setNow('2031-03-08T23:50-05:00');
      const user = await bank.customer({ checking: '200.00', savings: '0.00' });
      await app.signIn(user);
      await app.tab('Move money');
      await app.fill({ Amount: '12,50', Date: '2031-03-09' });
      await app.tap('Review');
      await app.sees('Scheduled for Mar 9, 2031');
      await bank.setNow('2031-03-09T00:01-05:00');
      await app.tap('Confirm');
      await app.sees("The bank's day has changed");
      await app.sees('Sent now, cannot be canceled');
      expect((await user.get('/movements')).body.items).toEqual([]);
      await app.tap('Confirm');
      await app.sees('Transfer sent');
      await app.sees('Mar 9, 2031');
      expect((await user.get('/movements')).body.items).toMatchObject([
        { amount: '12.50', scheduledFor: '2031-03-09' },
      ]);
    });
  });
}
