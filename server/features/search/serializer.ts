import fastJson, { type Schema } from 'fast-json-stringify';
import * as z from 'zod';

/** Compiled from the schema, for items that are serialised once and kept. */
export function serializerFor(schema: z.ZodType): (value: unknown) => string {
  return fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as Schema);
}
