import type { Context } from '#server/context';
import { readAd } from '#server/features/ads/read';
import { findAd } from '#server/features/ads/store';
import { chosenGame, currentGameId, refuseIfBarred } from '#server/features/catalogue/games';
import { requireProfile } from '#server/features/members/profile';
import { refuseIfBlocked } from '#server/features/members/refuseIfBlocked';
import { inTransaction } from '#server/infra/db/transaction';
import { conflict, invalid, Refusal } from '#server/infra/errors';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY } from '#src/utils/rules/core/time';
import { offeredField, offerMismatches, type OfferInput } from '#src/utils/rules/offer/offerInput';
import { deliveryCostFor } from '#src/utils/rules/offer/offerTerms';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { phrase } from '#src/utils/text/phrase';
import { conversationFor } from './conversationFor';
import { withOfferedCopy } from './offeredCopy';
import { announce } from './offerMail';
import { findOffer, toOffer } from './read';

export function sendOffer(outer: Context, adId: number, buyerId: number, sent: OfferInput): Promise<Offer> {
  return inTransaction(outer, async context => {
    const { db, now } = context;
    await requireProfile(context, buyerId);
    const { sellerId, status, gameId, platformId, condition, edition, deliveryCost, priceMode } = await findAd(
      context,
      adId,
    );
    if (sellerId === buyerId) throw new Refusal(403, 'refusal.offerOnOwnAd');
    if (status !== 'active') throw conflict(`refusal.takesNoOffers.${status}`);
    await refuseIfBlocked(context, buyerId, sellerId, 'refusal.noOffersNow');
    const input = await withOfferedCopy(context, buyerId, sent);
    const { adUpdatedAt, ...terms } = input;
    await checkAgainstAd(context, input, await readAd(context, adId, buyerId), adUpdatedAt);

    await checkRepeats(context, adId, buyerId);

    // Any offer still stored as pending has expired, or the check above would have refused.
    await db
      .updateTable('offers')
      .set({ status: 'expired' })
      .where('adId', '=', adId)
      .where('buyerId', '=', buyerId)
      .where('status', '=', 'pending')
      .execute();
    const conversationId = await conversationFor(context, { adId, sellerId, buyerId });
    const { id } = await db
      .insertInto('offers')
      .values({
        ...terms,
        conversationId,
        adId,
        sellerId,
        buyerId,
        gameId: await currentGameId(db, gameId),
        platformId,
        condition,
        edition,
        deliveryCost: deliveryCostFor(input.handover, deliveryCost),
        isPurchase: Number(input.type === 'price' && priceMode === 'fixed'),
        status: 'pending',
        createdAt: now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await announce(context, [{ id, conversationId, adId, sellerId, buyerId }], { kind: 'offered', actor: 'buyer' });
    return toOffer(context, await findOffer(context, id), buyerId);
  });
}

/** Each offer and each withdrawal is a mail to the seller. Counters need no limit, since the sides take turns. */
async function checkRepeats({ db, now }: Context, adId: number, buyerId: number): Promise<void> {
  const recent = await db
    .selectFrom('offers')
    .select('id')
    .where('adId', '=', adId)
    .where('buyerId', '=', buyerId)
    .where('parentOfferId', 'is', null)
    .where('createdAt', '>', now() - DAY)
    .execute();
  if (recent.length >= LIMITS.offersOnOneAdPerDay)
    throw new Refusal(429, phrase('refusal.tooManyOffers', { count: recent.length }));
}

async function checkAgainstAd({ db }: Context, input: OfferInput, ad: Ad, seenVersion?: string): Promise<void> {
  if (ad.myOfferStatus === 'pending') throw conflict('refusal.alreadyOffered');
  if (ad.myOfferStatus === 'accepted' || ad.offeredToMeStatus === 'accepted') throw conflict('refusal.alreadyDealt');
  if (seenVersion && seenVersion !== ad.updatedAt) throw conflict('refusal.adJustChanged');
  const mismatches = offerMismatches(input, ad);
  if (Object.keys(mismatches).length > 0) throw invalid(mismatches);
  if (!input.offeredGameId) return;
  // An ad's platform was checked when the ad was written.
  const platformId = input.offeredAdId ? null : input.offeredPlatformId;
  const field = offeredField(input);
  refuseIfBarred(await chosenGame(db, [field, input.offeredGameId], ['offeredPlatformId', platformId]), field);
}
