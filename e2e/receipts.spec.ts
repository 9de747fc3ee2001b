import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { drawReceipt } from '../apps/server/src/sandbox/receipts/draw-receipt';
import { pdfOf, slips } from '../apps/server/test/support/slips';
import { expect, test } from './support/test';

const READING = { timeout: 90_000 };

async function pick(page, app, name, buffer) {
  const isPdf = name.endsWith('.pdf');
  const chooser = page.waitForEvent('filechooser');
  await app.tap(isPdf ? /^PDF/ : /^Library/);
  await (await chooser).setFiles({ name, mimeType: isPdf ? 'application/pdf' : 'image/jpeg', buffer });
}

async function charged(bank, user, amount, description) {
  const { id } = await bank.post(user.checking, amount, description);
  const atBank = async () => (await user.get(`/transactions/${id}`)).body;
  return { atBank, day: (await atBank()).postedAt };
}

test('a photo added on Home files itself, search reads it, and after Undo it is filed by hand', async ({
  page,
  app,
  bank,
}) => {
  const user = await bank.customer({ checking: '500.00' });
  const fuel = await charged(bank, user, '-84.37', 'Northway Fuel');
  const { day, atBank } = await charged(bank, user, '-84.37', 'POS 4411 OAK & ANVIL HARDWARE #12');
  const slip = slips.store({ merchant: 'Oak & Anvil Hardware', day, total: 8437 });
  await app.signIn(user);
  await app.tap('Add receipt');
  await app.inspect('receipt-source');
  await pick(page, app, 'slip.jpg', await drawReceipt(slip, 5));
  await expect(app.text('Receipt filed on Oak & Anvil Hardware')).toBeVisible(READING);
  await app.inspect('receipt-filed');

  await app.tap('Search');
  await page.getByLabel('Search transactions').fill('drill');
  await expect(app.text('Northway Fuel')).toHaveCount(0);
  await app.tap(/Receipt: CORDLESS ?DRILL/);
  await app.sees('Photo 1 was filed here for you.');
  await app.inspect('receipt-on-transaction');
  await app.tap('Undo');
  await app.sees('0 of 5');
  expect(await atBank()).toMatchObject({ attachmentCount: 0, receiptText: null });

  await app.tap('Back');
  await app.tap('Back');
  await app.tap('1 receipt to file');
  await app.tap('Choose another charge');
  await app.sees('Northway Fuel');
  await app.inspect('receipt-choose-charge');
  await app.tap(/^Northway Fuel/);
  await app.sees('Filed by you');
  expect(await fuel.atBank()).toMatchObject({ attachmentCount: 1 });

  await app.button('Undo').first().click();
  await app.tap('Delete');
  await app.button('Delete').last().click();
  await app.sees('No receipts are waiting');
});

test('a PDF bill is offered its tipped charge, and opens and saves whole; an encrypted one is refused', async ({
  page,
  app,
  bank,
}) => {
  const user = await bank.customer({ checking: '500.00' });
  const { day, atBank } = await charged(bank, user, '-51.36', "Nonna's Kitchen");
  await charged(bank, user, '-42.80', 'Northway Fuel');
  const bill = slips.bill({ merchant: "Nonna's Kitchen", day, total: 4280 });
  const pdf = await pdfOf([bill, ['Thank you for dining with us. We hope to see you again soon.']]);
  await app.signIn(user);
  await app.tab('More');
  await app.tap('Receipts');
  await app.sees('No receipts are waiting');
  await app.tap('Add receipt');
  await pick(page, app, 'locked.pdf', await pdfOf([bill], { userPassword: 'secret' }));
  await expect(app.text(/^locked\.pdf: This PDF is encrypted/)).toBeVisible(READING);

  await app.tap('Add receipt');
  await pick(page, app, 'bill.pdf', pdf);
  const offers = app.button(/File here$/);
  await expect(offers).toHaveText([/Nonna's Kitchen.*51\.36/, /Northway Fuel/], READING);
  await app.inspect('receipts');
  await offers.first().dblclick({ delay: 80 });
  await app.tap(/^Nonna's Kitchen.*View$/);
  expect(await atBank()).toMatchObject({ attachments: [{ pageCount: 2 }] });

  await app.tap('Receipt PDF 1');
  await app.tap('Open all 2 pages');
  const pages = page.frameLocator('iframe').locator('canvas');
  await expect(pages).toContainText(['Lasagna', 'Thank you'], READING);
  await app.inspect('receipt-pdf');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Share')]);
  expect(readFileSync(await download.path()).equals(pdf)).toBe(true);
});

test('a 1080×9000 screenshot shows at the full width, and a file that is no image is refused at once', async ({
  page,
  app,
  bank,
}) => {
  const user = await bank.customer({ checking: '500.00' });
  await charged(bank, user, '-79.00', 'Lantern Books');
  await app.signIn(user);
  await app.tap(new RegExp(user.checking.last4));
  await app.tap(/Lantern Books/);
  await app.tap('Add photo');
  await pick(page, app, 'notes.jpg', Buffer.from('Not a picture'));
  await app.sees('notes.jpg is not an image that can be opened.');
  await app.sees('0 of 5');

  const long = sharp(await drawReceipt(['Lantern Books', 'World atlas        79.00']));
  await app.tap('Add photo');
  await pick(
    page,
    app,
    'long.jpg',
    await long.resize(1080, 9000, { fit: 'contain', position: 'top', background: 'white' }).toBuffer(),
  );
  await app.tap('Receipt photo 1');
  const shown = app.control('img', 'Photo 1 of 1');
  await expect.poll(() => shown.boundingBox()).toMatchObject({ width: 390, height: 3250 });
  await expect(shown).toHaveJSProperty('naturalWidth', 720);
  await app.inspect('receipt-long');
});
