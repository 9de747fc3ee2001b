import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { onPushTap, showArrivingPushes } from '../core/device/notifications';
import { refreshEverything } from '../core/query/query-client';
import { usePushRegistration } from '../features/alerts/application/usePushRegistration';
import { useIsLocked } from '../features/lock/application/useIsLocked';

/** Mounted only past the update gate and the sign-in. While locked it leaves a tap with the system. */
export function PushListener() {
  const navigation = useNavigation();
  const locked = useIsLocked();
  usePushRegistration();
  useEffect(() => showArrivingPushes(() => void refreshEverything()), []);
  useEffect(() => {
    if (locked) return;
    return onPushTap((accountId) => {
      void refreshEverything();
      navigation.navigate('Account', { accountId });
    });
  }, [locked, navigation]);
  return null;
}
