import type { AnswerOf, BodyOf, FilePartOf, PathParam, QueryOf } from '@bank/contract/wire/endpoint';
import type { EndpointName, Endpoints } from '@bank/contract/wire/endpoints';

/** A JPEG to send: a file's URI on a phone, a blob or data URI in a browser. */
export interface Upload {
  uri: string;
}

export interface Download {
  bytes: Uint8Array;
  type: string;
}

/** Makes a GET request and keeps its answer in a file. It fails on any answer but the file, and need not say why. */
export type FileTransfer = (request: {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (received: number) => void;
}) => Promise<void>;

/** Its answer has no bound, so it goes `into` a file. */
type UnboundedDownload = 'GET /transactions/export';

export interface CallOptions {
  /** Give one to repeat a request safely. Without it, each call that creates something takes a new key. */
  idempotencyKey?: string;
  signal?: AbortSignal;
  /** How long the bank may be silent, for work that can outlast the usual 15 seconds. */
  patienceMs?: number;
  /** Bytes sent of an upload, or received of a download. A streamed download has no total. */
  onProgress?: (done: number, total: number | undefined) => void;
}

type Named<Key extends string, Names extends string, Value> = [Names] extends [never]
  ? unknown
  : Record<Key, Record<Names, Value>>;

export type InputOf<Name extends EndpointName> = Named<'params', PathParam<Name>, string> &
  Named<'files', FilePartOf<Endpoints[Name]>, Upload> &
  (Endpoints[Name] extends { query: unknown } ? { query?: QueryOf<Endpoints[Name]> } : unknown) &
  (Endpoints[Name] extends { body: unknown } ? { body: BodyOf<Endpoints[Name]> } : unknown) &
  (Name extends UnboundedDownload
    ? { into: FileTransfer }
    : Endpoints[Name] extends { download: unknown }
      ? { download: true }
      : unknown) &
  CallOptions;

export type Answer<Name extends EndpointName> = AnswerOf<
  Endpoints[Name],
  Name extends UnboundedDownload ? undefined : Download
>;

/** The whole API, as in `call('GET /accounts/:id/transactions', { params: { id } })`. Failures are `ApiError`s. */
export interface ApiClient {
  call: <Name extends EndpointName>(
    name: Name,
    ...input: CallOptions extends InputOf<Name> ? [InputOf<Name>?] : [InputOf<Name>]
  ) => Promise<Answer<Name>>;
}

/** Any call's input, as an implementation sees it. */
export interface AnyInput extends CallOptions {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  files?: Record<string, Upload>;
  download?: true;
  into?: FileTransfer;
}

export type Send = (name: EndpointName, input?: AnyInput) => Promise<unknown>;

/** The one place where an implementation takes on the endpoint table's types. */
export const typedClient = (send: Send): ApiClient => ({ call: send as ApiClient['call'] });
