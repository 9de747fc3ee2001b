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
import { useForm, useWatch } from 'react-hook-form';
import { boolean, object, string, type InferType } from 'yup';
import { api } from '../../../core/api/api';
import { useEdits } from '../../../core/api/useEdits';
import { useIdempotencyKey } from '../../../core/api/useIdempotencyKey';
import { chosenDay, ruledText, submitter, typedAmount, validAmount } from '../../../core/forms';
import { phoneToday } from '../../../core/i18n/dates';
import { i18n } from '../../../core/i18n/i18n';
import { catchUp } from '../../../core/store/catch-up';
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

function valuesOf(row: Transaction | undefined): Values {
  if (!row)
    return { direction: 'out', amount: '', description: '', postedAt: phoneToday(), alreadyCounted: null };
  const { description, postedAt, alreadyCounted } = row;
  const amount = toCents(row.amount);
  return {
    direction: amount < 0 ? 'out' : 'in',
    amount: toDecimal(magnitude(amount)),
    description,
    postedAt,
    alreadyCounted,
  };
}

const signed = (direction: Values['direction'], amount: Cents) =>
  direction === 'out' ? negate(magnitude(amount)) : amount;

export const deleteManualTransaction = (id: string): Promise<void> =>
  deleteWithDrafts(api.call('DELETE /transactions/:id', { params: { id } }), (row) => row.id === id);

export function useManualTransactionForm(
  account: Account,
  row: Transaction | undefined,
  onSaved: () => void,
) {
  const form = useForm<Values>({ resolver: yupResolver(schema), defaultValues: valuesOf(row) });
  const withKey = useIdempotencyKey();
  const editsOf = useEdits<ManualTransactionFields>(row);
  const [direction, typed, day, chosen] = useWatch({
    control: form.control,
    name: ['direction', 'amount', 'postedAt', 'alreadyCounted'],
  });
  const alreadyCounted = chosen ?? countedByDefault(day, account.balanceAsOf);
  const added = alreadyCounted ? 0 : signed(direction, parseTypedAmount(typed).amount ?? cents(0));
  const replaced = row && !row.alreadyCounted ? toCents(row.amount) : 0;

  const submit = submitter(form, async ({ amount, description, postedAt }) => {
    const body = {
      amount: toDecimal(signed(direction, validAmount(amount))),
      description,
      postedAt,
      alreadyCounted,
    };
    if (row) {
      const edit = { params: { id: row.id }, body: editsOf(body) };
      await api.call('PATCH /transactions/:id', edit);
    } else {
      const params = { id: account.id };
      await withKey((idempotencyKey) =>
        api.call('POST /accounts/:id/transactions', { params, body, idempotencyKey }),
      );
    }
    await catchUp();
    onSaved();
  });
  return {
    form,
    submit,
    alreadyCounted,
    newBalance: cents(toCents(account.currentBalance) - replaced + added),
  };
}
