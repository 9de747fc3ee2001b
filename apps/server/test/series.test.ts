import { sql } from 'kysely';
import { afterAll, afterEach, expect, test } from 'vitest';
import { openDatabase } from '../src/core/database/connection';
import { startDueMovements } from '../src/features/movements/due';
import { useBank } from './support/bank';
import { inParallel, moneyCustomer, outcome, withMoneyCalls } from './support/money';

const bank = useBank();
let db;
afterEach(() => bank.setNow());
afterAll(() => db?.destroy());

const setDay = (day) => bank.setNow(`2031-${day}T16:00Z`);

/** Polled, since the server's own run of the job may be under way. */
async function goTo(...days) {
  for (const day of days) {
    await setDay(day);
    await expect
      .poll(async () => {
        await startDueMovements({ db: (db ??= openDatabase(bank.env().DATABASE_URL, 2)) });
        return bank.sql(
          "select from money_movements where status = 'scheduled' and scheduled_for <= bank_today()",
        );
      })
      .toEqual([]);
  }
}

async function onJanuary1(balance = '50000.00') {
  await setDay('01-01');
  return moneyCustomer(bank, balance);
}

const from = (day, every, end = {}) => ({ scheduledFor: `2031-${day}`, repeat: { every, ...end } });
const items = async (user) => (await user.get('/movements')).body.items.reverse();
const history = async (user) =>
  (await items(user)).map((item) => `${item.scheduledFor.slice(5)} ${item.status}`);
const next = async (user) => (await user.get('/movements?status=scheduled')).body.items[0];
const skip = async (user) => user.post(`/movements/${(await next(user)).id}/cancel`);
const edit = async (user, edits) => user.patch(`/movements/${(await next(user)).id}`, edits);
const pushes = ({ userId }) => bank.sql('select title, body from pushes where user_id = $1', userId);

test('monthly from January 31 keeps to the end of each month, until its last day', async () => {
  const user = await onJanuary1();
  await user.pay('900', from('01-31', 'month', { until: '2031-05-30' }));
  await goTo('01-31', '02-28', '03-31', '04-30', '06-30');
  expect(await history(user)).toEqual(['01-31', '02-28', '03-31', '04-30'].map((day) => `${day} processing`));
  expect(new Set((await items(user)).map(({ seriesId }) => seriesId)).size).toBe(1);
});

test('a cancel without a body, as app 1.1.0 sends it, skips one of the count, once', async () => {
  const user = await onJanuary1();
  const first = (await user.transfer('10', { repeat: { every: 'twoWeeks', count: 3 } })).body;
  expect(first).toMatchObject({
    status: 'processing',
    repeat: { occurrence: 1, count: 3, nextOn: '2031-01-15' },
  });
  const { id } = await next(user);
  expect(await inParallel(3, () => user.post(`/movements/${id}/cancel`))).toEqual({
    cancelled: 1,
    not_cancellable: 2,
  });
  await goTo('01-29', '02-12');
  expect(await history(user)).toEqual(['01-01 processing', '01-15 cancelled', '01-29 processing']);
});

test('a series stops even when its occurrence has just started, which a plain cancel is told', async () => {
  const user = await onJanuary1();
  const { id } = (await user.pay('10', from('01-02', 'week'))).body;
  await goTo('01-02');
  expect((await user.post(`/movements/${id}/cancel`)).body).toMatchObject({
    status: 'processing',
    message: 'Too late to cancel: this payment has already been sent',
  });
  const stop = () => outcome(user.post(`/movements/${id}/cancel`, { endSeries: true }));
  expect([await stop(), await stop()]).toEqual(['processing', 'not_cancellable']);
  expect(await history(user)).toEqual(['01-02 processing', '01-09 cancelled']);
});

