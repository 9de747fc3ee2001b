import { transactionFilter } from '@bank/contract/wire/transactions';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { filtersNamedIn } from '../../src/features/history/domain/named-filters';
import { rangeOf } from '../../src/features/history/domain/period';

const TODAY = '2026-06-11';

describe('a search that names a filter', () => {
  test.each([
    ['march', '2026-03-01 2026-03-31', '2025-03-01 2025-03-31'],
    ['in Sept.', '2025-09-01 2025-09-30', '2024-09-01 2024-09-30'],
    ['2025', '2025-01-01 2025-12-31'],
    ...['February 2024', "feb '24", '2024 feb', '2/2024', '2024-02'].map((text) => [
      text,
      '2024-02-01 2024-02-29',
    ]),
    ['march last year', '2025-03-01 2025-03-31'],
    ...['March 14th, 2025', '3/14/25', 'on 2025-03-14'].map((text) => [text, '2025-03-14 2025-03-14']),
    ['Q4 2025', '2025-10-01 2025-12-31'],
    ['last winter', '2025-12-01 2026-02-28', '2024-12-01 2025-02-28'],
    ['since may 2026', '2026-05-01 2026-06-11'],
    ['last  YEAR', '2025-01-01 2025-12-31'],
    ['last month', '2026-05-01 2026-05-31'],
    ['last week', '2026-05-31 2026-06-06'],
    ['in the last 30 days', '2026-05-13 2026-06-11'],
    ['yesterday', '2026-06-10 2026-06-10'],
  ])('offers the period "%s"', (words, ...ranges) => {
    for (const typed of [`seabright ${words}`, `${words} seabright`, `seabright, ${words}`]) {
      const offers = filtersNamedIn(typed, TODAY);
      expect(
        offers.map(({ query, period }) => [query, Object.values(rangeOf(period, TODAY)).join(' ')]),
      ).toEqual(ranges.map((range) => ['seabright', range]));
    }
  });

  test.each([
    ['no receipt', { noPhoto: true }],
    ['without a photo', { noPhoto: true }],
    ['with receipts', { hasPhoto: true }],
    ['untagged', { untagged: true }],
    ['over $1,000', { amounts: { minAmount: '1000.00' } }],
    ['<20', { amounts: { maxAmount: '20.00' } }],
    ['50-99.5', { amounts: { minAmount: '50.00', maxAmount: '99.50' } }],
    ['between 50 and 100 dollars', { amounts: { minAmount: '50.00', maxAmount: '100.00' } }],
    ['about 80', { amounts: { minAmount: '72.00', maxAmount: '88.00' } }],
  ])('offers "%s"', (words, filter) => {
    expect(filtersNamedIn(`oak ${words} anvil`, TODAY)).toEqual([{ query: 'oak anvil', ...filter }]);
  });

  test.each([
    'market',
    'juniper',
    'mayo',
    '20255',
    '2025.50',
    '13/45',
    '100-50',
    'overstock 5',
    'over 1,0,0',
  ])('finds none in "%s"', (typed) => expect(filtersNamedIn(typed, TODAY)).toEqual([]));

  test('offers only what the server takes', () => {
    const words =
      'over|about|since|last|past|feb|29|2/30|2099|0|9999999999999|999999999999|-|days|99|years|winter';
    const typed = fc.array(fc.constantFrom(...words.split('|')), { maxLength: 4 });
    fc.assert(
      fc.property(typed, (parts) => {
        for (const { period = 'all', amounts = {} } of filtersNamedIn(parts.join(' '), TODAY)) {
          const { from = TODAY, to = TODAY } = rangeOf(period, TODAY);
          expect(transactionFilter.safeParse({ from, to, ...amounts }).success && from <= to).toBe(true);
        }
      }),
      { seed: 17, numRuns: 3000 },
    );
  });
});
