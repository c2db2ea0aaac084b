import type { Context } from '#server/context';
import { selectCards, toCard } from '#server/features/ads/cards';
import { isWaiting } from '#server/features/ads/offerSql';
import type { Swap } from '#src/utils/rules/ad/marketViews';
import { toEuros } from '#src/utils/rules/core/money';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import { suggestedTopUp } from '#src/utils/rules/offer/swapTerms';
import { findSwaps } from './findSwaps';
import type { FoundSwap } from './NearestSwaps';

export async function listSwaps(context: Context, memberId: number, cursor?: Cursor): Promise<Page<Swap>> {
  const { items, nextCursor } = await findSwaps(context, memberId, cursor);
  if (items.length === 0) return { items: [], nextCursor };
  const rows = await selectCards(context.db)
    .select(['topUpAmount', 'topUpPayer'])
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
    const mine = { ...toCard(own), distanceKm: null };
    const theirs = { ...toCard(other), distanceKm: swap.km };
    const stated = { topUpAmount: toEuros(other.topUpAmount), topUpPayer: other.topUpPayer };
    return [
      {
        mine,
        theirs,
        otherId: String(swap.theirs.sellerId),
        otherName: other.name,
        ...pendingOfferOf(swap),
        handover: swap.handover,
        ...suggestedTopUp({ ...theirs, ...stated }, mine),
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
  const offers = await db
    .selectFrom('offers')
    .select(['id', 'adId', 'buyerId', 'offeredGameId'])
    .where(isWaiting(now()))
    .where(
      'adId',
      'in',
      swaps.flatMap(({ mine, theirs }) => [mine.id, theirs.id]),
    )
    .where('buyerId', 'in', [...new Set(swaps.flatMap(({ mine, theirs }) => [mine.sellerId, theirs.sellerId]))])
    .execute();
  const offerOn = (ad: FoundSwap['mine'], buyerId: number): (typeof offers)[number] | undefined =>
    offers.find(offer => offer.adId === ad.id && offer.buyerId === buyerId);
  return ({ mine, theirs }) => {
    const [received, sent] = [offerOn(mine, theirs.sellerId), offerOn(theirs, mine.sellerId)];
    if (received?.offeredGameId === theirs.gameId)
      return { pendingOffer: 'received', pendingOfferId: String(received.id) };
    return { pendingOffer: sent ? 'sent' : null, pendingOfferId: sent ? String(sent.id) : null };
  };
}
