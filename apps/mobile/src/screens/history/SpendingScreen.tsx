import { UNTAGGED_SPENDING } from '@bank/contract/totals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { RefreshButton } from '../../components/feedback/refreshing';
import { SpendingCard } from '../../components/history/SpendingCard';
import { TagBars } from '../../components/history/TagBars';
import { Row } from '../../components/kit/Row';
import { RowGroup } from '../../components/kit/RowGroup';
import { Text } from '../../components/kit/Text';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { TagMerchantsRow } from '../../components/merchants/TagMerchantsRow';
import { useSpending } from '../../features/history/application/useSpending';
import type { Period } from '../../features/history/domain/period';
import type { ScreenProps } from '../../navigation/routes';

export function SpendingScreen({ route, navigation }: ScreenProps<'Spending'>) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>(route.params?.period ?? 'thisMonth');
  const spending = useSpending(period);
  const { totals } = spending;
  const { summary, refresh } = totals;
  const openTag = (tagId: string | null) =>
    tagId
      ? navigation.push('TagPage', { tagId, period })
      : navigation.push('Search', { ...UNTAGGED_SPENDING, period });
  return (
    <Screen
      onRefresh={refresh}
      header={
        <>
          <Header title={t('history.spending.title')} actions={<RefreshButton onRefresh={refresh} />} />
          <OfflineBanner />
        </>
      }
    >
      <SpendingCard spending={spending} period={period} onPeriod={setPeriod} />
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
          <TagBars totals={summary.byTag} earlier={spending.earlier?.byTag} onOpen={openTag} />
          <RowGroup>
            {summary.byTag.some(({ tagId }) => tagId === null) && <TagMerchantsRow period={period} />}
            <Row
              icon="list-outline"
              title={t('history.spending.listAll')}
              onPress={() => navigation.push('Search', { spending: true, period })}
            />
          </RowGroup>
          <Text variant="detail" ink="second">
            {t('history.spending.method')}
          </Text>
        </>
      )}
    </Screen>
  );
}
