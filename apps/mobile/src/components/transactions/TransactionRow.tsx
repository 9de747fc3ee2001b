import { merchantOf } from '@bank/contract/merchants';
import { searchWords } from '@bank/contract/search';
import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bankToday } from '../../core/bank-day';
import { formatNearDay } from '../../core/i18n/dates';
import { holdsAnyWord, markMatches, noteExcerpt } from '../../features/transactions/domain/match-reasons';
import { space } from '../../theme/tokens';
import { UnsentMark } from '../drafts/UnsentMark';
import { IconTile } from '../kit/IconTile';
import { SideBySide } from '../kit/SideBySide';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { ReceiptMatch } from '../receipts/ReceiptMatch';
import { RowTags } from '../tags/RowTags';
import { MarkedText } from './MarkedText';
import { MerchantTile } from './MerchantTile';
import { RowAmount } from './RowAmount';
import { RowMarks } from './RowMarks';

interface Props {
  row: Transaction;
  /** What the row matched. It decides what is marked, and which part of a split shows. */
  filter?: TransactionFilter;
  /** False under a heading that gives the day. */
  dated?: boolean;
  /** Says that the account's balance already holds it, or it and every row below. */
  counted?: boolean | 'fromHere';
  /** Shown in a list that spans accounts. */
  accountName?: string;
  /** Undefined unless the list is selecting rows. */
  selected?: boolean;
  onPress: (row: Transaction) => void;
  onLongPress?: (row: Transaction) => void;
}

/** A line of a `TransactionList` or a `RowGroup`. */
export const TransactionRow = memo(function TransactionRow({
  row,
  filter = {},
  dated = true,
  counted,
  accountName,
  selected,
  onPress,
  onLongPress,
}: Props) {
  const { t } = useTranslation();
  const name = merchantOf(row);
  const words = searchWords(filter.q ?? '');
  const elsewhere = words.filter((word) => !holdsAnyWord(name, [word]));
  const excerpt = noteExcerpt(row.note ?? '', words) ?? noteExcerpt(row.description, elsewhere);
  const facts = [
    row.isReversed && t('transactions.statuses.reversed'),
    row.reversalOf && t('transactions.reversal'),
    row.partsShrunk && t('transactions.partsShrunk'),
    dated && formatNearDay(row.postedAt, bankToday()),
    accountName,
    counted && t(counted === true ? 'accounts.alreadyCounted' : 'accounts.countedFromHere'),
  ].filter(Boolean);
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress(row)}
      onLongPress={onLongPress && (() => onLongPress(row))}
      style={styles.row}
    >
      {selected === undefined ? (
        <MerchantTile row={row} />
      ) : (
        <IconTile
          round
          name={selected ? 'checkmark' : 'ellipse-outline'}
          tone={selected ? 'accent' : 'neutral'}
        />
      )}
      <View style={styles.words}>
        <SideBySide beside={<RowAmount row={row} filter={filter} />}>
          <MarkedText variant="row" numberOfLines={2} pieces={markMatches(name, words)} />
          <View style={styles.details}>
            {facts.length > 0 && (
              <Text variant="detail" ink="second" numberOfLines={2} style={styles.facts}>
                {facts.join(' · ')}
              </Text>
            )}
            <RowTags row={row} words={words} />
            <RowMarks row={row} />
            <UnsentMark transactionId={row.id} />
          </View>
        </SideBySide>
        {excerpt && <MarkedText variant="detail" ink="second" numberOfLines={2} pieces={excerpt} />}
        <ReceiptMatch row={row} words={elsewhere} />
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  words: { flex: 1, gap: 2 },
  details: {
    marginTop: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 5,
    rowGap: 3,
  },
  facts: { maxWidth: '100%' },
});
