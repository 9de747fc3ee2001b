import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { lock, useLock } from '../../features/lock/application/lock';
import { LOCK_DELAYS, type LockDelay } from '../../features/lock/domain/absence';
import { toast } from '../feedback/toast';
import { RadioRow } from '../inputs/RadioRow';
import { SwitchRow } from '../inputs/SwitchRow';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { Sheet } from '../overlays/Sheet';
import { biometricIcon, biometricName } from './biometric-looks';

function DelaySheet({ delay, onClose }: { delay: LockDelay; onClose: () => void }) {
  const { t } = useTranslation();
  const choose = async (choice: LockDelay) => {
    if (await lock.setDelay(choice)) onClose();
    else toast({ title: t('lock.settings.notSaved'), failed: true });
  };
  return (
    <Sheet title={t('lock.settings.autoLock')} hint={t('lock.settings.autoLockHint')} onClose={onClose}>
      <RowGroup>
        {LOCK_DELAYS.map((count) => (
          <RadioRow
            key={count}
            checked={count === delay}
            title={t('lock.settings.after', { count })}
            onPress={() => void choose(count)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function SecuritySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [choosingDelay, setChoosingDelay] = useState(false);
  const [delay, kind, on, changed] = useLock(
    useShallow(
      (state) => [state.delay, state.biometricKind, state.biometricsOn, state.biometricsChanged] as const,
    ),
  );
  const biometricDetail = changed ? 'changedShort' : kind ? undefined : 'unusable';
  return (
    <>
      <RowGroup caption={t('lock.settings.title')}>
        <Row
          icon="keypad-outline"
          title={t('lock.tasks.changePasscode.title')}
          onPress={() => navigation.navigate('PasscodeTask', { task: 'changePasscode' })}
        />
        {(kind !== undefined || on) && (
          <SwitchRow
            icon={biometricIcon(kind)}
            title={t('lock.biometrics.unlockWith', { name: biometricName(kind) })}
            detail={biometricDetail && t(`lock.biometrics.${biometricDetail}`)}
            value={on}
            onChange={(wanted) =>
              wanted
                ? navigation.navigate('PasscodeTask', { task: 'enableBiometrics' })
                : void lock.disableBiometrics()
            }
          />
        )}
        <Row
          icon="timer-outline"
          title={t('lock.settings.autoLock')}
          detail={t('lock.settings.after', { count: delay })}
          onPress={() => setChoosingDelay(true)}
        />
        <Row
          icon="phone-portrait-outline"
          title={t('session.devices.title')}
          onPress={() => navigation.navigate('SignedInDevices')}
        />
        <Row
          icon="lock-closed-outline"
          title={t('lock.settings.lockNow')}
          trailing={false}
          onPress={() => void lock.lockNow()}
        />
      </RowGroup>
      {choosingDelay && <DelaySheet delay={delay} onClose={() => setChoosingDelay(false)} />}
    </>
  );
}
