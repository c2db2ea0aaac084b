import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { phraseIn, worded, type Problems } from '#src/utils/rules/core/fields';
import { unfolded, type Phrase } from '#src/utils/text/phrase';
import type { Context } from '#server/context';
import { invalid, Outage, Refusal, storageFailure } from '#server/infra/errors';
import { translatorOf } from './language';

/** Of a request that Fastify could not read, by status. */
const UNREADABLE: Record<number, Phrase> = { 413: 'refusal.bodyTooLarge', 415: 'refusal.notJson' };

export function errorHandler(
  context: Context,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const { status, problem, fields } = reportFailure(context, request, error);
    const t = translatorOf(request, context.settings);
    const body = { ...unfolded(problem), message: t(problem), fields: worded(t, fields) };
    void reply.status(status).header('cache-control', 'no-store').type('application/json').send(body);
  };
}

/** What to tell the caller. A failure of the server's own is logged. */
export function reportFailure(context: Context, request: FastifyRequest, error: FastifyError): Refusal {
  const refusal = refusalFor(error);
  const { status, message } = refusal;
  const cause = error instanceof Outage ? `${message} (${error.detail})` : message;
  // The route's pattern, not its URL: a query can hold a position.
  if (status >= 500)
    context.log(`${request.method} ${request.routeOptions.url} failed: ${status === 500 ? error.stack : cause}`);
  return refusal;
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalid(fieldsOf(error.validation));
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(error.statusCode, UNREADABLE[error.statusCode] ?? 'refusal.unreadable');
  return storageFailure(error) ?? new Refusal(500, 'refusal.server');
}

/** The first message for each field. */
function fieldsOf(issues: NonNullable<FastifyError['validation']>): Problems {
  const fields: Problems = {};
  for (const { instancePath, message } of issues) {
    const field = instancePath.split('/')[1];
    if (!field) return { body: 'refusal.notAnObject' };
    fields[field] ??= phraseIn(message);
  }
  return fields;
}
