import { readFileSync } from 'node:fs';
import { xlsxRecords } from '../apps/server/test/support/exports';
import { expect, test } from './support/test';

test('a purchase is split, shrinks when it posts, and counts for its part from Spending to the spreadsheet', async ({
  app,
  bank,
  page,
}) => {
  const user = await bank.customer({ checking: '1000.00' });
  const { id } = await bank.post(user.checking, '-50.00', 'SQ *OAK & ANVIL 0042', '--pending');
  const savings = await bank.post(user.checking, '-500.00', 'To savings');
  await bank.sql('update transactions set is_transfer = true where id = $1', savings.id);
  await user.post('/transactions/bulk-tags', { transactionIds: [id, savings.id], add: ['Work'] });

  await app.signIn(user);
  await app.tap('Search');
  await app.tap(/^Oak & Anvil/);
  await app.tap('Split between tags');
  await app.fill({ 'Amount for Work': '60' });
  await app.sees('The parts add up to $10.00 more than the transaction’s $50.00');
  await app.control('radio', 'Percent').click();
  await app.fill({ 'Percent for Work': '60%' });
  await app.sees('The rest · 40%');
  await app.inspect('split-with-rest');
  await app.fill({ 'Add a tag to the split': 'Family' });
  await app.tap('Create “Family”');
  await app.control('radio', 'Amount').click();
  await expect(app.field('Amount for Family')).toHaveValue('20.00');
  await app.inspect('split');
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Save split');
  await app.sees('Split saved');

  await bank.cli('settle', id, '--amount=-40.00');
  await app.restart();
  await app.tap('Search');
  await app.tap(/^Oak & Anvil Split adjusted/);
  await app.sees('The amount changed, so these parts shrank in proportion.');
  await app.inspect('split-transaction');
  await app.tap('Back');
  await app.tap('Spending by tag');
  await app.tap('Work $24.00 1 transaction');
  await app.control('checkbox', /, \$24\.00$/).click();
  await expect(app.button(/^Oak & Anvil.* -\$24\.00 of \$40\.00$/)).toBeVisible();
  await app.sees('1 transaction');
  await app.sees('1 more is not counted');
  await app.tap('Export');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Save')]);
  expect(await xlsxRecords(readFileSync(await download.path()))).toMatchObject([
    { Amount: -24, 'Full amount': -40 },
  ]);

  await app.tap('Back');
  await app.cutOffApi();
  await app.tap('Refresh');
  await app.sees('Totals count only what is saved on this phone.');
  await expect(app.button('Family $16.00 1 transaction')).toBeVisible();
});
