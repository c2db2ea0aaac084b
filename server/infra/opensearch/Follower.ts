import { setTimeout as sleep } from 'node:timers/promises';
import { Outage } from '#server/infra/errors';
import type { Feed } from './Feed';

const POLL_MS = 250;
/** With nothing to send, the index is still looked at this often, in case it was lost or replaced. */
const LOOK_MS = 1_000;
const LONGEST_RETRY_MS = 4_000;

/** Runs a feed for as long as the server does. */
export class Follower {
  private readonly stopping = new AbortController();
  private running?: Promise<void>;
  /** When the index last had every change. */
  private levelAt = Date.now();

  constructor(
    readonly feed: Feed,
    private readonly log: (line: string) => void,
  ) {}

  start(): void {
    this.running = this.run();
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.running;
  }

  /** Needs only the database, so it is known during an outage too. */
  async lag(): Promise<{ changes: number; seconds: number }> {
    const changes = Math.max(0, (await this.feed.newestRevision()) - this.feed.reached);
    return { changes, seconds: changes > 0 ? (Date.now() - this.levelAt) / 1000 : 0 };
  }

  private async run(): Promise<void> {
    const { feed, stopping } = this;
    const name = `The search index of ${feed.spec.table}`;
    let [failures, lookedAt] = [0, 0];
    while (!stopping.signal.aborted) {
      const startedAt = Date.now();
      try {
        const isLevel = (await feed.newestRevision()) === feed.reached;
        if (isLevel) this.levelAt = startedAt;
        if (!isLevel || failures > 0 || startedAt - lookedAt >= LOOK_MS) {
          await feed.catchUp();
          this.levelAt = lookedAt = startedAt;
        }
        if (failures > 1) this.log(`${name} has caught up`);
        failures = 0;
      } catch (error) {
        // One failure is usual when `reindex` switches indexes, and an outage needs only one line.
        if (++failures === 2 && !stopping.signal.aborted)
          this.log(`${name} is behind: ${error instanceof Outage ? error.detail : (error as Error).message}`);
      }
      const wait = Math.min(LONGEST_RETRY_MS, POLL_MS * 2 ** Math.max(0, failures - 1));
      await sleep(wait, null, { signal: stopping.signal, ref: false }).catch(() => {});
    }
  }
}
