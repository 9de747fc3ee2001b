import { memo, useEffect, type ComponentType } from 'react';
import { launchLock } from '../features/lock/application/launch';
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

function LockGate() {
  const phase = useLock((state) => state.phase);
  // Behind the update block, Unlock would still prompt for a finger and take a keyboard's digits.
  const blocked = useVerdict() === 'blocked';
  return (
    <Gate open={phase === 'open'} hiding="transparent" front={blocked ? undefined : LOCK_SCREENS[phase]}>
      <KeptApp />
    </Gate>
  );
}

export function SessionGate() {
  const session = useSession();
  useEffect(launchLock, []);
  if (session.status === 'starting') return null;
  if (session.status === 'unavailable') return <Barrier screen={StorageUnavailableScreen} />;
  return session.status === 'signedIn' ? <LockGate /> : <SignInScreen ending={session} />;
}
