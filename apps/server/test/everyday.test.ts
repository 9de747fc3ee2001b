import { expect, test } from 'vitest';
import { useBank } from './support/bank';
import { moneyCustomer, outcome } from './support/money';

const bank = useBank();
const list = async (user, path) => (await user.get(path)).body.items;

test('the same payee twice is the first, however it is typed, and payees have a limit', async () => {
  const user = await bank.customer();
  const add = (name, phone) => user.post('/payees', { kind: 'person', name, phone });
  const [first, second] = await Promise.all([
    add('Ana Ruiz', '(212) 555-0142'),
    add(' ana  RUIZ', '+1 212.555.0142'),
  ]);
  expect(second.body.id).toBe(first.body.id);
  const other = (await add('Ana Ruiz', '212 555 0143')).body;
  expect(await user.patch(`/payees/${other.id}`, { phone: '2125550142' })).toMatchObject({
    status: 409,
    body: { code: 'payee_exists', existingId: first.body.id },
  });
  await bank.sql(
    "insert into payees (user_id, kind, name, account_ref) select $1, 'company', 'Shop', generate_series(3, $2)",
    user.userId,
    500,
  );
  expect(await outcome(add('One more', '212 555 0144'))).toBe('too_many_payees');
});

test('the same alert twice is the first, and twins from an earlier release push once', async () => {
  const user = await bank.customer({ checking: '120.00' });
  const add = async (threshold, enabled?) =>
    (await user.post('/alerts', { accountId: user.checking.id, threshold, enabled })).body;
  const { id } = await add('100', false);
  expect(await add('100.00')).toMatchObject({ id, enabled: true });
  const moved = await user.patch(`/alerts/${(await add('5')).id}`, { threshold: '100' });
  expect(moved.body).toMatchObject({ code: 'alert_exists', existingId: id });
  await bank.sql('insert into balance_alerts (account_id, threshold) values ($1, 100)', user.checking.id);
  await bank.post(user.checking, '-30', 'Books');
  expect(await bank.cli('pushes', user.username)).toHaveLength(1);
});

test('an alert says what became of its push, and starts afresh on another account', async () => {
  const user = await bank.customer({ checking: '120.00', savings: '500.00' });
  const { id } = (await user.post('/alerts', { accountId: user.checking.id, threshold: '100' })).body;
  await bank.post(user.checking, '-30', 'Books');
  expect(await list(user, '/alerts')).toMatchObject([{ lastPush: 'unsent' }]);
  for (const state of ['failed', 'sent']) {
    await bank.sql(
      `insert into push_deliveries (push_id, session_id, platform, state)
       select id, gen_random_uuid(), 'ios', $2 from pushes where alert_id = $1`,
      id,
      state,
    );
    expect(await list(user, '/alerts')).toMatchObject([{ lastPush: state }]);
  }
  const { body } = await user.patch(`/alerts/${id}`, { accountId: user.savings.id });
  expect(body).toMatchObject({ lastFiredAt: null, lastPush: null });
});

test('an account that changes between cash and debt turns its alert off, until the user has checked it', async () => {
  const user = await bank.customer();
  const fields = {
    institutionName: 'Other',
    nickname: 'Card',
    type: 'checking',
    last4: '1111',
    currentBalance: '250',
  };
  const { id: accountId } = (await user.post('/accounts', fields)).body;
  const { id } = (await user.post('/alerts', { accountId, threshold: '100' })).body;
  await user.patch(`/accounts/${accountId}`, { type: 'credit', currentBalance: '-250' });
  expect(await list(user, '/alerts')).toMatchObject([
    { enabled: false, offForNewType: true, threshold: '-100.00' },
  ]);
  expect((await user.patch(`/alerts/${id}`, { enabled: true })).body.offForNewType).toBe(false);
  expect(await bank.cli('pushes', user.username)).toEqual([]);
});

test.each([
  ['lost', 'active', 'No card was ordered'],
  ['stolen', 'closed', 'The card is closed'],
])('with no address on file, a %s card gets no order and is %s', async (reason, status, words) => {
  const user = await bank.customer({ checking: '1.00' });
  await bank.sql("update users set mailing_address = '' where id = $1", user.userId);
  const { id } = await bank.cli('card', 'add', user.checking.id);
  const refused = { status: 422, body: { code: 'address_missing', message: expect.stringContaining(words) } };
  for (let attempt = 0; attempt < 2; attempt++)
    expect(await user.post(`/cards/${id}/reorder`, { reason }, { 'idempotency-key': 'one' })).toMatchObject(
      refused,
    );
  expect(await list(user, '/cards')).toMatchObject([{ status, orderStatus: null }]);
});

test('a rejected check is pushed, and stays unseen until the user opens it', async () => {
  const user = await moneyCustomer(bank);
  const { id } = (await user.deposit('40')).body;
  expect((await user.post(`/deposits/${id}/seen`)).body.rejectionSeen).toBe(false);
  await bank.cli('deposit', id, 'under_review');
  await bank.cli('deposit', id, 'rejected', '--reason', 'Not signed');
  expect(await bank.sql('select title from pushes where user_id = $1', user.userId)).toEqual([
    { title: 'A check was not accepted' },
  ]);
  expect((await user.post(`/deposits/${id}/seen`)).body.rejectionSeen).toBe(true);
});
