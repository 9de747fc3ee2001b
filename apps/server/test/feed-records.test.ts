import { utimesSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { counts, hashOf, useCore } from './support/feed';

const bank = useBank();
const core = useCore(bank);
beforeAll(() => bank.setNow('2026-03-10T15:00:00Z'));

const asOf = (day) => ['--as-of', `2026-03-0${day}`];
const signIn = async (username, password) =>
  (await bank.http.post('/auth/login', { username, password })).status;
const refusing = (...causes) => ({ code: 1, said: causes.map((cause) => expect.stringMatching(cause)) });

describe('customers', () => {
  test('are enrolled unless the file says not, and sending them again signs nobody out', async () => {
    const { prefix, send } = core.branch();
    const lines = [`@1,@ana,Ana,,,${hashOf('one')}`, `@2,@ben,Ben,,No,${hashOf('two')}`];
    expect(await send('customers', lines, '--dry-run')).toEqual(counts(2, 0, 0));
    expect(await send('customers', [...lines, lines[0]])).toEqual(counts(2, 0, 1));
    const ana = await bank.signIn(`${prefix}ana`, 'one');
    expect(await send('customers', lines)).toEqual(counts(0, 0, 2));
    expect(await send('customers', ['@1,@ana,Ana', '@2,@ben,Ben'])).toEqual(counts(0, 0, 2));
    expect((await ana.get('/accounts')).status).toBe(200);
    expect(await signIn(`${prefix}ben`, 'two')).toBe(403);
  });

  test('keep each newer value against an older file, whether a file or a command stated it', async () => {
    const { prefix, send, file } = core.branch();
    const [first, second] = [hashOf('first'), hashOf('second')];
    await send('customers', [`@,@,Ana,,,${first}`], ...asOf(1));
    await send('customers', [`@,@,Ana,,,${first}`], ...asOf(3));
    const older = file('customers', [`@,@,Old name,1 Elm St,,${second}`]);
    utimesSync(older, new Date('2026-03-02'), new Date('2026-03-02'));
    expect(await bank.cli('import', 'customers', older)).toEqual(counts(0, 1, 0));
    expect(await signIn(prefix, 'first')).toBe(200);

    const user = await bank.cli('user', 'set', prefix, '--password', 'by hand');
    expect(user).toMatchObject({ displayName: 'Ana', mailingAddress: '1 Elm St' });
    expect(await send('customers', [`@,@,Ana,,,${second}`], ...asOf(4))).toEqual(counts(0, 0, 1));
    expect(await signIn(prefix, 'by hand')).toBe(200);
  });

  test('are refused in a file from the future, which would outrank every later one', async () => {
    const sending = core.branch().send('customers', ['@,@,Ana'], '--as-of', '2172-01-09');
    await expect(sending).rejects.toThrow('is in the future');
  });

  test('are refused for a taken username, a repeated id or an unsound hash, which is never quoted', async () => {
    const { send, attempt } = core.branch();
    await send('customers', ['@1,@ana,Ana']);
    const lines = ['@2,@ANA,Other', '@3,@cy,Cy', '@4,@Cy,Cy', '@3,@cy,Cyrus', '@5,@di,Di,,maybe,hunter2'];
    expect(await attempt('customers', lines)).toEqual(
      refusing(
        /^line 2: .* is another customer's/,
        /^line 4: .* is given to customer_id "@3" too/,
        /^line 5: line 3 has the same customer_id/,
        /^line 6: enrolled "maybe" .*; password_hash is not a whole/,
      ),
    );
  });
});

describe('accounts', () => {
  test('open with their balance on their day, and that month has the first statement', async () => {
    const user = await core.member();
    await user.feed(['1,@c,2026-01-01,-40.00,Groceries']);
    const publish = (month) =>
      bank.cli('statements', 'publish', '--month', month, '--account', user.checking.id);
    expect(await publish('2026-01')).toMatchObject([{ openingBalance: '1000.00', closingBalance: '960.00' }]);
    await expect(publish('2025-12')).rejects.toThrow('was not open');
  });

  test('give their owner the full number, which the database holds only sealed', async () => {
    const user = await core.member();
    await bank.cli('details', '--routing-number', '9900-0000-0');
    await expect(bank.cli('details', '--routing-number', '990000001')).rejects.toThrow('do not add up');
    expect(await user.send('accounts', ['@c,@,checking,Checking,****5678,2026-01-01'])).toEqual(
      counts(0, 0, 1),
    );
    expect((await user.get(`/accounts/${user.checking.id}/numbers`)).body).toEqual({
      accountNumber: '00012345678',
      routingNumber: '990000000',
    });
    expect(JSON.stringify(await bank.sql('select * from accounts'))).not.toContain('00012345678');

    await user.send('accounts', ['@c,@,checking,Checking,****4321,2026-01-01']);
    expect((await user.get(`/accounts/${user.checking.id}/numbers`)).body.accountNumber).toBeNull();
  });

  test('change and close, and an empty cell reopens none', async () => {
    const user = await core.member();
    const { id } = (await user.transfer('5.00', { scheduledFor: '2026-03-20' })).body;
    const lines = (closedOn) => [
      '@c,@,checking,Checking,0001-2345-678,2026-01-01,1000',
      `@s,@,savings,Holiday,00012349999,2026-01-01,,${closedOn}`,
    ];
    expect(await user.send('accounts', lines('2026-03-09'))).toEqual(counts(0, 1, 1));
    expect(await user.send('accounts', lines(''))).toEqual(counts(0, 0, 2));
    expect((await user.get('/accounts')).body.items).toMatchObject([
      { currentBalance: '1000.00', closedOn: null },
      { nickname: 'Holiday', closedOn: '2026-03-09' },
    ]);
    expect(await user.movement(id)).toMatchObject({ status: 'failed' });
  });

  test('are refused for a second owner, an unknown one or another opening balance', async () => {
    const user = await core.member();
    await user.send('customers', ['@2,@2,Partner']);
    await user.send('accounts', ['@z,@,savings,Zero,4444,2026-01-01,0']);
    const lines = [
      '@s,@2,savings,Joint,1111,2026-01-01',
      '@n,@,savings,New,2222,2026-01-01',
      '@n,@2,savings,New,2222,2026-01-01',
      '@o,@3,savings,Nobody,3333,2026-01-01',
      '@c,@,checking,Checking,00012345678,2026-01-01,1200.00',
      '@z,@,savings,Zero,4444,2026-01-01,500',
    ];
    expect(await user.attempt('accounts', lines)).toEqual(
      refusing(
        /^line 2: an account has one owner/,
        /^line 4: an account has one owner/,
        /^line 5: customer_id "@3" is unknown/,
        /^line 6: .* with 1000.00, which cannot change/,
        /^line 7: .* with 0.00, which cannot change/,
      ),
    );
  });
});

test('an older file does not close a card that a newer one calls open', async () => {
  const user = await core.member();
  await user.send('cards', ['@k,@c,0042,2030-01,false']);
  expect(await user.send('cards', ['@k,@c,0042,2030-01,true'], '--as-of', '2020-01-01T00:00Z')).toEqual(
    counts(0, 0, 1),
  );
});

test('the feed adds and closes cards, never switches one on, and brings the replacement itself', async () => {
  const user = await core.member();
  const cards = async () => (await user.get('/cards')).body.items;
  expect(await user.send('cards', ['@1,@c,0042,03/29'])).toEqual(counts(1, 0, 0));
  const [card] = await cards();
  expect(card).toMatchObject({ last4: '0042', expiresOn: '2029-03-31', status: 'active' });
  await user.patch(`/cards/${card.id}`, { status: 'off' });
  expect(await user.send('cards', ['@1,@c,0042,2030-03-31,false'])).toEqual(counts(0, 1, 0));
  expect(await cards()).toMatchObject([{ status: 'off', expiresOn: '2030-03-31' }]);
  const stopped = async () =>
    (await bank.cli('card', 'stopped')).filter(({ coreCardId }) => coreCardId?.startsWith(user.prefix));
  expect(await stopped()).toMatchObject([{ coreCardId: `${user.prefix}1`, status: 'off' }]);

  const order = (await user.post(`/cards/${card.id}/reorder`, { reason: 'lost' })).body;
  await bank.cli('card-order', order.id, 'mailed');
  await user.send('cards', ['@1,@c,0042,2030-03,false', '@2,@c,7777,2030-03']);
  expect(await cards()).toMatchObject([{ last4: '7777', status: 'active' }, { status: 'closed' }]);
  expect(await stopped()).toMatchObject([{ last4: '0042', status: 'closed' }]);
  await user.send('cards', ['@2,@c,7777,2030-03,true']);
  expect(await cards()).toMatchObject([{ status: 'closed' }, { status: 'closed' }]);
  expect(await user.attempt('cards', ['@2,@s,7777,2030-03'])).toEqual(refusing(/belongs to another account/));
});

test("the queue gives the core's ids", async () => {
  const user = await core.member();
  await user.send('cards', ['@1,@c,0042,2029-03']);
  await user.transfer('5.00');
  await user.deposit('6.00');
  await user.post(`/cards/${(await user.get('/cards')).body.items[0].id}/reorder`, { reason: 'lost' });
  const { prefix } = user;
  expect((await bank.cli('queue')).filter(({ coreCustomerId }) => coreCustomerId === prefix)).toMatchObject([
    { type: 'movement', coreFromAccountId: `${prefix}c`, coreToAccountId: `${prefix}s` },
    { type: 'deposit', coreAccountId: `${prefix}c` },
    { type: 'card-order', coreAccountId: `${prefix}c`, coreCardId: `${prefix}1` },
  ]);
});

test("the bank's own statements are served unchanged, replaced by newer ones, and followed by ours", async () => {
  const user = await core.member();
  await user.feed(['1,@c,2026-01-05,-40.00,January', '2,@c,2026-02-05,-5.00,February']);
  for (const name of ['first', 'corrected']) core.write(`%PDF-1.4 ${name}`, `${name}.pdf`);
  core.write('<html>', 'page.pdf');
  const before = (await bank.storedFiles()).length;
  const send = (name, ...flags) => user.send('statements', [`@c,2026-01,${name}.pdf`], ...flags);

  expect(await send('first', '--dry-run')).toEqual(counts(1, 0, 0));
  expect(await bank.storedFiles()).toHaveLength(before);
  expect(await send('first', ...asOf(1))).toEqual(counts(1, 0, 0));
  expect(await send('first', ...asOf(1))).toEqual(counts(0, 0, 1));
  expect(await send('corrected', ...asOf(2))).toEqual(counts(0, 1, 0));
  expect(await send('first', ...asOf(1))).toEqual(counts(0, 0, 1));
  await bank.jobsDone();
  expect(await bank.storedFiles()).toHaveLength(before + 1);

  await bank.cli('statements', 'publish', '--month', '2026-02', '--account', user.checking.id);
  const [february, january] = (await user.get('/statements')).body.items;
  expect(february).toMatchObject({ openingBalance: '960.00', closingBalance: '955.00', isImported: false });
  expect(january).toMatchObject({ openingBalance: '1000.00', closingBalance: '960.00', isImported: true });
  expect(String((await user.get(`/statements/${january.id}/file`)).bytes)).toBe('%PDF-1.4 corrected');
  expect(
    await user.attempt('statements', ['@c,2025-11,gone.pdf', '@c,2025-12,page.pdf', '@c,2026-04,first.pdf']),
  ).toEqual(refusing(/"gone.pdf" does not exist/, /"page.pdf" is not a PDF/, /2026-04 has not begun/));
});

describe('linking', () => {
  test.each(['by hand', 'by file'])(
    '%s lets the feed go on from what is there, and nothing gets a twin',
    async (way) => {
      const user = await bank.customer({ checking: '100.00' });
      await bank.post(user.checking, '-10.00', 'Loaded by SQL', '--date', '2026-03-04');
      const card = await bank.cli('card', 'add', user.checking.id);
      const { prefix, send, attempt, file } = core.branch();
      for (const [noun, id, line, ...flags] of [
        ['customer', user.username, `@,${user.username.toUpperCase()},Ana`],
        [
          'account',
          user.checking.id,
          `@,@,checking,Main,99${user.checking.last4},2020-01-01,55.00`,
          '--from',
          '2026-03-05',
        ],
        ['card', card.id, `@,@,${card.last4},2029-03`],
      ]) {
        expect(await attempt(`${noun}s`, [line])).toEqual(refusing(/has no core id yet. Use "bank link"/));
        const target = way === 'by hand' ? [noun, id, prefix] : [`${noun}s`, file(`${noun}s`, [line])];
        expect(await bank.cli('link', ...target, ...flags)).toEqual({ linked: 1 });
        expect(await send(`${noun}s`, [line])).toEqual(counts(0, 1, 0));
      }
      expect(
        await send('transactions', ['1,@,2026-03-04,-10.00,Loaded by SQL', '2,@,2026-03-05,-1.00,New']),
      ).toEqual(counts(1, 0, 1));
      expect(await attempt('transactions', ['1,@,2026-03-06,-10.00,Loaded by SQL,void'])).toEqual({
        code: 0,
        said: [expect.stringMatching(/^line 2: this may void transaction .* before the account was linked/)],
      });
      expect((await user.get('/accounts')).body.items).toMatchObject([
        { nickname: 'Main', currentBalance: '89.00' },
      ]);
    },
  );

  test('refuses a core id that is taken, and a line that matches two accounts', async () => {
    const [user, other] = [await bank.customer(), await bank.customer()];
    const { prefix, file } = core.branch();
    await bank.cli('link', 'customer', user.username, prefix);
    await expect(bank.cli('link', 'customer', other.username, prefix)).rejects.toThrow('is taken already');
    for (const nickname of ['One', 'Two'])
      await bank.cli(
        'account',
        'add',
        user.username,
        '--type',
        'savings',
        '--last4',
        '1234',
        '--nickname',
        nickname,
      );
    const accounts = file('accounts', ['@,@,savings,One,001234,2020-01-01']);
    await expect(bank.cli('link', 'accounts', accounts, '--from', '2026-03-05')).rejects.toThrow(
      'Link it by hand',
    );
  });
});
