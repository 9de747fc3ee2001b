import { Platform } from 'react-native';
import { deviceState } from '../support/device-state';

/** `secureFlag` belongs to Android's current activity, and `keys` to the process. */
export const screenCapture = deviceState('screen-capture', () => ({
  secureFlag: false,
  switcherBlur: undefined,
}));
const keys = new Set();

export async function preventScreenCaptureAsync(key = 'default') {
  if (!keys.has(key)) screenCapture.secureFlag = true;
  keys.add(key);
}

export async function enableAppSwitcherProtectionAsync(intensity = 0.5) {
  if (Platform.OS !== 'ios') throw new Error('enableAppSwitcherProtectionAsync is not available on Android');
  screenCapture.switcherBlur = intensity;
}
