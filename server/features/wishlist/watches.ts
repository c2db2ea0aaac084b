import { sql } from 'kysely';
import type { Context } from '#server/context';
import { selectCards, toCardFrom } from '#server/features/ads/cards';
import { hasBlocked } from '#server/features/members/blocks';
import { readProfile } from '#server/features/members/profile';
import { inTransaction } from '#server/infra/db/transaction';
import { conflict, notFound } from '#server/infra/errors';
import { listedPrice } from '#src/utils/rules/ad/adTerms';
import { LIMITS } from '#src/utils/rules/core/limits';
import type { Watched } from '#src/utils/rules/wish/wishViews';
import { phrase } from '#src/utils/text/phrase';
import { homeOf } from './wishedAds';

/** The latest first. An ad that is paused or hidden is left out until it is back. */
export async function watchedBy({ db, t }: Context, userId: number): Promise<Watched[]> {
  const home = await homeOf(db, userId);
  const watches = db.selectFrom('watches').where('userId', '=', userId);
  const rows = await selectCards(db)
    .select(['lat', 'lng', 'status'])
    .where('ads.id', 'in', watches.select('adId'))
    .where('status', 'in', ['active', 'sold'])
    .where(({ not, ref }) => not(hasBlocked(userId, ref('ads.sellerId'))))
    .orderBy(watches.select('watches.id').where('adId', '=', sql.ref<number>('ads.id')), 'desc')
    .execute();
  return rows.map(row => ({ ...toCardFrom(t, home, row), isSold: row.status === 'sold' }));
}

export function watchAd(outer: Context, userId: number, adId: number): Promise<void> {
  return inTransaction(outer, async context => {
    const { db, now } = context;
    await readProfile(context, userId);
    const ad = await db
      .selectFrom('ads')
      .selectAll()
      .where('id', '=', adId)
      .where('status', '=', 'active')
      .executeTakeFirst();
    if (!ad) throw notFound('ad');
    if (ad.sellerId === userId) throw conflict('refusal.watchOwn');

    const shown = (await watchedBy(context, userId)).map(card => Number(card.id));
    if (shown.includes(adId)) return;
    if (shown.length >= LIMITS.watchedAds) throw conflict(phrase('refusal.watchesFull', { max: LIMITS.watchedAds }));
    // What the member cannot see they cannot remove, so the oldest of those makes room.
    const own = await db
      .selectFrom('watches')
      .select(['id', 'adId'])
      .where('userId', '=', userId)
      .orderBy('id')
      .execute();
    const unseen = own.length >= LIMITS.watchedAds && own.find(watch => !shown.includes(watch.adId));
    if (unseen) await db.deleteFrom('watches').where('id', '=', unseen.id).execute();
    await db
      .insertInto('watches')
      .values({ userId, adId, price: listedPrice(ad), createdAt: now() })
      .onConflict(clash => clash.doNothing())
      .execute();
  });
}

export async function unwatchAd(outer: Context, userId: number, adId: number): Promise<void> {
  await inTransaction(outer, ({ db }) =>
    db.deleteFrom('watches').where('userId', '=', userId).where('adId', '=', adId).execute(),
  );
}
