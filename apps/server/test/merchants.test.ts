import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useBank } from './support/bank';

const bank = useBank();

async function customer() {
  const user = await bank.customer({ checking: '0', savings: '0' });
  return {
    ...user,
    spend: (description, amount = '-5.00', ...flags) =>
      bank.post(user.checking, amount, description, ...flags),
    tag: async (name) => (await user.post('/tags', { name })).body,
    tagsOn: (...rows) =>
      Promise.all(
        rows.map(async ({ id }) =>
          (await user.get(`/transactions/${id}`)).body.tags.map(({ name }) => name).join(),
        ),
      ),
    rules: async () => (await user.get('/tag-rules')).body.items,
    untagged: async (query = '') => (await user.get(`/merchants/untagged?${query}`)).body.items,
  };
}

test('a merchant is the description without what banks and processors add, in ordinary case', async () => {
  const merchants = {
    'POS 4411 BLUE BOTTLE COFFEE': 'Blue Bottle Coffee',
    'SQ *BISTRO 0042': 'Bistro',
    'LAKESIDE CU 5521': 'Lakeside CU',
    'POS DEBIT 03/12 TST* SAFFRON BAR - DALLAS TX': 'Saffron Bar',
    'PURCHASE AUTHORIZED ON 01/05 LANTERN BOOKS SAN JOSE CA S385005512 CARD 4821': 'Lantern Books',
    'Recurring Card Purchase 01/19 Fiberline Salt Lake City UT Card 4821': 'Fiberline',
    'CHECKCARD 0312 NORTHWAY FUEL 57444 AUSTIN TX': 'Northway Fuel',
    'Debit Card Purchase - CORNER PANTRY #331': 'Corner Pantry',
    'PARCELHOUSE.COM*2K4TT1 PARCEL.COM/BILL WA': 'Parcelhouse',
    'WWW.SUMMIT.COM 800-555-0142': 'Summit',
    'BRIGHTWORK PAYROLL PPD ID: 1234567890': 'Brightwork Payroll',
    'ACH DEBIT CITY POWER DES:BILL ID:7XB2 INDN:A CUSTOMER': 'City Power',
    'Orig CO Name:City Power Orig ID:4410 Desc Date:260105': 'City Power',
    'GREENLEAF PHARMACY       PORTLAND     ME': 'Greenleaf Pharmacy',
    'METRO-550021903293': 'Metro',
    'TRADER JOE S #236': "Trader Joe's",
    "NONNA'S KITCHEN F1234": "Nonna's Kitchen",
    'CVS/PHARMACY #01234': 'CVS',
    'AMZN Mktp US*7Q2LM41 Amzn.com/bill WA': 'Amazon',
    'AMAZON MKTPLACE PMTS AMZN.COM/BILLWA': 'Amazon',
    'AMAZON WEB SERVICES AWS.AMAZON.CO WA': 'Amazon Web Services',
    'AMAZON.COM SERVI PAYROLL PPD ID: 1234567890': 'Amazon Payroll',
    'WM SUPERCENTER #88': 'Walmart',
    'SHELL BEACH CAFE 03/20 PURCHASE PISMO BEACH CA': 'Shell Beach Cafe',
    'MCNALLY BOOKS, INC. MOUNTAIN VIEW CA': 'McNally Books',
    'CHECKCARD 0312 ALPINE DELI GOLDEN CO 24000000000000000000001': 'Alpine Deli',
    'POS Debit- Debit Card 4821 02-11-26 Corner Pantry Fairfax VA': 'Corner Pantry',
    'PAYPAL DES:INST XFER ID:ZIPWAY INDN:A CUSTOMER CO ID:PAYPAL': 'Zipway',
    'VENMO *ADA LANE': 'Venmo Ada Lane',
    'Zipway Rides*VF6246 888-555-0142 WA': 'Zipway Rides',
    'CORNER PANTRY#1234': 'Corner Pantry',
    'SKYLARK AIR0012345678 FORT WORTH TX': 'Skylark Air',
    'CHECK 1041': 'Check 1041',
    'AT&T *PAYMENT': 'AT&T',
    'CAFÉ ÉMILE': 'Café Émile',
    'UBER   *EATS PENDING': 'Uber Eats',
    'UBER *TRIP HELP.UBER.COM CA': 'Uber',
    '7-ELEVEN 12345 DALLAS TX': '7-Eleven',
    '24 HOUR FITNESS DENVER CO': '24 Hour Fitness',
    'HARBOR PIZZA CO': 'Harbor Pizza Co',
    'VISA DDA PUR AP 401100 LANTERN BOOKS 550 SALEM * OR': 'Lantern Books',
    'Withdrawal DEBIT CARD/SQ *BISTRO Salem OR Date 10/31/26 24000000000000000000001': 'Bistro',
    'Withdrawal POS #500000000001/POS CORNER PANTRY #331 SALEM OR Card 4821': 'Corner Pantry',
    'Withdrawal ACH CITY POWER/TYPE: BILL ID: 4410 CO: CITY POWER': 'City Power',
    'POINT OF SALE PURCHASE US OR SALEM, CORNER PANTRY #331': 'Corner Pantry',
    'VISA - 01/07 NORTHWAY FUEL SALEM OR 007001': 'Northway Fuel',
    'CORNER PANTRY VIRGINIA BEACVA': 'Corner Pantry',
    'BISTRO MechanicsburgPA': 'Bistro',
    'SQ *BISTRO Golden CO': 'Bistro',
    'LANTERN BOOKS CHANDLER, AZ, USA': 'Lantern Books',
    'SP ZIPWAY HTTPSZIPWAYRINY': 'Zipway',
    'Zelle payment to Ada Lane for "Rent, June"; Conf# a1b2c3': 'Zelle payment to Ada Lane',
    'Summit Card PYMT Apr 15 600000000000001': 'Summit Card PYMT',
    'HARBOR TRADING COMPANY': 'Harbor Trading Company',
    'THE CORNER WINE BAR': 'The Corner Wine Bar',
    'Reversal: SQ *BISTRO 0042': 'Bistro',
  };
  const unchanged = [
    'Mobile deposit',
    'Post Office',
    'Debit card fee',
    'Studio 54',
    'eBay',
    '#1234 5678',
    '東京',
  ];
  const typed = [
    'Rent for March 2026',
    '2026 taxes',
    'Purchase of a desk',
    'Invoice 1042 Acme',
    'Starbucks with Ana',
  ];
  const expected = {
    ...merchants,
    ...Object.fromEntries([...unchanged, ...typed].map((text) => [text, text])),
  };
  const me = await customer();
  await bank.sql(
    'insert into transactions (account_id, amount, description) select $1, -1, unnest($2::text[])',
    me.checking.id,
    Object.keys(expected),
  );
  const { items } = (await me.get('/transactions?limit=200')).body;
  expect(Object.fromEntries(items.map((row) => [row.description, row.merchant]))).toEqual(expected);
});

