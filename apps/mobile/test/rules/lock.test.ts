import { pbkdf2Sync } from 'node:crypto';
import { expect, test } from 'vitest';
import { isInDoubt, isOverdue } from '../../src/features/lock/domain/absence';
import { weaknessOf } from '../../src/features/lock/domain/passcode';
import { hashPasscode, matchesHash } from '../../src/features/lock/infrastructure/passcode-hash';

test.each([
  ['sameDigit', ['0000', '7777']],
  ['run', ['1234', '0123', '7890', '9012', '9876', '3210', '0987']],
  ['repeatedPair', ['1212', '9090']],
  [undefined, ['2580', '1235', '1122', '1221', '0001']],
])('weakness %s', (weakness, codes) => {
  for (const code of codes) expect(weaknessOf(code), code).toBe(weakness);
});

test('only the 10 equal, 20 running and 90 paired codes are refused', () => {
  const all = Array.from({ length: 10_000 }, (_, code) => String(code).padStart(4, '0'));
  expect(all.filter(weaknessOf)).toHaveLength(120);
});

test('the hash is salted PBKDF2, and is checked by its own parameters', () => {
  const salt = Uint8Array.of(1, 2, 3);
  const hash = hashPasscode('2580', salt, 7);
  expect(hash).toBe(`pbkdf2-sha256$7$010203$${pbkdf2Sync('2580', salt, 7, 32, 'sha256').toString('hex')}`);
  expect([matchesHash('2580', hash), matchesHash('2581', hash), matchesHash('2580', '')]).toEqual([
    true,
    false,
    false,
  ]);
});

test.each([
  ['just under the limit', 299_999, 299_999, 'short'],
  ['at the limit', 300_000, 300_000, 'overdue'],
  ['asleep, with the steady clock stopped', 300_000, 5, 'overdue'],
  ['asleep, for less than the limit by the wall clock', 60_000, 5, 'in doubt'],
  ['awake, with the clock set back to hide it', 1000, 300_000, 'overdue'],
  ['the clock set back', -3_600_000, 10, 'overdue'],
  ['a small correction of the clock', 9000, 10_000, 'short'],
])('an absence: %s', (_name, wall, steady, verdict) => {
  const absence = { left: { wall: 0, steady: 0 }, back: { wall, steady } };
  expect(isOverdue(absence, 5) ? 'overdue' : isInDoubt(absence) ? 'in doubt' : 'short').toBe(verdict);
});
