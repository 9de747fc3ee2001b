import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { openDatabase } from '../src/core/database/connection';
import { startDueMovements } from '../src/features/movements/due';
import { useBank } from './support/bank';
import { holdAccount, inParallel, moneyCustomer, outcome } from './support/money';

// A customer may hold half of the pool, and one test lines up six requests in the database.
const bank = useBank({ DATABASE_POOL_SIZE: '12' });
afterEach(() => bank.setNow());

// Its own pool, standing for the job on other servers.
let db;
const runDueJob = () => startDueMovements({ db: (db ??= openDatabase(bank.env().DATABASE_URL, 4)) });
afterAll(() => db?.destroy());

const setStatus = (id, status) =>
  bank.sql('update money_movements set status = $2 where id = $1', id, status);

/** A customer on the first of June, with `nextDay` to move the bank's clock on. */
async function inJune(...balances) {
  await bank.setNow('2031-06-01T16:00Z');
  const user = await moneyCustomer(bank, ...balances);
  return { user, tomorrow: { scheduledFor: '2031-06-02' }, nextDay: () => bank.setNow('2031-06-02T16:00Z') };
}

describe.each([
  ['the command', (id, status) => bank.cli('movement', id, status)],
  ['plain SQL', setStatus],
])('through %s', (_, finish) => {
  test('completing a transfer posts the hold and credits the destination once', async () => {
    const user = await moneyCustomer(bank, '200.00');
    const { id } = (await user.transfer('150')).body;
    expect(await user.balances()).toEqual(['50.00/200.00', '0.00/0.00']);
    expect(await bank.cli('queue')).toContainEqual(expect.objectContaining({ id, type: 'movement' }));
    await finish(id, 'completed');
    await finish(id, 'completed');
    expect(await user.balances()).toEqual(['50.00/50.00', '150.00/150.00']);
    expect((await user.get('/transactions?q=transfer')).body.items).toMatchObject([
      { amount: '150.00', description: 'Transfer from Checking', status: 'posted', isTransfer: true },
      { amount: '-150.00', description: 'Transfer to Savings', status: 'posted', isTransfer: true },
    ]);
    expect(await bank.cli('queue')).not.toContainEqual(expect.objectContaining({ id }));
    await expect(finish(id, 'failed')).rejects.toThrow('cannot go from completed to failed');
  });

  test("failing a payment gives back the money and the day's limit, with a reason", async () => {
    const user = await moneyCustomer(bank, '2500.00');
    const { id } = (await user.pay('2500')).body;
    await finish(id, 'failed');
    expect(await user.balances()).toEqual(['2500.00/2500.00', '0.00/0.00']);
    expect(await user.movement(id)).toMatchObject({ failureReason: 'The bank could not complete it' });
    expect(await outcome(user.pay('2500'))).toBe('processing');
  });
});

test('a movement and its ledger rows change only through its status', async () => {
  const { user, tomorrow } = await inJune();
  const { id } = (await user.transfer('10')).body;
  const [hold] = (await user.get('/transactions?q=transfer')).body.items;
  for (const flags of [[], ['--void'], ['--amount=-1']])
    await expect(bank.cli('settle', hold.id, ...flags)).rejects.toThrow('belongs to a movement');
  for (const change of ['amount = 1', 'debit_id = null', "scheduled_for = '2031-07-01'"])
    await expect(bank.sql(`update money_movements set ${change} where id = $1`, id)).rejects.toThrow(
      'Only the status',
    );
  await expect(bank.sql('delete from money_movements where id = $1', id)).rejects.toThrow('never deleted');
  await expect(setStatus(id, 'cancelled')).rejects.toThrow('cannot go from');
  await setStatus(id, 'completed');
  await expect(
    bank.sql('update transactions set is_reversed = true where account_id = $1', user.savings.id),
  ).rejects.toThrow('belongs to a movement');

  const later = (await user.pay('10', tomorrow)).body;
  await expect(setStatus(later.id, 'completed')).rejects.toThrow('cannot go from');
  await expect(setStatus(later.id, 'processing')).rejects.toThrow('not due until 2031-06-02');
});

