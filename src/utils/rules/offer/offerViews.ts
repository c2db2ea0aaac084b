import * as z from 'zod';
import { AD_STATUSES } from '#src/utils/rules/ad/adStates';
import { CONDITION_IDS, HANDOVER_IDS, PARTIES } from '#src/utils/rules/ad/adTerms';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { standingView } from '#src/utils/rules/member/memberViews';
import { OFFER_STATUSES } from './offerStates';
import { OFFER_TYPES } from './offerTerms';

const adStateView = z.object({
  status: z.enum(AD_STATUSES),
  reserved: z.boolean(),
  /** Stays true when a sold ad is deleted or hidden. */
  sold: z.boolean(),
});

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
  /** The seller, or in a swap of two ads either side, has said that the game was handed over. */
  completed: z.boolean(),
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
