import { TOPICS } from '@bank/contract/changes';
import { expect, test } from 'vitest';
import { useBank } from './support/bank';
import { customerWithEverything } from './support/full-customer';
import { outsideAccount } from './support/outside';

const bank = useBank();

const INSERT = `insert into transactions (account_id, amount, description, posted_at)
  select $1, -1, 'Row ' || n, date '2020-01-01' + n / 3 from generate_series(1, $2) n returning id`;

/** Each call gives what changed since the one before. */
async function following(user) {
  let cursor = '';
  const next = async () => {
    const { body } = await user.get(`/changes?cursor=${cursor}`);
    cursor = body.cursor;
    return body;
  };
  await next();
  return next;
}

const NOTHING = { changed: [], transactions: [], deletedIds: [], replaced: [] };
const AFRESH = { changed: [...TOPICS] };

test('it starts with the rows that the lists give, and then sends nothing until something changes', async () => {
  const [user, other] = [await bank.customer({ checking: '5' }), await bank.customer({ checking: '5' })];
  await bank.sql(INSERT, user.checking.id, 3);
  const { body } = await user.get('/changes');
  expect(body.accounts).toEqual((await user.get('/accounts')).body.items);
  expect(body.transactions).toEqual((await user.get('/transactions')).body.items);
  expect(body.replaced).toEqual([{ accountId: user.checking.id, firstLeftOut: null }]);

  await bank.post(other.checking, '-1', 'Not mine');
  const {
    cursor: _cursor,
    lastSeq: _lastSeq,
    ...later
  } = (await user.get(`/changes?cursor=${body.cursor}`)).body;
  expect(later).toEqual(NOTHING);
  expect((await other.get(`/changes?cursor=${body.cursor}`)).body).toMatchObject(AFRESH);
});

test('a commit that comes late is not missed, and holds up no other writer', async () => {
  const user = await bank.customer({ checking: '5', savings: '5' });
  const next = await following(user);
  const slow = await bank.pool().connect();
  await slow.query('begin');
  await slow.query(INSERT, [user.checking.id, 1]);
  await bank.post(user.savings, '-1', 'Quick');
  expect((await next()).transactions).toMatchObject([{ description: 'Quick' }]);
  expect(await next()).toMatchObject(NOTHING);
  await slow.query('commit');
  slow.release();
  expect((await next()).transactions).toMatchObject([{ description: 'Row 1' }]);
});

test('plain SQL on any table shows under its topic', async () => {
  const user = await customerWithEverything(bank);
  await bank.setNow();
  await bank.jobsDone();
  const next = await following(user);
  const mine = 'in (select id from accounts where user_id = $1)';
  for (const [statement, ...topics] of [
    ["update users set display_name = 'New' where id = $1", 'profile'],
    ["update accounts set nickname = 'New' where user_id = $1", 'accounts'],
    ["update institutions set name = 'New' where user_id = $1", 'accounts'],
    ["update transactions set note = 'New' where user_id = $1", 'transactions'],
    ['update transactions set is_transfer = true where user_id = $1', 'amounts'],
    [`update attachments set kind = 'check' where account_id ${mine}`, 'transactions'],
    [`delete from transaction_tags where account_id ${mine}`, 'tags', 'transactions'],
    ["update tags set color = 'teal' where user_id = $1", 'tags'],
    ['delete from tag_rules where user_id = $1', 'tag-rules'],
    ["update payees set name = 'New' where user_id = $1", 'payees'],
    [
      "update money_movements set status = 'cancelled' where status = 'scheduled' and user_id = $1",
      'movements',
    ],
    ["update deposits set status = 'under_review' where user_id = $1", 'deposits'],
    [
      "update card_orders set status = 'mailed' where card_id in (select id from cards where user_id = $1)",
      'cards',
    ],
    ['delete from balance_alerts where user_id = $1', 'alerts'],
    [`delete from statements where account_id ${mine}`, 'statements'],
  ]) {
    await bank.sql(statement, user.userId);
    expect((await next()).changed, statement).toEqual(expect.arrayContaining(topics));
  }
  await bank.signIn(user.username);
  expect((await next()).changed).toEqual(['sessions']);
});

test("an account's closing day is news when it comes", async () => {
  const user = await bank.customer({ checking: '0' });
  await bank.setNow('2031-03-03T15:00:00Z');
  await bank.sql("update accounts set closed_on = '2031-03-04' where user_id = $1", user.userId);
  const { cursor } = (await (await bank.signIn(user.username)).get('/changes')).body;
  await bank.setNow('2031-03-04T15:00:00Z');
  const { body } = await (await bank.signIn(user.username)).get(`/changes?cursor=${cursor}`);
  await bank.setNow();
  expect(body.accounts).toMatchObject([{ closedOn: '2031-03-04' }]);
});

