import { useTranslation } from 'react-i18next';
import { sendDrafts } from '../../features/unsent/application/send-drafts';
import { toast } from '../feedback/toast';
import { Button } from '../kit/Button';

/** Sends every draft that waits, of one transaction or of all, and says how that went. */
export function SendButton({ transactionId, compact }: { transactionId?: string; compact?: boolean }) {
  const { t } = useTranslation();
  const send = async () => {
    const count = await sendDrafts(transactionId);
    toast(
      count === 0 ? { title: t('drafts.sent') } : { title: t('drafts.someFailed', { count }), failed: true },
    );
  };
  return (
    <Button
      compact={compact}
      needsConnection
      icon="cloud-upload-outline"
      label={t('drafts.send')}
      onPress={() => void send()}
    />
  );
}
