import { sql } from 'kysely';
import { kmBetween, toPoint } from '../../src/utils/rules/distance';
import { LIMITS } from '../../src/utils/rules/limits';
import type { AdQuery, GameQuery } from '../../src/utils/rules/searchInput';
import type { Card, GameSummary, Page } from '../../src/utils/rules/views';
import { selectCards, toCard } from '../ads/cards';
import { toGameSummary } from '../catalogue/games';
import type { Context } from '../context';
import { splitPage } from '../db/paging';
import { prepare } from '../db/prepare';
import { AdIndex, INDEXED_AD_FIELDS } from './AdIndex';
import { findAds } from './findAds';
import { GameIndex } from './GameIndex';

const ROWS_PER_READ = 1_000;

export interface Search {
  ads: (query: AdQuery) => Promise<Page<Card>>;
  games: (query: GameQuery) => Promise<Page<GameSummary>>;
}

/** Indexes in memory that read the database's newer revisions before every answer, so none is stale. */
export async function openSearch({ db, now }: Context): Promise<Search> {
  const ads = new AdIndex();
  const games = new GameIndex();
  const seen = { ads: 0, games: 0 };
  const newestOf = (table: 'ads' | 'games') =>
    db.selectFrom(table).select(row => row.fn.max<number | null>('revision').as('revision'));
  const readNewest = prepare(db, db.selectNoFrom([newestOf('ads').as('ads'), newestOf('games').as('games')]));
  const readCards = prepare(db, selectCards(db).where('ads.id', 'in', Array<number>(LIMITS.pageSize).fill(0)));

  async function catchUp(): Promise<void> {
    const [newest] = await readNewest();
    while (seen.games < (newest.games ?? 0)) {
      const rows = await db
        .selectFrom('games')
        .select([
          'id',
          'revision',
          'title',
          'platforms',
          'releaseYear',
          'coverUrl',
          game => game('description', '!=', '').as('isDescribed'),
        ])
        .where('revision', '>', seen.games)
        .orderBy('revision')
        .limit(ROWS_PER_READ)
        .execute();
      for (const row of rows)
        if (row.revision > seen.games) {
          games.put(toGameSummary(row), Boolean(row.isDescribed));
          seen.games = row.revision;
        }
    }
    while (seen.ads < (newest.ads ?? 0)) {
      const rows = await db
        .selectFrom('ads')
        .select(INDEXED_AD_FIELDS)
        .where('revision', '>', seen.ads)
        .orderBy('revision')
        .limit(ROWS_PER_READ)
        .execute();
      for (const row of rows)
        if (row.revision > seen.ads) {
          ads.put(row);
          seen.ads = row.revision;
        }
    }
  }

  await catchUp();
  ads.byPrice.inOrder();
  return {
    async games(query) {
      await catchUp();
      return games.search(query);
    },
    async ads(query) {
      await catchUp();
      const { items, nextCursor } = splitPage(findAds(ads, games, query, now()), entry => entry);
      const rows = new Map(
        (await readCards(Array.from({ length: LIMITS.pageSize }, (_, i) => items[i]?.id ?? 0))).map(row => [
          row.id,
          row,
        ]),
      );
      const viewer = query.position && toPoint(query.position);
      return {
        items: items.map(({ id }) => ({
          ...toCard(rows.get(id)!),
          distanceKm: viewer && kmBetween(viewer, ads.grid.points[ads.columns.spot[id]]),
        })),
        nextCursor,
      };
    },
  };
}
