import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '#server/context';
import { inTransaction } from '#server/infra/db/transaction';
import { storageFailure } from '#server/infra/errors';
import { attemptJob, jobFor, recordOutcome } from './attempt';
import { type Job, type JobRow, type Lane, LANES, type Outcome } from './job';
import { claimJobs, RENEW_MS, renewLeases } from './leases';
import { queuePeriodicJobs } from './queue';

const POLL_MS = 1_000;
/** After a failure, so that an outage is not met with the whole queue at full speed. */
const REST_MS = 1_000;
/** No lease is renewed while the database is away. Once it is back, their holders get this long to do so. */
const RECOVERY_MS = RENEW_MS + 2 * REST_MS;

/** Runs due jobs until it is stopped. Any number of processes can each have one. */
export class Worker {
  /** The claimed jobs whose outcome is not recorded yet. */
  private readonly claimed = new Set<JobRow>();
  private readonly slots = new Map<Promise<void>, Lane>();
  private readonly timers: NodeJS.Timeout[];
  private round: Promise<void> | null = null;
  private isWanted = false;
  private isStopped = false;
  private hasPeriodicJobs = false;
  private wasCutOff = false;
  private recoveredAt = 0;

  constructor(
    private readonly context: Context,
    private readonly jobs: Job<unknown>[],
  ) {
    // Polling finds work that has come due, and work that other processes queued.
    this.timers = [setInterval(() => this.wake(), POLL_MS), setInterval(() => this.renew(), RENEW_MS)];
    for (const job of jobs) if (job.inEachProcess) this.timers.push(setInterval(() => this.runHere(job), job.every));
    this.wake();
  }

  wake(): void {
    this.isWanted = true;
    if (this.round || this.isStopped) return;
    this.round = this.fillSlots()
      .catch((error: Error) => {
        this.wasCutOff = true;
        this.context.log(`Jobs are held up: ${error.message}`);
      })
      .finally(() => {
        this.round = null;
        if (this.isWanted) this.wake();
      });
  }

  /** Lets running jobs finish. Long work ends after its present step, and is taken up again at the next start. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.round;
    await Promise.all(this.slots.keys());
    this.timers.forEach(clearInterval);
  }

  private async fillSlots(): Promise<void> {
    await nextTurn();
    this.isWanted = false;
    if (!this.hasPeriodicJobs) await queuePeriodicJobs(this.context, this.jobs);
    this.hasPeriodicJobs = true;

    for (const lane of Object.keys(LANES) as Lane[]) {
      const free = LANES[lane].atOnce - [...this.slots.values()].filter(taken => taken === lane).length;
      if (free === 0) continue;
      const running = [...this.claimed].map(row => row.id);
      const onlyUntried = this.wasCutOff || this.context.now() < this.recoveredAt;
      for (const row of await claimJobs(this.context, lane, free, { running, onlyUntried })) {
        const slot: Promise<void> = this.work(row).finally(() => {
          this.slots.delete(slot);
          this.wake();
        });
        this.slots.set(slot, lane);
      }
    }
    if (this.wasCutOff) this.recoveredAt = this.context.now() + RECOVERY_MS;
    this.wasCutOff = false;
  }

  private async work(row: JobRow): Promise<void> {
    const job = jobFor(this.jobs, row);
    this.claimed.add(row);
    const outcome = await attemptJob({ ...this.context, pause: () => this.pause() }, job, row);
    // Giving up on the record would have the job done a second time.
    while (!(await this.record(job, row, outcome)) && !this.isStopped) await sleep(REST_MS);
    if (outcome === 'delayed' && !this.isStopped) await sleep(REST_MS);
  }

  private async pause(): Promise<void> {
    await this.context.pause();
    if (this.isStopped) throw new Error('the server is stopping');
  }

  /** Returns false if the database took no write, and may later. */
  private async record(job: Job<unknown>, row: JobRow, outcome: Outcome): Promise<boolean> {
    try {
      await inTransaction(this.context, async transaction => {
        await recordOutcome(transaction, job, row, outcome);
        transaction.afterCommit(() => this.claimed.delete(row));
      });
    } catch (error) {
      this.context.log(`The outcome of job ${row.id} (${row.name}) was not saved: ${(error as Error).message}`);
      if (storageFailure(error)) return false;
      this.claimed.delete(row);
    }
    return true;
  }

  private runHere(job: Job<unknown>): void {
    const { name, lane } = job;
    const row = { id: 0, name, lane, payload: '{}', sequence: null, runAt: null, attempts: 1 };
    void attemptJob(this.context, job, { ...row, createdAt: this.context.now() });
  }

  private renew(): void {
    if (this.claimed.size === 0) return;
    renewLeases(this.context, this.claimed).catch((error: Error) =>
      this.context.log(`Leases were not renewed: ${error.message}`),
    );
  }
}
