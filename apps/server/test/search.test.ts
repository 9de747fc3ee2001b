import { merchantKey } from '@bank/contract/merchants';
import { foldForSearch } from '@bank/contract/search';
import { tagKey } from '@bank/contract/tags';
import { nameKey, tidy } from '@bank/contract/text';
import { summarize } from '@bank/contract/totals';
import { transactionMatcher } from '@bank/contract/transactions';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { useBank } from './support/bank';

const bank = useBank();
const SEED = 20_260_611;

const queryString = (filter) =>
  new URLSearchParams(
    Object.entries(filter).flatMap(([name, value]) => [value ?? []].flat().map((one) => [name, String(one)])),
  );

async function everyPage(user, filter) {
  const rows = [];
  let cursor;
  do {
    const { status, body } = await user.get(`/transactions?${queryString({ ...filter, cursor })}`);
    expect(status, JSON.stringify(body)).toBe(200);
    rows.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return rows;
}

const found = async (user, q, more = {}) =>
  (await everyPage(user, { q, ...more })).map((row) => row.description);

async function customerWith(...descriptions) {
  const user = await bank.customer({ checking: '0' });
  const rows = [];
  for (const description of descriptions) rows.push(await bank.post(user.checking, '-4.35', description));
  return { user, rows };
}

const addPhotoRow = (transactionId) =>
  bank.sql(
    `with paths as (insert into loose_files select gen_random_uuid(), now() + interval '1 hour'
       from generate_series(1, 2) returning path)
     insert into attachments (transaction_id, kind, storage_path, thumbnail_path)
     select $1, 'receipt', min(path), max(path) from paths`,
    transactionId,
  );

describe('search', () => {
  test('ignores case, accents and curly quotes beyond ASCII', async () => {
    const { user } = await customerWith('ÉCOLE NORD', 'Nonna’s Straße', 'Other');
    for (const q of ['école', 'ecole', 'NORD cole']) expect(await found(user, q)).toEqual(['ÉCOLE NORD']);
    expect(await found(user, "nonna's strasse")).toEqual(['Nonna’s Straße']);
  });

  test('finds a name whichever marks the person or the bank dropped, and nothing else', async () => {
    const spellings = {
      "Nonna's": ['nonnas', 'NONNA’S', 'nonna`s'],
      MACYS: ["macy's", 'macy´s'],
      'TRADER JOE S #552': ["trader joe's", 'trader joes', 'traderjoes', 'traderjo'],
      'AMZN Mktp US*7Q2LM41': ['amazon', 'amazon.com', 'amzn'],
      'WHOLEFDS PDX 10148': ['whole foods'],
      "MCDONALD'S F1": ['mc donalds'],
      'WAL-MART': ['walmart', 'wal mart', 'walm', 'wal–mart'],
      'ATT*BILL': ['at&t', 'a.t.t.', 'att bill', 'at&t*bill'],
      'Oak & Anvil': ['oak and anvil', 'oak&anvil', 'oak + anvil'],
      'BARNES AND NOBLE': ['barnes & noble'],
      'CHICK FIL A': ['chick-fil-a', 'chickfila'],
      'O REILLY': ["o'reilly", 'oreilly'],
      '7 ELEVEN': ['7-eleven', '7eleven'],
      'T.J.MAXX': ['tjmaxx', 'tj maxx'],
      'H & M': ['h&m'],
      Greenleaf: ['greenleaf.', '(greenleaf)', 'greenleaf?!', 'green\u00adleaf'],
      'Seabright Inn': ['seabright, inn', 'inn,seabright'],
      'Corner Pantry': ['"corner pantry"', '“corner pantry”', '#travel'],
    };
    const { user, rows } = await customerWith('STORE NTH 4', 'SEATTLE RICHMOND', ...Object.keys(spellings));
    await user.post(`/transactions/${rows.at(-1).id}/tags`, { name: 'Travel' });
    for (const [description, queries] of Object.entries(spellings)) {
      for (const q of queries) expect(await found(user, q), q).toEqual([description]);
    }
    expect(await found(user, 'rent')).toEqual([]);
  });

  test('finds an amount from its first digits, and by a range that includes both ends', async () => {
    const user = await bank.customer({ checking: '0' });
    const amounts = {
      'Ref 18437': '-184.00',
      Near: '-85.00',
      'Seabright 2469216520': '-1.00',
      Fuel: '-84.37',
      Seabright: '-216.47',
      Refund: '216.00',
    };
    for (const [description, amount] of Object.entries(amounts))
      await bank.post(user.checking, amount, description);
    for (const q of ['84', '$84', '84.', '84.3', '84,37', '-84.37', '(84.37)', '$ 84', '84 dollars'])
      expect(await found(user, q), q).toEqual(['Fuel']);
    for (const q of ['84.30', '84.00', '8']) expect(await found(user, q), q).toEqual([]);
    expect(await found(user, 'seabright 216')).toEqual(['Seabright']);
    expect(await found(user, '', { minAmount: '85', maxAmount: '216' })).toEqual([
      'Refund',
      'Near',
      'Ref 18437',
    ]);
    expect((await user.get('/transactions?minAmount=-85')).body).toMatchObject({ field: 'minAmount' });
  });

  test('takes no character as a wildcard', async () => {
    const { user } = await customerWith('50% off', '500 off', 'a_b', 'axb', 'c\\d');
    expect(await found(user, '50%')).toEqual(['50% off']);
    expect(await found(user, 'a_b')).toEqual(['a_b']);
    expect(await found(user, '\\')).toEqual(['c\\d']);
  });

  test('gives a row once when two of its tags match', async () => {
    const { user, rows } = await customerWith('Trip shop');
    for (const name of ['Trip 2025', 'Road trip'])
      await user.post(`/transactions/${rows[0].id}/tags`, { name });
    expect(await found(user, 'trip')).toEqual(['Trip shop']);
  });

  test("never finds another customer's rows, by word or by tag id", async () => {
    const { user, rows } = await customerWith('Secret clinic');
    const { tags } = (await user.post(`/transactions/${rows[0].id}/tags`, { name: 'Private' })).body;
    await addPhotoRow(rows[0].id);
    const { user: other } = await customerWith('Bakery');
    for (const filter of [{ q: 'clinic' }, { q: 'private' }, { tagId: tags[0].id }, { hasPhoto: true }]) {
      expect(await everyPage(other, filter)).toEqual([]);
      expect(
        (await other.get(`/accounts/${user.checking.id}/transactions?${queryString(filter)}`)).status,
      ).toBe(404);
    }
  });

  test('a pending row keeps its tag, note and photo when it posts with another amount, day and name', async () => {
    const user = await bank.customer({ checking: '0' });
    const { id } = await bank.post(user.checking, '-50.00', 'HOLD 17', '--pending', '--date', '2024-03-01');
    const { tags } = (await user.post(`/transactions/${id}/tags`, { name: 'Dining' })).body;
    await bank.sql("update transactions set note = 'With Ana' where id = $1", id);
    await addPhotoRow(id);
    await bank.cli('settle', id, '--amount=-60.00', '--description', 'Saffron');
    await bank.sql("update transactions set posted_at = '2024-03-04' where id = $1", id);
    const row = { id, amount: '-60.00', status: 'posted', note: 'With Ana', tags, attachmentCount: 1 };
    for (const filter of [{ q: 'dining ana saffron 60' }, { tagId: tags[0].id }, { hasPhoto: true }]) {
      expect(await everyPage(user, { ...filter, from: '2024-03-02' })).toMatchObject([row]);
    }
    expect(await found(user, 'hold')).toEqual([]);
  });
});

test('rows and indexes can be rebuilt with an empty search path, as a restore does', async () => {
  const { user } = await customerWith('Rebuilt');
  await bank.sql("set local search_path = ''; reindex table public.transactions");
  expect(await found(user, 'built')).toEqual(['Rebuilt']);
});

const PIECES = [
  ...[
    'cafe',
    'Café',
    'CAFÉ',
    'e\u0301',
    'Straße',
    'STRASSE',
    'ΟΔΟΣ',
    'οδος',
    'İstanbul',
    'Łódź',
    'Ørsted',
    'ёж',
  ],
  ...[
    '東京',
    '한글',
    'が',
    '🙂',
    '👩‍👩‍👧',
    '50%',
    'a_b',
    '\\',
    '’s',
    "'s",
    '“',
    '"',
    '{',
    ',',
    'NULL',
    '#12',
    '4.35',
    '12',
  ],
  ...['a-b', 'a&b', 'A B', 'and', '&', '-', '.', '*', '(', '+', '[', '^', '$', '–', '\u00ad', '4.3', '1,250'],
  ...['AMZN ', 'amazon', 'SQ *', '125', '99991250', 'cafe.com'],
  ...['a', 'b', 'ab', ' ', ' ', ' ', '\u00a0', '\t', '\n'],
];
const phrase = fc
  .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 5 })
  .map((parts) => parts.join(''));
