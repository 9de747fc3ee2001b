import { countedAfterMove } from '@bank/contract/accounts';
import {
  cents,
  magnitude,
  negate,
  parseTypedAmount,
  toCents,
  toDecimal,
  type Cents,
} from '@bank/contract/money';
import { checkDescription, checkManualAmount, countedByDefault } from '@bank/contract/transactions';
import type { Account } from '@bank/contract/wire/accounts';
import type { ManualTransactionFields, Transaction } from '@bank/contract/wire/transactions';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { boolean, object, string, type InferType } from 'yup';
import { api } from '../../../core/api/api';
import { useEdits } from '../../../core/api/useEdits';
import { useIdempotencyKey } from '../../../core/api/useIdempotencyKey';
import { useBankToday } from '../../../core/bank-day';
import { chosenDay, ruledText, submitter, typedAmount, validAmount } from '../../../core/forms';
import { i18n } from '../../../core/i18n/i18n';
import { catchUp } from '../../../core/store/catch-up';
import { useRow } from '../../../core/store/store';
import { dayOfEntry } from '../../accounts/application/accounts';
import { deleteWithDrafts } from '../../drafts/application/deleting';

const schema = object({
  direction: string()
    .oneOf(['out', 'in'] as const)
    .required(),
  // A minus agrees with Money out, and contradicts Money in.
  amount: typedAmount(checkManualAmount).test((typed, { parent, createError }) => {
    const contradicts =
      (parent as { direction: string }).direction === 'in' && (parseTypedAmount(typed).amount ?? 0) < 0;
    return !contradicts || createError({ message: i18n.t('transactions.unsignedAmount') });
  }),
  description: ruledText(checkDescription),
  postedAt: chosenDay(),
  /** Null until the user chooses, and meanwhile it follows the date. */
  alreadyCounted: boolean().nullable().defined(),
});
type Values = InferType<typeof schema>;

function valuesOf(account: Account, row: Transaction | undefined): Values {
  const direction = account.type === 'loan' ? 'in' : 'out';
  if (!row) return { direction, amount: '', description: '', postedAt: dayOfEntry(), alreadyCounted: null };
  const { description, postedAt } = row;
  const amount = toCents(row.amount);
  return {
    direction: amount < 0 ? 'out' : 'in',
    amount: toDecimal(magnitude(amount)),
    description,
    postedAt,
    alreadyCounted: null,
  };
}

const signed = (direction: Values['direction'], amount: Cents) =>
  direction === 'out' ? negate(magnitude(amount)) : amount;

export const deleteManualTransaction = (id: string): Promise<void> =>
  deleteWithDrafts(api.call('DELETE /transactions/:id', { params: { id } }), (row) => row.id === id);

export function useManualTransactionForm(account: Account, row: Transaction | undefined) {
  const form = useForm<Values>({ resolver: yupResolver(schema), defaultValues: valuesOf(account, row) });
  const withKey = useIdempotencyKey();
  const editsOf = useEdits<ManualTransactionFields>(row);
  const today = useBankToday();
  const [direction, typed, day, chosen] = useWatch({
    control: form.control,
    name: ['direction', 'amount', 'postedAt', 'alreadyCounted'],
  });
  const saved = useRow(row?.id ?? '') ?? row;
  const asOf = account.balanceAsOf ?? today;
  const alreadyCounted = chosen ?? (saved ? countedAfterMove(saved, day, asOf) : countedByDefault(day, asOf));
  const isUpcoming = day > today && !alreadyCounted;
  const added =
    alreadyCounted || isUpcoming ? 0 : signed(direction, parseTypedAmount(typed).amount ?? cents(0));
  const replaced = saved && !saved.alreadyCounted && !saved.isUpcoming ? toCents(saved.amount) : 0;
  // A new row whose answer was lost may be in the account's balance by now.
  const [balanceWhenSent, setBalanceWhenSent] = useState<string>();
  const balance = balanceWhenSent ?? account.currentBalance;

  async function save({ amount, description, postedAt }: Values): Promise<void> {
    const body = {
      amount: toDecimal(signed(direction, validAmount(amount))),
      description,
      postedAt,
      alreadyCounted,
    };
    if (row) await api.call('PATCH /transactions/:id', { params: { id: row.id }, body: editsOf(body) });
    else {
      setBalanceWhenSent(balance);
      const params = { id: account.id };
      await withKey((idempotencyKey) =>
        api.call('POST /accounts/:id/transactions', { params, body, idempotencyKey }),
      );
    }
    await catchUp();
  }

  return {
    form,
    submitThen: (onSaved: () => void) => submitter(form, (values) => save(values).then(onSaved)),
    /** The day and the direction stay, since a statement is typed in order. */
    startAnother: () => {
      setBalanceWhenSent(undefined);
      form.setFocus('amount');
      form.reset({ ...valuesOf(account, undefined), direction, postedAt: day }, { keepFieldsRef: true });
    },
    alreadyCounted,
    countsFrom: isUpcoming ? day : undefined,
    newBalance: cents(toCents(balance) - replaced + added),
  };
}
