import { expect, test } from 'vitest';
import { countedFrom, withHeadings } from '../../src/features/transactions/domain/sections';

test.each([
  ['cccccc', 0],
  ['c-cccccc', 2],
  ['-ccccc', undefined],
  ['cccccc-', undefined],
])('among the rows %s, the one that speaks for all the counted ones below is %s', (marks, id) => {
  const items = withHeadings(
    [...marks].map((mark, at) => ({ id: at, postedAt: `2031-01-2${9 - at}`, alreadyCounted: mark === 'c' })),
  );
  expect(items[countedFrom(items)]?.row.id).toBe(id);
});
