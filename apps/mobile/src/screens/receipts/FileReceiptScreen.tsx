import type { Transaction } from '@bank/contract/wire/transactions';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineNotice } from '../../components/feedback/Notice';
import { SearchField } from '../../components/inputs/SearchField';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { SideBySide } from '../../components/kit/SideBySide';
import { Text } from '../../components/kit/Text';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ReceiptSummary } from '../../components/receipts/ReceiptSummary';
import { useFiling } from '../../components/receipts/useFiling';
import { TransactionList } from '../../components/transactions/TransactionList';
import { formatDay } from '../../core/i18n/dates';
import { useChargeChoices } from '../../features/receipts/application/useChargeChoices';
import type { ScreenProps } from '../../navigation/routes';

export function FileReceiptScreen({ route, navigation }: ScreenProps<'FileReceipt'>) {
  const { t } = useTranslation();
  const { receipt } = route.params;
  const { query, setQuery, around, showAll, filter, list } = useChargeChoices(receipt.date);
  const { file, busy } = useFiling(receipt.id, () => navigation.isFocused() && navigation.goBack());
  const choose = useCallback(({ id }: Transaction) => void (busy || file(id)), [busy, file]);
  return (
    <Screen header={<Header title={t('receipts.choose')} />} scrolls={false}>
      <TransactionList
        list={list}
        filter={filter}
        onChoose={choose}
        onRefresh={list.refresh}
        empty={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={t('receipts.noChargeTitle')}
            body={t('receipts.noChargeBody')}
          />
        }
      >
        <Card>
          <ReceiptSummary receipt={receipt} />
        </Card>
        <OfflineNotice />
        <SearchField
          label={t('transactions.search')}
          placeholder={t('receipts.searchHint')}
          value={query}
          onChangeText={setQuery}
        />
        {around !== null && (
          <SideBySide
            beside={<Button compact variant="link" label={t('receipts.allDates')} onPress={showAll} />}
          >
            <Text variant="detail" ink="second">
              {t('receipts.around', { day: formatDay(around) })}
            </Text>
          </SideBySide>
        )}
      </TransactionList>
    </Screen>
  );
}