const someDay = fc.integer({ min: 10, max: 19 }).map((day) => `2024-05-${day}`);
const sometimes = (arbitrary) => fc.oneof({ weight: 4, arbitrary: fc.constant(undefined) }, arbitrary);

test('the server and the phone give the same rows, in the same order, and the same totals for any filter', async () => {
  const user = await bank.customer({ checking: '0', savings: '0' });
  const accountIds = [user.checking.id, user.savings.id];
  const tagIds = [];
  for (const name of ['Café', 'cafe 12', 'Straße', '東京 🙂', '50%', 'Zebra']) {
    tagIds.push((await user.post('/tags', { name })).body.id);
  }
  const entry = fc.record({
    account: fc.constantFrom(...accountIds),
    day: someDay,
    amount: fc.constantFrom('-4.35', '4.35', '-12.00', '-12.99', '-1250.00', '-0.50'),
    description: phrase,
    note: fc.option(phrase, { freq: 2 }),
    receipt: sometimes(phrase),
    tags: fc.subarray(tagIds, { maxLength: 2 }),
    photos: fc.constantFrom(0, 0, 0, 0, 1, 2),
    kind: fc.constantFrom('plain', 'plain', 'plain', 'plain', 'transfer', 'reversed'),
  });
  for (const { account, day, amount, description, note, receipt, tags, photos, kind } of fc.sample(entry, {
    seed: SEED,
    numRuns: 120,
  })) {
    const [{ id }] = await bank.sql(
      `insert into transactions (account_id, posted_at, amount, description, note, receipt_text, is_transfer)
       values ($1, $2, $3, $4, $5, $6, $7) returning id`,
      ...[account, day, amount, description, note, receipt, kind === 'transfer'],
    );
    if (kind === 'reversed') await bank.sql('update transactions set is_reversed = true where id = $1', id);
    await bank.sql('insert into transaction_tags select $1, unnest($2::uuid[])', id, tags);
    for (let photo = 0; photo < photos; photo++) await addPhotoRow(id);
  }
  const onThePhone = await everyPage(user, {});
  const word = fc.oneof(
    fc.constantFrom(...PIECES, '$1,250', '-0.5', 'zebra', 'missing'),
    fc
      .tuple(phrase, fc.nat(4), fc.nat(4))
      .map(([text, at, more]) => [...text].slice(at, at + 1 + more).join('')),
  );
  const filters = fc.record({
    q: fc.array(word, { maxLength: 3 }).map((words) => words.join(' ')),
    accountId: sometimes(fc.constantFrom(...accountIds)),
    tagId: sometimes(fc.subarray(tagIds, { maxLength: 2 })),
    untagged: sometimes(fc.boolean()),
    hasNote: sometimes(fc.boolean()),
    hasPhoto: sometimes(fc.boolean()),
    noPhoto: sometimes(fc.boolean()),
    spending: sometimes(fc.boolean()),
    minAmount: sometimes(fc.constantFrom('0', '4.35', '12')),
    maxAmount: sometimes(fc.constantFrom('4.35', '12', '2000')),
    merchant: sometimes(sometimes(fc.constantFrom(...onThePhone.map(({ merchant }) => merchant)))),
    from: sometimes(someDay),
    to: sometimes(someDay),
  });

  let answered = 0;
  const agree = async (filter, pages) => {
    const matches = onThePhone.filter(transactionMatcher(filter));
    const expected = matches.map(({ id }) => id);
    if (expected.length > 0) answered++;
    // Full pages come from reading the latest rows, and the last page from the indexes.
    const limit = Math.ceil((expected.length + 1) / pages);
    expect((await everyPage(user, { ...filter, limit })).map(({ id }) => id)).toEqual(expected);
    expect((await user.get(`/transactions/summary?${queryString(filter)}`)).body).toEqual(
      summarize(matches, filter),
    );
  };
  await fc.assert(fc.asyncProperty(filters, fc.integer({ min: 1, max: 3 }), agree), {
    seed: SEED,
    numRuns: 400,
  });
  expect(answered).toBeGreaterThan(100);
}, 120_000);

