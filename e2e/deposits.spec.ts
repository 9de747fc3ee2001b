import sharp from 'sharp';
import { form } from '../apps/server/test/support/http';
import { checkImage } from '../apps/server/test/support/money';
import { unlock } from './support/lock';
import { expect, test } from './support/test';

async function startDeposit(app) {
  await app.tab('Deposit');
  await app.fill({ Amount: '240' });
  await app.tap('Continue');
}

/** Loopback is too quick to show progress, so the upload reports 60% until it is let go. */
async function stallNextUpload(page) {
  const finish = await page.evaluateHandle(() => {
    const { send } = XMLHttpRequest.prototype;
    let resume;
    XMLHttpRequest.prototype.send = function (body) {
      if (!(body instanceof FormData)) return send.call(this, body);
      XMLHttpRequest.prototype.send = send;
      const progress = { lengthComputable: true, loaded: 60, total: 100 };
      const timer = setInterval(
        () => this.upload.dispatchEvent(new ProgressEvent('progress', progress)),
        100,
      );
      resume = () => (clearInterval(timer), send.call(this, body));
    };
    return () => resume();
  });
  return () => finish.evaluate((resume) => resume());
}

test('acceptance 8: Deposit images required', async ({ app, bank, context }, testInfo) => {
  await context.grantPermissions(['camera']);
  const user = await bank.customer({ checking: '200.00' });
  await app.signIn(user);
  await startDeposit(app);
  await expect(app.button('Take photo')).toBeEnabled();
  await app.inspect('deposit-camera');
  await app.tap('Take photo');
  await expect(app.button('Retake')).toBeEnabled();
  await app.inspect('deposit-front');
  await app.tap('Next');
  await app.sees('Photos of both the front and the back are required.');
  await expect(app.button(/Review|Submit/)).toHaveCount(0);
  await app.tap('Take photo');
  await app.tap('Rotate');
  await app.tap('Review');
  await app.inspect('deposit-review');
  await app.tap('Submit');
  await app.sees('Deposit submitted');
  await app.inspect('deposit-receipt');
  await app.tap('Done');
  await app.sees('Deposit history');
  await app.sees('Submitted');

  const { items } = (await user.get('/deposits')).body;
  expect(items).toMatchObject([{ amount: '240.00', status: 'submitted' }]);
  // The back was turned, and so trimmed to the finder's shape again.
  const { back } = await bank.cli('deposit', items[0].id, 'images', testInfo.outputPath());
  const { width, height } = await sharp(back).metadata();
  expect(width / height).toBeCloseTo(4 / 3);
  await bank.cli('deposit', items[0].id, 'under_review');
  await bank.cli('deposit', items[0].id, 'rejected', '--reason', 'The back is not signed');
  await app.tap('Refresh');
  await app.sees('The back is not signed');
  await app.inspect('deposit');
});

test('without a camera the browser takes files, and a deposit cut off by a restart is made once', async ({
  app,
  bank,
  page,
}) => {
  const user = await bank.customer({ checking: '200.00' });
  const choose = async (buffer) => {
    const chooser = page.waitForEvent('filechooser');
    await app.tap('Choose an image file');
    await (await chooser).setFiles({ name: 'check.jpg', mimeType: 'image/jpeg', buffer });
  };
  await app.signIn(user);
  await startDeposit(app);
  await app.sees('Camera access is off');
  await choose(Buffer.from('not an image'));
  await app.sees('That picture could not be used. Try again.');
  await app.inspect('deposit-denied');
  await choose(await checkImage('white', 2200));
  await app.tap('Next');
  await choose(await checkImage('grey', 2200));
  await app.tap('Review');
  await page.route('**/deposits', (route) => route.abort(), { times: 1 });
  await app.tap('Submit');
  await app.sees(/is unknown/);

  await page.reload();
  await unlock(page);
  await app.sees('Your deposit has not reached the bank');
  await app.inspect('deposit-unsent');
  const finishUpload = await stallNextUpload(page);
  await app.tap('Send again');
  await app.sees('Uploading the photos: 60%');
  await app.inspect('deposit-sending');
  await finishUpload();
  await app.sees('Deposit submitted');
  expect((await user.get('/deposits')).body.items).toHaveLength(1);

  await app.tap('Done');
  await startDeposit(app);
  for (const next of ['Next', 'Review']) {
    await choose(await checkImage());
    await app.tap(next);
  }
  await app.sees('This may be a repeat');
  await page.context().setOffline(true);
  await app.sees("You're offline");
  await expect(app.button('Submit')).toBeDisabled();
  await page.context().setOffline(false);

  // Another phone uses up the day's limit first.
  const image = await checkImage();
  for (const amount of ['5000', '4700'])
    await user.post('/deposits', form({ accountId: user.checking.id, amount, front: image, back: image }));
  await app.tap('Submit');
  await app.sees(/Exceeds the daily deposit limit/);
  await app.inspect('deposit-refused');
});
