import type { Context } from '#server/context';
import { shownName } from '#server/features/members/standing';
import type { Db } from '#server/infra/db/schema';
import type { Party } from '#src/utils/rules/ad/adTerms';
import type { OwnDeal } from '#src/utils/rules/ad/adViews';

/** The accepted offer that holds this ad, and its owner's role in it: the buyer's, if it is the copy offered. */
export async function findDeal(db: Db, adId: number) {
  const deal = await db
    .selectFrom('reservations')
    .innerJoin('offers', 'offers.id', 'reservations.offerId')
    .innerJoin('ads', 'ads.id', 'reservations.adId')
    .selectAll('offers')
    .select('ads.sellerId as ownerId')
    .where('reservations.adId', '=', adId)
    .executeTakeFirst();
  return deal ? { ...deal, role: (deal.ownerId === deal.sellerId ? 'seller' : 'buyer') as Party } : null;
}

/** As the ad's owner sees it. */
export async function readDeal({ db, t }: Context, adId: number): Promise<OwnDeal | null> {
  const deal = await findDeal(db, adId);
  if (!deal) return null;
  const { displayName } = await db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', deal.role === 'seller' ? deal.buyerId : deal.sellerId)
    .executeTakeFirstOrThrow();
  const items = await db
    .selectFrom('offerItems')
    .select(['adId', 'owner'])
    .where('offerId', '=', deal.id)
    .orderBy('id')
    .execute();
  return {
    offerId: String(deal.id),
    conversationId: String(deal.conversationId),
    buyerName: shownName(t, displayName),
    role: deal.role,
    otherAdId: items.find(item => item.owner !== deal.role)?.adId?.toString() ?? null,
    copies: items.filter(item => item.owner === deal.role).length,
  };
}
