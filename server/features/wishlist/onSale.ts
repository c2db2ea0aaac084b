// What is on sale now for a member's wishlist.
import type { Context } from '#server/context';
import { readGame } from '#server/features/catalogue/games';
import { blockedIdsReader } from '#server/features/members/blocks';
import { splitPage } from '#server/infra/db/paging';
import type { Db } from '#server/infra/db/schema';
import { Shortlist } from '#server/infra/db/Shortlist';
import { listedPrice } from '#src/utils/rules/ad/adTerms';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { toEuros } from '#src/utils/rules/core/money';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { Position } from '#src/utils/rules/place/distance';
import type { WishlistItem } from '#src/utils/rules/wish/wishViews';
import { activeCards, homeOf, WISHED_AD_FIELDS } from './wishedAds';
import type { WishRow } from './wishes';
import { matchesWish } from './wishMatch';

/** Few enough that other requests hardly wait while they are read. */
const ADS_PER_READ = 1_000;
const UNPRICED = 2 ** 30;

interface Wisher {
  home: Position | null;
  blocked: Set<number>;
}

async function readWisher(db: Db, userId: number): Promise<Wisher> {
  return { home: await homeOf(db, userId), blocked: new Set(await blockedIdsReader(db)(userId)) };
}

/** Each with its price as the key. */
async function matchingAds({ db, pause }: Context, wish: WishRow, { home, blocked }: Wisher): Promise<Cursor[]> {
  const found: Cursor[] = [];
  for (let afterId = 0; ;) {
    const ads = await db
      .selectFrom('ads')
      .select(['id', ...WISHED_AD_FIELDS])
      .where('gameId', '=', wish.gameId)
      .where('status', '=', 'active')
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(ADS_PER_READ)
      .execute();
    for (const ad of ads)
      if (matchesWish(ad, wish, home) && !blocked.has(ad.sellerId))
        found.push({ key: listedPrice(ad) ?? UNPRICED, id: ad.id });
    await pause();
    if (ads.length < ADS_PER_READ) return found;
    afterId = ads[ads.length - 1].id;
  }
}

export async function toWishlistItems(context: Context, userId: number, wishes: WishRow[]): Promise<WishlistItem[]> {
  const { db } = context;
  const wisher = await readWisher(db, userId);
  const items: WishlistItem[] = [];
  for (const wish of wishes) {
    const game = await readGame(context, wish.gameId);
    const ads = await matchingAds(context, wish, wisher);
    const lowest = ads.reduce((least, { key }) => Math.min(least, key), UNPRICED);
    items.push({
      id: String(wish.id),
      gameId: game.id,
      game,
      platformId: wish.platformId,
      maxPrice: toEuros(wish.maxPrice),
      maxKm: wish.maxKm,
      region: wish.region,
      boxedOnly: Boolean(wish.boxedOnly),
      alertsOn: Boolean(wish.alertsOn),
      createdAt: new Date(wish.createdAt).toISOString(),
      onSale: { count: ads.length, lowestPrice: lowest === UNPRICED ? null : toEuros(lowest) },
    });
  }
  return items;
}

/** Cheapest first, and then newest. */
export async function listWishedAds(context: Context, wish: WishRow, cursor?: Cursor): Promise<Page<Card>> {
  const { db } = context;
  const wisher = await readWisher(db, wish.userId);
  const best = new Shortlist(cursor);
  for (const { key, id } of await matchingAds(context, wish, wisher)) best.offer(key, id);
  const { items, nextCursor } = splitPage(best.entries, entry => entry);
  const cards = await activeCards(
    context,
    items.map(({ id }) => id),
    wisher.home,
  );
  return { items: items.flatMap(({ id }) => cards.get(id) ?? []), nextCursor };
}
