import { memo, useEffect, useLayoutEffect, useState, type ComponentType } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Inert } from '../components/layout/Inert';
import { OverlayHost } from '../components/overlays/Overlay';
import { captureBack, leaveApp } from '../core/device/back-button';
import { launchLock } from '../features/lock/application/launch';
import { useLock } from '../features/lock/application/lock';
import type { LockState } from '../features/lock/domain/lock';
import { useSession } from '../features/session/application/session';
import { BiometricsOfferScreen } from '../screens/lock/BiometricsOfferScreen';
import { PasscodeSetupScreen } from '../screens/lock/PasscodeSetupScreen';
import { StorageUnavailableScreen } from '../screens/lock/StorageUnavailableScreen';
import { UnlockScreen } from '../screens/lock/UnlockScreen';
import { SignInScreen } from '../screens/session/SignInScreen';
import { SignedInApp } from './SignedInApp';

const LOCK_SCREENS: Partial<Record<LockState['phase'], ComponentType>> = {
  unavailable: StorageUnavailableScreen,
  setup: PasscodeSetupScreen,
  offer: BiometricsOfferScreen,
  locked: UnlockScreen,
};

const KeptApp = memo(SignedInApp);

// Not `display: none`, which would lose scroll positions. Only the browser build knows `visibility`.
const HIDDEN = { opacity: 0, visibility: 'hidden' };

/** A screen in front of the app, with dialogs of its own. Back leaves the app instead of reaching what is behind. */
function Barrier({ screen: Front }: { screen: ComponentType }) {
  useEffect(() => captureBack(leaveApp), []);
  return (
    <View style={StyleSheet.absoluteFill}>
      <OverlayHost>
        <Front />
      </OverlayHost>
    </View>
  );
}

/** Mounts the app only once it is unlocked. A later lock hides it, so that the user comes back to the same place. */
function LockGate() {
  const phase = useLock((state) => state.phase);
  const open = phase === 'open';
  const [mounted, setMounted] = useState(open);
  if (open && !mounted) setMounted(true);
  // The keyboard's suggestions would show what was being typed.
  useLayoutEffect(() => void (open || Keyboard.dismiss()), [open]);
  const front = LOCK_SCREENS[phase];
  return (
    <View style={styles.fill}>
      {mounted && (
        <Inert when={!open} style={[styles.fill, !open && HIDDEN]}>
          <KeptApp />
        </Inert>
      )}
      {front && <Barrier screen={front} />}
    </View>
  );
}

export function SessionGate() {
  const session = useSession();
  useEffect(launchLock, []);
  if (session.status === 'starting') return null;
  if (session.status === 'unavailable') return <Barrier screen={StorageUnavailableScreen} />;
  return session.status === 'signedIn' ? <LockGate /> : <SignInScreen reason={session.reason} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
