import { formatMoney, toCents } from '@bank/contract/money';
import type { Receipt } from '@bank/contract/wire/receipts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../core/i18n/dates';
import { useReceipts } from '../../features/receipts/application/receipts';
import { useNewlyFiled } from '../../features/receipts/application/useNewlyFiled';
import { useReceiptProgress } from '../../features/receipts/application/useReceiptProgress';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { RowGroup } from '../kit/RowGroup';
import { LeftOutNotice } from '../photos/LeftOutNotice';
import { ReceiptsRow } from './ReceiptsRow';
import { UndoButton } from './UndoButton';

function FiledNotice({ filed }: { filed: Receipt[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { news, dismiss } = useNewlyFiled(filed);
  const [latest] = news;
  const charge = latest?.charges[0];
  if (!latest || !charge) return null;
  const isOne = news.length === 1;
  const view = () => {
    dismiss();
    if (isOne) navigation.navigate('Transaction', { transactionId: charge.id });
    else navigation.navigate('Receipts');
  };
  return (
    <Notice
      tone="success"
      title={
        isOne
          ? t('receipts.filedOn', { merchant: charge.merchant })
          : t('receipts.filedMany', { count: news.length })
      }
      detail={
        isOne
          ? `${formatMoney(toCents(charge.amount))} · ${formatDay(charge.postedAt)}`
          : t('receipts.filedManyBody')
      }
    >
      <Button compact label={t('receipts.view')} onPress={view} />
      {isOne && <UndoButton id={latest.id} />}
      <Button compact variant="secondary" label={t('common.close')} onPress={dismiss} />
    </Notice>
  );
}

/** What has just become of the user's receipts, for Home. With nothing to tell, it draws nothing. */
export function ReceiptNotices() {
  const progress = useReceiptProgress();
  return (
    <>
      <LeftOutNotice />
      <FiledNotice filed={useReceipts().filed} />
      {progress.justAdded && (
        <RowGroup>
          <ReceiptsRow {...progress} />
        </RowGroup>
      )}
    </>
  );
}
