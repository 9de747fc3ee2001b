import { DEFAULT_MONEY_LIMITS } from '@bank/contract/money-rules';
import { checkFunds } from '@bank/contract/movements';
import { expect, test } from 'vitest';
import { useBank } from './support/bank';
import { moneyCustomer, outcome } from './support/money';

const bank = useBank();
const published = async () => (await bank.http.get('/config')).body.limits;

test('a new bank has the limits that the app assumes until it has asked', async () => {
  expect(await published()).toEqual(DEFAULT_MONEY_LIMITS);
  expect(await bank.cli('limits')).toEqual(DEFAULT_MONEY_LIMITS);
});

test('each limit follows the command or plain SQL at once, up or down', async () => {
  const user = await moneyCustomer(bank);
  await bank.cli('limits', '--transfer', '$20,000', '--payment', '100', '--daily-payment', '150.50');
  await bank.sql('update money_limits set deposit = 6000, daily_deposit = 7000');
  expect(await published()).toEqual({
    transfer: '20000.00',
    payment: '100.00',
    dailyPayment: '150.50',
    deposit: '6000.00',
    dailyDeposit: '7000.00',
  });
  for (const [action, amount, expected] of [
    ['transfer', '20000.01', 'transfer_limit'],
    ['transfer', '20000', 'processing'],
    ['pay', '100.01', 'payment_limit'],
    ['pay', '100', 'processing'],
    ['pay', '50.51', 'daily_payment_limit'],
    ['pay', '50.50', 'processing'],
    ['deposit', '6000.01', 'deposit_limit'],
    ['deposit', '6000', 'submitted'],
    ['deposit', '1000.01', 'daily_deposit_limit'],
  ])
    expect(await outcome(user[action](amount)), `${action} ${amount}`).toBe(expected);
});

test('a limit that is no positive amount is refused, and nothing changes', async () => {
  const before = await published();
  await expect(bank.cli('limits', '--payment', '5', '--transfer', '0')).rejects.toThrow('greater than 0');
  await expect(bank.sql("update money_limits set payment = 'NaN'")).rejects.toThrow('money_limits_positive');
  await expect(bank.sql('delete from money_limits')).rejects.toThrow('cannot be removed');
  expect(await published()).toEqual(before);
});

test("the database's refusal of short funds is the one that the form gives", async () => {
  const user = await moneyCustomer(bank, '1.00');
  expect((await user.transfer('1.01')).body).toMatchObject(checkFunds(101, '1.00'));
});
