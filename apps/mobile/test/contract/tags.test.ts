import { expect, test } from 'vitest';
import { useCustomers } from './clients';

const customer = useCustomers();

async function tagger() {
  const { api, checking, post } = await customer({ checking: '100.00' });
  const add = ({ id }, name) => api.call('POST /transactions/:id/tags', { params: { id }, body: { name } });
  const purchase = async (description, ...names) => {
    let row = await post(checking, '-5.00', description);
    for (const name of names) row = await add(row, name);
    return row;
  };
  const counts = async () => (await api.call('GET /tags')).items.map(({ name, count }) => `${name} ${count}`);
  const tagsOn = async ({ id }) => (await api.call('GET /transactions/:id', { params: { id } })).tags;
  return { api, add, purchase, counts, tagsOn };
}
const refused = (status, body) => ({ status, body });

test('names are one tag across case and spacing, accents count, and the first spelling stays', async () => {
  const { purchase, counts } = await tagger();
  await purchase('Print shop', 'Resume', 'Résumé', '  Road   trip ');
  await purchase('Print shop', 'RÉSUMÉ', 'Re\u0301sume\u0301', 'road trip');
  expect(await counts()).toEqual(['Resume 1', 'Résumé 2', 'Road trip 2']);
});

test('a name has 1 to 30 characters, as a person counts them', async () => {
  const { add, purchase, counts } = await tagger();
  const row = await purchase('Shop');
  for (const blank of ['', '  ', '\u200b']) {
    await expect(add(row, blank)).rejects.toMatchObject(refused(422, { code: 'name_missing' }));
  }
  await expect(add(row, 'x'.repeat(31))).rejects.toMatchObject(refused(422, { code: 'name_too_long' }));
  await add(row, '👩‍👩‍👧'.repeat(30));
  expect(await counts()).toEqual([`${'👩‍👩‍👧'.repeat(30)} 1`]);
});

test('taking a tag off twice is harmless, and keeps the tag', async () => {
  const { api, purchase, counts } = await tagger();
  const row = await purchase('Shop', 'Gift', 'Home');
  const params = { id: row.id, tagId: row.tags[0].id };
  for (const _ of [1, 2]) await api.call('DELETE /transactions/:id/tags/:tagId', { params });
  expect(await counts()).toEqual(['Gift 0', 'Home 1']);
});

test('a rename and a color reach the rows and search; a name in use is refused with its tag', async () => {
  const { api, purchase, tagsOn } = await tagger();
  const row = await purchase('Shop', 'food', 'Home');
  const [food, home] = row.tags;
  const edit = (body) => api.call('PATCH /tags/:id', { params: { id: food.id }, body });
  const inUse = refused(409, { code: 'tag_exists', tagId: home.id });
  await expect(edit({ name: 'HOME' })).rejects.toMatchObject(inUse);
  await expect(api.call('POST /tags', { body: { name: 'home ' } })).rejects.toMatchObject(inUse);
  expect(await edit({ name: 'Food' })).toMatchObject({ name: 'Food', color: food.color, count: 1 });
  await edit({ name: 'Meals' });
  await edit({ color: 'grey' });
  expect(await tagsOn(row)).toEqual([home, { id: food.id, name: 'Meals', color: 'grey', amount: null }]);
  const matches = async (q) => (await api.call('GET /transactions', { query: { q } })).items.length;
  expect([await matches('meals'), await matches('food')]).toEqual([1, 0]);
});

test('a merge moves every row once, and a delete removes only the links', async () => {
  const { api, purchase, counts, tagsOn } = await tagger();
  const both = await purchase('Shop', 'Food', 'Groceries');
  const [food, groceries] = both.tags;
  const one = await purchase('Shop', 'Food', 'Other');
  const merge = (intoTagId) =>
    api.call('POST /tags/:id/merge', { params: { id: food.id }, body: { intoTagId } });
  await expect(merge(food.id)).rejects.toMatchObject(refused(422, { code: 'same_tag' }));
  expect(await merge(groceries.id)).toEqual({ ...groceries, amount: undefined, count: 2 });
  expect(await tagsOn(both)).toEqual([groceries]);
  await api.call('DELETE /tags/:id', { params: { id: groceries.id } });
  expect(await counts()).toEqual(['Other 1']);
  expect(await tagsOn(one)).toMatchObject([{ name: 'Other' }]);
});

test("suggests this merchant's tags by use, whatever the store number, then the latest used", async () => {
  const { api, purchase } = await tagger();
  await purchase('Juniper Coffee #101', 'Treats');
  await purchase('JUNIPER COFFEE #102', 'Treats', 'Work');
  await purchase('Northway Fuel', 'Car', 'Road trip');
  const { id } = await purchase('Juniper Coffee #140');
  const { items } = await api.call('GET /transactions/:id/tag-suggestions', { params: { id } });
  expect(items.map(({ name }) => name)).toEqual(['Treats', 'Work', 'Road trip', 'Car']);
});
