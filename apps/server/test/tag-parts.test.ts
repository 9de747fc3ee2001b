import { expect, test } from 'vitest';
import { useBank } from './support/bank';
import { csvRecords } from './support/exports';

const bank = useBank();

const partsOf = ({ tags }) => Object.fromEntries(tags.map(({ name, amount }) => [name, amount]));

/** A pending purchase of 50.00 with these parts. */
async function purchase(parts) {
  const user = await bank.customer({ checking: '0' });
  const { id } = await bank.post(user.checking, '-50.00', 'Corner Pantry', '--pending');
  const path = `/transactions/${id}`;
  const split = (amounts) =>
    user.patch(`${path}/parts`, {
      parts: Object.entries(amounts).map(([name, amount]) => ({ name, amount })),
    });
  const ids = Object.fromEntries((await split(parts)).body.tags.map(({ name, id }) => [name, id]));
  const read = async () => (await user.get(path)).body;
  return {
    ...{ user, id, path, ids, split, read },
    parts: async () => partsOf(await read()),
    setPart: (name, amount) => user.patch(`${path}/tags/${ids[name]}`, { amount }),
    byTag: async () =>
      (await user.get('/transactions/summary')).body.byTag.map(
        ({ tag, spent }) => `${tag?.name ?? 'Untagged'} ${spent}`,
      ),
  };
}

test('a split that posts higher leaves an untagged rest, which is listed and exported', async () => {
  const { user, id, ids, read, byTag } = await purchase({ Work: '30', Home: '20' });
  await bank.cli('settle', id, '--amount=-60.00');
  expect(await byTag()).toEqual(['Work 30.00', 'Home 20.00', 'Untagged 10.00']);
  expect(await read()).toMatchObject({ partsShrunk: false });
  const exported = async (query) => csvRecords((await user.get(`/transactions/export?${query}`)).bytes);
  const row = { Tags: 'Home (20.00), Work (30.00)', 'Full amount': '-60.00' };
  expect(await exported('untagged=true&spending=true')).toMatchObject([{ ...row, Amount: '-10.00' }]);
  expect(await exported(`tagId=${ids.Work}`)).toMatchObject([{ ...row, Amount: '-30.00' }]);
  expect(await exported('untagged=true')).toEqual([]);
});

test('parts that no longer fit shrink to the cent, and come back as typed if the row grows again', async () => {
  const { id, read, parts, split, setPart } = await purchase({ Work: '30', Home: '20' });
  const charge = (amount) => bank.sql('update transactions set amount = $2 where id = $1', id, amount);
  await charge(-40);
  expect([await parts(), (await read()).partsShrunk]).toEqual([{ Work: '24.00', Home: '16.00' }, true]);
  await charge(-0.01);
  expect(await parts()).toEqual({ Work: '0.01', Home: '0.00' });
  await charge(-50);
  expect([await parts(), (await read()).partsShrunk]).toEqual([{ Work: '30.00', Home: '20.00' }, false]);

  await split({ Work: '10', Home: '10', Trip: '10' });
  await charge(-10);
  const thirds = await parts();
  expect(Object.values(thirds).sort()).toEqual(['3.33', '3.33', '3.34']);
  const { body } = await setPart('Work', '1');
  await charge(-50);
  expect([await parts(), body.partsShrunk]).toEqual([{ ...thirds, Work: '1.00' }, false]);
});

test('parts that exceed the row are refused, also side by side, and nothing is changed or created', async () => {
  const { user, path, ids, parts, split, setPart } = await purchase({ Work: '30', Home: null });
  expect(await setPart('Home', '20.01')).toMatchObject({
    status: 422,
    body: {
      code: 'parts_too_large',
      message: 'The parts add up to $0.01 more than the transaction’s $50.00',
    },
  });
  for (const amount of ['0', '-5'])
    expect((await setPart('Home', amount)).body.code).toBe('part_not_positive');
  expect((await split({ Work: '1', New: '50' })).status).toBe(422);
  expect([await parts(), (await user.get('/tags')).body.items.length]).toEqual([
    { Work: '30.00', Home: null },
    2,
  ]);

  const stranger = await bank.customer();
  expect((await stranger.patch(`${path}/tags/${ids.Work}`, { amount: '1' })).status).toBe(404);
  const { body: unused } = await user.post('/tags', { name: 'Unused' });
  expect((await user.patch(`${path}/tags/${unused.id}`, { amount: '1' })).status).toBe(404);

  expect(partsOf((await setPart('Work', null)).body)).toEqual({ Work: null, Home: null });
  const answers = await Promise.all([setPart('Work', '40'), setPart('Home', '40')]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('a tag without a part covers the whole row, and a merge adds parts', async () => {
  const { user, ids, parts, byTag } = await purchase({ Work: '30', Job: '5', Trip: null });
  expect(await byTag()).toEqual(['Trip 50.00', 'Work 30.00', 'Job 5.00']);
  await user.post(`/tags/${ids.Job}/merge`, { intoTagId: ids.Work });
  expect(await parts()).toEqual({ Work: '35.00', Trip: null });
  await user.post(`/tags/${ids.Trip}/merge`, { intoTagId: ids.Work });
  expect(await parts()).toEqual({ Work: null });
});

test('Undo brings a part back, and makes room for it if the rest was given away', async () => {
  const { user, id, path, ids, parts, setPart } = await purchase({ Work: '30', Home: '20' });
  const removal = await user.post('/transactions/bulk-tags', { transactionIds: [id], remove: [ids.Work] });
  const undo = ({ body }) => user.post(`/undo/${body.undoId}`, {});
  const undone = await undo(removal);
  expect(await parts()).toEqual({ Work: '30.00', Home: '20.00' });
  const redone = await undo(undone);
  await setPart('Home', '45');
  await undo(redone);
  expect(await parts()).toEqual({ Work: '20.00', Home: '30.00' });

  await setPart('Home', '30');
  await user.delete(`${path}/tags/${ids.Work}`);
  const { body } = await user.post(`${path}/tags`, { name: 'Work', amount: '20.00' });
  expect(partsOf(body)).toEqual({ Work: '20.00', Home: '30.00' });
});

test('tagging untagged spending in bulk gives the tag only the rest', async () => {
  const { user, byTag } = await purchase({ Work: '30' });
  await user.post('/transactions/bulk-tags', { filter: { untagged: true, spending: true }, add: ['Home'] });
  expect(await byTag()).toEqual(['Work 30.00', 'Home 20.00']);
});
