import { addDays } from '@bank/contract/days';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { csvOf, ofxOf, outsideAccount, statementForm } from './support/outside';

const bank = useBank();
const TODAY = '2026-11-20';
let user;

beforeAll(async () => {
  await bank.setNow(`${TODAY}T17:00:00Z`);
  user = await bank.customer({ checking: '100.00' });
});

const open = (fields?) => outsideAccount(user, { balanceAsOf: '2026-09-30', ...fields });
const counts = async (answer) => {
  const { added, duplicates } = (await answer).body;
  return [added, duplicates];
};
const undo = ({ body }) => user.delete(`/imports/${body.id}`);
const fare = (day) => [`2026-10-${day}`, '-2.75', 'BUS'];
const SHOP = ['2026-10-02', '-41.20', 'CORNER SHOP'];
const PAY = ['2026-10-15', '900.00', 'PAYROLL'];

test('choices may come in a part that is labeled as JSON', async () => {
  const account = await open({ type: 'credit' });
  const part = (name, more, content) =>
    `--x\r\nContent-Disposition: form-data; name="${name}"${more}\r\n\r\n${content}\r\n`;
  const choices = part('choices', '\r\nContent-Type: application/json', '{"purchasesArePositive":true}');
  const file = part('file', '; filename="a.csv"', csvOf([['2026-10-02', '4.50', 'TEA']]));
  await user.post(`/accounts/${account.id}/imports`, `${choices}${file}--x--`, {
    'content-type': 'multipart/form-data; boundary=x',
  });
  expect(await account.lines()).toEqual(['2026-10-02 -4.50 TEA']);
});

