import type { Context } from './context';
import type { SearchEngine } from './features/search/engine';
import { serveMetrics } from './infra/metrics/listener';
import { Metrics } from './infra/metrics/Metrics';
import { print } from './infra/text/terminal';
import { addressOf } from './marketplace';
import type { MetricsSettings } from './settings';

export interface Monitoring {
  metrics: Metrics;
  close: () => Promise<unknown>;
}

export async function startMonitoring(
  context: Context,
  search: SearchEngine,
  settings: MetricsSettings,
): Promise<Monitoring> {
  const metrics = new Metrics(context, () => search.lag());
  const listener = await serveMetrics(metrics, settings);
  print(`Metrics: ${addressOf(listener)}/metrics`);
  return { metrics, close: listener.close };
}
