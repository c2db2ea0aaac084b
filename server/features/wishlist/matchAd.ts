import { isDeepStrictEqual } from 'node:util';
import { expressionBuilder, type Expression } from 'kysely';
import { findDeal } from '#server/features/ads/deal';
import { isReserved } from '#server/features/ads/offerSql';
import { areOneGame } from '#server/features/catalogue/games';
import { blockedEitherWay } from '#server/features/members/blocks';
import { INDEXED_AD_FIELDS, type IndexedAd } from '#server/features/search/adKeys';
import type { Db, Row, Tables } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { allRows, idsOf, oneStep, ROWS_PER_STEP, stagesForEach, type Stage } from '#server/infra/jobs/stages';
import { steppedJob, type SteppedJob } from '#server/infra/jobs/steps';
import { listedPrice } from '#src/utils/rules/ad/adTerms';
import { MINUTE } from '#src/utils/rules/core/time';
import { logAlerts, type Match } from './logAlerts';
import { findsAd, oneAd } from './savedSearches';
import { sameTitles, WISHED_AD_FIELDS } from './wishedAds';
import { matchesWish } from './wishMatch';

type Ad = Row<'ads'>;

interface Matching {
  adId: number;
  /** The ad before its change, if it was active. What it matched then is no news. */
  before: IndexedAd | null;
  /** `before` has no edition, since a member's own words must not outlast their account in a job. */
  hadSameEdition?: boolean;
  /** Items that were added after the change show the ad on the wishlist instead. */
  lastWishId: number;
  /** A job of 0.2.0 lacks it, and has only those fields in `before` that a wish is compared with. */
  lastSearchId?: number;
}

/** How often a reserved ad is looked at again. */
const UNTIL_FREE_MS = 5 * MINUTE;

function indexed(ad: Ad): IndexedAd {
  return { ...(Object.fromEntries(INDEXED_AD_FIELDS.map(name => [name, ad[name]])) as IndexedAd), revision: 0 };
}

/** Queues the alerts that a change to an ad may bring. It costs the same however many there will be. */
export async function alertWishers(context: Transaction, ad: Ad, former: Ad | null): Promise<void> {
  const { db } = context;
  if (ad.status !== 'active' && (ad.status !== 'sold' || former?.status === 'sold')) return;
  const before = former?.status === 'active' ? indexed(former) : null;
  // A join of two games has its own alerts, from `alertAcross`.
  if (before && (await areOneGame(db, before.gameId, ad.gameId, ad.platformId))) before.gameId = ad.gameId;
  if (isDeepStrictEqual(indexed(ad), before)) return;

  const lastId = (table: 'wishes' | 'searches') =>
    db.selectFrom(table).select(row => row.fn.max<number | null>('id').as('id'));
  const { lastWishId, lastSearchId, isWished, isWatched } = await db
    .selectNoFrom(({ exists }) => [
      lastId('wishes').as('lastWishId'),
      lastId('searches').as('lastSearchId'),
      exists(db.selectFrom('wishes').select('id').where('gameId', 'in', sameTitles(db, ad.gameId))).as('isWished'),
      exists(db.selectFrom('watches').select('id').where('adId', '=', ad.id)).as('isWatched'),
    ])
    .executeTakeFirstOrThrow();
  if (!isWished && !isWatched && !lastSearchId) return;
  const payload = {
    adId: ad.id,
    before: before && { ...before, edition: null },
    hadSameEdition: before?.edition === ad.edition,
    lastWishId: lastWishId ?? 0,
    lastSearchId: lastSearchId ?? 0,
  };
  await queueJobs(context, matchAd, [{ payload }]);
}

function activeAd(db: Db, id: number) {
  return db.selectFrom('ads').where('ads.id', '=', id).where('status', '=', 'active');
}

/** For a query that has the items' owners as `users`. */
function mayHearOf(db: Db, adId: number) {
  const { and, eb, not, ref } = expressionBuilder<Tables, 'users'>();
  const seller = db.selectFrom('ads').select('sellerId').where('ads.id', '=', adId).$asScalar();
  return and([
    eb('email', 'is not', null),
    eb('users.id', '!=', seller),
    not(blockedEitherWay(seller, ref('users.id'))),
  ]);
}

type GameId = number | Expression<number | null>;

// Each stage reads the ad as it is now. A later change has a job of its own, so stopping at an inactive ad misses nothing.

function matchWishes({ adId, before, lastWishId }: Matching, wishedGame: (db: Db) => GameId): Stage {
  return allRows({
    rows: ({ db }) =>
      db
        .selectFrom('wishes')
        .innerJoin('users', 'users.id', 'wishes.userId')
        .leftJoin('places', 'places.id', 'users.placeId')
        .selectAll('wishes')
        .select(['emailAlerts', 'lat', 'lng', mayHearOf(db, adId).as('mayHear')])
        .where('wishes.gameId', '=', wishedGame(db))
        .where('wishes.id', '<=', lastWishId),
    order: 'wishes.id',
    async act(context, wishes) {
      const ad = await activeAd(context.db, adId)
        .select(['id', ...WISHED_AD_FIELDS])
        .executeTakeFirst();
      if (!ad) return;
      const matched = wishes.filter(({ lat, lng, ...row }) => {
        if (!row.alertsOn || !row.mayHear) return false;
        const [wish, home] = [{ ...row, gameId: ad.gameId }, lat === null || lng === null ? null : { lat, lng }];
        return matchesWish(ad, wish, home) && !(before && matchesWish(before, wish, home));
      });
      await logAlerts(context, ad, matched.map(matchOf('wish')));
    },
  });
}

