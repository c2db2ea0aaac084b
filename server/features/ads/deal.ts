import type { OwnDeal } from '#src/utils/rules/ad/adViews';
import type { Context } from '#server/context';
import { shownName } from '#server/features/members/standing';
import type { Db } from '#server/infra/db/schema';
import { isAccepted } from './offerSql';

/** The accepted offer that holds this ad, and its owner's role in it: the buyer's, if it is the copy offered. */
export async function findDeal(db: Db, adId: number) {
  const deals = db.selectFrom('offers').selectAll().where(isAccepted);
  const asSeller = await deals.where('adId', '=', adId).executeTakeFirst();
  if (asSeller) return { ...asSeller, role: 'seller' as const, otherAdId: asSeller.offeredAdId };
  const asBuyer = await deals.where('offeredAdId', '=', adId).executeTakeFirst();
  return asBuyer ? { ...asBuyer, role: 'buyer' as const, otherAdId: asBuyer.adId } : null;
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
  return {
    offerId: String(deal.id),
    conversationId: String(deal.conversationId),
    buyerName: shownName(t, displayName),
    role: deal.role,
    otherAdId: deal.otherAdId ? String(deal.otherAdId) : null,
  };
}
