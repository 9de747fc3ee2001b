import { RawJson } from './openapi-requests';

const DEPTH = 5000;

/** Values that have broken parsers, drivers and databases. */
export const BAD_VALUES = [
  ...[undefined, null, true, [], [null], ['a', 'b'], {}, { toString: 1 }],
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    'x\udc00',
    '%_\\\'"',
    '\u0301',
    '\u200b',
    'ﷺ'.repeat(25),
    'e' + '\u0301'.repeat(1200),
  ],
  ...['x'.repeat(3000), '__proto__', 'constructor'],
  ...[
    0,
    -1,
    0.5,
    2 ** 31,
    2 ** 53 - 1,
    1e308,
    new RawJson('1e999'),
    'NaN',
    '999999999999.99',
    '-999999999999.99',
  ],
  ...['2027-02-30', '0000-01-01', '9999-12-31', '2027-01-01T25:00:00Z'],
  new RawJson('['.repeat(DEPTH / 4) + ']'.repeat(DEPTH / 4)),
];

/** These fit only in a body. */
export const BAD_BODY_VALUES = [
  ...BAD_VALUES,
  new RawJson('{"a":'.repeat(DEPTH) + '1' + '}'.repeat(DEPTH)),
  new RawJson('{"__proto__":{"admin":true}}'),
  new RawJson('{"unfinished":'),
  Buffer.from('ffd8ffe000104a464946', 'hex'),
];

const encode = (key) => Buffer.from(JSON.stringify(key) ?? '').toString('base64url');

/** Cursors of the right encoding: other values altogether, and a real one with each part replaced. */
export function forgedCursors(real) {
  const key = real ? JSON.parse(Buffer.from(real, 'base64url').toString()) : [];
  const replaced = (part, value) => Object.assign(structuredClone(key), { [part]: value });
  return BAD_VALUES.flatMap((value) => [value, ...Object.keys(key).map((part) => replaced(part, value))]).map(
    encode,
  );
}
