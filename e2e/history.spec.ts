import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { form } from '../apps/server/test/support/http';
import { expect, test } from './support/test';

const photo = (width) =>
  sharp({ create: { width, height: 300, channels: 3, background: '#d9c9a8' } })
    .jpeg()
    .toBuffer();

test('a trip across two accounts is tagged, undone and redone, summed, and exported with its receipts', async ({
  app,
  bank,
  page,
}) => {
  const user = await bank.customer({ checking: '0' });
  const spend = (amount, description, day) => bank.post(user.checking, amount, description, '--date', day);
  await spend('-99.00', 'The day before', '2026-05-28');
  const inn = await spend('-240.10', 'Seabright Inn', '2026-05-29');
  await spend('20.00', 'Seabright Inn refund', '2026-06-02');
  await spend('-99.00', 'The day after', '2026-06-03');
  const outside = {
    institutionName: 'Lakeside',
    nickname: 'Visa',
    type: 'credit',
    last4: '1111',
    currentBalance: '0',
  };
  const { body: visa } = await user.post('/accounts', outside);
  const { body: cafe } = await user.post(`/accounts/${visa.id}/transactions`, {
    postedAt: '2026-06-01',
    amount: '-34.35',
    description: 'Café Émile',
  });
  await user.post(`/transactions/${inn.id}/attachments`, form({ file: await photo(200) }));
  await user.post(`/transactions/${cafe.id}/attachments`, form({ file: await photo(220) }));

  await app.signIn(user);
  await app.tap('Search');
  await app.tap('Dates: All time');
  await app.control('radio', 'Custom').click();
  await app.fill({ From: '2026-05-29', To: '2026-05-01' });
  await app.tap('Apply dates');
  await app.sees('The last day cannot be before the first');
  await app.inspect('history-dates');
  await app.fill({ To: '2026-06-02' });
  await app.tap('Apply dates');
  await app.sees('$274.45');
  await app.tap('Select');
  await app.tap('Select all');
  await app.sees('3 selected');
  await app.inspect('history-selecting');
  await app.tap('Add tags');
  await app.fill({ 'Find or create a tag': 'Coast' });
  await app.inspect('history-add-tags');
  await app.tap('Create “Coast”');
  await app.tap('Add to selected');
  await app.sees('Tagged 3 transactions');
  await expect(app.text('Coast')).toHaveCount(3);
  await app.tap('Undo');
  await expect(app.text('Coast')).toHaveCount(0);
  await app.tap('Redo');
  await expect(app.text('Coast')).toHaveCount(3);
  await app.inspect('history-tagged');

  await app.tap('Spending by tag');
  await app.sees('$175.45 more than May 24–28, 2026');
  await app.tap('Earlier period');
  await app.tap('Earlier period');
  await app.sees('No spending in this period');
  await app.inspect('spending-empty');
  await app.tap('Dates: May 19–23, 2026');
  await app.control('radio', 'All time').click();
  await app.tap('Coast $254.45 3 transactions');
  await expect(app.control('checkbox', 'June 2026, $14.35')).toBeVisible();
  await app.sees('$254.45');
  await expect(app.button(/^Photo of/)).toHaveCount(2);
  await app.inspect('tag-page');
  await app.tap('Export');
  await app.control('radio', /^Spreadsheet and photos/).click();
  await app.inspect('export');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Save')]);
  expect(download.suggestedFilename()).toMatch(/^Coast-transactions-[\d-]+\.zip$/);
  const files = unzipSync(readFileSync(await download.path()));
  const rows = parse(Buffer.from(files['transactions.csv']), { bom: true, columns: true });
  expect(rows.map((row) => [row.Description, row.Photos])).toEqual([
    ['Seabright Inn refund', ''],
    ['Café Émile', 'photos/2026-06-01_Café-Émile_34.35.jpg'],
    ['Seabright Inn', 'photos/2026-05-29_Seabright-Inn_240.10.jpg'],
  ]);
  expect(rows.reduce((sum, row) => sum + Math.round(row.Amount * 100), 0)).toBe(-25_445);
  expect(await sharp(files[rows[1].Photos]).metadata()).toMatchObject({ format: 'jpeg', width: 220 });
  expect(await sharp(files[rows[2].Photos]).metadata()).toMatchObject({ format: 'jpeg', width: 200 });
  expect(Object.keys(files)).toHaveLength(3);

  await app.control('checkbox', 'May 2026, $240.10').click();
  await expect(app.button(/^(Seabright|Café|The day)/)).toHaveCount(1);
  await app.tap('Back');
  await app.tap('List all spending');
  await app.control('checkbox', 'Has note').click();
  await app.sees('No matches');
  await app.inspect('history-empty');
});

test('the demo user reads spending by tag, and manages rules', async ({ app }) => {
  await app.signIn({ username: 'demo' });
  await app.tap('Search');
  await app.tap('Dates: All time');
  await app.control('radio', 'Last year').click();
  await app.sees(/^\+\$\d{2,3},/);
  await app.inspect('history');
  await app.tap('Spending by tag');
  await expect(app.button('Dates: Last year')).toBeVisible();
  await app.control('checkbox', /^November/).click();
  await expect(app.button(/^Groceries/)).toBeVisible();
  await app.inspect('spending');
  await app.tap('Back');
  await app.tap('Back');

  await app.tab('More');
  await app.tap('Manage tags');
  await app.tap(/^Tag rules/);
  await app.sees('Northway Fuel');
  await app.inspect('rules');
  await app.tap('Add rule');
  await app.fill({ 'Description contains': 'cafe emile' });
  await app.tap('Save rule');
  await app.sees('Choose a tag');
  await app.control('radio', 'Dining').click();
  await app.sees(/^\d+ past transactions match$/);
  await app.inspect('rule');
  await app.tap('Save rule');
  await app.tap(/cafe emile/);
  await app.tap('Delete rule');
  await app.tap('Delete');
  await app.sees('Rule deleted');
  await expect(app.button(/cafe emile/)).toHaveCount(0);
});
