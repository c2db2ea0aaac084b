import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { PUBLIC } from './access';

const refusal = z
  .object({
    code: z.string(),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
    message: z.string(),
    fields: z.record(z.string(), z.string()),
  })
  .describe('A refusal');
const SIGNED_IN = { session: [] };
const SECURITY = { member: [SIGNED_IN], moderator: [SIGNED_IN], optional: [SIGNED_IN, {}], public: [] };

/** Describes each route that is added after it and declares its responses. */
export async function serveOpenApi(app: FastifyInstance, info: { title: string; version: string }): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info,
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, ...rest }) =>
      jsonSchemaTransform({
        ...rest,
        schema: {
          ...schema,
          ...rest.route.config?.documented,
          hide: !schema?.response,
          security: SECURITY[rest.route.config?.access ?? 'member'],
          response: { ...(schema?.response as object), default: refusal },
        },
      }),
  });
  app.get('/openapi.json', { config: PUBLIC }, async () => app.swagger());
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a body that the route reads by itself. */
    documented?: { consumes: string[]; body: z.ZodType };
  }
}
