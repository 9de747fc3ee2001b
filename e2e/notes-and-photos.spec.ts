import sharp from 'sharp';
import { drawReceipt, linesOf } from '../apps/server/src/sandbox/receipts/draw-receipt';
import { expect, test } from './support/test';

const receipt = () =>
  drawReceipt(
    linesOf({
      merchant: 'Harvest Lane Market',
      items: ['Bread', 'Produce', 'Dairy'],
      day: '2026-05-04',
      total: 4280,
    }),
  );

async function shopper(app, bank) {
  const user = await bank.customer({ checking: '500.00' });
  await bank.post(user.checking, '-9.50', 'Metro Transit Fare');
  const row = await bank.post(user.checking, '-42.80', 'Harvest Lane Market');
  const openAccount = () => app.button(new RegExp(user.checking.last4)).click();
  const openRow = () => app.button(/Harvest Lane Market/).click();
  await app.signIn(user);
  await openAccount();
  await openRow();
  const path = `/transactions/${row.id}`;
  return { user, path, openAccount, openRow, atBank: async () => (await user.get(path)).body };
}

async function choose(page, app, ...buffers) {
  const chooser = page.waitForEvent('filechooser');
  await app.button(/^Library/).click();
  await (
    await chooser
  ).setFiles(buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })));
}

const showsPicture = (image) =>
  expect.poll(() => image.evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);

/** Two fingers, side by side at the screen's center, that go from one distance apart to another. */
async function pinch(page, from, to) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, apart) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: apart ? [-1, 1].map((side, id) => ({ id, x: 195 + (side * apart) / 2, y: 400 })) : [],
    });
  await touch('touchStart', from);
  for (let step = 1; step <= 10; step++) await touch('touchMove', from + ((to - from) * step) / 10);
  await touch('touchEnd');
}

test('acceptance 5: Transaction organising', async ({ page, app, bank }) => {
  const { openAccount, openRow, atBank } = await shopper(app, bank);
  await app.fill({ 'Add a tag': 'Groceries' });
  await app.field('Add a tag').press('Enter');
  await app.field('Note').pressSequentially('Weekly shop');
  await app.sees('Saved');
  await app.tap('Add photo');
  await app.inspect('photo-source');
  await choose(page, app, await receipt());
  await expect.poll(atBank).toMatchObject({ attachmentCount: 1, tags: [{ name: 'Groceries' }] });

  await bank.restart();
  await app.restart();
  await openAccount();
  await page.getByLabel('Search transactions').filter({ visible: true }).fill('groceries');
  await expect(app.text('Metro Transit Fare')).toHaveCount(0);
  await openRow();
  await expect(app.button(/^Remove.*Groceries/)).toBeVisible();
  await expect(app.field('Note')).toHaveValue('Weekly shop');
  await showsPicture(app.button('Receipt photo 1').locator('img'));
  await app.inspect('transaction');

  await app.cutOffApi();
  await app.restart();
  await openAccount();
  await openRow();
  await app.tap('Receipt photo 1');
  await expect(app.button('Share')).toBeEnabled();
  await showsPicture(app.control('img', 'Photo 1 of 1'));
});

