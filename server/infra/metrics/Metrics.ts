import type { FastifyReply, FastifyRequest } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '#server/context';
import { readBacklogs } from '#server/infra/jobs/backlog';
import { within } from '#server/infra/within';

const SECONDS = [0.001, 0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];
/** Well within Prometheus's usual ten seconds. */
const READ_WAIT_MS = 2_000;

/** Gives nothing if the read fails or is slow. Scrapes share one that is under way, so that none pile up in an outage. */
function bounded<Value>(read: () => Promise<Value>): () => Promise<Value | null | undefined> {
  let reading: Promise<Value | null> | null = null;
  return () => {
    reading ??= read()
      .catch(() => null)
      .finally(() => (reading = null));
    return within(READ_WAIT_MS, reading);
  };
}

/** What one process tells Prometheus. Labels come from fixed lists, and never from what a caller sent. */
export class Metrics {
  readonly contentType = Registry.PROMETHEUS_CONTENT_TYPE;
  private readonly own = new Registry();
  private readonly requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Answered requests, by the pattern of their route',
    labelNames: ['method', 'route', 'status'],
    buckets: SECONDS,
    registers: [this.own],
  });
  private readonly backlogs = bounded(() => readBacklogs(this.context));
  private readonly lags = bounded(() => this.readLags());

  constructor(
    private readonly context: Context,
    private readonly readLags: () => Promise<{ index: string; changes: number; seconds: number }[]>,
  ) {
    collectDefaultMetrics({ register: this.own });
  }

  countRequest({ method, routeOptions }: FastifyRequest, { statusCode, elapsedTime }: FastifyReply): void {
    this.requests.observe({ method, route: routeOptions.url ?? 'none', status: statusCode }, elapsedTime / 1000);
  }

  /** What cannot be read now is left out, since an old value or a zero would look healthy. */
  async scrape(): Promise<string> {
    const [backlogs, lags] = await Promise.all([this.backlogs(), this.lags()]);
    const read = new Registry();
    const gauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
      new Gauge({ name, help, labelNames, registers: [read] });

    gauge('database_up', 'Whether the database answered this scrape').set(backlogs ? 1 : 0);
    const due = gauge('jobs_due', 'Jobs that wait for a worker of any process', ['lane']);
    const queued = gauge('jobs_queued', 'All jobs, also those that run or are not due yet', ['lane']);
    const oldest = gauge('jobs_oldest_due_seconds', 'How long the longest due job has waited', ['lane']);
    for (const { lane, ...backlog } of backlogs ?? []) {
      due.set({ lane }, backlog.due);
      queued.set({ lane }, backlog.queued);
      oldest.set({ lane }, backlog.longestWaitMs / 1000);
    }
    const lagSeconds = gauge('search_index_lag_seconds', 'For how long an index has been behind', ['index']);
    const lagChanges = gauge('search_index_lag_changes', 'The writes that an index has not taken in', ['index']);
    for (const { index, changes, seconds } of lags ?? []) {
      lagSeconds.set({ index }, seconds);
      lagChanges.set({ index }, changes);
    }
    return Registry.merge([this.own, read]).metrics();
  }
}
