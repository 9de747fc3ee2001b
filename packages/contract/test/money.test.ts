import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cents, formatMoney, parseTypedAmount, toCents, toDecimal } from '../src/money';

test.each([
  ['4.35', 435],
  ['12,50', 1250],
  ['12,5', 1250],
  ['$1,250.00', 125_000],
  ['1,250', 125_000],
  ['1 250,00', 125_000],
  ['1\u00a0250.5', 125_050],
  ['1.250,00', 125_000],
  [' 7 ', 700],
  ['.5', 50],
  ['5.', 500],
  ['-$30', -3000],
  ['$-30', -3000],
  ['−30.00', -3000],
  ['１２．５０', 1250],
  ['20 USD', 2000],
  ['-0', 0],
])('%s is %i cents', (typed, expected) => {
  expect(parseTypedAmount(typed).amount).toBe(expected);
});

test.each([
  ['', 'amount_missing'],
  ['1.250', 'amount_decimals'],
  ['0,250', 'amount_unreadable'],
  ['12 50', 'amount_unreadable'],
  ['1,25,0', 'amount_unreadable'],
  ['1e3', 'amount_unreadable'],
  ['.', 'amount_unreadable'],
  ['--5', 'amount_unreadable'],
  ['1000000000000', 'amount_too_large'],
])('%j gets the message %s', (typed, code) => {
  expect(parseTypedAmount(typed).refusal.code).toBe(code);
});

test('every amount survives the wire and the screen', () => {
  const anyAmount = fc.integer({ min: -99_999_999_999_999, max: 99_999_999_999_999 }).map(cents);
  fc.assert(
    fc.property(anyAmount, (amount) => {
      expect(toCents(toDecimal(amount))).toBe(amount);
      expect(parseTypedAmount(formatMoney(amount, { signed: true })).amount).toBe(amount);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
