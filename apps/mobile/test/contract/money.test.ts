import { addDays } from '@bank/contract/days';
import { beforeAll, expect, test, vi } from 'vitest';
import { checkImage } from '../../../server/test/support/money';
import { useCustomers } from './clients';

// Node's form data takes blobs, as a browser's does.
vi.mock('../../src/core/api/form-part', () => import('../../src/core/api/form-part.web'));

const TODAY = '2027-01-15';
const nextWeek = { scheduledFor: addDays(TODAY, 7) };

let files;
beforeAll(async () => {
  const image = { uri: `data:image/jpeg;base64,${(await checkImage()).toString('base64')}` };
  files = { front: image, back: image };
});

const outcome = (call) =>
  call.then(
    ({ status }) => status,
    ({ status, code }) => `${status} ${code}`,
  );

const customer = useCustomers();

async function payer(checkingBalance = '50000.00') {
  const { api, server, checking, savings, credit } = await customer({
    checking: checkingBalance,
    savings: '0.00',
    credit: '0.00',
  });
  await server.setNow(`${TODAY}T17:00Z`);
  const payee = await api.call('POST /payees', {
    body: { kind: 'company', name: ' City  Power ', accountRef: 'A-1' },
  });
  const move = (body, idempotencyKey) =>
    api.call('POST /movements', { body: { fromAccountId: checking.id, ...body }, idempotencyKey });
  return {
    api,
    checking,
    credit,
    payee,
    transfer: (amount, more = {}, key?) =>
      move({ kind: 'transfer', toAccountId: savings.id, amount, ...more }, key),
    pay: (amount, more = {}, key?) => move({ kind: 'payment', payeeId: payee.id, amount, ...more }, key),
    deposit: (amount, accountId = checking.id, idempotencyKey?) =>
      api.call('POST /deposits', { body: { accountId, amount }, files, idempotencyKey }),
  };
}

test('acceptance 6: Same-day transfer', async () => {
  const { transfer } = await payer('200.00');
  await expect(transfer('250.00')).rejects.toMatchObject({
    status: 422,
    body: { message: 'Exceeds available balance', field: 'amount' },
  });
  expect(await transfer('150')).toMatchObject({
    amount: '150.00',
    status: 'processing',
    scheduledFor: TODAY,
    confirmationCode: expect.stringMatching(/^\w{4}-\w{4}-\w{4}$/),
  });
});

test('each limit holds at its value and refuses one cent more', async () => {
  const { transfer, pay, deposit } = await payer('12500.00');
  const steps = [
    [() => transfer('10000.01'), '422 transfer_limit'],
    [() => transfer('10000.00'), 'processing'],
    [() => transfer('0'), '422 amount_not_positive'],
    [() => transfer('-1'), '422 amount_not_positive'],
    [() => pay('2500.01'), '422 payment_limit'],
    [() => pay('2500.00'), 'processing'],
    [() => pay('0.01'), '422 daily_payment_limit'],
    [() => pay('2500.00', nextWeek), 'scheduled'],
    [() => pay('0.01', nextWeek), '422 daily_payment_limit'],
    [() => deposit('5000.01'), '422 deposit_limit'],
    [() => deposit('5000.00'), 'submitted'],
    [() => deposit('5000.00'), 'submitted'],
    [() => deposit('0.01'), '422 daily_deposit_limit'],
  ];
  for (const [send, expected] of steps) expect(await outcome(send())).toBe(expected);
});

test('refuses the wrong accounts and dates', async () => {
  const { api, checking, credit, payee, transfer, pay, deposit } = await payer();
  const outside = await api.call('POST /accounts', {
    body: {
      institutionName: 'Lakeside',
      nickname: 'Fund',
      type: 'savings',
      last4: '2290',
      currentBalance: '9',
    },
  });
  const steps = [
    [() => transfer('1', { toAccountId: checking.id }), '422 same_account'],
    [() => transfer('1', { toAccountId: outside.id }), '422 destination_invalid'],
    [() => transfer('1', { toAccountId: undefined }), '422 recipient_missing'],
    [() => transfer('1', { payeeId: payee.id }), '422 recipient_extra'],
    [() => transfer('1', { toAccountId: credit.id }), 'processing'],
    [() => pay('1', { fromAccountId: outside.id }), '422 source_invalid'],
    [() => pay('1', { fromAccountId: credit.id }), '422 source_invalid'],
    [() => pay('1', { scheduledFor: '2027-01-14' }), '422 date_past'],
    [() => pay('1', { scheduledFor: '2028-01-16' }), '422 date_too_far'],
    [() => deposit('1', outside.id), '422 deposit_account_invalid'],
    [() => deposit('1', credit.id), '422 deposit_account_invalid'],
  ];
  for (const [send, expected] of steps) expect(await outcome(send())).toBe(expected);
});

test("only a scheduled item can be canceled, which frees its day's limit", async () => {
  const { api, pay } = await payer();
  const cancel = ({ id }) => outcome(api.call('POST /movements/:id/cancel', { params: { id } }));
  const later = await pay('2500', nextWeek);
  expect(await cancel(later)).toBe('cancelled');
  expect(await cancel(later)).toBe('409 not_cancellable');
  expect(await cancel(await pay('1'))).toBe('409 not_cancellable');
  const { id } = await pay('2500', nextWeek);
  expect((await api.call('GET /movements', { query: { status: 'scheduled' } })).items).toMatchObject([
    { id },
  ]);
});

test('a key makes one item, which can be looked up by it, or none once it is voided', async () => {
  const { api, checking, pay, deposit } = await payer();
  const senders = {
    movements: (key) => pay('5', {}, key),
    deposits: (key) => deposit('5', checking.id, key),
  };
  for (const [path, send] of Object.entries(senders)) {
    const list = async (query) => (await api.call(`GET /${path}`, { query })).items;
    const { id } = await send('first');
    expect(await send('first')).toMatchObject({ id });
    await send('second');
    expect(await list({ idempotencyKey: 'first' })).toMatchObject([{ id }]);
    expect(await list({ idempotencyKey: 'third' })).toEqual([]);

    const voidKey = (idempotencyKey) => api.call(`POST /${path}/void-key`, { body: { idempotencyKey } });
    expect(await voidKey('first')).toMatchObject({ made: { id, amount: '5.00' } });
    expect(await send('first')).toMatchObject({ id });
    for (let repeat = 0; repeat < 2; repeat++) {
      expect(await voidKey('late')).toEqual({ made: null });
      expect(await outcome(send('late'))).toBe('422 key_voided');
    }
    expect(await list({ idempotencyKey: 'late' })).toEqual([]);
    expect(await list({ withinHours: 24 })).toHaveLength(2);
  }
});

test('a payment keeps its copy of a payee that is edited and deleted', async () => {
  const { api, payee, pay } = await payer();
  const { id } = await pay('5', nextWeek);
  const params = { id: payee.id };
  const edit = (body) => api.call('PATCH /payees/:id', { params, body });
  expect(await outcome(edit({ accountRef: null }))).toBe('422 accountRef_missing');
  expect(await edit({ accountRef: 'B-2' })).toMatchObject({ name: 'City Power', accountRef: 'B-2' });
  await api.call('DELETE /payees/:id', { params });
  expect((await api.call('GET /payees')).items).toEqual([]);
  expect(await api.call('GET /movements/:id', { params: { id } })).toMatchObject({
    status: 'scheduled',
    payeeId: null,
    payee: { name: 'City Power', accountRef: 'A-1' },
  });
});
