import * as z from 'zod';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { OFFER_BOXES } from '#src/utils/rules/offer/offerStates';
import { HANDOVER_IDS, PARTIES } from './adTerms';
import { listingView } from './cardViews';
import { GRADES } from './copyFacts';

/** In euros. */
const priceRangeView = z.object({ count: z.number(), low: z.number(), median: z.number(), high: z.number() });
export type PriceRange = z.output<typeof priceRangeView>;

/** `asking` counts sellers, and `sold` deals. */
const figuresView = z.object({ asking: priceRangeView.nullable(), sold: priceRangeView.nullable() });
export type Figures = z.output<typeof figuresView>;

/** Its own figures are for all grades together. */
export const priceGuideView = figuresView.extend({
  grades: z.record(z.enum(GRADES), figuresView),
  /** How many members have the game on their wishlist. */
  wantedBy: z.number(),
});
export type PriceGuide = z.output<typeof priceGuideView>;

/** For the platform that was asked for, or else for all together; and then for each one. */
export const marketView = priceGuideView.extend({
  platforms: z.array(priceGuideView.extend({ platformId: z.enum(PLATFORM_IDS) })),
});
export type Market = z.output<typeof marketView>;

/** Two ads whose sellers each want the other's game. `theirs` has the distance between the two. */
export const swapView = z.object({
  mine: listingView,
  theirs: listingView,
  otherId: z.string(),
  otherName: z.string(),
  /** An offer of one of these two for the other that waits for an answer. */
  pendingOffer: z.enum(OFFER_BOXES).nullable(),
  pendingOfferId: z.string().nullable(),
  /** What the offer sheet starts with. */
  handover: z.enum(HANDOVER_IDS),
  topUpAmount: z.number().nullable(),
  topUpPayer: z.enum(PARTIES).nullable(),
});
export type Swap = z.output<typeof swapView>;
