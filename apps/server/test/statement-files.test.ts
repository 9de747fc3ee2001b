import { describe, expect, test } from 'vitest';
import { EXPECTED, LAYOUTS } from './support/layouts';
import { csvOf, ofxAccount, ofxFile, ofxOf } from './support/outside';
import { asked, linesOf, read, refusalOf } from './support/statement-files';

describe('layouts that leave nothing open', () => {
  test.each(LAYOUTS)('%s', async (_name, type, balance, file) => {
    const statement = await read(file, type);
    expect(linesOf(statement)).toEqual(EXPECTED);
    expect(statement.balance).toEqual(balance);
    expect(asked(statement)).toEqual([]);
  });

  test.each(['(41.20)', '−41.20', '-$41.20', '41.20-', '41.20 DR', '-41.204'])(
    '%s is money out',
    async (written) => {
      const file = csvOf([
        ['2026-10-02', written, 'CORNER SHOP'],
        ['2026-10-19', '"1,041.20 CR"', 'THANK YOU'],
      ]);
      expect(linesOf(await read(file, 'checking'))).toEqual(EXPECTED);
    },
  );

  test('a wallet that mostly receives payments keeps its signs', async () => {
    const file = [
      'Date,Name,Type,Amount',
      '2026-10-01,A,Payment,5',
      '2026-10-02,B,Charge,6',
      '2026-10-03,C,Withdrawal,-7',
    ];
    expect((await read(file, 'checking')).rows.map((row) => row.amount)).toEqual([500, 600, -700]);
    expect(asked(await read(file.slice(0, 3), 'checking'))).toEqual(['purchasesArePositive']);
  });

  test('a wallet that tops up for each payment is not taken for a card', async () => {
    const file = [
      'Date,Name,Type,Amount',
      '2026-10-01,A,Payment Sent,-5',
      '2026-10-01,B,Charge From Debit Card,5',
    ];
    expect(asked(await read(file))).toEqual(['purchasesArePositive']);
    expect((await read(file, 'checking')).rows.map((row) => row.amount)).toEqual([-500, 500]);
  });

  test('a wallet that has only a note names the other person', async () => {
    const file = [
      'Datetime,Type,Note,From,To,Amount (total)',
      '2026-10-01T10:00:00,Payment,Lunch,Me,Ada,- $5.00',
      '2026-10-02T10:00:00,Payment,Rent,Ben,Me,+ $6.00',
      '2026-10-03T10:00:00,Charge,Tickets,Cy,Me,- $7.00',
      '2026-10-04T10:00:00,Merchant Transaction,,,Zipway,- $8.00',
    ];
    expect((await read(file, 'checking')).rows.map((row) => row.description)).toEqual([
      'Ada for "Lunch"',
      'Ben for "Rent"',
      'Cy for "Tickets"',
      'Zipway',
    ]);
  });

  test('a row that the balance counted long ago is kept, although the file still calls it pending', async () => {
    const file = [
      'Date,Name,Status,Amount,Balance',
      '2026-10-01,Shop,Completed,-5,-5',
      '2026-10-01,Top-up,Pending,5,0',
      '2026-10-02,Hold,Pending,-9,0',
      '2026-10-19,Kiosk,Pending,-1,-1',
      '2026-10-20,Gift,Completed,7,6',
    ];
    const { rows, leftOut } = await read(file, 'checking');
    expect([rows.map((row) => row.description), leftOut.pending]).toEqual([['Shop', 'Top-up', 'Gift'], 2]);
  });

  test('a description with a comma and no quotes, or quotes of its own, is joined again', async () => {
    const file = [
      'Date,Description,Check,Debit,Credit',
      ...['01', '02', '03'].map((day) => `2026-10-${day},TEA,,1.00,`),
      '2026-10-04,CITY WATER, SERVICE,,0.9,',
      '2026-10-05,"From Ada for "rent, June"; Conf 7",,,5',
    ];
    expect(linesOf(await read(file, 'checking')).slice(3)).toEqual([
      '2026-10-04 -90 CITY WATER, SERVICE',
      '2026-10-05 500 From Ada for "rent, June"; Conf 7',
    ]);
  });

  test('a stray comma after one row moves no amount', async () => {
    const file = ['Date,Name,Kind,Debit,Credit', '2026-10-01,A,Shop,1,', '2026-10-02,B,Pay,,5,'];
    expect(linesOf(await read(file, 'checking'))).toEqual(['2026-10-01 -100 A', '2026-10-02 500 B']);
  });

  test('a long file without a header shows its balance as a short one does', async () => {
    const file = Array.from({ length: 500 }, (_, at) => `2026-10-01,Fare,-1.00,${999 - at}.00`);
    expect((await read(file, 'checking')).balance.amount).toBe(50000);
  });

  test("a long file's only credit is money in, wherever it stands", async () => {
    const purchases = Array(999).fill('2026-10-02,CORNER SHOP,41.20,');
    for (const at of [1, 502, 999]) {
      const rows = purchases.toSpliced(at, 0, '2026-10-02,THANK YOU,,-1041.20');
      const statement = await read(['Date,Description,Debit,Credit', ...rows], 'credit');
      expect(linesOf(statement)).toContain('2026-10-02 104120 THANK YOU');
    }
  });

  test('a balance on the first row alone does not make the others pending', async () => {
    const later = ['02', '03', '04'].map((day) => `2026-10-${day},B,-1,`);
    expect(
      (await read(['Date,Name,Amount,Balance', '2026-10-01,A,-1,9', ...later], 'checking')).rows,
    ).toHaveLength(4);
  });

  test('what is left out is counted', async () => {
    const file = [
      'My account',
      '',
      'Date,Description,Amount,Status',
      '10/13/2026,TOTAL WINE,-5,Posted',
      '10/14/2026,Check,0.00,Posted',
      '10/15/2026,Hold,-1,Pending',
      ',Total,-6,',
    ];
    const statement = await read(file, 'checking');
    expect(linesOf(statement)).toEqual(['2026-10-13 -500 TOTAL WINE']);
    expect(statement.leftOut).toEqual({ titles: 1, blank: 1, totals: 1, zero: 1, pending: 1 });
  });

  test('a description that names nobody takes its memo or check number', async () => {
    const { rows } = await read([
      'Date,Description,Memo,Check Number,Amount',
      '2026-10-01,Withdrawal POS #12,CORNER SHOP,,-1',
      '2026-10-02,Check,,1042,-1',
      '2026-10-02,Deposit,Download from lakeside.example.,,1',
      '2026-10-03,OAK &amp; ANVIL,Ref 9,,-1',
      '2026-10-04,"Transfer for "rent"; Conf 7",,,-1',
      `2026-10-05,${'x'.repeat(139)}😀,,,-1`,
    ]);
    expect(rows.map((row) => row.description)).toEqual([
      'Withdrawal POS #12 CORNER SHOP',
      'Check 1042',
      'Deposit',
      'OAK & ANVIL',
      'Transfer for "rent"; Conf 7',
      'x'.repeat(139),
    ]);
  });

  test.each([
    ['newest first', ['10/19/2026,Fare,-5,90', '10/19/2026,Fare,-5,95']],
    ['oldest first', ['10/19/2026,Fare,-5,95', '10/19/2026,Fare,-5,90']],
    [
      'newest day first, and its rows oldest first',
      ['10/19/2026,A,-3,97', '10/19/2026,B,-7,90', '10/18/2026,C,-1,100'],
    ],
  ])('the balance is the one that ends the last day: %s', async (_name, rows) => {
    expect((await read(['Date,Description,Amount,Balance', ...rows], 'checking')).balance.amount).toBe(9000);
  });
});

