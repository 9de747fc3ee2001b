import { beforeAll, describe, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { counts, useCore } from './support/feed';
import { form } from './support/http';
import { checkImage, holdAccount, outcome } from './support/money';

const bank = useBank();
const core = useCore(bank);
beforeAll(() => bank.setNow('2026-03-10T15:00:00Z'));

const asOf = (day) => ['--as-of', `2026-03-0${day}T00:00Z`];

test('a dry run counts and changes nothing, and a day loaded twice gives the same balance', async () => {
  const user = await core.member();
  const day = ['1,@c,2026-03-02,2000.00,Pay', '2,@c,2026-03-02,-50.00,Fuel', '1,@s,2026-03-02,5,Interest'];
  expect(await user.feed(day, '--dry-run')).toEqual(counts(3, 0, 0));
  expect(await user.rows()).toEqual([]);
  expect(await Promise.all([user.feed(day), user.feed(day)])).toEqual(
    expect.arrayContaining([counts(3, 0, 0), counts(0, 0, 3)]),
  );
  expect(await user.feed(['2,@c,2026-03-02,-50.00,Fuel,void'], '--dry-run')).toEqual(counts(0, 1, 0));
  expect(await user.balances()).toEqual(['2950.00/2950.00', '5.00/5.00']);
});

test('a bad file changes nothing, and each bad line is named with its cause', async () => {
  const user = await core.member();
  await user.feed(['1,@c,2026-03-02,-5.00,Tea']);
  const { code, said } = await user.attempt('transactions', [
    '2,@c,2026-03-02,-1.00,"Sound, on\ntwo lines"',
    '1,@c,2026-03-02,-6.00,Tea',
    '3,@x,2026-03-02,-1.00,Lost',
    '4,@c,2026-02-30,-1.005,,done',
    '5,@c,03/04/2026,-1.00,Either day',
    '6,@c,2025-12-31,-1.00,Too early',
    '2,@c,2026-03-02,-2.00,Sound',
    '7,@c,2026-03-02,-1,000.00,Comma,,,x',
    '1.23457E+15,@c,2026-03-02,-1.00,Spreadsheet',
  ]);
  expect(code).toBe(1);
  expect(said).toEqual(
    [
      /^line 4: amount -6.00 differs from the -5.00 that "1" posted with/,
      /^line 5: account_id "@x" is unknown/,
      /^line 6: amount "-1.005" has a fraction.*"2026-02-30" is not a day.*description is empty; status "done"/,
      /^line 7: date "03\/04\/2026" may be .* --date-order/,
      /^line 8: date 2025-12-31 is before 2026-01-01/,
      /^line 9: amount -2.00 differs from the -1.00/,
      /^line 10: it has 9 cells/,
      /^line 11: .* rounded by a spreadsheet/,
    ].map((cause) => expect.stringMatching(cause)),
  );
  expect(await user.rows()).toHaveLength(1);
});

test('a file is read as a spreadsheet saves it', async () => {
  const user = await core.member();
  const text = `\ufeffDaily report\r\n\r\nAmount;Account ID;Date;Teller;Description;Transaction ID;STATUS\r\n(1.041,20);${user.prefix}c;02.03.2026;7; Café  Zoë ;1;Pending\r\n;;;\r\n`;
  const { stderr } = await bank.run(
    'import',
    'transactions',
    core.write(Buffer.from(text, 'utf16le')),
    '--date-order',
    'dmy',
  );
  expect(stderr).toContain('These columns are not read: Teller');
  expect(await user.rows()).toMatchObject([
    { amount: '-1041.20', postedAt: '2026-03-02', description: 'Café Zoë', status: 'pending' },
  ]);
});

test.each([
  ['', 'line 1: the header lacks transaction_id, account_id'],
  ['transaction_id,account_id,date,description\n1,2,2026-03-02,Tea', 'line 1: the header lacks amount'],
  ['transaction_id,account_id,date,amount,Amount,description', 'line 1: the header has Amount twice'],
  ['transaction_id,account_id,date,amount,description\n1,2,2026-03-02,5,"Tea', 'line 2: a quotation mark'],
  ['transaction_id,account_id,date,amount,description\n1,2,2026-03-02,5,Caf\xe9 ', 'is not UTF-8'],
])('refuses the file %j', async (text, cause) => {
  await expect(bank.cli('import', 'transactions', core.write(Buffer.from(text, 'latin1')))).rejects.toThrow(
    cause,
  );
});

describe('a pending row', () => {
  const pending = 'p,@c,2026-03-02,-50.00,DINNER,pending';

  test.each([
    ['its own id', 'p,@c,2026-03-04,-60.00,Dinner with tip'],
    ['a new id', 't,@c,2026-03-04,-60.00,Dinner with tip,posted,p'],
  ])('posts under %s with its tag, note and photo, and never goes back', async (_, posted) => {
    const user = await core.member();
    await user.feed([pending]);
    const [{ id }] = await user.rows();
    await user.post(`/transactions/${id}/tags`, { name: 'Trip' });
    await user.patch(`/transactions/${id}/note`, { note: 'With the team', baseVersion: 0 });
    await user.post(`/transactions/${id}/attachments`, form({ kind: 'receipt', file: await checkImage() }));

    expect(await user.feed([posted])).toEqual(counts(0, 1, 0));
    expect(await user.feed([pending])).toEqual(counts(0, 0, 1));
    expect(await user.feed([posted, pending])).toEqual(counts(0, 0, 2));
    expect(await user.rows()).toMatchObject([
      {
        id,
        status: 'posted',
        postedAt: '2026-03-04',
        tags: [{ name: 'Trip' }],
        note: 'With the team',
        attachmentCount: 1,
      },
    ]);
    expect((await user.balances())[0]).toBe('940.00/940.00');
  });

  test.each([
    [['t,@c,2026-03-04,-60.00,Dinner,,p', pending], '940.00'],
    [['p,@c,2026-03-03,-50.00,DINNER,void', pending, 'p,@c,2026-03-02,-50.00,DINNER'], '1000.00'],
    [[pending, 'p,@c,2026-03-03,-50.00,DINNER,void', pending], '1000.00'],
    [[pending, 'p,@c,2026-03-03,0.00,DINNER'], '1000.00'],
    [['p,@c,2026-03-02,0.00,FUEL,pending', 'p,@c,2026-03-03,-60.00,Fuel'], '940.00'],
    [[pending, 't,@c,2026-03-04,-60.00,Dinner,,p', 'p,@c,2026-03-04,-50.00,DINNER,void'], '940.00'],
    [
      [pending, 't,@c,2026-03-04,-20.00,First parcel,,p', 'u,@c,2026-03-05,-30.00,Second parcel,,p'],
      '950.00',
    ],
    [[pending, 't,@c,2026-03-04,-60.00,Dinner,,q', 'q,@c,2026-03-03,-55.00,DINNER,pending,p'], '940.00'],
  ])('leaves no hold after the files %j', async (files, balance) => {
    const user = await core.member();
    for (const line of files) await user.feed([line]);
    expect((await user.balances())[0]).toBe(`${balance}/${balance}`);
  });
});

test.each(['pending', 'posted'])('an older file leaves a %s row as a newer one stated it', async (status) => {
  const user = await core.member();
  const send = (description, day) =>
    user.feed([`1,@c,2026-03-01,-5.00,${description},${status}`], ...asOf(day));
  await send('First', 1);
  await send('First', 3);
  expect(await send('Second', 2)).toEqual(counts(0, 0, 1));
  expect(await send('Fourth', 4)).toEqual(counts(0, 1, 0));
  expect(await send('First', 3)).toEqual(counts(0, 0, 1));
  expect(await user.rows()).toMatchObject([{ description: 'Fourth' }]);
});

describe('a line with a reference', () => {
  async function withTransfer() {
    const user = await core.member();
    const { id, confirmationCode: code } = (await user.transfer('150.00')).body;
    return {
      user,
      id,
      code,
      debit: (status = '') => `d,@c,2026-03-10,-150.00,XFER OUT,${status},,${code}`,
      credit: (status = '') =>
        `c,@s,2026-03-10,150.00,XFER IN,${status},,${code.replaceAll('-', '').toLowerCase()}`,
    };
  }

  test.each(['debit credit complete', 'credit complete debit', 'complete debit credit', 'credit debit'])(
    "takes over a transfer's rows in the order %s",
    async (order) => {
      const { user, id, debit, credit } = await withTransfer();
      const [hold] = await user.rows();
      const events = {
        debit: () => user.feed([debit()]),
        credit: () => user.feed([credit()]),
        complete: () => bank.cli('movement', id, 'completed'),
      };
      for (const name of order.split(' ')) await events[name]();
      expect(await user.feed([debit(), credit()])).toEqual(counts(0, 0, 2));
      expect(await user.rows()).toMatchObject([
        { amount: '150.00', isTransfer: true },
        { id: hold.id, status: 'posted', isTransfer: true },
      ]);
      expect(await user.balances()).toEqual(['850.00/850.00', '150.00/150.00']);
      expect(await user.movement(id)).toMatchObject({ status: 'completed' });
    },
  );

  test('waits while it is pending, and completes the item even if it posts without the reference', async () => {
    const { user, id, debit, credit } = await withTransfer();
    expect(await user.feed([debit('pending'), credit('pending')])).toEqual(counts(0, 0, 2));
    expect(await user.balances()).toEqual(['850.00/1000.00', '0.00/0.00']);
    await user.feed(['d,@c,2026-03-10,-150.00,XFER OUT', 'c2,@s,2026-03-10,150.00,XFER IN,,c']);
    expect(await user.balances()).toEqual(['850.00/850.00', '150.00/150.00']);
    expect(await user.movement(id)).toMatchObject({ status: 'completed' });
  });

  test.each(['processing', 'completed', 'posted'])('fails a %s transfer when it is void', async (state) => {
    const { user, id, debit, credit } = await withTransfer();
    if (state === 'completed') await bank.cli('movement', id, 'completed');
    if (state === 'posted') await user.feed([debit(), credit()]);
    await user.feed([credit('void'), debit('void')]);
    expect(await user.feed([debit(), credit()])).toEqual(counts(0, 0, 2));
    expect(await user.movement(id)).toMatchObject({ status: 'failed' });
    expect(await user.balances()).toEqual(['1000.00/1000.00', '0.00/0.00']);
  });

  test('accepts a deposit once, and rejects one that is void, even afterwards', async () => {
    const user = await core.member();
    const checks = [];
    for (const amount of ['10', '200', '3000']) checks.push((await user.deposit(amount)).body);
    const line = (index, status = '') =>
      `${index},@c,2026-03-10,${checks[index].amount},CHECK,${status},,${checks[index].confirmationCode}`;
    await user.feed([line(0), line(1), line(2, 'void')]);
    await bank.cli('deposit', checks[0].id, 'accepted');
    await user.feed([line(0), line(1, 'void')]);
    expect((await user.get('/deposits')).body.items.map(({ status }) => status)).toEqual([
      'rejected',
      'rejected',
      'accepted',
    ]);
    expect((await user.balances())[0]).toBe('1010.00/1010.00');
  });

  test('posts by itself and is reported, if it fits no free side of a live item', async () => {
    const { user, code, debit } = await withTransfer();
    const failed = await bank.cli('movement', (await user.pay('7.00')).body.id, 'failed');
    const { code: exit, said } = await user.attempt('transactions', [
      debit(),
      `2,@c,2026-03-10,-150.00,A second debit,,,${code}`,
      `3,@c,2026-03-10,-1.00,Its fee,,,${code}`,
      `4,@c,2026-03-10,-7.00,Failed here,,,${failed.confirmationCode}`,
      '5,@c,2026-03-10,-2.00,Unknown,,,1042',
    ]);
    expect(exit).toBe(0);
    expect(said.map((text) => /^line (\d): reference .* stands by itself/.exec(text)[1])).toEqual([
      '3',
      '4',
      '5',
      '6',
    ]);
    expect(await user.balances()).toEqual(['690.00/690.00', '150.00/150.00']);
  });
});

test("an account's lines move its balance once, however many, so an alert judges only the final one", async () => {
  const user = await core.member();
  await user.post('/alerts', { accountId: user.checking.id, threshold: '500.00' });
  await bank.sql(`
    create table balances_seen (balance numeric);
    create function see_balance() returns trigger language plpgsql
      as 'begin insert into balances_seen values (new.current_balance); return null; end';
    create trigger see_balance after update of current_balance on accounts
      for each row when (new.id = '${user.checking.id}') execute function see_balance()`);
  const fares = Array.from({ length: 2500 }, (_, index) => `${index},@c,2026-03-02,-1.00,Fare`);
  await user.feed([...fares, 'pay,@c,2026-03-03,2400.00,Pay']);
  expect(await bank.sql('select * from balances_seen')).toEqual([{ balance: '900.00' }]);
  const pushes = () => bank.sql('select from pushes where account_id = $1', user.checking.id);
  expect(await pushes()).toHaveLength(0);
  await user.feed(['pay,@c,2026-03-03,2400.00,Pay,void']);
  expect(await pushes()).toHaveLength(1);
});

test("while it waits for one customer's account, another's transfer goes through", async () => {
  const users = [await core.member(), await core.member()];
  const accounts = users
    .flatMap((user) => [user.checking, user.savings])
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  // The feed locks in the order of ids, so it gets all but the last.
  const letGo = await holdAccount(bank, accounts.at(-1));
  const loading = users[0].feed(users.map(({ prefix }) => `1,${prefix}c,2026-03-02,-1.00,Fare`));
  await bank.untilWaiting(1);
  const other = users.find(({ checking }) => checking.userId !== accounts.at(-1).userId);
  expect(await outcome(other.transfer('5.00'))).toBe('processing');
  await letGo();
  expect(await loading).toEqual(counts(2, 0, 0));
});

test("reconcile lists the posted balances that differ at a day's end", async () => {
  const user = await core.member();
  await user.feed([
    '1,@c,2026-03-02,-10,Tea',
    '2,@c,2026-03-03,-20,Held,pending',
    '3,@c,2026-03-03,-40,Dropped,pending',
    '4,@c,2026-03-04,-5,Bus',
  ]);
  await user.feed(['3,@c,2026-03-05,-40,Dropped,void']);
  const agreeing = ['@c,2026-01-01,1000', '@c,2026-03-03,990.00', '@c,2026-03-04,985.00', '@s,2026-03-04,0'];
  expect(await bank.cli('reconcile', user.file('balances', agreeing))).toEqual([]);

  const { code, stdout } = await bank.run(
    '--json',
    'reconcile',
    user.file('balances', [...agreeing, '@c,2026-03-02,990.01']),
  );
  expect(code).toBe(1);
  expect(JSON.parse(stdout)).toEqual([
    {
      accountId: `${user.prefix}c`,
      date: '2026-03-02',
      coreBalance: '990.01',
      balance: '990.00',
      difference: '-0.01',
    },
  ]);
  await expect(bank.cli('reconcile', user.file('balances', ['@x,2026-03-04,0']))).rejects.toThrow(
    'is unknown',
  );
});
