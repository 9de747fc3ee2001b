import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { RefreshButton } from '../../components/feedback/refreshing';
import { HistoryList } from '../../components/history/HistoryList';
import { PhotoGrid } from '../../components/history/PhotoGrid';
import { SpendingCard } from '../../components/history/SpendingCard';
import { Row } from '../../components/kit/Row';
import { RowGroup, SectionCaption } from '../../components/kit/RowGroup';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { tagTone } from '../../components/tags/tag-looks';
import { useSummary } from '../../features/history/application/totals';
import { useHistory } from '../../features/history/application/useHistory';
import { useSpending } from '../../features/history/application/useSpending';
import { useTags } from '../../features/tags/application/tags';
import type { ScreenProps } from '../../navigation/routes';

export function TagPageScreen({ route, navigation }: ScreenProps<'TagPage'>) {
  const { t } = useTranslation();
  const { tagId } = route.params;
  const tag = useTags().items?.find(({ id }) => id === tagId);
  const history = useHistory(undefined, {
    tagIds: [tagId],
    spending: true,
    period: route.params.period ?? 'all',
  });
  const { filter } = history;
  const { period } = history.choices;
  const spending = useSpending(period, tagId);
  const { totals } = spending;
  const count = totals.summary?.count;
  const notSpending = useSummary(useMemo(() => ({ ...filter, spending: false }), [filter]));
  const leftOut = notSpending.summary?.count ?? 0;

  const emptiness = period === 'all' && leftOut === 0 ? 'empty' : 'emptyPeriod';
  const empty = (
    <EmptyState
      icon="pricetag-outline"
      title={t(`history.tagPage.${emptiness}Title`)}
      body={t(`history.tagPage.${emptiness}Body`)}
    />
  );
  const top = (
    <>
      <SpendingCard
        spending={spending}
        tone={tagTone(tag?.color ?? 'grey')}
        period={period}
        onPeriod={(chosen) => history.choose({ period: chosen })}
      />
      {count === undefined && totals.error && history.list.rows && <NotLoaded {...totals} />}
      {leftOut > 0 && (
        <RowGroup>
          <Row
            title={t('history.tagPage.leftOut', { count: leftOut })}
            detail={t('history.tagPage.leftOutDetail')}
            onPress={() => navigation.push('Search', { tagIds: [tagId], period })}
          />
        </RowGroup>
      )}
      <PhotoGrid filter={filter} />
    </>
  );
  const caption = count === undefined ? t('history.rows') : t('history.count', { count });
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
      <HistoryList
        history={history}
        totals={totals}
        subject={tag?.name}
        empty={empty}
        top={top}
        besideTools={<SectionCaption>{caption}</SectionCaption>}
      />
    </Screen>
  );
}
