import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { lock, useLock } from '../../features/lock/application/lock';
import { Notice } from '../feedback/Notice';
import { biometricIcon, biometricName } from './biometric-looks';
import { PasscodeEntry } from './PasscodeEntry';

/** The pad for the current passcode, where biometrics will do as well. */
export function ProofEntry(props: Omit<ComponentProps<typeof PasscodeEntry>, 'notice' | 'extraKey'>) {
  const { t } = useTranslation();
  const { biometricKind, biometricsOn, biometricsChanged, confirming } = useLock();
  const name = biometricName(biometricKind);
  const biometricKey = {
    icon: biometricIcon(biometricKind),
    label: t(confirming ? 'lock.biometrics.confirmWith' : 'lock.biometrics.unlockWith', { name }),
    onPress: () => void lock.promptBiometrics(),
  };
  return (
    <PasscodeEntry
      {...props}
      notice={
        biometricsChanged && (
          <Notice
            title={t('lock.biometrics.changed', { name })}
            detail={t('lock.biometrics.changedDetail')}
          />
        )
      }
      extraKey={biometricsOn && biometricKind ? biometricKey : undefined}
    />
  );
}
