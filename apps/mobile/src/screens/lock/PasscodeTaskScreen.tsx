import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { biometricName } from '../../components/lock/biometric-looks';
import { PasscodeEntry } from '../../components/lock/PasscodeEntry';
import { useAppHidden } from '../../features/lock/application/app-hidden';
import { lock, useLock } from '../../features/lock/application/lock';
import type { ScreenProps } from '../../navigation/routes';

/** Asks for the current passcode, then changes it or turns biometrics on. */
export function PasscodeTaskScreen({ navigation, route }: ScreenProps<'PasscodeTask'>) {
  const { t } = useTranslation();
  const { task } = route.params;
  const { step, outcome, biometricKind } = useLock();
  const hidden = useAppHidden();
  const name = biometricName(biometricKind);
  // A notification can open another screen over this one, which ends the task as leaving does.
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    lock.startTask(task);
    return () => void lock.leaveTask();
  }, [task, focused]);
  useEffect(() => {
    if (!outcome) return;
    const failed = outcome === 'failed';
    toast({ failed, title: t(failed ? 'lock.biometrics.notTurnedOn' : `lock.tasks.${task}.done`, { name }) });
    navigation.goBack();
  }, [outcome, task, name, navigation, t]);
  return (
    <Screen header={<Header title={t(`lock.tasks.${task}.title`, { name })} />}>
      {!hidden && step && <PasscodeEntry title={t(`lock.change.${step}`)} hint={t(`lock.hints.${step}`)} />}
    </Screen>
  );
}
