import type { Context } from '#server/context';
import { readGame } from '#server/features/catalogue/games';
import { hasBlocked, holds } from '#server/features/members/blocks';
import { toStanding } from '#server/features/members/standing';
import { photoLinks } from '#server/features/photos/store';
import { placeById, toPlace } from '#server/features/places/lookup';
import { splitList, type Db, type Row } from '#server/infra/db/schema';
import { notFound } from '#server/infra/errors';
import type { Ad } from '#src/utils/rules/ad/adViews';
import type { Expiry } from '#src/utils/rules/ad/cardViews';
import { forPlatform } from '#src/utils/rules/game/pictureUrls';
import { statusAt } from '#src/utils/rules/offer/offerStates';
import { kmBetween, toPoint, type Position } from '#src/utils/rules/place/distance';
import { selectListings, toCardFrom, toListing } from './cards';
import { readDeal } from './deal';
import { holdsAnyOf, pendingOfferCount } from './offerSql';

interface Viewer {
  id: number;
  isSeller: boolean;
  /** They have made an offer on the ad, or been offered it. */
  isInAnOffer: boolean;
}

async function isVisible(db: Db, ad: Pick<Row<'ads'>, 'id' | 'status' | 'sellerId'>, viewer: Viewer): Promise<boolean> {
  if (ad.status === 'paused' && !viewer.isSeller)
    return (
      (viewer.isInAnOffer || (await hasAsked(db, ad.id, viewer.id))) &&
      !(await holds(db, hasBlocked(ad.sellerId, viewer.id)))
    );
  if (ad.status === 'hidden') return viewer.isSeller;
  return ad.status !== 'deleted';
}

async function hasAsked(db: Db, adId: number, buyerId: number): Promise<boolean> {
  const conversation = db.selectFrom('conversations').select('id').where('adId', '=', adId);
  return Boolean(await conversation.where('buyerId', '=', buyerId).executeTakeFirst());
}

/** An accepted one before a pending one. */
function openOffer<Found extends Pick<Row<'offers'>, 'status' | 'createdAt'>>(
  offers: Found[],
  now: number,
): Found | undefined {
  return offers.find(offer => offer.status === 'accepted') ?? offers.find(offer => statusAt(offer, now) === 'pending');
}

/** The offers between two members that hold this ad, or belong to its conversation. */
function offersAbout(db: Db, adId: number, [one, other]: number[]) {
  const from = (sellerId: number, buyerId: number) =>
    db
      .selectFrom('offers')
      .select(['id', 'buyerId', 'status', 'createdAt'])
      .where('sellerId', '=', sellerId)
      .where('buyerId', '=', buyerId)
      .where(offer => offer.or([holdsAnyOf([adId]), offer('offers.adId', '=', adId).and('completedAt', 'is', null)]));
  return from(one, other).unionAll(from(other, one)).execute();
}

async function kmFromHome(db: Db, memberId: number, ad: Position): Promise<number | null> {
  const homes = db.selectFrom('users').innerJoin('places', 'places.id', 'users.placeId').select(['lat', 'lng']);
  const home = memberId ? await homes.where('users.id', '=', memberId).executeTakeFirst() : undefined;
  return home ? kmBetween(toPoint(home), toPoint(ad)) : null;
}

export function toExpiry({ expiresAt, expiredAt }: Pick<Row<'ads'>, keyof Expiry>): Expiry {
  const text = (time: number | null): string | null => (time === null ? null : new Date(time).toISOString());
  return { expiresAt: text(expiresAt), expiredAt: text(expiredAt) };
}

export async function readAd(
  context: Context,
  id: number,
  viewerId: number,
  from: Position | null = null,
): Promise<Ad> {
  const { db, now, t } = context;
  const row = await selectListings(db)
    .select(['status', 'sellerId', 'ads.description', 'placeId', 'lat', 'lng'])
    .select(['expiresAt', 'expiredAt', 'hiddenReason', 'isHiddenWithSeller'])
    // Counted for the seller alone: a popular ad has many offers and many viewers.
    .select(ad => {
      const forSeller = ad.case().when('sellerId', '=', viewerId);
      return [
        forSeller.then(pendingOfferCount(now())).else(0).end().as('pendingOffers'),
        forSeller.then(pendingOfferCount(now(), 'buyer')).else(0).end().as('pendingSwaps'),
      ];
    })
    .where('ads.id', '=', id)
    .executeTakeFirst();
  const isSeller = row?.sellerId === viewerId;
  const offers = row && viewerId && !isSeller ? await offersAbout(db, id, [row.sellerId, viewerId]) : [];
  const myOffers = offers.filter(offer => offer.buyerId === viewerId);
  const offersToMe = offers.filter(offer => offer.buyerId !== viewerId);
  const isInAnOffer = myOffers.length + offersToMe.length > 0;
  if (!row || !(await isVisible(db, row, { id: viewerId, isSeller, isInAnOffer }))) throw notFound('ad');

  const seller = await db
    .selectFrom('users')
    .select(['displayName', 'deals', 'goodRatings', 'badRatings', hasBlocked(viewerId, row.sellerId).as('isBlocked')])
    .select(({ exists }) =>
      exists(
        db
          .selectFrom('ads')
          .select('ads.id')
          .where('sellerId', '=', row.sellerId)
          .where('status', '=', 'active')
          .where('ads.id', '!=', id),
      ).as('hasMore'),
    )
    .where('id', '=', row.sellerId)
    .executeTakeFirstOrThrow();
  const [mine, toMe] = [openOffer(myOffers, now()), openOffer(offersToMe, now())];
  const photos = splitList(row.photoIds);
  // The row may still name a game that was just joined to another.
  const game = await readGame(context, row.gameId);
  const exchangeGame = row.exchangeGameId ? await readGame(context, row.exchangeGameId) : null;
  return {
    ...toListing(t, row),
    ...toCardFrom(t, from, row),
    gameId: game.id,
    title: game.title,
    coverUrl: game.coverUrl && forPlatform(game.coverUrl, row.platformId),
    status: row.status,
    sellerId: String(row.sellerId),
    sellerName: seller.displayName ?? '',
    sellerStanding: toStanding(seller.deals, seller.goodRatings, seller.badRatings),
    sellerHasMore: Boolean(seller.hasMore),
    isSellerBlocked: Boolean(seller.isBlocked),
    game,
    exchangeGameId: exchangeGame?.id ?? null,
    exchangeGame,
    kmFromHome: await kmFromHome(db, viewerId, row),
    description: row.description,
    photos,
    gallery: photos.map(photoLinks),
    own:
      isSeller && row.placeId
        ? {
            place: toPlace(await placeById(db, row.placeId)),
            pendingOffers: row.pendingOffers,
            hiddenReason: row.hiddenReason,
            isHiddenWithSeller: row.isHiddenWithSeller === 1,
            pendingSwaps: row.pendingSwaps,
            deal: await readDeal(context, id),
            ...toExpiry(row),
          }
        : null,
    myOfferStatus: mine?.status ?? null,
    offeredToMeStatus: toMe?.status ?? null,
    myOfferId: mine ? String(mine.id) : null,
    offeredToMeId: toMe ? String(toMe.id) : null,
  };
}
