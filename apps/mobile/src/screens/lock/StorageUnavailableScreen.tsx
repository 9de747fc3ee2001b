import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/layout/Screen';
import { StartAgainDialog } from '../../components/lock/StartAgainDialog';
import { retryStorage } from '../../features/lock/application/launch';

export function StorageUnavailableScreen() {
  const { t } = useTranslation();
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen centered>
      <EmptyState
        icon="shield-outline"
        tone="warning"
        title={t('lock.unavailableTitle')}
        body={t('lock.unavailableBody')}
      />
      <Button label={t('common.retry')} onPress={() => void retryStorage()} />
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
