import { randomUUID } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { MAX_JSON_BYTES } from '@bank/contract/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { isLostConnection } from '../database/connection';
import { bankBusy, conflict, errorCode, HttpError, loggable, malformed, notFound } from '../errors';

const databaseDown = () =>
  new HttpError(503, {
    code: 'unavailable',
    message: 'The bank is not reachable right now. Try again shortly',
  });

export function describeIssue(field: string, problem: string): HttpError {
  if (field === '') return malformed('The request body must be a JSON object with the documented fields');
  return malformed(`${field}${/^[a-z]/.test(problem) ? '' : ':'} ${problem}`, field);
}

/** The request's field that a refusal of the database is about. */
const REFUSED_FIELDS: Record<string, string> = {
  source_invalid: 'fromAccountId',
  destination_invalid: 'toAccountId',
  deposit_account_invalid: 'accountId',
  insufficient_funds: 'amount',
};

function fromDatabase({ code = '', message, hint = 'refused' }: pg.DatabaseError): HttpError | undefined {
  // Raised by our own `refuse()`, with the status in the code.
  if (code.startsWith('BK'))
    return new HttpError(Number(code.slice(2)), { code: hint, message, field: REFUSED_FIELDS[hint] });
  if (code === '22003') {
    return new HttpError(422, { code: 'amount_too_large', message: 'That would make the balance too large' });
  }
  // These two mean that another request got there first.
  if (code === '23503') return notFound('Item');
  if (code === '23505') return conflict('already_exists', 'That already exists');
  // A wait for a lock, a statement or a pause inside a transaction ran out of time.
  if (['55P03', '57014', '25P03'].includes(code)) return bankBusy();
  return /^(08|40|53|57)/.test(code) ? databaseDown() : undefined;
}

function fromFramework({ code, statusCode = 500, validation, validationContext }: Partial<FastifyError>) {
  const issue = validation?.[0];
  if (issue && validationContext === 'params') return notFound('Item');
  if (issue)
    return describeIssue(issue.instancePath.slice(1).replaceAll('/', '.'), issue.message ?? 'is not valid');
  if (statusCode === 413) {
    return new HttpError(413, {
      code: 'too_large',
      message: `A request can be at most ${MAX_JSON_BYTES / 2 ** 20} MB`,
    });
  }
  if (statusCode === 415)
    return new HttpError(415, { code: 'unsupported_type', message: 'Send application/json' });
  if (statusCode >= 500) return undefined;
  return malformed(
    code?.includes('JSON') ? 'The request body is not valid JSON' : 'The request is malformed',
  );
}

const isUnreachable = (error: Error) =>
  isLostConnection(error) ||
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH)/.test(errorCode(error) ?? '');

/** Undefined for an error that nobody foresaw. */
export function toHttpError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (error instanceof pg.DatabaseError) return fromDatabase(error);
  if (!(error instanceof Error)) return undefined;
  return fromFramework(error) ?? (isUnreachable(error) ? databaseDown() : undefined);
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, refusal, details, cause } =
    toHttpError(error) ??
    new HttpError(500, { code: 'internal', message: 'Something went wrong at the bank' });
  if (status >= 500) request.log.error({ error: loggable(cause ?? error) }, 'request failed');
  if (status === 429) reply.header('retry-after', 60 - new Date().getSeconds());
  reply.code(status).header('cache-control', 'no-store').type('application/json');
  reply.send(JSON.stringify({ ...details, ...refusal, requestId: request.id }));
}

const UNREADABLE: Record<string, HttpError> = {
  HPE_HEADER_OVERFLOW: new HttpError(431, {
    code: 'too_large',
    message: 'The address and headers of a request can be at most 16 kB',
  }),
  ERR_HTTP_REQUEST_TIMEOUT: new HttpError(408, {
    code: 'too_slow',
    message: 'The request took too long to arrive',
  }),
};

/** For what Node.js refuses before there is a request to reply to. */
export function answerUnreadable(error: Error, socket: Socket): void {
  const { status, refusal } = UNREADABLE[errorCode(error) ?? ''] ?? malformed('The request is malformed');
  const body = JSON.stringify({ ...refusal, requestId: randomUUID() });
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nContent-Type: application/json\r\nConnection: close`;
  if (socket.writable) socket.write(`${head}\r\nContent-Length: ${body.length}\r\n\r\n${body}`);
  socket.destroy();
}
