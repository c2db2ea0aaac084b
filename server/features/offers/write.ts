import type { Context } from '#server/context';
import { selectListings, toListing } from '#server/features/ads/cards';
import { holdsAnyOf, isAccepted, isWaiting } from '#server/features/ads/offerSql';
import { readAd } from '#server/features/ads/read';
import { findAd } from '#server/features/ads/store';
import { chosenGame, refuseIfBarred } from '#server/features/catalogue/games';
import { requireProfile } from '#server/features/members/profile';
import { refuseIfBlocked } from '#server/features/members/refuseIfBlocked';
import { inTransaction } from '#server/infra/db/transaction';
import { conflict, invalid, Refusal } from '#server/infra/errors';
import type { Ad } from '#src/utils/rules/ad/adViews';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY } from '#src/utils/rules/core/time';
import { offeredField, offerMismatches, type OfferInput } from '#src/utils/rules/offer/offerInput';
import { deliveryCostFor, pricesOf } from '#src/utils/rules/offer/offerTerms';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { phrase } from '#src/utils/text/phrase';
import { conversationFor } from './conversationFor';
import { addItems, type NewItem } from './items';
import { itemOf, offeredCopies } from './offeredCopy';
import { announce } from './offerMail';
import { findOffer, toOffer } from './read';

export function sendOffer(outer: Context, adId: number, buyerId: number, sent: OfferInput): Promise<Offer> {
  return inTransaction(outer, async context => {
    const { db, now } = context;
    await requireProfile(context, buyerId);
    const { sellerId, status } = await findAd(context, adId);
    if (sellerId === buyerId) throw new Refusal(403, 'refusal.offerOnOwnAd');
    if (status !== 'active') throw conflict(`refusal.takesNoOffers.${status}`);
    await refuseIfBlocked(context, buyerId, sellerId, 'refusal.noOffersNow');
    const given = await offeredCopies(context, buyerId, sent);
    const ad = await readAd(context, adId, buyerId);
    const extras = await readExtras(context, sent, ad, buyerId);
    await checkAgainstAds(context, sent, ad, extras, given);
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
    const wanted: NewItem[] = [];
    for (const each of [ad, ...extras]) wanted.push(await itemOf(db, 'seller', each));
    const { type, amount, topUpAmount, topUpPayer, handover, message } = sent;
    const { id } = await db
      .insertInto('offers')
      .values({
        ...{ type, amount, topUpAmount, topUpPayer, handover, message, conversationId, adId, sellerId, buyerId },
        deliveryCost: deliveryCostFor(handover, wanted),
        isPurchase: Number(type === 'price' && pricesOf([ad, ...extras]).isFixed),
        status: 'pending',
        createdAt: now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await addItems(context, id, [...wanted, ...given]);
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

/** The further ads, once each is on sale, as the buyer saw it, and in no other open offer of theirs. */
async function readExtras({ db, now, t }: Context, sent: OfferInput, ad: Ad, buyerId: number): Promise<Listing[]> {
  const ids = sent.extraAdIds.filter(id => String(id) !== ad.id);
  if (ids.length === 0) return [];
  const sellerId = Number(ad.sellerId);
  const rows = await selectListings(db).select(['status', 'sellerId']).where('ads.id', 'in', ids).execute();
  const extras = ids.map(id => {
    const row = rows.find(each => each.id === id && each.sellerId === sellerId && each.status === 'active');
    if (!row) throw invalid({ extraAdIds: 'refusal.extraAdGone' });
    return toListing(t, row);
  });
  if (extras.some(({ id, updatedAt }) => (sent.extraUpdatedAt?.[id] ?? updatedAt) !== updatedAt))
    throw conflict('refusal.adJustChanged');

  const open = db.selectFrom('offers').select('id').where('sellerId', '=', sellerId).where('buyerId', '=', buyerId);
  if (
    await open
      .where(offer => offer.or([isWaiting(now()), isAccepted]))
      .where(holdsAnyOf(ids))
      .executeTakeFirst()
  )
    throw invalid({ extraAdIds: 'refusal.extraAlreadyOffered' });
  return extras;
}

async function checkAgainstAds(
  { db }: Context,
  input: OfferInput,
  ad: Ad,
  extras: Listing[],
  given: NewItem[],
): Promise<void> {
  if (ad.myOfferStatus === 'pending') throw conflict('refusal.alreadyOffered');
  if (ad.myOfferStatus === 'accepted' || ad.offeredToMeStatus === 'accepted') throw conflict('refusal.alreadyDealt');
  if (input.adUpdatedAt && input.adUpdatedAt !== ad.updatedAt) throw conflict('refusal.adJustChanged');
  const mismatches = offerMismatches(input, ad, extras, given);
  if (Object.keys(mismatches).length > 0) throw invalid(mismatches);
  const field = offeredField(input);
  // An ad's platform was checked when the ad was written.
  for (const { adId, gameId, platformId } of given)
    refuseIfBarred(await chosenGame(db, [field, gameId], ['offeredPlatformId', adId ? null : platformId]), field);
}
