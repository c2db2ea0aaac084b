import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';

type Entry = Row<'moderationLog'>;

/** Who acts and why. */
export type Ruling = Pick<Entry, 'moderatorId' | 'reason'> & Partial<Pick<Entry, 'reportId'>>;

/** Returns the entry's id, which a mail can be composed from. */
export async function logAction(
  { db, now }: Transaction,
  action: Entry['action'],
  ruling: Ruling,
  subject: Partial<Pick<Entry, 'memberId' | 'adId' | 'gameId'>>,
): Promise<number> {
  const { id } = await db
    .insertInto('moderationLog')
    .values({ action, ...ruling, ...subject, at: now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
