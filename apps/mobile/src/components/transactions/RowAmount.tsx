import { formatMoney, magnitude, toCents } from '@bank/contract/money';
import { amountUnder } from '@bank/contract/totals';
import { isCounted } from '@bank/contract/transactions';
import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Money } from '../kit/Money';
import { Text } from '../kit/Text';

/** What a row adds to its list's total: a part where the filter asks for one, and faint where it adds nothing. */
export function RowAmount({ row, filter }: { row: Transaction; filter: TransactionFilter }) {
  const { t } = useTranslation();
  const amount = amountUnder(row, filter);
  const whole = toCents(row.amount);
  return (
    <View style={styles.amounts}>
      <Money
        signed
        amount={amount}
        ink={isCounted(row) ? undefined : 'third'}
        style={row.isReversed && styles.voided}
      />
      {amount !== whole && (
        <Text variant="caption" ink="second">
          {t('transactions.partOf', { amount: formatMoney(magnitude(whole)) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end', gap: 1 },
  voided: { textDecorationLine: 'line-through' },
});
