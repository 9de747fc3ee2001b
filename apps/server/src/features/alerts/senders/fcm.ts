import { ALERT_CHANNEL } from '@bank/contract/alerts';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import {
  PUSH_LIFETIME_SECONDS,
  SEND_TIMEOUT_MS,
  targetOf,
  type Outcome,
  type Push,
  type Sender,
} from './sender';

export interface FcmSettings {
  account: { project_id: string; client_email: string; private_key: string; token_uri: string };
  url: URL;
}

const errorAnswer = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z
      .array(
        z.object({
          errorCode: z.string().optional(),
          fieldViolations: z.array(z.object({ field: z.string() })).optional(),
        }),
      )
      .optional(),
  }),
});

async function outcomeOf(response: Response): Promise<Outcome> {
  const answer: unknown = await response.json().catch(() => undefined);
  if (response.ok) return { result: 'sent' };
  const { status, details = [] } = errorAnswer.safeParse(answer).data?.error ?? {};
  const code = details.find(({ errorCode }) => errorCode)?.errorCode ?? status;
  const detail = [response.status, code].filter(Boolean).join(' ');
  const badToken = details.some((one) => one.fieldViolations?.some(({ field }) => field === 'message.token'));
  if (code === 'UNREGISTERED' || badToken) return { result: 'dead', detail };
  if (response.status === 400 || code === 'SENDER_ID_MISMATCH') return { result: 'refused', detail };
  // Google asks for at least a minute after a 429.
  const waitSeconds = Number(response.headers.get('retry-after')) || (response.status === 429 ? 60 : 0);
  return { result: 'retry', detail, waitSeconds };
}

const messageFor = (token: string, { id, accountId, title, body }: Push) => ({
  token,
  notification: { title, body },
  data: targetOf(accountId),
  android: {
    priority: 'HIGH',
    ttl: `${PUSH_LIFETIME_SECONDS}s`,
    notification: { channel_id: ALERT_CHANNEL, tag: id },
  },
});

const signerFor = (account: FcmSettings['account']) =>
  new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: {
      timeout: SEND_TIMEOUT_MS,
      // The library has Google's address built in, and ignores the one in the key file.
      fetchImplementation: (_url, request) => fetch(account.token_uri, request),
    },
  });

export function fcmSender({ account, url }: FcmSettings): Sender {
  const endpoint = new URL(`/v1/projects/${encodeURIComponent(account.project_id)}/messages:send`, url);
  let signer = signerFor(account);
  return {
    async send(token, push) {
      const access = await signer.getAccessToken().catch(() => undefined);
      if (!access?.token) return { result: 'retry', detail: 'no access token' };
      const response = await fetch(endpoint, {
        method: 'POST',
        headers: { authorization: `Bearer ${access.token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: messageFor(token, push) }),
        signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      }).catch(() => undefined);
      // A signer would go on using the refused access token until it expires.
      if (response?.status === 401) signer = signerFor(account);
      return response ? outcomeOf(response) : { result: 'retry', detail: 'no answer' };
    },
  };
}