describe('nothing is doubled or dropped', () => {
  test.each([csvOf, ofxOf])('the same file twice, and at the same moment', async (fileOf) => {
    const account = await open();
    const answers = await Promise.all([1, 2, 3].map(() => counts(account.import(fileOf([SHOP, PAY])))));
    expect(answers.sort()).toEqual([
      [0, 2],
      [0, 2],
      [2, 0],
    ]);
    expect(await account.balance()).toBe('1358.80');
  });

  test('overlapping files of both formats at the same moment, and then all undone at once', async () => {
    const account = await open();
    const history = [SHOP, fare('05'), fare('05'), PAY, fare('20')];
    const files = [history.slice(0, 3), history.slice(1, 4), history.slice(3)].flatMap((rows) => [
      csvOf(rows),
      ofxOf(rows),
    ]);
    const done = await Promise.all(files.map((file) => account.import(file)));
    expect(await account.lines()).toEqual(history.map((row) => row.join(' ')));
    expect(await account.balance()).toBe('1350.55');
    await Promise.all(done.map(undo));
    expect([await account.lines(), await account.balance()]).toEqual([[], '500.00']);
  });

  test('equal rows are counted, and a late posting inside the overlap is added', async () => {
    const account = await open();
    expect(await counts(account.import(csvOf([fare('05'), fare('05'), PAY])))).toEqual([3, 0]);
    expect(
      await counts(account.import(csvOf([fare('05'), fare('05'), fare('05'), fare('06'), PAY]))),
    ).toEqual([2, 3]);
  });

  test('an OFX id helps, and is not trusted alone', async () => {
    const [account, other] = [await open(), await open()];
    const file = ofxOf([
      [...SHOP, 'X1'],
      ['2026-10-02', '-1.24', 'FOREIGN FEE', 'X1'],
    ]);
    expect([await counts(account.import(file)), await counts(other.import(file))]).toEqual([
      [2, 0],
      [2, 0],
    ]);
    expect(await counts(account.import(file.replaceAll('X1', 'Y2')))).toEqual([0, 2]);
    expect(await counts(account.import(file.replace('CORNER SHOP', 'CORNER SHOP 0412')))).toEqual([0, 2]);
  });

  test('a row that the user edited is still known', async () => {
    const account = await open();
    await account.import(csvOf([SHOP]));
    const [row] = await account.rows();
    await user.patch(`/transactions/${row.id}`, {
      postedAt: '2025-01-01',
      amount: '-40',
      description: 'Mine',
    });
    expect(await counts(account.import(csvOf([SHOP])))).toEqual([0, 1]);
    expect(await counts(account.import(ofxOf([SHOP])))).toEqual([0, 1]);
    expect(await account.lines()).toEqual(['2025-01-01 -40.00 Mine']);
  });

  test("a file's row takes the place of a typed one, with the user's work, until it is undone", async () => {
    const account = await open();
    const typed = await account.type('2026-10-01', '-9.99', { description: 'Filmhouse' });
    await user.post(`/transactions/${typed.id}/tags`, { name: 'Fun' });
    await user.patch(`/transactions/${typed.id}/note`, { note: 'Cancel in May' });
    const file = csvOf([
      ['2026-10-01', '-9.99', 'TUNEBOX'],
      ['2026-10-04', '-9.99', 'FILMHOUSE.COM'],
    ]);
    expect(await account.preview(file)).toMatchObject({
      added: 1,
      duplicates: 1,
      replaced: 1,
      balanceAfter: '480.02',
    });
    const done = await account.import(file);
    const work = { id: typed.id, note: 'Cancel in May', tags: [{ name: 'Fun' }] };
    expect(await account.rows()).toMatchObject([
      { ...work, postedAt: '2026-10-04', description: 'FILMHOUSE.COM', isImported: true },
      { description: 'TUNEBOX' },
    ]);
    await undo(done);
    expect(await account.rows()).toMatchObject([
      { ...work, postedAt: '2026-10-01', description: 'Filmhouse', isImported: false },
    ]);
    expect(await account.balance()).toBe('490.01');
  });

  test('typed rows pair up one for one, within 3 days', async () => {
    const account = await open();
    for (const day of ['01', '03', '20']) await account.type(`2026-10-${day}`, '-2.75');
    expect(await counts(account.import(csvOf([fare('03'), fare('05'), fare('24')])))).toEqual([1, 2]);
  });

  test("the other format matches across days, but not one month's daily fare with the next month's", async () => {
    const account = await open();
    const first = csvOf([fare('01'), fare('02'), SHOP]);
    await account.import(first);
    const second = ofxOf([['2026-10-03', '-41.20', 'CORNER'], fare('03'), fare('04')]);
    expect(await counts(account.import(second))).toEqual([2, 1]);
    expect([await counts(account.import(first)), await counts(account.import(second))]).toEqual([
      [0, 3],
      [0, 3],
    ]);
  });

  test.each([
    ['another merchant', [['2026-10-30', '-2.75', 'POS PURCHASE PHARMACY']], 'POS PURCHASE SHELL'],
    ['a daily fare', [fare('29'), fare('30'), fare('31')], 'BUS'],
  ])(
    "next month's file in the other format drops no row for the same amount at %s",
    async (_, october, name) => {
      const account = await open();
      await account.import(csvOf(october));
      expect(await counts(account.import(ofxOf([['2026-11-02', '-2.75', name]])))).toEqual([1, 0]);
    },
  );

  test('random overlapping downloads give back the history in any order, and undoing them all gives back nothing', async () => {
    const row = fc.tuple(fc.nat(11), fc.constantFrom(-275, -275, -999, 5000), fc.constantFrom('BUS', 'SHOP'));
    const download = fc.record({
      from: fc.nat(11),
      length: fc.nat(11),
      asOfx: fc.boolean(),
      order: fc.nat(),
      undoOrder: fc.nat(),
    });
    const property = fc.asyncProperty(
      fc.array(row, { minLength: 5, maxLength: 30 }),
      fc.array(download, { minLength: 2, maxLength: 5 }),
      fc.constantFrom('csv', 'ofx', 'both'),
      async (drawn, downloads, formats) => {
        const dayOf = (offset) => addDays('2026-10-01', offset);
        let balance = 50000;
        const history = drawn
          .sort((a, b) => a[0] - b[0])
          .map(([offset, drawnAmount, name], at) => {
            // Between two formats, equal amounts a day apart cannot be told from one row that moved.
            const amount = formats === 'both' ? drawnAmount + offset : drawnAmount;
            balance += amount;
            return [dayOf(offset), (amount / 100).toFixed(2), name, `id${at}`, (balance / 100).toFixed(2)];
          });
        const account = await open();
        const [covered, done] = [new Set(), []];
        for (const { from, length, asOfx, undoOrder } of downloads.sort((a, b) => a.order - b.order)) {
          const rows = history.filter(([day]) => day >= dayOf(from) && day <= dayOf(from + length));
          if (rows.length === 0) continue;
          const file = (formats === 'both' ? asOfx : formats === 'ofx')
            ? ofxOf(rows, { balance: [rows.at(-1)[0], rows.at(-1)[4]] })
            : ['Date,Amount,Description,Reference,Balance', ...rows.map(String).reverse()].join('\n');
          const { added, balanceAfter } = await account.preview(file, { purchasesArePositive: false });
          const answer = await account.import(file, { purchasesArePositive: false });
          expect([answer.body.added, await account.balance()]).toEqual([added, balanceAfter]);
          rows.forEach((one) => covered.add(one));
          done.push({ ...answer, undoOrder });
        }
        const expected = history.filter((one) => covered.has(one));
        expect((await account.lines()).sort()).toEqual(
          expected.map((one) => one.slice(0, 3).join(' ')).sort(),
        );
        expect(await account.balance()).toBe(expected.at(-1)?.[4] ?? '500.00');
        for (const answer of done.sort((a, b) => a.undoOrder - b.undoOrder)) await undo(answer);
        expect([await account.lines(), await account.balance()]).toEqual([[], '500.00']);
        await user.delete(`/accounts/${account.id}`);
      },
    );
    await fc.assert(property, { seed: 13, numRuns: Number(process.env.IMPORT_RUNS ?? 25) });
  });
});

