import { memo, type ComponentType } from 'react';
import { HardwareKeys } from '../components/lock/HardwareKeys';
import { isLocked } from '../features/lock/application/app-hidden';
import { useLock } from '../features/lock/application/lock';
import type { LockState } from '../features/lock/domain/lock';
import { useSession } from '../features/session/application/session';
import { useVerdict } from '../features/update-gate/application/watch';
import { BiometricsOfferScreen } from '../screens/lock/BiometricsOfferScreen';
import { PasscodeSetupScreen } from '../screens/lock/PasscodeSetupScreen';
import { StorageUnavailableScreen } from '../screens/lock/StorageUnavailableScreen';
import { UnlockScreen } from '../screens/lock/UnlockScreen';
import { SignInScreen } from '../screens/session/SignInScreen';
import { Barrier, Gate } from './Gate';
import { SignedInApp } from './SignedInApp';

const LOCK_SCREENS: Partial<Record<LockState['phase'], ComponentType>> = {
  unavailable: StorageUnavailableScreen,
  setup: PasscodeSetupScreen,
  offer: BiometricsOfferScreen,
  locked: UnlockScreen,
};

const KeptApp = memo(SignedInApp);

const ignore = () => undefined;

/** Stands in for a lock screen behind the update block: no prompt and no guesses, but Tab still cannot pass it. */
const KeyboardTrap = () => <HardwareKeys onDigit={ignore} onErase={ignore} />;

function LockGate() {
  const phase = useLock((state) => state.phase);
  const blocked = useVerdict() === 'blocked';
  const front = LOCK_SCREENS[phase];
  return (
    <Gate open={!useLock(isLocked)} front={front && blocked ? KeyboardTrap : front}>
      <KeptApp />
    </Gate>
  );
}

export function SessionGate() {
  const session = useSession();
  if (session.status === 'starting') return null;
  if (session.status === 'unavailable') return <Barrier screen={StorageUnavailableScreen} />;
  return session.status === 'signedIn' ? <LockGate /> : <SignInScreen ending={session} />;
}
