import { randomUUID } from 'node:crypto';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { openFileStore } from '../src/core/files/store';
import { useBank } from './support/bank';
import { form } from './support/http';

const bank = useBank();

/** Has the bucket refuse the servers' key, or puts a file in the folder's place. Returns what mends it. */
async function breakStore() {
  const env = bank.env();
  const { FILES_DIR: folder, S3_SECRET_ACCESS_KEY: secret } = env;
  if (secret) {
    const useSecret = (value) => bank.restart(() => (env.S3_SECRET_ACCESS_KEY = value));
    await useSecret('not the secret');
    return () => useSecret(secret);
  }
  renameSync(folder, `${folder}-away`);
  writeFileSync(folder, '');
  return () => {
    rmSync(folder);
    renameSync(`${folder}-away`, folder);
  };
}

const blank = (width, height, background = 'grey') =>
  sharp({ create: { width, height, channels: 3, background } });

let user, jpeg;
beforeAll(async () => {
  user = await bank.customer({ checking: '500.00' });
  jpeg = await blank(64, 48).jpeg().toBuffer();
});

const purchase = (...flags) => bank.post(user.checking, '-1.00', 'Corner Pantry', ...flags);
const upload = (row, file = jpeg, headers = {}) =>
  user.post(`/transactions/${row.id}/attachments`, form({ file, kind: 'check' }), headers);
const fileOf = async (photo, query = '') => (await user.get(`/attachments/${photo.id}/file${query}`)).bytes;
const detail = async (row) => (await user.get(`/transactions/${row.id}`)).body;
const storedFiles = async () => (await bank.storedFiles()).sort();

async function manualRow() {
  const fields = {
    institutionName: 'Lakeside',
    nickname: 'Fund',
    type: 'savings',
    last4: '2290',
    currentBalance: '5',
  };
  const { id } = (await user.post('/accounts', fields)).body;
  const row = { postedAt: '2026-01-05', amount: '-1', description: 'By hand' };
  return (await user.post(`/accounts/${id}/transactions`, row)).body;
}

describe('what is stored', () => {
  // Where the corner that should end up top left lies in the file, for each EXIF orientation.
  const CORNERS = [
    'northwest',
    'northeast',
    'southeast',
    'southwest',
    'northwest',
    'southwest',
    'southeast',
    'northeast',
  ];

  test.each(CORNERS.map((gravity, index) => [index + 1, gravity]))(
    'EXIF orientation %i comes out upright',
    async (orientation, gravity) => {
      const input = await blank(20, 20, 'white').png().toBuffer();
      const sideways = orientation > 4 ? blank(40, 80, 'black') : blank(80, 40, 'black');
      const photo = await sideways
        .composite([{ input, gravity }])
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();
      const stored = sharp(await fileOf((await upload(await purchase(), photo)).body));
      const { data, info } = await stored.greyscale().raw().toBuffer({ resolveWithObject: true });
      const lit = (x, y) => data[y * info.width + x] > 128;
      expect([info.width, info.height]).toEqual([80, 40]);
      expect([lit(5, 5), lit(75, 5), lit(5, 35), lit(75, 35)]).toEqual([true, false, false, false]);
    },
  );

  test('a large photo shrinks to 1600 px, gets a thumbnail, and loses its position and other metadata', async () => {
    const original = await blank(1800, 2400)
      .withExif({
        IFD0: { Make: 'SecretPhone' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' },
      })
      .jpeg()
      .toBuffer();
    expect(original.includes('SecretPhone')).toBe(true);
    const { body: photo } = await upload(await purchase(), original);
    expect(Object.keys(photo).sort()).toEqual([
      'createdAt',
      'filedBy',
      'id',
      'kind',
      'pageCount',
      'transactionId',
    ]);
    for (const [query, size] of [
      ['', [1200, 1600]],
      ['?size=thumb', [300, 400]],
    ]) {
      const { headers, bytes } = await user.get(`/attachments/${photo.id}/file${query}`);
      const { width, height, exif, xmp, iptc } = await sharp(bytes).metadata();
      expect([width, height, exif ?? xmp ?? iptc]).toEqual([...size, undefined]);
      expect([headers.get('content-type'), headers.get('cache-control')]).toEqual(['image/jpeg', 'no-store']);
    }
  });

  test.each(['png', 'webp'])('a small %s becomes a JPEG of the same size', async (format) => {
    const { body } = await upload(await purchase(), await blank(30, 20).toFormat(format).toBuffer());
    expect(await sharp(await fileOf(body)).metadata()).toMatchObject({
      format: 'jpeg',
      width: 30,
      height: 20,
    });
  });
});

describe('refusals leave nothing behind', () => {
  const noise = () =>
    sharp({ create: { width: 300, height: 300, channels: 3, noise: { type: 'gaussian', sigma: 60 } } });
  const firstHalf = (bytes) => bytes.subarray(0, bytes.length >> 1);

  test.each([
    ['an empty file', () => Buffer.alloc(0), 415, /empty/],
    ['text', () => Buffer.from('not a picture at all'), 415, /not a JPEG, PNG or WebP/],
    [
      'an SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      415,
      /not a JPEG/,
    ],
    ['half a JPEG', async () => firstHalf(await noise().jpeg().toBuffer()), 415, /damaged or incomplete/],
    ['half a PNG', async () => firstHalf(await noise().png().toBuffer()), 415, /damaged or incomplete/],
    ['a byte over 15 MB', () => Buffer.concat([jpeg], 15 * 2 ** 20 + 1), 413, /at most 15 MB/],
    [
      '51 megapixels',
      () => blank(8500, 6000).jpeg({ optimiseCoding: false }).toBuffer(),
      413,
      /50 megapixels/,
    ],
  ])('%s', async (_name, make, status, message) => {
    const [row, before] = [await purchase(), await storedFiles()];
    expect(await upload(row, await make())).toMatchObject({
      status,
      body: { message: expect.stringMatching(message) },
    });
    expect(await detail(row)).toMatchObject({ attachmentCount: 0, attachments: [] });
    expect(await storedFiles()).toEqual(before);
  });

  test('a missing file, an unknown kind and a JSON body each say what is wrong', async () => {
    const path = `/transactions/${(await purchase()).id}/attachments`;
    expect(await user.post(path, form({ kind: 'check' }))).toMatchObject({
      status: 422,
      body: { field: 'file' },
    });
    expect(await user.post(path, form({ file: jpeg, kind: 'selfie' }))).toMatchObject({
      status: 400,
      body: { field: 'kind' },
    });
    expect((await user.post(path, { kind: 'check' })).body.message).toMatch(/multipart/);
  });

  test('a store that cannot be written gives an error and no row, and the same key works later', async () => {
    const [row, key] = [await purchase(), { 'idempotency-key': randomUUID() }];
    await upload(await purchase());
    const mend = await breakStore();
    const answer = await upload(row, jpeg, key);
    await mend();
    expect(answer).toMatchObject({
      status: 503,
      body: { message: expect.stringMatching(/Nothing was saved/) },
    });
    expect((await detail(row)).attachmentCount).toBe(0);
    expect((await upload(row, jpeg, key)).status).toBe(201);
  });
});

test('the limit of 5 holds under parallel uploads', async () => {
  const [row, before] = [await purchase(), await storedFiles()];
  const answers = await Promise.all(Array.from({ length: 12 }, () => upload(row)));
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(5).fill(201), ...Array(7).fill(422)]);
  expect(await storedFiles()).toHaveLength(before.length + 10);
});

