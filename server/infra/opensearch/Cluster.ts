import { unescape } from 'node:querystring';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Client, errors } from '@opensearch-project/opensearch';
import type { Phrase } from '#src/utils/text/phrase';
import { codeOf, Outage } from '#server/infra/errors';

export const SEARCH_UNAVAILABLE: Phrase = 'invalid.searchAway';
const FIRST_PAUSE_MS = 50;
const LONGEST_PAUSE_MS = 4_000;
/** Bonsai answers 429 past a plan's concurrency, and 403 during maintenance or past a plan's other limits. */
const ASKS_FOR_PAUSE = [403, 429];
/** What Bonsai's gateway answers while a node restarts. */
const MAY_PASS = [502, 503, 504];

export interface Call {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean>;
  body?: object;
  /** In place of a body, for the bulk API. */
  lines?: object[];
}

export interface Limits {
  connections: number;
  /** For one call, with its wait for a connection and its pauses. */
  timeMs: number;
}

/** A call that failed. Its status is 0 if no answer came. */
export class ClusterFailure extends Outage {
  constructor(
    readonly answered: number,
    /** OpenSearch's name for the error. Its reason is left out, since that can quote a search and its position. */
    readonly kind: string,
  ) {
    super(SEARCH_UNAVAILABLE, { message: `OpenSearch: ${answered || ''} ${kind}`.replace(/ +/g, ' ').trim() });
  }
}

export function failedWith(error: unknown, status: number): boolean {
  return error instanceof ClusterFailure && error.answered === status;
}

/** Calls to OpenSearch over a few connections, within a time limit, and slower when it asks for that. */
export class Cluster {
  private readonly closing = new AbortController();
  private readonly inFlight = new Set<() => void>();
  private pause = { ms: 0, until: 0, status: 0, kind: '' };

  private constructor(
    private readonly client: Client,
    private readonly limits: Limits,
  ) {}

  /** Loads the client library, and makes no call yet. */
  static async at(address: string, limits: Limits): Promise<Cluster> {
    const { Client } = await import('@opensearch-project/opensearch');
    const url = new URL(address);
    const [username, password] = [url.username, url.password].map(part => unescape(part));
    url.username = url.password = '';
    const client = new Client({
      node: url.href,
      auth: username || password ? { username, password } : undefined,
      agent: { maxSockets: limits.connections, maxFreeSockets: limits.connections },
      maxRetries: 0,
      requestTimeout: limits.timeMs,
    });
    return new Cluster(client, limits);
  }

  /** Every call here bears being sent twice. */
  async call<Answer>(call: Call): Promise<Answer> {
    const deadline = Date.now() + this.limits.timeMs;
    for (let isFirst = true; ; isFirst = false) {
      await this.waitOutPause(deadline);
      try {
        const answer = await this.send<Answer>(call, deadline);
        if (this.pause.until < Date.now()) this.pause.ms >>= 1;
        return answer;
      } catch (error) {
        const { answered, kind } = error as ClusterFailure;
        if (ASKS_FOR_PAUSE.includes(answered)) this.slowDown(answered, kind);
        // The other side may have closed an idle connection just as it was used again.
        else if (!isFirst || !(kind === 'ECONNRESET' || MAY_PASS.includes(answered))) throw error;
      }
    }
  }

  /** All callers share the pause, and it grows once for each round of refusals. */
  slowDown(status: number, kind: string = ''): void {
    if (this.pause.until > Date.now()) return;
    const ms = Math.min(LONGEST_PAUSE_MS, Math.max(FIRST_PAUSE_MS, this.pause.ms * 2));
    this.pause = { ms, until: Date.now() + ms, status, kind };
  }

  async close(): Promise<void> {
    this.closing.abort();
    for (const giveUp of this.inFlight) giveUp();
    await this.client.close();
  }

  private async waitOutPause(deadline: number): Promise<void> {
    while (this.pause.until > Date.now() && !this.closing.signal.aborted) {
      const { ms, until, status, kind } = this.pause;
      // Spread out, so that those who waited are not refused together again.
      const resumeAt = until + (Math.random() * ms) / 2;
      if (resumeAt >= deadline) throw new ClusterFailure(status, kind || 'asked for a pause');
      await sleep(resumeAt - Date.now(), null, { signal: AbortSignal.any([this.closing.signal]) }).catch(() => {});
    }
    if (this.closing.signal.aborted) throw new ClusterFailure(0, 'closed');
  }

  private send<Answer>({ method, path, query, body, lines }: Call, deadline: number): Promise<Answer> {
    return new Promise((resolve, reject) => {
      const request = this.client.transport.request({ method, path, querystring: query, body, bulkBody: lines });
      // The client's own limit starts only once a connection is free, and again with each byte that arrives.
      const giveUp = (): void => {
        reject(new ClusterFailure(0, `no answer within ${this.limits.timeMs} ms`));
        request.abort();
      };
      const timer = setTimeout(giveUp, deadline - Date.now());
      this.inFlight.add(giveUp);
      request
        .then(
          // A web server at a wrong address may answer anything with a page.
          ({ body: answer }) =>
            typeof answer === 'object' ? resolve(answer as Answer) : reject(new ClusterFailure(0, 'not JSON')),
          (error: Error) => reject(failureOf(error)),
        )
        .finally(() => {
          clearTimeout(timer);
          this.inFlight.delete(giveUp);
        });
    });
  }
}

function failureOf(error: Error): ClusterFailure {
  if (error.name === 'ResponseError') {
    const { body, statusCode } = (error as errors.ResponseError).meta;
    const { root_cause: causes, type } = body?.error ?? {};
    // Bonsai's own refusals have only a message, which says what is over the plan.
    const message = statusCode === 403 ? String(body?.message ?? '').slice(0, 200) : '';
    return new ClusterFailure(statusCode ?? 0, causes?.[0]?.type ?? type ?? message);
  }
  const isReset = /ECONNRESET|EPIPE|socket hang up/.test(error.message);
  return new ClusterFailure(0, isReset ? 'ECONNRESET' : error.message || codeOf(error) || error.name);
}
