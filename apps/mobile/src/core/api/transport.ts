import type { Refusal } from '@bank/contract/refusal';
import axios, { type AxiosProgressEvent, type AxiosResponse } from 'axios';
import type { AnyInput, CallOptions, FileTransfer } from './api-client';
import { answerError, cancelledError, networkError } from './api-error';
import { formPart } from './form-part';

const TIMEOUT_MS = 15_000;

/** No refusal is longer. */
const REFUSAL_BYTES = 16_384;

// Expo's `fetch` cannot send React Native's file parts, so phones must use XMLHttpRequest.
const http = axios.create({
  adapter: ['xhr', 'http'],
  validateStatus: null,
  paramsSerializer: { indexes: null },
});

async function requestBody({ body, files }: AnyInput) {
  if (!files) return body;
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {}))
    if (value !== undefined) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  for (const [name, file] of Object.entries(files)) form.append(name, await formPart(file));
  return form;
}

function readAnswer({ status, headers, data }: AxiosResponse<unknown>, { download }: AnyInput): unknown {
  const type = String(headers['content-type'] ?? '');
  if (status === 204) return undefined;
  if (download && status === 200 && !type.includes('html'))
    return { bytes: new Uint8Array(data as ArrayBuffer), type };
  // Anything but our JSON came from a captive portal or a proxy, so the bank was not reached.
  if (!type.includes('json')) throw networkError();
  const body: unknown = download ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) : data;
  if (typeof body !== 'object' || body === null) throw networkError();
  if (status < 300) return body;
  throw 'code' in body && 'message' in body ? answerError(status, body as Refusal) : networkError();
}

/** Ends a transfer when the caller gives up, or after 15 s without progress. A slow one that still moves goes on. */
function watchTransfer({ signal, onProgress, patienceMs = TIMEOUT_MS }: CallOptions) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, patienceMs);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  return {
    signal: controller.signal,
    progressed: (done: number, total?: number) => {
      clearTimeout(timer);
      timer = setTimeout(abort, patienceMs);
      onProgress?.(done, total);
    },
    failure: () => (signal?.aborted ? cancelledError() : networkError()),
    stop: () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    },
  };
}

type Headers = Record<string, string>;

/** One request, with its answer in memory. */
export async function exchange(method: string, url: string, headers: Headers, input: AnyInput) {
  const data = await requestBody(input);
  const watch = watchTransfer(input);
  const progressed = ({ loaded, total }: AxiosProgressEvent) => watch.progressed(loaded, total);
  const response = await http
    .request<unknown>({
      method,
      url,
      headers,
      data,
      params: input.query,
      signal: watch.signal,
      ...(input.files && { onUploadProgress: progressed }),
      ...(method === 'GET' && { onDownloadProgress: progressed }),
      ...(input.download && { responseType: 'arraybuffer' }),
    })
    .catch(() => {
      throw watch.failure();
    })
    .finally(watch.stop);
  return readAnswer(response, input);
}

/** Throws what the bank answers to a download, unless that is the file, which it breaks off. */
async function throwIfRefused(url: string, headers: Headers, { query, signal }: AnyInput): Promise<void> {
  const asking = new AbortController();
  const abort = () => asking.abort();
  const onProgress = (received: number) => received > REFUSAL_BYTES && abort();
  signal?.addEventListener('abort', abort);
  await exchange('GET', url, headers, { query, download: true, signal: asking.signal, onProgress })
    .catch((error: unknown) => {
      if (!asking.signal.aborted) throw error;
    })
    .finally(() => signal?.removeEventListener('abort', abort));
}

/** One request, with its answer in a file. The phone's download drops a refusal's body, so after a failure it is asked for. */
export async function download(url: string, headers: Headers, input: AnyInput, into: FileTransfer) {
  const watch = watchTransfer(input);
  const { signal, progressed: onProgress } = watch;
  try {
    await into({ url: http.getUri({ url, params: input.query }), headers, signal, onProgress }).finally(
      watch.stop,
    );
  } catch (error) {
    if (signal.aborted) throw watch.failure();
    await throwIfRefused(url, headers, input);
    throw error;
  }
}
