import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../core/i18n/dates';
import { useAccounts } from '../../features/accounts/application/accounts';
import { isSelected, type Selection } from '../../features/history/domain/selection';
import type { TransactionsState } from '../../features/transactions/application/useTransactions';
import { space } from '../../theme/tokens';
import { NotLoaded } from '../feedback/NotLoaded';
import { usePullToRefresh } from '../feedback/refreshing';
import { Skeleton } from '../feedback/Skeleton';
import { Text } from '../kit/Text';
import { useBottomClearance } from '../layout/Screen';
import { TransactionRow } from './TransactionRow';

interface Props {
  list: TransactionsState;
  filter: TransactionFilter;
  /** While there is one, a tap selects a row instead of opening it. */
  selection: Selection | undefined;
  /** Also starts a selection, on a long press. It must keep its identity. */
  onSelect: ((row: Transaction) => void) | undefined;
  empty: ReactNode;
  /** Scrolls with the rows. */
  children: ReactNode;
  onRefresh: () => Promise<unknown>;
}

const keyOf = ({ id }: Transaction) => id;

// Otherwise the list holds on to the old first row, and new rows arrive out of sight above it.
const NEW_ROWS_SHOW = { disabled: true };

function Footer({ list, empty }: Pick<Props, 'list' | 'empty'>) {
  if (!list.rows) return <NotLoaded {...list} />;
  if (list.hasMore) return <Skeleton rows={1} />;
  if (list.rows.length === 0) return empty;
  return list.error && list.online ? <NotLoaded {...list} /> : null;
}

/** The endless, virtualised list. */
export function TransactionList({ list, filter, selection, onSelect, empty, children, onRefresh }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allAccounts = useAccounts().items;
  const accounts = filter.accountId ? undefined : allAccounts;
  const query = filter.q ?? '';
  const open = useCallback(
    ({ id }: Transaction) => navigation.navigate('Transaction', { transactionId: id }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }: { item: Transaction }) => (
      <TransactionRow
        row={item}
        query={query}
        accountName={accounts?.find(({ id }) => id === item.accountId)?.nickname}
        selected={selection && isSelected(selection, item)}
        onPress={(selection && onSelect) ?? open}
        onLongPress={onSelect}
      />
    ),
    [query, accounts, selection, onSelect, open],
  );
  const reach = list.reachesBackTo
    ? t('transactions.savedReach', { day: formatDay(list.reachesBackTo) })
    : t('transactions.savedWhole');
  return (
    <FlashList
      data={list.rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NEW_ROWS_SHOW}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={{
        paddingHorizontal: space.gutter,
        paddingBottom: space.gutter + useBottomClearance(),
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {list.fromSaved && (
            <Text variant="detail" ink="second">
              {reach}
            </Text>
          )}
        </View>
      }
      ListFooterComponent={<Footer list={list} empty={empty} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.gutter, paddingBottom: space.m, gap: space.m },
});
