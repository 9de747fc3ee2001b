import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SummaryState } from '../../features/history/application/totals';
import { useBulkTagging } from '../../features/history/application/useBulkTagging';
import type { History } from '../../features/history/application/useHistory';
import { NONE_SELECTED } from '../../features/history/domain/selection';
import { space } from '../../theme/tokens';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { IconButton } from '../kit/IconButton';
import { TransactionList } from '../transactions/TransactionList';
import { ExportSheet } from './ExportSheet';
import { NoRows } from './NoRows';
import { SelectionBar } from './SelectionBar';
import { UndoBar } from './UndoBar';

interface Props {
  history: History;
  totals: SummaryState;
  /** What the list is of, for the name of an export. */
  subject?: string;
  /** For a list whose filter the user cannot change. */
  empty?: ReactElement;
  /** These three stand above the rows in this order, and scroll with them. */
  top: ReactNode;
  besideTools: ReactNode;
  children?: ReactNode;
}

/** A list of transactions, with bulk tagging and export of its matches. */
export function HistoryList({ history, totals, subject, empty, top, besideTools, children }: Props) {
  const { t } = useTranslation();
  const { filter, list } = history;
  const matches = totals.summary?.count;
  const bulk = useBulkTagging(filter, list, matches);
  const [exporting, setExporting] = useState(false);
  const { selection, last } = bulk;
  const toolsOff = !list.online || Boolean(selection) || list.rows?.length === 0;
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
        {top}
        <View style={styles.tools}>
          <View style={styles.lead}>{besideTools}</View>
          <IconButton
            icon="checkmark-circle-outline"
            label={t('history.bulk.select')}
            disabled={toolsOff}
            onPress={() => bulk.select(NONE_SELECTED)}
          />
          <IconButton
            icon="share-outline"
            label={t('history.export.title')}
            disabled={toolsOff}
            onPress={() => setExporting(true)}
          />
        </View>
        {children}
      </TransactionList>
      {selection ? <SelectionBar bulk={bulk} /> : last && <UndoBar bulk={bulk} last={last} />}
      {exporting && (
        <ExportSheet filter={filter} subject={subject} count={matches} onClose={() => setExporting(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  lead: { flex: 1 },
});
