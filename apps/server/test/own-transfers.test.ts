import { beforeEach, describe, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { form } from './support/http';
import { moneyCustomer } from './support/money';

const bank = useBank();
beforeEach(() => bank.setNow('2027-03-15T17:00Z'));

async function cardHolder() {
  const user = await moneyCustomer(bank, '1000.00');
  const outside = async (type, currentBalance, balanceAsOf) => {
    const names = { institutionName: 'Lakeside', nickname: type, last4: '1111' };
    return (await user.post('/accounts', { ...names, type, currentBalance, balanceAsOf })).body;
  };
  const card = await outside('credit', '0', '2027-01-01');
  const rowsOf = async ({ id }) => (await user.get(`/accounts/${id}/transactions`)).body.items;
  return {
    ...user,
    outside,
    card,
    rowsOf,
    type: async (postedAt, amount, description = 'By hand', { id } = card) =>
      (await user.post(`/accounts/${id}/transactions`, { postedAt, amount, description })).body,
    debit: (day, amount, description = 'LAKESIDE CARD AUTOPAY') =>
      bank.post(user.checking, amount, description, '--date', day),
    importRows: async (...lines) => {
      const file = Buffer.from(['Date,Description,Debit,Credit', ...lines].join('\n'));
      return (await user.post(`/accounts/${card.id}/imports`, form({ file }))).body;
    },
    mark: ({ id }, isTransfer = true) => user.patch(`/transactions/${id}/transfer`, { isTransfer }),
    answer: (from, to, isTransfer) =>
      user.patch('/transfer-suggestions', { fromId: from.id, toId: to.id, isTransfer }),
    suggested: async () =>
      (await user.get('/transfer-suggestions')).body.items.map(({ fromId, toId }) => [fromId, toId]),
    isMarked: async ({ id }) => (await user.get(`/transactions/${id}`)).body.isTransfer,
    spent: async () => (await user.get('/transactions/summary')).body.spentBeforeRefunds,
    owed: async () =>
      (await user.get('/accounts')).body.items.find(({ id }) => id === card.id).currentBalance,
  };
}

describe('marks and pairs', () => {
  test('a purchase on a card and the payment of that card are spent once', async () => {
    const user = await cardHolder();
    await user.type('2027-03-01', '-100');
    const { body: payment } = await user.pay('100');
    await bank.cli('movement', payment.id, 'completed');
    const [debit] = await user.rowsOf(user.checking);
    expect(await user.spent()).toBe('200.00');
    expect((await user.mark(debit)).body).toEqual({ ...debit, isTransfer: true });
    expect(await user.spent()).toBe('100.00');
    await user.mark(debit, false);
    expect(await user.spent()).toBe('200.00');
  });

  test('a deposit can be marked, while both sides of a transfer made in the app keep their mark', async () => {
    const user = await cardHolder();
    const { body: deposit } = await user.deposit('40');
    for (const status of ['under_review', 'accepted']) await bank.cli('deposit', deposit.id, status);
    expect((await user.mark((await user.rowsOf(user.checking))[0])).body).toMatchObject({
      amount: '40.00',
      isTransfer: true,
    });
    await bank.cli('movement', (await user.transfer('25')).body.id, 'completed');
    for (const account of [user.checking, user.savings]) {
      const [side] = await user.rowsOf(account);
      expect(await user.mark(side, false)).toMatchObject({
        status: 409,
        body: { code: 'belongs_to_movement' },
      });
      expect((await user.get(`/transactions/${side.id}/transfer`)).body.isFixed).toBe(true);
    }
  });

  test('opposite rows in two accounts within 5 days are suggested one for one, and never marked unasked', async () => {
    const user = await cardHolder();
    const [far, near] = [await user.debit('2027-02-01', '-50'), await user.debit('2027-02-04', '-50')];
    const credit = await user.type('2027-02-06', '50');
    await user.debit('2027-02-10', '-60');
    await user.type('2027-02-16', '60');
    await user.type('2027-02-20', '-70');
    await user.type('2027-02-21', '70', 'A refund in the same account');
    await user.type('2027-03-15', '-1000', 'Opposite to the opening balance');
    await bank.sql(
      'update transactions set is_reversed = true where id = $1',
      (await user.debit('2027-03-01', '-80')).id,
    );
    await user.type('2027-03-01', '80');
    expect(await user.suggested()).toEqual([[near.id, credit.id]]);
    expect(await user.isMarked(near)).toBe(false);

    await user.answer(near, credit, false);
    expect(await user.suggested()).toEqual([[far.id, credit.id]]);
    for (const _repeat of [1, 2]) expect((await user.answer(far, credit, true)).status).toBe(204);
    expect(await Promise.all([far, near, credit].map(user.isMarked))).toEqual([true, false, true]);
    expect(await user.suggested()).toEqual([]);
    expect((await user.answer(near, credit, true)).body.code).toBe('not_a_pair');
  });

  test('once a pair is confirmed, later ones of the same two merchants are marked, until a mark is taken off', async () => {
    const user = await cardHolder();
    const pair = async (day, amount, merchant?) => [
      await user.debit(day, `-${amount}`, merchant),
      await user.type(day, amount, 'PAYMENT THANK YOU'),
    ];
    const marks = (rows) => Promise.all(rows.map(user.isMarked));
    const [earlier, confirmed, later] = [
      await pair('2027-01-05', '10'),
      await pair('2027-01-20', '20'),
      await pair('2027-02-05', '30'),
    ];
    await user.mark(confirmed[0]);
    expect((await user.get(`/transactions/${confirmed[0].id}/transfer`)).body.otherSide.id).toBe(
      confirmed[1].id,
    );
    expect(await marks(later)).toEqual([false, false]);
    await user.mark(confirmed[1]);
    expect(await marks([...earlier, ...later])).toEqual([false, false, true, true]);
    expect(await marks(await pair('2027-02-10', '35', 'Corner Pantry'))).toEqual([false, false]);

    const debit = await user.debit('2027-02-20', '-40');
    await user.importRows('2027-02-22,PAYMENT THANK YOU,,40.00', '2027-02-23,PAYMENT THANK YOU,,40.00');
    expect(await marks([debit, ...(await user.rowsOf(user.card)).slice(0, 2)])).toEqual([true, false, true]);
    expect(await user.owed()).toBe('175.00');

    await user.mark(debit, false);
    expect(await marks(await pair('2027-03-05', '50'))).toEqual([false, false]);
  });
});

describe('a linked payee', () => {
  async function linked() {
    const user = await cardHolder();
    await user.type('2027-03-01', '-100');
    const { body } = await user.patch(`/payees/${user.payee.id}`, { linkedAccountId: user.card.id });
    expect(body.linkedAccountId).toBe(user.card.id);
    return user;
  }

  test("its payment is no spending, and credits the card until the card's file takes that row's place", async () => {
    const user = await linked();
    expect((await user.pay('2500.01')).body.code).toBe('payment_limit');
    const { body: payment } = await user.pay('100');
    expect([payment.kind, await user.spent(), await user.owed()]).toEqual(['payment', '100.00', '-100.00']);
    await bank.cli('movement', payment.id, 'completed');
    expect([await user.spent(), await user.owed()]).toEqual(['100.00', '0.00']);

    const [typed] = await user.rowsOf(user.card);
    await bank.setNow('2027-03-20T17:00Z');
    await user.importRows('2027-03-17,PAYMENT THANK YOU,,100.00');
    expect(await user.rowsOf(user.card)).toMatchObject([
      { id: typed.id, description: 'PAYMENT THANK YOU', isTransfer: true },
      { amount: '-100.00' },
    ]);
    expect(await user.owed()).toBe('0.00');
  });

  test("a credit that the card's file brought first is not added again", async () => {
    const user = await linked();
    const payments = [await user.pay('50'), await user.pay('50')];
    await user.importRows('2027-03-15,PAYMENT THANK YOU,,50.00');
    for (const { body } of payments) await bank.cli('movement', body.id, 'completed');
    expect(await user.rowsOf(user.card)).toMatchObject([{ isTransfer: true }, { isTransfer: true }, {}]);
    expect(await user.owed()).toBe('0.00');
  });

  test('a failed payment credits nothing, and a scheduled one keeps its account when the payee goes', async () => {
    const user = await linked();
    await bank.cli('movement', (await user.pay('30')).body.id, 'failed');
    const { body: scheduled } = await user.pay('60', { scheduledFor: '2027-03-16' });
    await user.delete(`/payees/${user.payee.id}`);
    await bank.setNow('2027-03-16T17:00Z');
    await bank.sql(
      "update money_movements set status = 'processing' where id = $1 and status = 'scheduled'",
      scheduled.id,
    );
    await bank.cli('movement', scheduled.id, 'completed');
    expect([await user.spent(), await user.owed()]).toEqual(['100.00', '-40.00']);
  });

  test('only an outside account can be linked, other edits keep the link, and it goes with its account', async () => {
    const user = await linked();
    const edit = async (fields) => (await user.patch(`/payees/${user.payee.id}`, fields)).body;
    expect((await edit({ linkedAccountId: user.savings.id })).code).toBe('link_not_outside');
    expect((await edit({ name: 'My card' })).linkedAccountId).toBe(user.card.id);
    const { body: payment } = await user.pay('10');
    await user.delete(`/accounts/${user.card.id}`);
    expect((await edit({})).linkedAccountId).toBeNull();
    expect((await bank.cli('movement', payment.id, 'completed')).status).toBe('completed');
  });
});

describe('net worth', () => {
  const byMonth = async (user) =>
    (await user.get('/net-worth')).body.byMonth.map(({ month, net, accountsMissing }) => [
      month,
      net,
      accountsMissing,
    ]);

  test('a customer with no accounts has no months', async () => {
    const { body } = await (await bank.customer()).get('/net-worth');
    expect(body).toEqual({ assets: '0.00', debts: '0.00', net: '0.00', byMonth: [] });
  });

  test('counts by sign, leaves out holds and future rows, and starts each account where its data does', async () => {
    const user = await cardHolder();
    await user.type('2027-01-01', '-5');
    await user.type('2027-02-10', '-100');
    await user.type('2027-03-20', '-900');
    await user.transfer('150');
    await bank.post(user.savings, '-20', 'Overdraft');
    await user.outside('credit', '7', '2027-03-15');
    expect((await user.get('/net-worth')).body).toMatchObject({
      assets: '1007.00',
      debts: '125.00',
      net: '882.00',
    });
    expect(await byMonth(user)).toEqual([
      ['2027-01', '-5.00', 2],
      ['2027-02', '-105.00', 2],
      ['2027-03', '882.00', 0],
    ]);
  });

  test('earlier months follow from the balances stated then, and from the rows before the first', async () => {
    const user = await cardHolder();
    await user.delete(`/accounts/${user.card.id}`);
    const fund = await user.outside('savings', '5000', '2026-12-10');
    const state = (currentBalance, balanceAsOf) =>
      user.patch(`/accounts/${fund.id}`, { currentBalance, balanceAsOf });
    await state('500', '2026-12-10');
    await user.type('2026-11-05', '30', 'Before', fund);
    await user.type('2026-12-05', '20', 'Before', fund);
    await user.type('2026-12-20', '-10', 'After', fund);
    await state('800', '2027-02-01');
    expect(await byMonth(user)).toEqual([
      ['2026-11', '480.00', 1],
      ['2026-12', '490.00', 1],
      ['2027-01', '490.00', 1],
      ['2027-02', '800.00', 1],
      ['2027-03', '1800.00', 0],
    ]);
  });
});
