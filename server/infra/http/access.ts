import type { FastifyContextConfig, FastifyInstance, FastifyRequest, onRequestHookHandler } from 'fastify';
import type { Db } from '#server/infra/db/schema';
import { Refusal } from '#server/infra/errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route is for members only unless it says otherwise. `optional` tells members from visitors. */
    access?: 'public' | 'optional' | 'moderator';
    /** A suspended member can read, and can change something only where a route allows it. */
    whileSuspended?: true;
  }
  interface FastifyRequest {
    /** The signed-in member, or 0 for a visitor. */
    memberId: number;
    isModerator: boolean;
  }
}

export interface Caller {
  id: number;
  isModerator: boolean;
  isSuspended: boolean;
}

/** In place of a member's id. */
export const VISITOR = 0;

export const PUBLIC = { access: 'public' } as const;
export const MODERATORS = { access: 'moderator' } as const;
export const WHILE_SUSPENDED = { whileSuspended: true } as const;

export function suspended(): Refusal {
  return new Refusal(403, 'refusal.suspended');
}

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function refusalFor(
  caller: Caller | null,
  method: string,
  { access, whileSuspended }: FastifyContextConfig,
): Refusal | undefined {
  if (!caller && access !== 'optional') return new Refusal(401, 'refusal.signIn');
  if (access === 'moderator' && !caller?.isModerator) return new Refusal(403, 'refusal.onlyModerators');
  if (caller?.isSuspended && !whileSuspended && method !== 'GET' && method !== 'HEAD') return suspended();
}

export function guardRoutes(app: FastifyInstance, callerOf: (token: string) => Promise<Caller | null>): void {
  app.decorateRequest('memberId', 0);
  app.decorateRequest('isModerator', false);
  app.addHook('onRoute', route => {
    const config = route.config ?? {};
    if (config.access === 'public') return;
    // With a callback, so that a visitor's search awaits nothing here.
    const identify: onRequestHookHandler = (request, _reply, done) => {
      const proceed = (caller: Caller | null): void => {
        request.memberId = caller?.id ?? 0;
        request.isModerator = caller?.isModerator ?? false;
        done(refusalFor(caller, request.method, config));
      };
      const token = bearerToken(request);
      if (token) callerOf(token).then(proceed, done);
      else proceed(null);
    };
    route.onRequest = [identify, ...[route.onRequest ?? []].flat()];
  });
}

export type CallerById = (db: Db, memberId: number) => Promise<Caller | null>;

/** Applies the route's access rules again, to the member as they are by the time that the request has the write lock. */
export function callerCheck(request: FastifyRequest, readCaller: CallerById): (db: Db) => Promise<void> {
  return async db => {
    const caller = await readCaller(db, request.memberId);
    const refusal = refusalFor(caller, request.method, caller ? request.routeOptions.config : {});
    if (refusal) throw refusal;
  };
}
