import { beforeAll, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { counts, useCore } from './support/feed';
import { holdAccount, outcome } from './support/money';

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
    '8,@c,2026-03-02,999999999999.99,Filler',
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
      /^line 12: it would make the balance too large/,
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

test("a database's NULL is an empty cell, and an id guarded against spreadsheets is that id", async () => {
  const user = await core.member();
  expect(await user.attempt('transactions', ['="007",@c,20260302,0012.50-,Fee,NULL,\\N,NULL'])).toEqual({
    code: 0,
    said: [],
  });
  expect(await user.feed(['007,@c,2026-03-02,-12.50,Fee'])).toEqual(counts(0, 0, 1));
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

test('holds that post take shorter steps than new rows, since they are slower', async () => {
  const users = [await core.member(), await core.member()];
  const lines = (status) =>
    users.flatMap(({ prefix }) =>
      Array.from({ length: 50 }, (_, id) => `${id},${prefix}c,2026-03-02,-1.00,Short step,${status}`),
    );
  await users[0].feed(lines('pending'));
  await users[0].feed(lines('posted'));
  expect(
    await bank.sql("select distinct xmin::text from transactions where description = 'Short step'"),
  ).toHaveLength(2);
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
