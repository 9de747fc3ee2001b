import { storedNames } from './support/storage';
import { expect, test } from './support/test';

test('acceptance 4: Outside account total', async ({ app, bank }) => {
  await app.signIn(await bank.customer({ checking: '1000.00' }));
  await app.tap('Add outside account');
  await app.fill({
    'Institution name': 'Lakeside Credit Union',
    Nickname: 'Holiday',
    'Last 4 digits': '12',
    'Current balance': '1.250',
  });
  await app.control('radio', 'Savings').click();
  await app.tap('Save');
  await app.sees('Enter the last 4 digits of the account number');
  await app.sees(/at most 2 decimals/);
  await app.inspect('outside-account');
  await app.fill({ 'Last 4 digits': '2290', 'Current balance': '500' });
  await app.tap('Save');
  await app.sees('$1,500.00');
  for (const name of ['Marigold Bank', 'Lakeside Credit Union'])
    await expect(app.control('heading', name)).toBeVisible();
});

test('manual transactions move an outside balance, and can be edited and deleted with their account', async ({
  app,
  bank,
}) => {
  const user = await bank.customer();
  await user.post('/accounts', {
    institutionName: 'Lakeside',
    nickname: 'Visa',
    type: 'credit',
    last4: '1111',
    currentBalance: '-100',
  });
  await app.signIn(user);
  await app.tap(/^Visa.*\$100\.00 Owed/);
  await app.inspect('account-empty');
  await app.tap('Add transaction');
  await app.fill({ Amount: '12,50', Description: 'Flowers' });
  await app.sees('$112.50 owed');
  await app.inspect('manual-transaction');
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Save');
  await app.tap(/Flowers/);
  await app.tap('Edit transaction');
  await app.control('radio', 'Payment').click();
  await app.sees('$87.50 owed');
  await app.tap('Save');
  await app.sees('+$12.50');
  await app.tap('Edit transaction');
  await app.tap('Delete transaction');
  await app.tap('Delete');
  await app.sees('No transactions yet');
  await app.sees('$100.00');
  await app.tap('Edit account');
  await app.tap('Delete account');
  await app.tap('Delete');
  await app.sees('No accounts yet');
  await app.inspect('home-empty');
});

test('the demo user reads and searches accounts, also ones never opened, with the API unreachable', async ({
  app,
  page,
}) => {
  await app.signIn({ username: 'demo' });
  await app.sees('Total cash');
  await app.inspect('home');
  await app.tap(/^Everyday Checking/);
  await expect(app.control('heading', 'Pending')).toBeVisible();
  await app.inspect('account');
  await app.fill({ 'Search transactions': 'CAFE emile' });
  await expect(app.button(/Payroll|Market/)).toHaveCount(0);
  await app
    .button(/Café Émile/)
    .first()
    .click();
  await app.inspect('transaction');

  const savedAccounts = async () =>
    (await storedNames(page)).filter((name) => name.startsWith('cache:rows:'));
  await expect.poll(savedAccounts).toHaveLength(5);
  await app.cutOffApi();
  await app.restart();
  await app.sees(/^Offline – last updated at \d/);
  await expect(app.button('Add outside account')).toBeDisabled();
  await app.sees("You're offline");
  await app.inspect('home-offline');
  await app.tap(/^Rewards Card/);
  await app.fill({ 'Search transactions': 'nonna’s' });
  await expect(app.button(/Market/)).toHaveCount(0);
  await expect(app.button(/Nonna's Kitchen/).first()).toBeVisible();
  await app.inspect('account-offline');

  await app.restoreApi();
  await expect(app.text(/^Offline/)).toHaveCount(0);
});
