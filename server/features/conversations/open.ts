import type { Context } from '#server/context';
import { findAd } from '#server/features/ads/store';
import { refuseIfBlocked } from '#server/features/members/refuseIfBlocked';
import { conversationFor, findConversation } from '#server/features/offers/conversationFor';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict, Refusal } from '#server/infra/errors';
import { LIMITS } from '#src/utils/rules/core/limits';
import { HOUR } from '#src/utils/rules/core/time';
import { phrase } from '#src/utils/text/phrase';

/** Returns the conversation's id. */
export async function openFromAd(context: Transaction, adId: number, buyerId: number): Promise<number> {
  const known = await findConversation(context, adId, buyerId);
  if (known) return known;

  const { sellerId, status } = await findAd(context, adId);
  if (sellerId === buyerId) throw new Refusal(403, 'refusal.askOwnAd');
  if (status !== 'active') throw conflict(`refusal.takesNoQuestions.${status}`);
  await refuseIfBlocked(context, buyerId, sellerId, 'refusal.noQuestionsNow');
  await checkPace(context, buyerId);
  return conversationFor(context, { adId, sellerId, buyerId, askedAt: context.now() });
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
