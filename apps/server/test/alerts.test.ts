import { expect, test } from 'vitest';
import { useBank } from './support/bank';

const bank = useBank();

const debit = (account, amount) =>
  `insert into transactions (account_id, amount, description) values ('${account.id}', ${-amount}, 'By SQL');`;

async function watching(balance = '120.00') {
  const user = await bank.customer({ checking: balance });
  const { body: alert } = await user.post('/alerts', { accountId: user.checking.id, threshold: '100' });
  return {
    user,
    account: user.checking,
    edit: (changes) => user.patch(`/alerts/${alert.id}`, changes),
    firings: async () => (await bank.cli('pushes', user.username)).length,
  };
}

/** Runs `sql` in a transaction that stays open until `waiter` is blocked by it. */
async function whileOpen(sql, waiter) {
  const client = await bank.pool().connect();
  await client.query(`begin; ${sql}`);
  const answer = waiter();
  const blocked = () =>
    bank.sql(`select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()`);
  await expect.poll(blocked, { timeout: 10_000 }).not.toHaveLength(0);
  await client.query('commit');
  client.release();
  return answer;
}

test('it fires on going below, not on reaching, and again only after the balance has come back', async () => {
  const { account, firings } = await watching();
  const seen = [];
  for (const amount of [20, 0.01, 5, -5, 1, -1.01, 0.01]) {
    await bank.sql(debit(account, amount));
    seen.push(await firings());
  }
  expect(seen).toEqual([0, 1, 1, 1, 1, 1, 2]);
});

test('only the balance at commit counts', async () => {
  const { account, firings } = await watching();
  await bank.sql(`begin; ${debit(account, 50)} ${debit(account, -50)} commit`);
  await bank.sql(`begin; ${debit(account, 50)} rollback`);
  expect(await firings()).toBe(0);
  await bank.sql(`begin; ${debit(account, 30)} ${debit(account, 5)} commit`);
  await bank.sql(`begin; ${debit(account, -50)} ${debit(account, 50)} commit`);
  expect(await firings()).toBe(1);
});

test('debits at the same moment fire it once', async () => {
  const { account, firings } = await watching();
  await Promise.all(Array.from({ length: 10 }, () => bank.sql(debit(account, 15))));
  expect(await firings()).toBe(1);
});

test('creating, editing and enabling never fire it', async () => {
  const { account, edit, firings } = await watching('90.00');
  await bank.sql(debit(account, 5));
  await edit({ threshold: '50' });
  await edit({ threshold: '95' });
  await bank.sql(debit(account, 5));
  await edit({ threshold: '70', enabled: false });
  await bank.sql(debit(account, 20));
  await edit({ enabled: true });
  await bank.sql(debit(account, 5));
  expect(await firings()).toBe(0);
  await edit({ threshold: '55' });
  await bank.sql(debit(account, 1));
  expect(await firings()).toBe(1);
});

test('an alert saved during a balance change is armed by the new balance', async () => {
  const { user, account, edit, firings } = await watching('90.00');
  const add = () => user.post('/alerts', { accountId: account.id, threshold: '110' });
  expect((await whileOpen(debit(account, -30), add)).status).toBe(201);
  expect((await whileOpen(debit(account, 30), () => edit({ threshold: '80' }))).status).toBe(200);
  expect(await firings()).toBe(2);
});

test('a pending debit counts, and without credentials the push is only recorded', async () => {
  const { user, account } = await watching();
  await user.post('/devices', { platform: 'ios', token: 'abc123' });
  const { id } = await bank.post(account, '-30.00', 'Fuel', '--pending');
  await bank.jobsDone();
  const recorded = [{ accountId: account.id, state: 'recorded', deliveries: [{ state: 'recorded' }] }];
  expect(await bank.cli('pushes', user.username)).toMatchObject(recorded);
  await bank.cli('settle', id);
  expect((await bank.run('pushes', user.username)).stdout.match(/ios recorded no credentials/g)).toHaveLength(
    1,
  );
});

test('an outside debt is watched too, and its firing outlives the account', async () => {
  const user = await bank.customer();
  const fields = { institutionName: 'Lakeside', nickname: '100% %s', type: 'credit', last4: '1111' };
  const { body: account } = await user.post('/accounts', { ...fields, currentBalance: '-100' });
  await user.post('/alerts', { accountId: account.id, threshold: '-500' });
  await user.patch(`/accounts/${account.id}`, { currentBalance: '-500.01' });
  expect((await user.delete(`/accounts/${account.id}`)).status).toBe(204);
  expect(await bank.cli('pushes', user.username)).toMatchObject([
    { body: '100% %s •••• 1111 now owes more than the amount you set.' },
  ]);
});