function matchSearches({ adId, before, hadSameEdition, lastSearchId = 0 }: Matching): Stage {
  let lastId = 0;
  return async context => {
    const { db } = context;
    const row = lastSearchId && (await activeAd(db, adId).select(INDEXED_AD_FIELDS).executeTakeFirst());
    if (!row) return false;
    const [ad, former] = [
      await oneAd(db, row),
      before && (await oneAd(db, { ...before, edition: hadSameEdition ? row.edition : null })),
    ];
    const keyed = db
      .selectFrom('searchKeys')
      .select('searchId')
      .distinct()
      .where('key', 'in', ad.keys())
      .where(key => key.between('searchId', lastId + 1, lastSearchId))
      .where('south', '<=', row.lat)
      .where('north', '>=', row.lat)
      .orderBy('searchId')
      .limit(ROWS_PER_STEP);
    const searches = await db
      .selectFrom('searches')
      .innerJoin('users', 'users.id', 'searches.userId')
      .select(['searches.id', 'userId', 'terms', 'reading', 'emailAlerts', mayHearOf(db, adId).as('mayHear')])
      .where('searches.id', 'in', keyed)
      .orderBy('searches.id')
      .execute();
    const matched = [];
    for (const search of searches)
      if (
        search.mayHear &&
        (await findsAd(context, search, ad)) &&
        !(former && (await findsAd(context, search, former)))
      )
        matched.push(search);
    await logAlerts(context, row, matched.map(matchOf('search')));
    lastId = searches.at(-1)?.id ?? lastId;
    return searches.length === ROWS_PER_STEP;
  };
}

function tellWatchers({ adId }: Matching): Stage {
  return allRows({
    rows: ({ db }) =>
      db
        .selectFrom('watches')
        .innerJoin('users', 'users.id', 'watches.userId')
        .select(['watches.id', 'userId', 'price', 'emailAlerts'])
        .where('adId', '=', adId)
        .where(mayHearOf(db, adId)),
    order: 'watches.id',
    async act(context, watches) {
      const { db } = context;
      const ad = await db.selectFrom('ads').selectAll().where('id', '=', adId).executeTakeFirstOrThrow();
      if (ad.status === 'sold') {
        // The deal tells whoever gets it.
        const deal = await findDeal(db, adId);
        const others = watches.filter(({ userId }) => userId !== deal?.buyerId && userId !== deal?.sellerId);
        return logAlerts(context, ad, others.map(matchOf('sold')));
      }
      const price = ad.status === 'active' ? listedPrice(ad) : null;
      const behind = watches.filter(watch => price !== null && price < (watch.price ?? Infinity));
      if (behind.length === 0) return;
      await db.updateTable('watches').set({ price }).where('id', 'in', idsOf(behind)).execute();
      await logAlerts(context, ad, behind.filter(watch => watch.price !== null).map(matchOf('cheaper')));
    },
  });
}

function matchOf(about: Match['about']): (item: Pick<Match, 'userId' | 'emailAlerts'> & { id: number }) => Match {
  return ({ id, userId, emailAlerts }) => ({ about, itemId: id, userId, emailAlerts });
}

export const matchAd: SteppedJob<Matching> = steppedJob<Matching>(
  'match an ad with wishlists',
  work => {
    const listedGame = (db: Db) => activeAd(db, work.adId).select('ads.gameId').$asScalar();
    const namesakes = stagesForEach({
      rows: ({ db }) => sameTitles(db, listedGame(db)).where('games.id', '!=', listedGame(db)),
      order: 'games.id',
      stages: ({ id }) => [matchWishes(work, () => id)],
    });
    return [matchWishes(work, listedGame), namesakes, matchSearches(work), tellWatchers(work)];
  },
  {
    // Nobody is called to an ad that they cannot have.
    async isWanted(context, work) {
      const reserved = await activeAd(context.db, work.adId).select('id').where(isReserved).executeTakeFirst();
      if (reserved) await tryAgainWhenFree(context, work);
      return !reserved;
    },
  },
);

function tryAgainWhenFree(context: Transaction, work: Matching): Promise<unknown> {
  return queueJobs(context, matchAd, [{ payload: work, delayMs: UNTIL_FREE_MS }]);
}

/** When two entries become one game, the ads of each are new to those who want the other. */
export function alertAcross(listedGame: (db: Db) => GameId, wishedGame: (db: Db) => GameId): Stage {
  return stagesForEach({
    rows: ({ db }) =>
      db
        .selectFrom('ads')
        .select(['id', isReserved.as('isReserved')])
        .where('gameId', '=', listedGame(db))
        .where('status', '=', 'active')
        .where(({ exists }) => exists(db.selectFrom('wishes').select('id').where('gameId', '=', wishedGame(db)))),
    order: 'ads.id',
    stages: ad => {
      const work = { adId: ad.id, before: null, lastWishId: Number.MAX_SAFE_INTEGER };
      return [ad.isReserved ? oneStep(context => tryAgainWhenFree(context, work)) : matchWishes(work, wishedGame)];
    },
  });
}
