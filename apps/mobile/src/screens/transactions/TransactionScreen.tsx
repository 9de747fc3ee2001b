import { useTranslation } from 'react-i18next';
import { UnsentNotice } from '../../components/drafts/UnsentNotice';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { toast } from '../../components/feedback/toast';
import { IconButton } from '../../components/kit/IconButton';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { NoteSection } from '../../components/notes/NoteSection';
import { PhotosSection } from '../../components/photos/PhotosSection';
import { SplitSection } from '../../components/splits/SplitSection';
import { RuleOffer } from '../../components/tag-rules/RuleOffer';
import { TagsSection } from '../../components/tags/TagsSection';
import { TransactionActions } from '../../components/transactions/TransactionActions';
import { TransactionFacts } from '../../components/transactions/TransactionFacts';
import { useRowNews } from '../../features/history/application/useRowNews';
import { useTransaction } from '../../features/transactions/application/useTransaction';
import type { ScreenProps } from '../../navigation/routes';

const tell = (title: string) => toast({ title, news: true });

export function TransactionScreen({ route, navigation }: ScreenProps<'Transaction'>) {
  const { t } = useTranslation();
  const { transactionId } = route.params;
  const state = useTransaction(transactionId);
  const { row, gone } = state;
  useRowNews(transactionId, tell);
  const edit = row?.isManual && (
    <IconButton
      icon="create-outline"
      label={t('transactions.edit')}
      onPress={() => navigation.navigate('ManualTransaction', { accountId: row.accountId, row })}
    />
  );
  const header = (
    <>
      <Header title={t('transactions.title')} actions={edit} />
      <OfflineBanner />
    </>
  );
  return (
    <Screen header={header} onRefresh={state.refresh}>
      {gone && <EmptyState icon="receipt-outline" tone="neutral" title={t('transactions.gone')} />}
      {!gone && !row && <NotLoaded {...state} />}
      {row && (
        <>
          <TransactionFacts row={row} />
          <PhotosSection row={row} />
          <TagsSection row={row} />
          <SplitSection row={row} />
          <RuleOffer row={row} />
          <NoteSection row={row} />
          <UnsentNotice transactionId={row.id} />
          <TransactionActions row={row} />
        </>
      )}
    </Screen>
  );
}
