import { addDays } from '@bank/contract/days';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { ofxOf, outsideAccount } from './support/outside';

const bank = useBank();
const TODAY = '2026-11-20';
let user;

beforeEach(() => bank.setNow(`${TODAY}T17:00:00Z`));
beforeAll(async () => {
  await bank.setNow(`${TODAY}T17:00:00Z`);
  user = await bank.customer();
});

test('a future row counts when its day comes', async () => {
  const account = await outsideAccount(user);
  const row = await account.type('2026-12-20', '900.00');
  await account.edit({ currentBalance: '500.00' });
  await user.patch(`/transactions/${row.id}`, { postedAt: '2026-11-21' });
  await bank.runJob('count_due_rows');
  expect(await account.balance()).toBe('500.00');

  await bank.setNow('2026-11-21T05:00:00Z');
  await bank.runJob('count_due_rows');
  await bank.runJob('count_due_rows');
  expect(await bank.sql('select current_balance from accounts where id = $1', account.id)).toEqual([
    { current_balance: '1400.00' },
  ]);
});

test("late in the bank's evening, today's row counts and tomorrow's waits", async () => {
  await bank.setNow(`${TODAY}T23:30:00-05:00`);
  const account = await outsideAccount(user);
  await account.type(TODAY, '1.00');
  await account.type('2026-11-21', '20.00');
  expect(await account.balance()).toBe('501.00');
});

test('a balance stated for last week is followed by the rows since', async () => {
  const account = await outsideAccount(user);
  await account.type('2026-11-19', '-20.00');
  await account.type('2026-11-13', '-7.00');
  const { body } = await account.edit({ currentBalance: '600.00', balanceAsOf: '2026-11-13' });
  expect(body).toMatchObject({
    currentBalance: '580.00',
    availableBalance: '580.00',
    balanceAsOf: '2026-11-13',
  });
  expect((await account.rows()).map((row) => row.alreadyCounted)).toEqual([false, true]);

  await account.edit({ balanceAsOf: '2026-11-01' });
  expect(await account.balance()).toBe('573.00');
});

test("a row on the balance's day moves it only if it was typed later", async () => {
  const account = await outsideAccount(user);
  const earlier = await account.type(TODAY, '-25.00');
  expect(await account.balance()).toBe('475.00');
  await account.edit({ currentBalance: '475.00' });
  await account.type(TODAY, '-5.00');
  await user.delete(`/transactions/${earlier.id}`);
  expect(await account.balance()).toBe('470.00');
});

test("a row that is moved across the balance's day follows the rule, and otherwise keeps the user's choice", async () => {
  const account = await outsideAccount(user, { balanceAsOf: '2026-11-10' });
  const row = await account.type('2026-11-12', '-25.00');
  const balanceAfter = async (changes) => {
    await user.patch(`/transactions/${row.id}`, changes);
    return account.balance();
  };
  expect(await balanceAfter({ postedAt: '2026-11-02' })).toBe('500.00');
  expect(await balanceAfter({ alreadyCounted: false })).toBe('475.00');
  expect(await balanceAfter({ postedAt: '2026-11-03' })).toBe('475.00');
  expect(await balanceAfter({ postedAt: '2026-12-03' })).toBe('500.00');
  expect(await balanceAfter({ postedAt: TODAY })).toBe('475.00');
});

test.each([[undefined], [['2026-11-15', '9.00']]])(
  "typed rows that a file moves around the balance's day follow the rule, and come back as they were (its balance: %j)",
  async (balance) => {
    const around = (days) => addDays('2026-11-10', days);
    const account = await outsideAccount(user);
    const lines = [];
    const typeEach = async (fieldsOf) => {
      for (const typed of [-1, 0, 1]) {
        for (const filed of [-1, 0, 1]) {
          const { amount } = await account.type(around(typed), `-${lines.length + 1}`, fieldsOf(typed));
          lines.push([around(filed), amount, 'POSTED']);
        }
      }
    };
    await typeEach(() => ({}));
    await account.edit({ currentBalance: '500.00', balanceAsOf: around(0) });
    await typeEach(() => ({}));
    await typeEach((typed) => ({ alreadyCounted: typed >= 0 }));
    const before = [await account.balance(), await account.rows()];

    const file = ofxOf([...lines, [around(-5), '0.50', 'Interest']], { balance });
    const { balanceAfter } = await account.preview(file);
    const { body: imported } = await account.import(file);
    expect([imported.added, await account.balance()]).toEqual([1, balanceAfter]);
    for (const row of (await account.rows()).filter(({ amount }) => amount >= -9))
      expect(row.alreadyCounted, row.amount).toBe(row.postedAt <= (balance?.[0] ?? around(0)));
    await user.delete(`/imports/${imported.id}`);
    expect([await account.balance(), await account.rows()]).toEqual(before);
  },
);

test('changing the type or the name touches no row', async () => {
  const account = await outsideAccount(user, { type: 'savings' });
  const row = await account.type(TODAY, '-25.00');
  await account.edit({ type: 'credit', nickname: 'Card' });
  await account.edit({ type: 'savings' });
  await user.delete(`/transactions/${row.id}`);
  expect(await account.balance()).toBe('500.00');
});

test('a balance cannot be for a day that is still to come', async () => {
  const account = await outsideAccount(user);
  expect(await account.edit({ currentBalance: '1.00', balanceAsOf: '2026-11-22' })).toMatchObject({
    status: 422,
    body: { code: 'balance_in_future', field: 'balanceAsOf' },
  });
});

test('future rows that a balance cannot hold stay upcoming, and hold up no other account', async () => {
  const accounts = [await outsideAccount(user), await outsideAccount(user), await outsideAccount(user)];
  for (const account of accounts) await account.type('2026-11-21', '600000000000.00');
  await accounts[1].type('2026-11-21', '600000000000.00');
  await bank.setNow('2026-11-21T17:00:00Z');
  await bank.runJob('count_due_rows');
  const waiting = await bank.sql(
    'select distinct account_id from transactions where is_upcoming and posted_at <= bank_today()',
  );
  expect(waiting).toEqual([{ account_id: accounts[1].id }]);
});