test('a stop that waits behind a skip stops the occurrence that the skip scheduled', async () => {
  const user = await onJanuary1();
  const { id } = (await user.pay('10', from('01-02', 'week'))).body;
  const other = await bank.pool().connect();
  await other.query('begin');
  await other.query("update money_movements set status = 'cancelled' where id = $1", [id]);
  const stopped = user.post(`/movements/${id}/cancel`, { endSeries: true });
  await bank.untilWaiting(1);
  await other.query('commit').then(() => other.release());
  await stopped;
  expect(await history(user)).toEqual(['01-02 cancelled', '01-09 cancelled']);
});

test('short funds or a limit fail one occurrence with a push, and the series goes on', async () => {
  const user = await onJanuary1('100.00');
  await user.pay('1500', from('01-02', 'week'));
  await user.pay('2000', { scheduledFor: '2031-01-09' });
  await goTo('01-02');
  await bank.post(user.checking, '9000', 'Pay');
  await goTo('01-09');
  await bank.cli('limits', '--payment', '1499.99');
  await goTo('01-16');
  await bank.cli('limits', '--payment', '2500');
  await goTo('01-23');
  expect((await items(user)).map(({ status, failureReason }) => failureReason ?? status)).toEqual([
    'The available balance was too low on the scheduled date',
    'processing',
    'It was over the daily payment limit',
    "It was over the bank's limit per payment",
    'processing',
    'scheduled',
  ]);
  expect(await pushes(user)).toEqual(
    Array(3).fill({ title: 'A payment did not go through', body: 'Open the app to see why.' }),
  );
});

test('after downtime one goes out, and the rest are listed as not sent, with one push', async () => {
  const user = await onJanuary1('1000.00');
  await user.pay('100', from('01-02', 'week'));
  await goTo('01-23');
  expect(await history(user)).toEqual([
    '01-02 processing',
    '01-09 failed',
    '01-16 failed',
    '01-23 failed',
    '01-30 scheduled',
  ]);
  expect((await user.balances())[0]).toBe('900.00/1000.00');
  expect(await pushes(user)).toHaveLength(1);
});

test('each occurrence pays the details that were confirmed, and carries the memo to the queue and the ledger', async () => {
  const user = await onJanuary1();
  await user.pay('10', { ...from('01-02', 'week'), memo: '  Apt\n4 ' });
  await user.patch(`/payees/${user.payee.id}`, { accountRef: 'Someone else' });
  await goTo('01-02');
  expect((await user.get('/payees')).body.items).toMatchObject([{ paidBefore: false }]);
  await user.delete(`/payees/${user.payee.id}`);
  await goTo('01-09');
  const all = await items(user);
  expect(all).toMatchObject(Array(3).fill({ memo: 'Apt 4', payeeId: null, payee: { accountRef: 'A-1' } }));
  expect(await bank.cli('queue')).toContainEqual(expect.objectContaining({ id: all[1].id, memo: 'Apt 4' }));
  expect((await user.get('/transactions?q=apt')).body.items).toMatchObject(Array(2).fill({ note: 'Apt 4' }));
});

test.each([
  ['before its next date', '2031-01-02', ['01-02 failed']],
  ['after its next date', '2031-01-05', ['01-02 processing', '01-09 failed']],
])('an account that closes %s ends the series, and the user is told', async (_, day, expected) => {
  const user = await onJanuary1();
  await user.transfer('10', from('01-02', 'week'));
  await bank.sql('update accounts set closed_on = $2 where id = $1', user.savings.id, day);
  await goTo('01-02', '01-20');
  expect(await history(user)).toEqual(expected);
  expect(await pushes(user)).toHaveLength(1);
});

test('an account that the core has turned into a debt sends nothing more', async () => {
  const user = await onJanuary1();
  await user.pay('10', { scheduledFor: '2031-01-02' });
  await bank.sql("update accounts set type = 'credit' where id = $1", user.checking.id);
  await goTo('01-02');
  expect(await history(user)).toEqual(['01-02 failed']);
});

