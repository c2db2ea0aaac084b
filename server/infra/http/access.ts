import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route is for members only unless it says otherwise. `optional` tells members from visitors. */
    access?: 'public' | 'optional';
  }
  interface FastifyRequest {
    /** The signed-in member, or 0 for a visitor. */
    memberId: number;
  }
}

export const PUBLIC = { access: 'public' } as const;

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function guardRoutes(app: FastifyInstance, memberOf: (token: string) => Promise<number>): void {
  app.decorateRequest('memberId', 0);
  app.addHook('onRoute', route => {
    const access = route.config?.access;
    if (access === 'public') return;
    const identify = async (request: FastifyRequest): Promise<void> => {
      const token = bearerToken(request);
      request.memberId = token ? await memberOf(token) : 0;
      if (!request.memberId && access !== 'optional') throw new Refusal(401, 'Sign in to continue');
    };
    route.onRequest = [identify, ...[route.onRequest ?? []].flat()];
  });
}
