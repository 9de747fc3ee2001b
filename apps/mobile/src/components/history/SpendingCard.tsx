import { cents, magnitude } from '@bank/contract/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBankToday } from '../../core/bank-day';
import { formatRange } from '../../core/i18n/dates';
import type { Spending } from '../../features/history/application/useSpending';
import { rangeOf, wholeMonth, type Period } from '../../features/history/domain/period';
import { periodOf } from '../../features/history/domain/period-steps';
import type { Tone } from '../../theme/colors';
import { MonthChart } from '../charts/MonthChart';
import { Card } from '../kit/Card';
import { Money } from '../kit/Money';
import { Text } from '../kit/Text';
import { PeriodStepper } from './PeriodStepper';
import { SpendingChange } from './SpendingChange';

interface Props {
  spending: Spending;
  tone?: Tone;
  period: Period;
  onPeriod: (period: Period) => void;
}

/** What was spent in a period, how that compares, and the controls that choose the period. */
export function SpendingCard({ spending: { spent, earlier, months }, tone, period, onPeriod }: Props) {
  const { t } = useTranslation();
  const today = useBankToday();
  const { from = '', to } = rangeOf(period, today);
  const received = spent !== undefined && spent < 0;
  return (
    <Card>
      <PeriodStepper period={period} onChange={onPeriod} />
      <View accessible style={styles.total}>
        <Text variant="label" ink="second">
          {t(received ? 'history.spending.received' : 'history.spending.spent')}
        </Text>
        {spent === undefined ? (
          <Text variant="hero" ink="third">
            –
          </Text>
        ) : (
          <Money variant="hero" amount={magnitude(spent)} ink={received ? 'success' : 'main'} />
        )}
        {spent !== undefined && !received && earlier && earlier.spent > 0 && (
          <SpendingChange
            centered
            variant="detail"
            change={cents(spent - earlier.spent)}
            against={formatRange(earlier)}
          />
        )}
      </View>
      <MonthChart
        label={t('history.spending.byMonth')}
        months={months}
        tone={tone}
        isSelected={(month) => month >= from.slice(0, 7) && (!to || month <= to.slice(0, 7))}
        onSelect={(month) => onPeriod(periodOf(wholeMonth(month), today))}
      />
    </Card>
  );
}

// Tall enough for the change, so that the chart stays under the finger while that loads.
const styles = StyleSheet.create({ total: { minHeight: 80, alignItems: 'center' } });
