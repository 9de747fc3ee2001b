import { isDay, type Day } from '@bank/contract/days';
import { toDecimal } from '@bank/contract/money';
import { isBankCashAccount, type MoneyLimits } from '@bank/contract/money-rules';
import {
  checkDestination,
  checkFunds,
  checkMovementAmount,
  checkMovementDay,
  paymentsOn,
  type MovementKind,
} from '@bank/contract/movements';
import { tidyPayee } from '@bank/contract/payees';
import type { Account } from '@bank/contract/wire/accounts';
import type { Movement } from '@bank/contract/wire/movements';
import type { Payee } from '@bank/contract/wire/payees';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { lazy, object } from 'yup';
import { ruledText, submitter, typedAmount, validAmount } from '../../../core/forms';
import { i18n } from '../../../core/i18n/i18n';
import { onPayeeAdded, usePayees } from '../../payees/application/payees';
import { useBankToday } from '../../../core/bank-day';
import { usePolicy } from '../../update-gate/application/policy';
import type { MovementDraft } from '../domain/draft';
import { useMovements } from './movements';

export type MovementValues = Record<
  'fromAccountId' | 'toAccountId' | 'payeeId' | 'amount' | 'scheduledFor',
  string
>;

/** What the phone knows. The bank checks again, with what it knows. */
interface Known {
  kind: MovementKind;
  today: Day;
  accounts: Account[];
  payees: Payee[];
  movements: Movement[];
  limits: MoneyLimits;
}

const unchosen = (key: 'movements.chooseAccount' | 'movements.choosePayee' | 'common.dayMissing') => ({
  code: 'unchosen',
  message: i18n.t(key),
});

const schemaFor = ({ kind, today, accounts, payees, movements, limits }: Known) =>
  lazy(({ fromAccountId, toAccountId, scheduledFor }: MovementValues) => {
    const from = accounts.find(({ id }) => id === fromAccountId);
    const to = accounts.find(({ id }) => id === toAccountId);
    const paidThatDay = paymentsOn(scheduledFor, movements);
    return object({
      fromAccountId: ruledText(() => (from ? undefined : unchosen('movements.chooseAccount'))),
      toAccountId: ruledText(() => {
        if (kind !== 'transfer') return undefined;
        return to ? checkDestination(to.id, fromAccountId) : unchosen('movements.chooseAccount');
      }),
      payeeId: ruledText((payeeId) =>
        kind !== 'payment' || payees.some(({ id }) => id === payeeId)
          ? undefined
          : unchosen('movements.choosePayee'),
      ),
      amount: typedAmount(
        (amount) =>
          checkMovementAmount({ kind, amount, paidThatDay, limits }) ??
          (from && scheduledFor === today ? checkFunds(amount, from.availableBalance) : undefined),
      ),
      scheduledFor: ruledText((day) =>
        isDay(day) ? checkMovementDay(day, today) : unchosen('common.dayMissing'),
      ),
    });
  });

function draftOf(values: MovementValues, { kind, payees }: Known): MovementDraft {
  const payee = kind === 'payment' ? payees.find(({ id }) => id === values.payeeId) : undefined;
  return {
    kind,
    fromAccountId: values.fromAccountId,
    toAccountId: kind === 'transfer' ? values.toAccountId : null,
    payeeId: payee?.id ?? null,
    payee: payee ? tidyPayee(payee) : null,
    amount: toDecimal(validAmount(values.amount)),
    scheduledFor: values.scheduledFor,
  };
}

/** `accounts` are those at the bank. */
export function useMovementForm(
  kind: MovementKind,
  accounts: Account[],
  onReview: (draft: MovementDraft) => void,
) {
  const today = useBankToday();
  const known = {
    kind,
    today,
    accounts,
    payees: usePayees().items ?? [],
    movements: useMovements().items ?? [],
    limits: usePolicy().limits,
  };
  const sources = accounts.filter(isBankCashAccount);
  const form = useForm<MovementValues>({
    resolver: yupResolver(schemaFor(known)),
    defaultValues: {
      fromAccountId: sources[0]?.id ?? '',
      toAccountId: accounts.find((account) => account !== sources[0])?.id ?? '',
      payeeId: '',
      amount: '',
      scheduledFor: today,
    },
  });

  useEffect(() => {
    if (!form.getFieldState('scheduledFor').isDirty) form.resetField('scheduledFor', { defaultValue: today });
  }, [form, today]);
  useEffect(() => onPayeeAdded(({ id }) => form.setValue('payeeId', id)), [form]);

  // One field's error can be mended in another: a later date lifts the balance rule.
  const [fromAccountId, payeeId, scheduledFor] = form.watch(['fromAccountId', 'payeeId', 'scheduledFor']);
  const payeeCount = known.payees.length;
  useEffect(() => {
    const flagged = (['toAccountId', 'payeeId', 'amount'] as const).filter(
      (name) => form.getFieldState(name).invalid,
    );
    if (flagged.length > 0) void form.trigger(flagged);
  }, [form, kind, fromAccountId, payeeId, payeeCount, scheduledFor]);

  const review = submitter(form, (values) => Promise.resolve(onReview(draftOf(values, known))));
  return { control: form.control, review, today, sources, limits: known.limits };
}
