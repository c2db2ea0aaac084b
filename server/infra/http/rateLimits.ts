import rateLimit, { type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { HOUR, MINUTE } from '#src/utils/rules/core/time';
import { phrase } from '#src/utils/text/phrase';
import type { Context } from '#server/context';
import { Refusal } from '#server/infra/errors';
import { isUnnamed, networkOf } from './clients';
import { sharedRateStore } from './rateStore';
import type { RecentActivity } from './RecentActivity';

/** Counted for each route: by member where there is one, else by network address. */
export function hourly(max: number): { rateLimit: RateLimitOptions } {
  return { rateLimit: { max, timeWindow: HOUR } };
}

/** For a route that changes something and has no rate of its own. */
export const WRITE_RATE = hourly(1_000);

export async function limitRates(app: FastifyInstance, context: Context, activity: RecentActivity): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    store: sharedRateStore(activity, context.now),
    keyGenerator: request => (request.memberId ? `member ${request.memberId}` : networkOf(request)),
    allowList: request => !request.memberId && isUnnamed(request, context.settings),
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal(429, phrase('refusal.tooManyRequests', { count: Math.ceil(ttl / MINUTE) })),
  });
}
