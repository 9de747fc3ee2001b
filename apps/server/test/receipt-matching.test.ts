import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { factsOf } from '../src/features/receipts/matching/facts';
import { judge } from '../src/features/receipts/matching/verdict';
import { slips } from './support/slips';
import { usReceipts } from './support/us-receipts';

const DAY = '2026-03-04';
const dinner = { merchant: "Nonna's Kitchen", day: DAY, total: 4280 };

/** Each charge is `[amount, merchant, day, more]`, and its id is its place in the list. */
function verdict(lines, charges, ledger = {}) {
  const rows = charges.map(([amount, merchant = 'Nonnas Kitchen', postedAt = DAY, more], id) => ({
    ...{ id, amount, merchant, postedAt, accountId: 'checking', isTaken: false },
    ...more,
  }));
  const empty = { paidFrom: [], declined: [], today: '2026-06-01' };
  return judge(factsOf(lines.join('\n')), { ...empty, charges: rows, ...ledger });
}

test.each(Object.keys(slips))('a %s slip is filed on its charge, among decoys', (layout) => {
  const charges = [
    ['-42.80', 'Northway Fuel'],
    ['-40.00'],
    ['-42.80', undefined, '2026-02-20'],
    ['-42.80', undefined, '2026-03-06'],
  ];
  expect(verdict(slips[layout](dinner), charges)).toMatchObject({
    sure: 3,
    merchant: 'Nonnas Kitchen',
    date: DAY,
    total: '42.80',
  });
});

test.each(usReceipts)('$what waits among decoys, and is filed when its charge comes', (receipt) => {
  const { lines, merchant, amount, others } = receipt;
  const day = '2026-03-16';
  const decoys = [
    ...['Northway Fuel', 'Total Wine & More', 'Cash App Sam', 'Apple'].map((other) => [amount, other, day]),
    ...['2026-02-16', '2026-03-23', '2026-04-16'].map((otherDay) => [amount, merchant, otherDay]),
    ...others.map((other) => [other, merchant, day]),
  ];
  expect(verdict(lines, decoys).sure).toBeUndefined();
  expect(verdict(lines, [...decoys, [amount, merchant, day]])).toMatchObject({
    sure: decoys.length,
    date: '2026-03-14',
    total: amount.replace('-', ''),
  });
});

test.each([
  ['the subtotal', '-40.00'],
  ['the cash tendered', '-60.00'],
  ['the change', '-17.20'],
  ['a suggested tip', '-8.56'],
  ['a suggested total', '-51.36'],
  ['the total paid in cash', '-42.80'],
])('a slip is never filed on a charge at another merchant that equals %s', (_name, amount) => {
  const lines = slips.cash(dinner);
  expect(lines.join()).toContain(amount.slice(1));
  expect(verdict(lines, [[amount, 'Northway Fuel']])).toMatchObject({ sure: undefined, total: '42.80' });
});

test('a 42.80 dinner that posts as 51.36 with the tip is offered first, and not filed', () => {
  const charges = [['-42.80', 'Northway Fuel'], ['-12.00'], ['-51.36', undefined, '2026-03-09']];
  const lines = [...slips.bill(dinner), 'VISA 0000'];
  expect(verdict(lines, charges)).toMatchObject({ sure: undefined, candidates: [2, 0, 1], total: '42.80' });
});

test.each([
  ['2026-03-13', undefined],
  ['2026-03-14', 0],
  ['2026-03-19', 0],
  ['2026-03-20', undefined],
  ['2026-04-13', undefined],
  ['2025-03-14', undefined],
])('a purchase on March 14, to be returned by April 13, and a charge on %s', (postedAt, sure) => {
  const lines = slips.store({ ...dinner, day: '2026-03-14' });
  expect(verdict(lines, [['-42.80', undefined, postedAt]])).toMatchObject({ sure, candidates: [0] });
});

test("while its own charge may be on the way, last week's equal one is not offered", () => {
  const lastWeek = [['-42.80', undefined, '2026-02-25']];
  const offered = (today) => verdict(slips.store(dinner), lastWeek, { today }).candidates;
  expect([DAY, '2026-03-09', '2026-03-10'].map(offered)).toEqual([[], [], [0]]);
});

test('small print that is one letter from a short name does not name it', () => {
  const lines = [...slips.cash(dinner), 'Thanks for your kind support'];
  expect(verdict(lines, [['-42.80', "King's"]]).sure).toBeUndefined();
});

test('the charge settles the order of the date', () => {
  const lines = ['Seabright Inn', '03/04/26', 'Total 216.47'];
  expect(verdict(lines, []).date).toBe('2026-03-04');
  expect(verdict(lines, [['-216.47', 'Seabright Inn', '2026-04-04']])).toMatchObject({
    sure: 0,
    date: '2026-04-03',
  });
});

