import { ALERT_CHANNEL } from '@bank/contract/alerts';
import type { PushDevice } from '@bank/contract/wire/alerts';
import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
  type DevicePushToken,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n/i18n';

/** `askable`: the system would show its prompt. `blocked`: only the phone's settings can turn them on. */
export type NotificationPermission = 'granted' | 'askable' | 'blocked' | 'unsupported';

const setUpChannel = () =>
  setNotificationChannelAsync(ALERT_CHANNEL, {
    name: i18n.t('alerts.channel'),
    importance: AndroidImportance.HIGH,
  });

/** Android needs the channel before it prompts, and lets the user silence it alone. */
async function withChannel(
  read: () => Promise<NotificationPermissionsStatus>,
): Promise<NotificationPermission> {
  const channel = Platform.OS === 'android' ? await setUpChannel() : null;
  // Android says "denied" before it has ever asked, so the status alone decides nothing.
  const { granted, canAskAgain } = await read();
  if (!granted) return canAskAgain ? 'askable' : 'blocked';
  return channel?.importance === AndroidImportance.NONE ? 'blocked' : 'granted';
}

export const readNotificationPermission = () => withChannel(getPermissionsAsync);

export const askNotificationPermission = () => withChannel(requestPermissionsAsync);

const deviceOf = ({ type, data }: DevicePushToken): PushDevice => ({
  platform: type === 'ios' ? 'ios' : 'android',
  token: String(data),
});

let unregistering: Promise<unknown> | undefined;

/** The raw APNs or FCM token. It may never settle offline, and rejects without the Firebase files. */
export async function readPushDevice(): Promise<PushDevice> {
  // A deletion still under way would take the new token with it.
  await unregistering;
  return deviceOf(await getDevicePushTokenAsync());
}

export function onPushDeviceChange(listener: (device: PushDevice) => void): () => void {
  const subscription = addPushTokenListener((token) => listener(deviceOf(token)));
  return () => subscription.remove();
}

/** Without a handler, a push that arrives while the app is open is not shown. */
export function showArrivingPushes(onArrival: () => void): () => void {
  setNotificationHandler({
    handleNotification: () => {
      onArrival();
      const shown = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };
      return Promise.resolve({ ...shown, shouldSetBadge: false });
    },
  });
  return () => setNotificationHandler(null);
}

/** Gives each tapped push once, with its account if it has one. The system holds the latest tap made while nothing listened. */
export function onPushTap(listener: (accountId?: string) => void): () => void {
  const take = (response: NotificationResponse | null) => {
    if (!response) return;
    clearLastNotificationResponse();
    const accountId = response.notification.request.content.data?.accountId;
    listener(typeof accountId === 'string' ? accountId : undefined);
  };
  const subscription = addNotificationResponseReceivedListener(take);
  take(getLastNotificationResponse());
  return () => subscription.remove();
}

/** Drops a waiting tap, the pushes on show and the token, since a sign-out may never reach the bank. */
export function forgetPushes(): void {
  clearLastNotificationResponse();
  unregistering = Promise.allSettled([dismissAllNotificationsAsync(), unregisterForNotificationsAsync()]);
}
