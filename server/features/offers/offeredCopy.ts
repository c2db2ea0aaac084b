import type { Context } from '#server/context';
import { selectListings, toListing } from '#server/features/ads/cards';
import { currentGameId } from '#server/features/catalogue/games';
import type { Db } from '#server/infra/db/schema';
import { invalid, type Refusal } from '#server/infra/errors';
import { isOpen } from '#src/utils/rules/ad/adStates';
import { listedPrice, toFlag, type Party } from '#src/utils/rules/ad/adTerms';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import { centsOf } from '#src/utils/rules/core/money';
import type { OfferInput } from '#src/utils/rules/offer/offerInput';
import type { Phrase } from '#src/utils/text/phrase';
import type { NewItem } from './items';
import { isStillSameItem } from './sameItem';

const refusal = (problem: Phrase): Refusal => invalid({ offeredAdId: problem });

export async function itemOf(db: Db, owner: Party, ad: Listing): Promise<NewItem> {
  const [price, deliveryCost] = [listedPrice(ad), ad.deliveryCost].map(euros =>
    euros === null ? null : centsOf(euros),
  );
  return {
    ...ad,
    owner,
    hasManual: toFlag(ad.hasManual),
    adId: Number(ad.id),
    gameId: await currentGameId(db, Number(ad.gameId)),
    price,
    deliveryCost,
  };
}

/** What the buyer gives: ads of their own, one copy that they describe, or nothing. */
export async function offeredCopies(context: Context, buyerId: number, sent: OfferInput): Promise<NewItem[]> {
  const { db } = context;
  const { offeredAdIds, offeredGameId, offeredPlatformId: platformId, offeredCondition: condition } = sent;
  if (offeredAdIds.length === 0) {
    if (!offeredGameId || !platformId || !condition) return [];
    const gameId = await currentGameId(db, offeredGameId);
    return [
      {
        owner: 'buyer',
        adId: null,
        gameId,
        platformId,
        condition,
        edition: null,
        region: null,
        hasManual: null,
        price: null,
        deliveryCost: null,
      },
    ];
  }

  const own = selectListings(db).select(['status', 'sellerId']);
  const ads = await own.where('ads.id', 'in', offeredAdIds).execute();
  const items: NewItem[] = [];
  for (const id of offeredAdIds) {
    const ad = ads.find(each => each.id === id && each.sellerId === buyerId);
    if (!ad) throw refusal('invalid.ownAd');
    if (!isOpen(ad.status)) throw refusal(`refusal.cannotBeOffered.${ad.status}`);
    if (ad.reserved) throw refusal('refusal.offeredAdReserved');
    items.push(await itemOf(db, 'buyer', toListing(context.t, ad)));
  }
  // Whatever the buyer gave besides is what they saw of the first, and nobody offers a copy that they did not mean.
  const [first] = items;
  const seen = {
    ...first,
    gameId: offeredGameId ?? first.gameId,
    platformId: platformId ?? first.platformId,
    condition: condition ?? first.condition,
  };
  if (!(await isStillSameItem(context, seen, first))) throw refusal('refusal.offeredAdChanged');
  return items;
}
