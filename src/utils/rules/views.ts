// What the server sends. It serialises by these schemas, so a field that is not here cannot leak.
// The app reads what it has stored on the device by them too.
import * as z from 'zod';
import { AD_STATUSES } from './adStates';
import { CONDITION_IDS, EXCHANGE_MODES, HANDOVER_IDS, PARTIES, PRICE_MODES } from './adTerms';
import { ROLES } from './moderationTerms';
import { OFFER_STATUSES } from './offerStates';
import { OFFER_TYPES } from './offerTerms';
import { PLATFORM_IDS } from './platforms';

const text = z.string();
const optionalText = z.string().nullable();
const euros = z.number().nullable();
const platformId = z.enum(PLATFORM_IDS);
const condition = z.enum(CONDITION_IDS);
const party = z.enum(PARTIES);

export const messageView = z.object({ message: text });

const bannerView = z.object({ imageUrl: text, linkUrl: text, description: text });
export type OwnBanner = z.output<typeof bannerView>;

export const metaView = z.object({
  demo: z.boolean(),
  mailInTerminal: z.boolean(),
  banner: bannerView.nullable(),
  termsVersion: text,
});
export type Meta = z.output<typeof metaView>;

export const placeNameView = z.object({ id: text, country: text, postcode: optionalText, town: text });
export type PlaceName = z.output<typeof placeNameView>;

export const placeView = placeNameView.extend({ region: text, lat: z.number(), lng: z.number() });
export type Place = z.output<typeof placeView>;

export const userView = z.object({
  id: text,
  email: text,
  contactEmail: text,
  displayName: optionalText,
  placeId: optionalText,
  country: optionalText,
  postcode: optionalText,
  town: optionalText,
  // The defaults are for a profile that 0.1.0 stored on a device.
  emailAlerts: z.boolean().default(false),
  /** Whether the member has ever said yes or no to alerts. */
  alertsAnswered: z.boolean().default(false),
  role: z.enum(ROLES).default('member'),
  suspension: z.object({ reason: text, since: text }).nullable().default(null),
  createdAt: text,
});
export type User = z.output<typeof userView>;

export const codeRequestView = messageView.extend({ requestId: text });
export type CodeRequest = z.output<typeof codeRequestView>;

/** What became of a sign-in mail. A `delayed` one is still being tried. */
export const codeDeliveryView = z.object({ delivery: z.enum(['queued', 'sent', 'delayed', 'failed']) });
export type CodeDelivery = z.output<typeof codeDeliveryView>;
export type Delivery = CodeDelivery['delivery'];

export const sessionView = z.object({ token: text, user: userView });
export type Session = z.output<typeof sessionView>;

/** What others go by. Only the latest rating from each person counts. */
export const standingView = z.object({
  deals: z.number(),
  ratings: z.object({ positive: z.number(), negative: z.number() }),
});
export type Standing = z.output<typeof standingView>;

export const gameSummaryView = z.object({
  id: text,
  title: text,
  platforms: z.array(platformId),
  releaseYear: z.number().nullable(),
  coverUrl: optionalText,
  /** Made by a member, and not yet confirmed. Its ads need a photo. */
  provisional: z.boolean().optional(),
});
export type GameSummary = z.output<typeof gameSummaryView>;

export const gameView = gameSummaryView.extend({
  screenshotUrls: z.array(text),
  videoUrls: z.array(text),
  description: text,
  fromIgdb: z.boolean(),
});
export type Game = z.output<typeof gameView>;

export const photoView = z.object({ id: text, url: text, thumbnailUrl: text });
export type Photo = z.output<typeof photoView>;

export const cardView = z.object({
  id: text,
  gameId: text,
  title: text,
  coverUrl: optionalText,
  thumbnailUrl: optionalText,
  platformId,
  edition: optionalText,
  condition,
  priceMode: z.enum(PRICE_MODES),
  price: euros,
  minOffer: euros,
  exchangeMode: z.enum(EXCHANGE_MODES),
  town: text,
  distanceKm: z.number().nullable(),
  reserved: z.boolean(),
  createdAt: text,
});
export type Card = z.output<typeof cardView>;

const expiryView = z.object({
  /** When an active ad will be paused. */
  expiresAt: optionalText,
  /** When a paused ad ran out. Null if its seller paused it. */
  expiredAt: optionalText,
});
export type Expiry = z.output<typeof expiryView>;

