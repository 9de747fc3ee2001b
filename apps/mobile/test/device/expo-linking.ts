import { deviceState } from '../support/device-state';

/** `canOpen` decides which links the phone has an app for. */
export const linking = deviceState('linking', () => ({ opened: [], settingsOpened: 0, canOpen: () => true }));

export async function openURL(url) {
  if (!linking.canOpen(url)) throw new Error(`Unable to open URL: ${url}`);
  linking.opened.push(url);
  return true;
}

export const openSettings = async () => void linking.settingsOpened++;
