import { describe, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { fare, PAY, SHOP, TODAY, useImporter } from './support/importing';
import { csvOf, ofxOf, statementForm } from './support/outside';

const bank = useBank();
const { user, open, undo } = useImporter(bank);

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

  test('does not replace one typed since, when its file brings back a deleted row', async () => {
    const account = await open();
    const file = ofxOf([[TODAY, '-2.75', 'BUS']], { balance: [TODAY, '100.00'] });
    await account.import(file);
    await user.delete(`/transactions/${(await account.rows())[0].id}`);
    await account.edit({ currentBalance: '80.00' });
    await account.import(file);
    expect(await account.balance()).toBe('80.00');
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
