import { maskedAccountRef } from '@bank/contract/payees';
import { expect, test } from 'vitest';
import { firstShortfall, recentOf, recentPayeesFirst } from '../../src/features/movements/domain/outlook';

const accounts = [
  { id: 'checking', availableBalance: '100.00' },
  { id: 'savings', availableBalance: '900.00' },
];
const item = (day, amount, more = {}) => ({
  status: 'scheduled',
  scheduledFor: `2031-${day}`,
  amount,
  fromAccountId: 'checking',
  toAccountId: null,
  ...more,
});
const topUp = (day, more = {}) =>
  item(day, '50.00', { fromAccountId: 'savings', toAccountId: 'checking', ...more });
const weekly = (amount, more = {}) =>
  item('01-05', amount, {
    repeat: { every: 'week', occurrence: 2, nextOn: '2031-01-12', nextAmount: '30.00', ...more },
  });

test.each([
  ['what fits exactly', [item('01-05', '100.00')], undefined],
  ['two that fit only apart', [item('01-09', '60.00'), item('01-05', '60.00')], 2000],
  ['a transfer on its way', [item('01-05', '150.00'), topUp('01-01', { status: 'processing' })], undefined],
  ['a transfer the day before', [item('01-05', '150.00'), topUp('01-04')], undefined],
  ['a transfer on the same day', [item('01-05', '150.00'), topUp('01-05')], 5000],
  ['four weeks of a series', [weekly('30.00')], 2000],
  ['a series with three left', [weekly('30.00', { count: 4 })], undefined],
  ['a series that ends on a day', [weekly('30.00', { until: '2031-01-25' })], undefined],
  ['a series whose next one alone was raised', [weekly('90.00')], 8000],
  ['a payment months away', [item('04-01', '999.00')], undefined],
])('the shortfall under %s', (_, movements, cents) => {
  expect(firstShortfall(accounts, movements, '2031-01-01')?.amount).toBe(cents);
});

test('Recent goes by the date shown, and payees by their latest payment', () => {
  const made = [
    item('01-02', '1', { status: 'failed', payeeId: 'b' }),
    item('01-09', '2', { status: 'completed', payeeId: 'c' }),
  ];
  expect(recentOf(made).map(({ amount }) => amount)).toEqual(['2', '1']);
  expect(recentPayeesFirst([{ id: 'a' }, { id: 'b' }, { id: 'c' }], made)).toEqual([
    { id: 'c' },
    { id: 'a' },
    { id: 'b' },
  ]);
});

test("only a reference as long as a card's number is masked", () => {
  expect(['4111 1111 1111 1111', 'Amex 3782-822463-10005', '4410-22871'].map(maskedAccountRef)).toEqual([
    '•••• 1111',
    'Amex •••• 0005',
    '4410-22871',
  ]);
});
