import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import pino, { type Logger } from 'pino';
import { SonicBoom } from 'sonic-boom';

export const LOG_LEVELS = ['info', 'warn', 'silent'] as const;
export type LogLevel = (typeof LOG_LEVELS)[number];

const STANDARD_ERROR = 2;

/** The route's pattern, never its address: a query can hold a position or a sign-in link. */
function describeRequest({ method, routeOptions }: FastifyRequest): object {
  return { method, route: routeOptions.url ?? null };
}

/** JSON lines on standard error. They are written in the background, and dropped if 8 MB of them go unread. */
export function createLogger(level: LogLevel): Logger {
  // Not pino.destination, whose last write at exit is retried for ever on a full disk.
  const lines = new SonicBoom({
    fd: STANDARD_ERROR,
    sync: false,
    minLength: 8_192,
    periodicFlush: 250,
    maxLength: 2 ** 23,
  });
  // A log on a full disk must not stop the server, and there is nowhere to report it.
  lines.on('error', () => {});
  process.once('beforeExit', () => lines.flush());
  return pino({ level, base: null, serializers: { req: describeRequest } }, lines);
}

/** One line for each request, once it is answered. */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    request.log.info(
      { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime * 10) / 10 },
      'request',
    );
  }
}
