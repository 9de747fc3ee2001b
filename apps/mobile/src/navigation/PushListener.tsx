import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { onPushTap, showArrivingPushes } from '../core/device/notifications';
import { catchUp } from '../core/store/catch-up';
import { usePushRegistration } from '../features/alerts/application/usePushRegistration';
import { useAppHidden } from '../features/lock/application/app-hidden';
import { lock } from '../features/lock/application/lock';

/** Mounted only past the sign-in. While the app is hidden it leaves a tap with the system. */
export function PushListener() {
  const navigation = useNavigation();
  const hidden = useAppHidden();
  usePushRegistration();
  useEffect(() => showArrivingPushes(() => void catchUp()), []);
  useEffect(() => {
    if (hidden) return;
    return onPushTap((accountId) => {
      // The screen that asked for the passcode is being left, so giving it would confirm nothing.
      void lock.leaveTask();
      void catchUp();
      if (accountId) navigation.navigate('Account', { accountId });
      else navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    });
  }, [hidden, navigation]);
  return null;
}
