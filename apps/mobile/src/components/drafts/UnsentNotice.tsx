import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../core/api/connectivity';
import { useDrafts, useWaitingDrafts } from '../../features/drafts/application/drafts';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { SendButton } from './SendButton';

/** Says what waits on the phone: on Home for all transactions, and on a transaction for that one. */
export function UnsentNotice({ transactionId }: { transactionId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const waiting = useWaitingDrafts(transactionId);
  const atRisk = useDrafts(({ unkept }) => waiting.some(({ id }) => unkept[id]));
  // On its transaction a failure has its own message and buttons.
  const explainedAbove =
    transactionId !== undefined && waiting.length === 1 && waiting[0]?.failure !== undefined;
  if (waiting.length === 0 || (explainedAbove && !atRisk)) return null;
  return (
    <Notice
      tone={atRisk ? 'error' : 'warning'}
      icon="cloud-upload-outline"
      title={t('drafts.notice', { count: waiting.length })}
      detail={t(atRisk ? 'drafts.notKept' : online ? 'drafts.keptOnline' : 'drafts.keptOffline')}
    >
      <SendButton compact transactionId={transactionId} />
      {transactionId === undefined && (
        <Button
          compact
          variant="secondary"
          label={t('drafts.review')}
          onPress={() => navigation.navigate('Unsent')}
        />
      )}
    </Notice>
  );
}
