import { addDays, dayInZone } from '@bank/contract/days';
import { outsideAccount } from '../apps/server/test/support/outside';
import { expect, test } from './support/test';

const daysAgo = (count) => addDays(dayInZone(new Date(), 'America/New_York'), -count);
const spentBy = async (user) => (await user.get('/transactions/summary')).body.spentBeforeRefunds;

test('paying an outside card is not spending, once the pair is confirmed or the row is marked', async ({
  app,
  bank,
}) => {
  const user = await bank.customer({ checking: '1000.00' });
  const card = await outsideAccount(user, { type: 'credit', nickname: 'Travel Card', currentBalance: '0' });
  await card.type(daysAgo(9), '-170.00', { description: 'Skylark Air' });
  for (const [amount, age, name] of [
    ['100.00', 8, 'Card autopay'],
    ['70.00', 4, 'Card autopay'],
    ['12.00', 2, 'Corner Pantry'],
  ]) {
    await bank.post(user.checking, `-${amount}`, name, '--date', daysAgo(age));
    await card.type(daysAgo(age - 1), amount, { description: 'Thank you' });
  }
  await app.signIn(user);
  await app.tap(/^3 possible transfers/);
  await app.inspect('possible-transfers');
  await app.button('Mark as transfer').first().dblclick();
  await app.sees('Marked as transfer');
  await app.sees('Settled by another answer');
  await app.tap('Not a transfer');
  await app.sees('Left as it was');
  expect(await spentBy(user)).toBe('182.00');

  await app.tap(/^From .*Corner Pantry/);
  await app.control('switch', 'Mark as transfer').click();
  await app.sees('Is this the other side?');
  await app.inspect('marked-as-transfer');
  await app.tap('Mark it too');
  await expect(app.button('Mark it too')).toHaveCount(0);
  expect((await card.rows()).map((row) => row.isTransfer)).toEqual([true, true, true, false]);
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.button(/possible transfer/)).toHaveCount(0);

  await app.tab('Move money');
  await app.control('radio', 'Pay').click();
  await app.tap('Add payee');
  await app.fill({ Name: 'Lakeside Cards', 'Account reference': '2290' });
  await app.tap(/^Your account there/);
  await app.control('radio', /^Travel Card/).click();
  await app.inspect('linked-payee');
  await app.tap('Save');
  await expect
    .poll(async () => (await user.get('/payees')).body.items)
    .toMatchObject([{ linkedAccountId: card.id }]);
});

test('net worth equals its lists, also offline, and an outdated account leads to its update', async ({
  app,
  bank,
}) => {
  const user = await bank.customer({ checking: '1000.00' });
  const loan = {
    type: 'loan',
    nickname: 'Student Loan',
    currentBalance: '-400.00',
    balanceAsOf: daysAgo(70),
  };
  await (await outsideAccount(user, loan)).type(daysAgo(35), '50.00');
  await outsideAccount(user, { balanceAsOf: daysAgo(30) });
  await app.signIn(user);
  await expect(app.text(/^Not updated since/)).toHaveCount(1);
  await app.inspect('home-with-outdated-account');
  await app.tap('Net worth');
  await app.sees('$1,150.00');
  await app.sees('$1,500.00');
  await expect(app.text('$350.00')).toHaveCount(2);
  await app.inspect('net-worth');

  await app.cutOffApi();
  await app.restart();
  await app.tap(/^Net worth/);
  await app
    .control('checkbox', /, -\$400\.00$/)
    .first()
    .click();
  await app.sees('Without 2 accounts, whose data starts later');
  await app.restoreApi();
  await app.restart();
  await app.tap('Update Student Loan');
  await expect(app.button('Type the balance instead')).toBeVisible();
});
