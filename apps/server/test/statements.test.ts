import { beforeAll, expect, test } from 'vitest';
import { typeset } from '../src/features/statements/typeset';
import { useBank } from './support/bank';
import { pdfLines, pdfPages } from './support/pdf';

const bank = useBank();
// Still April 30 at the bank.
beforeAll(() => bank.setNow('2026-05-01T02:00:00Z'));

const publish = async (account, month) =>
  (await bank.cli('statements', 'publish', '--month', month, '--account', account.id))[0];
const fileOf = async (user, { id }) => (await user.get(`/statements/${id}/file`)).bytes;
const balances = ({ openingBalance, closingBalance }) => [openingBalance, closingBalance];

async function customerWith(...rows) {
  const user = await bank.customer({ checking: '0' });
  const post = (day, amount, description = 'Row', ...flags) =>
    bank.post(user.checking, amount, description, '--date', day, ...flags);
  for (const row of rows) await post(...row);
  return { user, account: user.checking, post };
}

test("a statement shows the month's posted rows between balances that agree with the ledger", async () => {
  const { user, account } = await customerWith(
    ['2026-01-31', '1000.00', 'January pay'],
    ['2026-02-28', '250.10', 'Refund <b>(a) \\ Łódź Кафе'],
    ['2026-02-01', '-4.35', 'Café Zoë'],
    ['2026-02-10', '-70.00', 'Hotel hold', '--pending'],
    ['2026-03-01', '-9.00', 'March lunch'],
  );
  const statement = await publish(account, '2026-02');
  expect(statement).toMatchObject({ accountId: account.id, periodMonth: '2026-02-01' });
  const { headers, bytes } = await user.get(`/statements/${statement.id}/file`);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('cache-control')).toBe('no-store');
  const lines = await pdfLines(bytes);
  expect(lines).toContain('Feb 1, 2026 to Feb 28, 2026');
  expect(lines.filter((line) => line.includes('$'))).toEqual([
    'Opening balance $1,000.00',
    'Money in $250.10',
    'Money out -$4.35',
    'Closing balance $1,245.75',
    'Feb 1, 2026 Café Zoë -$4.35 $995.65',
    'Feb 28, 2026 Refund <b>(a) \\ Łódź Кафе +$250.10 $1,245.75',
    'Still pending, and left for the first statement after posting: 1 transaction, -$70.00.',
  ]);
});

test('repeating changes nothing, and a row backdated or settled later goes on the next statement', async () => {
  const { user, account, post } = await customerWith(['2026-01-05', '100.00']);
  const held = await post('2026-01-30', '-20.00', 'Settled late', '--pending');
  const january = await publish(account, '2026-01');
  const [bytes, files] = [await fileOf(user, january), await bank.storedFiles()];
  await post('2026-01-20', '-5.00', 'Backdated');
  await bank.cli('settle', held.id);

  expect(await publish(account, '2026-01')).toEqual(january);
  expect((await fileOf(user, january)).equals(bytes)).toBe(true);
  expect(await bank.storedFiles()).toEqual(files);

  const february = await publish(account, '2026-02');
  expect(balances(february)).toEqual(['100.00', '75.00']);
  expect(await pdfLines(await fileOf(user, february))).toEqual(
    expect.arrayContaining([
      'Jan 20, 2026 Backdated -$5.00 $95.00',
      'Dated before this period, and posted too late for that statement: 2 transactions, -$25.00.',
    ]),
  );
  const march = await publish(account, '2026-03');
  expect(balances(march)).toEqual(['75.00', '75.00']);
  expect(await pdfLines(await fileOf(user, march))).toContain('No transactions were posted in this period.');
});

test('months published out of order, with rows backdated between them, still chain', async () => {
  const { user, account, post } = await customerWith(
    ['2025-11-05', '1'],
    ['2025-12-05', '20'],
    ['2026-01-05', '300'],
  );
  await publish(account, '2026-01');
  await post('2025-12-06', '4000');
  for (const month of ['2025-11', '2026-03', '2025-12', '2026-02']) await publish(account, month);
  expect((await user.get('/statements')).body.items.map(balances)).toEqual([
    ['321.00', '4321.00'],
    ['321.00', '321.00'],
    ['21.00', '321.00'],
    ['1.00', '21.00'],
    ['0.00', '1.00'],
  ]);
});

test("one statement's accented letters leave the next one's text whole", async () => {
  const { user, account } = await customerWith(['2026-01-05', '1', 'ώ ў'], ['2026-02-05', '1', 'ω у office']);
  await publish(account, '2026-01');
  const lines = await pdfLines(await fileOf(user, await publish(account, '2026-02')));
  expect(lines).toContain('Feb 5, 2026 ω у office +$1.00 $2.00');
});

test('prints other scripts as text, with only the fonts that they need', async () => {
  const texts = [
    '王小明 北京烤鸭',
    '臺灣 龜',
    '東京ラーメン 髙橋',
    '김민준',
    'Nguyễn Phở',
    'ร้านอาหาร',
    'नमन',
    'שרה כהן',
    'محمد',
    '🍕',
  ];
  const { user, account } = await customerWith(
    ...texts.map((text) => ['2026-01-05', '1', text.normalize('NFD')]),
    ['2026-02-05', '1', '王'],
  );
  const january = await fileOf(user, await publish(account, '2026-01'));
  const lines = (await pdfLines(january)).filter((line) => line.startsWith('Jan 5'));
  const described = lines.map((line) => line.slice('Jan 5, 2026 '.length, line.indexOf(' +$')));
  const squeezed = (text) => text.replaceAll(' ', '');
  expect(described.map(squeezed)).toEqual(texts.map(squeezed));

  const february = await fileOf(user, await publish(account, '2026-02'));
  expect(new Set(february.toString('latin1').match(/(?<=\/FontName \/\w+\+)(DejaVu|Noto\w+)/g))).toEqual(
    new Set(['DejaVu', 'NotoSansSC']),
  );
  expect(february.length).toBeLessThan(40_000);
});

