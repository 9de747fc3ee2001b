import { isPublicEndpoint, PLATFORMS } from '@bank/contract/access';
import { tidyModel } from '@bank/contract/devices';
import { errorBody, id } from '@bank/contract/wire/common';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Services } from '../services';
import { createOnce, readIdempotencyKey } from './idempotency';
import { originOf } from './origin';
import { limitAnonymous } from './rate-limit';
import type { AnyCall, Caller, ClientInfo, Creator, Download, Route } from './routes';
import type { TakeTurn } from './turns';
import { inUploadTurn, readUploads } from './uploads';

/** Those who are not signed in share one customer's part of the pool. */
const STRANGERS = 'strangers';

export type Authenticate = (request: FastifyRequest) => Promise<Caller>;

interface Admission {
  authenticate: Authenticate;
  turnToRead: TakeTurn;
  turnToChange: TakeTurn;
}

export function clientInfo({ headers }: FastifyRequest): ClientInfo {
  const version = headers['x-app-version'];
  return {
    platform: PLATFORMS.find((platform) => platform === headers['x-app-platform']) ?? null,
    appVersion: typeof version === 'string' && /^[\w.+-]{1,64}$/.test(version) ? version : null,
    model: tidyModel(String(headers['x-device-model'] ?? '')) ?? null,
  };
}

function sendDownload(reply: FastifyReply, { type, content, fileName }: Download) {
  if (fileName)
    reply.header('content-disposition', `attachment; filename="${fileName.replace(/[^\w .-]/g, '_')}"`);
  return reply.type(type).send(content);
}

function responseSchemas({ endpoint: { response, download, creates } }: Route) {
  const binary = { schema: z.string().meta({ format: 'binary' }) };
  if (response) return { [creates ? 201 : 200]: response };
  if (download) return { 200: { content: Object.fromEntries(download.map((type) => [type, binary])) } };
  return { 204: z.undefined() };
}

/** Adds one row of the endpoint table to the server: who may call it, its validation, and its answer. */
export function mount(
  app: FastifyInstance,
  route: Route,
  services: Services,
  { authenticate, turnToRead, turnToChange }: Admission,
): void {
  const { name, endpoint, handler } = route;
  const [method = '', url = ''] = name.split(' ');
  const isPublic = isPublicEndpoint(name);
  const paramNames = url.match(/(?<=:)\w+/g) ?? [];
  const callers = new WeakMap<FastifyRequest, Caller>();
  const takeTurn = method === 'GET' ? turnToRead : turnToChange;

  async function respond(request: FastifyRequest, reply: FastifyReply) {
    const { params, query } = request;
    const input = endpoint.files ? await readUploads(request, endpoint) : { body: request.body, uploads: {} };
    const caller = callers.get(request);
    const origin = isPublic ? originOf(request) : undefined;
    if (origin && method === 'POST') await takeTurn(STRANGERS, () => limitAnonymous(services, origin));
    const call = {
      ...services,
      ...caller,
      ...input,
      origin,
      params,
      query,
      client: clientInfo(request),
    };
    const key = method === 'POST' && !isPublic ? readIdempotencyKey(request, endpoint) : undefined;
    const work = async () => {
      const result =
        typeof handler === 'function' ? await handler({ ...call, idempotencyKey: key } as AnyCall) : handler;
      return endpoint.creates
        ? createOnce(route, result as Creator<AnyCall, unknown>, call as AnyCall, key)
        : result;
    };
    // A file waits for its store, not the database, and exports have turns of their own.
    const answer = await (caller && !endpoint.download ? takeTurn(caller.userId, work) : work());
    if (endpoint.download) return sendDownload(reply, answer as Download);
    return endpoint.response ? reply.code(endpoint.creates ? 201 : 200).send(answer) : reply.code(204).send();
  }

  app.route({
    method,
    url,
    config: { endpoint },
    schema: {
      summary: endpoint.summary,
      security: isPublic ? [] : [{ accessToken: [] }],
      ...(paramNames.length > 0 && {
        params: z.object(Object.fromEntries(paramNames.map((param) => [param, id]))),
      }),
      ...(endpoint.query && { querystring: endpoint.query }),
      ...(endpoint.body && !endpoint.files && { body: endpoint.body }),
      response: { ...responseSchemas(route), default: errorBody },
    },
    // Before the body is read, so that a stranger's upload costs nothing.
    onRequest: async (request) => {
      if (!isPublic) callers.set(request, await authenticate(request));
    },
    handler: (request, reply) =>
      endpoint.files
        ? inUploadTurn(request, callers.get(request)?.userId ?? STRANGERS, () => respond(request, reply))
        : respond(request, reply),
  });
}