describe('questions', () => {
  const card = [
    'Date,Description,Card Member,Account #,Amount',
    '10/19/2026,THANK YOU,A,-61001,-1041.20',
    '10/02/2026,CORNER SHOP,B,-62019,41.20',
  ];

  test("a card with one amount column is asked about the user's own row", async () => {
    const { questions } = await read(card, 'credit');
    expect(questions).toMatchObject([
      { choice: 'purchasesArePositive', message: expect.stringContaining('“CORNER SHOP” for $41.20') },
    ]);
    const moneyOut = { purchasesArePositive: questions[0].options[0].value };
    expect(linesOf(await read(card, 'credit', moneyOut))).toEqual(EXPECTED);
  });

  test.each([
    [
      'Trans. Date,Post Date,Description,Amount,Category',
      '10/01/2026,10/02/2026,"CORNER SHOP",41.20,"Supermarkets"',
      '10/19/2026,10/19/2026,"THANK YOU",-1041.20,"Payments and Credits"',
    ],
    [
      'Posted Date,Reference Number,Payee,Address,Amount',
      '10/19/2026,29183204320101900012345,"THANK YOU","",1041.20',
      '10/02/2026,24692166275100012345678,"CORNER SHOP","SALEM   OR ",-41.20',
    ],
    [
      'Date,Description,Amount,Extended Details,Address,City/State,Zip Code,Reference',
      "10/19/2026,THANK YOU,-1041.20,THANK YOU,,,,'3202629'",
      `10/02/2026,CORNER SHOP,41.20,"GROCERY\nCORNER",1 MAIN ST,"SALEM\nOR",46301,'3202627'`,
    ],
    ['"10/19/2026","1041.20","*","","THANK YOU"', '"10/02/2026","-41.20","*","","CORNER SHOP"', ''],
  ])('one answer settles %s', async (...file) => {
    const { questions } = await read(file, 'credit');
    const isPurchase = questions[0].message.includes('CORNER SHOP');
    const purchasesArePositive = questions[0].options[isPurchase ? 0 : 1].value;
    const statement = await read(file, 'credit', { purchasesArePositive });
    expect([linesOf(statement), asked(statement)]).toEqual([EXPECTED, []]);
  });

  test('so is a new account whose rows show a card, as it will be once it is added', async () => {
    const file = csvOf([
      ['2026-10-02', '-5', 'A'],
      ['2026-10-03', '-6', 'B'],
      ['2026-10-19', '11', 'ONLINE PAYMENT THANK YOU'],
    ]);
    const statement = await read(file);
    expect([statement.account.type, asked(statement)]).toEqual(['credit', ['purchasesArePositive']]);
  });

  test('so is a file with no negative amount, unless its balance shows the way', async () => {
    expect(asked(await read(csvOf([['2026-10-02', '5', 'A']]), 'checking'))).toEqual([
      'purchasesArePositive',
    ]);
    const falling = await read(
      ['Date,Name,Amount,Balance', '2026-10-02,A,5,95', '2026-10-03,B,6,89'],
      'checking',
    );
    expect([asked(falling), falling.rows[0].amount]).toEqual([[], -500]);
  });

  test('the day order is asked only if both fit and differ', async () => {
    const on = (day, choices?) => read(csvOf([[day, '-5', 'Tea']]), 'checking', choices);
    expect((await on('03/04/2026')).questions).toMatchObject([
      { choice: 'dateOrder', options: [{ label: 'March 4, 2026' }, { label: 'April 3, 2026' }] },
    ]);
    expect((await on('03/04/2026', { dateOrder: 'dmy' })).rows[0].day).toBe('2026-04-03');
    expect(asked(await on('04/04/2026'))).toEqual([]);
    expect((await on('13/04/2026', { dateOrder: 'mdy' })).rows[0].day).toBe('2026-04-13');
  });

  test('without a header, a last column that few rows fill can be chosen', async () => {
    const file = ['2026-10-01,KIOSK,1.00,', '2026-10-02,CORNER SHOP,41.20,', '2026-10-19,THANK YOU,,1041.20'];
    expect(asked(await read(file, 'checking'))).toEqual(['columns']);
    const columns = { date: 0, description: 1, debit: 2, credit: 3 };
    expect(linesOf(await read(file, 'checking', { columns })).slice(1)).toEqual(EXPECTED);
  });

  test('columns that cannot be told are chosen by position', async () => {
    const file = ['2026-10-02,41.20,,CORNER SHOP', '2026-10-19,,1041.20,THANK YOU'];
    expect(asked(await read(file, 'checking'))).toEqual(['columns']);
    expect(asked(await read(file.slice(1), 'checking', { purchasesArePositive: true }))).toEqual(['columns']);
    const columns = { date: 0, debit: 1, credit: 2, description: 3 };
    expect(linesOf(await read(file, 'checking', { columns, purchasesArePositive: true }))).toEqual(EXPECTED);
  });

  test.each([
    ['CSV', 'Date,Account,Description,Amount\n2026-10-02,900001111,A,-1\n2026-10-02,900002222,B,-2'],
    [
      'OFX',
      ofxFile(
        ofxAccount([['2026-10-02', '-1', 'A', '7']], { id: '900001111' }),
        ofxAccount([['2026-10-02', '-2', 'B', '7']], { id: '900002222' }),
      ),
    ],
  ])('one of several accounts is chosen in %s, and remembered without its number', async (_name, file) => {
    expect(asked(await read(file, 'checking'))).toEqual(['sourceAccount']);
    const { choices } = await read(file, 'checking', { sourceAccount: '900002222' });
    expect(choices.sourceAccount).toBe('•••• 2222');
    expect(linesOf(await read(file, 'checking', choices))).toEqual(['2026-10-02 -200 B']);
  });
});

