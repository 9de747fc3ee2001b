import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/layout/Screen';
import { biometricIcon, biometricName } from '../../components/lock/biometric-looks';
import { PasscodeEntry } from '../../components/lock/PasscodeEntry';
import { StartAgainDialog } from '../../components/lock/StartAgainDialog';
import { appInfo } from '../../core/config/app-info';
import { lock, useLock } from '../../features/lock/application/lock';

export function UnlockScreen() {
  const { t } = useTranslation();
  const { presence, biometricKind, biometricsOn, biometricsChanged } = useLock();
  const [forgot, setForgot] = useState(false);
  useEffect(() => void lock.autoPrompt(), [presence, biometricKind]);
  const name = biometricName(biometricKind);
  const biometricKey = {
    icon: biometricIcon(biometricKind),
    label: t('lock.biometrics.unlockWith', { name }),
    onPress: () => void lock.promptBiometrics(),
  };
  return (
    <Screen>
      <PasscodeEntry
        icon="lock-closed-outline"
        title={t('lock.unlockTitle')}
        hint={t('lock.unlockHint', appInfo)}
        notice={
          biometricsChanged && (
            <Notice
              title={t('lock.biometrics.changed', { name })}
              detail={t('lock.biometrics.changedDetail')}
            />
          )
        }
        extraKey={biometricsOn && biometricKind ? biometricKey : undefined}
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
