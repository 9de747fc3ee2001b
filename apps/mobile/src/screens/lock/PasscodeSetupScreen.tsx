import { useTranslation } from 'react-i18next';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/layout/Screen';
import { PasscodeEntry } from '../../components/lock/PasscodeEntry';
import { useLock } from '../../features/lock/application/lock';
import { signOut } from '../../features/session/application/session';

export function PasscodeSetupScreen() {
  const { t } = useTranslation();
  const step = useLock((state) => (state.step === 'repeat' ? 'repeat' : 'choose'));
  return (
    <Screen>
      <PasscodeEntry
        icon="keypad-outline"
        title={t(`lock.setup.${step}`)}
        hint={t(`lock.hints.${step}`)}
        footer={<Button compact variant="link" label={t('session.signOut')} onPress={() => void signOut()} />}
      />
    </Screen>
  );
}
