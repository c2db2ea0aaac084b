import { isDeepStrictEqual } from 'node:util';
import type { Expression } from 'kysely';
import { areOneGame } from '#server/features/catalogue/games';
import { blockedEitherWay } from '#server/features/members/blocks';
import { notify } from '#server/features/notifications/notify';
import { insertAll } from '#server/infra/db/bulk';
import type { Db, Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { allRows, stagesForEach, type Stage } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import { alertMail } from './alertMail';
import { skipped, type AlertState } from './dueAlerts';
import { WISHED_AD_FIELDS, wishedAd } from './wishedAds';
import { matchesWish, type WishedAd } from './wishMatch';

interface Matching {
  adId: number;
  /** The ad before its change, if it was active. What it matched then is no news. */
  before: WishedAd | null;
  /** Items that were added after the change show the ad on the wishlist instead. */
  lastWishId: number;
}

type Earlier = AlertState & Pick<Row<'alerts'>, 'userId' | 'wishId'>;

const QUEUED: AlertState = { status: 'queued', reason: null, awaitsDigest: 0 };

/** Queues the alerts for the items that an ad matches now and did not before. */
export async function alertWishers(context: Transaction, ad: Row<'ads'>, former: Row<'ads'> | null): Promise<void> {
  const { db } = context;
  if (ad.status !== 'active') return;
  const before = former?.status === 'active' ? wishedAd(former) : null;
  // A join of two games has its own alerts, from `alertAcross`.
  if (before && (await areOneGame(db, before.gameId, ad.gameId, ad.platformId))) before.gameId = ad.gameId;
  if (isDeepStrictEqual(wishedAd(ad), before)) return;
  const { lastWishId } = await db
    .selectFrom('wishes')
    .select(wish => wish.fn.max<number | null>('id').as('lastWishId'))
    .where('gameId', '=', ad.gameId)
    .executeTakeFirstOrThrow();
  if (lastWishId) await queueJobs(context, matchAd, [{ payload: { adId: ad.id, before, lastWishId } }]);
}

function activeAd(db: Db, id: number) {
  return db.selectFrom('ads').where('ads.id', '=', id).where('status', '=', 'active');
}

type GameId = number | Expression<number | null>;

/** It reads the ad as it is now. A later change has a job of its own, so stopping at an inactive ad misses nothing. */
function matchWishes({ adId, before, lastWishId }: Matching, wishedGame: (db: Db) => GameId): Stage {
  return allRows({
    rows: ({ db }) =>
      db
        .selectFrom('wishes')
        .innerJoin('users', 'users.id', 'wishes.userId')
        .leftJoin('places', 'places.id', 'users.placeId')
        .selectAll('wishes')
        .select(['email', 'emailAlerts', 'lat', 'lng'])
        .select(({ ref }) =>
          blockedEitherWay(activeAd(db, adId).select('sellerId').$asScalar(), ref('wishes.userId')).as('isBlocked'),
        )
        .where('wishes.gameId', '=', wishedGame(db))
        .where('wishes.id', '<=', lastWishId),
    order: 'wishes.id',
    async act(context, wishes) {
      const ad = await activeAd(context.db, adId).select(WISHED_AD_FIELDS).executeTakeFirst();
      const matched = wishes.filter(({ lat, lng, ...row }) => {
        if (!ad || !row.email || !row.alertsOn || row.isBlocked) return false;
        const [wish, home] = [{ ...row, gameId: ad.gameId }, lat === null || lng === null ? null : { lat, lng }];
        return matchesWish(ad, wish, home) && !(before && matchesWish(before, wish, home));
      });
      if (matched.length > 0) await logMatches(context, adId, matched);
    },
  });
}

export const matchAd = steppedJob<Matching>('match an ad with wishlists', work => [
  matchWishes(work, db => activeAd(db, work.adId).select('ads.gameId').$asScalar()),
]);

/** When two entries become one game, the ads of each are new to those who want the other. */
export function alertAcross(listedGame: (db: Db) => GameId, wishedGame: (db: Db) => GameId): Stage {
  return stagesForEach({
    rows: ({ db }) =>
      db
        .selectFrom('ads')
        .select('id')
        .where('gameId', '=', listedGame(db))
        .where('status', '=', 'active')
        .where(({ exists }) => exists(db.selectFrom('wishes').select('id').where('gameId', '=', wishedGame(db)))),
    order: 'ads.id',
    stages: ({ id }) => [matchWishes({ adId: id, before: null, lastWishId: Number.MAX_SAFE_INTEGER }, wishedGame)],
  });
}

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
  const toTell: number[] = [];
  for (const { id: wishId, userId, emailAlerts } of wishes) {
    // An ad that was gone when its turn came has not had its one alert yet.
    const earlier = known.filter(alert => alert.userId === userId && alert.reason !== 'gone');
    if (earlier.some(alert => alert.wishId === wishId)) continue;
    const state = emailAlerts ? stateBeside(earlier) : skipped('consent');
    if (!state) toMail.push(userId);
    if (earlier.length === 0) toTell.push(userId);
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
  await notify(
    context,
    toTell.map(memberId => ({ memberId, kind: 'alert', adId, isMine: 0, isSeen: 0 })),
  );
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
