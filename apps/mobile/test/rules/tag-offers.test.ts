import { expect, test } from 'vitest';
import { tagOffers } from '../../src/features/tags/domain/offers';

test('suggestions keep their order, and follow a rename or a delete on another phone', () => {
  const tags = (names) => names.map((name, id) => ({ id, name }));
  const suggested = tags(['Work', 'Meals', 'Gone']).reverse();
  const offers = tagOffers('', { suggested, all: tags(['Work', 'Dining']), applied: [] });
  expect(offers.tags.map(({ name }) => name)).toEqual(['Dining', 'Work']);
});
