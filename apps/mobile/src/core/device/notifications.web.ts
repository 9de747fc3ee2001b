import type * as Phone from './notifications';

const unsupported = () => Promise.resolve('unsupported' as const);
const neverHeard = () => () => undefined;

export const readNotificationPermission: typeof Phone.readNotificationPermission = unsupported;
export const askNotificationPermission: typeof Phone.askNotificationPermission = unsupported;
export const readPushDevice: typeof Phone.readPushDevice = () =>
  Promise.reject(new Error('A browser has no push token'));
export const onPushDeviceChange: typeof Phone.onPushDeviceChange = neverHeard;
export const showArrivingPushes: typeof Phone.showArrivingPushes = neverHeard;
export const onPushTap: typeof Phone.onPushTap = neverHeard;
export const forgetPushes: typeof Phone.forgetPushes = () => undefined;
