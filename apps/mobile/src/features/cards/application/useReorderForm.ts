import { REORDER_REASONS } from '@bank/contract/cards';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string, type InferType } from 'yup';
import { useIdempotencyKey } from '../../../core/api/useIdempotencyKey';
import { submitter } from '../../../core/forms';
import { i18n } from '../../../core/i18n/i18n';
import { reorderCard } from './cards';

const schema = object({
  reason: string()
    .oneOf(REORDER_REASONS)
    .required(() => i18n.t('cards.reasonMissing')),
});

export function useReorderForm(cardId: string, isExpired: boolean, onOrdered: () => void) {
  const form = useForm<InferType<typeof schema>>({
    resolver: yupResolver(schema),
    defaultValues: isExpired ? { reason: 'expired' } : {},
  });
  const withKey = useIdempotencyKey();
  const submit = submitter(form, async ({ reason }) => {
    await withKey((key) => reorderCard(cardId, reason, key));
    onOrdered();
  });
  return { control: form.control, submit };
}
