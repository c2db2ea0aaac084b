// What the sitemap lists. Each query reads an index from a given id on, so none grows with the marketplace.
import { sql } from 'kysely';
import type { Db } from '#server/infra/db/schema';
import { adPath, gamePath } from '#src/utils/rules/core/pagePaths';

export interface Entry {
  path: string;
  changedAt?: number;
}

export interface Section {
  /** The lowest id, from this one on, that has an entry. */
  firstFrom: (db: Db, id: number) => Promise<{ id: number } | undefined>;
  /** `to` is left out. */
  between: (db: Db, from: number, to: number) => Promise<Entry[]>;
}

// A literal, since the choice of a partial index cannot rest on a parameter.
const activeAds = (db: Db) => db.selectFrom('ads').where('ads.status', '=', sql.lit('active'));

// Rejected games are provisional too.
const confirmedGames = (db: Db) =>
  db.selectFrom('games').select('games.id').where('isProvisional', '=', 0).where('mergedInto', 'is', null);

const ads: Section = {
  firstFrom: (db, id) => activeAds(db).select('id').where('id', '>=', id).orderBy('id').limit(1).executeTakeFirst(),
  async between(db, from, to) {
    const inRange = activeAds(db).where('id', '>=', from).where('id', '<', to);
    const rows = await inRange.select(['id', 'updatedAt']).orderBy('id').execute();
    return rows.map(({ id, updatedAt }) => ({ path: adPath(String(id)), changedAt: updatedAt }));
  },
};

const games: Section = {
  firstFrom: (db, id) =>
    activeAds(db)
      .select('gameId as id')
      .where('gameId', '>=', id)
      .where(ad => ad(confirmedGames(db).where('games.id', '=', sql.ref<number>('ads.gameId')), 'is not', null))
      .orderBy('gameId')
      .limit(1)
      .executeTakeFirst(),
  async between(db, from, to) {
    // One probe for each game. PostgreSQL may turn an `exists` into a join that reads all of their ads.
    const anAd = activeAds(db).select('gameId').where('gameId', '=', sql.ref<number>('games.id')).limit(1);
    const rows = await confirmedGames(db)
      .where('games.id', '>=', from)
      .where('games.id', '<', to)
      .where(game => game(anAd, 'is not', null))
      .orderBy('games.id')
      .execute();
    return rows.map(({ id }) => ({ path: gamePath(String(id)) }));
  },
};

export const SECTIONS = { ads, games };
export type SectionName = keyof typeof SECTIONS;
