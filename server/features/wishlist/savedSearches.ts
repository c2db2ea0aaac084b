import type { Context } from '#server/context';
import { currentGameId } from '#server/features/catalogue/games';
import { blockedIdsReader } from '#server/features/members/blocks';
import { readProfile } from '#server/features/members/profile';
import type { IndexedAd } from '#server/features/search/adKeys';
import type { SearchEngine } from '#server/features/search/engine';
import { keysOfSearch, OneAd, type KeptReading } from '#server/features/search/OneAd';
import { countFound } from '#server/features/search/searchAds';
import type { Reading } from '#server/features/search/typed/reading';
import { insertAll } from '#server/infra/db/bulk';
import type { Db, Row } from '#server/infra/db/schema';
import { inTransaction } from '#server/infra/db/transaction';
import { conflict, notFound } from '#server/infra/errors';
import { LIMITS } from '#src/utils/rules/core/limits';
import { FARTHEST_KM } from '#src/utils/rules/place/distance';
import { isSameSearch, queryOf, type SavedSearch, type SearchTerms } from '#src/utils/rules/search/savedSearch';
import type { AdQuery } from '#src/utils/rules/search/searchInput';
import { phrase } from '#src/utils/text/phrase';

const KM_PER_DEGREE = 110;

type SearchRow = Row<'searches'>;

export function searchesOf({ db }: Context, userId: number): Promise<SearchRow[]> {
  return db.selectFrom('searches').selectAll().where('userId', '=', userId).orderBy('id', 'desc').execute();
}

const termsIn = (row: Pick<SearchRow, 'terms'>): SearchTerms => JSON.parse(row.terms) as SearchTerms;

async function queryIn(db: Db, row: Pick<SearchRow, 'terms'>): Promise<AdQuery> {
  const query = queryOf(termsIn(row));
  return { ...query, gameId: query.gameId && (await currentGameId(db, query.gameId)) };
}

export async function findsAd(
  { db, now }: Context,
  row: Pick<SearchRow, 'terms' | 'reading'>,
  ad: OneAd,
): Promise<boolean> {
  return ad.isFoundBy(await queryIn(db, row), JSON.parse(row.reading ?? 'null') as KeptReading | null, now());
}

export async function oneAd(db: Db, ad: IndexedAd): Promise<OneAd> {
  const game = db.selectFrom('games').select(['title', 'otherNames', 'releaseYear']).where('id', '=', ad.gameId);
  return new OneAd(ad, await game.executeTakeFirstOrThrow());
}

export async function toSavedSearches(
  context: Context,
  engine: SearchEngine,
  userId: number,
  rows: SearchRow[],
): Promise<SavedSearch[]> {
  const { db, now, pause } = context;
  const notSellers = [userId, ...(await blockedIdsReader(db)(userId))];
  const items: SavedSearch[] = [];
  await engine.freshen('ads');
  for (const row of rows) {
    const query = { ...(await queryIn(db, row)), notSellers, postedAfter: row.seenAt };
    const { count } = await countFound(engine, query, now());
    const [seenAt, createdAt] = [row.seenAt, row.createdAt].map(time => new Date(time).toISOString());
    items.push({ ...termsIn(row), id: String(row.id), newCount: count, seenAt, createdAt });
    await pause();
  }
  return items;
}

export async function readingOf(engine: SearchEngine, text: string, now: number): Promise<Reading | null> {
  await engine.freshen('ads');
  return (await engine.inTurn(() => engine.adsAbout(text, now).meaning())).reading ?? null;
}

/** A search that is saved already is given back as it is. */
export function saveSearch(
  outer: Context,
  userId: number,
  terms: SearchTerms,
  reading: Reading | null,
): Promise<SearchRow> {
  return inTransaction(outer, async context => {
    const { db, now } = context;
    await readProfile(context, userId);
    const others = await searchesOf(context, userId);
    const same = others.find(other => isSameSearch(termsIn(other), terms));
    if (same) return same;
    if (others.length >= LIMITS.savedSearches)
      throw conflict(phrase('refusal.searchesFull', { max: LIMITS.savedSearches }));

    const kept: KeptReading | null = reading && {
      meanings: reading.meanings,
      needed: reading.needed,
      aboutTitle: reading.aboutTitle,
      platforms: reading.platforms,
    };
    const row = await db
      .insertInto('searches')
      .values({
        userId,
        terms: JSON.stringify(terms),
        reading: kept && JSON.stringify(kept),
        seenAt: now(),
        createdAt: now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    const [lat, reach] = [terms.lat ?? 0, ((terms.maxKm ?? FARTHEST_KM) + 1) / KM_PER_DEGREE];
    const keys = keysOfSearch(queryOf(terms), reading);
    await insertAll(
      db,
      'searchKeys',
      keys.map(key => ({ searchId: row.id, key, south: lat - reach, north: lat + reach })),
    );
    return row;
  });
}

export function markSearchSeen(outer: Context, userId: number, id: number): Promise<void> {
  return inTransaction(outer, async ({ db, now }) => {
    const update = db.updateTable('searches').set({ seenAt: now() }).where('id', '=', id).where('userId', '=', userId);
    if ((await update.executeTakeFirst()).numUpdatedRows === 0n) throw notFound('search');
  });
}

export function removeSearch(outer: Context, userId: number, id: number): Promise<void> {
  return inTransaction(outer, async ({ db }) => {
    const deletion = db.deleteFrom('searches').where('id', '=', id).where('userId', '=', userId);
    if ((await deletion.executeTakeFirst()).numDeletedRows === 0n) throw notFound('search');
  });
}
