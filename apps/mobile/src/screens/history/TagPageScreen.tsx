import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { RefreshButton } from '../../components/feedback/refreshing';
import { HistoryList } from '../../components/history/HistoryList';
import { MonthBars } from '../../components/history/MonthBars';
import { PhotoGrid } from '../../components/history/PhotoGrid';
import { TotalCard } from '../../components/history/TotalCard';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { tagTone } from '../../components/tags/tag-looks';
import { useSummary } from '../../features/history/application/totals';
import { useHistory } from '../../features/history/application/useHistory';
import { monthWithin } from '../../features/history/domain/period';
import { useTags } from '../../features/tags/application/tags';
import type { ScreenProps } from '../../navigation/routes';

export function TagPageScreen({ route, navigation }: ScreenProps<'TagPage'>) {
  const { t } = useTranslation();
  const { tagId, period = 'all' } = route.params;
  const tag = useTags().items?.find(({ id }) => id === tagId);
  const history = useHistory(undefined, { tagIds: [tagId], period });
  const { filter } = history;
  const totals = useSummary(filter, { breakdown: true });
  const { summary } = totals;
  const openMonth = (month: string) =>
    navigation.push('Search', { tagIds: [tagId], period: monthWithin(month, filter) });
  const emptiness = filter.from || filter.to ? 'emptyPeriod' : 'empty';
  const empty = (
    <EmptyState
      icon="pricetag-outline"
      title={t(`history.tagPage.${emptiness}Title`)}
      body={t(`history.tagPage.${emptiness}Body`)}
    />
  );
  return (
    <Screen
      scrolls={false}
      header={
        <Header
          title={tag?.name ?? t('history.tagPage.title')}
          actions={<RefreshButton onRefresh={history.refresh} />}
        />
      }
    >
      <HistoryList history={history} totals={totals} subject={tag?.name} empty={empty}>
        <TotalCard
          spent={summary && (summary.byTag.find((total) => total.tagId === tagId)?.spent ?? '0')}
          detail={t('history.tagPage.totalDetail')}
          period={history.choices.period}
          onPeriod={(chosen) => history.choose({ period: chosen })}
        />
        {!summary && totals.error && history.list.rows && <NotLoaded {...totals} />}
        <MonthBars months={summary?.byMonth ?? []} tone={tagTone(tag?.color ?? 'grey')} onOpen={openMonth} />
        <PhotoGrid filter={filter} />
      </HistoryList>
    </Screen>
  );
}