test('parallel repeats of one upload store one photo', async () => {
  const [row, before, key] = [await purchase(), await storedFiles(), { 'idempotency-key': randomUUID() }];
  const answers = await Promise.all([1, 2, 3, 4].map(() => upload(row, jpeg, key)));
  const { attachments } = await detail(row);
  expect(answers.map(({ body }) => [body])).toEqual(Array(4).fill(attachments));
  expect(await storedFiles()).toHaveLength(before.length + 2);
});

test('only the owner can fetch, mark, delete or add a photo', async () => {
  const row = await purchase();
  const path = `/attachments/${(await upload(row)).body.id}`;
  const stranger = await bank.customer();
  const answers = await Promise.all([
    bank.http.get(`${path}/file`),
    stranger.get(`${path}/file`),
    stranger.get(`${path}/file?size=thumb`),
    stranger.patch(path, { kind: 'other' }),
    stranger.patch(path, {}),
    stranger.delete(path),
    stranger.post(`/transactions/${row.id}/attachments`, form({ file: jpeg })),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([401, 404, 404, 404, 404, 404, 404]);
  expect((await detail(row)).attachments).toMatchObject([{ kind: 'check' }]);
});

test('a pending 50.00 that posts as 60.00 keeps its tag, note and photo', async () => {
  const row = await bank.post(user.checking, '-50.00', 'Pending bistro', '--pending');
  await user.post(`/transactions/${row.id}/tags`, { name: 'Dining' });
  await user.patch(`/transactions/${row.id}/note`, { note: 'Tip to come' });
  await upload(row);
  await bank.cli('settle', row.id, '--amount=-60.00', '--description', 'Bistro');
  expect((await user.get('/transactions?q=bistro')).body.items).toMatchObject([
    {
      id: row.id,
      amount: '-60.00',
      status: 'posted',
      note: 'Tip to come',
      noteVersion: 1,
      tags: [{ name: 'Dining' }],
      attachmentCount: 1,
    },
  ]);
});

describe('files go with their row', () => {
  test.each([
    ['the photo', (_row, photo) => user.delete(`/attachments/${photo.id}`)],
    ['its manual transaction', (row) => user.delete(`/transactions/${row.id}`)],
    ['its outside account', (row) => user.delete(`/accounts/${row.accountId}`)],
    [
      'its account, when the server stops before it removes the files',
      (row) => bank.restart(() => bank.sql('delete from accounts where id = $1', row.accountId)),
    ],
  ])('on deleting %s', async (_name, remove) => {
    const [row, before] = [await manualRow(), await storedFiles()];
    const { body: photo } = await upload(row);
    expect(await storedFiles()).toHaveLength(before.length + 2);
    await remove(row, photo);
    await bank.jobsDone();
    expect(await storedFiles()).toEqual(before);
    expect((await user.get(`/attachments/${photo.id}/file`)).status).toBe(404);
  });

  test('an account whose file is missing can still be deleted', async () => {
    const [row, before] = [await manualRow(), await storedFiles()];
    const { body: photo } = await upload(row);
    const [{ path }] = await bank.sql('select storage_path as path from attachments where id = $1', photo.id);
    await openFileStore(bank.env()).remove(path);
    expect((await user.get(`/attachments/${photo.id}/file`)).status).toBe(404);
    expect((await user.delete(`/accounts/${row.accountId}`)).status).toBe(204);
    await bank.jobsDone();
    expect(await storedFiles()).toEqual(before);
  });
});
