import { useTranslation } from 'react-i18next';
import { UnsentNotice } from '../../components/drafts/UnsentNotice';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { Button } from '../../components/kit/Button';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { FailedUploads } from '../../components/photos/FailedUploads';
import { LeftOutNotice } from '../../components/photos/LeftOutNotice';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { ReceiptItem } from '../../components/receipts/ReceiptItem';
import { useAddReceipt } from '../../components/receipts/useAddReceipt';
import { StatusList } from '../../components/submissions/StatusList';
import { useReceipts } from '../../features/receipts/application/receipts';

export function ReceiptsScreen() {
  const { t } = useTranslation();
  const { loaded, unsent, unfiled, filed, ...list } = useReceipts();
  const { action, sheet } = useAddReceipt();
  const header = (
    <>
      <Header title={t('receipts.title')} />
      <OfflineBanner updatedAt={list.updatedAt} />
    </>
  );
  return (
    <Screen header={header} onRefresh={list.refresh}>
      {loaded && unsent.length + unfiled.length + filed.length === 0 && (
        <EmptyState icon="receipt-outline" title={t('receipts.emptyTitle')} body={t('receipts.emptyBody')} />
      )}
      <Button {...action} />
      {sheet}
      <LeftOutNotice />
      {unsent.length > 0 && (
        <>
          <PhotoStrip photos={unsent} />
          <FailedUploads photos={unsent} />
          <UnsentNotice />
        </>
      )}
      {!loaded && <NotLoaded {...list} />}
      <StatusList
        caption={t('receipts.waiting')}
        items={unfiled}
        row={(item) => <ReceiptItem item={item} />}
      />
      <StatusList caption={t('receipts.filed')} items={filed} row={(item) => <ReceiptItem item={item} />} />
    </Screen>
  );
}