describe('a bad file says what is wrong, and where', () => {
  const withRow = (row) => `Date,Description,Amount\n10/13/2026,Tea,-1.00\n\n${row}\n10/15/2026,Tea,-1.00`;
  const failure =
    '<OFX><SONRS><STATUS><CODE>15500<SEVERITY>ERROR<MESSAGE>Wrong password</STATUS></SONRS></OFX>';

  test.each([
    [/^import_unreadable: This is a PDF.*OFX, QFX or CSV/, '%PDF-1.7\n'],
    [/spreadsheet.*OFX, QFX or CSV/, 'PK\x03\x04'],
    [/empty.*OFX, QFX or CSV/, ''],
    [/error message.*Wrong password.*OFX, QFX or CSV/, failure],
    [/a date and an amount/, 'Dear customer,\nthank you'],
    [/header and no transactions/, 'Date,Description,Amount\n'],
    [/Line 4: “02\/30\/2026” is not a date/, withRow('02/30/2026,Tea,-1.00')],
    [/Line 4: “Tea” has no date/, withRow(',Tea,-1.00')],
    [/Line 4: “#REF!” is not an amount/, withRow('10/14/2026,Tea,#REF!')],
    [/Line 4: “Tea” has no amount/, withRow('10/14/2026,Tea,')],
    [/Line 4: “041.20” lies beyond/, withRow('10/14/2026,Rent,-1,041.20')],
    [/Line 4: a quotation mark/, withRow('10/14/2026,"Tea,-1.00')],
    [/Line 4: .*not UTF-8/, Buffer.from(withRow('10/14/2026,Café,-1.00'), 'latin1')],
    [/Line 1: “1O\/13\/2026” is not a date/, '1O/13/2026,-1.00,Tea\n10/14/2026,-1.00,Tea'],
    [/Line 3: “B” changes the balance/, 'Date,Name,Amount,Balance\n2026-10-01,A,-1,9\n2026-10-02,B,,5'],
    [
      /Line 4: nothing shows whether “C”/,
      'Date,Name,Type,Amount\n2026-10-01,A,Sale,1\n2026-10-02,B,Refund,1\n2026-10-03,C,Other,1',
    ],
    [/Line 10: “ten” is not an amount/, ofxOf([['2026-10-02', 'ten', 'Tea']])],
    [/stops before its end/, ofxOf([['2026-10-02', '-1', 'Tea']]).slice(0, -60)],
    [/^import_currency: .*CAD/, ofxOf([], { currency: 'CAD' })],
    [/^import_currency: .*€/, withRow('10/14/2026,Tea,-€1.00')],
    [/^import_currency: .*GBP/, 'Date,Name,Amount (GBP)\n2026-10-01,A,-1'],
    [/^import_currency: .*EUR/, 'Date,Name,Amount,Currency\n2026-10-01,A,-1,EUR'],
    [/at most 100,000 rows/, `Date,Name,Amount\n${'2026-10-01,A,-1\n'.repeat(100_001)}`],
  ])('%s', async (message, file) => {
    expect(await refusalOf(file)).toMatch(message);
  });
});