test('an edit changes one occurrence, or with `andLater` the rest too', async () => {
  const user = await onJanuary1();
  await user.pay('900', { ...from('01-31', 'month'), memo: 'Rent' });
  expect(await outcome(edit(user, { scheduledFor: '2031-02-28' }))).toBe('date_after_next');
  const once = { amount: '950.00', scheduledFor: '2031-02-03', memo: null };
  expect((await edit(user, once)).body).toMatchObject(once);
  await skip(user);
  expect(await next(user)).toMatchObject({ amount: '900.00', scheduledFor: '2031-02-28', memo: 'Rent' });
  await edit(user, { amount: '990', scheduledFor: '2031-02-28', andLater: true });
  await skip(user);
  expect(await next(user)).toMatchObject({ amount: '990.00', scheduledFor: '2031-03-31', memo: 'Rent' });
  await edit(user, { scheduledFor: '2031-05-05', andLater: true });
  await skip(user);
  expect(await next(user)).toMatchObject({ amount: '990.00', scheduledFor: '2031-06-05' });
});

test('an edit meets the rules of a new item, without counting against itself', async () => {
  const user = await onJanuary1('2000.00');
  await user.pay('1000', { scheduledFor: '2031-01-03' });
  const { id } = (await user.pay('2000', { scheduledFor: '2031-01-02' })).body;
  for (const [edits, expected] of [
    [{}, 'scheduled'],
    [{ amount: '2500' }, 'scheduled'],
    [{ amount: '2500.01' }, 'payment_limit'],
    [{ amount: '0' }, 'amount_not_positive'],
    [{ memo: 'x'.repeat(81) }, 'memo_too_long'],
    [{ scheduledFor: '2031-01-03' }, 'daily_payment_limit'],
    [{ scheduledFor: '2030-12-31' }, 'date_past'],
    [{ scheduledFor: '2031-01-01' }, 'insufficient_funds'],
    [{ scheduledFor: '2031-01-01', amount: '2000' }, 'processing'],
    [{ memo: 'Late' }, 'not_editable'],
  ])
    expect(await outcome(user.patch(`/movements/${id}`, edits)), JSON.stringify(edits)).toBe(expected);
  expect((await user.balances())[0]).toBe('0.00/2000.00');
});

test("a run leaves its connection's settings as it found them", async () => {
  const single = openDatabase(bank.env().DATABASE_URL, 1, { idle_in_transaction_session_timeout: 7000 });
  const settings = async () => (await sql`select name, setting from pg_settings`.execute(single)).rows;
  const before = await settings();
  await startDueMovements({ db: single });
  expect(await settings()).toEqual(expect.arrayContaining(before));
  await single.destroy();
});

test('a series without a sound end is refused', async () => {
  const user = await onJanuary1();
  for (const [end, code] of [
    [{ count: 0 }, 'repeat_count_invalid'],
    [{ until: '2031-01-01' }, 'repeat_ends_too_soon'],
    [{ count: 2, until: '2031-05-01' }, 'repeat_two_ends'],
  ])
    expect(await outcome(user.pay('1', from('01-02', 'week', end)))).toBe(code);
});

test('a loan takes no more than it owes, counting what is on its way, now or on the day', async () => {
  await setDay('01-01');
  const user = await withMoneyCalls(await bank.customer({ checking: '5000', savings: '0', loan: '-100' }));
  const repay = (amount, more = {}) => user.transfer(amount, { toAccountId: user.loan.id, ...more });
  expect(await outcome(repay('1000'))).toBe('exceeds_amount_owed');
  expect(await inParallel(3, () => repay('60'))).toEqual({ processing: 1, exceeds_amount_owed: 2 });
  await repay('30', from('01-02', 'week', { count: 2 }));
  expect((await repay('10.01')).body).toMatchObject({
    field: 'amount',
    message: 'Exceeds the $10.00 left to pay on this loan, after the $90.00 that is scheduled or on its way',
  });
  expect(await outcome(edit(user, { amount: '40.01' }))).toBe('exceeds_amount_owed');
  await goTo('01-02', '01-09');
  expect((await items(user)).at(-1).failureReason).toBe('It was more than was left to pay on the loan');
  expect(await outcome(repay('10'))).toBe('processing');
});
