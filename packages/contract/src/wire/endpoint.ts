import type { z } from 'zod';

/** One row of the endpoint table. Its key, such as `GET /accounts/:id`, gives the method and path. */
export interface Endpoint {
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Names of the file parts. The request is then multipart, and `body` describes its other fields. */
  files?: readonly string[];
  /** The largest part, where parts need not be images. */
  maxFileBytes?: number;
  /** The JSON answer. With neither this nor `download`, the answer is 204. */
  response?: z.ZodType;
  /** Media types of a file answer. */
  download?: readonly string[];
  /** Answers 201 and honors `Idempotency-Key`. A `permanent` key never expires. */
  creates?: { key: 'optional' | 'required'; permanent?: true };
}

export type EndpointTable = Record<`${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`, Endpoint>;

export type PathParam<Name> = Name extends `${string}:${infer Param}/${infer Rest}`
  ? Param | PathParam<Rest>
  : Name extends `${string}:${infer Param}`
    ? Param
    : never;

export type QueryOf<E> = E extends { query: infer Schema } ? z.output<Schema> : undefined;
export type BodyOf<E> = E extends { body: infer Schema } ? z.output<Schema> : undefined;
export type FilePartOf<E> = E extends { files: readonly (infer Name extends string)[] } ? Name : never;
/** `File` is what a download is on the side that asks. */
export type AnswerOf<E, File> = E extends { response: infer Schema }
  ? z.output<Schema>
  : E extends { download: unknown }
    ? File
    : void;
