import type { Readable } from 'node:stream';
import type { Platform, PublicEndpoint } from '@bank/contract/access';
import type {
  AnswerOf,
  BodyOf,
  Endpoint,
  FilePartOf,
  PathParam,
  QueryOf,
} from '@bank/contract/wire/endpoint';
import type { StageFile } from '../files/staging';
import type { Services } from '../services';

export interface Download {
  type: string;
  content: Readable | Buffer;
  /** Offered as the name to save it under. */
  fileName?: string;
}

export interface Caller {
  userId: string;
  sessionId: string;
}

/** What the app says about itself; null when a header is absent or unusable. */
export interface ClientInfo {
  platform: Platform | null;
  appVersion: string | null;
  model: string | null;
}

/** Someone who is not signed in. */
interface Stranger {
  /** Tells one stranger's requests from another's. */
  origin: string;
}

export type Call<Name, E> = Services & {
  params: Record<PathParam<Name>, string>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  uploads: Record<FilePartOf<E>, Buffer>;
  client: ClientInfo;
  idempotencyKey?: string;
} & (Name extends PublicEndpoint ? Stranger : Caller);

/** The steps of an endpoint that creates something, split so that a repeated request creates nothing. */
export interface Creator<C, Answer> {
  /** Slow work on uploads, done before the transaction opens. Returns the staged paths by name. */
  stageFiles?: (call: C, stage: StageFile) => Promise<Record<string, string>>;
  /** Runs in the transaction that also stores the idempotency key. Returns the new row's id. */
  create: (call: C, staged: Record<string, string>) => Promise<string>;
  /** The row as it is now. */
  read: (call: C, id: string) => Promise<Answer>;
}

/** A function first does slow reading, outside the transaction, and gives the steps that use what it read. */
type Creating<C, Answer> = Creator<C, Answer> | ((call: C) => Promise<Creator<C, Answer>>);

type Handler<Name, E> = E extends { creates: unknown }
  ? Creating<Call<Name, E>, AnswerOf<E, Download>>
  : (call: Call<Name, E>) => Promise<AnswerOf<E, Download>>;

/** A call as the plumbing sees it, after validation and without one endpoint's types. */
export type AnyCall = Services &
  Caller & {
    params: unknown;
    query: unknown;
    body: unknown;
    uploads: Record<string, Buffer>;
    client: ClientInfo;
    idempotencyKey?: string;
  };

export interface Route {
  name: string;
  endpoint: Endpoint;
  handler: Creator<AnyCall, unknown> | ((call: AnyCall) => Promise<unknown>);
}

/** Pairs a part of the endpoint table with its handlers. A missing or mistyped handler does not compile. */
export function routes<Table extends Record<string, Endpoint>>(
  table: Table,
  handlers: { [Name in keyof Table]: Handler<Name, Table[Name]> },
): Route[] {
  return Object.entries(table).map(([name, endpoint]) => ({
    name,
    endpoint,
    handler: handlers[name] as unknown as Route['handler'],
  }));
}
