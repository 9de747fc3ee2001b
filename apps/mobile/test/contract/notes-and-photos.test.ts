import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { useCustomers } from './clients';

// Node sends blobs, as a browser does.
vi.mock('../../src/core/api/form-part', () => import('../../src/core/api/form-part.web'));

const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();
const files = { file: { uri: `data:image/jpeg;base64,${jpeg.toString('base64')}` } };

const customer = useCustomers();

async function withPurchase() {
  const { api, post, checking } = await customer({ checking: '100.00' });
  const params = { id: (await post(checking, '-4.35', 'Corner Pantry')).id };
  return {
    api,
    read: () => api.call('GET /transactions/:id', { params }),
    save: (note, baseVersion?) =>
      api.call('PATCH /transactions/:id/note', { params, body: { note, baseVersion } }),
    upload: (body = {}, idempotencyKey = randomUUID()) =>
      api.call('POST /transactions/:id/attachments', {
        params,
        files,
        body: { kind: 'receipt', ...body },
        idempotencyKey,
      }),
  };
}

test('a note is kept as typed, a blank one clears it, and only a change raises the version', async () => {
  const { save } = await withPurchase();
  const typed = " <b>Two</b>\n lines'; -- ";
  expect(await save(typed, 0)).toMatchObject({ note: typed, noteVersion: 1 });
  expect(await save(typed, 1)).toMatchObject({ noteVersion: 1 });
  expect(await save(' \n')).toMatchObject({ note: null, noteVersion: 2 });
});

test('499 letters and an emoji are 500 characters, and one more is refused', async () => {
  const { save, read } = await withPurchase();
  const full = `${'a'.repeat(499)}👨‍👩‍👧‍👦`;
  await save(full);
  await expect(save(`${full}b`)).rejects.toMatchObject({ status: 422, code: 'note_too_long' });
  expect((await read()).note).toBe(full);
});

test('a stale version is refused with the current note', async () => {
  const { save } = await withPurchase();
  await save('First', 0);
  await expect(save('Second', 0)).rejects.toMatchObject({
    status: 409,
    body: { code: 'note_conflict', note: 'First', noteVersion: 1 },
  });
});

test('a photo can be added, fetched, marked and deleted', async () => {
  const { api, upload, read } = await withPurchase();
  const params = { id: (await upload({ kind: 'check' })).id };
  expect(await read()).toMatchObject({ attachmentCount: 1, attachments: [{ ...params, kind: 'check' }] });
  const fetchFile = () => api.call('GET /attachments/:id/file', { params, download: true });
  const { type, bytes } = await fetchFile();
  expect([type, bytes[0], bytes[1]]).toEqual(['image/jpeg', 0xff, 0xd8]);
  expect((await api.call('PATCH /attachments/:id', { params, body: { kind: 'other' } })).kind).toBe('other');
  await api.call('DELETE /attachments/:id', { params });
  expect(await read()).toMatchObject({ attachmentCount: 0, attachments: [] });
  await expect(fetchFile()).rejects.toMatchObject({ status: 404 });
});

test("a photo takes the sender's id, and neither a repeated key nor a repeated id adds another", async () => {
  const { upload, read } = await withPurchase();
  const [id, key] = [randomUUID(), randomUUID()];
  await upload({ id }, key);
  expect((await upload({ id }, key)).id).toBe(id);
  await expect(upload({ id })).rejects.toMatchObject({ status: 409, code: 'photo_exists' });
  expect((await read()).attachments).toMatchObject([{ id }]);
});

test('a sixth photo is refused', async () => {
  const { upload } = await withPurchase();
  for (let count = 0; count < 5; count++) await upload();
  await expect(upload()).rejects.toMatchObject({ status: 422, code: 'too_many_photos' });
});
