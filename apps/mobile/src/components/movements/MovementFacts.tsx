import type { Movement } from '@bank/contract/wire/movements';
import { useTranslation } from 'react-i18next';
import type { MovementDraft } from '../../features/movements/domain/draft';
import { FactRow } from '../kit/FactRow';
import { Pill } from '../kit/Pill';
import { RowGroup } from '../kit/RowGroup';
import { pillTone } from './movement-looks';
import { useMovementFacts } from './useMovementFacts';

export function MovementFacts({ movement }: { movement: MovementDraft | Movement }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {useMovementFacts(movement).map(({ label, value }) => (
        <FactRow key={label} label={label}>
          {value}
        </FactRow>
      ))}
      {'status' in movement && (
        <FactRow label={t('movements.status')}>
          <Pill label={t(`movements.statuses.${movement.status}`)} tone={pillTone(movement.status)} />
        </FactRow>
      )}
      {'status' in movement && <FactRow label={t('movements.code')}>{movement.confirmationCode}</FactRow>}
    </RowGroup>
  );
}
