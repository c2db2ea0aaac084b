// An ad and a buyer have one conversation, whichever way leads to it.
import { LIMITS } from '#src/utils/rules/core/limits';
import { HOUR } from '#src/utils/rules/core/time';
import { phrase } from '#src/utils/text/phrase';
import type { Context } from '#server/context';
import { findAd } from '#server/features/ads/store';
import { refuseIfBlocked } from '#server/features/members/refuseIfBlocked';
import { findOffer, toOffer } from '#server/features/offers/read';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict, Refusal } from '#server/infra/errors';

type Subject = Pick<Row<'conversations'>, 'adId' | 'sellerId' | 'buyerId'>;

export async function findConversation({ db }: Context, adId: number, buyerId: number): Promise<number | undefined> {
  const row = await db
    .selectFrom('conversations')
    .select('id')
    .where('adId', '=', adId)
    .where('buyerId', '=', buyerId)
    .executeTakeFirst();
  return row?.id;
}

async function begin({ db }: Transaction, subject: Subject, askedAt: number | null = null): Promise<number> {
  const { adId, sellerId, buyerId } = subject;
  const { id } = await db
    .insertInto('conversations')
    .values({ adId, sellerId, buyerId, askedAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** For either party of an offer. */
export async function knownFromOffer(context: Context, offerId: number, memberId: number): Promise<number | undefined> {
  const offer = await findOffer(context, offerId);
  // This refuses anyone else.
  toOffer(context, offer, memberId);
  return findConversation(context, offer.adId, offer.buyerId);
}

/** Returns the conversation's id. */
export async function openFromAd(context: Transaction, adId: number, buyerId: number): Promise<number> {
  const known = await findConversation(context, adId, buyerId);
  if (known) return known;
  const offer = await context.db
    .selectFrom('offers')
    .select(['adId', 'sellerId', 'buyerId'])
    .where('adId', '=', adId)
    .where('buyerId', '=', buyerId)
    .limit(1)
    .executeTakeFirst();
  if (offer) return begin(context, offer);

  const { sellerId, status } = await findAd(context, adId);
  if (sellerId === buyerId) throw new Refusal(403, 'refusal.askOwnAd');
  if (status !== 'active') throw conflict(`refusal.takesNoQuestions.${status}`);
  await refuseIfBlocked(context, buyerId, sellerId, 'refusal.noQuestionsNow');
  await checkPace(context, buyerId);
  return begin(context, { adId, sellerId, buyerId }, context.now());
}

/** For either party. Returns the conversation's id. */
export async function openFromOffer(context: Transaction, offerId: number, memberId: number): Promise<number> {
  return (await knownFromOffer(context, offerId, memberId)) ?? begin(context, await findOffer(context, offerId));
}

/** Counted here and not by route, since opening a conversation again is free. Offers have a limit of their own. */
async function checkPace({ db, now }: Context, buyerId: number): Promise<void> {
  const { count } = await db
    .selectFrom('conversations')
    .select(db.fn.countAll<number>().as('count'))
    .where('buyerId', '=', buyerId)
    .where('askedAt', '>', now() - HOUR)
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.newConversationsPerHour) throw new Refusal(429, phrase('refusal.tooManyQuestions', { count }));
}
