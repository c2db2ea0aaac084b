import type { InferResult } from 'kysely';
import { TITLE, titleIn } from '#server/features/catalogue/games';
import { coverLink } from '#server/features/catalogue/pictures/slots';
import { photoLinks } from '#server/features/photos/store';
import { splitList, type Db } from '#server/infra/db/schema';
import { toAnswer } from '#src/utils/rules/ad/adTerms';
import type { Card, Listing } from '#src/utils/rules/ad/cardViews';
import { toEuros } from '#src/utils/rules/core/money';
import { kmBetween, toPoint, type Position } from '#src/utils/rules/place/distance';
import type { Translator } from '#src/utils/text/translator';
import { isReserved } from './offerSql';

export function selectCards(db: Db) {
  return db
    .selectFrom('ads')
    .innerJoin('games', 'games.id', 'ads.gameId')
    .select(['ads.id', 'ads.gameId', ...TITLE, 'coverUrl', 'covers', 'photoIds', 'platformId', 'edition', 'condition'])
    .select(['ads.region', 'ageRating'])
    .select(['priceMode', 'price', 'minOffer', 'exchangeMode', 'town', 'createdAt'])
    .select(isReserved.as('reserved'));
}

export type CardRow = InferResult<ReturnType<typeof selectCards>>[number];

export function toCard(t: Translator, row: CardRow): Omit<Card, 'distanceKm'> {
  const [firstPhoto] = splitList(row.photoIds);
  return {
    id: String(row.id),
    gameId: String(row.gameId),
    title: titleIn(t, row),
    coverUrl: coverLink(row.gameId, row, row.platformId),
    thumbnailUrl: firstPhoto ? photoLinks(firstPhoto).thumbnailUrl : null,
    platformId: row.platformId,
    edition: row.edition,
    condition: row.condition,
    region: row.region,
    ageRating: row.ageRating,
    priceMode: row.priceMode,
    price: toEuros(row.price),
    minOffer: toEuros(row.minOffer),
    exchangeMode: row.exchangeMode,
    town: row.town,
    reserved: Boolean(row.reserved),
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

export function toCardFrom(t: Translator, from: Position | null, row: CardRow & Position): Card {
  return { ...toCard(t, row), distanceKm: from && kmBetween(toPoint(from), toPoint(row)) };
}

export function selectListings(db: Db) {
  return selectCards(db)
    .select(['exchangeGameId', 'exchangePlatformId', 'topUpAmount', 'topUpPayer'])
    .select(['inPerson', 'codEnabled', 'deliveryCost', 'hasManual', 'updatedAt']);
}

export function toListing(t: Translator, row: InferResult<ReturnType<typeof selectListings>>[number]): Listing {
  return {
    ...toCard(t, row),
    distanceKm: null,
    hasManual: toAnswer(row.hasManual),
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
