import { maskedAccountRef } from '@bank/contract/payees';
import { repeatDays } from '@bank/contract/repeats';
import type { Movement } from '@bank/contract/wire/movements';
import { useTranslation } from 'react-i18next';
import { useBankToday } from '../../core/bank-day';
import { formatDay } from '../../core/i18n/dates';
import type { MovementDraft } from '../../features/movements/domain/draft';
import { repeatInWords } from './movement-looks';
import { useAccountTitle, useRecipientName } from './useAccountTitle';

const DATES_REVIEWED = 3;

/** The labels and values that Review, the receipt and its shared text all give. */
export function useMovementFacts(movement: MovementDraft | Movement): { label: string; value: string }[] {
  const { t } = useTranslation(undefined, { keyPrefix: 'movements' });
  const today = useBankToday();
  const { payee, repeat, scheduledFor } = movement;
  const made = 'status' in movement ? movement : undefined;
  const days = repeat && !made ? repeatDays(scheduledFor, repeat, DATES_REVIEWED) : [scheduledFor];
  const nextOn = made?.repeat?.nextOn;
  const facts = [
    { label: t('from'), value: useAccountTitle()(movement.fromAccountId) },
    { label: t('to'), value: useRecipientName(movement) },
    { label: t('payees.accountRef'), value: payee?.accountRef && maskedAccountRef(payee.accountRef) },
    { label: t('payees.phone'), value: payee?.phone },
    { label: t('payees.email'), value: payee?.email },
    { label: t(days.length > 1 ? 'series.nextDates' : 'date'), value: days.map(formatDay).join('\n') },
    { label: t('series.repeats'), value: repeat && repeatInWords(repeat) },
    { label: t('series.next'), value: nextOn && nextOn > today && formatDay(nextOn) },
    { label: t('memo'), value: movement.memo },
  ];
  return facts.flatMap(({ label, value }) => (value ? { label, value } : []));
}
