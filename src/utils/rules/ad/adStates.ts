import { DAY } from '#src/utils/rules/core/time';

export const AD_STATUSES = ['active', 'paused', 'sold', 'hidden', 'deleted'] as const;
export type AdStatus = (typeof AD_STATUSES)[number];

export const MY_AD_TABS = ['active', 'paused', 'sold'] as const;
export type MyAdTab = (typeof MY_AD_TABS)[number];

/** Drives both the owner's buttons and the server's 409s. `hide` is a moderator's, and `expire` the clock's. */
export const AD_TRANSITIONS = {
  pause: { from: ['active'], to: 'paused' },
  expire: { from: ['active'], to: 'paused' },
  resume: { from: ['paused'], to: 'active' },
  sold: { from: ['active', 'paused'], to: 'sold' },
  delete: { from: ['active', 'paused', 'sold', 'hidden'], to: 'deleted' },
  hide: { from: ['active', 'paused', 'sold'], to: 'hidden' },
} as const satisfies Record<string, { from: AdStatus[]; to: AdStatus }>;
export type AdAction = keyof typeof AD_TRANSITIONS;
export type OwnerAction = Exclude<AdAction, 'hide' | 'expire'>;

/** How long an ad stays active after it was published or last resumed. */
export const AD_LIFETIME_DAYS = 60;
export const AD_LIFETIME = AD_LIFETIME_DAYS * DAY;

export function canChangeAd(status: AdStatus, action: AdAction): boolean {
  return (AD_TRANSITIONS[action].from as readonly AdStatus[]).includes(status);
}

/** An open ad can be edited, and its offers can still be accepted. */
export function isOpen(status: AdStatus): status is 'active' | 'paused' {
  return status === 'active' || status === 'paused';
}

/** The pending offers that end if an ad's copy changes: those on it, and those made with it. */
export function offersAtStake(own: { pendingOffers: number; pendingSwaps: number } | null): number {
  return own ? own.pendingOffers + own.pendingSwaps : 0;
}
