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
  /** From the place in the member's profile. */
  maxKm: z.number().nullable(),
  /** An ad that names no region does not match. */
  region: z.enum(REGIONS).nullable(),
  boxedOnly: z.boolean(),
  alertsOn: z.boolean(),
  createdAt: z.string(),
  /** The active ads that match. The price is null if none of them names one. */
  onSale: z.object({ count: z.number(), lowestPrice: z.number().nullable() }),
});
export type WishlistItem = z.output<typeof wishView>;

export const ALERT_STATUSES = ['sent', 'failed', 'skipped'] as const;
/** No consent; past the day's limit; the ad no longer matched; another item's mail told of the same ad. */
export const SKIP_REASONS = ['consent', 'digest', 'gone', 'told'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const alertView = z.object({
  id: z.string(),
  wishlistItemId: z.string(),
  adId: z.string(),
  status: z.enum(ALERT_STATUSES),
  reason: z.enum(SKIP_REASONS).nullable(),
  /** When it was sent, given up or skipped. */
  sentAt: z.string(),
  /** The game's. */
  title: z.string(),
  /** Null once the ad is no longer active. */
  ad: cardView.nullable(),
});
export type Alert = z.output<typeof alertView>;