describe.each([
  ['search_fold', foldForSearch, (text) => text],
  ['name_key', nameKey, tidy],
  ['tag_key', tagKey, tidy],
  ['merchant_key', merchantKey, (text) => text],
])('%s', (name, twin, asStored) => {
  test('agrees with its JavaScript twin', async () => {
    const range = (first, last) =>
      Array.from({ length: last - first + 1 }, (_, n) => String.fromCodePoint(first + n));
    // Blocks that Unicode filled long ago, so the versions of it in Node and PostgreSQL make no difference.
    const characters = [
      ...[
        range(0x1, 0x52f),
        range(0x5d0, 0x5ea),
        range(0x621, 0x652),
        range(0x900, 0x97f),
        range(0x1e00, 0x2064),
      ],
      ...[range(0x2100, 0x218b), range(0x3041, 0x30ff), range(0xfb00, 0xfb06), range(0xff01, 0xff9f)],
    ]
      .flat()
      // Unicode 17 stopped counting these as lowercase.
      .filter((character) => !'ʕˤ'.includes(character));
    const unit = fc.oneof(
      fc.constantFrom(...characters),
      fc.constantFrom(...PIECES, 'Σ', '*', '\u200d', '\ufe0f'),
    );
    const texts = [...characters, ...fc.sample(fc.string({ unit }), { seed: SEED, numRuns: 3000 })].map(
      asStored,
    );
    const rows = await bank.sql(`select text, ${name}(text) as answer from unnest($1::text[]) text`, texts);
    expect(rows.filter(({ text, answer }) => answer !== twin(text)).slice(0, 5)).toEqual([]);
  });
});
