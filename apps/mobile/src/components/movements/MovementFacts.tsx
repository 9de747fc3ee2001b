import type { Movement } from '@bank/contract/wire/movements';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../core/i18n/dates';
import type { MovementDraft } from '../../features/movements/domain/draft';
import { FactRow } from '../kit/FactRow';
import { Pill } from '../kit/Pill';
import { RowGroup } from '../kit/RowGroup';
import { pillTone } from './movement-looks';
import { useAccountTitle, useRecipientName } from './useAccountTitle';

const PAYEE_FACTS = ['accountRef', 'phone', 'email'] as const;

export function MovementFacts({ movement }: { movement: MovementDraft | Movement }) {
  const { t } = useTranslation();
  const titleOf = useAccountTitle();
  const { payee } = movement;
  return (
    <RowGroup>
      <FactRow label={t('movements.from')}>{titleOf(movement.fromAccountId)}</FactRow>
      <FactRow label={t('movements.to')}>{useRecipientName(movement)}</FactRow>
      {PAYEE_FACTS.filter((fact) => payee?.[fact]).map((fact) => (
        <FactRow key={fact} label={t(`movements.payees.${fact}`)}>
          {payee?.[fact]}
        </FactRow>
      ))}
      <FactRow label={t('movements.date')}>{formatDay(movement.scheduledFor)}</FactRow>
      {'status' in movement && (
        <FactRow label={t('movements.status')}>
          <Pill label={t(`movements.statuses.${movement.status}`)} tone={pillTone(movement.status)} />
        </FactRow>
      )}
      {'status' in movement && <FactRow label={t('movements.code')}>{movement.confirmationCode}</FactRow>}
    </RowGroup>
  );
}
