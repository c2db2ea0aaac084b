import type { Context } from '#server/context';
import { selectListings, toListing } from '#server/features/ads/cards';
import { isWaiting } from '#server/features/ads/offerSql';
import { groupBy } from '#server/infra/lists';
import { otherParty, type Party } from '#src/utils/rules/ad/adTerms';
import type { Swap } from '#src/utils/rules/ad/marketViews';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import { suggestedTopUp } from '#src/utils/rules/offer/swapTerms';
import { findSwaps } from './findSwaps';
import type { FoundSwap } from './NearestSwaps';

export async function listSwaps(context: Context, memberId: number, cursor?: Cursor): Promise<Page<Swap>> {
  const { items, nextCursor } = await findSwaps(context, memberId, cursor);
  if (items.length === 0) return { items: [], nextCursor };
  const rows = await selectListings(context.db)
    .select(ad => ad.selectFrom('users').select('displayName').whereRef('users.id', '=', 'ads.sellerId').as('name'))
    .where(
      'ads.id',
      'in',
      items.flatMap(({ mine, theirs }) => [mine.id, theirs.id]),
    )
    .where('status', '=', 'active')
    .execute();
  const ads = new Map(rows.map(row => [row.id, row]));
  const pendingOfferOf = await readPendingOffers(context, items);

  const swaps = items.flatMap((swap): Swap[] => {
    const [own, other] = [ads.get(swap.mine.id), ads.get(swap.theirs.id)];
    // The search takes turns with other requests, so an ad or its seller may have gone since.
    if (!own || !other?.name) return [];
    const mine = toListing(context.t, own);
    const theirs = { ...toListing(context.t, other), distanceKm: swap.km };
    return [
      {
        mine,
        theirs,
        otherId: String(swap.theirs.sellerId),
        otherName: other.name,
        ...pendingOfferOf(swap),
        handover: swap.handover,
        ...suggestedTopUp([theirs], [mine]),
      },
    ];
  });
  return { items: swaps, nextCursor };
}

/** A match stays listed while an offer waits, and leads to that offer and not to a second one. */
async function readPendingOffers(
  { db, now }: Context,
  swaps: FoundSwap[],
): Promise<(swap: FoundSwap) => Pick<Swap, 'pendingOffer' | 'pendingOfferId'>> {
  const memberId = swaps[0].mine.sellerId;
  const others = [...new Set(swaps.map(swap => swap.theirs.sellerId))];
  const copiesAs = (role: Party) =>
    db
      .selectFrom('offers')
      .innerJoin('offerItems', 'offerItems.offerId', 'offers.id')
      .select(['offerId', 'offerItems.adId', 'gameId', 'buyerId', 'owner'])
      .where(`${role}Id`, '=', memberId)
      .where(`${otherParty(role)}Id`, 'in', others)
      .where(isWaiting(now()));
  const offers = [
    ...groupBy(await copiesAs('seller').unionAll(copiesAs('buyer')).execute(), item => item.offerId).values(),
  ];

  return ({ mine, theirs }) => {
    // A buyer may have described their copy, and not named its ad.
    const has = (items: (typeof offers)[number], ad: FoundSwap['mine']): boolean =>
      items.some(item => (item.adId ? item.adId === ad.id : item.buyerId === ad.sellerId && item.gameId === ad.gameId));
    const found = offers.find(items => has(items, mine) && has(items, theirs))?.[0];
    if (!found) return { pendingOffer: null, pendingOfferId: null };
    return { pendingOffer: found.buyerId === memberId ? 'sent' : 'received', pendingOfferId: String(found.offerId) };
  };
}
