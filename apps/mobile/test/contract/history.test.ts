import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useCustomers } from './clients';

const customer = useCustomers();

async function withRows() {
  const { api, post, checking, savings } = await customer({ checking: '0', savings: '0' });
  const rows = [
    await post(checking, '-10.10', 'Café Émile #12'),
    await post(savings, '-0.20', 'CAFE  EMILE'),
    await post(checking, '50.00', 'Emile cafe'),
  ];
  return {
    api,
    ids: rows.map(({ id }) => id),
    bulk: (body) => api.call('POST /transactions/bulk-tags', { body }),
    undo: ({ undoId }) => api.call('POST /undo/:undoId', { params: { undoId } }),
    tag: (name) => api.call('POST /tags', { body: { name } }),
    rule: (contains, { id }, more = {}) =>
      api.call('POST /tag-rules', { body: { contains, tagId: id, ...more } }),
    /** Each row's tags, oldest row first. */
    tags: async () =>
      (await api.call('GET /transactions')).items
        .map(({ tags }) => tags.map(({ name }) => name).join())
        .reverse(),
  };
}

test('adding a tag to many rows leaves their other tags, and undo takes back only what was added', async () => {
  const { ids, bulk, undo, tags } = await withRows();
  await bulk({ transactionIds: [ids[0]], add: ['Work', 'Trip'] });
  const change = await bulk({ filter: {}, add: ['TRIP', 'trip'] });
  expect([change.changed, await tags()]).toEqual([2, ['Trip,Work', 'Trip', 'Trip']]);
  const undone = await undo(change);
  expect([undone.changed, await tags()]).toEqual([2, ['Trip,Work', '', '']]);
  await undo(undone);
  expect(await undo(change)).toEqual(undone);
  expect(await tags()).toEqual(['Trip,Work', 'Trip', 'Trip']);
});

test('a filter is read once, so one step can swap the tag that it filters by', async () => {
  const { ids, bulk, undo, tag, tags } = await withRows();
  const { id } = await tag('Old');
  await bulk({ filter: { untagged: true }, add: ['Old', 'Kept'] });
  const change = await bulk({ filter: { tagId: [id] }, exceptIds: [ids[1]], add: ['New'], remove: [id] });
  expect([change.changed, await tags()]).toEqual([2, ['Kept,New', 'Kept,Old', 'Kept,New']]);
  await undo(change);
  expect(await tags()).toEqual(Array(3).fill('Kept,Old'));
});

test('a repeat with the same undoId gets the first answer', async () => {
  const { bulk } = await withRows();
  const body = { filter: {}, add: ['Trip'], undoId: randomUUID() };
  expect([await bulk(body), await bulk(body)]).toEqual(Array(2).fill({ changed: 3, undoId: body.undoId }));
});

test('a refused change names its cause and changes nothing', async () => {
  const { ids, bulk, tag, tags } = await withRows();
  const { id } = await tag('Trip');
  for (const [body, code] of [
    [{ add: ['Trip'] }, 'bulk_target'],
    [{ transactionIds: ids, filter: {}, add: ['Trip'] }, 'bulk_target'],
    [{ transactionIds: ids }, 'bulk_nothing'],
    [{ transactionIds: ids, add: ['Trip', ' '] }, 'name_missing'],
    [{ transactionIds: ids, add: ['trip'], remove: [id] }, 'bulk_contradiction'],
    [{ transactionIds: [...ids, randomUUID()], add: ['Trip'] }, 'not_found'],
  ])
    await expect(bulk(body)).rejects.toMatchObject({ code });
  expect(await tags()).toEqual(['', '', '']);
});

test('a row with two tags counts under both, and once in the totals', async () => {
  const { api, ids, bulk } = await withRows();
  await bulk({ transactionIds: [ids[0]], add: ['Trip food', 'Trip'] });
  expect(await api.call('GET /transactions/summary', { query: { q: 'trip' } })).toMatchObject({
    count: 1,
    moneyOut: '10.10',
  });
  const { byTag, ...all } = await api.call('GET /transactions/summary');
  expect(all).toMatchObject({ count: 3, moneyIn: '50.00', moneyOut: '10.30' });
  expect(byTag.map(({ tag, spent }) => [tag?.name, spent])).toEqual([
    ['Trip', '10.10'],
    ['Trip food', '10.10'],
    [undefined, '0.20'],
  ]);
  expect(await api.call('GET /transactions/summary', { query: { breakdown: false } })).toEqual({
    ...all,
    byTag: [],
    byMonth: [],
  });
});

test('a rule counts the past by phrase, and tags it only when asked', async () => {
  const { api, bulk, ids, tag, rule, tags } = await withRows();
  const dining = await tag('Dining');
  await bulk({ transactionIds: [ids[0]], add: ['Dining'] });
  const { id, contains } = await rule(' cafe  émile ', dining);
  expect(contains).toBe('cafe émile');
  expect(await api.call('GET /tag-rules/preview', { query: { contains, tagId: dining.id } })).toMatchObject({
    count: 2,
    withoutTag: 1,
  });
  expect(await tags()).toEqual(['Dining', '', '']);
  await api.call('PATCH /tag-rules/:id', { params: { id }, body: { applyToPast: true } });
  await expect(rule('CAFÉ EMILE', dining)).rejects.toMatchObject({ status: 409, code: 'rule_exists' });
  await expect(rule('\u0301', dining)).rejects.toMatchObject({ status: 422, code: 'contains_missing' });
  await api.call('DELETE /tag-rules/:id', { params: { id } });
  expect([(await api.call('GET /tag-rules')).items, await tags()]).toEqual([[], ['Dining', 'Dining', '']]);
});

test('rules follow a merge without doubling, and go with a deleted tag', async () => {
  const { api, tag, rule } = await withRows();
  const [from, into] = [await tag('Food'), await tag('Dining')];
  for (const [contains, owner] of [
    ['CAFÉ', from],
    ['noodle', from],
    ['cafe', into],
  ])
    await rule(contains, owner);
  const rules = async () =>
    (await api.call('GET /tag-rules')).items.map(({ contains, tag }) => `${contains} ${tag.name}`);
  await api.call('POST /tags/:id/merge', { params: { id: from.id }, body: { intoTagId: into.id } });
  expect(await rules()).toEqual(['cafe Dining', 'noodle Dining']);
  await api.call('DELETE /tags/:id', { params: { id: into.id } });
  expect(await rules()).toEqual([]);
});
