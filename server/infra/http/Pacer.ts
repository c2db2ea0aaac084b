// The server has one thread. A client that floods it is slowed down for as long as anyone else is using it.
import { LRUCache } from 'lru-cache';

/** The part of the thread's time that a flood may take. */
const SHARE = 0.15;
/** What a client can use at once before it counts as heavy. A screen takes a tenth of this. */
const BURST_MS = 200;
/** The thread's work counts as a client's while a request of theirs is open, but for no longer than this. */
const SLICE_MS = 50;
/** The same once a step has begun to wait for something, such as a slow reader. */
const WAITING_MS = 2;
/** A client's further requests are begun one in each turn. */
const AT_ONCE = 4;
const RECENT_MS = 1_000;
/** Far more than a browser sends at once. */
const MOST_WAITING = 1_000;
const CLIENTS_REMEMBERED = 10_000;

/** The time for which the thread has been at work. */
const threadTime = (): number => performance.now() - performance.nodeTiming.idleTime;

/** Says that a request or step is over. Calling it again does nothing. */
export type End = () => void;

/** One client's use of the thread. */
export class Account {
  private credit = BURST_MS;
  private settled = { at: performance.now(), busy: 0 };
  private running = 0;
  private sliceEndsAt = 0;
  private floodedAt = -Infinity;
  private readonly waiting: ((end: End) => void)[] = [];

  constructor(
    private readonly busyTime: () => number,
    private readonly hasCompany: () => boolean,
  ) {}

  get isOverrun(): boolean {
    return this.waiting.length >= MOST_WAITING;
  }

  /** Calls back when the client may begin a request, which is at once unless it has used up its credit. */
  admit(begin: (end: End) => void): void {
    this.settle();
    if (this.credit > 0 && this.running < AT_ONCE) this.run(begin);
    else this.enqueue(begin);
  }

  /** Between two steps of a request. A client's steps run singly, so twenty requests hold others up no more than one. */
  async nextStep(): Promise<End> {
    const end = await new Promise<End>(resolve => this.enqueue(resolve));
    // Runs once the promises that this step settles at once have all been followed.
    process.nextTick(() => (this.sliceEndsAt = performance.now() + WAITING_MS));
    return end;
  }

  private run(begin: (end: End) => void): void {
    let isOver = false;
    this.running++;
    this.sliceEndsAt = performance.now() + SLICE_MS;
    begin(() => {
      if (isOver) return;
      isOver = true;
      this.settle();
      this.running--;
    });
  }

  private enqueue(begin: (end: End) => void): void {
    // Someone who waits for each answer before asking again is no flood, and is never slowed down.
    if (this.waiting.push(begin) > 1) this.floodedAt = performance.now();
    else void this.serveWaiting();
  }

  private async serveWaiting(): Promise<void> {
    for (let hasMore = true; hasMore;) {
      await new Promise(resolve => setImmediate(resolve));
      this.settle();
      const isFlood = this.waiting.length > 1 || this.floodedAt > performance.now() - RECENT_MS;
      // Time that nobody else wanted is free.
      if (!isFlood || !this.hasCompany()) this.credit = Math.max(0, this.credit);
      if (this.credit < 0) await new Promise(resolve => setTimeout(resolve, -this.credit / SHARE));
      this.settle();
      const [begin] = this.waiting.splice(0, 1);
      hasMore = this.waiting.length > 0;
      this.run(begin);
    }
  }

  private settle(): void {
    const [before, now] = [this.settled, { at: performance.now(), busy: this.busyTime() }];
    const used = this.running > 0 ? Math.min(now.busy - before.busy, Math.max(0, this.sliceEndsAt - before.at)) : 0;
    this.credit = Math.max(-SLICE_MS, Math.min(BURST_MS, this.credit + (now.at - before.at) * SHARE - used));
    this.settled = now;
  }
}

export class Pacer {
  private readonly accounts = new LRUCache<string, Account>({
    max: CLIENTS_REMEMBERED,
    memoMethod: client =>
      new Account(this.busyTime, () => this.lastSeenBesides(client) > performance.now() - RECENT_MS),
  });
  private latest = { client: null as string | null, at: -Infinity };
  /** When someone other than the latest client was last seen. */
  private otherAt = -Infinity;

  constructor(private readonly busyTime: () => number = threadTime) {}

  /** Null for a request that cannot be told from anyone else's. */
  see(client: string | null): void {
    if (client !== this.latest.client) this.otherAt = this.latest.at;
    this.latest = { client, at: performance.now() };
  }

  accountOf(client: string): Account {
    return this.accounts.memo(client);
  }

  private lastSeenBesides(client: string): number {
    return client === this.latest.client ? this.otherAt : this.latest.at;
  }
}
