import type { Ground } from '#src/utils/rules/moderation/moderationTerms';
import type { Translator } from '#src/utils/text/translator';
import type { Context } from '#server/context';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { findReader } from '#server/infra/mail/readers';

type Entry = Row<'moderationLog'>;

/** Who acts and why. */
export type Ruling = Pick<Entry, 'moderatorId' | 'reason'> & Partial<Pick<Entry, 'reportId'>> & { grounds?: Ground[] };

/** With its grounds written out before the moderator's own words. What a member was told is kept as they read it. */
export function inWords(t: Translator, { grounds = [], ...ruling }: Ruling): Ruling {
  return {
    ...ruling,
    reason: [...new Set(grounds)]
      .map(ground => t(`ground.${ground}`))
      .concat(ruling.reason)
      .join(' ')
      .trim(),
  };
}

export async function addressedTo(context: Context, memberId: number, ruling: Ruling): Promise<Ruling> {
  return inWords((await findReader(context, memberId)).t, ruling);
}

/** Returns the entry's id, which a mail can be composed from. */
export async function logAction(
  { db, now, t }: Transaction,
  action: Entry['action'],
  ruling: Ruling,
  subject: Partial<Pick<Entry, 'memberId' | 'adId' | 'gameId' | 'title' | 'ratingId'>>,
): Promise<number> {
  const { id } = await db
    .insertInto('moderationLog')
    .values({ action, ...inWords(t, ruling), ...subject, at: now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
