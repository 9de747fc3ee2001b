import { addDays } from '@bank/contract/days';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { fare, PAY, SHOP, useImporter } from './support/importing';
import { csvOf, ofxOf } from './support/outside';

const bank = useBank();
const { user, open, undo } = useImporter(bank);

const counts = async (answer) => {
  const { added, duplicates } = (await answer).body;
  return [added, duplicates];
};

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

  test("other merchants' rows of the same amount double no row, and take no note", async () => {
    const account = await open();
    const row = (day, name) => [`2026-${day}`, '-9.99', name];
    const [apple, spotify] = [row('11-05', 'APPLE.COM/BILL'), row('11-05', 'SPOTIFY.COM')];
    await account.import(
      csvOf([row('10-18', 'PARKING'), row('10-20', 'BAKERY'), row('10-31', 'CVS'), spotify, apple]),
    );
    const { id } = (await account.rows()).find(({ description }) => description === 'SPOTIFY.COM');
    expect(await counts(account.import(ofxOf([row('11-01', 'CVS 0412'), apple, spotify])))).toEqual([0, 3]);
    expect((await user.get(`/transactions/${id}`)).body.description).toBe('SPOTIFY.COM');
  });

  test('a file without a header keeps its layout in a month without credits', async () => {
    const account = await open();
    const columns = { date: 0, description: 1, debit: 2, credit: 3 };
    await account.import('2026-10-19,PAYROLL,,900.00\n2026-10-31,BUS,2.75,', { columns });
    expect(await counts(account.import('2026-11-02,BUS,2.75,'))).toEqual([1, 0]);
  });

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
