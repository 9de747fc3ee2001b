import { beforeEach, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { useCore } from './support/feed';
import { holdAccount } from './support/money';
import { outsideAccount } from './support/outside';

const bank = useBank();
const core = useCore(bank);
const setDay = (day) => bank.setNow(`2027-03-${day}T17:00Z`);
beforeEach(() => setDay(15));

const complete = ({ body }) => bank.cli('movement', body.id, 'completed');

/** A customer who owes 100.00 for one purchase on an outside card. */
async function cardHolder({ isLinked = true } = {}) {
  const user = await core.member();
  const newCard = () =>
    outsideAccount(user, { type: 'credit', currentBalance: '0', balanceAsOf: '2027-01-01' });
  const card = await newCard();
  await card.type('2027-03-01', '-100');
  const editPayee = async (fields) => (await user.patch(`/payees/${user.payee.id}`, fields)).body;
  const link = (account) => editPayee({ linkedAccountId: account?.id ?? null });
  if (isLinked) await link(card);
  return {
    ...user,
    card,
    newCard,
    editPayee,
    link,
    importCredit: async (day, amount) =>
      (await card.import(`Date,Description,Debit,Credit\n2027-03-${day},THANK YOU,,${amount}`)).body,
    credits: async () => (await card.rows()).filter(({ amount }) => amount > 0),
    spent: async () => (await user.get('/transactions/summary')).body.spentBeforeRefunds,
    report: ({ body }, day, status = '') =>
      user.feed([`1,@c,2027-03-${day},-${body.amount},BILL PAY,${status},,${body.confirmationCode}`]),
    async completeDue(day) {
      await setDay(day);
      for (const [from, to] of [
        ['scheduled', 'processing'],
        ['processing', 'completed'],
      ])
        await bank.sql(
          'update money_movements set status = $3 where user_id = $1 and status = $2 and scheduled_for <= bank_today()',
          ...[user.checking.userId, from, to],
        );
    },
  };
}

test("a payment is no spending, and credits the card until the card's file takes that row's place", async () => {
  const user = await cardHolder();
  expect((await user.pay('2500.01')).body.code).toBe('payment_limit');
  const payment = await user.pay('100');
  expect(payment.body.kind).toBe('payment');
  expect([await user.spent(), await user.card.balance()]).toEqual(['100.00', '-100.00']);
  await complete(payment);
  expect([await user.spent(), await user.card.balance()]).toEqual(['100.00', '0.00']);

  const [{ id }] = await user.credits();
  await setDay(20);
  await user.importCredit(17, '100.00');
  expect(await user.credits()).toMatchObject([{ id, description: 'THANK YOU', isTransfer: true }]);
  expect(await user.card.balance()).toBe('0.00');
});

test("a credit that the card's file brought first is not added again, and outlives that file", async () => {
  const user = await cardHolder();
  const payments = [await user.pay('50'), await user.pay('50')];
  const file = await user.importCredit(15, '50.00');
  for (const payment of payments) await complete(payment);
  expect(await user.credits()).toMatchObject([{ isTransfer: true }, { isTransfer: true }]);

  await user.delete(`/imports/${file.id}`);
  expect(await user.credits()).toMatchObject(Array(2).fill({ description: 'Payment from Checking' }));
  expect(await user.card.balance()).toBe('0.00');
});

test('a credit that the user has paired with the payment is not added again', async () => {
  const user = await cardHolder();
  const payment = await user.pay('100');
  await user.importCredit(15, '100.00');
  await user.patch(`/transactions/${(await user.credits())[0].id}/transfer`, { isTransfer: true });
  await complete(payment);
  expect(await user.card.balance()).toBe('0.00');
});

test('a payment that took over a week finds its credit', async () => {
  const user = await cardHolder();
  const payment = await user.pay('100');
  await setDay(24);
  await user.importCredit(23, '100.00');
  await complete(payment);
  expect(await user.card.balance()).toBe('0.00');
});

test("a late feed dates the credit by the core's day, so the card's file takes its place", async () => {
  const user = await cardHolder();
  const payment = await user.pay('100');
  await setDay(24);
  await user.report(payment, 16);
  await user.importCredit(17, '100.00');
  expect(await user.card.balance()).toBe('0.00');
});

test('a payment that fails or is voided leaves no credit, also once a file that showed it is undone', async () => {
  const [user, importer] = [await cardHolder(), await cardHolder()];
  await bank.cli('movement', (await user.pay('30')).body.id, 'failed');
  for (const payer of [user, importer]) {
    const payment = await payer.pay('60');
    await payer.report(payment, 15);
    const file = payer === importer && (await payer.importCredit(15, '60.00'));
    await payer.report(payment, 15, 'void');
    if (file) await payer.delete(`/imports/${file.id}`);
    expect([await payer.spent(), await payer.card.balance()]).toEqual(['100.00', '-100.00']);
  }
});

test.each([
  ['goes', (user) => user.delete(`/payees/${user.payee.id}`)],
  ['gets a new card number', (user) => user.editPayee({ accountRef: 'A-2' })],
  [
    'becomes another account',
    async (user) => user.editPayee({ accountRef: 'B-1', linkedAccountId: (await user.newCard()).id }),
  ],
])('every occurrence of a series keeps its account when the payee %s', async (_, change) => {
  const user = await cardHolder();
  await user.pay('30', { scheduledFor: '2027-03-16', repeat: { every: 'week' } });
  await change(user);
  for (const day of [16, 23, 30]) await user.completeDue(day);
  expect([await user.spent(), await user.card.balance()]).toEqual(['100.00', '-10.00']);
});

test('unfinished payments follow a link that is corrected or removed', async () => {
  const user = await cardHolder();
  const meant = await user.newCard();
  await user.pay('30', { repeat: { every: 'week' } });
  await user.link(meant);
  await user.completeDue(22);
  await user.pay('5');
  await user.link(null);
  await user.completeDue(29);
  expect([await user.card.balance(), await meant.balance()]).toEqual(['-100.00', '60.00']);
  expect(await user.spent()).toBe('135.00');
});

test('a new link takes earlier payments out of spending, and moves no balance', async () => {
  const user = await cardHolder({ isLinked: false });
  for (const amount of ['70', '20']) await complete(await user.pay(amount));
  await user.pay('10');
  await user.importCredit(15, '70.00');
  expect(await user.spent()).toBe('200.00');
  await user.link(user.card);
  expect([await user.spent(), await user.card.balance()]).toEqual(['100.00', '-30.00']);
  expect(await user.credits()).toMatchObject([{ isTransfer: true }]);
});

test('only an outside account can be linked, other edits keep the link, and it goes with its account', async () => {
  const user = await cardHolder();
  expect((await user.link(user.savings)).code).toBe('link_not_outside');
  expect((await user.editPayee({ name: 'My card' })).linkedAccountId).toBe(user.card.id);
  const payment = await user.pay('10');
  await user.delete(`/accounts/${user.card.id}`);
  expect((await user.editPayee({})).linkedAccountId).toBeNull();
  expect((await complete(payment)).status).toBe('completed');
});

test('a payment and the deletion of its linked account both go through at once', async () => {
  const user = await cardHolder();
  const letGo = await holdAccount(bank, user.checking);
  const paying = user.pay('10');
  await bank.untilWaiting(1);
  const deleting = user.delete(`/accounts/${user.card.id}`);
  await bank.untilWaiting(2);
  await letGo();
  expect([(await paying).status, (await deleting).status]).toEqual([201, 204]);
});
