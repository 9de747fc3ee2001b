import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/layout/Screen';
import { StartAgainDialog } from '../../components/lock/StartAgainDialog';
import { retryStorage } from '../../features/lock/application/launch';

export function StorageUnavailableScreen() {
  const { t } = useTranslation();
  const [leaving, setLeaving] = useState(false);
  const [retry, setRetry] = useState<'trying' | 'failed'>();
  const tryAgain = () => {
    setRetry('trying');
    // If it works, this screen is gone by then.
    void retryStorage().then(() => setRetry('failed'));
  };
  return (
    <Screen centered>
      <EmptyState
        wholeScreen
        icon="shield-outline"
        tone="warning"
        title={t('lock.unavailableTitle')}
        body={t('lock.unavailableBody')}
      />
      {retry === 'failed' && <Notice tone="warning" title={t('lock.stillUnavailable')} />}
      <Button label={t('common.retry')} busy={retry === 'trying'} onPress={tryAgain} />
      <Button variant="link" label={t('lock.startAgain')} onPress={() => setLeaving(true)} />
      {leaving && (
        <StartAgainDialog
          title={t('session.signOutTitle')}
          reason="signedOut"
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
