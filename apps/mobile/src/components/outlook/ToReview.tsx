import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTransferSuggestions } from '../../features/own-transfers/application/transfers';
import { useReceiptProgress } from '../../features/receipts/application/useReceiptProgress';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { ReceiptsRow } from '../receipts/ReceiptsRow';

/** What can wait, under Home's accounts. */
export function ToReview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const receipts = useReceiptProgress();
  const hasReceipts = receipts.count > 0 && !receipts.justAdded;
  const pairs = useTransferSuggestions().items?.length ?? 0;
  if (!hasReceipts && pairs === 0) return null;
  return (
    <RowGroup caption={t('outlook.toReview')}>
      {hasReceipts && <ReceiptsRow {...receipts} />}
      {pairs > 0 && (
        <Row
          icon="swap-horizontal"
          tone="purple"
          title={t('ownTransfers.suggested', { count: pairs })}
          detail={t('ownTransfers.suggestedDetail')}
          onPress={() => navigation.navigate('TransferSuggestions')}
        />
      )}
    </RowGroup>
  );
}
