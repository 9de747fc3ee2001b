import type { Endpoint } from '@bank/contract/wire/endpoint';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

/** Multipart bodies and the idempotency header are checked outside the route's schema, so they are added here. */
function documentedInputs({ files, body, creates }: Endpoint) {
  const key = z.string().describe('Repeating a request with the same key creates nothing new');
  const parts = Object.fromEntries(
    (files ?? []).map((name) => [name, z.string().meta({ format: 'binary' })]),
  );
  return {
    ...(creates && {
      headers: z.object({ 'Idempotency-Key': creates.key === 'required' ? key : key.optional() }),
    }),
    ...(files && {
      consumes: ['multipart/form-data'],
      body: z.object({ ...(body instanceof z.ZodObject && body.shape), ...parts }),
    }),
  };
}

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Personal Banking API', version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: (input) => {
      const endpoint = input.route.config?.endpoint;
      const added = endpoint ? documentedInputs(endpoint) : { hide: true };
      return jsonSchemaTransform({ ...input, schema: { ...input.schema, ...added } });
    },
  });
  app.get('/openapi.json', () => app.swagger());
}
