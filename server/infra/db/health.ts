import { within } from '#server/infra/within';
import { readFact } from './facts';
import type { Db } from './schema';

/** Well within what a load balancer waits. */
const ANSWER_WITHIN_MS = 3_000;

/** False if a read fails or is slow, or if PostgreSQL has lately left a write unanswered. */
export async function isAnswering(db: Db): Promise<boolean> {
  if ((db.getExecutor().adapter as { isSilent?: () => boolean }).isSilent?.()) return false;
  const read = readFact(db, 'starterData').then(
    () => true,
    () => false,
  );
  return (await within(ANSWER_WITHIN_MS, read)) ?? false;
}
