import { formatMoney, toCents } from '@bank/contract/money';
import type { Receipt } from '@bank/contract/wire/receipts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../core/i18n/dates';
import { useDrafts } from '../../features/drafts/application/drafts';
import { isBeingRead, useReceipts } from '../../features/receipts/application/receipts';
import { useNewlyFiled } from '../../features/receipts/application/useNewlyFiled';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { LeftOutNotice } from '../photos/LeftOutNotice';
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

/** Home shows it above the accounts `whileReading`, and under them for as long as a receipt waits. */
export function ReceiptsLink({ whileReading = false }: { whileReading?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unsent, unfiled } = useReceipts();
  const sending = useDrafts(({ activities }) => unsent.filter(({ id }) => activities[id]).length);
  const reading = sending + unfiled.filter(isBeingRead).length;
  const toChoose = unfiled.filter(({ charges, total }) => charges.length > 0 || total === null).length;
  const stage = reading > 0 ? 'reading' : toChoose > 0 ? 'toChoose' : 'waiting';
  const count = reading || toChoose || unfiled.length;
  if (count === 0 || whileReading !== (stage === 'reading')) return null;
  return (
    <RowGroup>
      <Row
        icon="receipt-outline"
        title={t(`receipts.home.${stage}`, { count })}
        onPress={() => navigation.navigate('Receipts')}
      />
    </RowGroup>
  );
}

/** What has just become of the user's receipts, for Home. With nothing to tell, it draws nothing. */
export function ReceiptNotices() {
  return (
    <>
      <LeftOutNotice />
      <FiledNotice filed={useReceipts().filed} />
      <ReceiptsLink whileReading />
    </>
  );
}
