import type { AddressInfo } from 'node:net';
import Fastify from 'fastify';
import { codeOf, UserError } from '#server/infra/errors';
import type { MetricsSettings } from '#server/settings';
import type { Metrics } from './Metrics';

export interface MetricsListener extends MetricsSettings {
  close: () => Promise<unknown>;
}

/** A port of its own, since metrics need no sign-in. */
export async function serveMetrics(metrics: Metrics, { host, port }: MetricsSettings): Promise<MetricsListener> {
  const app = Fastify({ forceCloseConnections: true });
  app.get('/metrics', async (_request, reply) => reply.type(metrics.contentType).send(await metrics.scrape()));
  await app.listen({ host, port }).catch((error: unknown) => {
    throw new UserError(`Metrics cannot be served at METRICS_HOST ${host} and METRICS_PORT ${port}: ${codeOf(error)}`);
  });
  return { host, port: (app.server.address() as AddressInfo).port, close: () => app.close() };
}
