import { toDecimal } from '@bank/contract/money';
import { tidyMemo } from '@bank/contract/movements';
import type { Movement, MovementEdits } from '@bank/contract/wire/movements';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { lazy, object, string } from 'yup';
import { useEdits } from '../../../core/api/useEdits';
import { submitter, validAmount } from '../../../core/forms';
import { sharedRules, useKnown, useRecheck } from './form-rules';
import { editMovement } from './movements';
import { usePayeeApproval } from './usePayeeApproval';

export const EDIT_SCOPES = ['one', 'later'] as const;

type Fields = Pick<Movement, 'amount' | 'scheduledFor' | 'memo'>;
type Values = Record<keyof Fields | 'scope', string>;

export function useEditForm(movement: Movement, onSaved: (saved: Movement) => void) {
  const known = useKnown(movement.id);
  const schema = lazy(({ scheduledFor }: Values) =>
    object({ ...sharedRules({ ...movement, scheduledFor }, known), scope: string().defined() }),
  );
  const { amount, scheduledFor, memo } = movement;
  const form = useForm<Values>({
    resolver: yupResolver(schema),
    defaultValues: { amount, scheduledFor, memo: memo ?? '', scope: 'one' },
  });
  useRecheck(form, known);
  const editsOf = useEdits<Fields>(movement);
  const approvePayee = usePayeeApproval();
  const submit = submitter(form, async (values) => {
    const fields = {
      amount: toDecimal(validAmount(values.amount)),
      scheduledFor: values.scheduledFor,
      memo: tidyMemo(values.memo),
    };
    if (!(await approvePayee({ ...movement, ...fields }))) return;
    const edits: MovementEdits = editsOf(fields);
    const andLater = values.scope === 'later';
    // An untouched amount goes only if it is to leave now as shown, or an earlier edit gave it to this one alone.
    if (fields.scheduledFor === known.today || (andLater && amount !== movement.repeat?.nextAmount))
      edits.amount = fields.amount;
    onSaved(await editMovement(movement.id, andLater ? { ...edits, andLater } : edits));
  });
  return { form, submit, today: known.today };
}
