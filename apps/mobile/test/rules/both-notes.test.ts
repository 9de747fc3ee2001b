import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bothNotes } from '../../src/features/notes/application/both-notes';

const LONG = 'Dinner with the client and her team. '.repeat(7).trim();

test.each([
  [`${LONG} Paid by card`, `${LONG} Claim it`, `${LONG} Paid by card\nClaim it`],
  [`Urgent: ${LONG}`, `${LONG} Claim it`, `Urgent: ${LONG} Claim it`],
  ['Taxi', 'Taxi home', 'Taxi home'],
  ['Taxi home', 'Taxi', 'Taxi home'],
  ['Dinner with Ana', 'Lunch with Bo', 'Dinner with Ana\nLunch with Bo'],
])('keeping both notes writes what they share once (%#)', (theirs, mine, both) => {
  expect(bothNotes(theirs, mine)).toBe(both);
});

test('keeping both notes loses no word of either, and keeps their order', () => {
  const words = fc.array(fc.constantFrom('a', 'b', 'c', '🙂'), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(words, words, (theirs, mine) => {
      const both = bothNotes(theirs.join(' '), mine.join('\n'));
      for (const note of [theirs, mine]) expect(both).toMatch(new RegExp(note.join('\\s.*'), 's'));
    }),
    { seed: 17 },
  );
});
