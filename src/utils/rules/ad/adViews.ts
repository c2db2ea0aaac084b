import * as z from 'zod';
import { gameSummaryView, gameView } from '#src/utils/rules/game/gameViews';
import { standingView } from '#src/utils/rules/member/memberViews';
import { OFFER_STATUSES } from '#src/utils/rules/offer/offerStates';
import { placeNameView } from '#src/utils/rules/place/placeViews';
import { AD_STATUSES } from './adStates';
import { PARTIES } from './adTerms';
import { expiryView, listingView, photoView } from './cardViews';

export const adCountView = z.object({ count: z.number() });
export type AdCount = z.output<typeof adCountView>;

/** The ad that was published with an idempotency key, if any. */
export const publicationView = z.object({ adId: z.string().nullable() });
export type Publication = z.output<typeof publicationView>;

const ownDealView = z.object({
  offerId: z.string(),
  conversationId: z.string(),
  /** Whoever gets this copy. */
  buyerName: z.string(),
  /** The owner's. They are the buyer if they offered this ad for another. */
  role: z.enum(PARTIES).default('seller'),
  /** The ad that this one is swapped with. */
  otherAdId: z.string().nullable().default(null),
  /** How many of the owner's copies the deal holds, this one included. */
  copies: z.number(),
});
export type OwnDeal = z.output<typeof ownDealView>;

export const adView = listingView.extend({
  status: z.enum(AD_STATUSES),
  sellerId: z.string(),
  sellerName: z.string(),
  sellerStanding: standingView,
  /** Another active ad. */
  sellerHasMore: z.boolean(),
  /** By the viewer. */
  isSellerBlocked: z.boolean().default(false),
  game: gameView,
  exchangeGame: gameSummaryView.nullable(),
  /** From the place in the viewer's profile. */
  kmFromHome: z.number().nullable(),
  description: z.string(),
  photos: z.array(z.string()),
  gallery: z.array(photoView),
  /** For the seller alone. */
  own: expiryView
    .extend({
      place: placeNameView,
      pendingOffers: z.number(),
      /** Why it was taken down. Null if it was not, or if no reason was stored. */
      hiddenReason: z.string().nullable().default(null),
      isHiddenWithSeller: z.boolean().default(false),
      /** The owner's pending offers of this ad for others. */
      pendingSwaps: z.number().default(0),
      deal: ownDealView.nullable(),
    })
    .nullable(),
  /** The state of the viewer's own open offer on this ad. */
  myOfferStatus: z.enum(OFFER_STATUSES).nullable(),
  /** The state of an open offer of this ad for one of the viewer's. */
  offeredToMeStatus: z.enum(OFFER_STATUSES).nullable().default(null),
  /** The ids of those two. */
  myOfferId: z.string().nullable(),
  offeredToMeId: z.string().nullable(),
});
export type Ad = z.output<typeof adView>;
