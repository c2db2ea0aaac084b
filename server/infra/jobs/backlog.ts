import type { Context } from '#server/context';
import { LANES } from './job';

export interface Backlog {
  lane: string;
  /** Due, and claimed by no process. */
  due: number;
  /** Also those that are running, put off, or behind another of their sequence. */
  queued: number;
  longestWaitMs: number;
}

/** The queue of each lane, for all processes together. */
export async function readBacklogs({ db, now }: Context): Promise<Backlog[]> {
  const time = now();
  const rows = await db
    .selectFrom('jobs')
    .select(({ fn }) => [
      'lane',
      fn.countAll<number>().as('queued'),
      fn.countAll<number>().filterWhere('runAt', '<=', time).as('due'),
      fn.min<number | null>('runAt').as('firstAt'),
    ])
    .groupBy('lane')
    .execute();
  return Object.keys(LANES).map(lane => {
    const { due = 0, queued = 0, firstAt = null } = rows.find(row => row.lane === lane) ?? {};
    return { lane, due, queued, longestWaitMs: Math.max(0, time - (firstAt ?? time)) };
  });
}
