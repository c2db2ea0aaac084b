import type { Context } from '#server/context';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { MINUTE } from '#src/utils/rules/core/time';

/** Each lane has workers of its own, so a sign-in code never waits behind other mail, nor an offer behind alerts. */
export const LANES = {
  codes: { atOnce: 8, longestRetryMs: 15_000 },
  mail: { atOnce: 8, longestRetryMs: 5 * MINUTE },
  push: { atOnce: 8, longestRetryMs: 5 * MINUTE },
  alerts: { atOnce: 4, longestRetryMs: 5 * MINUTE },
  chores: { atOnce: 4, longestRetryMs: 5 * MINUTE },
};
export type Lane = keyof typeof LANES;

/** `delayed` will be tried again. The others are final. */
export type Outcome = 'done' | 'skipped' | 'delayed' | 'failed';

export type JobRow = Row<'jobs'>;

/** A kind of work that is queued in the database. A crash can make it run twice. */
export interface Job<Payload> {
  /** Stored with queued work, so a released name and its payload need a migration to change. */
  name: string;
  lane: Lane;
  /** The work is given up this long after it was queued. Without it, it is tried until it succeeds. */
  lifetime?: number;
  /** Makes it periodic: it needs no queueing, and is due again this long after each run. */
  every?: number;
  /** A periodic job on what lies in the data folder, which on PostgreSQL each process may have to itself. */
  inEachProcess?: true;
  run(context: Context, payload: Payload, row: JobRow): Promise<'skipped' | void>;
  /** Runs in the transaction that records each try's outcome. */
  onOutcome?(transaction: Transaction, payload: Payload, outcome: Outcome): Promise<unknown>;
}

/** A failure that trying again will not change. */
export class FinalFailure extends Error {}
