import { Platform } from 'react-native';
import { deviceState } from '../support/device-state';

export const AndroidImportance = { NONE: 2, DEFAULT: 5, HIGH: 6 };

/** `answer` is what the user says to the system's prompt. `tokenCall` is `works`, `hangs` or `fails`. */
export const notifications = deviceState('notifications', () => ({
  granted: false,
  refusals: 0,
  answer: 'allow',
  prompts: 0,
  channels: {},
  token: 'a1b2c3',
  tokenCall: 'works',
  registered: false,
  shown: [],
  lastResponse: null,
  handler: null,
  listeners: new Set(),
}));

const isAndroid = Platform.OS === 'android';

function listen(event, listener) {
  const entry = { event, listener };
  notifications.listeners.add(entry);
  return { remove: () => notifications.listeners.delete(entry) };
}

function emit(event, value) {
  for (const entry of [...notifications.listeners]) if (entry.event === event) entry.listener(value);
}

/** iOS prompts once and Android twice. Android says "denied" even before the first prompt. */
export async function getPermissionsAsync() {
  const { granted, refusals } = notifications;
  const status = granted ? 'granted' : refusals > 0 || isAndroid ? 'denied' : 'undetermined';
  return { granted, status, canAskAgain: granted || refusals < (isAndroid ? 2 : 1) };
}

export async function requestPermissionsAsync() {
  const { granted, canAskAgain } = await getPermissionsAsync();
  const hasChannel = !isAndroid || Object.keys(notifications.channels).length > 0;
  if (!granted && canAskAgain && hasChannel) {
    notifications.prompts++;
    if (notifications.answer === 'allow') notifications.granted = true;
    else notifications.refusals++;
  }
  return getPermissionsAsync();
}

/** An existing channel keeps the importance that the user gave it. */
export const setNotificationChannelAsync = async (id, channel) =>
  isAndroid ? (notifications.channels[id] ??= { id, ...channel }) : null;

export async function getDevicePushTokenAsync() {
  // The token comes over the network, so never in the same tick.
  await new Promise((resolve) => notifications.tokenCall === 'hangs' || setTimeout(resolve));
  if (notifications.tokenCall === 'fails') throw new Error('Default FirebaseApp is not initialized');
  notifications.registered = true;
  return changeToken(notifications.token);
}

export const addPushTokenListener = (listener) => listen('token', listener);
export const unregisterForNotificationsAsync = async () => void (notifications.registered = false);
export const dismissAllNotificationsAsync = async () => void (notifications.shown = []);
export const setNotificationHandler = (handler) => void (notifications.handler = handler);
export const addNotificationResponseReceivedListener = (listener) => listen('response', listener);
export const getLastNotificationResponse = () => notifications.lastResponse;
export const clearLastNotificationResponse = () => void (notifications.lastResponse = null);

export function changeToken(data) {
  notifications.token = data;
  const token = { type: Platform.OS, data };
  emit('token', token);
  return token;
}

const notificationWith = (data) => ({ request: { content: { data } } });

/** A push that comes while the app is open, which shows only if the app's handler says so. */
export async function receivePush(data) {
  const behavior = await notifications.handler?.handleNotification(notificationWith(data));
  if (behavior?.shouldShowBanner && behavior.shouldShowList) notifications.shown.push(data);
}

export function tapPush(data) {
  notifications.lastResponse = { notification: notificationWith(data) };
  emit('response', notifications.lastResponse);
}
