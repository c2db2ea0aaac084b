// What is on sale now for a member's wishlist.
import { sql } from 'kysely';
import type { Context } from '#server/context';
import { isReserved } from '#server/features/ads/offerSql';
import { readGame } from '#server/features/catalogue/games';
import { blockedEitherWay, blockedIdsReader } from '#server/features/members/blocks';
import { readProfile } from '#server/features/members/profile';
import { splitPage } from '#server/infra/db/paging';
import type { Db } from '#server/infra/db/schema';
import { Shortlist } from '#server/infra/db/Shortlist';
import { inTransaction } from '#server/infra/db/transaction';
import { idsOf } from '#server/infra/jobs/stages';
import { listedPrice } from '#src/utils/rules/ad/adTerms';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { toEuros } from '#src/utils/rules/core/money';
import { PAGE_SIZE, type Cursor, type Page } from '#src/utils/rules/core/paging';
import { DAY } from '#src/utils/rules/core/time';
import type { Position } from '#src/utils/rules/place/distance';
import type { WishlistItem } from '#src/utils/rules/wish/wishViews';
import { logAlerts } from './logAlerts';
import { activeCards, homeOf, sameTitles, WISHED_AD_FIELDS } from './wishedAds';
import type { WishRow } from './wishes';
import { centreOf, matchesWish, type WishedAd } from './wishMatch';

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
  for (const { id: gameId } of await sameTitles(db, wish.gameId).execute()) {
    const wanted = { ...wish, gameId };
    for (let afterId: number | undefined = 0; afterId !== undefined; await pause()) {
      const ads: (WishedAd & { id: number })[] = await db
        .selectFrom('ads')
        .select(['id', ...WISHED_AD_FIELDS])
        .where('gameId', '=', gameId)
        .where('status', '=', 'active')
        .where('id', '>', afterId)
        .orderBy('id')
        .limit(ADS_PER_READ)
        .execute();
      for (const ad of ads)
        if (matchesWish(ad, wanted, home) && !blocked.has(ad.sellerId))
          found.push({ key: listedPrice(ad) ?? UNPRICED, id: ad.id });
      afterId = ads.at(ADS_PER_READ - 1)?.id;
    }
  }
  return found;
}

/** For an item that was put back: alerts of the ads that have come since it was first added, and were not told of. */
export async function alertMissed(outer: Context, wish: WishRow): Promise<void> {
  const { userId, id: itemId } = wish;
  const matching = await matchingAds(outer, wish, await readWisher(outer.db, userId));
  await inTransaction(outer, async context => {
    const { db, now } = context;
    const told = db
      .selectFrom('alerts')
      .select('id')
      .where('userId', '=', userId)
      .where('adId', '=', sql.ref<number>('ads.id'));
    const missed = await db
      .selectFrom('ads')
      .select(['id', 'gameId'])
      .where('id', 'in', [0, ...idsOf(matching.slice(-ADS_PER_READ))])
      .where('updatedAt', '>', Math.max(wish.createdAt, now() - DAY))
      .where(({ not, exists, or, ref }) =>
        not(or([isReserved, exists(told), blockedEitherWay(userId, ref('ads.sellerId'))])),
      )
      .limit(PAGE_SIZE)
      .execute();
    const emailAlerts = Number((await readProfile(context, userId)).emailAlerts);
    for (const ad of missed) await logAlerts(context, ad, [{ about: 'wish', itemId, userId, emailAlerts }]);
  });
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
      near:
        wish.nearLat === null || wish.nearLng === null
          ? null
          : { lat: wish.nearLat, lng: wish.nearLng, label: wish.nearName ?? '' },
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
    centreOf(wish, wisher.home),
  );
  return { items: items.flatMap(({ id }) => cards.get(id) ?? []), nextCursor };
}
