import type { EndReason } from '#src/utils/rules/offer/activityViews';

export interface Cause {
  /** A seller can be refused. What the marketplace does always goes through, and keeps the limits in its own way. */
  by: 'seller' | 'marketplace';
  /** What those are told whose offers end, in place of the usual words. */
  reason?: EndReason;
}
