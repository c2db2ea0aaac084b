import type { SelectQueryBuilder, Updateable } from 'kysely';
import type { Context } from '#server/context';
import { newRevision } from '#server/infra/db/revisions';
import type { Row, Tables } from '#server/infra/db/schema';
import { notFound, Refusal } from '#server/infra/errors';
import { AD_STATUSES, isOpen } from '#src/utils/rules/ad/adStates';
import type { AdCount } from '#src/utils/rules/ad/adViews';
import { LIMITS } from '#src/utils/rules/core/limits';

/** An ad is changed by statements of its own, so a step of a large change takes fewer of them than of other rows. */
export const ADS_PER_STEP = 20;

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
  if (ad.sellerId !== memberId) throw new Refusal(403, 'Only its seller can change an ad');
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

/** The one way to change an ad, since search notices a change only by its revision. */
export async function updateAd({ db }: Context, id: number, changes: Updateable<Tables['ads']> = {}): Promise<void> {
  await db
    .updateTable('ads')
    .set({ ...changes, revision: newRevision('ads') })
    .where('id', '=', id)
    .execute();
}

/** `updatedAt` is also the ad's version, so no two edits share one. */
export function nextVersion({ now }: Context, ad: Pick<Row<'ads'>, 'updatedAt'>): number {
  return Math.max(now(), ad.updatedAt + 1);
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

export const TOO_MANY_COPIES = `You can have ${LIMITS.activeAdsForOneGame} active ads for one game. Pause or delete one first`;

/** Whether the seller can have one more active ad for the game. */
export async function hasRoomFor({ db }: Context, ad: Pick<Row<'ads'>, 'sellerId' | 'gameId'>): Promise<boolean> {
  const copies = db.selectFrom('ads').where('sellerId', '=', ad.sellerId).where('gameId', '=', ad.gameId);
  return (await countAds(copies.where('status', '=', 'active'))) < LIMITS.activeAdsForOneGame;
}

export async function countAdsAt(context: Context, sellerId: number, placeId: number): Promise<AdCount> {
  return { count: await countAds(openAdsAt(context, sellerId, placeId)) };
}
