import { expect, test } from 'vitest';
import { useCustomers } from './clients';

const outside = {
  institutionName: ' Lakeside  CU ',
  nickname: 'Fund',
  type: 'savings',
  last4: '•••• 2290',
  currentBalance: '500',
  balanceAsOf: '2026-06-10',
};

const customer = useCustomers();

const withOutsideAccount = async () => {
  const { api } = await customer();
  const params = { id: (await api.call('POST /accounts', { body: outside })).id };
  const add = (postedAt, amount, more = {}) =>
    api.call('POST /accounts/:id/transactions', {
      params,
      body: { postedAt, amount, description: 'By hand', ...more },
    });
  const balance = async () => (await api.call('GET /accounts')).items[0].availableBalance;
  return { api, params, add, balance };
};

test('signs in with the right password only', async () => {
  const { api, username, password } = await customer();
  expect(
    await api.call('POST /auth/login', { body: { username: ` ${username.toUpperCase()}`, password } }),
  ).toHaveProperty('accessToken');
  await expect(api.call('POST /auth/login', { body: { username, password: 'no' } })).rejects.toMatchObject({
    status: 401,
    code: 'incorrect_credentials',
    endsSignIn: false,
  });
});

test('tidies an outside account, and matches its institution without case', async () => {
  const { api } = await customer();
  const first = await api.call('POST /accounts', { body: outside });
  expect(first).toMatchObject({
    last4: '2290',
    availableBalance: '500.00',
    isExternal: true,
    institution: { name: 'Lakeside CU' },
  });
  const second = await api.call('POST /accounts', { body: { ...outside, institutionName: 'LAKESIDE cu' } });
  expect(second.institution).toEqual(first.institution);
});

test('a repeated key adds one account', async () => {
  const { api } = await customer();
  for (let repeat = 0; repeat < 2; repeat++)
    await api.call('POST /accounts', { body: outside, idempotencyKey: 'once' });
  expect((await api.call('GET /accounts')).items).toHaveLength(1);
});

test("refuses to change the bank's own accounts and rows", async () => {
  const { api, checking, post } = await customer({ checking: '10.00' });
  const row = await post(checking, '-1.00', 'Fee');
  const refused = { status: 422, code: 'not_outside_account' };
  await expect(api.call('DELETE /accounts/:id', { params: checking })).rejects.toMatchObject(refused);
  await expect(
    api.call('PATCH /transactions/:id', { params: row, body: { amount: '5' } }),
  ).rejects.toMatchObject(refused);
});

test('history from before the balance was entered leaves it alone', async () => {
  const { add, balance } = await withOutsideAccount();
  expect((await add('2026-06-09', '-40')).alreadyCounted).toBe(true);
  await add('2026-06-10', '-4.35');
  await add('2026-06-01', '10', { alreadyCounted: false });
  expect(await balance()).toBe('505.65');
});

test('editing and deleting a row move the balance, until a new balance takes it in', async () => {
  const { api, params, add, balance } = await withOutsideAccount();
  const [edited, deleted] = [await add('2026-07-01', '-20'), await add('2026-07-02', '-5')];
  await api.call('PATCH /transactions/:id', { params: edited, body: { amount: '-30' } });
  await api.call('DELETE /transactions/:id', { params: deleted });
  await api.call('PATCH /accounts/:id', { params, body: { nickname: 'Renamed' } });
  expect(await balance()).toBe('470.00');
  await api.call('PATCH /accounts/:id', { params, body: { currentBalance: '900' } });
  await api.call('DELETE /transactions/:id', { params: edited });
  expect(await balance()).toBe('900.00');
});

test('pages newest first, and deleting the account takes its rows', async () => {
  const { api, params, add } = await withOutsideAccount();
  for (const [day, amount] of [
    ['02', '1'],
    ['03', '2'],
    ['02', '3'],
  ])
    await add(`2026-07-${day}`, amount);
  const first = await api.call('GET /accounts/:id/transactions', { params, query: { limit: 2 } });
  const second = await api.call('GET /accounts/:id/transactions', {
    params,
    query: { cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items].map(({ amount }) => amount)).toEqual(['2.00', '3.00', '1.00']);
  expect(second.nextCursor).toBeNull();
  await api.call('DELETE /accounts/:id', { params });
  expect((await api.call('GET /transactions')).items).toEqual([]);
  await expect(api.call('GET /accounts/:id/transactions', { params })).rejects.toMatchObject({
    status: 404,
  });
});
