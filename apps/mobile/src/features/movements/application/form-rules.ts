import { isDay, type Day } from '@bank/contract/days';
import type { MoneyLimits } from '@bank/contract/money-rules';
import {
  checkFunds,
  checkMemo,
  checkMovementAmount,
  checkMovementDay,
  checkPayoff,
  paymentsOn,
} from '@bank/contract/movements';
import type { Refusal } from '@bank/contract/refusal';
import type { Account } from '@bank/contract/wire/accounts';
import type { Movement } from '@bank/contract/wire/movements';
import { useEffect, useMemo } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useBankToday } from '../../../core/bank-day';
import { ruledText, typedAmount } from '../../../core/forms';
import { i18n } from '../../../core/i18n/i18n';
import { useAccounts } from '../../accounts/application/accounts';
import { usePolicy } from '../../update-gate/application/policy';
import { totalOf } from '../domain/outlook';
import { useMovements } from './movements';

/** What the phone knows. The bank checks again, with what it knows. */
export interface Known {
  today: Day;
  accounts: Account[];
  movements: Movement[];
  limits: MoneyLimits;
}

/** An item that is being edited does not count against itself. */
export function useKnown(editedId?: string): Known {
  const [today, accounts, movements] = [useBankToday(), useAccounts().items, useMovements().items];
  const { limits } = usePolicy();
  return useMemo(
    () => ({
      today,
      accounts: accounts ?? [],
      movements: movements?.filter(({ id }) => id !== editedId) ?? [],
      limits,
    }),
    [today, accounts, movements, limits, editedId],
  );
}

export const unchosen = (key: 'movements.chooseAccount' | 'movements.choosePayee' | 'common.dayMissing') => ({
  code: 'unchosen',
  message: i18n.t(key),
});

export const ruledDay = (check: (day: Day) => Refusal | undefined) =>
  ruledText((day) => (isDay(day) ? check(day) : unchosen('common.dayMissing')));

type Route = Pick<Movement, 'kind' | 'fromAccountId' | 'toAccountId' | 'scheduledFor'>;

/** The rules of the fields that a new item and an edit share. */
export function sharedRules({ kind, fromAccountId, toAccountId, scheduledFor }: Route, known: Known) {
  const { today, accounts, movements, limits } = known;
  const from = accounts.find(({ id }) => id === fromAccountId);
  const loan = accounts.find(({ id, type }) => kind === 'transfer' && id === toAccountId && type === 'loan');
  const promised = movements.filter(
    (item) =>
      item.toAccountId === toAccountId && (item.status === 'scheduled' || item.status === 'processing'),
  );
  return {
    amount: typedAmount(
      (amount) =>
        checkMovementAmount({ kind, amount, paidThatDay: paymentsOn(scheduledFor, movements), limits }) ??
        (loan && checkPayoff(amount, loan, totalOf(promised))) ??
        (from && scheduledFor === today ? checkFunds(amount, from.availableBalance) : undefined),
    ),
    scheduledFor: ruledDay((day) => checkMovementDay(day, today)),
    memo: ruledText(checkMemo),
  };
}

/** An error can be mended elsewhere: by a later date, a credit, or a payment that was canceled. */
export function useRecheck<Values extends FieldValues>(form: UseFormReturn<Values>, known: object): void {
  const values = JSON.stringify(form.watch());
  useEffect(() => {
    const names = Object.keys(form.getValues()) as Path<Values>[];
    // One that the bank gave has no type, and the phone's rules may not know of it.
    const flagged = names.filter((name) => form.getFieldState(name).error?.type);
    if (flagged.length > 0) void form.trigger(flagged);
  }, [form, known, values]);
}
