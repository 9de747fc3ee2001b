import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

let requests = 0;

/** Has the system itself keep the app out of the switcher's picture, which does not wait for JavaScript. */
export function shieldScreen(): Promise<void> {
  // Each call is for one platform: the first throws on Android, and the second can black out an iPhone.
  if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(1);
  // The library skips a key that it has seen, but a recreated activity needs the flag again.
  return preventScreenCaptureAsync(`activity-${++requests}`);
}