test("nobody reaches another customer's accounts, payees or movements", async () => {
  const { user, tomorrow } = await inJune();
  const other = await moneyCustomer(bank);
  const { id } = (await other.pay('1', tomorrow, 'shared-key')).body;
  const attempts = [
    user.transfer('1', { toAccountId: other.savings.id }),
    user.transfer('1', { fromAccountId: other.checking.id }),
    user.pay('1', { payeeId: other.payee.id }),
    user.deposit('1', { accountId: other.checking.id }),
    user.get(`/movements/${id}`),
    user.post(`/movements/${id}/cancel`),
    user.post(`/movements/${id}/seen`),
    user.patch(`/payees/${other.payee.id}`, { name: 'Mine' }),
    user.delete(`/payees/${other.payee.id}`),
  ];
  for (const attempt of attempts) expect(await outcome(attempt)).toBe('not_found');
  expect((await user.get('/movements?idempotencyKey=shared-key')).body.items).toEqual([]);
});

test('a key is required, never expires, and keeps its answer after the rules would refuse it', async () => {
  const { user, nextDay } = await inJune('10.00');
  const send = (amount) => user.transfer(amount, { scheduledFor: '2031-06-01' }, 'once');
  expect(
    (await user.post('/movements', { kind: 'payment', fromAccountId: user.checking.id, amount: '1' })).status,
  ).toBe(400);
  const { id } = (await send('10')).body;
  await setStatus(id, 'completed');
  await nextDay();
  expect(await send('10.00')).toMatchObject({ status: 201, body: { id, status: 'completed' } });
  expect(await outcome(send('9'))).toBe('idempotency_mismatch');
  expect(await bank.sql("select expires_at from idempotency_keys where key = 'once'")).toEqual([
    { expires_at: null },
  ]);
  expect((await user.get('/movements?withinHours=24')).body.items).toEqual([]);
  expect((await user.get('/movements?withinHours=25')).body.items).toMatchObject([{ id }]);
});

describe.each([
  ['movements', (user, key) => user.transfer('1', {}, key)],
  ['deposits', (user, key) => user.deposit('1', {}, key)],
])('voiding a key of %s', (path, send) => {
  const voidKey = async (user, idempotencyKey) =>
    (await user.post(`/${path}/void-key`, { idempotencyKey })).body.made;

  test('waits for a request that is blocked at the bank, and gives what it made', async () => {
    const user = await moneyCustomer(bank);
    const release = await holdAccount(bank, user.checking);
    const sent = send(user, 'blocked');
    await bank.untilWaiting(1);
    expect((await user.get(`/${path}?idempotencyKey=blocked`)).body.items).toEqual([]);
    const voided = voidKey(user, 'blocked');
    await bank.untilWaiting(2);
    await release();
    expect(await voided).toEqual((await sent).body);
  });

  test("either wins or loses a race with the request, and leaves another user's key alone", async () => {
    const [user, other] = [await moneyCustomer(bank), await moneyCustomer(bank)];
    const filesBefore = await bank.storedFiles();
    const race = async (_, index) => {
      const sent = send(user, `race ${index}`);
      // Each waits a different number of round trips, so that they meet the request at different steps.
      for (let trip = 0; trip < index; trip++) await bank.http.get('/health');
      const [made, { body }] = await Promise.all([voidKey(user, `race ${index}`), sent]);
      expect(body).toMatchObject(made ?? { code: 'key_voided' });
      return made ?? [];
    };
    const made = (await Promise.all(Array.from({ length: 12 }, race))).flat();
    expect((await user.get(`/${path}`)).body.items).toHaveLength(made.length);
    expect(await bank.storedFiles()).toHaveLength(
      filesBefore.length + (path === 'deposits' ? made.length * 2 : 0),
    );

    await voidKey(other, 'theirs');
    expect([(await send(user, 'theirs')).status, (await send(other, 'theirs')).status]).toEqual([201, 422]);
  });
});

