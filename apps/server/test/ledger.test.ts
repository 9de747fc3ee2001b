import { describe, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { moneyCustomer, outcome } from './support/money';

const bank = useBank();

async function openChecking() {
  const user = await bank.customer({ checking: '100.00' });
  const balances = async () => {
    const [{ availableBalance, currentBalance }] = (await user.get('/accounts')).body.items;
    return [availableBalance, currentBalance];
  };
  return { user, account: user.checking, balances };
}

describe('balances follow the ledger', () => {
  test('a pending debit lowers only the available balance, and a pending credit neither', async () => {
    const { account, balances } = await openChecking();
    await bank.post(account, '-30.00', 'Fuel', '--pending');
    const credit = await bank.post(account, '50.00', 'Refund', '--pending');
    expect(await balances()).toEqual(['70.00', '100.00']);
    await bank.cli('settle', credit.id);
    expect(await balances()).toEqual(['120.00', '150.00']);
  });

  test('a pending transaction keeps its id when it posts with another amount', async () => {
    const { account, balances } = await openChecking();
    const { id } = await bank.post(account, '-50.00', 'Dinner', '--pending');
    const posted = await bank.cli('settle', id, '--amount=-60.00', '--description', 'Dinner with tip');
    expect(posted).toMatchObject({ id, status: 'posted', amount: '-60.00', description: 'Dinner with tip' });
    expect(await balances()).toEqual(['40.00', '40.00']);
    await expect(bank.cli('settle', id)).rejects.toThrow('no pending transaction');
  });

  test('voiding posts the row with an equal reversal', async () => {
    const { user, account, balances } = await openChecking();
    const { id } = await bank.post(account, '-25.00', 'Hotel hold', '--pending');
    await bank.cli('settle', id, '--void');
    expect((await user.get('/transactions?q=hotel')).body.items).toMatchObject([
      { amount: '25.00', status: 'posted', reversalOf: id },
      { id, amount: '-25.00', status: 'posted', isReversed: true },
    ]);
    expect(await balances()).toEqual(['100.00', '100.00']);
  });

  test('plain SQL, in parallel, moves the balance as the command does', async () => {
    const { account, balances } = await openChecking();
    const insert = "insert into transactions (account_id, amount, description) values ($1, -1.01, 'By SQL')";
    await Promise.all(Array.from({ length: 20 }, () => bank.sql(insert, account.id)));
    expect(await balances()).toEqual(['79.80', '79.80']);
  });

  test('an insert locks its account only after its other triggers, however slow they are', async () => {
    const afterEachInsert = `select tgfoid::regproc::text as name from pg_trigger
      where tgrelid = 'transactions'::regclass and pg_get_triggerdef(oid) ~ 'AFTER INSERT.* FOR EACH STATEMENT' order by tgname`;
    expect((await bank.sql(afterEachInsert)).at(-1)).toEqual({ name: 'follow_ledger' });

    const user = await moneyCustomer(bank, '100.00');
    const holder = await bank.pool().connect();
    await holder.query('begin');
    await bank.sql(`create function stall() returns trigger language plpgsql
        as $$ begin perform pg_advisory_xact_lock(1) from new_rows where description = 'Slow'; return null; end $$;
      create trigger stall after insert on transactions referencing new table as new_rows execute function stall()`);
    await holder.query('select pg_advisory_xact_lock(1)');
    const inserting = bank.post(user.checking, '-1.00', 'Slow');
    await bank.untilWaiting(1);
    expect(await outcome(user.transfer('5.00'))).toBe('processing');
    await holder.query('commit').then(() => holder.release());
    await inserting;
  });

  test.each([
    ['update accounts set current_balance = 5 where id = $1', 'follows from its ledger'],
    ['update accounts set available_balance = 5 where id = $1', 'follows from its ledger'],
    ['update transactions set amount = 5 where account_id = $1', 'keeps its amount'],
    ["update transactions set status = 'pending' where account_id = $1", 'keeps its amount and status'],
    ['delete from transactions where account_id = $1', 'never deletes'],
    ['delete from accounts where id = $1', 'cannot be deleted'],
  ])('the database refuses: %s', async (statement, reason) => {
    const { account } = await openChecking();
    await expect(bank.sql(statement, account.id)).rejects.toThrow(reason);
  });

  test("a row is dated by the bank's day, not by UTC", async () => {
    const { account } = await openChecking();
    await bank.setNow('2027-03-02T04:59:00Z');
    expect((await bank.post(account, '-1', 'Late')).postedAt).toBe('2027-03-01');
    await bank.setNow();
  });
});

describe('paging', () => {
  test('neither skips nor repeats a row while others are added', async () => {
    const { user, account } = await openChecking();
    await bank.cli('generate', account.id, '--count', 120);
    const existing = await bank.sql('select id from transactions where account_id = $1', account.id);
    const seen = [];
    let cursor = '';
    do {
      const { body } = await user.get(`/accounts/${account.id}/transactions?limit=17&cursor=${cursor}`);
      seen.push(...body.items);
      cursor = body.nextCursor;
      await bank.post(account, '-1', 'Meanwhile');
    } while (cursor);
    expect(seen).toHaveLength(121);
    expect(seen.map(({ id }) => id).sort()).toEqual(existing.map(({ id }) => id).sort());
    const days = seen.map(({ postedAt }) => postedAt);
    expect(days).toEqual([...days].sort().reverse());
  });

  test.each(['limit=201', 'limit=0', 'cursor=forged', 'from=2027-02-30'])(
    'refuses %s by name',
    async (query) => {
      const { user } = await openChecking();
      expect(await user.get(`/transactions?${query}`)).toMatchObject({
        status: 400,
        body: { field: query.split('=')[0] },
      });
    },
  );
});

describe('the bank command', () => {
  test('takes input as typed', async () => {
    const { username } = await bank.customer();
    const account = await bank.cli(
      'account',
      'add',
      username.toUpperCase(),
      '--type',
      'Savings',
      '--balance',
      '$1,250',
    );
    expect(account).toMatchObject({ type: 'savings', currentBalance: '1250.00' });
    expect(await bank.post(account, '-12,50', ' Two  words ', '--date', '2026/3/7')).toMatchObject({
      amount: '-12.50',
      description: 'Two words',
      postedAt: '2026-03-07',
    });
  });

  test.each([
    [['account', 'list', 'nobody'], 'no user named nobody'],
    [['post', 'abc', '--amount=1', '--description', 'x'], 'not an id'],
    [['post', crypto.randomUUID(), '--amount=1.250', '--description', 'x'], 'at most 2 decimals'],
    [['post', crypto.randomUUID(), '--amount=1', '--description', 'x', '--date', '01/02/2026'], 'year first'],
    [['user', 'add', 'silent'], '--password'],
  ])('names the cause: %j', async (args, cause) => {
    expect(await bank.run(...args)).toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining(cause),
    });
  });

  test('generates nothing outside the sandbox', async () => {
    const { account } = await openChecking();
    await bank.sql('drop table sandbox_steps');
    await expect(bank.cli('generate', account.id, '--count', 5)).rejects.toThrow('only in the sandbox');
  });
});
