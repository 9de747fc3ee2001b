import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBankToday } from '../../core/bank-day';
import type { Period } from '../../features/history/domain/period';
import { stepPeriod } from '../../features/history/domain/period-steps';
import { space } from '../../theme/tokens';
import { IconButton } from '../kit/IconButton';
import { PeriodChip } from './PeriodChip';

/** The chosen dates, between arrows to the period before and the one after. */
export function PeriodStepper({ period, onChange }: { period: Period; onChange: (period: Period) => void }) {
  const { t } = useTranslation();
  const today = useBankToday();
  const stepping = (step: -1 | 1) => {
    const next = stepPeriod(period, step, today);
    return {
      bare: true,
      disabled: !next,
      ink: next ? 'main' : 'third',
      onPress: () => next && onChange(next),
    } as const;
  };
  return (
    <View style={styles.line}>
      <IconButton icon="chevron-back" label={t('history.periods.earlier')} {...stepping(-1)} />
      <View style={styles.dates}>
        <PeriodChip period={period} onChange={onChange} />
      </View>
      <IconButton icon="chevron-forward" label={t('history.periods.later')} {...stepping(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { margin: -space.s, flexDirection: 'row', alignItems: 'center' },
  dates: { flex: 1, alignItems: 'center' },
});
