import { type OfferInput, offerMismatches } from '../../../src/utils/rules/offerInput';
import {
  obstacleTo,
  OFFER_TRANSITIONS,
  type OfferAction,
  type OfferStatus,
} from '../../../src/utils/rules/offerStates';
import { deliveryCostFor } from '../../../src/utils/rules/offerTerms';
import type { Ad, Offer } from '../../../src/utils/rules/views';
import type { Context } from '../../context';
import { inTransaction } from '../../infra/db/transaction';
import { conflict, invalid, Refusal } from '../../infra/errors';
import { readAd } from '../ads/read';
import { findAd } from '../ads/store';
import { chosenGame, currentGameId } from '../catalogue/games';
import { requireProfile } from '../members/profile';
import { moveOffers } from './moveOffers';
import { announce } from './offerMail';
import { findOffer, toOffer } from './read';
import { isStillSameItem } from './sameItem';

export function sendOffer(outer: Context, adId: number, buyerId: number, sent: OfferInput): Promise<Offer> {
  return inTransaction(outer, async context => {
    const { db, now } = context;
    await requireProfile(context, buyerId);
    const { sellerId, status, gameId, platformId, condition, edition, deliveryCost } = await findAd(context, adId);
    if (sellerId === buyerId) throw new Refusal(403, 'You cannot make an offer on your own ad');
    if (status !== 'active')
      throw conflict(`This ad is ${status === 'hidden' ? 'no longer available' : status}, so it takes no offers`);
    const input =
      sent.type === 'exchange' ? { ...sent, offeredGameId: await currentGameId(db, sent.offeredGameId) } : sent;
    const { adUpdatedAt, ...terms } = input;
    await checkAgainstAd(context, input, await readAd(context, adId, buyerId), adUpdatedAt);

    // Any offer still stored as pending has expired, or the check above would have refused.
    await db
      .updateTable('offers')
      .set({ status: 'expired' })
      .where('adId', '=', adId)
      .where('buyerId', '=', buyerId)
      .where('status', '=', 'pending')
      .execute();
    const { id } = await db
      .insertInto('offers')
      .values({
        ...terms,
        adId,
        sellerId,
        buyerId,
        gameId: await currentGameId(db, gameId),
        platformId,
        condition,
        edition,
        deliveryCost: deliveryCostFor(input.handover, deliveryCost),
        status: 'pending',
        createdAt: now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await announce(context, [{ id, sellerId, buyerId }], { status: 'pending', reader: 'seller' });
    return toOffer(await findOffer(context, id), buyerId, now());
  });
}

async function checkAgainstAd({ db }: Context, input: OfferInput, ad: Ad, seenVersion?: string): Promise<void> {
  if (ad.myOfferStatus === 'pending') throw conflict('You already have a pending offer on this ad');
  if (ad.myOfferStatus === 'accepted') throw conflict('The seller has already accepted your offer');
  if (seenVersion && seenVersion !== ad.updatedAt)
    throw conflict('The seller has just changed this ad. Check its terms, then send again');
  const mismatches = offerMismatches(input, ad);
  if (Object.keys(mismatches).length > 0) throw invalid(mismatches);
  if (input.type === 'exchange')
    await chosenGame(db, ['offeredGameId', input.offeredGameId], ['offeredPlatformId', input.offeredPlatformId]);
}

export function answerOffer(
  outer: Context,
  id: number,
  memberId: number,
  action: OfferAction,
  from: OfferStatus,
): Promise<Offer> {
  return inTransaction(outer, async context => {
    const row = await findOffer(context, id);
    const offer = toOffer(row, memberId, context.now());
    const obstacle = obstacleTo(action, offer);
    if (obstacle) throw new Refusal(offer.role === OFFER_TRANSITIONS[action].actor ? 409 : 403, obstacle);
    if (offer.status !== from) {
      throw new Refusal(409, `This offer is now ${offer.status}`, {
        from: `To ${action} it all the same, send {"from": "${offer.status}"}`,
      });
    }
    // Among very many offers, this one's turn to be declined for it may not have come yet.
    if (action === 'accept' && !(await isStillSameItem(context, row, await findAd(context, row.adId))))
      throw conflict('This offer was made before the ad’s game, platform or condition changed');
    await moveOffers(context, [row], action);
    return toOffer(await findOffer(context, id), memberId, context.now());
  });
}
