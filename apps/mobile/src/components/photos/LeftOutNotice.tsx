import { useTranslation } from 'react-i18next';
import { dismissLeftOut, useLeftOut } from '../../features/photos/application/picking';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';

/** Names the picked files that were not added to a transaction, or with none, to the receipts. */
export function LeftOutNotice({ transactionId }: { transactionId?: string }) {
  const { t } = useTranslation();
  const lines = useLeftOut(transactionId);
  if (!lines) return null;
  return (
    <Notice tone="warning" title={t('photos.leftOut', { count: lines.length })} detail={lines.join('\n')}>
      <Button compact variant="secondary" label={t('common.close')} onPress={dismissLeftOut} />
    </Notice>
  );
}
