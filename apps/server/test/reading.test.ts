import { Readable } from 'node:stream';
import { describe, expect, test } from 'vitest';
import { decimalMarkOf, readAmount } from '../src/core/reading/amounts';
import { csvBatches } from '../src/core/reading/csv';
import { readDay } from '../src/core/reading/days';

async function records(content: string | Buffer, chunkSize = 7) {
  const bytes = Buffer.from(content);
  const chunks = Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, at) =>
    bytes.subarray(at * chunkSize, (at + 1) * chunkSize),
  );
  const all = [];
  for await (const batch of csvBatches(Readable.from(chunks))) all.push(...batch);
  return all.map(({ line, cells }) => [line, ...cells]);
}

describe('CSV records', () => {
  const text = 'Day,Name,Sum\n1,"Café, two\nlines",3\n\n4, "b" ,6\n';
  const expected = [
    [1, 'Day', 'Name', 'Sum'],
    [2, '1', 'Café, two\nlines', '3'],
    [4, ''],
    [5, '4', 'b', '6'],
  ];

  test.each([
    ['commas', text],
    ['a byte order mark', `\ufeff${text}`],
    ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['mixed line ends', text.replace('Sum\n', 'Sum\r\n').replace('3\n\n', '3\r\r')],
    ['semicolons', text.replace(/,(?! two)/g, ';')],
    ['tabs', text.replace(/,(?! two)/g, '\t')],
  ])('keep their starting lines with %s', async (_name, content) => {
    expect(await records(content)).toEqual(expected);
  });

  test('keep empty cells between tabs, and decimal commas between semicolons', async () => {
    expect(await records('a\tb\tc\n\t\t3')).toEqual([
      [1, 'a', 'b', 'c'],
      [2, '', '', '3'],
    ]);
    expect(await records('a;1,5\nb;2,5')).toEqual([
      [1, 'a', '1,5'],
      [2, 'b', '2,5'],
    ]);
  });

  test.each([
    ['to the end', 'a,b\n1,2\n3,"open\n5,6\n'],
    ['to a later quote', 'a,b\n1,2\n3,"open\n5,"six"\n7,8\n'],
    ['for a long way', `a,b\n1,2\n3,"open\n${'5,6\n'.repeat(50_000)}`],
  ])('name the line of a quote that stays open %s', async (_name, content) => {
    await expect(records(content, 4096)).rejects.toMatchObject({ line: 3 });
  });

  test('pass on a failure of the source', async () => {
    const source = new Readable({ read: () => source.destroy(new Error('disk')) });
    await expect(csvBatches(source).next()).rejects.toThrow('disk');
  });
});

describe('amounts', () => {
  test.each([
    '(41.20)',
    '($41.20)',
    '−41.20',
    '-$41.20',
    '$-41.20',
    '- $41.20',
    '41.20-',
    '-41,2',
    '-4.12E+01',
    '-４１.２０',
    '-41.2000',
    '-41.20 USD',
  ])('%s is 41.20 out', (written) => expect(readAmount(written)).toEqual({ amount: -4120, rounded: false }));

  test.each(['1,041.20', '1.041,20', '1\u00a0041,2', '+00000000001041.2000'])('%s is 1,041.20', (written) =>
    expect(readAmount(written)?.amount).toBe(104120),
  );

  test('round half a cent away from zero, and say so', () => {
    expect(readAmount('-1.005')).toEqual({ amount: -101, rounded: true });
    expect(readAmount('.0049')).toEqual({ amount: 0, rounded: true });
  });

  test('follow the decimal mark of their file', () => {
    expect(readAmount('1.250', decimalMarkOf(['1.250', '-4,50']))?.amount).toBe(125000);
    expect(readAmount('1,250', decimalMarkOf(['1,250', '-4.50']))?.amount).toBe(125000);
  });

  test.each([
    '',
    '-',
    'n/a',
    'NaN',
    '#REF!',
    'about 5',
    '€5.00',
    '--5',
    '(5',
    '1,23,4',
    '10/31/2026',
    '1e99',
  ])('%j is no amount', (written) => expect(readAmount(written)).toBeUndefined());
});

describe('days', () => {
  test.each([
    '2026-03-04',
    '2026/3/4',
    '20260304',
    '2026-03-04T23:30:00-08:00',
    '4 Mar 2026',
    '04-MAR-26',
    'Wed, March 4th, 2026',
    '46085',
  ])('%s is March 4 in either order', (written) =>
    expect([readDay(written, 'mdy'), readDay(written, 'dmy')]).toEqual(['2026-03-04', '2026-03-04']),
  );

  test.each(['03/04/2026', '3/4/26', '03.04.2026', '3/4/2026 11:59 PM'])(
    '%s depends on the order',
    (written) =>
      expect([readDay(written, 'mdy'), readDay(written, 'dmy')]).toEqual(['2026-03-04', '2026-04-03']),
  );

  test.each(['', '02/30/2026', '13/01/2026', '03/04', 'Total', '1042', 'Marker 4 2026'])(
    '%j is no day',
    (written) => expect(readDay(written, 'mdy')).toBeUndefined(),
  );
});
