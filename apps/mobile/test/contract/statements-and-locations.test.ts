import { expect, test } from 'vitest';
import { useCustomers } from './clients';

const customer = useCustomers();

test('lists statements newest first, by account if asked, and gives each as a PDF', async () => {
  const { api, server, checking, savings } = await customer({ checking: '0', savings: '0' });
  for (const [account, month] of [
    [checking, '2025-01'],
    [savings, '2025-03'],
    [checking, '2025-02'],
  ]) {
    await server.post(account, '1.00', 'Interest', '--date', `${month}-01`);
    await server.cli('statements', 'publish', '--month', month, '--account', account.id);
  }
  const { items } = await api.call('GET /statements');
  expect(items.map(({ periodMonth }) => periodMonth)).toEqual(['2025-03-01', '2025-02-01', '2025-01-01']);
  expect((await api.call('GET /statements', { query: { accountId: savings.id } })).items).toEqual([items[0]]);

  const fileOf = ({ id }) => api.call('GET /statements/:id/file', { params: { id }, download: true });
  const { type, bytes } = await fileOf(items[0]);
  expect([type, Buffer.from(bytes).toString('latin1', 0, 5)]).toEqual(['application/pdf', '%PDF-']);
  await expect(fileOf(checking)).rejects.toMatchObject({ status: 404 });
});

test('finds locations near a ZIP code or a position, and says when a place is unknown or ambiguous', async () => {
  const { api, server } = await customer();
  for (const place of [
    { kind: 'branch', name: 'Chicago', lat: 41.88, lng: -87.63 },
    { kind: 'atm', name: 'Boston', lat: 42.36, lng: -71.06 },
  ]) {
    const fields = { ...place, address: '1 Main St', hours: 'Always' };
    await server.cli(
      'location',
      'add',
      ...Object.entries(fields).map(([name, value]) => `--${name}=${value}`),
    );
  }
  const search = (query) => api.call('GET /locations', { query });
  expect(await search({ zip: '02134-1001' })).toMatchObject({
    origin: { lat: 42.3535, lng: -71.1329 },
    placeName: 'Allston, MA 02134',
    items: [{ name: 'Boston' }, { name: 'Chicago' }],
  });
  expect(await search({ lat: 42, lng: -88 })).toMatchObject({
    placeName: null,
    items: [{ name: 'Chicago' }, { name: 'Boston' }],
  });
  await expect(search({ zip: '00000' })).rejects.toMatchObject({ status: 422, code: 'place_unknown' });
  await expect(search({ city: 'Portland' })).rejects.toMatchObject({
    code: 'place_ambiguous',
    body: { suggestions: expect.arrayContaining(['Portland, OR', 'Portland, ME']) },
  });
});
