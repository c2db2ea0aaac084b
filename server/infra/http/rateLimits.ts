import rateLimit, { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '#server/context';
import { Refusal } from '#server/infra/errors';
import { HOUR } from '#src/utils/rules/core/time';
import { sharedRateStore } from './rateStore';
import type { RecentActivity } from './RecentActivity';

/** Counted for each route: by member where there is one, else by network address. */
export function hourly(max: number): { rateLimit: RateLimitOptions } {
  return { rateLimit: { max, timeWindow: HOUR } };
}

/** For a route that changes something and has no rate of its own. */
export const WRITE_RATE = hourly(1_000);

/** One IPv6 customer has a whole /64. */
export function networkOf(request: FastifyRequest): string {
  return normalizeIP(request.ip, 64);
}

export async function limitRates(app: FastifyInstance, context: Context, activity: RecentActivity): Promise<void> {
  const trustsProxy = context.settings.trustProxy !== false;
  await app.register(rateLimit, {
    global: false,
    store: sharedRateStore(activity, context.now),
    keyGenerator: request => (request.memberId ? `member ${request.memberId}` : networkOf(request)),
    // A local proxy that names no client stands for everyone, and one stranger must not use up everyone's allowance.
    allowList: request => trustsProxy && !request.memberId && /^(127\.|::1$|::ffff:127\.)/.test(request.ip),
    errorResponseBuilder: (_request, { after }) => new Refusal(429, `Too many requests. Try again in ${after}`),
  });
}
