import type { Row } from '#server/infra/db/schema';
import { deleteRows } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import { DAY, HOUR } from '#src/utils/rules/core/time';

export const NEWS_KEPT = 30 * DAY;

/** Null for what must stay: a step of a conversation, or a message that is yet to be seen. */
export function keptUntil({ kind, isSeen }: Pick<Row<'activity'>, 'kind' | 'isSeen'>, now: number): number | null {
  if (kind === 'changed') return now + DAY;
  return kind === 'alert' || (kind === 'message' && isSeen) ? now + NEWS_KEPT : null;
}

export const clearOldNews = steppedJob(
  'clear old news',
  (_work, { now }) => [deleteRows('activity', row => row('keptUntil', '<=', now()))],
  { every: HOUR },
);
