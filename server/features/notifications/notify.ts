import type { Insertable } from 'kysely';
import type { Row, Tables } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { otherParty, PARTIES, type Party } from '#src/utils/rules/ad/adTerms';
import { keptUntil } from './keeping';
import { queuePush } from './push';

// The one way to tell a member. The row is written in the change's transaction, and all else reads it.

type News = Omit<Insertable<Tables['activity']>, 'id' | 'keptUntil' | 'createdAt'> & { createdAt?: number };

/** Returns the rows that their members have not seen. */
export async function notify(context: Transaction, news: News[]): Promise<Row<'activity'>[]> {
  if (news.length === 0) return [];
  const now = context.now();
  const rows = await context.db
    .insertInto('activity')
    .values(news.map(each => ({ ...each, createdAt: each.createdAt ?? now, keptUntil: keptUntil(each, now) })))
    .returningAll()
    .execute();
  const unseen = rows.filter(row => !row.isSeen);
  await queuePush(context, unseen);
  return unseen;
}

/** A conversation, with the offer or message in it that the news is about. */
export interface Parties extends Pick<Row<'conversations'>, 'adId' | 'sellerId' | 'buyerId'> {
  conversationId: number;
  offerId?: number;
  messageId?: number;
}

export interface Happening extends Pick<News, 'kind' | 'reason' | 'price' | 'createdAt'> {
  actor: Party;
  /** It gets its line, but no badge, push or new place in the list. */
  isQuiet?: boolean;
}

/** Both sides get a row, so that the actor's timeline and other devices have it too. Returns the other side's. */
export async function tellParties(
  context: Transaction,
  about: Parties[],
  { actor, isQuiet, ...what }: Happening,
): Promise<Row<'activity'>[]> {
  if (!isQuiet && about.length > 0)
    await context.db
      .updateTable('conversations')
      .set({ activeAt: context.now() })
      .where(
        'id',
        'in',
        about.map(each => each.conversationId),
      )
      .execute();
  const news = about.flatMap(({ conversationId, adId, offerId, messageId, ...parties }) =>
    PARTIES.map(role => ({
      ...what,
      conversationId,
      adId,
      offerId,
      messageId,
      memberId: parties[`${role}Id`],
      otherId: parties[`${otherParty(role)}Id`],
      isMine: Number(role === actor),
      isSeen: Number(role === actor || Boolean(isQuiet)),
    })),
  );
  return notify(context, news);
}

/** Has the member's open apps read their badges and lists again. */
export async function nudge(context: Transaction, memberId: number, conversationId?: number): Promise<void> {
  await notify(context, [{ memberId, kind: 'changed', conversationId, isMine: 1, isSeen: 1 }]);
}