describe('with the total and only one more clue', () => {
  const unnamed = [['-42.80', 'Jmk Holdings']];
  const itsCard = { paidFrom: ['checking'] };

  test("a card slip is filed under another name only on its own card's account", () => {
    expect(verdict(slips.store(dinner), unnamed, itsCard).sure).toBe(0);
    expect(verdict(slips.store(dinner), unnamed)).toMatchObject({ sure: undefined, candidates: [0] });
  });

  test('but not if the sum is round, or its merchant charged it with a tip', () => {
    expect(
      verdict(slips.store({ ...dinner, total: 4000 }), [['-40.00', 'Atm']], itsCard).sure,
    ).toBeUndefined();
    expect(verdict(slips.store(dinner), [...unnamed, ['-51.36']], itsCard).sure).toBeUndefined();
  });

  test('a charge that names nobody takes a card slip, and no cash one', () => {
    const nameless = [['-42.80', 'Pos Purchase 4411']];
    expect(verdict(slips.store(dinner), nameless).sure).toBe(0);
    expect(verdict(slips.cash(dinner), nameless).sure).toBeUndefined();
  });

  test('one with no date is filed by its name, unless it was paid in cash', () => {
    const lines = ["NONNA'S KITCHEN", 'Total 42.80'];
    expect(verdict(lines, [['-42.80']]).sure).toBe(0);
    expect(verdict([...lines, 'Cash 42.80'], [['-42.80']])).toMatchObject({
      sure: undefined,
      candidates: [0],
    });
  });
});

test("the card's digits choose between accounts, and rule out another", () => {
  const charges = [['-42.80'], ['-42.80', undefined, DAY, { accountId: 'credit' }]];
  expect(factsOf(slips.store({ ...dinner, card: '4417' }).join('\n')).cardEndings).toEqual(['4417']);
  expect(verdict(slips.store(dinner), charges, { paidFrom: ['credit'] }).sure).toBe(1);
  expect(verdict(slips.store(dinner), [charges[0]], { paidFrom: ['credit'] }).sure).toBeUndefined();
});

test('a refund goes on the credit, and a part paid by card on that part', () => {
  const head = ['Lantern Books', '3/4/2026'];
  const charges = ['-42.80', '42.80', '-22.80'].map((amount) => [amount, 'Lantern Books']);
  expect(verdict([...head, 'TOTAL REFUND 42.80'], charges).sure).toBe(1);
  expect(verdict([...head, 'Total -$42.80'], charges).sure).toBe(1);
  expect(verdict([...head, 'Total 42.80', 'Gift card 20.00', 'Visa 22.80'], charges.slice(1)).sure).toBe(1);
});

test.each([
  '03/14/2026',
  '3/14/26',
  '14.03.2026',
  '2026-03-14',
  'March 14, 2026',
  'Sat Mar 14th 2026',
  "Mar14'26",
  '14 MAR 2026',
  '14Mar202618:40',
  '14 Mar 26 18:40',
  'Issued Mar 14, 2026  Next bill Apr 14, 2026',
  '14-03-2621:49',
  'Date:14/032026',
  '03/14/20268:13PM',
])('the date %s', (written) => {
  expect(factsOf(written).dates).toEqual(['2026-03-14']);
});

test.each([
  ['TOTAL $1,041.20', 104120],
  ['Total 1.041,20 EUR', 104120],
  ['T0TAL 41. 2O', 4120],
  ['Amount due\n$41', 4100],
  ['Total 41.20\nAmount paid 41.20\nBalance due 0.00', 4120],
  ['Total tax 1.20\nTotal with tax 41.20\nYou saved 50.00', 4120],
  ['Gross amt 38.00\nNet amt 41.20', 4120],
  ['Cash 5.00\nChange .20', 480],
  ['Cash 50.00\nChange 8.80', 4120],
])('the total of %j', (text, total) => {
  expect(factsOf(text).totals[0]).toBe(total);
});

test.each([
  ['OAK&ANVILHARDWARE', 'Oak And Anvil Hdwe', true],
  ['Café Émile', 'Cafe Emile Dayton Oh', true],
  ['amazon.com', 'Amzn Mktp', true],
  ['WHOLE FOODS MARKET', 'Wholefds Mkt', true],
  ['Walmart', 'Wal-Mart', true],
  ['GREENLEAE PHARMACY', 'Greenleaf Pharmacy', true],
  ['DAK & ANVIL HARDWARE', 'Oak & Anvil Hardware', true],
  ['G00D F00DS', 'Good Foods', true],
  ['CVS pharmacy', 'CVS/Pharmacy', true],
  ['Greenleaf Pharmacy', 'CVS/Pharmacy', false],
  ['Juniper Coffee Roasters', 'Blue Bottle Coffee', false],
  ['Shell', 'Shell Oil Houston', true],
  ['Sunfish', 'Sunfish Santa Barbara', true],
  ['Lantern Books', 'Card Payment To Lantern Boo', true],
  ['J. R. Tile Works', 'Contactless Jrtileworks', true],
  ['Home Goods Outlet', 'Home Depot', false],
])('%s names the merchant %s: %s', (printed, merchant, isNamed) => {
  const lines = [printed, '3/4/2026', 'Total 42.80'];
  expect(verdict(lines, [['-42.80', merchant]]).sure).toBe(isNamed ? 0 : undefined);
});

test('any text gives a verdict that can be stored', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^[\d$.,/ -]{1,30}$/),
    fc.constantFrom('total ', 'cash ', 'change ', 'mar', '\n'),
  );
  const text = fc.array(piece, { size: 'medium' }).map((pieces) => pieces.join(''));
  const examples = [
    [`total 1${',000'.repeat(9)}.00`, '('],
    // A careless pattern would never finish with this one.
    [`${'a'.repeat(160)}\n`.repeat(60), `${'a'.repeat(40)}bb`],
  ];
  fc.assert(
    fc.property(text, text, (printed, merchant) => {
      const { total, date } = verdict([printed], [['-1.00', merchant]]);
      expect(total ?? '0.00').toMatch(/^\d{1,12}\.\d\d$/);
      expect(Date.parse(date ?? DAY)).not.toBeNaN();
    }),
    { seed: 1, numRuns: 300, examples },
  );
});
