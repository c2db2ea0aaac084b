import type { InferResult } from 'kysely';
import { TITLE, titleIn } from '#server/features/catalogue/games';
import { coverLink } from '#server/features/catalogue/pictures/slots';
import { insertAll } from '#server/infra/db/bulk';
import type { Db, Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { toAnswer } from '#src/utils/rules/ad/adTerms';
import { toEuros } from '#src/utils/rules/core/money';
import type { OfferItem } from '#src/utils/rules/offer/offerViews';
import type { Translator } from '#src/utils/text/translator';

// The copies in offers, and the reservations that a deal makes of them.

function selectItems(db: Db) {
  return db
    .selectFrom('offerItems as item')
    .innerJoin('games', 'games.id', 'item.gameId')
    .leftJoin('ads', 'ads.id', 'item.adId')
    .leftJoin('reservations', 'reservations.adId', 'item.adId')
    .selectAll('item')
    .select([
      ...TITLE,
      'coverUrl',
      'covers',
      'isProvisional',
      'ads.status',
      'ads.soldAt',
      'ads.ageRating',
      'reservations.offerId as heldBy',
    ]);
}

export type ItemRow = InferResult<ReturnType<typeof selectItems>>[number];
export type NewItem = Omit<Row<'offerItems'>, 'id' | 'offerId' | 'countedAt'>;

export function readItems(db: Db, offerIds: number[]): Promise<ItemRow[]> {
  return selectItems(db).where('item.offerId', 'in', offerIds).orderBy('item.id').execute();
}

export function toItem(t: Translator, row: ItemRow): OfferItem {
  const { owner, platformId, condition, edition, region, ageRating, status } = row;
  return {
    ...{ owner, platformId, condition, edition, region, ageRating },
    hasManual: toAnswer(row.hasManual),
    title: titleIn(t, row),
    coverUrl: coverLink(row.gameId, row, platformId),
    adId: row.adId?.toString() ?? null,
    gameId: String(row.gameId),
    price: toEuros(row.price),
    deliveryCost: toEuros(row.deliveryCost),
    ad: status && { status, reserved: row.heldBy !== null, sold: row.soldAt !== null },
  };
}

export function addItems({ db }: Transaction, offerId: number, items: NewItem[]): Promise<void> {
  const rows = items.map(
    ({ owner, adId, gameId, platformId, condition, edition, region, hasManual, price, deliveryCost }) => ({
      ...{ offerId, owner, adId, gameId, platformId, condition, edition, region, hasManual, price, deliveryCost },
    }),
  );
  return insertAll(db, 'offerItems', rows);
}

/** Returns the ads' ids. */
export async function reserve({ db }: Transaction, offerIds: number[]): Promise<number[]> {
  const listed = db
    .selectFrom('offerItems')
    .select(['adId', 'offerId'])
    .where('offerId', 'in', offerIds)
    .where('adId', 'is not', null);
  const held = await db
    .insertInto('reservations')
    .columns(['adId', 'offerId'])
    .expression(listed)
    .returning('adId')
    .execute();
  return held.map(row => row.adId);
}

export async function release({ db }: Transaction, offerIds: number[]): Promise<number[]> {
  const freed = await db.deleteFrom('reservations').where('offerId', 'in', offerIds).returning('adId').execute();
  return freed.map(row => row.adId);
}
