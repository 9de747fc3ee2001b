import { magnitude, toCents } from '@bank/contract/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Period } from '../../features/history/domain/period';
import { Card } from '../kit/Card';
import { ChipRow } from '../kit/ChipRow';
import { Money } from '../kit/Money';
import { Text } from '../kit/Text';
import { PeriodChip } from './PeriodChip';

interface Props {
  /** Undefined while it is not known. */
  spent: string | undefined;
  detail: string;
  period: Period;
  onPeriod: (period: Period) => void;
}

/** What was spent in a period, with the control that chooses the period. */
export function TotalCard({ spent, detail, period, onPeriod }: Props) {
  const { t } = useTranslation();
  const amount = spent === undefined ? undefined : toCents(spent);
  const received = amount !== undefined && amount < 0;
  return (
    <Card style={styles.card}>
      <View accessible style={styles.total}>
        <Text variant="label" ink="second">
          {t(received ? 'history.spending.received' : 'history.spending.spent')}
        </Text>
        {amount === undefined ? (
          <Text variant="hero" ink="third">
            –
          </Text>
        ) : (
          <Money variant="hero" amount={magnitude(amount)} ink={received ? 'success' : 'main'} />
        )}
        <Text variant="caption" ink="third">
          {detail}
        </Text>
      </View>
      <ChipRow>
        <PeriodChip period={period} onChange={onPeriod} />
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6, paddingBottom: 10 }, total: { gap: 2 } });
