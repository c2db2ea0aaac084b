import * as z from 'zod';
import { AGE_RATINGS } from '#src/utils/rules/game/ageRatings';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { AD_STATUSES } from './adStates';
import { CONDITION_IDS, EXCHANGE_MODES, PARTIES, PRICE_MODES } from './adTerms';
import { REGIONS } from './copyFacts';

export const photoView = z.object({ id: z.string(), url: z.string(), thumbnailUrl: z.string() });
export type Photo = z.output<typeof photoView>;

export const cardView = z.object({
  id: z.string(),
  gameId: z.string(),
  title: z.string(),
  coverUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  platformId: z.enum(PLATFORM_IDS),
  edition: z.string().nullable(),
  condition: z.enum(CONDITION_IDS),
  // Devices keep cards from before these two.
  region: z.enum(REGIONS).nullable().default(null),
  ageRating: z.enum(AGE_RATINGS).nullable().default(null),
  priceMode: z.enum(PRICE_MODES),
  price: z.number().nullable(),
  minOffer: z.number().nullable(),
  exchangeMode: z.enum(EXCHANGE_MODES),
  town: z.string(),
  distanceKm: z.number().nullable(),
  reserved: z.boolean(),
  createdAt: z.string(),
});
export type Card = z.output<typeof cardView>;

export const expiryView = z.object({
  /** When an active ad will be paused. */
  expiresAt: z.string().nullable(),
  /** When a paused ad ran out. Null if its seller paused it. */
  expiredAt: z.string().nullable(),
});
export type Expiry = z.output<typeof expiryView>;

export const myCardView = cardView.extend({
  status: z.enum(AD_STATUSES),
  pendingOffers: z.number(),
  /** How many wishlists have its game, on its platform or on any. */
  wantedBy: z.number(),
  watchers: z.number(),
  ...expiryView.shape,
});
export type MyCard = z.output<typeof myCardView>;

export const myAdsView = z.object({
  items: z.array(myCardView),
  nextCursor: z.string().nullable(),
  /** How many of the member's ads wait to be renewed, on whichever tab or page. */
  expiredCount: z.number(),
});
export type MyAds = z.output<typeof myAdsView>;

/** A card with the terms that an offer must keep. */
export const listingView = cardView.extend({
  hasManual: z.boolean().nullable(),
  exchangeGameId: z.string().nullable(),
  /** Null for any platform. */
  exchangePlatformId: z.enum(PLATFORM_IDS).nullable(),
  topUpAmount: z.number().nullable(),
  topUpPayer: z.enum(PARTIES).nullable(),
  inPerson: z.boolean(),
  codEnabled: z.boolean(),
  deliveryCost: z.number().nullable(),
  updatedAt: z.string(),
});
export type Listing = z.output<typeof listingView>;

export const offerableAdsView = z.object({ items: z.array(listingView) });
export type OfferableAds = z.output<typeof offerableAdsView>;

/** The ads that a change of several could not be made to. */
export const severalChangedView = z.object({ refusals: z.array(z.object({ id: z.string(), message: z.string() })) });
export type SeveralChanged = z.output<typeof severalChangedView>;
