import { readFileSync } from 'node:fs';
import { monthBefore } from '@bank/contract/statements';
import { pdfLines } from '../apps/server/test/support/pdf';
import { expect, test } from './support/test';

/** The share of a page's pixels that are ink. */
const inkOn = (canvas) =>
  canvas.evaluate((page) => {
    const { data } = page.getContext('2d').getImageData(0, 0, page.width, page.height);
    return (
      data.filter((value, at) => at % 4 === 0 && value < 100 && data[at + 3] > 0).length / (data.length / 4)
    );
  });

test('acceptance 11: Statement save', async ({ app, bank, page }) => {
  const user = await bank.customer({ checking: '0' });
  const { postedAt: today } = await bank.post(user.checking, '-1.00', 'This month');
  const lastMonth = monthBefore(today);
  await bank.post(user.checking, '1200.00', 'Earlier pay', '--date', monthBefore(lastMonth));
  await bank.post(user.checking, '-30.25', 'Café Zoë', '--date', lastMonth);
  await bank.cli('statements', 'publish', '--month', lastMonth.slice(0, 7), '--account', user.checking.id);

  await app.signIn(user);
  await app.tap('Statements');
  await app.tap(/Closing balance \$1,169\.75/);
  const firstPage = page.frameLocator('iframe').locator('canvas').first();
  await expect(firstPage).toContainText('Café Zoë', { timeout: 20_000 });
  expect(await inkOn(firstPage)).toBeGreaterThan(0.004);

  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Save')]);
  await app.sees('Statement saved');
  expect(download.suggestedFilename()).toBe(`statement-${user.checking.last4}-${lastMonth.slice(0, 7)}.pdf`);
  expect((await pdfLines(readFileSync(await download.path()))).filter((line) => line.includes('$'))).toEqual([
    'Opening balance $1,200.00',
    'Money in $0.00',
    'Money out -$30.25',
    'Closing balance $1,169.75',
    expect.stringMatching(/ Café Zoë -\$30\.25 \$1,169\.75$/),
  ]);
});

test('the demo has a year of statements, listed after an offline restart too', async ({ app, page }) => {
  await app.signIn({ username: 'demo' });
  await app.tap('Statements');
  await expect(app.button(/Closing balance/)).toHaveCount(12);
  await app.inspect('statements');
  await app
    .button(/Closing balance/)
    .first()
    .click();
  await expect(page.frameLocator('iframe').locator('canvas').first()).toContainText('PAYROLL', {
    timeout: 20_000,
  });
  await app.inspect('statement');

  await app.cutOffApi();
  await app.restart();
  await app.tap('Statements');
  await app.control('radio', /^Auto Loan/).click();
  await expect(app.button(/owed at close/)).toHaveCount(12);
  await app
    .button(/owed at close/)
    .first()
    .click();
  await app.sees('Not saved on this phone');
});
