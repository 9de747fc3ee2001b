import { searchWords } from '@bank/contract/search';
import { expect, test } from 'vitest';
import { markMatches, noteExcerpt } from '../../src/features/transactions/domain/match-reasons';

const shown = (pieces) => pieces?.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('');

test.each([
  ['ÉCOLE NORD', 'ecole or', '[ÉCOLE] N[OR]D'],
  ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
  ['Cafe\u0301 👩‍👩‍👧 bar', 'cafe 👧', '[Cafe\u0301] [👩‍👩‍👧] bar'],
  ['banana', 'ana', 'b[anana]'],
  ['Shop', 'other', 'Shop'],
])('marks %s for %s', (text, query, expected) => {
  expect(shown(markMatches(text, searchWords(query)))).toBe(expected);
});

test.each([
  ['Milk\nand eggs', 'eggs', 'Milk and [eggs]'],
  ['Bought for the hallway, keep it for the warranty', 'warranty', '…it for the [warranty]'],
  ['Milk', 'eggs', undefined],
])('excerpts %j for %s', (note, query, expected) => {
  expect(shown(noteExcerpt(note, searchWords(query)))).toBe(expected);
});
