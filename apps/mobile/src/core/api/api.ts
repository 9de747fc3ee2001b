import { isPublicEndpoint } from '@bank/contract/access';
import { typedClient, type ApiClient, type Send } from './api-client';
import { ApiError, cancelledError } from './api-error';
import { setOnline } from './connectivity';

let send: Send = () => Promise.reject(new Error('No API client is installed'));
const errorListeners = new Set<(error: ApiError) => void>();
let afterWrite: () => void = () => undefined;
const signedInCalls = new Set<AbortController>();

/** The app installs the HTTP client, and tests the fake. */
export function installApi(client: ApiClient): void {
  send = client.call as Send;
}

/** Hears every failed call, so that a feature can act on an ended sign-in or a required update. */
export function onApiError(listener: (error: ApiError) => void): () => void {
  errorListeners.add(listener);
  return () => errorListeners.delete(listener);
}

/** Hears each answer to a change, refusals too, which often mean that the phone is behind. */
export function onWrite(listener: () => void): void {
  afterWrite = listener;
}

/** A push token is sent at every launch, and shows nowhere. */
const isWrite = (name: string) =>
  !name.startsWith('GET') && !isPublicEndpoint(name) && name !== 'POST /devices';

/** No answer to a signed-in call that is under way will be delivered. */
export function cancelSignedInCalls(): void {
  for (const call of signedInCalls) call.abort();
}

/** The client that features call. Each outcome also tells the app whether it is online. */
export const api = typedClient(async (name, input = {}) => {
  const call = new AbortController();
  const abort = () => call.abort();
  if (input.signal?.aborted) abort();
  input.signal?.addEventListener('abort', abort);
  if (!isPublicEndpoint(name)) signedInCalls.add(call);
  try {
    const answer = await send(name, { ...input, signal: call.signal });
    if (call.signal.aborted) throw cancelledError();
    setOnline(true);
    if (isWrite(name)) afterWrite();
    return answer;
  } catch (error) {
    if (call.signal.aborted) throw cancelledError();
    if (!(error instanceof ApiError) || error.kind === 'cancelled') throw error;
    setOnline(error.kind !== 'network');
    for (const listener of errorListeners) listener(error);
    if (isWrite(name) && error.kind !== 'network' && !error.endsSignIn) afterWrite();
    throw error;
  } finally {
    signedInCalls.delete(call);
    input.signal?.removeEventListener('abort', abort);
  }
});
