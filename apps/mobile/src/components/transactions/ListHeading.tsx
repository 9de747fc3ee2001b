import { addDays } from '@bank/contract/days';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBankToday } from '../../core/bank-day';
import { formatWeekday } from '../../core/i18n/dates';
import type { Heading } from '../../features/transactions/domain/sections';
import { Text } from '../kit/Text';

export function ListHeading({ heading }: { heading: Heading }) {
  const { t } = useTranslation();
  const today = useBankToday();
  const words = () => {
    if (heading.kind !== 'day') return t(`transactions.statuses.${heading.kind}`);
    if (heading.day === today) return t('transactions.headings.today');
    if (heading.day === addDays(today, -1)) return t('transactions.headings.yesterday');
    return formatWeekday(heading.day, today);
  };
  return (
    <Text
      variant="caption"
      ink={heading.kind === 'pending' ? 'warning' : 'second'}
      role="heading"
      aria-level={2}
      style={styles.heading}
    >
      {words()}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 14, paddingTop: 7, fontWeight: '700' } });
