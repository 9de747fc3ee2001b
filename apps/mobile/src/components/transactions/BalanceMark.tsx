import type { Transaction } from '@bank/contract/wire/transactions';
import { useTranslation } from 'react-i18next';
import { Pill } from '../kit/Pill';
import { Text } from '../kit/Text';

/** Why an outside account's row does not move its balance. Most imported rows are already counted, so that is said quietly. */
export function BalanceMark({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  if (!row.alreadyCounted) return row.isUpcoming ? <Pill label={t('accounts.upcoming')} tone="info" /> : null;
  return (
    <Text variant="caption" ink="third">
      {t('accounts.alreadyCounted')}
    </Text>
  );
}