// Each line's runs, from the left.
test.each([
  ['To שרה כהן now', 40, ['To |כהן| |שרה| now']],
  ['مطعم (فرع) ١٢ Visa', 40, ['Visa| |١|٢| |(|فرع|)| |مطعم']],
  ['Pay אב 🍕 גד', 40, ['Pay |גד| |🍕| |אב']],
  ['אב גד הו', 6, ['גד| |אב', 'הו']],
  ['supercalifragilistic', 8, ['supercal', 'ifragili', 'stic']],
])('sets "%s" in reading order', (text, width, lines) => {
  const set = typeset(text, { weight: 'regular', width, widthOf: (run) => run.text.length });
  expect(set.map((line) => line.map((run) => run.text).join('|'))).toEqual(lines);
});

test('a month goes only to accounts that existed then', async () => {
  const user = await bank.customer({ checking: '0', savings: '50.00', loan: '0' });
  await bank.post(user.checking, '5.00', 'Backdated', '--date', '2024-06-30');
  const monthsOf = async ({ id }) =>
    (await user.get(`/statements?accountId=${id}`)).body.items.map(({ periodMonth }) => periodMonth);
  for (const month of ['2024-05', '2024-06', '2024-07'])
    await bank.cli('statements', 'publish', '--month', month);
  expect(await monthsOf(user.checking)).toEqual(['2024-07-01', '2024-06-01']);
  expect(await monthsOf(user.savings)).toEqual([]);
  await expect(publish(user.savings, '2026-03')).rejects.toThrow('was not open in 2026-03');
});

test('the first statement opens with the opening balance, even when the history is posted afterwards', async () => {
  const user = await bank.customer({ checking: '1000.00' });
  await bank.post(user.checking, '-40.00', 'Groceries', '--date', '2026-02-10');
  const february = await publish(user.checking, '2026-02');
  expect(balances(february)).toEqual(['1000.00', '960.00']);
  expect(await pdfLines(await fileOf(user, february))).toContain('Money in $0.00');
  expect(balances(await publish(user.checking, '2026-03'))).toEqual(['960.00', '960.00']);
});

test('a closed account gets a statement for the month of its closing, and none after it', async () => {
  const { account } = await customerWith(['2026-01-05', '1']);
  await bank.cli('account', 'close', account.id, '--date', '2026-02-01');
  expect(balances(await publish(account, '2026-02'))).toEqual(['1.00', '1.00']);
  await expect(publish(account, '2026-03')).rejects.toThrow('was not open in 2026-03');
});

test('two runs at once publish one statement and one file', async () => {
  const { account } = await customerWith(['2026-01-05', '1']);
  const before = (await bank.storedFiles()).length;
  const [first, second] = await Promise.all([publish(account, '2026-01'), publish(account, '2026-01')]);
  expect(second).toEqual(first);
  expect(await bank.storedFiles()).toHaveLength(before + 1);
});

test('a long month loses no row, word or digit across its pages', async () => {
  const words = Array.from({ length: 600 }, (_, index) => `word${index}`);
  const { user, account } = await customerWith(['2026-01-01', '999999999000.00', words.join(' ')]);
  await bank.sql(
    `insert into transactions (account_id, posted_at, amount, description)
     select $1, '2026-01-02', -1, 'Fare ' || n from generate_series(1, 120) n`,
    account.id,
  );
  const pages = await pdfPages(await fileOf(user, await publish(account, '2026-01')));
  const text = pages.flat().join('\n');
  expect(text.match(/word\d+/g)).toEqual(words);
  expect(text.match(/Fare \d+ -\$1\.00 \$999,999,99\d,\d{3}\.00/g)).toHaveLength(120);
  expect(pages.at(-1).at(0)).toBe('Date Description Amount Balance');
  expect(pages.at(-1).at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
});

test("a run covers the bank's accounts only, and each customer reads just their own", async () => {
  const [user, other] = [await bank.customer({ checking: '0', savings: '0' }), await bank.customer()];
  const outside = {
    institutionName: 'Lakeside',
    nickname: 'Fund',
    type: 'savings',
    last4: '2290',
    currentBalance: '5',
  };
  expect((await user.post('/accounts', outside)).status).toBe(201);
  await bank.sql("update accounts set opened_on = '2026-03-31' where user_id = $1", user.checking.userId);
  await bank.cli('statements', 'publish', '--month', '2026/3');
  const { items } = (await user.get('/statements')).body;
  expect(items.map(({ accountId }) => accountId)).toEqual([user.checking.id, user.savings.id]);
  expect((await other.get(`/statements?accountId=${user.checking.id}`)).body.items).toEqual([]);
  expect((await other.get(`/statements/${items[0].id}/file`)).status).toBe(404);
  expect((await bank.http.get(`/statements/${items[0].id}/file`)).status).toBe(401);
});

test.each([
  ['2026-04', '2026-04 has not ended at the bank yet'],
  ['2026-13', 'Give a month, year first'],
  ['March', 'Give a month, year first'],
])('refuses the month %s', async (month, reason) => {
  expect(await bank.run('statements', 'publish', '--month', month)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(reason),
  });
});
