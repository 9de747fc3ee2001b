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

  test('a confirmed pair is marked again when its file is undone and imported anew', async () => {
    const user = await cardHolder();
    const debit = await user.debit('2027-02-20', '-40');
    const load = () => user.importRows('2027-02-22,PAYMENT THANK YOU,,40.00');
    const file = await load();
    await user.answer(debit, (await user.rowsOf(user.card))[0], true);
    await user.delete(`/imports/${file.id}`);
    await load();
    expect(await user.rowsOf(user.card)).toMatchObject([{ isTransfer: true }]);
  });

  test('marking both sides at once confirms the pair', async () => {
    const user = await cardHolder();
    const pair = async (day) => [await user.debit(day, '-10'), await user.type(day, '10', 'THANK YOU')];
    const sides = await pair('2027-01-05');
    const other = await bank.pool().connect();
    // Neither can commit until both are under way.
    await other.query('begin; lock transfer_pairs');
    const marking = Promise.all(sides.map((side) => user.mark(side)));
    await bank.untilWaiting(2);
    await other.query('commit').then(() => other.release());
    await marking;
    expect(await Promise.all((await pair('2027-02-05')).map(user.isMarked))).toEqual([true, true]);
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

  test('can have more digits than one balance', async () => {
    const user = await bank.customer({ checking: '900000000000', savings: '900000000000' });
    expect((await user.get('/net-worth')).body.net).toBe('1800000000000.00');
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
