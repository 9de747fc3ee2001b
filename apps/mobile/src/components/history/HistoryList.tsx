import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SummaryState } from '../../features/history/application/totals';
import { useBulkTagging } from '../../features/history/application/useBulkTagging';
import type { History } from '../../features/history/application/useHistory';
import { hasChips } from '../../features/history/domain/choices';
import { NONE_SELECTED } from '../../features/history/domain/selection';
import { space } from '../../theme/tokens';
import { EmptyState } from '../feedback/EmptyState';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Button } from '../kit/Button';
import { SectionCaption } from '../kit/RowGroup';
import { Text } from '../kit/Text';
import { TransactionList } from '../transactions/TransactionList';
import { ExportSheet } from './ExportSheet';
import { SelectionBar } from './SelectionBar';
import { UndoBar } from './UndoBar';

interface Props {
  history: History;
  totals: SummaryState;
  /** What the list is of, for the name of an export. */
  subject?: string;
  /** For a list whose filter the user cannot change. */
  empty?: ReactElement;
  /** Above the rows, and scrolling with them. */
  children: ReactNode;
}

function NoRows({ choices }: History) {
  const { t } = useTranslation();
  if (!choices.query && !hasChips(choices))
    return <EmptyState icon="receipt-outline" title={t('transactions.emptyTitle')} />;
  const body = t(hasChips(choices) ? 'history.filters.noMatchBody' : 'transactions.noMatchBody');
  return <EmptyState icon="search-outline" title={t('transactions.noMatchTitle')} body={body} />;
}

/** A list of transactions, with bulk tagging and export of its matches. */
export function HistoryList({ history, totals, subject, empty, children }: Props) {
  const { t } = useTranslation();
  const { filter, list } = history;
  const matches = totals.summary?.count;
  const bulk = useBulkTagging(filter, list, matches);
  const [exporting, setExporting] = useState(false);
  const { selection, last } = bulk;
  const link = { compact: true, variant: 'link', needsConnection: true } as const;
  return (
    <>
      <OfflineBanner />
      <TransactionList
        list={list}
        filter={filter}
        selection={selection}
        onSelect={list.online || selection ? bulk.toggle : undefined}
        onRefresh={history.refresh}
        empty={empty ?? <NoRows {...history} />}
      >
        {children}
        {!list.online && (
          <Text variant="detail" ink="second">
            {t('history.offlineLimits')}
          </Text>
        )}
        {list.rows?.length !== 0 && (
          <View style={styles.tools}>
            <View style={styles.caption}>
              <SectionCaption>{t('history.rows')}</SectionCaption>
            </View>
            <Button
              {...link}
              icon="checkmark-circle-outline"
              label={t('history.bulk.select')}
              disabled={Boolean(selection)}
              onPress={() => bulk.select(NONE_SELECTED)}
            />
            <Button
              {...link}
              icon="share-outline"
              label={t('history.export.title')}
              disabled={Boolean(selection)}
              onPress={() => setExporting(true)}
            />
          </View>
        )}
      </TransactionList>
      {selection ? <SelectionBar bulk={bulk} /> : last && <UndoBar bulk={bulk} last={last} />}
      {exporting && (
        <ExportSheet filter={filter} subject={subject} count={matches} onClose={() => setExporting(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: -space.s,
    marginRight: -space.s,
  },
  caption: { flexGrow: 1, paddingBottom: space.xs },
});
