import { expect, test } from 'vitest';
import { useCustomers } from './clients';

const customer = useCustomers();

async function withCard() {
  const { api, checking, server } = await customer({ checking: '10.00' });
  const { id } = await server.cli('card', 'add', checking.id);
  return {
    list: async () => (await api.call('GET /cards')).items,
    turn: (status) => api.call('PATCH /cards/:id', { params: { id }, body: { status } }),
    reorder: (reason) => api.call('POST /cards/:id/reorder', { params: { id }, body: { reason } }),
  };
}

test('switches a card off and on, and a repeat is harmless', async () => {
  const { list, turn } = await withCard();
  await turn('off');
  expect(await turn('off')).toMatchObject({ status: 'off', orderStatus: null });
  expect(await list()).toMatchObject([{ status: 'off' }]);
  expect(await turn('active')).toMatchObject({ status: 'active' });
});

test.each([
  ['lost', 'reorder_pending', 'reorder_pending'],
  ['damaged', 'reorder_pending', 'reorder_pending'],
  ['stolen', 'closed', 'card_closed'],
])('a %s card becomes %s, and can be neither switched nor reordered', async (reason, status, code) => {
  const { turn, reorder } = await withCard();
  await turn('off');
  const card = { status, orderStatus: 'requested' };
  expect(await reorder(reason)).toMatchObject({ reason, status: 'requested', card });
  await expect(reorder('lost')).rejects.toMatchObject({ status: 409, code });
  await expect(turn('active')).rejects.toMatchObject({ status: 409, code });
});

test('adds, edits and deletes an alert', async () => {
  const { api, checking, credit } = await customer({ checking: '10.00', credit: '-5.00' });
  const added = await api.call('POST /alerts', { body: { accountId: checking.id, threshold: '0' } });
  expect(added).toMatchObject({ threshold: '0.00', enabled: true, lastFiredAt: null });
  const params = { id: added.id };
  const edit = (body) => api.call('PATCH /alerts/:id', { params, body });
  const negative = { status: 422, code: 'threshold_negative' };
  expect(await edit({})).toEqual(added);
  await expect(edit({ threshold: '-1' })).rejects.toMatchObject(negative);
  await edit({ enabled: false });
  await edit({ accountId: credit.id, threshold: '-500' });
  await expect(edit({ accountId: checking.id })).rejects.toMatchObject(negative);
  expect((await api.call('GET /alerts')).items).toEqual([
    { ...added, accountId: credit.id, threshold: '-500.00', enabled: false },
  ]);
  await api.call('DELETE /alerts/:id', { params });
  await expect(edit({ enabled: true })).rejects.toMatchObject({ status: 404 });
});

test('an alert goes with its account', async () => {
  const { api } = await customer();
  const body = {
    institutionName: 'CU',
    nickname: 'Fund',
    type: 'savings',
    last4: '2290',
    currentBalance: '5',
  };
  const { id } = await api.call('POST /accounts', { body });
  await api.call('POST /alerts', { body: { accountId: id, threshold: '1' } });
  await api.call('DELETE /accounts/:id', { params: { id } });
  expect((await api.call('GET /alerts')).items).toEqual([]);
});

test('registers a push token, as often as it is sent', async () => {
  const { api } = await customer();
  const body = { platform: 'android', token: 'fcm:Token_1' };
  await api.call('POST /devices', { body });
  expect(await api.call('POST /devices', { body })).toMatchObject(body);
});