describe("the daily limits follow the bank's day", () => {
  test.each([
    [
      'midnight in New York',
      '2031-01-15',
      '2031-01-15T05:00:00Z',
      '2031-01-16T04:59:59Z',
      '2031-01-16T05:00:00Z',
    ],
    ['the 23-hour day', '2031-03-09', '2031-03-09T05:00:00Z', '2031-03-10T03:59:59Z', '2031-03-10T04:00:00Z'],
    ['the 25-hour day', '2031-11-02', '2031-11-02T04:00:00Z', '2031-11-03T04:59:59Z', '2031-11-03T05:00:00Z'],
    [
      '23:00 in Los Angeles',
      '2031-07-01',
      '2031-07-01T09:00-07:00',
      '2031-07-01T20:59-07:00',
      '2031-07-01T23:00-07:00',
    ],
  ])('%s', async (_, day, early, late, nextDay) => {
    await bank.setNow(early);
    const user = await moneyCustomer(bank);
    expect((await user.pay('2500')).body).toMatchObject({ scheduledFor: day, status: 'processing' });
    expect(await inParallel(2, () => user.deposit('5000'))).toEqual({ submitted: 2 });
    await bank.setNow(late);
    expect(await outcome(user.pay('0.01'))).toBe('daily_payment_limit');
    expect(await outcome(user.deposit('0.01'))).toBe('daily_deposit_limit');
    await bank.setNow(nextDay);
    expect(await outcome(user.pay('0.01', { scheduledFor: day }))).toBe('date_past');
    expect(await outcome(user.pay('2500'))).toBe('processing');
    expect(await outcome(user.deposit('5000'))).toBe('submitted');
  });
});

test('after downtime, due items start oldest first, and one that funds no longer cover fails', async () => {
  const { user, tomorrow } = await inJune('100.00');
  const ids = [];
  for (const date of [{ scheduledFor: '2031-06-03' }, tomorrow, { scheduledFor: '2031-06-20' }])
    ids.push((await user.pay('60', date)).body.id);
  expect(await user.balances()).toEqual(['100.00/100.00', '0.00/0.00']);
  await bank.restart(() => bank.setNow('2031-06-05T12:00Z'));
  await bank.jobsDone();
  expect(await Promise.all(ids.map(user.movement))).toMatchObject([
    { status: 'failed', failureReason: expect.stringContaining('balance was too low') },
    { status: 'processing' },
    { status: 'scheduled' },
  ]);
  expect(await user.balances()).toEqual(['40.00/100.00', '0.00/0.00']);
});

test("a held account or a fault delays only that customer's due items, which then start in order", async () => {
  const { user: held, tomorrow, nextDay } = await inJune('120.00');
  const [faulty, other] = [await moneyCustomer(bank, '120.00'), await moneyCustomer(bank, '120.00')];
  const users = [held, faulty, other];
  // More than a batch each.
  await bank.sql(
    `insert into money_movements (user_id, kind, from_account_id, payee_id, amount, scheduled_for)
     select user_id, 'payment', a.id, p.id, 1, $2 from generate_series(1, 130), accounts a join payees p using (user_id)
     where a.id = any($1)`,
    users.map(({ checking }) => checking.id),
    tomorrow.scheduledFor,
  );
  const statusesOf = ({ userId }) =>
    bank.sql('select status from money_movements where user_id = $1 order by seq', userId);
  const times = (count, status) => Array(count).fill({ status });
  const [waiting, started] = [times(130, 'scheduled'), [...times(120, 'processing'), ...times(10, 'failed')]];

  await bank.restart(async () => {
    await nextDay();
    const release = await holdAccount(bank, held.savings);
    await bank.sql(
      `alter table transactions add constraint trap check (account_id <> '${faulty.checking.id}') not valid`,
    );
    await expect(runDueJob()).rejects.toThrow('trap');
    expect(await Promise.all(users.map(statusesOf))).toEqual([waiting, waiting, started]);
    await release();
    await bank.sql('alter table transactions drop constraint trap');
  });
  await bank.jobsDone();
  expect(await Promise.all(users.map(statusesOf))).toEqual([started, started, started]);
});

