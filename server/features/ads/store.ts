import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '#server/context';
import type { Row, Tables } from '#server/infra/db/schema';
import { notFound, Refusal } from '#server/infra/errors';
import { AD_STATUSES, isOpen } from '#src/utils/rules/ad/adStates';
import type { AdCount } from '#src/utils/rules/ad/adViews';

export async function findAd({ db }: Context, id: number): Promise<Row<'ads'>> {
  const ad = await db
    .selectFrom('ads')
    .selectAll()
    .where('id', '=', id)
    .where('status', '!=', 'deleted')
    .executeTakeFirst();
  if (!ad) throw notFound('ad');
  return ad;
}

export async function findOwnAd(context: Context, id: number, memberId: number): Promise<Row<'ads'>> {
  const ad = await findAd(context, id);
  if (ad.sellerId !== memberId) throw new Refusal(403, 'refusal.notYourAd');
  return ad;
}

/** The id of the ad that was published with this key. A deleted ad has none. */
export async function findPublished({ db }: Context, sellerId: number, idempotencyKey: string): Promise<number | null> {
  const ad = await db
    .selectFrom('ads')
    .select('id')
    .where('sellerId', '=', sellerId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  return ad?.id ?? null;
}

export function openAdsAt({ db }: Context, sellerId: number, placeId: number) {
  return db
    .selectFrom('ads')
    .where('sellerId', '=', sellerId)
    .where('status', 'in', AD_STATUSES.filter(isOpen))
    .where('placeId', '=', placeId);
}

export function expiredAdsOf({ db }: Context, sellerId: number) {
  return db.selectFrom('ads').where('sellerId', '=', sellerId).where('expiredAt', 'is not', null);
}

export async function countAds(ads: SelectQueryBuilder<Tables, 'ads', object>): Promise<number> {
  return (await ads.select(ad => ad.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
}

export async function countAdsAt(context: Context, sellerId: number, placeId: number): Promise<AdCount> {
  return { count: await countAds(openAdsAt(context, sellerId, placeId)) };
}
