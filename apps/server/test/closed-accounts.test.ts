import { beforeEach, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { holdAccount, moneyCustomer, outcome } from './support/money';

const bank = useBank();
beforeEach(() => bank.setNow('2026-05-10T15:00:00Z'));

const charge = ({ id }, amount) =>
  bank.cli('card', 'charge', id, '--amount', amount, '--description', 'Books');

test('a closed account takes no movement, deposit, charge or card, and keeps its history', async () => {
  const user = await moneyCustomer(bank, '500.00', '100.00');
  const card = await bank.cli('card', 'add', user.checking.id);
  await user.post('/alerts', { accountId: user.checking.id, threshold: '50.00' });
  await bank.cli('account', 'close', user.checking.id);

  const back = { fromAccountId: user.savings.id, toAccountId: user.checking.id };
  for (const request of [user.transfer('1'), user.transfer('1', back), user.pay('1'), user.deposit('1')])
    expect(await outcome(request)).toBe('account_closed');
  await expect(charge(card, '1')).rejects.toThrow('the account is closed');
  await expect(bank.cli('card', 'add', user.checking.id)).rejects.toThrow('That account is closed');

  expect((await user.get('/accounts')).body.items).toMatchObject([
    { closedOn: '2026-05-10' },
    { closedOn: null },
  ]);
  expect((await user.get('/cards')).body.items).toMatchObject([{ status: 'closed' }]);
  expect((await user.get('/alerts')).body.items).toMatchObject([{ enabled: false }]);
  expect((await user.get(`/accounts/${user.checking.id}/transactions`)).body.items).toHaveLength(1);
});

test('closing fails the scheduled items from and to the account, with a reason', async () => {
  const user = await moneyCustomer(bank, '500.00', '100.00');
  const later = { scheduledFor: '2026-05-20' };
  const items = [
    await user.transfer('1', later),
    await user.pay('1', { ...later, fromAccountId: user.savings.id }),
    await user.pay('1', later),
  ];
  await bank.cli('account', 'close', user.savings.id);
  const failed = { status: 'failed', failureReason: 'Savings is closed as of May 10, 2026' };
  expect(await Promise.all(items.map(({ body }) => user.movement(body.id)))).toMatchObject([
    failed,
    failed,
    { status: 'scheduled' },
  ]);
});

test('a transfer or check that was on its way cannot be completed into the closed account, only returned', async () => {
  const user = await moneyCustomer(bank, '500.00', '100.00');
  const back = { fromAccountId: user.savings.id, toAccountId: user.checking.id };
  const [{ body: transfer }, { body: check }] = [await user.transfer('10', back), await user.deposit('20')];
  await bank.cli('account', 'close', user.checking.id);
  await expect(bank.cli('movement', transfer.id, 'completed')).rejects.toThrow('has closed');
  await bank.cli('deposit', check.id, 'under_review');
  await expect(bank.cli('deposit', check.id, 'accepted')).rejects.toThrow('has closed');
  await bank.cli('movement', transfer.id, 'failed');
  expect(await user.balances()).toEqual(['500.00/500.00', '100.00/100.00']);
});

test('an edit that meets the closing of its account is told that it is too late', async () => {
  const user = await moneyCustomer(bank);
  const { id } = (await user.transfer('1', { scheduledFor: '2026-05-20' })).body;
  const letGo = await holdAccount(bank, user.savings);
  const closing = bank.run('account', 'close', user.savings.id);
  await bank.untilWaiting(1);
  const editing = user.patch(`/movements/${id}`, { amount: '2' });
  await bank.untilWaiting(2);
  await letGo();
  expect([(await closing).code, await outcome(editing)]).toEqual([0, 'not_editable']);
});

test('an account that closes on a later day works until then', async () => {
  const user = await moneyCustomer(bank);
  await bank.cli('card', 'add', user.checking.id);
  expect(await bank.cli('account', 'close', user.checking.id, '--date', '2026-05-15')).toMatchObject({
    closedOn: null,
  });
  expect(await outcome(user.transfer('1'))).toBe('processing');
  expect(await outcome(user.transfer('1', { scheduledFor: '2026-05-15' }))).toBe('account_closed');

  await bank.setNow('2026-05-15T15:00:00Z');
  expect(await outcome(user.transfer('1'))).toBe('account_closed');
  await bank.runJob('close_due_accounts');
  expect((await user.get('/cards')).body.items).toMatchObject([{ status: 'closed' }]);
});

test('charges are declined beyond the available balance, even when they come at once', async () => {
  const user = await moneyCustomer(bank, '100.00');
  const card = await bank.cli('card', 'add', user.checking.id);
  await expect(charge(card, '100.01')).rejects.toThrow('Declined: it exceeds the available balance');
  const tries = await Promise.allSettled([1, 2, 3, 4].map(() => charge(card, '50.00')));
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
  expect(await user.balances()).toEqual(['0.00/100.00', '0.00/0.00']);
});
