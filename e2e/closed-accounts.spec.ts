import { expect, test } from './support/test';

test('a closed account leaves the total and the pickers, and keeps its history and statements', async ({
  app,
  bank,
}) => {
  const user = await bank.customer({ checking: '1000.00', savings: '200.00' });
  const opening = ['--type=savings', '--balance=305', '--nickname=Holiday Club', '--opened-on=2026-11-01'];
  const club = await bank.cli('account', 'add', user.username, ...opening);
  await bank.post(club, '-300.00', 'Closing withdrawal', '--date', '2026-11-20');
  await bank.cli('statements', 'publish', '--month', '2026-11', '--account', club.id);
  await app.signIn(user);
  await app.sees('$1,205.00');

  await bank.cli('account', 'close', club.id, '--date', '2026-11-20');
  await app.tap('Refresh');
  await app.sees('$1,200.00');
  await app.inspect('home-with-closed-account');
  await app.tap(/Holiday Club.*Closed Nov 20, 2026/);
  await app.sees('Final balance');
  await app.sees('Closing withdrawal');
  await app.inspect('closed-account');
  await app.tap('Back');

  await app.tap('Statements');
  await app.control('radio', /Holiday Club .* \(closed\)/).click();
  await app.sees('Closing balance $5.00');
  await app.tap('Back');

  await app.tab('Move money');
  await app.tap(/^To: /);
  await expect(app.control('radio', /^Savings/)).toBeVisible();
  await expect(app.control('radio', /Holiday Club/)).toHaveCount(0);
});
