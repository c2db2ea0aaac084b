// Real PostgreSQL, OpenSearch and SeaweedFS on loopback, for tests and the benchmark.
import type { Service } from './service';

export { installOpenSearch, startOpenSearch } from './openSearch';
export { installPostgres, startPostgres } from './postgres';
export { startSeaweed } from './seaweed';
export type { Service };

/** Waits for services that start side by side. If one fails, the others are stopped. */
export async function allStarted(starting: Promise<Service>[]): Promise<Service[]> {
  const results = await Promise.allSettled(starting);
  const started = results.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
  const failed = results.find(result => result.status === 'rejected');
  if (!failed) return started;
  await stopAll(started);
  throw failed.reason;
}

export async function stopAll(services: Service[]): Promise<void> {
  await Promise.all(services.map(service => service.stop()));
}

export function settingsOf(services: Service[]): Record<string, string> {
  return Object.assign({}, ...services.map(service => service.env));
}
