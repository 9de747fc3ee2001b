import { useTranslation } from 'react-i18next';
import { lock, useLock } from '../../features/lock/application/lock';
import type { Confirmation } from '../../features/lock/domain/lock';
import { useVerdict } from '../../features/update-gate/application/watch';
import { Button } from '../kit/Button';
import { Screen } from '../layout/Screen';
import { Overlay } from '../overlays/Overlay';
import { ProofEntry } from './ProofEntry';

const cancel = () => void lock.leaveTask();

function ConfirmationPad({ action, why }: Confirmation) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ProofEntry
        icon="shield-checkmark-outline"
        title={action}
        hint={t('lock.confirmHint', { why })}
        paused={useVerdict() === 'blocked'}
        footer={<Button compact variant="link" label={t('common.cancel')} onPress={cancel} />}
      />
    </Screen>
  );
}

/** Shows whatever `lock.confirm` asks, over the whole app. */
export function ConfirmationHost() {
  const confirming = useLock((state) => state.confirming);
  if (!confirming) return null;
  return (
    <Overlay onClose={cancel}>
      <ConfirmationPad {...confirming} />
    </Overlay>
  );
}
