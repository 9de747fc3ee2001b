import { beforeAll, describe, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { counts, useCore } from './support/feed';
import { form } from './support/http';
import { checkImage } from './support/money';

const bank = useBank();
const core = useCore(bank);
beforeAll(() => bank.setNow('2026-03-10T15:00:00Z'));

/** Gives what a row must show to have kept it all. */
async function annotateNewest(user) {
  const [{ id }] = await user.rows();
  await user.post(`/transactions/${id}/tags`, { name: 'Trip' });
  await user.post(`/transactions/${id}/tags`, { name: 'Work', amount: '20.00' });
  await user.patch(`/transactions/${id}/note`, { note: 'With the team', baseVersion: 0 });
  await user.post(`/transactions/${id}/attachments`, form({ kind: 'check', file: await checkImage() }));
  return {
    tags: [{ name: 'Trip' }, { name: 'Work', amount: '20.00' }],
    note: 'With the team',
    attachmentCount: 1,
  };
}

const liveRows = async (user) => (await user.rows()).filter((row) => !row.isReversed && !row.reversalOf);

describe('a pending row', () => {
  const pending = 'p,@c,2026-03-02,-50.00,DINNER,pending';

  const [posted, released] = [
    't,@c,2026-03-04,-60.00,Dinner with tip,,p',
    'p,@c,2026-03-03,-50.00,DINNER,void',
  ];

  test.each([
    ['under its own id', ['p,@c,2026-03-04,-60.00,Dinner with tip']],
    ['under a new id', [posted]],
    ['a day after its release', [released, posted]],
    ['as a row that was pending beside it', ['t,@c,2026-03-03,-60.00,Dinner,pending', posted]],
    [
      'ahead of the hold between them',
      ['t,@c,2026-03-04,-60.00,Dinner with tip,,q', 'q,@c,2026-03-03,-55.00,DINNER,pending,p'],
    ],
  ])('posts %s with its tags, part, note and photo, and never goes back', async (_, files) => {
    const user = await core.member();
    await user.feed([pending]);
    const annotations = await annotateNewest(user);
    for (const line of files) await user.feed([line]);

    expect(await user.feed([pending])).toEqual(counts(0, 0, 1));
    expect(await user.feed([...files, pending])).toEqual(counts(0, 0, files.length + 1));
    expect(await liveRows(user)).toMatchObject([
      { status: 'posted', postedAt: '2026-03-04', ...annotations },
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
  ])('leaves no hold after the files %j', async (files, balance) => {
    const user = await core.member();
    for (const line of files) await user.feed([line]);
    expect((await user.balances())[0]).toBe(`${balance}/${balance}`);
  });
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

  test('takes along what was put on the hold that its id made without the reference', async () => {
    const { user, debit } = await withTransfer();
    await user.feed(['d,@c,2026-03-10,-150.00,XFER OUT,pending']);
    const annotations = await annotateNewest(user);
    await user.feed([debit()]);
    expect(await liveRows(user)).toMatchObject([{ amount: '150.00' }, { amount: '-150.00', ...annotations }]);
  });

  test.each([
    ['posted', 'completed', '993.00/993.00'],
    ['pending', 'scheduled', '1000.00/1000.00'],
    ['void', 'failed', '1000.00/1000.00'],
  ])('that is %s leaves a scheduled payment %s', async (lineStatus, status, balance) => {
    const user = await core.member();
    const { id, confirmationCode } = (await user.pay('7.00', { scheduledFor: '2026-03-12' })).body;
    await user.feed([`1,@c,2026-03-10,-7.00,BILL,${lineStatus},,${confirmationCode}`]);
    expect(await user.movement(id)).toMatchObject({ status });
    expect((await user.balances())[0]).toBe(balance);
  });

  test('completes a scheduled payment that the core has made, whatever our own checks would say', async () => {
    const user = await core.member();
    const { id, confirmationCode } = (await user.pay('1200.00', { scheduledFor: '2026-03-11' })).body;
    await user.feed([`1,@c,2026-03-10,-1200.00,BILL,,,${confirmationCode}`]);
    expect(await user.movement(id)).toMatchObject({ status: 'completed' });
    expect((await user.balances())[0]).toBe('-200.00/-200.00');
  });

  test.each(['pending', 'posted'])(
    'counts once when its %s line comes again with the reference',
    async (status) => {
      const { user, id, debit } = await withTransfer();
      const bare = (status) => `d,@c,2026-03-10,-150.00,XFER OUT,${status}`;
      for (const line of [bare(status), debit(status), bare('posted')]) await user.feed([line]);
      expect(await user.feed([debit(status), bare(status)])).toEqual(counts(0, 0, 2));
      expect(await user.balances()).toEqual(['850.00/850.00', '150.00/150.00']);
      expect(await user.movement(id)).toMatchObject({ status: 'completed' });
    },
  );

  test.each([
    ['posted', ['d,@c,2026-03-10,-150.00,XFER OUT'], 'completed'],
    ['posted under a new id', ['e,@c,2026-03-10,-150.00,XFER OUT,,d'], 'completed'],
    ['void', ['d,@c,2026-03-10,-150.00,XFER OUT,void'], 'failed'],
    ['posted and void', ['d,@c,2026-03-10,-150.00,XFER OUT', 'd,@c,2026-03-10,-150.00,X,void'], 'failed'],
  ])(
    'that comes after its transaction was %s without it still settles the item',
    async (_, newer, status) => {
      const { user, id, debit } = await withTransfer();
      for (const line of [...newer, debit('pending')]) await user.feed([line]);
      expect(await user.feed([debit('pending'), ...newer])).toEqual(counts(0, 0, newer.length + 1));
      expect(await user.movement(id)).toMatchObject({ status });
      expect((await user.balances())[0]).toBe(status === 'failed' ? '1000.00/1000.00' : '850.00/850.00');
    },
  );

  test('fails no item for a duplicate that the back office voided by hand', async () => {
    const { user, id, debit } = await withTransfer();
    await user.feed(['d,@c,2026-03-10,-150.00,XFER OUT,pending']);
    await bank.cli('settle', (await user.rows())[0].id, '--void');
    await bank.cli('movement', id, 'completed');
    await user.feed([debit()]);
    expect(await user.balances()).toEqual(['850.00/850.00', '150.00/150.00']);
  });

  test.each([
    ['only its pending line', (code) => [code, '']],
    ['only its posted line', (code) => ['', code]],
  ])('is reported for a failed item when %s has the reference', async (_, references) => {
    const { user, id, code } = await withTransfer();
    const [pending, posted] = references(code);
    await user.feed([`d,@c,2026-03-10,-150.00,XFER OUT,pending,,${pending}`]);
    await bank.cli('movement', id, 'failed');
    const { said } = await user.attempt('transactions', [`d,@c,2026-03-10,-150.00,XFER OUT,,,${posted}`]);
    expect(said).toEqual([expect.stringContaining(`line 2: reference "${code}"`)]);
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
