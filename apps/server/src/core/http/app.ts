import { randomUUID } from 'node:crypto';
import { constants } from 'node:zlib';
import { MAX_JSON_BYTES } from '@bank/contract/limits';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify, { LogController, type FastifyInstance, type FastifySerializerCompiler } from 'fastify';
import { ResponseSerializationError, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { z } from 'zod';
import type { Config } from '../config';
import { notFound } from '../errors';
import { answerError, answerUnreadable } from './error-answers';
import { serveOpenApi } from './openapi';
import { isNearestProxy } from './origin';
import { problemWords } from './problem-words';

const REQUEST_TIMEOUT_MS = 10 * 60_000;
const DRAIN_MS = 25_000;
/** A page of rows is compressed in less time than a worker thread takes to start on it. */
const COMPRESSED_AT_ONCE_BYTES = 64 * 1024;

export interface LogStream {
  write: (line: string) => void;
}

/** Checks an answer, and drops what its schema does not name. The stock one cannot use a compiled schema. */
const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema, method, url }) => {
  let compiled: z.ZodType | undefined;
  return (answer) => {
    const { data, error } = (compiled ??= z.compile(schema)).safeParse(answer);
    if (error) throw new ResponseSerializationError(method, url, { cause: error });
    return JSON.stringify(data);
  };
};

/** The HTTP server with everything that all routes share, and none of the routes. */
export async function createApp(config: Config, logStream?: LogStream): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: config.LOG_LEVEL, stream: logStream },
    // The stock line holds the query string, and so the words that a user searched for.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY ?? isNearestProxy,
    return503OnClosing: false,
    genReqId: ({ headers: { 'x-request-id': given } }) =>
      typeof given === 'string' && /^[\w-]{1,64}$/.test(given) ? given : randomUUID(),
    frameworkErrors: answerError,
    clientErrorHandler: answerUnreadable,
  });
  z.config({ customError: problemWords });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(notFound('Endpoint'), request, reply));

  // Many clients name JSON as the type of a request that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : void parseJson(request, body, done),
  );

  const local = ["'self'", 'blob:', 'data:'];
  const directives = { imgSrc: local, connectSrc: local, frameSrc: local, upgradeInsecureRequests: null };
  const addSecurityHeaders = helmet({ contentSecurityPolicy: { directives } });
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers({ 'cache-control': 'no-store', 'x-request-id': request.id });
    addSecurityHeaders(request.raw, reply.raw, () => done());
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
    // While draining, a proxy's kept-alive connection would otherwise hold the server open.
    if (!app.server.listening) app.server.closeIdleConnections();
    done();
  });
  // A closing server times no request out, so one abandoned upload would hold it open for good.
  app.addHook('preClose', (done) => {
    setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
    done();
  });

  // A compressed answer's length can give away a token in it. Files go as they are, so that their progress shows.
  app.addHook('onRoute', (route) => {
    if (route.url.startsWith('/auth/') || route.config?.endpoint?.download) route.compress = false;
  });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: COMPRESSED_AT_ONCE_BYTES,
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
  await app.register(multipart);
  await serveOpenApi(app);
  return app;
}
