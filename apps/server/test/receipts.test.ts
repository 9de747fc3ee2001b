import { randomUUID } from 'node:crypto';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { drawReceipt } from '../src/sandbox/receipts/draw-receipt';
import { useBank } from './support/bank';
import { form } from './support/http';
import { pdfOf, slips } from './support/slips';

const bank = useBank();

const DAY = '2026-03-14';
const SHOP = 'POS 4411 OAK & ANVIL HARDWARE #12';
const hardware = slips.store({ merchant: 'Oak & Anvil Hardware', day: DAY, total: 8437 });
const blank = await sharp({ create: { width: 40, height: 20, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

/** The reader yields to all other work, so on a busy machine it takes long. */
const READING = { timeout: 180_000 };
const allRead = () =>
  expect
    .poll(() => bank.sql('select from unread_files'), READING)
    .toEqual([])
    .then(bank.jobsDone);

async function shopper() {
  const user = await bank.customer({ checking: '900.00' });
  const receipt = async (id) => (await allRead().then(() => user.get(`/receipts/${id}`))).body;
  const add = async (file) => (await user.post('/receipts', form({ file }))).body.id;
  return {
    ...user,
    receipt,
    add,
    /** A receipt as the reader leaves it, for tests that are not about reading. */
    async addRead(lines) {
      const id = await add(blank);
      await bank.jobsDone();
      await bank.sql('update receipts set text = $2, days = $3 where id = $1', id, lines.join('\n'), [DAY]);
      return id;
    },
    async charge(amount = '-84.37', description = SHOP, { account = user.checking, status = 'posted' } = {}) {
      const insert = `insert into transactions (account_id, posted_at, amount, description, status)
        values ($1, $2, $3, $4, $5) returning id`;
      return (await bank.sql(insert, account.id, DAY, amount, description, status))[0].id;
    },
    attach: (row, file, kind = 'receipt') =>
      user.post(`/transactions/${row}/attachments`, form({ file, kind })),
    file: (id, transactionId) => user.patch(`/receipts/${id}`, { transactionId }),
    attachments: async (row) => (await user.get(`/transactions/${row}`)).body.attachments,
    search: async (q) => (await allRead().then(() => user.get(`/transactions?q=${q}`))).body.items,
  };
}

describe('reading', READING, () => {
  test('a tilted photo that lies on its side is read, and filed on its charge', async () => {
    const user = await shopper();
    const row = await user.charge();
    await user.charge('-84.37', 'Northway Fuel');
    const file = await sharp(await drawReceipt(hardware, 6))
      .rotate(90)
      .toBuffer();
    const { status, body } = await user.post('/receipts', form({ file }));
    expect([status, body.state]).toEqual([201, 'reading']);
    expect(await user.receipt(body.id)).toMatchObject({
      state: 'filed',
      merchant: expect.stringMatching(/oak & anvil/i),
      date: DAY,
      total: '84.37',
      transactionId: row,
      filedBy: 'bank',
    });
    expect(await user.attachments(row)).toMatchObject([{ id: body.id, kind: 'receipt', filedBy: 'bank' }]);
  });

  test('a 1080×9000 screenshot stays readable to its last line', async () => {
    const user = await shopper();
    const input = await sharp(await drawReceipt(['Gift wrap 2.00', 'Cordless drill 79.00']))
      .resize(1080)
      .toBuffer();
    const page = sharp({ create: { width: 1080, height: 9000, channels: 3, background: 'white' } });
    const { body } = await user.attach(
      await user.charge(),
      await page
        .composite([{ input, gravity: 'south' }])
        .jpeg()
        .toBuffer(),
    );
    const sizeOf = async (query) =>
      sharp((await user.get(`/attachments/${body.id}/file${query}`)).bytes).metadata();
    expect(await sizeOf('')).toMatchObject({ width: 720, height: 6000 });
    expect(await sizeOf('?size=thumb')).toMatchObject({ width: 180, height: 400 });
    expect(await user.search('drill')).toMatchObject([
      { receiptText: expect.stringMatching(/drill ?79\.00$/i) },
    ]);
  });

  test('a PDF is read by its own text and its scanned pages, waits, and is filed when its charge comes', async () => {
    const user = await shopper();
    const id = await user.add(await pdfOf([hardware.slice(0, -2), await drawReceipt(['03/14/26 14:32'])]));
    expect(await user.receipt(id)).toMatchObject({
      state: 'waiting',
      merchant: 'OAK & ANVIL HARDWARE',
      date: DAY,
      total: '84.37',
      candidates: [],
      pageCount: 2,
    });
    const row = await user.charge();
    expect(await user.receipt(id)).toMatchObject({ state: 'filed', transactionId: row });
  });

  test('one that cannot be read is kept, and can be filed by hand', async () => {
    const user = await shopper();
    const [id, row] = [await user.add(blank), await user.charge()];
    expect(await user.receipt(id)).toMatchObject({
      state: 'waiting',
      merchant: null,
      date: null,
      total: null,
    });
    expect((await user.get(`/receipts/${id}/file`)).status).toBe(200);
    expect((await user.file(id, row)).body).toMatchObject({
      state: 'filed',
      transactionId: row,
      filedBy: 'user',
    });
  });

  test("customers take turns, and a killed server's file is read by the next", async () => {
    const [busy, other] = [await shopper(), await shopper()];
    await bank.sql("alter table unread_files alter due_at set default now() + interval '1 hour'");
    const ids = [await busy.add(blank), await busy.add(blank), await busy.add(blank), await other.add(blank)];
    const queue = await bank.sql('select id from unread_files order by round, seq');
    expect(queue.map(({ id }) => ids.indexOf(id))).toEqual([0, 3, 1, 2]);
    await bank.sql('alter table unread_files alter due_at set default now()');
    await bank.restart(() => bank.sql("update unread_files set due_at = now() + interval '2 seconds'"));
    await expect
      .poll(() => bank.sql("select from receipts where state = 'reading'"), { timeout: 30_000 })
      .toEqual([]);
  });
});

describe('filing', () => {
  test('of two equal charges at one merchant on one day, the user chooses, and may change their mind', async () => {
    const user = await shopper();
    const rows = [await user.charge(), await user.charge()];
    const id = await user.addRead(hardware);
    await user.charge('-3.00', 'Metro Transit Fare');
    expect(await user.receipt(id)).toMatchObject({ state: 'waiting', candidates: rows });

    await Promise.all([user.file(id, rows[1]), user.file(id, rows[1])]);
    await user.file(id, rows[0]);
    expect(await Promise.all(rows.map(user.attachments))).toMatchObject([[{ id }], []]);
    await user.file(id, null);
    expect(await user.receipt(id)).toMatchObject({ state: 'waiting', transactionId: null, candidates: rows });
  });

  test('one that was taken back is never refiled there, but takes the next charge that fits', async () => {
    const user = await shopper();
    const [id, row] = [await user.addRead(hardware), await user.charge()];
    expect((await user.receipt(id)).transactionId).toBe(row);
    await user.file(id, null);
    await user.charge('-3.00', 'Metro Transit Fare');
    expect((await user.receipt(id)).state).toBe('waiting');
    expect((await user.get(`/receipts/${id}/file`)).status).toBe(200);
    const next = await user.charge();
    expect((await user.receipt(id)).transactionId).toBe(next);
  });

  test('a hold is filed on once it posts at the total, and a voided one is not offered', async () => {
    const user = await shopper();
    const id = await user.addRead(hardware);
    const [hold, voided] = [
      await user.charge('-1.00', SHOP, { status: 'pending' }),
      await user.charge('-2.00', SHOP, { status: 'pending' }),
    ];
    await bank.cli('settle', voided, '--void');
    expect(await user.receipt(id)).toMatchObject({ state: 'waiting', candidates: [hold] });
    await bank.sql("update transactions set amount = -84.37, status = 'posted' where id = $1", hold);
    expect((await user.receipt(id)).transactionId).toBe(hold);
  });

  test('one that the bank filed follows its charge when that is voided and sent anew, and phones hear of it', async () => {
    const user = await shopper();
    const [id, hold] = [
      await user.addRead(hardware),
      await user.charge('-84.37', SHOP, { status: 'pending' }),
    ];
    expect((await user.receipt(id)).transactionId).toBe(hold);
    const { cursor } = (await user.get('/changes')).body;
    await bank.cli('settle', hold, '--void');
    expect(await user.receipt(id)).toMatchObject({ state: 'waiting', candidates: [] });
    expect((await user.get(`/changes?cursor=${cursor}`)).body.changed).toContain('receipts');
    const anew = await user.charge();
    expect((await user.receipt(id)).transactionId).toBe(anew);
  });

  test('a charge that commits only after the receipt was read is still found', async () => {
    const user = await shopper();
    const feed = await bank.pool().connect();
    await feed.query('begin');
    const insert =
      'insert into transactions (account_id, posted_at, amount, description) values ($1, $2, -84.37, $3)';
    await feed.query(insert, [user.checking.id, DAY, SHOP]);
    const id = await user.addRead(hardware);
    await feed.query('commit');
    feed.release();
    await bank.runJob('match_receipts');
    expect((await user.receipt(id)).state).toBe('filed');
    expect(await bank.sql('select from new_charges')).toEqual([]);
  });

  test('a charge with five photos, or with another filed receipt, is only offered', async () => {
    const user = await shopper();
    const [first, second] = [await user.addRead(hardware), await user.addRead(hardware)];
    const row = await user.charge();
    expect((await user.receipt(first)).transactionId).toBe(row);
    expect(await user.receipt(second)).toMatchObject({ state: 'waiting', candidates: [row] });
    for (let count = 1; count < 5; count++) await user.attach(row, blank);
    expect(await user.file(second, row)).toMatchObject({ status: 422, body: { code: 'too_many_photos' } });
  });

  test('one filed in an outside account waits again when its transaction is deleted', async () => {
    const user = await shopper();
    const card = {
      institutionName: 'Lakeside',
      nickname: 'Card',
      type: 'credit',
      last4: '2290',
      currentBalance: '0',
    };
    const { body: account } = await user.post('/accounts', card);
    const [id, row] = [await user.addRead(hardware), await user.charge('-84.37', SHOP, { account })];
    expect((await user.receipt(id)).transactionId).toBe(row);
    await user.delete(`/accounts/${account.id}`);
    expect(await user.receipt(id)).toMatchObject({ state: 'waiting', candidates: [] });
    expect((await user.get(`/receipts/${id}/file`)).status).toBe(200);
  });

  test.each(['receipts', 'attachments'])('DELETE /%s takes a filed receipt away whole', async (path) => {
    const user = await shopper();
    const before = await bank.storedFiles();
    const [id, row] = [await user.addRead(hardware), await user.charge()];
    expect((await user.receipt(id)).state).toBe('filed');
    expect((await user.delete(`/${path}/${id}`)).status).toBe(204);
    expect(await user.receipt(id)).toMatchObject({ code: 'not_found' });
    expect(await user.attachments(row)).toEqual([]);
    expect(await user.search('drill')).toEqual([]);
    expect((await bank.storedFiles()).sort()).toEqual(before.sort());
  });
});

test('a repeated upload adds one receipt, the list has pages, and at most 500 wait', async () => {
  const user = await shopper();
  const [id, key] = [randomUUID(), { 'idempotency-key': randomUUID() }];
  await Promise.all([1, 2].map(() => user.post('/receipts', form({ id, file: blank }), key)));
  const later = [await user.add(blank), await user.add(blank)];
  await user.file(id, await user.charge());
  const listed = async (query) => (await user.get(`/receipts?${query}`)).body;
  const first = await listed('limit=2');
  const all = [...first.items, ...(await listed(`cursor=${first.nextCursor}`)).items];
  expect(all.map((receipt) => receipt.id)).toEqual([later[1], later[0], id]);
  expect((await listed('state=filed')).items).toMatchObject([{ id }]);

  await bank.sql(
    `with loose as (insert into loose_files select 'stub/' || n, 'infinity' from generate_series(1, 996) n)
    insert into receipts (user_id, storage_path, thumbnail_path, text)
    select user_id, 'stub/' || n, 'stub/' || n + 498, '' from receipts, generate_series(1, 498) n where id = $1`,
    id,
  );
  expect(await user.post('/receipts', form({ file: blank }))).toMatchObject({
    status: 422,
    body: { code: 'too_many_receipts' },
  });
});

describe('search', READING, () => {
  test("a receipt's text follows it from one charge to another, and goes when it is taken back", async () => {
    const user = await shopper();
    const long = [...Array(400).fill(hardware).flat().slice(0, 2000), 'Extended warranty'];
    const [id, row, other] = [
      await user.addRead(long),
      await user.charge(),
      await user.charge('-1.00', 'Other'),
    ];
    expect(await user.search('warranty')).toMatchObject([{ id: row }]);
    await user.file(id, other);
    expect(await user.search('drill')).toMatchObject([{ id: other }]);
    await user.file(id, null);
    expect(await user.search('drill')).toEqual([]);
  });

  test('a file marked as a check is not read, and loses its text when it is marked later', async () => {
    const user = await shopper();
    const row = await user.charge();
    const { body } = await user.attach(row, await pdfOf([hardware]), 'check');
    expect(await user.search('drill')).toEqual([]);
    await user.patch(`/attachments/${body.id}`, { kind: 'other' });
    expect(await user.search('drill')).toMatchObject([{ id: row }]);
    await user.patch(`/attachments/${body.id}`, { kind: 'check' });
    expect(await user.search('drill')).toEqual([]);
  });
});

describe('PDFs', READING, () => {
  test('an invoice is attached, shown by its first page, and given back and exported unchanged', async () => {
    const user = await shopper();
    const pdf = await pdfOf([hardware, ...Array(19).fill(hardware.slice(0, 3))]);
    const { body } = await user.attach(await user.charge('-84.37', 'Oak'), pdf, 'check');
    expect(await user.attachments(body.transactionId)).toMatchObject([{ pageCount: 20 }]);
    const page = sharp((await user.get(`/attachments/${body.id}/file`)).bytes);
    expect(await page.metadata()).toMatchObject({ format: 'jpeg', width: 1236, height: 1600 });
    expect((await page.stats()).channels[0]).toMatchObject({
      min: expect.toSatisfy((ink) => ink < 100),
      max: 255,
    });
    const original = await user.get(`/attachments/${body.id}/file?size=original`);
    expect([original.headers.get('content-type'), original.bytes.equals(pdf)]).toEqual([
      'application/pdf',
      true,
    ]);
    const zip = unzipSync((await user.get('/transactions/export?format=zip')).bytes);
    expect(pdf.equals(zip[`photos/${DAY}_Oak_84.37.pdf`])).toBe(true);

    const [{ path }] = await bank.sql('select pdf_path as path from attachments where id = $1', body.id);
    expect(await bank.storedFiles()).toContain(path);
    await user.delete(`/attachments/${body.id}`);
    await bank.jobsDone();
    expect(await bank.storedFiles()).not.toContain(path);
  });

  test.each([
    ['an encrypted one', () => pdfOf([hardware], { userPassword: 'secret' }), 415, 'pdf_encrypted'],
    ['half of one', async () => (await pdfOf([hardware])).subarray(0, 700), 415, 'pdf_damaged'],
    ['one of 21 pages', () => pdfOf(Array(21).fill(hardware)), 413, 'pdf_too_long'],
  ])('%s is refused with the reason, and leaves nothing', async (_name, make, status, code) => {
    const user = await shopper();
    const before = await bank.storedFiles();
    expect(await user.post('/receipts', form({ file: await make() }))).toMatchObject({
      status,
      body: { code, field: 'file', message: expect.stringContaining('PDF') },
    });
    expect(await bank.storedFiles()).toEqual(before);
  });
});
