import type { Refusal } from '@bank/contract/refusal';
import axios, { type AxiosProgressEvent, type AxiosResponse } from 'axios';
import type { AnyInput } from './api-client';
import { answerError, cancelledError, networkError } from './api-error';
import { formPart } from './form-part';

const TIMEOUT_MS = 15_000;

// Expo's `fetch` cannot send React Native's file parts, so phones must use XMLHttpRequest.
const http = axios.create({
  adapter: ['xhr', 'http'],
  validateStatus: null,
  paramsSerializer: { indexes: null },
});

async function requestBody({ body, files }: AnyInput) {
  if (!files) return body;
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) form.append(name, String(value));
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

/** One request. It times out after 15 s without progress, so a slow transfer that still moves goes on. */
export async function exchange(
  method: string,
  url: string,
  headers: Record<string, string>,
  input: AnyInput,
) {
  const data = await requestBody(input);
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, TIMEOUT_MS);
  const progressed = ({ loaded, total }: AxiosProgressEvent) => {
    clearTimeout(timer);
    timer = setTimeout(abort, TIMEOUT_MS);
    input.onProgress?.(loaded, total);
  };
  if (input.signal?.aborted) abort();
  input.signal?.addEventListener('abort', abort);
  const response = await http
    .request<unknown>({
      method,
      url,
      headers,
      data,
      params: input.query,
      signal: controller.signal,
      ...(input.files && { onUploadProgress: progressed }),
      ...(input.download && { onDownloadProgress: progressed, responseType: 'arraybuffer' }),
    })
    .catch(() => {
      throw input.signal?.aborted ? cancelledError() : networkError();
    })
    .finally(() => {
      clearTimeout(timer);
      input.signal?.removeEventListener('abort', abort);
    });
  return readAnswer(response, input);
}
