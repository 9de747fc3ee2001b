import { expect, test } from 'vitest';
import { useCustomers } from './clients';

const customer = useCustomers();

test('a payment goes only to the details that were reviewed', async () => {
  const { api, checking } = await customer({ checking: '100.00' });
  const reviewed = await api.call('POST /payees', {
    body: { kind: 'company', name: 'Power', accountRef: '1' },
  });
  const edited = await api.call('PATCH /payees/:id', { params: reviewed, body: { accountRef: '2' } });
  const body = { kind: 'payment', fromAccountId: checking.id, payeeId: reviewed.id, amount: '5' };
  const pay = (expectedPayee) => api.call('POST /movements', { body: { ...body, expectedPayee } });
  await expect(pay(reviewed)).rejects.toMatchObject({ status: 422, code: 'payee_changed' });
  expect((await pay(edited)).payee.accountRef).toBe('2');
  expect((await api.call('GET /movements')).items).toHaveLength(1);
});
