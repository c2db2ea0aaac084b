import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Settings } from '#server/settings';

/** One IPv6 customer has a whole /64. */
export function networkOf(request: FastifyRequest): string {
  return normalizeIP(request.ip, 64);
}

/** A local proxy that names no client stands for everyone, and one stranger must not use up everyone's allowance. */
export function isUnnamed(request: FastifyRequest, { trustProxy }: Settings): boolean {
  return trustProxy !== false && /^(127\.|::1$|::ffff:127\.)/.test(request.ip);
}
