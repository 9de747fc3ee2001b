import { setImmediate as letOthersRun } from 'node:timers/promises';
import { MAX_IMAGE_BYTES } from '@bank/contract/limits';
import type { Endpoint } from '@bank/contract/wire/endpoint';
import type { FastifyRequest } from 'fastify';
import { errorCode, HttpError, malformed } from '../errors';
import { describeIssue } from './error-answers';
import { fairTurns } from './turns';

const FORM_OVERHEAD_BYTES = 64 * 1024;
/** More than the app sends of a photo. */
const SMALL_BYTES = 2 * 1024 * 1024;
const PATIENCE_MS = 60_000;

const smallTurn = fairTurns({ eachCaller: 5, inAll: 100, patienceMs: PATIENCE_MS });
const largeTurn = fairTurns({ eachCaller: 2, inAll: 8, patienceMs: PATIENCE_MS });

/** An upload is held in memory until it is answered, so it is not read before its turn. */
export function inUploadTurn<Result>(
  { headers }: FastifyRequest,
  userId: string,
  work: () => Promise<Result>,
) {
  const takeTurn = Number(headers['content-length']) <= SMALL_BYTES ? smallTurn : largeTurn;
  return takeTurn(userId, work);
}

/** Node would otherwise take megabytes of a fast upload before it turned to another request. */
async function readInTurns(file: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks = [];
  for await (const chunk of file) {
    chunks.push(chunk);
    await letOthersRun();
  }
  return Buffer.concat(chunks);
}

/**
 * Reads a multipart request: its files into memory, and its other fields through the endpoint's schema. A file's own
 * name stands in for the field `fileName`.
 */
export async function readUploads(request: FastifyRequest, { files = [], body, maxFileBytes }: Endpoint) {
  const kind = maxFileBytes ? 'file' : 'image';
  const fileSize = maxFileBytes ?? MAX_IMAGE_BYTES;
  const tooLarge = () =>
    new HttpError(413, {
      code: `${kind}_too_large`,
      message: `A file can be at most ${fileSize / 2 ** 20} MB`,
    });
  if (!request.isMultipart()) {
    throw new HttpError(415, {
      code: 'unsupported_type',
      message: 'Send this request as multipart/form-data',
    });
  }
  if (Number(request.headers['content-length']) > files.length * fileSize + FORM_OVERHEAD_BYTES)
    throw tooLarge();

  const fields = new Map<string, unknown>();
  const received = new Map<string, Buffer>();
  const limits = { fileSize, files: files.length, fields: 20, fieldSize: 1024 };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        // A part that is labeled as JSON arrives parsed.
        fields.set(part.fieldname, typeof part.value === 'string' ? part.value : JSON.stringify(part.value));
        continue;
      }
      received.set(part.fieldname, await readInTurns(part.file));
      if (!fields.has('fileName')) fields.set('fileName', part.filename);
    }
  } catch (error) {
    if (errorCode(error) === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
    throw malformed(`The upload is incomplete, or has other files than: ${files.join(', ')}`);
  }

  const parsed = body?.safeParse(Object.fromEntries(fields));
  const issue = parsed?.error?.issues[0];
  if (issue) throw describeIssue(issue.path.join('.'), issue.message);
  const uploads = files.map((field) => {
    const bytes = received.get(field);
    if (!bytes)
      throw new HttpError(422, {
        code: `${kind}_missing`,
        message: `${field === 'file' ? 'A file' : `The ${field} image`} is required`,
        field,
      });
    return [field, bytes] as const;
  });
  return { body: parsed?.data, uploads: Object.fromEntries(uploads) };
}