describe("a file's balance", () => {
  const october = ofxOf([SHOP, PAY], { balance: ['2026-10-10', '700.00'] });

  test('replaces an older one, and is followed by the rows after its day', async () => {
    const account = await open();
    await account.type('2026-11-01', '-5.00');
    await account.type('2026-12-01', '-80.00');
    expect(await account.preview(october)).toMatchObject({ takesBalance: true, balanceAfter: '1595.00' });
    await account.import(october);
    expect(await account.read()).toMatchObject({ currentBalance: '1595.00', balanceAsOf: '2026-10-10' });
  });

  test('leaves a newer one alone', async () => {
    const account = await open({ balanceAsOf: TODAY });
    expect(await account.preview(october)).toMatchObject({ takesBalance: false, balanceAfter: '500.00' });
    await account.import(october);
    expect(await account.balance()).toBe('500.00');
    expect((await account.rows()).map((row) => row.alreadyCounted)).toEqual([true, true]);
  });

  test('takes in no row that was typed since, when the file comes again', async () => {
    const account = await open();
    const file = ofxOf([SHOP], { balance: ['2026-11-21', '700.00'] });
    const first = await account.import(file);
    await account.type(TODAY, '-20.00');
    await account.import(file);
    expect(await account.read()).toMatchObject({ currentBalance: '680.00', balanceAsOf: TODAY });
    await undo(first);
    expect(await account.balance()).toBe('680.00');
  });

  test("leaves out Monday's rows on Saturday, until their day", async () => {
    const account = await open();
    await account.import('Date,Name,Amount,Balance\n2026-11-19,A,-1.00,90.00\n2026-11-23,B,-30.00,60.00');
    expect(await account.read()).toMatchObject({ currentBalance: '90.00', balanceAsOf: TODAY });
    expect((await account.rows()).map((row) => row.isUpcoming)).toEqual([true, false]);
  });

  test("from the morning does not replace the evening's", async () => {
    const account = await open();
    await account.import(ofxOf([fare('05'), fare('05')], { balance: ['2026-10-05', '94.50'] }));
    await account.import(ofxOf([fare('05')], { balance: ['2026-10-05', '97.25'] }));
    expect(await account.balance()).toBe('94.50');
  });

  test("may return to the morning's figure after a refund", async () => {
    const account = await open();
    const rows = [fare('05'), ['2026-10-05', '-10.00', 'KIOSK'], ['2026-10-05', '10.00', 'KIOSK']];
    for (const [at, amount] of ['100.00', '90.00', '100.00'].entries())
      await account.import(ofxOf(rows.slice(0, at + 1), { balance: ['2026-10-05', amount] }));
    expect(await account.balance()).toBe('100.00');
  });

  test("is undone to the earlier one with the user's overrides, unless one was stated since", async () => {
    const account = await open();
    await account.type('2026-09-01', '-30.00', { alreadyCounted: false });
    await undo(await account.import(october));
    expect(await account.read()).toMatchObject({ currentBalance: '470.00', balanceAsOf: '2026-09-30' });

    const done = await account.import(october);
    await account.edit({ currentBalance: '12.00' });
    await undo(done);
    expect(await account.balance()).toBe('12.00');
  });
});

test("undo keeps what another import holds, and first says what carries the user's work", async () => {
  const account = await open();
  const first = await account.import(csvOf([SHOP, fare('05'), PAY]));
  const second = await account.import(csvOf([PAY, fare('20')]));
  for (const row of await account.rows())
    if (row.description !== 'BUS') await user.patch(`/transactions/${row.id}/note`, { note: 'Mine' });
  expect((await user.get(`/imports/${first.body.id}`)).body).toMatchObject({ removes: 2, withUserWork: 1 });
  expect((await undo(first)).status).toBe(204);
  expect(await account.lines()).toEqual(['2026-10-15 900.00 PAYROLL', '2026-10-20 -2.75 BUS']);
  expect((await user.get(`/accounts/${account.id}/imports`)).body.items).toMatchObject([
    { id: second.body.id, fileName: 'statement.txt', from: '2026-10-15', to: '2026-10-20' },
  ]);
  expect((await undo(first)).status).toBe(404);
});

