import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useBank } from './support/bank';

const bank = useBank();

async function customer() {
  const user = await bank.customer({ checking: '0' });
  const purchase = async () => `/transactions/${(await bank.post(user.checking, '-5.00', 'Shop')).id}`;
  const create = async (name) => (await user.post('/tags', { name })).body;
  const list = async () => (await user.get('/tags')).body.items;
  return { ...user, purchase, create, list };
}

test('parallel requests with one new name make one tag', async () => {
  const user = await customer();
  const rows = [await user.purchase(), await user.purchase(), await user.purchase()];
  const requests = rows.flatMap((row) => ['Trip', 'TRIP'].map((name) => user.post(`${row}/tags`, { name })));
  expect((await Promise.all(requests)).map(({ status }) => status)).toEqual(Array(6).fill(201));
  expect(await user.list()).toMatchObject([{ count: 3 }]);
});

test('a repeated key creates one tag', async () => {
  const user = await customer();
  const headers = { 'idempotency-key': randomUUID() };
  const first = await user.post('/tags', { name: 'Once' }, headers);
  expect(await user.post('/tags', { name: 'Once' }, headers)).toMatchObject({
    status: 201,
    body: first.body,
  });
});

test("another customer's tags and transactions do not exist", async () => {
  const [owner, other] = [await customer(), await customer()];
  const row = await owner.purchase();
  const [tag] = (await owner.post(`${row}/tags`, { name: 'Mine' })).body.tags;
  const own = await other.create('Own');
  const answers = [
    await other.patch(`/tags/${tag.id}`, { name: 'Own' }),
    await other.delete(`/tags/${tag.id}`),
    await other.post(`/tags/${tag.id}/merge`, { intoTagId: own.id }),
    await other.post(`/tags/${own.id}/merge`, { intoTagId: tag.id }),
    await other.post(`${row}/tags`, { name: 'Theirs' }),
    await other.delete(`${row}/tags/${tag.id}`),
    await other.get(`${row}/tag-suggestions`),
  ];
  expect(answers.map(({ status }) => status)).toEqual(Array(answers.length).fill(404));
  expect(await owner.list()).toMatchObject([{ id: tag.id, name: tag.name, color: tag.color, count: 1 }]);
  expect(await other.list()).toEqual([own]);
});

test('merges in opposite directions leave one tag with every row', async () => {
  const user = await customer();
  const ids = [];
  for (const name of ['A', 'B'])
    ids.push((await user.post(`${await user.purchase()}/tags`, { name })).body.tags[0].id);
  const merges = [ids, ids.toReversed()].map(([id, intoTagId]) =>
    user.post(`/tags/${id}/merge`, { intoTagId }),
  );
  expect((await Promise.all(merges)).map(({ status }) => status).sort()).toEqual([200, 404]);
  expect(await user.list()).toMatchObject([{ count: 2 }]);
});

test('a tag added while the date changes is listed under the new date', async () => {
  const user = await customer();
  const row = await user.purchase();
  const tag = await user.create('Late');
  const office = await bank.pool().connect();
  await office.query('begin');
  await office.query("update transactions set posted_at = '2020-01-02' where account_id = $1", [
    user.checking.id,
  ]);
  const tagging = user.post(`${row}/tags`, { name: 'Late' });
  const waiting =
    "select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()";
  await expect.poll(() => bank.sql(waiting), { timeout: 10_000 }).toHaveLength(1);
  await office.query('commit');
  office.release();
  await tagging;
  expect((await user.get(`/transactions?tagId=${tag.id}&to=2020-01-02`)).body.items).toHaveLength(1);
});

test.each([
  [{}, 400, 'name is required'],
  [{ name: 'a\0b' }, 400, 'name holds a character that cannot be stored'],
  [{ name: 'Fine', color: 'mauve' }, 400, expect.stringContaining('color')],
  [{ name: `e${'\u0301'.repeat(600)}` }, 422, 'Tag name can have at most 30 characters'],
])('refuses bad tag %#', async (body, status, message) => {
  expect(await (await customer()).post('/tags', body)).toMatchObject({ status, body: { message } });
});
