import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '#server/context';
import { invalid, Outage, Refusal, storageFailure } from '#server/infra/errors';
import type { FieldErrors } from '#src/utils/rules/core/fields';

export function errorHandler(
  context: Context,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const { status, message, fields } = reportFailure(context, request, error);
    void reply.status(status).header('cache-control', 'no-store').type('application/json').send({ message, fields });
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
  if (error.statusCode && error.statusCode < 500) return new Refusal(error.statusCode, error.message);
  return storageFailure(error) ?? new Refusal(500, 'Something went wrong on the server. Try again');
}

/** The first message for each field. */
function fieldsOf(issues: NonNullable<FastifyError['validation']>): FieldErrors {
  const fields: FieldErrors = {};
  for (const { instancePath, message } of issues) {
    const field = instancePath.split('/')[1];
    if (!field) return { body: 'Send a JSON object' };
    fields[field] ??= String(message);
  }
  return fields;
}