describe('parallel requests cannot', () => {
  test('overdraw', async () => {
    const user = await moneyCustomer(bank, '100.00');
    // Holding the account lines them all up, so each would see the full balance if it read before locking.
    const release = await holdAccount(bank, user.checking);
    const tally = inParallel(6, (index) => (index === 0 ? user.pay('30') : user.transfer('30')));
    await bank.untilWaiting(6);
    await release();
    expect(await tally).toEqual({ processing: 3, insufficient_funds: 3 });
    expect((await user.balances())[0]).toBe('10.00/100.00');
  });

  test('pass a daily limit, even across accounts', async () => {
    const user = await moneyCustomer(bank, '9000.00', '9000.00');
    const id = (index) => (index % 2 ? user.checking : user.savings).id;
    const payees = [];
    for (let count = 0; count < 4; count++)
      payees.push(
        (await user.post('/payees', { kind: 'company', name: 'Shop', accountRef: `${count}` })).body.id,
      );
    expect(
      await inParallel(12, (index) =>
        user.pay('1000', { fromAccountId: id(index), payeeId: payees[index % 4] }),
      ),
    ).toEqual({ processing: 2, daily_payment_limit: 10 });
    expect(await inParallel(8, (index) => user.deposit('4000', { accountId: id(index) }))).toEqual({
      submitted: 2,
      daily_deposit_limit: 6,
    });
  });

  test('make two movements with one key', async () => {
    const user = await moneyCustomer(bank, '100.00');
    expect(await inParallel(10, () => user.transfer('10', {}, 'double-tap'))).toEqual({ processing: 10 });
    expect((await user.get('/movements')).body.items).toHaveLength(1);
  });

  test('deadlock on opposite transfers, made and completed at once', async () => {
    const user = await moneyCustomer(bank, '100.00', '100.00');
    const back = { fromAccountId: user.savings.id, toAccountId: user.checking.id };
    const tally = await inParallel(40, async (index) => {
      const answer = await user.transfer('1', index % 2 ? back : {});
      await setStatus(answer.body.id, 'completed');
      return answer;
    });
    expect(tally).toEqual({ processing: 40 });
    expect(await user.balances()).toEqual(['100.00/100.00', '100.00/100.00']);
  });

  test('both cancel and process one item, or process it twice on several servers', async () => {
    const { user, tomorrow, nextDay } = await inJune('100.00');
    await inParallel(30, () => user.pay('1', tomorrow));
    const { items } = (await user.get('/movements')).body;
    await nextDay();
    const cancel = (index) => outcome(user.post(`/movements/${items[index].id}/cancel`));
    const answers = [await cancel(0)];
    const racing = items.slice(1, -1).map((_, index) => cancel(index + 1));
    await Promise.race(racing);
    await Promise.all([
      runDueJob(),
      runDueJob(),
      bank.runJob('start_due_movements'),
      bank.runJob('start_due_movements'),
    ]);
    answers.push(...(await Promise.all(racing)), await cancel(29));

    const statuses = (await user.get('/movements')).body.items.map(({ status }) => status);
    expect(statuses).toEqual(answers.map((answer) => (answer === 'not_cancellable' ? 'processing' : answer)));
    const held = statuses.filter((status) => status === 'processing').length;
    expect((await user.balances())[0]).toBe(`${100 - held}.00/100.00`);
  });
});
