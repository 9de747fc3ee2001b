import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { readIfAnySet, type Environment } from '../../../core/config';
import type { ApnsSettings } from './apns';
import type { FcmSettings } from './fcm';

const APNS_URLS = { production: 'https://api.push.apple.com', sandbox: 'https://api.sandbox.push.apple.com' };

const needed = z.string('is not set, though other settings of this gateway are');

/** A path, read at start-up. The message names what was wanted, never what the file holds. */
const fileOf = <Content>(wanted: string, read: (text: string) => Content) =>
  needed.transform((path, { issues }) => {
    try {
      return read(readFileSync(path, 'utf8'));
    } catch {
      issues.push({ code: 'custom', input: path, message: `must be the path of ${wanted}` });
      return z.NEVER;
    }
  });

const isKeyOfType = (type: string) => (pem: string) => createPrivateKey(pem).asymmetricKeyType === type;

const apnsSettings = z.object({
  APNS_KEY_FILE: fileOf("Apple's .p8 key", (text) => z.string().refine(isKeyOfType('ec')).parse(text)),
  APNS_KEY_ID: needed,
  APNS_TEAM_ID: needed,
  APNS_TOPIC: needed,
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  APNS_URL: z.url({ protocol: /^https$/ }).optional(),
  APNS_CA_FILE: fileOf('a PEM certificate', (text) => text).optional(),
});

const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().refine(isKeyOfType('rsa')),
  token_uri: z.url(),
});

const fcmSettings = z.object({
  FCM_CREDENTIALS_FILE: fileOf("a service account's JSON key", (text) =>
    serviceAccount.parse(JSON.parse(text)),
  ),
  FCM_URL: z.url({ protocol: /^https?$/ }).default('https://fcm.googleapis.com'),
});

export function readPushSettings(env: Environment): { apns?: ApnsSettings; fcm?: FcmSettings } {
  const apns = readIfAnySet(apnsSettings, env);
  const fcm = readIfAnySet(fcmSettings, env);
  return {
    apns: apns && {
      token: { key: apns.APNS_KEY_FILE, keyId: apns.APNS_KEY_ID, teamId: apns.APNS_TEAM_ID },
      topic: apns.APNS_TOPIC,
      url: new URL(apns.APNS_URL ?? APNS_URLS[apns.APNS_ENVIRONMENT]),
      ca: apns.APNS_CA_FILE,
    },
    fcm: fcm && { account: fcm.FCM_CREDENTIALS_FILE, url: new URL(fcm.FCM_URL) },
  };
}