export const myCardView = cardView.extend({
  status: z.enum(AD_STATUSES),
  pendingOffers: z.number(),
  ...expiryView.shape,
});
export type MyCard = z.output<typeof myCardView>;

export const myAdsView = z.object({
  items: z.array(myCardView),
  nextCursor: optionalText,
  /** How many of the member's ads wait to be renewed, on whichever tab or page. */
  expiredCount: z.number(),
});
export type MyAds = z.output<typeof myAdsView>;

export const adCountView = z.object({ count: z.number() });
export type AdCount = z.output<typeof adCountView>;

/** The ad that was published with an idempotency key, if any. */
export const publicationView = z.object({ adId: optionalText });
export type Publication = z.output<typeof publicationView>;

export const offerableAdsView = z.object({ items: z.array(cardView) });
export type OfferableAds = z.output<typeof offerableAdsView>;

const ownDealView = z.object({
  offerId: text,
  /** Whoever gets this copy. */
  buyerName: text,
  /** The owner's. They are the buyer if they offered this ad for another. */
  role: party.default('seller'),
  /** The ad that this one is swapped with. */
  otherAdId: optionalText.default(null),
});
export type OwnDeal = z.output<typeof ownDealView>;

export const adView = cardView.extend({
  status: z.enum(AD_STATUSES),
  sellerId: text,
  sellerName: text,
  sellerStanding: standingView,
  /** By the viewer. */
  isSellerBlocked: z.boolean().default(false),
  game: gameView,
  exchangeGameId: optionalText,
  exchangeGame: gameSummaryView.nullable(),
  /** Null for any platform. */
  exchangePlatformId: platformId.nullable(),
  topUpAmount: euros,
  topUpPayer: party.nullable(),
  inPerson: z.boolean(),
  codEnabled: z.boolean(),
  deliveryCost: euros,
  description: text,
  photos: z.array(text),
  gallery: z.array(photoView),
  updatedAt: text,
  /** For the seller alone. */
  own: expiryView
    .extend({
      place: placeNameView,
      pendingOffers: z.number(),
      /** Why it was taken down. Null if it was not, or if no reason was stored. */
      hiddenReason: optionalText.default(null),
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
});
export type Ad = z.output<typeof adView>;

const adStateView = z.object({
  status: z.enum(AD_STATUSES),
  reserved: z.boolean(),
  /** Stays true when a sold ad is deleted or hidden. */
  sold: z.boolean(),
});
export type AdState = z.output<typeof adStateView>;

export const offerView = z.object({
  id: text,
  adId: text,
  buyerId: text,
  role: party,
  proposedBy: party,
  /** The offer that this one counters, and its payment. */
  parentOfferId: optionalText,
  parent: z.object({ amount: euros, topUpAmount: euros, topUpPayer: party.nullable() }).nullable(),
  /** Made at a fixed price. */
  isPurchase: z.boolean(),
  /** The seller, or in a swap of two ads either side, has said that the game was handed over. */
  completed: z.boolean(),
  canRate: z.boolean(),
  myRating: z.object({ positive: z.boolean(), text }).nullable(),
  /** Null once their account is deleted. */
  otherId: optionalText,
  otherName: text,
  otherStanding: standingView,
  contactEmail: text.optional(),
  status: z.enum(OFFER_STATUSES),
  /** Declined or withdrawn after it had been accepted. */
  calledOff: z.boolean(),
  type: z.enum(OFFER_TYPES),
  amount: euros,
  /** The buyer's own ad, if that is the copy offered, and its present state. */
  offeredAdId: optionalText,
  offeredAd: adStateView.nullable(),
  offeredGameId: optionalText,
  offeredGameTitle: optionalText,
  offeredPlatformId: platformId.nullable(),
  offeredCondition: condition.nullable(),
  topUpAmount: euros,
  topUpPayer: party.nullable(),
  handover: z.enum(HANDOVER_IDS),
  deliveryCost: euros,
  total: z.number(),
  message: text,
  createdAt: text,
  /** The game as it was listed when the offer was made, with the ad's present state. */
  ad: z.object({
    title: text,
    coverUrl: optionalText,
    platformId,
    condition,
    edition: optionalText,
    ...adStateView.shape,
  }),
});
export type Offer = z.output<typeof offerView>;

export const inboxView = z.object({
  /** Offers that wait for the member's answer: in all, and in each box. */
  pending: z.number(),
  received: z.number(),
  sent: z.number(),
  /** Conversations with unread messages. */
  unread: z.number(),
});
export type Inbox = z.output<typeof inboxView>;
