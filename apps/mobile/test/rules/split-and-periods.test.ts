import { describe, expect, test } from 'vitest';
import { chartMonths, rangeBefore, stepPeriod } from '../../src/features/history/domain/period-steps';
import { evenLines, linesOf, workOutSplit } from '../../src/features/tags/domain/split';

describe('a split', () => {
  const lines = (amount, parts, typed = [], unit = 'amount') =>
    linesOf({ amount, tags: parts.map((part, index) => ({ name: `Tag ${index}`, amount: part })) }).map(
      (line, index) =>
        typed[index] === undefined ? line : { ...line, text: typed[index], unit, open: false },
    );
  const outcome = ({ shares, untagged, refusal }) =>
    refusal?.code ?? [...shares.map((share) => share.refusal?.code ?? share.part ?? 'whole'), untagged];

  test.each([
    ['fills in nothing unasked', [null, null], [], ['whole', 'whole', 0]],
    ['gives the other tag the rest', [null, null], ['$30'], [3000, 2000, 0]],
    ['leaves the rest of one tag untagged', [null], ['12,5'], [1250, 3750]],
    ['does not guess between two tags', [null, null, null], ['30'], [3000, 'whole', 'whole', 0]],
    ['leaves a cleared tag whole', [null, null], ['30', ''], [3000, 'whole', 0]],
    ['keeps an earlier whole tag whole', ['30.00', null], ['35'], [3500, 'whole', 0]],
    ['keeps an earlier full split full', ['30.00', '20.00'], [undefined, '5'], [4500, 500, 0]],
    ['keeps an earlier rest untagged', ['30.00', '10.00'], ['35'], [3500, 1000, 500]],
    [
      'never turns a squeezed part into the whole',
      ['30.00', '20.00'],
      ['50'],
      [5000, 'part_not_positive', 0],
    ],
    [
      'refuses what it cannot read',
      [null, null],
      ['abc', '-1'],
      ['amount_unreadable', 'part_not_positive', 5000],
    ],
    ['refuses too much', [null, null], ['30', '20.01'], 'parts_too_large'],
  ])('%s', (_, parts, typed, expected) => {
    expect(outcome(workOutSplit(lines('-50.00', parts, typed), 5000, 'amount'))).toEqual(expected);
  });

  test('loses no cent to percentages, to even parts or to a change of unit', () => {
    expect(outcome(workOutSplit(lines('-0.05', [null, null], ['50', '50'], 'percent'), 5, 'amount'))).toEqual(
      [3, 2, 0],
    );
    const thirds = workOutSplit(
      evenLines(lines('-1000.00', [null, null, null]), 100_000),
      100_000,
      'percent',
    );
    expect([outcome(thirds), thirds.shares[0].text]).toEqual([[33_334, 33_333, 33_333, 0], '33.33']);
  });
});

describe('a period', () => {
  const today = '2026-03-30';
  const days = (from, to) => ({ from, to });

  test('steps by its own length, and not into the future', () => {
    expect(stepPeriod('thisMonth', -1, today)).toBe('lastMonth');
    expect(stepPeriod(days('2026-01-01', '2026-01-31'), -1, today)).toEqual(days('2025-12-01', '2025-12-31'));
    expect(stepPeriod('lastYear', 1, today)).toBe('thisYear');
    expect(stepPeriod(days('2026-03-02', '2026-03-08'), -1, today)).toEqual(days('2026-02-23', '2026-03-01'));
    expect([stepPeriod('thisMonth', 1, today), stepPeriod('all', -1, today)]).toEqual([undefined, undefined]);
  });

  test('that is still running is compared with as much of the one before', () => {
    expect(rangeBefore('thisMonth', '2026-03-09')).toEqual(days('2026-02-01', '2026-02-09'));
    expect(rangeBefore('thisMonth', today)).toEqual(days('2026-02-01', '2026-02-28'));
    expect(rangeBefore('thisYear', today)).toEqual(days('2025-01-01', '2025-03-30'));
    expect(rangeBefore('lastMonth', today)).toEqual(days('2026-01-01', '2026-01-31'));
  });

  test('is charted among twelve months that stay put', () => {
    for (const period of ['all', 'thisMonth', days('2025-04-01', '2025-04-30')])
      expect(chartMonths(period, today)).toMatchObject(days('2025-04-01', '2026-03-31'));
    expect(chartMonths('lastYear', today)).toMatchObject(days('2025-01-01', '2025-12-31'));
  });
});
