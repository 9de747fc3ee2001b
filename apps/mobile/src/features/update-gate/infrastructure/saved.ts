import { deviceEntry } from '../../../core/storage/device-storage';

/** These belong to the phone, so signing out is no way round the gate. */
export const savedPolicy = deviceEntry<unknown>('update-policy');
export const dismissedVersion = deviceEntry<string>('update-dismissed');
