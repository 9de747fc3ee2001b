import type { Environment } from '../../../core/config';
import type { Senders } from './sender';
import { readPushSettings } from './settings';

/** A gateway's library is slow to load, so it loads only with its credentials. */
export async function openSenders(env: Environment): Promise<Senders> {
  const { apns, fcm } = readPushSettings(env);
  return {
    ios: apns && (await import('./apns')).apnsSender(apns),
    android: fcm && (await import('./fcm')).fcmSender(fcm),
  };
}