describe('a rule', () => {
  test('for a merchant shows its rows, tags only those, and can be undone and made again', async () => {
    const me = await customer();
    const rows = [];
    for (const text of [
      'POS 4411 BLUE BOTTLE COFFEE',
      'SQ *BLUE-BOTTLE COFFEE 0042',
      'Mobile deposit',
      'Blue Bottle Coffee Supply',
    ])
      rows.push(await me.spend(text));
    const rule = { contains: 'Blue Bottle Coffee', byMerchant: true, tagId: (await me.tag('Dining')).id };
    expect((await me.get(`/tag-rules/preview?${new URLSearchParams(rule)}`)).body).toMatchObject({
      count: 2,
      latest: [{ id: rows[1].id }, { id: rows[0].id }],
    });

    const { change } = (await me.post('/tag-rules', { ...rule, applyToPast: true })).body;
    expect(await me.tagsOn(...rows)).toEqual(['Dining', 'Dining', '', '']);
    await me.post(`/undo/${change.undoId}`);
    expect([await me.tagsOn(...rows), await me.rules()]).toEqual([['', '', '', ''], []]);

    expect((await me.post('/tag-rules', { ...rule, applyToPast: true })).body.change.changed).toBe(2);
    const later = [
      await me.spend('TST* BLUE BOTTLE COFFEE OAKLAND CA'),
      await me.spend('Blue Bottle Coffee Supply'),
    ];
    expect(await me.tagsOn(...later)).toEqual(['Dining', '']);
  });

  test('leaves off a tag that was removed, and tags no reversal', async () => {
    const me = await customer();
    const tagId = (await me.tag('Fuel')).id;
    const rule = (await me.post('/tag-rules', { contains: 'Northway', tagId })).body;
    const [kept, removed] = [await me.spend('Northway Fuel'), await me.spend('Northway Fuel')];
    await me.delete(`/transactions/${removed.id}/tags/${tagId}`);
    await bank.sql('update transactions set is_reversed = true where id = $1', removed.id);
    const [reversal] = await bank.sql('select id from transactions where reversal_of = $1', removed.id);

    const preview = await me.get(`/tag-rules/preview?contains=Northway&tagId=${tagId}`);
    expect(preview.body).toMatchObject({ count: 2, withoutTag: 0 });
    await me.patch(`/tag-rules/${rule.id}`, { applyToPast: true });
    expect(await me.tagsOn(kept, removed, reversal)).toEqual(['Fuel', '', '']);
  });

  test('tags a manual row once its spelling is corrected, and the row can still be deleted', async () => {
    const me = await customer();
    await me.post('/tag-rules', { contains: 'Northway', tagId: (await me.tag('Fuel')).id });
    const outside = { institutionName: 'Lakeside', nickname: 'Card', type: 'savings', last4: '2290' };
    const account = (await me.post('/accounts', { ...outside, currentBalance: '100' })).body;
    const typed = { postedAt: '2026-01-05', amount: '-30', description: 'Nortway Fuel' };
    const { id } = (await me.post(`/accounts/${account.id}/transactions`, typed)).body;
    const corrected = await me.patch(`/transactions/${id}`, { description: 'Northway Fuel' });
    expect(corrected.body.tags).toMatchObject([{ name: 'Fuel' }]);
    expect((await me.delete(`/transactions/${id}`)).status).toBe(204);
  });
});

