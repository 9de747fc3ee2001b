import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/layout/Screen';
import { ProofEntry } from '../../components/lock/ProofEntry';
import { StartAgainDialog } from '../../components/lock/StartAgainDialog';
import { appInfo } from '../../core/config/app-info';
import { lock, useLock } from '../../features/lock/application/lock';

export function UnlockScreen() {
  const { t } = useTranslation();
  const { presence, biometricKind } = useLock();
  const [forgot, setForgot] = useState(false);
  useEffect(() => void lock.autoPrompt(), [presence, biometricKind]);
  return (
    <Screen>
      <ProofEntry
        icon="lock-closed-outline"
        title={t('lock.unlockTitle')}
        hint={t('lock.unlockHint', appInfo)}
        paused={forgot}
        footer={<Button compact variant="link" label={t('lock.forgot')} onPress={() => setForgot(true)} />}
      />
      {forgot && (
        <StartAgainDialog
          title={t('lock.forgotTitle')}
          reason="forgotPasscode"
          onClose={() => setForgot(false)}
        />
      )}
    </Screen>
  );
}
