// What a seller does with an ad of their own.
import type { Context } from '#server/context';
import { findDeal } from '#server/features/ads/deal';
import { findOwnAd, findPublished } from '#server/features/ads/store';
import { termColumns } from '#server/features/ads/termColumns';
import { requireProfile } from '#server/features/members/profile';
import type { Reasons } from '#server/features/offers/endOffers';
import { endOffersAs } from '#server/features/offers/moveOffers';
import type { Row } from '#server/infra/db/schema';
import { inTransaction } from '#server/infra/db/transaction';
import { conflict, invalid, Refusal } from '#server/infra/errors';
import { AD_SECTIONS, type AdInput } from '#src/utils/rules/ad/adInput';
import { isOpen, type OwnerAction } from '#src/utils/rules/ad/adStates';
import type { SeveralChanged } from '#src/utils/rules/ad/cardViews';
import { problemsIn } from '#src/utils/rules/core/fields';
import { toEuros } from '#src/utils/rules/core/money';
import { BY_SELLER, changeAd, createAd } from './changeAd';
import { confirmDeal } from './confirmDeal';
import { moveAd } from './moveAd';

const SOLD_ELSEWHERE: Reasons = { seller: 'soldElsewhere', buyer: 'offeredSoldElsewhere' };

export function publishAd(
  outer: Context,
  sellerId: number,
  input: AdInput,
  idempotencyKey: string | null = null,
): Promise<{ id: number; created: boolean }> {
  return inTransaction(outer, async context => {
    const earlier = idempotencyKey && (await findPublished(context, sellerId, idempotencyKey));
    if (earlier) return { id: earlier, created: false };
    const terms = await termColumns(context, input, await requireProfile(context, sellerId));
    return { id: (await createAd(context, { ...terms, sellerId, idempotencyKey })).id, created: true };
  });
}

/** `seenVersion` is the `updatedAt` of the ad that the seller started from. */
export function editAd(
  outer: Context,
  id: number,
  sellerId: number,
  input: AdInput,
  seenVersion?: string,
): Promise<void> {
  return inTransaction(outer, async context => {
    const ad = await findOwnAd(context, id, sellerId);
    if (seenVersion && Date.parse(seenVersion) !== ad.updatedAt)
      throw new Refusal(409, 'invalid.adChangedSince', { updatedAt: 'invalid.adChangedSince' });
    refuseUnlessEditable(ad);
    // Only a deleted ad has no place.
    await changeAd(context, ad, await termColumns(context, input, ad.placeId as number, ad), BY_SELLER);
  });
}

function refuseUnlessEditable({ status }: Row<'ads'>): void {
  if (!isOpen(status)) throw conflict(`invalid.notEditable.${status}`);
}

/** Leaves the ad's other terms as they are now, so it needs no version. */
export function changePrice(outer: Context, id: number, sellerId: number, typed: unknown): Promise<void> {
  return inTransaction(outer, async context => {
    const ad = await findOwnAd(context, id, sellerId);
    refuseUnlessEditable(ad);
    if (ad.priceMode === 'swap') throw conflict('refusal.swapHasNoPrice');
    const { data, error } = AD_SECTIONS.price.safeParse({
      priceMode: ad.priceMode,
      price: typed,
      minOffer: toEuros(ad.minOffer),
    });
    if (!data) throw invalid({ price: Object.values(problemsIn(error))[0] });
    if (data.price !== ad.price)
      await changeAd(context, ad, { price: data.price, description: ad.description }, BY_SELLER);
  });
}

/** Each by itself, so that one ad that cannot be changed holds back no other. */
export async function changeOwnAds(
  context: Context,
  ids: number[],
  memberId: number,
  action: Exclude<OwnerAction, 'sold'>,
): Promise<SeveralChanged> {
  const refusals: SeveralChanged['refusals'] = [];
  for (const id of new Set(ids)) {
    try {
      await inTransaction(context, async transaction => {
        const ad = await findOwnAd(transaction, id, memberId);
        // After a lost answer, the same is asked again.
        const isDone =
          (action === 'pause' && ad.status === 'paused') || (action === 'resume' && ad.status === 'active');
        if (!isDone) await moveAd(transaction, ad, action, BY_SELLER);
      });
    } catch (error) {
      if (!(error instanceof Refusal) || error.status >= 500) throw error;
      refusals.push({ id: String(id), message: context.t(error.problem) });
    }
    await context.pause();
  }
  return { refusals };
}

export function changeOwnAd(
  outer: Context,
  id: number,
  memberId: number,
  action: Exclude<OwnerAction, 'sold'>,
): Promise<void> {
  return inTransaction(outer, async context =>
    moveAd(context, await findOwnAd(context, id, memberId), action, BY_SELLER),
  );
}

/** `offerId` is the deal that the seller says it went to, null for none, or undefined for whichever is accepted. */
export function sellAd(
  outer: Context,
  id: number,
  sellerId: number,
  offerId?: number | null,
  seenOfferId?: number | null,
): Promise<void> {
  return inTransaction(outer, async context => {
    const ad = await findOwnAd(context, id, sellerId);
    const deal = await findDeal(context.db, id);
    await moveAd(context, ad, 'sold', BY_SELLER);
    if (offerId && offerId !== deal?.id) throw conflict('refusal.dealCalledOff');
    if (!deal) return;
    if (seenOfferId !== undefined && seenOfferId !== deal.id) throw conflict('refusal.dealJustMade');
    if (offerId === null)
      return endOffersAs(context, [deal], deal.role, { reason: SOLD_ELSEWHERE[deal.role], adId: id });
    await confirmDeal(context, deal.id, sellerId);
  });
}
