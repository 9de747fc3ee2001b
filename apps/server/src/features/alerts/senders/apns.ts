import { setTimeout as pause } from 'node:timers/promises';
import apn from '@parse/node-apn';
import { PUSH_LIFETIME_SECONDS, SEND_TIMEOUT_MS, targetOf, type Outcome, type Sender } from './sender';

const SHUTDOWN_MS = 1000;

export interface ApnsSettings {
  token: { key: string; keyId: string; teamId: string };
  topic: string;
  url: URL;
  ca?: string;
}

function outcomeOf({ status, response }: apn.ResponseFailure): Outcome {
  const detail = [status, response?.reason].filter(Boolean).join(' ') || 'no answer';
  if (status === 410 || response?.reason === 'BadDeviceToken') return { result: 'dead', detail };
  // A 403 is about our own key, which the bank can mend while the push waits.
  const isFinal = [400, 404, 405, 413].includes(status ?? 0) && response?.reason !== 'IdleTimeout';
  return { result: isFinal ? 'refused' : 'retry', detail };
}

const providerFor = ({ token, url, ca }: ApnsSettings) =>
  new apn.Provider({
    token,
    address: url.hostname,
    port: Number(url.port || 443),
    ...(ca && { ca: [ca] }),
    requestTimeout: SEND_TIMEOUT_MS,
    // The library would retry at once; the job backs off instead.
    connectionRetryLimit: 0,
  });

/** A connection that is gone never confirms that it has closed. */
const shutDown = (provider: apn.Provider) =>
  Promise.race([
    new Promise<void>((resolve) => void provider.shutdown(resolve)),
    pause(SHUTDOWN_MS, undefined, { ref: false }),
  ]);

export function apnsSender(settings: ApnsSettings): Sender {
  let provider = providerFor(settings);
  return {
    async send(deviceToken, { id, accountId, title, body }) {
      // The app is handed only what is under a top-level `body`.
      const notification = Object.assign(new apn.Notification(), {
        topic: settings.topic,
        collapseId: id,
        pushType: 'alert',
        expiry: Math.floor(Date.now() / 1000) + PUSH_LIFETIME_SECONDS,
        alert: { title, body },
        sound: 'default',
        payload: { body: targetOf(accountId) },
      });
      const used = provider;
      const [failure] = (await used.send(notification, encodeURIComponent(deviceToken))).failed;
      // The library would go on using a connection that was dropped in silence.
      if (failure && !failure.status && provider === used) {
        provider = providerFor(settings);
        void shutDown(used);
      }
      return failure ? outcomeOf(failure) : { result: 'sent' };
    },
    close: () => shutDown(provider),
  };
}
