import { expect, test } from 'vitest';
import { addDays, dayInZone, isDay } from '../src/days';
import { countCharacters, fitsLength, isStorable, nameKey } from '../src/text';

test('only real days are days', () => {
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '0000-01-01', '2027-1-1'].filter(isDay)).toEqual([
    '2028-02-29',
  ]);
});

test('adding days crosses months and clock changes', () => {
  expect([addDays('2027-03-13', 2), addDays('2027-01-01', -1)]).toEqual(['2027-03-15', '2026-12-31']);
});

test('an instant falls on different days in different zones', () => {
  const zones = ['Pacific/Honolulu', 'America/New_York', 'Australia/Sydney'];
  const days = zones.map((zone) => dayInZone(new Date('2027-01-06T05:00:00Z'), zone));
  expect(days).toEqual(['2027-01-05', '2027-01-06', '2027-01-06']);
});

test('characters are counted as a person counts them, under a ceiling', () => {
  expect(countCharacters('e\u0301👨‍👩‍👧‍👦🇺🇸')).toBe(3);
  expect([fitsLength('👨‍👩‍👧‍👦', 1), fitsLength('ab', 1), fitsLength(`a${'\u0301'.repeat(99)}`, 1)]).toEqual([
    true,
    false,
    false,
  ]);
});

test('names match without case, and accents count', () => {
  expect(nameKey(' RÉSUMÉ  tips')).toBe(nameKey('re\u0301sumé Tips'));
  expect(nameKey('STRASSE')).toBe(nameKey('Straße'));
  expect(nameKey('Resume')).not.toBe(nameKey('Résumé'));
});

test('a NUL or half an emoji cannot be stored', () => {
  expect(['😀', 'a\0', '\ud83d'].map(isStorable)).toEqual([true, false, false]);
});
