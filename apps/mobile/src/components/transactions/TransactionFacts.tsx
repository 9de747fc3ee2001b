import { merchantOf } from '@bank/contract/merchants';
import { toCents } from '@bank/contract/money';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../core/i18n/dates';
import { useAccount } from '../../features/accounts/application/accounts';
import { radius, space } from '../../theme/tokens';
import { accountTitle } from '../accounts/account-looks';
import { Card } from '../kit/Card';
import { Money } from '../kit/Money';
import { Pill } from '../kit/Pill';
import { Text } from '../kit/Text';
import { MerchantTile } from './MerchantTile';

const STATUS_TONES = {
  pending: 'warning',
  posted: 'success',
  upcoming: 'info',
  reversed: 'neutral',
} as const;

const statusOf = (row: Transaction) =>
  row.isReversed ? 'reversed' : row.isUpcoming ? 'upcoming' : row.status;

/** Kept short, so that tags, note and photos are within reach without scrolling. */
export function TransactionFacts({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const account = useAccount(row.accountId);
  const status = statusOf(row);
  const merchant = merchantOf(row);
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <MerchantTile row={row} size={48} />
        <View style={styles.words}>
          <Money signed variant="figure" amount={toCents(row.amount)} />
          <Text variant="strong" selectable>
            {merchant}
          </Text>
        </View>
      </View>
      <View style={styles.facts}>
        <Pill label={t(`transactions.statuses.${status}`)} tone={STATUS_TONES[status]} />
        {row.isTransfer && <Pill label={t('movements.kinds.transfer')} tone="purple" />}
        {row.alreadyCounted && <Pill label={t('accounts.alreadyCounted')} />}
        <View style={styles.facts}>
          <Text variant="detail" ink="second">
            {formatDay(row.postedAt)}
          </Text>
          {account && (
            <Text variant="detail" ink="second" style={styles.account}>
              {accountTitle(account)}
            </Text>
          )}
        </View>
      </View>
      {merchant !== row.description && (
        <Text variant="caption" ink="third" selectable style={styles.bankText}>
          {row.description}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.sheet, gap: space.s },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
  facts: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: space.xs,
  },
  bankText: { fontWeight: '400' },
  account: { flexShrink: 1 },
});
