import type { InferResult } from 'kysely';
import { photoLinks } from '#server/features/photos/store';
import { type Db, splitList } from '#server/infra/db/schema';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { toEuros } from '#src/utils/rules/core/money';
import { kmBetween, type Position, toPoint } from '#src/utils/rules/place/distance';
import { isReserved } from './offerSql';

export function selectCards(db: Db) {
  return db
    .selectFrom('ads')
    .innerJoin('games', 'games.id', 'ads.gameId')
    .select(['ads.id', 'ads.gameId', 'title', 'coverUrl', 'photoIds', 'platformId', 'edition', 'condition'])
    .select(['priceMode', 'price', 'minOffer', 'exchangeMode', 'town', 'createdAt'])
    .select(isReserved.as('reserved'));
}

export type CardRow = InferResult<ReturnType<typeof selectCards>>[number];

export function toCard(row: CardRow): Omit<Card, 'distanceKm'> {
  const [firstPhoto] = splitList(row.photoIds);
  return {
    id: String(row.id),
    gameId: String(row.gameId),
    title: row.title,
    coverUrl: row.coverUrl,
    thumbnailUrl: firstPhoto ? photoLinks(firstPhoto).thumbnailUrl : null,
    platformId: row.platformId,
    edition: row.edition,
    condition: row.condition,
    priceMode: row.priceMode,
    price: toEuros(row.price),
    minOffer: toEuros(row.minOffer),
    exchangeMode: row.exchangeMode,
    town: row.town,
    reserved: Boolean(row.reserved),
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

export function toCardFrom(from: Position | null, row: CardRow & Position): Card {
  return { ...toCard(row), distanceKm: from && kmBetween(toPoint(from), toPoint(row)) };
}
