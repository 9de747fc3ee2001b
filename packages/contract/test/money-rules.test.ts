import { describe, expect, test } from 'vitest';
import { checkDepositAmount } from '../src/deposits';
import { toCents } from '../src/money';
import { DEFAULT_MONEY_LIMITS as limits } from '../src/money-rules';
import { checkFunds, checkMovementAmount, checkMovementDay } from '../src/movements';
import { checkPayee, tidyPayee } from '../src/payees';

describe('each limit holds at its value and refuses one cent more', () => {
  const movement =
    (kind, { paid = '0.00' } = {}) =>
    (amount) =>
      checkMovementAmount({ kind, amount, paidThatDay: toCents(paid), limits });
  test.each([
    [
      'insufficient_funds',
      '200.00',
      (amount) => movement('transfer')(amount) ?? checkFunds(amount, '200.00'),
    ],
    ['transfer_limit', '10000.00', movement('transfer')],
    ['payment_limit', '2500.00', movement('payment')],
    ['daily_payment_limit', '0.01', movement('payment', { paid: '2499.99' })],
    ['deposit_limit', '5000.00', (amount) => checkDepositAmount(amount, 0, limits)],
    ['daily_deposit_limit', '4.35', (amount) => checkDepositAmount(amount, toCents('9995.65'), limits)],
  ])('%s at %s', (code, limit, check) => {
    expect(check(toCents(limit))).toBeUndefined();
    expect(check(toCents(limit) + 1)).toMatchObject({ code, field: 'amount' });
    expect(check(0).code).toBe('amount_not_positive');
  });
});

test.each([
  ['2027-01-15', '2027-01-14', 'date_past'],
  ['2027-01-15', '2028-01-15', undefined],
  ['2027-01-15', '2028-01-16', 'date_too_far'],
  ['2028-02-29', '2029-02-28', undefined],
  ['2028-02-29', '2029-03-01', 'date_too_far'],
])('on %s, the date %s gets %s', (today, day, code) => {
  expect(checkMovementDay(day, today)?.code).toBe(code);
});

test.each([
  [{ kind: 'company', accountRef: ' ' }, 'accountRef_missing'],
  [{ kind: 'person' }, 'contact_missing'],
  [{ kind: 'person', phone: 'call me' }, 'phone_invalid'],
  [{ kind: 'person', phone: '555-0142' }, 'phone_invalid'],
  [{ kind: 'person', phone: '000-000-0000' }, 'phone_invalid'],
  [{ kind: 'person', phone: '212-555-0142\ufe0d' }, undefined],
  [{ kind: 'person', phone: '+44 20 7946 0958' }, undefined],
  [{ kind: 'person', email: 'maya@example' }, 'email_invalid'],
  [{ kind: 'person', email: ' maya@example.com ' }, undefined],
  [{ kind: 'person', phone: '\u202a+1\u00a0(212) 555\u20110142\u202c' }, undefined],
])('the payee %j gets %s', (fields, code) => {
  expect(checkPayee(tidyPayee({ name: 'Maya', ...fields }))?.code).toBe(code);
});