test('an insert locks balances only after its other triggers, the log among them, have run', async () => {
  const [last] = await bank.sql(`select action_statement from information_schema.triggers
    where event_object_table = 'transactions' and event_manipulation = 'INSERT' and action_orientation = 'STATEMENT'
    order by action_order desc`);
  expect(last.action_statement).toContain('follow_ledger');
});

test('a deleted row is named, and a deleted account is missing from the accounts', async () => {
  const user = await bank.customer();
  const account = await outsideAccount(user);
  const row = await account.type('2026-01-01', '-5');
  await account.type('2026-01-02', '-6');
  const next = await following(user);
  await user.delete(`/transactions/${row.id}`);
  expect(await next()).toMatchObject({ deletedIds: [row.id], transactions: [] });
  await user.delete(`/accounts/${account.id}`);
  expect(await next()).toMatchObject({ accounts: [], deletedIds: [] });
});

test("a bulk change sends an account's latest rows only, and a rename sends none", async () => {
  const user = await bank.customer({ checking: '0', savings: '5' });
  const accountId = user.checking.id;
  await bank.sql(INSERT, accountId, 900);
  const next = await following(user);
  await user.post('/transactions/bulk-tags', { filter: { accountId }, add: ['All'] });
  const { transactions, replaced, tags } = await next();
  expect(transactions.map(({ description }) => description)).toEqual(
    Array.from({ length: 500 }, (_, n) => `Row ${900 - n}`),
  );
  expect(replaced).toMatchObject([{ accountId, firstLeftOut: { postedAt: '2020-05-13' } }]);
  await user.patch(`/tags/${tags[0].id}`, { name: 'Every' });
  expect(await next()).toMatchObject({ tags: [{ name: 'Every', count: 900 }], transactions: [] });
});

test('a bulk change by filter leaves alone the rows that came after `lastSeq`', async () => {
  const user = await bank.customer({ checking: '0' });
  await bank.sql(INSERT, user.checking.id, 2);
  const { lastSeq: maxSeq } = (await user.get('/changes')).body;
  await bank.post(user.checking, '-1', 'Third', '--date', '2019-01-01');
  const { body } = await user.post('/transactions/bulk-tags', { filter: {}, maxSeq, add: ['Two'] });
  expect(body.changed).toBe(2);
});

test('a cursor from before a restore starts afresh, and so does one that is too old or makes no sense', async () => {
  const user = await bank.customer({ checking: '5' });
  const next = await following(user);
  await bank.sql('create table backup as table changes');
  await bank.post(user.checking, '-1', 'Lost in the restore');
  await next();
  await bank.sql('truncate changes; insert into changes table backup');
  const { cursor, changed } = await next();
  expect({ changed }).toEqual(AFRESH);

  // A dump from a busier cluster holds higher transaction numbers than this one has reached.
  await bank.sql("insert into changes (user_id, topic, xid) values ($1, 'cards', '4000000000')", user.userId);
  expect(await next()).toMatchObject(NOTHING);

  const aged = cursor.replace(/_(\d+)_/, (_, time) => `_${time - 15 * 86_400}_`);
  for (const bad of [aged, 'nonsense', cursor.replace(/^[^_]+/, '9:1:')])
    expect((await user.get(`/changes?cursor=${bad}`)).body).toMatchObject(AFRESH);
});

test('the sweep takes old entries, and leaves a young log and its cursors alone', async () => {
  const [old, young] = [await bank.customer({ checking: '5' }), await bank.customer({ checking: '5' })];
  const age = 'update changes set logged_at = logged_at - $2::interval where user_id = $1';
  await bank.sql(age, old.userId, '50 days');
  await bank.sql(age, young.userId, '40 days');
  const next = await following(young);
  await bank.runJob('sweep_changes');
  expect(await bank.sql('select from changes where user_id = $1', old.userId)).toEqual([]);
  expect(await next()).toMatchObject(NOTHING);
});

test('JSON is compressed for a caller that accepts it', async () => {
  const user = await bank.customer({ checking: '5' });
  await bank.sql(INSERT, user.checking.id, 20);
  const encoding = async (accepted) =>
    (await user.get('/changes', { 'accept-encoding': accepted })).headers.get('content-encoding');
  expect([await encoding('gzip'), await encoding('identity')]).toEqual(['gzip', null]);
});

test('an answer with tokens is never compressed, however long', async () => {
  const user = await bank.customer();
  await bank.sql("update users set auth_subject = repeat('long', 400) where id = $1", user.userId);
  const { username, password } = user;
  const { headers, bytes } = await bank.http.post(
    '/auth/login',
    { username, password },
    { 'accept-encoding': 'gzip' },
  );
  expect([bytes.length > 2000, headers.get('content-encoding')]).toEqual([true, null]);
});
