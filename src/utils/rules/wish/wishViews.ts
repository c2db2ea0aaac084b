import * as z from 'zod';
import { cardView } from '#src/utils/rules/ad/cardViews';
import { REGIONS } from '#src/utils/rules/ad/copyFacts';
import { gameSummaryView } from '#src/utils/rules/game/gameViews';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';

export const wishView = z.object({
  id: z.string(),
  gameId: z.string(),
  game: gameSummaryView,
  platformId: z.enum(PLATFORM_IDS).nullable(),
  maxPrice: z.number().nullable(),
  maxKm: z.number().nullable(),
  /** Where `maxKm` counts from. Null for the place in the member's profile. */
  near: z.object({ lat: z.number(), lng: z.number(), label: z.string() }).nullable(),
  /** An ad that names no region does not match. */
  region: z.enum(REGIONS).nullable(),
  boxedOnly: z.boolean(),
  alertsOn: z.boolean(),
  createdAt: z.string(),
  /** The active ads that match. The price is null if none of them names one. */
  onSale: z.object({ count: z.number(), lowestPrice: z.number().nullable() }),
});
export type WishlistItem = z.output<typeof wishView>;

export const ALERT_STATUSES = ['queued', 'sent', 'failed', 'skipped'] as const;
/** No consent; past the day's limit; the ad no longer matched; another item's mail told of the same ad. */
export const SKIP_REASONS = ['consent', 'digest', 'gone', 'told'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const alertView = z.object({
  id: z.string(),
  /** A match of a wishlist item or a saved search, or what became of a watched ad. */
  about: z.enum(['wish', 'search', 'cheaper', 'sold']),
  wishlistItemId: z.string().nullable(),
  adId: z.string(),
  status: z.enum(ALERT_STATUSES),
  reason: z.enum(SKIP_REASONS).nullable(),
  /** With the reason `digest`: that digest has yet to go out. */
  awaitsDigest: z.boolean(),
  /** When it was queued, sent, given up or skipped. */
  sentAt: z.string(),
  /** Of the game that the ad was for at the time. */
  title: z.string(),
  isOtherGameNow: z.boolean(),
  /** Null once the ad is no longer active, or is for another game. */
  ad: cardView.nullable(),
});
export type Alert = z.output<typeof alertView>;

export const watchedView = cardView.extend({ isSold: z.boolean() });
export type Watched = z.output<typeof watchedView>;
