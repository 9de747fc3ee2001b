import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../core/i18n/dates';
import { useAccounts } from '../../features/accounts/application/accounts';
import { isSelected, type Selection } from '../../features/history/domain/selection';
import type { TransactionsState } from '../../features/transactions/application/useTransactions';
import {
  countedFrom,
  sectionOf,
  withHeadings,
  type ListItem,
} from '../../features/transactions/domain/sections';
import { radius, space } from '../../theme/tokens';
import { NotLoaded } from '../feedback/NotLoaded';
import { Skeleton } from '../feedback/Skeleton';
import { useSurface } from '../kit/Card';
import { Text } from '../kit/Text';
import { LongList } from '../layout/LongList';
import { ListHeading } from './ListHeading';
import { TransactionRow } from './TransactionRow';

interface Props {
  list: TransactionsState;
  filter: TransactionFilter;
  /** While there is one, a tap selects a row instead of opening it. */
  selection?: Selection;
  /** Also starts a selection, on a long press. It must keep its identity. */
  onSelect?: (row: Transaction) => void;
  /** What a tap does in place of opening the row. */
  onChoose?: (row: Transaction) => void;
  empty: ReactNode;
  /** Scrolls with the rows. */
  children: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** The list is one card, of which each item draws its own slice. */
function CardSlice({
  first,
  last,
  ruled,
  children,
}: Record<'first' | 'last' | 'ruled', boolean> & { children: ReactNode }) {
  const edges = { borderTopWidth: ruled ? 1 : 0, borderBottomWidth: last ? 1 : 0 };
  return <View style={[useSurface(), edges, first && styles.first, last && styles.last]}>{children}</View>;
}

function Footer({ list, empty }: Pick<Props, 'list' | 'empty'>) {
  if (!list.rows) return <NotLoaded {...list} />;
  if (list.hasMore) return <Skeleton rows={1} />;
  if (list.rows.length === 0) return empty;
  return list.error && list.online ? <NotLoaded {...list} /> : null;
}

/** The endless, virtualized list. */
export function TransactionList({
  list,
  filter,
  selection,
  onSelect,
  onChoose,
  empty,
  children,
  onRefresh,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allAccounts = useAccounts().items;
  const accounts = filter.accountId ? undefined : allAccounts;
  const open = useCallback(
    ({ id }: Transaction) => navigation.navigate('Transaction', { transactionId: id }),
    [navigation],
  );
  const items = useMemo(() => withHeadings(list.rows ?? []), [list.rows]);
  // It speaks of an account's balance, so a list of all accounts leaves it out.
  const runStart = useMemo(() => (filter.accountId ? countedFrom(items) : -1), [filter.accountId, items]);
  const renderItem = useCallback(
    ({ item, index }: { item: ListItem; index: number }) => (
      <CardSlice first={index === 0} last={index === items.length - 1} ruled={!item.row}>
        {item.row ? (
          <TransactionRow
            row={item.row}
            filter={filter}
            dated={sectionOf(item.row) !== 'day'}
            counted={index === runStart ? 'fromHere' : index < runStart && item.row.alreadyCounted}
            accountName={accounts?.find(({ id }) => id === item.row.accountId)?.nickname}
            selected={selection && isSelected(selection, item.row)}
            onPress={(selection && onSelect) ?? onChoose ?? open}
            onLongPress={onSelect}
          />
        ) : (
          <ListHeading heading={item.heading} />
        )}
      </CardSlice>
    ),
    [items.length, runStart, filter, accounts, selection, onSelect, onChoose, open],
  );
  const reach = list.reachesBackTo
    ? t('transactions.savedReach', { day: formatDay(list.reachesBackTo) })
    : t('transactions.savedWhole');
  return (
    <LongList
      data={items}
      renderItem={renderItem}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      onRefresh={onRefresh}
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
  header: { paddingTop: space.m, paddingBottom: 10, gap: 10 },
  first: { borderTopLeftRadius: radius.block, borderTopRightRadius: radius.block },
  last: {
    borderBottomLeftRadius: radius.block,
    borderBottomRightRadius: radius.block,
    paddingBottom: space.xs,
    marginBottom: space.s,
  },
});
