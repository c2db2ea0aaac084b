import rateLimit, { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { HOUR } from '../../src/utils/rules/time';
import { Refusal } from '../errors';

function hourly(max: number): { rateLimit: RateLimitOptions } {
  return { rateLimit: { max, timeWindow: HOUR } };
}

/** Counted for each route: by member where there is one, else by network address. */
export const RATES = {
  signIn: hourly(200),
  write: hourly(1_000),
  upload: hourly(2_000),
  offer: hourly(300),
};

export async function limitRates(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    cache: 50_000,
    keyGenerator: request => (request.memberId ? `member ${request.memberId}` : normalizeIP(request.ip, 64)),
    errorResponseBuilder: (_request, { after }) => new Refusal(429, `Too many requests. Try again in ${after}`),
  });
}
