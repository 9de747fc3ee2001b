import { toDecimal } from '@bank/contract/money';
import { tidyMemo } from '@bank/contract/movements';
import type { Movement, MovementEdits } from '@bank/contract/wire/movements';
import { yupResolver } from '@hookform/resolvers/yup';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { lazy, object, string } from 'yup';
import { ApiError, isGateRefusal } from '../../../core/api/api-error';
import { useEdits } from '../../../core/api/useEdits';
import { submitter, validAmount } from '../../../core/forms';
import { i18n } from '../../../core/i18n/i18n';
import { sharedRules, useKnown, useRecheck } from './form-rules';
import { editMovement, useMovement } from './movements';
import { usePayeeApproval } from './usePayeeApproval';

export const EDIT_SCOPES = ['one', 'later'] as const;

type Fields = Pick<Movement, 'amount' | 'scheduledFor' | 'memo'>;
type Values = Record<keyof Fields | 'scope', string>;

/** It also ends when the item leaves the schedule without an answer here: by another phone, or after a lost one. */
export function useEditForm(movement: Movement, onEnd: (status: Movement['status']) => void) {
  const { status } = useMovement(movement);
  const isFocused = useIsFocused();
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (isFocused && status !== 'scheduled') end(status);
  }, [isFocused, status]);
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
    const sendsNow = fields.scheduledFor === known.today;
    // An untouched amount goes only if it is to leave now as shown, or an earlier edit gave it to this one alone.
    if (sendsNow || (andLater && amount !== movement.repeat?.nextAmount)) edits.amount = fields.amount;
    try {
      const saved = await editMovement(movement.id, andLater ? { ...edits, andLater } : edits);
      if (saved.status === 'scheduled') onEnd(saved.status);
    } catch (error) {
      if (!sendsNow || !(error instanceof ApiError && error.outcomeUnknown) || isGateRefusal(error))
        throw error;
      form.setError('root', { message: i18n.t('movements.edit.unknown') });
    }
  });
  return { form, submit, today: known.today };
}
