import type { TagTotal } from '@bank/contract/wire/totals';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { RefreshButton } from '../../components/feedback/refreshing';
import { Bars, type Bar } from '../../components/history/Bars';
import { TotalCard } from '../../components/history/TotalCard';
import { Text } from '../../components/kit/Text';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { tagTone } from '../../components/tags/tag-looks';
import { useSummary } from '../../features/history/application/totals';
import { rangeOf, type Period } from '../../features/history/domain/period';
import { useBankToday } from '../../core/bank-day';
import type { ScreenProps } from '../../navigation/routes';

export function SpendingScreen({ navigation }: ScreenProps<'Spending'>) {
  const { t } = useTranslation();
  const today = useBankToday();
  const [period, setPeriod] = useState<Period>('thisMonth');
  const totals = useSummary(
    useMemo(() => rangeOf(period, today), [period, today]),
    { breakdown: true },
  );
  const { summary, refresh } = totals;
  const barOf = ({ tag, count, spent }: TagTotal): Bar => ({
    key: tag?.id ?? 'untagged',
    label: tag?.name ?? t('history.filters.untagged'),
    tone: tag ? tagTone(tag.color) : 'neutral',
    count,
    spent,
    onPress: () =>
      tag
        ? navigation.push('TagPage', { tagId: tag.id, period })
        : navigation.push('Search', { untagged: true, spending: true, period }),
  });
  return (
    <Screen
      onRefresh={refresh}
      header={<Header title={t('history.spending.title')} actions={<RefreshButton onRefresh={refresh} />} />}
    >
      <OfflineBanner inset />
      <TotalCard
        spent={summary?.spentBeforeRefunds}
        detail={t('history.spending.spentDetail')}
        period={period}
        onPeriod={setPeriod}
      />
      {totals.fromSaved && <Notice title={t('history.fromSaved')} />}
      {!summary && <NotLoaded {...totals} />}
      {summary?.byTag.length === 0 && (
        <EmptyState
          icon="stats-chart-outline"
          title={t('history.spending.emptyTitle')}
          body={t('history.spending.emptyBody')}
        />
      )}
      {summary && summary.byTag.length > 0 && (
        <>
          <Bars caption={t('history.spending.byTag')} bars={summary.byTag.map(barOf)} />
          <Text variant="detail" ink="second">
            {t('history.spending.overlap')}
          </Text>
        </>
      )}
    </Screen>
  );
}
