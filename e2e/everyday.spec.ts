import { withMoneyCalls } from '../apps/server/test/support/money';
import { confirmWithPasscode } from './support/lock';
import { expect, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
test.afterEach(({ bank }) => bank.setNow());

const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

test('rent repeats monthly, and is changed, skipped and stopped', async ({ app, bank, page }) => {
  await bank.setNow('2031-01-20T16:00Z');
  const user = await bank.customer({ checking: '800.00', savings: '10.00' });
  await user.post('/payees', {
    kind: 'person',
    name: 'Landlord',
    email: 'accounts.receivable.department@lettings.example',
  });
  await app.signIn(user);
  await app.tab('Move money');
  await app.control('radio', 'Pay').click();
  await app.tap(/^Payee:/);
  await app.control('radio', /Landlord/).click();
  await app.control('radio', 'Monthly').click();
  await app.control('radio', 'After a number').click();
  await app.fill({ Amount: '900', Date: '2031-01-31', 'Number of times': '12', Memo: 'Apt 4' });
  await app.tab('Home');
  await app.tab('Move money');
  await app.inspect('repeat-form');
  await app.tap('Review');
  await app.sees('Jan 31, 2031 Feb 28, 2031 Mar 31, 2031');
  await app.inspect('repeat-review');
  await app.button('Confirm').dblclick();
  await expect(app.control('img', '0 of 4 digits entered')).toBeVisible();
  await confirmWithPasscode(page, /^Pay /);
  await app.tap('Share');
  await expect.poll(() => clipboard(page)).toMatch(/Payment scheduled: \$900.00[^]*Memo: Apt 4/);
  await app.tap('Done');

  await app.tab('Home');
  await app.tap(/Checking is \$100.00 short/);
  await app.inspect('repeat-receipt');
  await app.tap('Edit');
  await app.fill({ Amount: '780' });
  await app.control('radio', 'This and later ones').click();
  await app.inspect('repeat-edit');
  await app.tap('Save');

  // A form that was open meanwhile does not put back the amount that another phone lowered.
  await app.tap('Edit');
  await expect(app.field('Amount')).toHaveValue('780.00');
  const [rent] = (await user.get('/movements')).body.items;
  await user.patch(`/movements/${rent.id}`, { amount: '750.00', andLater: true });
  await app.control('radio', 'This and later ones').click();
  await app.tap('Save');
  await app.tap('Skip or stop');
  await app.inspect('repeat-skip');
  await app.tap('Skip');
  await app.tap('Pay again');
  await expect(app.field('Amount')).toHaveValue('750.00');
  await expect(app.field('Memo')).toHaveValue('Apt 4');
  await app.sees(/Monthly, 2 of 12/);
  await app.tap('Skip or stop $750.00 to Landlord');
  await app.control('radio', /Stop repeating/).click();
  await bank.setNow('2031-02-28T16:00Z');
  await bank.sql(
    "update money_movements set status = 'processing' where user_id = $1 and status = 'scheduled'",
    user.userId,
  );
  await app.tap('Stop');
  await app.sees('Stopped, but the $750.00 of Feb 28, 2031 had already been sent');
  await app.inspect('repeat-stopped');
  expect((await user.get('/movements?status=scheduled')).body.items).toEqual([]);
});

test('Home tells what went wrong and keeps the accounts in view, and an account leads on', async ({
  app,
  bank,
  page,
}) => {
  const user = await withMoneyCalls(
    await bank.customer({ checking: '200.00', savings: '0.00', loan: '-100.00' }),
  );
  await bank.cli('movement', (await user.pay('20')).body.id, 'failed');
  await user.transfer('150');
  const { id, confirmationCode } = (await user.deposit('40')).body;
  await bank.cli('deposit', id, 'under_review');
  await bank.cli('deposit', id, 'rejected', '--reason', 'The back is not signed');
  const [{ day }] = await bank.sql('select (bank_today() + 3)::text as day');
  await user.pay('80', { scheduledFor: day });
  await app.signIn(user);
  await app.sees('2 items did not go through');
  await app.sees('Checking is $30.00 short');
  await app.inspect('home-outlook');
  const savings = await app.button(/Savings •/).boundingBox();
  expect(savings.y + savings.height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);
  await app.tap(/2 items/);
  await app.tap(/Your check for \$40.00 was rejected/);
  await app.sees(confirmationCode);
  await app.inspect('deposit-rejected');
  await app.tap('Back');
  await app.sees('Payment of $20.00 to City Power failed');

  await app.tap(/Loan •/);
  await app.tap('Transfer, pay and more');
  await app.tap('Pay');
  await app.fill({ Amount: '1000' });
  await app.tap('Review');
  await app.sees('Exceeds the $100.00 left to pay on this loan');
  await app.fill({ Amount: '100' });
  await app.sees('Exceeds available balance');
  await bank.post(user.checking, '50', 'Refund');
  await app.tap('Refresh');
  await expect(app.text('Exceeds available balance')).toHaveCount(0);
});

test('the bank can be reached from Sign-in, a charge and More, offline too', async ({ app, page }) => {
  await app.open();
  await app.submitCredentials({ username: 'demo-locked' });
  await app.sees('(800) 555-0142');
  await app.cutOffApi();
  await page.reload();
  await app.tap('Forgot your password?');
  await app.sees('(800) 555-0142');
  await app.restoreApi();

  await app.signIn({ username: 'demo' });
  await app.sees('Harbor Self Storage');
  await app.sees('Deposit');
  await app.inspect('home-demo');
  await app.tap(/Everyday.*Available/);
  await app.tap('Transfer, pay and more');
  await app.inspect('account-actions');
  await app.tap('Account and routing numbers');
  await confirmWithPasscode(page, 'Show account numbers');
  await app.tap('Copy: Routing number');
  await expect.poll(() => clipboard(page)).toMatch(/^\d{9}$/);
  await app.inspect('account-numbers');
  await app.tap('Close');
  await app.button(/-\$\d/).first().click();
  await app.tap("I don't recognize this");
  await expect(app.control('switch', /Card •/).first()).toBeEnabled();
  await app.inspect('unrecognized');
  await app.cutOffApi();
  await app.restart();
  await app.tab('More');
  await app.sees('example.com/help');
});

test('a card is not confirmed after a lost answer, and can be replaced once expired', async ({
  app,
  bank,
  page,
}) => {
  const user = await bank.customer({ checking: '1.00' });
  const { id } = await bank.cli('card', 'add', user.checking.id);
  await user.patch(`/cards/${id}`, { status: 'off' });
  await app.signIn(user);
  await app.tab('Cards');
  await app.sees('Card off');
  const loseAnswer = (route) =>
    route
      .fetch()
      .then(app.cutOffApi)
      .then(() => route.abort());
  await page.route(`**/cards/${id}`, loseAnswer, { times: 1 });
  await app.control('switch', /On\/Off/).click();
  await app.sees('Not confirmed');
  await app.inspect('card-unconfirmed');

  await bank.sql("update cards set expires_on = '2020-01-31' where id = $1", id);
  await app.restoreApi();
  await app.sees('Expired');
  await app.tap('Reorder');
  await app.tap('Confirm and order');
  await app.sees('Reorder pending');
  expect(await bank.cli('queue')).toContainEqual(expect.objectContaining({ cardId: id, reason: 'expired' }));
});