describe('untagged spending', () => {
  test('is grouped by merchant, largest first, with the tag used there before or one that the name points to', async () => {
    const me = await customer();
    await me.tag('restaurants');
    const tagged = await me.spend('WAL-MART #1', '-900.00');
    await me.post(`/transactions/${tagged.id}/tags`, { name: 'Supplies' });
    await me.spend('WAL-MART #2', '-10.00');
    await me.spend('POS 4411 WAL-MART', '-10.00');
    await me.spend('WALMART.COM 8009666546', '-10.50');
    await me.spend('SQ *BISTRO 0042', '-40.00');
    await me.spend('Zed', '-1.00');
    await me.spend('Payroll', '500.00');
    await me.spend('Long ago', '-99.00', '--date', '2020-01-01');
    expect(await me.untagged('from=2021-01-01')).toEqual([
      { merchant: 'Bistro', count: 1, spent: '40.00', suggestedTag: 'restaurants' },
      { merchant: 'Walmart', count: 3, spent: '30.50', suggestedTag: 'Supplies' },
      { merchant: 'Zed', count: 1, spent: '1.00', suggestedTag: null },
    ]);
  });

  test('of a merchant is tagged with its rule in one step, which Undo takes back and a late repeat leaves undone', async () => {
    const me = await customer();
    const rows = [
      await me.spend('SQ *BISTRO 0042'),
      await me.spend('BISTRO', '-5.00', '--date', '2020-01-01'),
    ];
    const request = { merchant: 'Bistro', tag: 'Dining', from: '2021-01-01', undoId: randomUUID() };
    expect((await me.post('/merchants/tag', request)).body.changed).toBe(1);
    expect(await me.tagsOn(...rows)).toEqual(['Dining', '']);
    expect(await me.rules()).toMatchObject([
      { contains: 'Bistro', byMerchant: true, tag: { name: 'Dining' } },
    ]);

    await me.post(`/undo/${request.undoId}`);
    await me.post('/merchants/tag', request);
    expect([await me.tagsOn(...rows), await me.rules()]).toEqual([['', ''], []]);
  });

  test('of a split purchase is its rest, which is all that the tag then takes', async () => {
    const me = await customer();
    const { id } = await me.spend('Bistro', '-50.00');
    await me.post(`/transactions/${id}/tags`, { name: 'Work', amount: '30.00' });
    expect(await me.untagged()).toMatchObject([{ count: 1, spent: '20.00', suggestedTag: 'Dining' }]);
    await me.post('/merchants/tag', { merchant: 'Bistro', tag: 'Dining' });
    expect((await me.get(`/transactions/${id}`)).body.tags).toMatchObject([
      { amount: '20.00' },
      { amount: '30.00' },
    ]);
    expect(await me.untagged()).toEqual([]);
  });

  test('keeps a rule from before when its tagging is undone', async () => {
    const me = await customer();
    await me.spend('Bistro');
    await me.post('/tag-rules', { contains: 'bistro', tagId: (await me.tag('Dining')).id });
    const { undoId } = (await me.post('/merchants/tag', { merchant: 'Bistro', tag: 'Dining' })).body;
    await me.post(`/undo/${undoId}`);
    expect(await me.rules()).toMatchObject([{ contains: 'bistro' }]);
  });
});

test('merging two tags keeps the broader of their rules for the same words', async () => {
  const me = await customer();
  const [rides, transport] = [await me.tag('Rides'), await me.tag('Transport')];
  await me.post('/tag-rules', { contains: 'uber', tagId: rides.id });
  await me.post('/tag-rules', { contains: 'Uber', tagId: transport.id, byMerchant: true });
  await me.post(`/tags/${rides.id}/merge`, { intoTagId: transport.id });
  expect(await me.tagsOn(await me.spend('UBER *EATS 8005928996'))).toEqual(['Transport']);
});