test('photos leave the app upright, small and without metadata, and the viewer swipes, zooms, saves and deletes', async ({
  page,
  app,
  bank,
}) => {
  const { atBank } = await shopper(app, bank);
  const upright = await sharp(await receipt())
    .resize(1800, 2400)
    .toBuffer();
  const sideways = await sharp(upright)
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'SecretPhone' } })
    .toBuffer();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/attachments', (route) => held.then(() => route.continue()));
  await app.tap('Add photo');
  await choose(page, app, sideways, await receipt());
  await expect(app.control('progressbar', 'Uploading photo 2')).toBeVisible();
  await app.inspect('photo-uploading');
  // The thumbnail of an unsent photo is the very file that is being sent.
  const source = await app.button('Receipt photo 1').locator('img').last().getAttribute('src');
  const sent = Buffer.from(source.split(',')[1], 'base64');
  expect(await sharp(sent).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect([sideways.includes('SecretPhone'), sent.includes('SecretPhone')]).toEqual([true, false]);
  release();
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  await app.tap('Receipt photo 1');
  await showsPicture(app.control('img', 'Photo 1 of 2'));
  await app.inspect('photo-viewer');
  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(30, 400, { steps: 8 });
  await page.mouse.up();
  await expect(app.control('heading', 'Photo 2 of 2')).toBeVisible();
  await app.tap('Previous photo');
  const box = () => app.control('img', 'Photo 1 of 2').boundingBox();
  await expect.poll(async () => Math.round((await box()).x)).toBe(0);
  await pinch(page, 60, 300);
  await expect.poll(async () => (await box()).width).toBeGreaterThan(2 * 390);
  expect(await page.evaluate(() => visualViewport.scale)).toBe(1);
  await pinch(page, 340, 30);
  await expect.poll(async () => Math.round((await box()).width)).toBe(390);
  await page.mouse.dblclick(195, 400, { delay: 20 });
  await expect.poll(async () => (await box()).width).toBeGreaterThan(700);

  await app.control('radio', 'Check').click();
  const download = page.waitForEvent('download');
  await app.tap('Save to library');
  expect((await sharp(await (await download).path()).metadata()).height).toBe(1600);
  await expect.poll(atBank).toMatchObject({ attachments: [{ kind: 'check' }, { kind: 'receipt' }] });
  await app.tap('Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await app.sees('1 of 5');
  expect((await atBank()).attachments).toMatchObject([{ kind: 'receipt' }]);
});

test('on a bad signal a note and a photo wait through a restart, and one tap sends them', async ({
  page,
  app,
  bank,
}) => {
  const { atBank } = await shopper(app, bank);
  await app.sees('0 of 5');
  await app.cutOffApi();
  await app.fill({ Note: 'Split with Sam' });
  // The app may have found itself offline before the note's own try.
  await app.sees(/could not be reached|1 item not sent/);
  await app.tap('Add photo');
  await choose(page, app, await receipt());
  await app.sees('2 items not sent');
  await app.button('Send now').scrollIntoViewIfNeeded();
  await app.inspect('transaction-offline');

  await app.restart();
  await app.sees('2 items not sent');
  await expect(app.button('Send now')).toBeDisabled();
  await app.inspect('home-unsent');
  await app.tap('Review');
  await showsPicture(app.button('Receipt photo 1').locator('img'));
  await app.restoreApi();
  await expect(app.button('Send now')).toBeEnabled();
  await app.inspect('unsent');
  expect(await atBank()).toMatchObject({ note: null, attachmentCount: 0 });
  await app.tap('Send now');
  await app.sees('Nothing is waiting');
  expect(await atBank()).toMatchObject({ note: 'Split with Sam', attachmentCount: 1 });
});

test('a conflict shows both notes, long text is kept, and a file that is no image is not sent', async ({
  page,
  app,
  bank,
}) => {
  const { user, path, atBank } = await shopper(app, bank);
  const otherDeviceFirst = (route) =>
    user.patch(`${path}/note`, { note: 'Party supplies' }).then(() => route.continue());
  await page.route('**/note', otherDeviceFirst, { times: 1 });
  await app.fill({ Note: 'Weekly shop' });
  await app.button('Keep both').scrollIntoViewIfNeeded();
  await app.inspect('note-conflict');
  await app.tap('Keep both');
  await app.sees('Saved');
  expect((await atBank()).note).toBe('Party supplies\nWeekly shop');

  await app.fill({ Note: 'Long story. '.repeat(43) });
  await app.sees('Remove 16 characters to save this note');
  expect((await app.field('Note').boundingBox()).height).toBeGreaterThan(200);
  await app.tap('Add photo');
  await choose(page, app, Buffer.from('not a picture'));
  await app.sees('photo.jpg is not an image that can be opened.');
  await app.inspect('note-and-photo-refused');
  expect((await atBank()).attachmentCount).toBe(0);
});

test('the demo user has receipts to look at', async ({ bank }) => {
  const demo = await bank.signIn('demo', 'demo-password');
  const { items } = (await demo.get('/transactions?hasPhoto=true&hasNote=true')).body;
  expect(items.length).toBeGreaterThan(2);
  const [photo] = (await demo.get(`/transactions/${items[0].id}`)).body.attachments;
  expect(
    (await sharp((await demo.get(`/attachments/${photo.id}/file`)).bytes).metadata()).width,
  ).toBeGreaterThan(700);
});
