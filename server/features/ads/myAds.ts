import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '#server/context';
import { hasInAName, indexNewNames } from '#server/features/catalogue/gamesNamed';
import { titleKey } from '#server/features/catalogue/record';
import { byId, PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import type { Tables } from '#server/infra/db/schema';
import { wordsOf } from '#server/infra/text/words';
import type { AdStatus, MyAdTab } from '#src/utils/rules/ad/adStates';
import type { MyAds } from '#src/utils/rules/ad/cardViews';
import type { Cursor } from '#src/utils/rules/core/paging';
import { platformsCalled } from '#src/utils/rules/game/platformNames';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { selectCards, toCard } from './cards';
import { pendingOfferCount } from './offerSql';
import { toExpiry } from './read';
import { countAds, expiredAdsOf } from './store';

const MOST_WORDS = 8;

export interface MyAdsQuery {
  status: MyAdTab;
  q: string;
  cursor?: Cursor;
}

/** The word is part of one of the game's names, or names the ad's platform. */
function hasWord(word: string): Expression<SqlBool> {
  const row = expressionBuilder<Tables, 'ads' | 'games'>();
  // Behind another word, so that a numeral is read as one.
  const keyPart = titleKey(`x ${word}`).slice(1);
  return row.or([
    hasInAName(keyPart),
    ...(platformsCalled(word) ?? []).map(platformId => row('ads.platformId', '=', platformId)),
  ]);
}

export async function listMyAds(
  context: Context,
  sellerId: number,
  { status: tab, q, cursor }: MyAdsQuery,
): Promise<MyAds> {
  const { db, now, t } = context;
  const words = wordsOf(q)
    .filter(word => word !== 'the')
    .slice(0, MOST_WORDS);
  if (words.length > 0) await indexNewNames(context);
  const wishes = db
    .selectFrom('wishCounts')
    .select(row => row.fn.sum<number | null>('wishes').as('wishes'))
    .where('wishCounts.gameId', '=', sql.ref<number>('ads.gameId'))
    .where('wishCounts.platformId', 'in', [sql.ref<PlatformId>('ads.platformId'), sql.lit('' as const)]);
  const watches = db
    .selectFrom('watches')
    .select(row => row.fn.countAll<number>().as('watchers'))
    .where('watches.adId', '=', sql.ref<number>('ads.id'));
  const newestWith = (status: AdStatus) =>
    selectCards(db)
      .select(['status', 'expiresAt', 'expiredAt', pendingOfferCount(now()).as('pendingOffers'), wishes.as('wishes')])
      .select(watches.as('watchers'))
      .where('sellerId', '=', sellerId)
      .where('status', '=', status)
      .where(row => row.and(words.map(word => hasWord(word))))
      .where('ads.id', '<', cursor?.id ?? Number.MAX_SAFE_INTEGER)
      .orderBy('ads.id', 'desc')
      .limit(PAGE_PROBE)
      .execute();
  // A hidden ad shows among the paused ones, so that its owner learns what became of it.
  const rows = [...(await newestWith(tab)), ...(tab === 'paused' ? await newestWith('hidden') : [])].sort(
    (a, b) => b.id - a.id,
  );
  const { items, nextCursor } = splitPage(rows, byId);
  return {
    items: items.map(row => ({
      ...toCard(t, row),
      distanceKm: null,
      status: row.status,
      pendingOffers: row.pendingOffers,
      wantedBy: Number(row.wishes),
      watchers: Number(row.watchers),
      ...toExpiry(row),
    })),
    nextCursor,
    expiredCount: await countAds(expiredAdsOf(context, sellerId)),
  };
}