test('one question, then remembered for the account and the layout until it is undone', async () => {
  const account = await open({ type: 'credit', currentBalance: '0' });
  const file = csvOf([
    ['10/13/2026', '41.20', 'CORNER SHOP'],
    ['10/19/2026', '-10.00', 'PAYMENT'],
  ]);
  expect(await account.import(file, undefined, { 'idempotency-key': 'asked' })).toMatchObject({
    status: 422,
    body: { code: 'import_ambiguous', questions: [{ choice: 'purchasesArePositive' }] },
  });
  const first = await account.import(file, { purchasesArePositive: true });
  const next = await account.import(csvOf([['11/03/2026', '5.00', 'KIOSK']]));
  expect([(await account.lines()).at(-1), await account.balance()]).toEqual([
    '2026-11-03 -5.00 KIOSK',
    '-36.20',
  ]);
  await undo(next);
  await undo(first);
  expect((await account.preview(file)).questions).toHaveLength(1);
});

test('a preview writes nothing, and a bad file changes nothing', async () => {
  const account = await open();
  const { body } = await user.post(
    '/imports/preview',
    statementForm(ofxOf([PAY, SHOP], { balance: ['2026-10-31', '7'] })),
  );
  expect(body).toMatchObject({
    rows: [{ amount: '900.00' }, { postedAt: '2026-10-02', description: 'CORNER SHOP', isNew: true }],
    from: '2026-10-02',
    to: '2026-10-15',
    balance: { amount: '7.00', asOf: '2026-10-31' },
    account: { institutionName: 'Lakeside', type: 'checking', last4: '2290' },
  });
  await account.preview(csvOf([SHOP]));
  expect((await account.import(csvOf([SHOP, ['2026-10-03', 'n/a', 'Tea']]))).body.code).toBe(
    'import_unreadable',
  );
  expect(await account.rows()).toEqual([]);
  const intoTheBank = await user.post(`/accounts/${user.checking.id}/imports`, statementForm(csvOf([SHOP])));
  expect(intoTheBank.body.code).toBe('not_outside_account');
});

test("a file that looks like another account's gets a warning", async () => {
  const [account, card] = [await open(), await open({ nickname: 'Travel Card', last4: '7001' })];
  const hotel = csvOf([['2026-08-02', '-310.00', 'SEABRIGHT INN']]);
  await card.import(hotel);
  const warningFor = async (file) => (await account.preview(file)).warning;
  expect(await warningFor(hotel)).toContain('Travel Card');
  const forNewAccount = await user.post('/imports/preview', statementForm(hotel));
  expect(forNewAccount.body.likelyAccountId).toBe(card.id);
  expect(await warningFor(ofxOf([], { id: '40007001' }))).toContain('Travel Card');
  expect(await warningFor(ofxOf([], { id: '40009999' }))).toContain('9999');
  expect(await warningFor(ofxOf([]))).toBeNull();
  await account.import(ofxOf([], { id: '40009999' }));
  expect(await warningFor(ofxOf([], { id: '40009999' }))).toBeNull();
});

test('tag rules apply to imported rows, and our own export reads back', async () => {
  const [account, copy] = [await open(), await open()];
  const { body: tag } = await user.post('/tags', { name: 'Groceries' });
  await user.post('/tag-rules', { contains: 'corner shop', tagId: tag.id });
  await account.import(csvOf([SHOP, PAY, ['2026-10-16', '-1.00', '=SUM(A1), Ltd']]));
  expect((await account.rows()).map((row) => row.tags.length)).toEqual([0, 0, 1]);
  await copy.import((await user.get(`/transactions/export?format=csv&accountId=${account.id}`)).bytes);
  expect(await copy.lines()).toEqual(await account.lines());
});

test('our own export brings no voided pair, and a note added since doubles no row', async () => {
  const [other, copy] = [await bank.customer({ checking: '0' }), await open()];
  const row = await bank.post(other.checking, '-60.00', 'ATM withdrawal');
  await bank.cli('settle', (await bank.post(other.checking, '-9.00', 'Hold', '--pending')).id, '--void');
  for (const note of [null, 'Plumber']) {
    await other.patch(`/transactions/${row.id}/note`, { note });
    await copy.import((await other.get('/transactions/export?format=csv')).bytes);
  }
  expect(await copy.lines()).toEqual([`${TODAY} -60.00 ATM withdrawal`]);
});
