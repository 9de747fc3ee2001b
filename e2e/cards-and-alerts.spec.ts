import { expect, test } from './support/test';

async function withCard(bank) {
  const user = await bank.customer({ checking: '120.00' });
  await bank.cli('user', 'set', user.username, '--address', '12 Example Street, Springfield, IL 62701');
  return { user, card: await bank.cli('card', 'add', user.checking.id) };
}

test('acceptance 9: Card off', async ({ app, bank, page }) => {
  const { user, card } = await withCard(bank);
  await app.signIn(user);
  await app.tab('Cards');
  const toggle = app.control('switch', /On\/Off/);
  await app.sees('Active');

  const request = new Promise((hold) => void page.route(`**/cards/${card.id}`, hold, { times: 1 }));
  await toggle.click();
  await app.sees('Waiting for the bank…');
  await expect(toggle).toBeChecked();
  await (await request).continue();
  await app.sees('Off');
  await expect(toggle).not.toBeChecked();
  expect((await user.get('/cards')).body.items).toMatchObject([{ status: 'off' }]);

  await app.cutOffApi();
  await app.restart();
  await app.tab('Cards');
  await app.sees("You're offline");
  await app.sees('Off');
  await expect(toggle).toBeDisabled();
  await expect(app.button('Reorder')).toBeDisabled();
  await app.inspect('cards-offline');
});

test('a lost card is reordered to the address on file, and replaced once mailed', async ({ app, bank }) => {
  const { user, card } = await withCard(bank);
  await app.signIn(user);
  await app.tab('Cards');
  await app.tap('Reorder');
  await app.sees('12 Example Street, Springfield, IL 62701');
  await app.tap('Confirm and order');
  await app.sees('Choose a reason');
  await app.control('radio', 'Lost').click();
  await app.inspect('reorder');
  await app.tap('Confirm and order');
  await app.sees('Reorder pending');
  await expect(app.button('Reorder')).toHaveCount(0);

  const [order] = await bank.sql('select id from card_orders where card_id = $1', card.id);
  await bank.cli('card-order', order.id, 'mailed');
  await app.tap('Refresh');
  await app.sees('Active');
  await app.sees('Replacement mailed');
  await app.inspect('cards');
});

test('acceptance 10: Alert firing', async ({ app, bank }) => {
  const user = await bank.customer({ checking: '120.00', credit: '-40.00' });
  await app.signIn(user);
  await app.tap('Alerts');
  await app.sees('No alerts yet');
  await app.tap('Add alert');
  await app.fill({ 'Alert me below': '150' });
  await app.sees('The balance is already below this');
  await app.inspect('alert');
  await app.fill({ 'Alert me below': '$100' });
  await app.tap('Save');
  await app.sees('Below $100.00');

  for (const amount of ['-30.00', '-5.00']) {
    const insert = `insert into transactions (account_id, amount, description) values ($1, $2, 'By SQL')`;
    await bank.sql(insert, user.checking.id, amount);
    expect(await bank.cli('pushes', user.username)).toMatchObject([{ accountId: user.checking.id }]);
  }
  await app.tap('Refresh');
  await app.sees(/but no phone could be notified/);
  await app.sees('Notifications off');
  await app.inspect('alerts');
});

test('the demo bank has cards and alerts', async ({ app }) => {
  await app.signIn({ username: 'demo' });
  await app.tab('Cards');
  await expect(app.control('switch', /On\/Off/)).toHaveCount(2);
  await app.tab('More');
  await app.tap('Alerts');
  await app.sees('Owing more than $2,000.00');
  await app.inspect('alerts-demo');
});
