import { toCents } from '@bank/contract/money';
import { searchWords } from '@bank/contract/search';
import type { Transaction } from '@bank/contract/wire/transactions';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../core/i18n/dates';
import { markMatches, noteExcerpt } from '../../features/transactions/domain/match-reasons';
import { radius, shadow, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { UnsentMark } from '../drafts/UnsentMark';
import { useSurface } from '../kit/Card';
import { IconTile } from '../kit/IconTile';
import { Money } from '../kit/Money';
import { Pill } from '../kit/Pill';
import { SideBySide } from '../kit/SideBySide';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { RowTags } from '../tags/RowTags';
import { MarkedText } from './MarkedText';
import { RowMarks } from './RowMarks';
import { STATUS_TONES, statusOf, tileOf } from './transaction-looks';

interface Props {
  row: Transaction;
  /** The search that the row matched. */
  query?: string;
  /** Shown in a list that spans accounts. */
  accountName?: string;
  /** Undefined unless the list is selecting rows. */
  selected?: boolean;
  onPress: (row: Transaction) => void;
  onLongPress?: (row: Transaction) => void;
}

export const TransactionRow = memo(function TransactionRow({
  row,
  query = '',
  accountName,
  selected,
  onPress,
  onLongPress,
}: Props) {
  const { t } = useTranslation();
  const { accent } = useColors();
  const status = statusOf(row);
  const words = searchWords(query);
  const excerpt = noteExcerpt(row.note ?? '', words);
  const selectable = selected !== undefined;
  const selectionTile = {
    name: selected ? 'checkmark' : 'ellipse-outline',
    tone: selected ? 'accent' : 'neutral',
  } as const;
  return (
    <Tappable
      role={selectable ? 'checkbox' : 'button'}
      aria-checked={selected}
      onPress={() => onPress(row)}
      onLongPress={onLongPress && (() => onLongPress(row))}
      style={[styles.row, useSurface(), selected && { borderColor: accent }]}
    >
      <IconTile {...(selectable ? selectionTile : tileOf(row))} round />
      <View style={styles.words}>
        <SideBySide align="baseline" beside={<Money signed amount={toCents(row.amount)} />}>
          <MarkedText numberOfLines={2} pieces={markMatches(row.description, words)} />
        </SideBySide>
        <View style={styles.details}>
          <Text variant="detail" ink="second">
            {[formatDay(row.postedAt), accountName].filter(Boolean).join(' · ')}
          </Text>
          <RowMarks row={row} />
          {status !== 'posted' && (
            <Pill label={t(`transactions.statuses.${status}`)} tone={STATUS_TONES[status]} />
          )}
          <UnsentMark transactionId={row.id} />
        </View>
        {excerpt && <MarkedText variant="detail" ink="second" numberOfLines={2} pieces={excerpt} />}
        <RowTags row={row} words={words} />
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    borderRadius: radius.field,
    paddingHorizontal: space.m,
    paddingVertical: 10,
    marginBottom: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    ...shadow.row,
  },
  words: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
});
