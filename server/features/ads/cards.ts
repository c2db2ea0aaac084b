import type { Listing } from '#src/utils/rules/ad/cardViews';
import type { InferResult } from 'kysely';
import { photoLinks } from '#server/features/photos/store';
import { splitList, type Db } from '#server/infra/db/schema';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { toEuros } from '#src/utils/rules/core/money';
import { kmBetween, toPoint, type Position } from '#src/utils/rules/place/distance';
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

export function selectListings(db: Db) {
  return selectCards(db)
    .select(['exchangeGameId', 'exchangePlatformId', 'topUpAmount', 'topUpPayer'])
    .select(['inPerson', 'codEnabled', 'deliveryCost', 'updatedAt']);
}

export function toListing(row: InferResult<ReturnType<typeof selectListings>>[number]): Listing {
  return {
    ...toCard(row),
    distanceKm: null,
    exchangeGameId: row.exchangeGameId?.toString() ?? null,
    exchangePlatformId: row.exchangePlatformId,
    topUpAmount: toEuros(row.topUpAmount),
    topUpPayer: row.topUpPayer,
    inPerson: Boolean(row.inPerson),
    codEnabled: Boolean(row.codEnabled),
    deliveryCost: toEuros(row.deliveryCost),
    updatedAt: new Date(row.updatedAt).toISOString(),
  };
}
