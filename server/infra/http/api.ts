import type { IncomingMessage, ServerResponse } from 'node:http';
import fastJson, { type Schema } from 'fast-json-stringify';
import type { FastifyBaseLogger, FastifyInstance, FastifyTypeProvider, RawServerDefault } from 'fastify';
import * as z from 'zod';
import { fieldErrors } from '../../../src/utils/rules/fields';
import { invalid } from '../errors';

interface ZodTypes extends FastifyTypeProvider {
  validator: this['schema'] extends z.ZodType ? z.output<this['schema']> : unknown;
  serializer: this['schema'] extends z.ZodType ? z.output<this['schema']> : unknown;
}

export type Api = FastifyInstance<RawServerDefault, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypes>;

/** Text that is no id becomes one that matches no row, so the answer is the usual 404. */
export const idParams = z.object({
  id: z.string().transform(text => (/^[1-9]\d{0,9}$/.test(text) ? Number(text) : 0)),
});

export function serializerFor(schema: z.ZodType): (value: unknown) => string {
  return fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as Schema);
}

/** Routes declare zod schemas: requests are parsed by them, responses written by code compiled from them. */
export function withZod(app: FastifyInstance): Api {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (data: unknown) => {
    const parsed = schema.safeParse(httpPart === 'querystring' ? withoutBlanks(data as Record<string, unknown>) : data);
    if (parsed.success) return { value: parsed.data };
    const { body, ...fields } = fieldErrors(parsed.error);
    return { error: invalid(body ? { body: 'Send a JSON object' } : fields) };
  });
  app.setSerializerCompiler<z.ZodType>(({ schema }) => serializerFor(schema));
  return app.withTypeProvider<ZodTypes>();
}

function withoutBlanks(query: Record<string, unknown>): object {
  const given: Record<string, unknown> = {};
  for (const name in query) if (String(query[name]).trim() !== '') given[name] = query[name];
  return given;
}
