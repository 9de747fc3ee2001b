import { expect, test } from 'vitest';
import { useBank } from './support/bank';
import { outsideAccount } from './support/outside';

const bank = useBank();

test('a list that is sent whole stops at its limit, with a sentence', async () => {
  const user = await bank.customer({ checking: '5' });
  const { id: outsideId } = await outsideAccount(user);
  const tagId = (await user.post('/tags', { name: 'First' })).body.id;
  const account = { institutionName: 'CU', type: 'savings', last4: '1234', currentBalance: '5' };
  const lists = [
    [
      '/tags',
      '2,000 tags',
      (n) => ({ name: `More ${n}` }),
      1998,
      "tags (user_id, name) select user_id, 'Tag ' || n",
    ],
    [
      '/tag-rules',
      '2,000 rules',
      (n) => ({ contains: `more ${n}`, tagId }),
      1999,
      `tag_rules (user_id, tag_id, contains) select user_id, '${tagId}', 'shop ' || n`,
    ],
    [
      '/alerts',
      '200 alerts',
      (n) => ({ accountId: user.checking.id, threshold: `${n}` }),
      199,
      'balance_alerts (user_id, account_id, threshold) select user_id, id, n',
    ],
    [
      '/accounts',
      '250 outside accounts',
      (n) => ({ ...account, nickname: `More ${n}` }),
      248,
      `accounts (user_id, institution_id, nickname, type, last4, is_external, balance_as_of)
       select user_id, institution_id, 'Fund ' || n, type, last4, true, balance_as_of`,
    ],
  ];
  for (const [path, most, fields, count, insert] of lists) {
    await bank.sql(
      `insert into ${insert} from accounts, generate_series(1, $1) n where id = $2`,
      count,
      outsideId,
    );
    expect((await user.post(path, fields(1))).status).toBe(201);
    expect(await user.post(path, fields(2))).toMatchObject({
      status: 422,
      body: {
        code: expect.stringMatching(/^too_many_/),
        message: `You can have up to ${most}. Delete one first`,
      },
    });
  }
  const row = await bank.post(user.checking, '-1.00', 'Tea');
  expect((await user.post(`/transactions/${row.id}/tags`, { name: 'first' })).status).toBeLessThan(300);
});

test('statements come in pages, none skipped or repeated', async () => {
  const user = await bank.customer({ checking: '0', savings: '0' });
  const months = 'from accounts, generate_series(1, 601) n where user_id = $1';
  await bank.sql(`insert into loose_files select id::text || n, 'infinity' ${months}`, user.userId);
  await bank.sql(
    `insert into statements (account_id, period_month, opening_balance, closing_balance, file_path)
     select id, date '1950-01-01' + make_interval(months => n), 0, 0, id::text || n ${months}`,
    user.userId,
  );
  const page = async (query) => (await user.get(`/statements?${query}`)).body;
  const whole = await page('');
  const rest = await page(`cursor=${whole.nextCursor}`);
  expect([whole.items.length, rest.items.length, rest.nextCursor]).toEqual([1200, 2, null]);
  const { nextCursor } = await page('limit=3');
  expect((await page(`limit=3&cursor=${nextCursor}`)).items).toEqual(whole.items.slice(3, 6));
});

test('a request that is too long, deep or many is refused in plain words', async () => {
  const user = await bank.customer();
  const nested = await fetch(`${bank.url()}/tags`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${user.accessToken}` },
    body: `{"name":${'['.repeat(400_000)}${']'.repeat(400_000)}}`,
  });
  for (const [body, code, message] of [
    [await nested.json(), 'malformed', 'name must be text'],
    [
      (await user.get(`/transactions?q=${'a'.repeat(999)}`)).body,
      'malformed',
      /^q must have at most \d+ characters$/,
    ],
    [(await user.get(`/transactions?q=${'a'.repeat(20_000)}`)).body, 'too_large', /at most 16 kB$/],
    [(await user.get('/transactions?limit=201')).body, 'malformed', 'limit must be at most 200'],
    [(await user.post('/tags', { name: 'A', color: 'mauve' })).body, 'malformed', /^color must be one of: /],
  ])
    expect(body).toMatchObject({ code, message: expect.stringMatching(message) });
});
