import type { IncomingMessage, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Context } from '#server/context';

declare module 'fastify' {
  interface FastifyRequest {
    /** What a route works with. Its long work is paced and ends with its client, and its transactions check its caller. */
    readonly context: Context;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Text that is no id becomes one that matches no row, so the answer is the usual 404. */
export const idParams = z.object({
  id: z.string().transform(text => (/^[1-9]\d{0,9}$/.test(text) ? Number(text) : 0)),
});

export const NO_CONTENT = { 204: z.undefined().describe('Done') };
export const JPEG = {
  200: { content: { 'image/jpeg': { schema: z.custom<Buffer>().meta({ type: 'string', format: 'binary' }) } } },
};

/** Routes declare zod schemas, which parse their requests and write their responses. */
export function withZod(app: FastifyInstance): Api {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.addHook('preValidation', (request, _reply, done) => {
    request.query = withoutBlanks(request.query as Record<string, unknown>);
    done();
  });
  return app.withTypeProvider<ZodTypeProvider>();
}

function withoutBlanks(query: Record<string, unknown>): object {
  const given: Record<string, unknown> = {};
  for (const name in query) if (String(query[name]).trim() !== '') given[name] = query[name];
  return given;
}
