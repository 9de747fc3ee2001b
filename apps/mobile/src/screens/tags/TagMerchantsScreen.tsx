import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { PeriodChip } from '../../components/history/PeriodChip';
import { Card } from '../../components/kit/Card';
import { ChipRow } from '../../components/kit/ChipRow';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { TaggedShare } from '../../components/merchants/TaggedShare';
import { UntaggedMerchants } from '../../components/merchants/UntaggedMerchants';
import { useBankToday } from '../../core/bank-day';
import { useSummary } from '../../features/history/application/totals';
import { rangeOf, type Period } from '../../features/history/domain/period';
import type { ScreenProps } from '../../navigation/routes';

export function TagMerchantsScreen({ route, navigation }: ScreenProps<'TagMerchants'>) {
  const { t } = useTranslation();
  const today = useBankToday();
  const [period, setPeriod] = useState<Period>(route.params.period ?? 'all');
  const dates = useMemo(() => rangeOf(period, today), [period, today]);
  const { summary, fromSaved, refresh } = useSummary(dates, { breakdown: true });
  return (
    <Screen
      header={
        <>
          <Header title={t('merchants.title')} />
          <OfflineBanner />
        </>
      }
      onRefresh={refresh}
    >
      <Card>
        <TaggedShare summary={fromSaved ? undefined : summary} />
        <ChipRow>
          <PeriodChip period={period} onChange={setPeriod} />
        </ChipRow>
      </Card>
      <UntaggedMerchants
        key={JSON.stringify(dates)}
        dates={dates}
        onOpen={(merchant, untagged) =>
          navigation.push('Search', { merchant, period, spending: true, untagged })
        }
      />
    </Screen>
  );
}
