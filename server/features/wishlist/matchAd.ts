import { isDeepStrictEqual } from 'node:util';
import type { Expression } from 'kysely';
import { blockedEitherWay } from '#server/features/members/blocks';
import { insertAll } from '#server/infra/db/bulk';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { ROWS_PER_STEP, steppedJob } from '#server/infra/jobs/steps';
import { alertMail } from './alertMail';
import { type AlertState, skipped } from './dueAlerts';
import { WISHED_AD_FIELDS, wishedAd } from './wishedAds';
import { matchesWish, type WishedAd } from './wishMatch';

interface Matching {
  adId: number;
  /** The ad before its change, if it was active. What it matched then is no news. */
  before: WishedAd | null;
  /** Items that were added after the change show the ad on the wishlist instead. */
  lastWishId: number;
  afterId: number;
}

type Earlier = AlertState & Pick<Row<'alerts'>, 'userId' | 'wishId'>;

const QUEUED: AlertState = { status: 'queued', reason: null, awaitsDigest: 0 };

/** Call it after any change that can make an ad match an item. `before` is its row before that change. */
export async function alertWishers(
  context: Transaction,
  adId: number,
  before?: WishedAd & Pick<Row<'ads'>, 'status'>,
): Promise<void> {
  const ad = await selectActiveAd(context, adId)
    .select(row => selectLastWish(context, row.ref('ads.gameId')).as('lastWishId'))
    .executeTakeFirst();
  const earlier = before?.status === 'active' ? wishedAd(before) : null;
  if (ad && !isDeepStrictEqual(wishedAd(ad), earlier)) await queueMatching(context, adId, earlier, ad.lastWishId);
}

/** The same for a new ad. It reads before the ad is written, since from then on other publishes wait. */
export async function prepareAlerts(context: Transaction, gameId: number): Promise<(adId: number) => Promise<void>> {
  const { id } = await selectLastWish(context, gameId).executeTakeFirstOrThrow();
  return adId => queueMatching(context, adId, null, id);
}

function selectLastWish({ db }: Transaction, gameId: number | Expression<number>) {
  const wishes = db.selectFrom('wishes').where('wishes.gameId', '=', gameId);
  return wishes.select(wish => wish.fn.max<number | null>('wishes.id').as('id'));
}

async function queueMatching(
  context: Transaction,
  adId: number,
  before: WishedAd | null,
  lastWishId: number | null,
): Promise<void> {
  if (lastWishId) await queueJobs(context, matchAd, [{ payload: { adId, before, lastWishId, afterId: 0 } }]);
}

function selectActiveAd({ db }: Transaction, id: number) {
  return db.selectFrom('ads').select(WISHED_AD_FIELDS).where('id', '=', id).where('status', '=', 'active');
}

/** It reads the ad as it is now. A later change has a job of its own, so stopping at an inactive ad misses nothing. */
export const matchAd = steppedJob<Matching>('match an ad with wishlists', async (context, work) => {
  const { adId, before, lastWishId, afterId } = work;
  const ad = await selectActiveAd(context, adId).executeTakeFirst();
  if (!ad) return null;
  const wishes = await context.db
    .selectFrom('wishes')
    .innerJoin('users', 'users.id', 'wishes.userId')
    .leftJoin('places', 'places.id', 'users.placeId')
    .selectAll('wishes')
    .select(['email', 'emailAlerts', 'lat', 'lng'])
    .select(({ ref }) => blockedEitherWay(ad.sellerId, ref('wishes.userId')).as('isBlocked'))
    .where('gameId', '=', ad.gameId)
    .where('wishes.id', '>', afterId)
    .where('wishes.id', '<=', lastWishId)
    .orderBy('wishes.id')
    .limit(ROWS_PER_STEP)
    .execute();
  const matched = wishes.filter(({ lat, lng, ...wish }) => {
    const home = lat === null || lng === null ? null : { lat, lng };
    if (!wish.email || !wish.alertsOn || wish.isBlocked) return false;
    return matchesWish(ad, wish, home) && !(before && matchesWish(before, wish, home));
  });
  if (matched.length > 0) await logMatches(context, adId, matched);
  return wishes.length === ROWS_PER_STEP ? { ...work, afterId: wishes[wishes.length - 1].id } : null;
});

async function logMatches(
  context: Transaction,
  adId: number,
  wishes: { id: number; userId: number; emailAlerts: number | null }[],
): Promise<void> {
  const { db, now } = context;
  const members = wishes.map(wish => wish.userId);
  const known: Earlier[] = await db
    .selectFrom('alerts')
    .selectAll()
    .where('adId', '=', adId)
    .where('userId', 'in', members)
    .execute();
  const rows = [];
  const toMail: number[] = [];
  for (const { id: wishId, userId, emailAlerts } of wishes) {
    // An ad that was gone when its turn came has not had its one alert yet.
    const earlier = known.filter(alert => alert.userId === userId && alert.reason !== 'gone');
    if (earlier.some(alert => alert.wishId === wishId)) continue;
    const state = emailAlerts ? stateBeside(earlier) : skipped('consent');
    if (!state) toMail.push(userId);
    known.push({ ...(state ?? QUEUED), userId, wishId });
    rows.push({ ...(state ?? QUEUED), userId, wishId, adId, at: now() });
  }
  if (rows.length === 0) return;
  // Deleted and not updated, so that a revived alert is the newest in the log.
  const revived = db
    .deleteFrom('alerts')
    .where('adId', '=', adId)
    .where('userId', 'in', members)
    .where('reason', '=', 'gone');
  await revived
    .where(
      'wishId',
      'in',
      rows.map(row => row.wishId),
    )
    .execute();
  await insertAll(db, 'alerts', rows);
  await queueJobs(
    context,
    alertMail,
    toMail.map(userId => ({ payload: { userId, adId }, sequence: `alerts ${userId}` })),
  );
}

/** A member gets one mail for an ad, so a second item shares what the first has. Null if a mail is needed. */
function stateBeside(earlier: Earlier[]): AlertState | null {
  const waiting = earlier.find(alert => alert.status === 'queued' || alert.awaitsDigest);
  if (waiting) return { status: waiting.status, reason: waiting.reason, awaitsDigest: waiting.awaitsDigest };
  const wasTold = earlier.some(
    ({ status, reason }) => status === 'sent' || (status === 'skipped' && reason === 'digest'),
  );
  return wasTold ? skipped('told') : null;
}
