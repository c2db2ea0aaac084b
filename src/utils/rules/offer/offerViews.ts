import * as z from 'zod';
import { AD_STATUSES } from '#src/utils/rules/ad/adStates';
import { CONDITION_IDS, HANDOVER_IDS, PARTIES } from '#src/utils/rules/ad/adTerms';
import { REGIONS } from '#src/utils/rules/ad/copyFacts';
import { AGE_RATINGS } from '#src/utils/rules/game/ageRatings';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { standingView } from '#src/utils/rules/member/memberViews';
import { ADDRESS_FIELDS, CARRIER_IDS } from './handoverInput';
import { OFFER_STATUSES } from './offerStates';
import { OFFER_TYPES } from './offerTerms';

const adStateView = z.object({
  status: z.enum(AD_STATUSES),
  reserved: z.boolean(),
  /** Stays true when a sold ad is deleted or hidden. */
  sold: z.boolean(),
});

/** A copy as it was described when the offer was made. */
const itemView = z.object({
  owner: z.enum(PARTIES),
  adId: z.string().nullable(),
  gameId: z.string(),
  title: z.string(),
  coverUrl: z.string().nullable(),
  platformId: z.enum(PLATFORM_IDS),
  condition: z.enum(CONDITION_IDS),
  edition: z.string().nullable(),
  region: z.enum(REGIONS).nullable().default(null),
  hasManual: z.boolean().nullable().default(null),
  /** As its ad has it now. */
  ageRating: z.enum(AGE_RATINGS).nullable().default(null),
  price: z.number().nullable(),
  deliveryCost: z.number().nullable(),
  /** Its ad's present state. */
  ad: adStateView.nullable(),
});
export type OfferItem = z.output<typeof itemView>;

const parcelView = z.object({
  to: z.enum(PARTIES),
  /** Null after a block. */
  address: z.record(z.enum(ADDRESS_FIELDS), z.string()).nullable(),
  shipment: z
    .object({ carrier: z.enum(CARRIER_IDS), trackingNumber: z.string().nullable(), trackingUrl: z.string().nullable() })
    .nullable(),
});
export type Parcel = z.output<typeof parcelView>;

export const offerView = z.object({
  id: z.string(),
  adId: z.string(),
  buyerId: z.string(),
  conversationId: z.string(),
  role: z.enum(PARTIES),
  proposedBy: z.enum(PARTIES),
  /** The offer that this one counters, and its payment. */
  parentOfferId: z.string().nullable(),
  parent: z
    .object({
      amount: z.number().nullable(),
      topUpAmount: z.number().nullable(),
      topUpPayer: z.enum(PARTIES).nullable(),
    })
    .nullable(),
  /** Made at a fixed price. */
  isPurchase: z.boolean(),
  /** Both sides have said that the handover happened, or one has and the other did not object in time. */
  completed: z.boolean(),
  confirmedBy: z.array(z.enum(PARTIES)),
  /** When one side's word completes it. */
  completesAt: z.string().nullable(),
  /** Called off by saying that a handover, which the other side had confirmed, did not happen. */
  disputed: z.boolean(),
  /** Nobody has taken a step for three days. */
  stalled: z.boolean(),
  meeting: z.object({ at: z.string(), place: z.string(), proposedBy: z.enum(PARTIES), agreed: z.boolean() }).nullable(),
  parcels: z.array(parcelView),
  /** The seller's first. `adId`, `ad` and the fields about the offered copy repeat each side's first. */
  items: z.array(itemView),
  /** The ad whose sale, change or removal ended it. */
  endedByAdId: z.string().nullable(),
  canRate: z.boolean(),
  myRating: z.object({ positive: z.boolean(), text: z.string(), isRemoved: z.boolean() }).nullable(),
  /** Null once their account is deleted. */
  otherId: z.string().nullable(),
  otherName: z.string(),
  otherStanding: standingView,
  contactEmail: z.string().optional(),
  status: z.enum(OFFER_STATUSES),
  /** Declined or withdrawn after it had been accepted. */
  calledOff: z.boolean(),
  /** A code, if it was declined or withdrawn by no choice of either side. */
  endedBecause: z.string().nullable(),
  type: z.enum(OFFER_TYPES),
  amount: z.number().nullable(),
  /** The buyer's own ad, if that is the copy offered, and its present state. */
  offeredAdId: z.string().nullable(),
  offeredAd: adStateView.nullable(),
  offeredGameId: z.string().nullable(),
  offeredGameTitle: z.string().nullable(),
  offeredPlatformId: z.enum(PLATFORM_IDS).nullable(),
  offeredCondition: z.enum(CONDITION_IDS).nullable(),
  topUpAmount: z.number().nullable(),
  topUpPayer: z.enum(PARTIES).nullable(),
  handover: z.enum(HANDOVER_IDS),
  deliveryCost: z.number().nullable(),
  total: z.number(),
  message: z.string(),
  createdAt: z.string(),
  /** The game as it was listed when the offer was made, with the ad's present state. */
  ad: z.object({
    title: z.string(),
    coverUrl: z.string().nullable(),
    platformId: z.enum(PLATFORM_IDS),
    condition: z.enum(CONDITION_IDS),
    edition: z.string().nullable(),
    ...adStateView.shape,
  }),
});
export type Offer = z.output<typeof offerView>;

export const inboxView = z.object({
  /** Offers that wait for the member's answer, and can be accepted: in all, and in each box. */
  pending: z.number(),
  received: z.number(),
  sent: z.number(),
  /** Conversations with unread messages. */
  unread: z.number(),
  /** Conversations that wait for the member, or hold something that they have not seen. */
  unseen: z.number(),
  /** Wishlist alerts that the member has not seen. */
  wishHits: z.number(),
  /** An exchange match with an ad from after this is new. */
  swapsSeenAt: z.string(),
});
export type Inbox = z.output<typeof inboxView>;
