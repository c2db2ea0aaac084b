import type { Expression } from 'kysely';
import type { Context } from '#server/context';
import { selectCards, toCardFrom } from '#server/features/ads/cards';
import type { Db } from '#server/infra/db/schema';
import type { Card } from '#src/utils/rules/ad/cardViews';
import type { Position } from '#src/utils/rules/place/distance';

/** What a wish is compared with. The index `adsByGame` holds them all. */
export const WISHED_AD_FIELDS = [
  'sellerId',
  'gameId',
  'platformId',
  'condition',
  'region',
  'priceMode',
  'price',
  'minOffer',
  'codEnabled',
  'lat',
  'lng',
] as const;

/** The game, and the entries that listing its title on further platforms has made. A wish for one is for all. */
export function sameTitles(db: Db, gameId: number | Expression<number | null>) {
  return db
    .selectFrom('games as own')
    .innerJoin('games', 'games.titleKey', 'own.titleKey')
    .select('games.id')
    .where('own.id', '=', gameId)
    .where(row =>
      row.or([
        row('games.id', '=', row.ref('own.id')),
        row('own.titleKey', '!=', '').and(row('games.isProvisional', '=', 1).or('own.isProvisional', '=', 1)),
      ]),
    );
}

export async function homeOf(db: Db, userId: number): Promise<Position | null> {
  const home = await db
    .selectFrom('users')
    .innerJoin('places', 'places.id', 'users.placeId')
    .select(['lat', 'lng'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  return home ?? null;
}

/** By id, the cards of those of the ads that are active. */
export async function activeCards(
  { db, t }: Pick<Context, 'db' | 't'>,
  ids: number[],
  from: Position | null,
): Promise<Map<number, Card>> {
  const rows = await selectCards(db)
    .select(['lat', 'lng'])
    .where('ads.id', 'in', [0, ...ids])
    .where('status', '=', 'active')
    .execute();
  return new Map(rows.map(row => [row.id, toCardFrom(t, from, row)]));
}
