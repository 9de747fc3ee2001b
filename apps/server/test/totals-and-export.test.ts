import { once } from 'node:events';
import { get } from 'node:http';
import { PassThrough } from 'node:stream';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { openFileStore } from '../src/core/files/store';
import { endingWhenStalled } from '../src/features/exports/stall';
import { useBank } from './support/bank';
import { csvRecords, xlsxRecords } from './support/exports';
import { form } from './support/http';

const bank = useBank();

async function attach(user, row, width) {
  const file = await sharp({ create: { width, height: 10, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  return (await user.post(`/transactions/${row.id}/attachments`, form({ file, kind: 'receipt' }))).body;
}

describe('totals', () => {
  test('leave out reversed pairs and opening balances; spending also leaves out transfers, and nets refunds', async () => {
    const user = await bank.customer({ checking: '1000.00', loan: '-9000.00' });
    const post = (amount, description, date, ...flags) =>
      bank.post(user.checking, amount, description, '--date', date, ...flags);
    await post('-0.10', 'Trip snack', '2026-01-31');
    await post('-0.20', 'Trip fare', '2026-02-01', '--pending');
    await post('-100.00', 'Trip inn', '2026-02-02');
    await post('40.00', 'Trip inn refund', '2026-02-03');
    await post('2000.00', 'Payroll', '2026-02-04');
    await post('-7.00', 'Pantry', '2026-02-05');
    await bank.cli('settle', (await post('-55.00', 'Trip hold', '2026-02-06', '--pending')).id, '--void');
    await bank.sql(
      `insert into transactions (account_id, amount, description, is_transfer, posted_at) values ($1, -300, 'Trip savings', true, '2026-02-07')`,
      user.checking.id,
    );
    await user.post('/transactions/bulk-tags', { filter: { q: 'trip' }, add: ['Coast'] });

    const { body } = await user.get('/transactions/summary');
    expect(body).toMatchObject({
      count: 11,
      moneyIn: '2040.00',
      moneyOut: '407.30',
      spentBeforeRefunds: '107.30',
    });
    expect(body.byTag).toMatchObject([
      { tag: { name: 'Coast' }, count: 4, spent: '60.30' },
      { tag: null, count: 1, spent: '7.00' },
    ]);
    const { body: coast } = await user.get(
      `/transactions/summary?tagId=${body.byTag[0].tagId}&to=2026-02-05`,
    );
    expect(coast.byMonth).toMatchObject([
      { month: '2026-01', spent: '0.10' },
      { month: '2026-02', spent: '60.20' },
    ]);
    const marks = csvRecords((await user.get('/transactions/export?q=trip')).bytes).map(
      (row) => `${row.Status} ${row.Transfer}`,
    );
    expect(marks).toEqual([
      'reversal no',
      'posted yes',
      'reversed no',
      'posted no',
      'posted no',
      'pending no',
      'posted no',
    ]);
  });
});

describe('export', () => {
  test('the CSV keeps accents, keeps text from being a formula, and keeps amounts as numbers', async () => {
    const user = await bank.customer({ checking: '0' });
    const notes = ['=SUM(A1:A9)', '+1 guest', '-20% off', '@home', '＝1+1', 'Said "hi", twice\nand left; =1'];
    for (const note of notes) {
      const { id } = await bank.post(user.checking, '-1250.50', 'Café Émile 寿司');
      await user.patch(`/transactions/${id}/note`, { note });
    }
    await bank.post(user.checking, '4.35', ' =1+1');
    await user.post('/transactions/bulk-tags', { filter: { q: '4.35' }, add: ['=Tag'] });
    const { bytes, headers } = await user.get('/transactions/export?format=csv');
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
    const [credit, ...debits] = csvRecords(bytes);
    expect(credit).toMatchObject({
      Description: expect.stringMatching(/^' ?=1\+1$/),
      Tags: "'=Tag",
      Amount: '4.35',
    });
    expect(debits.map(({ Note }) => Note).reverse()).toEqual([
      ...notes.slice(0, 5).map((note) => `'${note}`),
      notes[5],
    ]);
    expect(debits[0]).toMatchObject({ Description: 'Café Émile 寿司', Amount: '-1250.50' });
    expect((await user.get('/transactions/export?format=pdf')).body.message).toBe(
      'format must be xlsx, csv or zip',
    );
  });

  test('the CSV marks as text what a spreadsheet would turn into a number or a date', async () => {
    const user = await bank.customer({ checking: '0' });
    const changed = [
      '007',
      '1/2',
      '4111111111111111111',
      'May 2026',
      '1e5',
      '9:30 pm',
      '(5)',
      '$5',
      'true',
      '1-Mar',
      '2026-03-01T09:30',
    ];
    const safe = ['2026', '7-Eleven', 'May', 'Room 12', 'Apt 4', 'T 4', '4 E', 'Mart 12', 'at 5'];
    await bank.sql(
      'insert into transactions (account_id, amount, description) select $1, 1, unnest($2::text[])',
      user.checking.id,
      [...changed, ...safe],
    );
    const { bytes } = await user.get('/transactions/export?format=csv');
    expect(
      csvRecords(bytes)
        .map(({ Description }) => Description)
        .reverse(),
    ).toEqual([...changed.map((text) => `'${text}`), ...safe]);
  });

  test('the XLSX has real dates and numbers, and keeps all text as it is', async () => {
    const user = await bank.customer({ checking: '0' });
    const notes = ['=SUM(A1:A9)', '007', 'Mar 1', '<b>&amp; 🍣\n寿司'];
    for (const note of notes) {
      const { id } = await bank.post(
        user.checking,
        '-1250.50',
        '4111111111111111111',
        '--date',
        '2026-03-08',
      );
      await user.patch(`/transactions/${id}/note`, { note });
    }
    await user.post('/transactions/bulk-tags', { filter: {}, add: ['Smith, J', 'Work', 'Tip (5.00)'] });
    const { bytes, headers } = await user.get('/transactions/export?format=xlsx');
    expect(headers.get('content-disposition')).toMatch(/\.xlsx"$/);
    const Tags = '"Smith, J", "Tip (5.00)", Work';
    const row = {
      Date: new Date('2026-03-08'),
      Description: '4111111111111111111',
      Amount: -1250.5,
      Tags,
      Photos: 0,
    };
    expect((await xlsxRecords(bytes)).reverse()).toMatchObject(notes.map((Note) => ({ ...row, Note })));
    const [line] = csvRecords((await user.get('/transactions/export')).bytes);
    expect([line.Tags, Object.keys(line).at(-1)]).toEqual([Tags, 'Full amount']);
  });

  test('the ZIP names each photo safely and once, and says which are missing', async () => {
    const user = await bank.customer({ checking: '0' });
    const post = (description) => bank.post(user.checking, '-4.35', description, '--date', '2026-03-01');
    const lost = await attach(user, await post('Lost'), 10);
    await attach(user, await post('///'), 11);
    await attach(user, await post('../../C:\\etc/passwd'), 12);
    await attach(user, await post('CAFÉ'), 13);
    const twice = await post('Café');
    await attach(user, twice, 14);
    await attach(user, twice, 15);
    const [{ storage_path }] = await bank.sql('select storage_path from attachments where id = $1', lost.id);
    await openFileStore(bank.env()).remove(storage_path);

    const {
      'transactions.csv': csv,
      'missing-photos.txt': missing,
      ...photos
    } = unzipSync((await user.get('/transactions/export?format=zip')).bytes);
    const widths = await Promise.all(
      Object.entries(photos).map(async ([name, bytes]) => [name, (await sharp(bytes).metadata()).width]),
    );
    expect(Object.fromEntries(widths)).toEqual({
      'photos/2026-03-01_Café_4.35.jpg': 14,
      'photos/2026-03-01_Café_4.35_2.jpg': 15,
      'photos/2026-03-01_CAFÉ_4.35_3.jpg': 13,
      'photos/2026-03-01_C-etc-passwd_4.35.jpg': 12,
      'photos/2026-03-01_transaction_4.35.jpg': 11,
    });
    expect(csvRecords(csv)[0].Photos).toBe(Object.keys(photos).slice(0, 2).join(', '));
    expect(Buffer.from(missing).toString()).toContain('photos/2026-03-01_Lost_4.35.jpg');
  });

  test('stalled downloads hold no connection, lose no row that moves meanwhile, and leave nothing behind', async () => {
    const user = await bank.customer({ checking: '0' });
    // Far more than the sockets' buffers hold, so that the server has to wait for its readers.
    await bank.sql(`update accounts set nickname = repeat('n', 3000) where id = $1`, user.checking.id);
    await bank.sql(
      `insert into transactions (account_id, amount, description, posted_at) select $1, -1, 'Row', '2026-01-01' from generate_series(1, 5000)`,
      user.checking.id,
    );
    const headers = { authorization: `Bearer ${user.accessToken}` };
    const open = async (format) =>
      (
        await once(
          get(`${bank.url()}/transactions/export?format=${format}`, { headers, agent: false }),
          'response',
        )
      )[0];
    const [kept, ...dropped] = await Promise.all(['csv', 'csv', 'csv'].map(open));
    const count = async (rows) => (await bank.sql(`select count(*)::int from ${rows}`))[0].count;
    const busy = `pg_stat_activity where datname = current_database() and query like '%export\\_batches%' and state <> 'idle' and pid <> pg_backend_pid()`;
    await expect.poll(() => count(busy), { timeout: 20_000 }).toBe(0);
    expect(await count('export_batches')).toBe(60);

    await bank.sql(
      `update transactions set posted_at = '2026-06-01' where seq = (select min(seq) from transactions where account_id = $1)`,
      user.checking.id,
    );
    for (const response of [...dropped, await open('zip'), await open('xlsx')]) response.destroy();
    const lines = Buffer.concat(await kept.toArray())
      .toString()
      .trim()
      .split('\r\n');
    expect([lines.length, new Set(lines).size]).toEqual([5001, 5001]);
    await expect.poll(() => count('export_batches'), { timeout: 20_000 }).toBe(0);
  });

  test('a download that stops moving is broken off', async () => {
    const source = new PassThrough();
    const watched = endingWhenStalled(source, 20).on('error', () => undefined);
    source.write('some');
    await vi.waitFor(() => expect([watched.destroyed, source.destroyed]).toEqual([true, true]));
  });
});
