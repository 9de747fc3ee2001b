import { expect, test } from 'vitest';
import { isBelowMinimum, isOlder, isVersion } from '../src/versions';

test('versions sort as semver says', () => {
  const ascending = [
    '0.9.9',
    '1.0.0-2',
    '1.0.0-10',
    '1.0.0-1a',
    '1.0.0-RC',
    '1.0.0-alpha',
    '1.0.0-alpha.0',
    '1.0.0-alpha.1',
    '1.0.0-alpha.beta',
    '1.0.0-alpha-2',
    '1.0.0-beta.2',
    '1.0.0-beta.11',
    '1.0.0-rc.1',
    '1.0.0-x',
    '1.0.0',
    '3.9.0',
    '3.10.0',
    '3.36.0',
    '3.37.0',
    '10.0.0',
  ];
  for (const [place, version] of ascending.entries()) {
    expect(ascending.filter((other) => isOlder(other, version))).toEqual(ascending.slice(0, place));
  }
});

test.each([
  ['3.10.0', '3.9.0', false],
  ['3.37.0', '3.37.0', false],
  ['3.37.0+1', '3.37.0+2', false],
  ['3.37.0+build-1', '3.37.0', false],
  ['3.37.0-rc.1+9', '3.37.0', true],
  ['3.36.99', '3.37.0', true],
  ['nightly', '3.37.0', false],
])('%s is below a minimum of %s: %s', (version, minimum, below) => {
  expect(isBelowMinimum(version, minimum)).toBe(below);
});

test.each([
  '',
  '3',
  '3.37',
  '3.37.0.1',
  'v3.37.0',
  '3.x.0',
  '03.37.0',
  '3.37.0-',
  '3.37.0-01',
  '3.37.0+',
  '3.37.0\n',
  '３.37.0',
  '1234567890.0.0',
  3.37,
  null,
])('%j is not a version', (value) => expect(isVersion(value)).toBe(false));
