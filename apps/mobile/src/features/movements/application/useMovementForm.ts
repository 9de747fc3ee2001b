import { toDecimal } from '@bank/contract/money';
import { isBankCashAccount } from '@bank/contract/money-rules';
import { checkDestination, lastSchedulableDay, tidyMemo, type MovementKind } from '@bank/contract/movements';
import { checkRepeatCount, checkRepeatUntil, type RepeatPeriod } from '@bank/contract/repeats';
import type { Account } from '@bank/contract/wire/accounts';
import type { Repeat } from '@bank/contract/wire/movements';
import type { Payee } from '@bank/contract/wire/payees';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { lazy, object, string } from 'yup';
import { ruledText, submitter, validAmount } from '../../../core/forms';
import { onPayeeAdded, usePayees } from '../../payees/application/payees';
import type { MovementDraft, MovementStart } from '../domain/draft';
import { ruledDay, sharedRules, unchosen, useKnown, useRecheck, type Known } from './form-rules';

export const ENDINGS = ['never', 'count', 'until'] as const;

export type MovementValues = Record<
  'fromAccountId' | 'toAccountId' | 'payeeId' | 'amount' | 'scheduledFor' | 'memo' | 'count' | 'until',
  string
> & { every: RepeatPeriod | 'once'; ending: (typeof ENDINGS)[number] };

type Choices = Known & { kind: MovementKind; payees: Payee[] };

function repeatOf({ every, ending, count, until }: MovementValues): Repeat | undefined {
  if (every === 'once') return undefined;
  if (ending === 'count') return { every, count: Number(count) };
  return ending === 'until' ? { every, until } : { every };
}

const schemaFor = (known: Choices) =>
  lazy((values: MovementValues) => {
    const { kind, accounts, payees } = known;
    const checkChosen = (id: string) =>
      accounts.some((account) => account.id === id) ? undefined : unchosen('movements.chooseAccount');
    const { count, until } = repeatOf(values) ?? {};
    return object({
      fromAccountId: ruledText(checkChosen),
      toAccountId: ruledText((id) =>
        kind === 'transfer' ? (checkChosen(id) ?? checkDestination(id, values.fromAccountId)) : undefined,
      ),
      payeeId: ruledText((payeeId) =>
        kind !== 'payment' || payees.some(({ id }) => id === payeeId)
          ? undefined
          : unchosen('movements.choosePayee'),
      ),
      ...sharedRules({ ...values, kind }, known),
      every: string<MovementValues['every']>().defined(),
      ending: string().oneOf(ENDINGS).defined(),
      count: ruledText(() => (typeof count === 'number' ? checkRepeatCount(count) : undefined)),
      until:
        until === undefined
          ? string().defined()
          : ruledDay((day) => checkRepeatUntil(day, values.scheduledFor)),
    });
  });

/** Exactly as saved, since the bank compares them. */
const detailsOf = ({ kind, name, accountRef, phone, email }: Payee) => ({
  kind,
  name,
  accountRef,
  phone,
  email,
});

function draftOf(values: MovementValues, { kind, payees }: Choices): MovementDraft {
  const payee = kind === 'payment' ? payees.find(({ id }) => id === values.payeeId) : undefined;
  return {
    kind,
    fromAccountId: values.fromAccountId,
    toAccountId: kind === 'transfer' ? values.toAccountId : null,
    payeeId: payee?.id ?? null,
    payee: payee ? detailsOf(payee) : null,
    amount: toDecimal(validAmount(values.amount)),
    scheduledFor: values.scheduledFor,
    memo: tidyMemo(values.memo),
    repeat: repeatOf(values),
  };
}

/** `accounts` are those at the bank. */
export function useMovementForm(
  { kind, accounts, start }: { kind: MovementKind; accounts: Account[]; start: MovementStart | undefined },
  onReview: (draft: MovementDraft) => void,
) {
  const [known, payees] = [useKnown(), usePayees().items];
  const choices = useMemo(() => ({ ...known, kind, payees: payees ?? [] }), [known, kind, payees]);
  const { today, limits } = known;
  const sources = accounts.filter(isBankCashAccount);
  const fromAccountId = start?.fromAccountId ?? sources[0]?.id ?? '';
  const form = useForm<MovementValues>({
    resolver: yupResolver(schemaFor(choices)),
    defaultValues: {
      fromAccountId,
      toAccountId: start?.toAccountId ?? accounts.find(({ id }) => id !== fromAccountId)?.id ?? '',
      payeeId: start?.payeeId ?? '',
      amount: start?.amount ?? '',
      memo: start?.memo ?? '',
      scheduledFor: today,
      every: 'once',
      ending: 'never',
      count: '',
      until: lastSchedulableDay(today),
    },
  });

  useEffect(() => {
    if (!form.getFieldState('scheduledFor').isDirty) form.resetField('scheduledFor', { defaultValue: today });
  }, [form, today]);
  useEffect(() => onPayeeAdded(({ id }) => form.setValue('payeeId', id)), [form]);
  useRecheck(form, choices);

  const review = submitter(form, (values) => Promise.resolve(onReview(draftOf(values, choices))));
  return { control: form.control, review, today, sources, limits };
}
