import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import type { RouteOptions } from 'fastify';
import { LRUCache } from 'lru-cache';
import { inPassing } from '#server/infra/db/inPassing';
import type { Count, RecentActivity } from './RecentActivity';

const CALLERS_REMEMBERED = 50_000;

/** Counts requests in the database, so that all processes share one allowance. */
export function sharedRateStore(activity: RecentActivity, now: () => number): FastifyRateLimitStoreCtor {
  const lastSeen = new LRUCache<string, Count>({ max: CALLERS_REMEMBERED });

  async function hit(name: string, windowMs: number, max: number): Promise<Count> {
    const seen = lastSeen.get(name);
    const { hits, endsAt } = seen && seen.endsAt > now() ? seen : { hits: 0, endsAt: now() + windowMs };
    const ownCount = { hits: hits + 1, endsAt };
    // A count only grows until its window ends, so the database need not hear of a flood.
    if (hits >= max) return ownCount;
    const count = (await inPassing(activity.count(name, windowMs))) ?? ownCount;
    lastSeen.set(name, count);
    return count;
  }

  return class Store implements FastifyRateLimitStore {
    private route = '';

    incr(key: string, done: Parameters<FastifyRateLimitStore['incr']>[1], windowMs: number, max: number): void {
      hit(`${this.route} ${key}`, windowMs, max).then(
        ({ hits, endsAt }) => done(null, { current: hits, ttl: endsAt - now() }),
        (error: Error) => done(error),
      );
    }

    child(options: object): Store {
      const { method, url } = (options as { routeInfo: RouteOptions }).routeInfo;
      return Object.assign(new Store(), { route: `${String(method)} ${url}` });
    }
  };
}
