import { addDays } from '@bank/contract/days';
import { csvOf, ofxOf, outsideAccount } from '../apps/server/test/support/outside';
import { expect, test } from './support/test';

/** Taps a button that opens the picker, and picks this file there. */
async function pick(page, app, button, content, name = 'activity.csv') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

const SHOP = ['10/14/2025', '41.20', 'CORNER SHOP'];
const PAYMENT = ['10/19/2025', '-300.00', 'AUTOPAY PAYMENT - THANK YOU'];

test('a card is made from its download with one question, takes the next in three taps, and gives it back', async ({
  app,
  bank,
  page,
}) => {
  const user = await bank.customer({ checking: '10.00' });
  await app.signIn(user);
  await app.tap('Add outside account');
  await app.tap(/^Import a file/);
  await app.inspect('import-start');
  await pick(page, app, 'Choose a file', '%PDF-1.7', 'October.pdf');
  await app.sees(/^This is a PDF/);
  await app.inspect('import-refused');

  await pick(page, app, 'Change file', csvOf([PAYMENT, SHOP]), 'Card7001_Activity.csv');
  await app.sees('Was “CORNER SHOP” for $41.20 money out or money in?');
  await app.inspect('import-question');
  await app.tap(/^Money out/);
  await app.sees('2 new transactions');
  await expect(app.field('Last 4 digits')).toHaveValue('7001');
  await app.fill({ 'Institution name': 'Lakeside', 'Amount owed': '100' });
  await page.getByLabel('As of').fill('2025-10-31');
  await app.inspect('import-new-account');
  await app.button('Add account').dblclick();
  await app.sees('$100.00');
  await expect(app.button(/Corner Shop.*Already counted.*-\$41\.20/)).toBeVisible();

  await pick(page, app, 'Import file', csvOf([['11/03/2025', '5.00', 'KIOSK'], PAYMENT]));
  await app.sees('$105.00 owed');
  await app.inspect('import-preview');
  await app.button('Import').dblclick();
  await app.sees('$105.00');
  await app.inspect('import-account');

  const [kiosk, ...others] = (await user.get('/transactions')).body.items.filter((row) => row.isImported);
  expect(others).toHaveLength(2);
  await user.patch(`/transactions/${kiosk.id}/note`, { note: 'Newspaper' });
  await app.tap('Past imports');
  await expect(app.button(/^Undo /)).toHaveCount(2);
  await app.inspect('import-past');
  await app.tap('Undo activity.csv');
  await app.sees(/^1 transaction is removed\. That includes 1 with/);
  await app.inspect('import-undo');
  await app.tap('Undo import');
  await expect(app.button(/^Undo /)).toHaveCount(1);
  await app.tap('Back');
  await app.sees('$100.00');
  await expect(app.button(/KIOSK/i)).toHaveCount(0);
  await app.tap('Back');
  await app.sees('Total cash');
});

test('the sample makes an account without typing, and a file for another account is sent there', async ({
  app,
  bank,
  page,
}) => {
  const user = await bank.customer();
  const fund = await outsideAccount(user, { balanceAsOf: '2025-09-30' });
  await app.signIn(user);
  await app.tap('Add outside account');
  await app.tap(/^Import a file/);
  await app.tap('Try a sample file');
  await expect(app.field('Institution name')).toHaveValue('Harborview Bank');
  await app.tap('Add account');
  await expect(app.control('heading', 'Credit card')).toBeVisible();

  const file = ofxOf([['2025-10-02', '-41.20', 'CORNER SHOP']], { balance: ['2025-10-31', '458.80'] });
  await pick(page, app, 'Import file', file, 'fund.qfx');
  await app.sees(/^This file looks like it is for Fund/);
  await app.inspect('import-warning');
  await app.tap('Use that account');
  await app.tap('Import');
  await expect(app.control('heading', 'Fund')).toBeVisible();

  await pick(page, app, 'Import file', '2025-11-02,8.80,,BAKERY\n2025-11-19,,50.00,REFUND');
  await app.tap(/^Column 1/);
  await app.tap(/^Column 4/);
  await app.tap('Money out and money in have a column each');
  await app.tap(/^Column 2/);
  await app.tap(/^Column 3/);
  await app.tap('Import');
  await expect(app.button(/BAKERY/i)).toBeVisible();
  expect([await fund.balance(), (await fund.rows()).length]).toEqual(['500.00', 3]);
});

test('a typed balance has a day, and a change of type asks what is owed', async ({ app, bank, page }) => {
  const user = await bank.customer({ checking: '10.00' });
  const fund = await outsideAccount(user, { institutionName: 'marigold bank', type: 'savings' });
  const today = (await fund.read()).balanceAsOf;
  await fund.type(addDays(today, -2), '-20.00');
  const editAccount = async (change) => {
    await app.tap('Edit account');
    await change();
    await app.tap('Save');
    await expect(app.button('Import file')).toBeVisible();
  };
  await app.signIn(user);
  await expect(app.control('heading', 'marigold bank (outside)')).toBeVisible();
  await app.tap(/^Fund/);
  await editAccount(async () => {
    await app.inspect('edit-account');
    await app.fill({ 'Current balance': '600' });
    await page.getByLabel('As of').fill(addDays(today, -7));
  });
  await app.sees('$580.00');
  await editAccount(() => app.fill({ 'Current balance': '580.00' }));
  expect(await fund.rows()).toMatchObject([{ alreadyCounted: true }]);

  await editAccount(async () => {
    await app.control('radio', 'Loan').click();
    await app.sees('What is owed on this account?');
    await app.tap('Save');
    await app.sees('Enter what you owe');
    await app.fill({ 'Amount owed': '250' });
  });
  await app.tap('Add transaction');
  await expect(app.control('radio', 'Payment')).toBeChecked();
  await app.fill({ Amount: '300', Description: 'Paid off' });
  await app.sees('$50.00 in credit');
  await app.button('Save and add another').dblclick();
  await expect(app.field('Description')).toHaveValue('');
  await expect(app.field('Amount')).toBeFocused();
  await app.fill({ Amount: '900', Description: 'Next month' });
  await app.sees('$950.00 in credit');
  await page.getByLabel('Date', { exact: true }).fill(addDays(today, 30));
  await app.sees('$50.00 in credit');
  await app.tap('Save');
  await app.tap(/^Next month/i);
  await app.sees('Upcoming');
  await expect(app.text('Posted')).toHaveCount(0);
  await app.tap('Back');
  await app.tap('Back');
  await app.sees('Loans in credit');
  expect([await fund.balance(), (await fund.rows()).length]).toEqual(['50.00', 3]);
});
