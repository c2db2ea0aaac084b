import { type AdStatus, isOpen } from './adStates';
import type { Party } from './adTerms';
import { DAY } from './time';

export const OFFER_STATUSES = ['pending', 'accepted', 'declined', 'withdrawn', 'expired'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

export const OFFER_BOXES = ['received', 'sent'] as const;
export type OfferBox = (typeof OFFER_BOXES)[number];

export const OFFER_LIFETIME = 7 * DAY;

/** Drives both the app's buttons and the server's 409s. */
export const OFFER_TRANSITIONS = {
  accept: { actor: 'seller', from: ['pending'], to: 'accepted' },
  decline: { actor: 'seller', from: ['pending', 'accepted'], to: 'declined' },
  withdraw: { actor: 'buyer', from: ['pending', 'accepted'], to: 'withdrawn' },
} as const satisfies Record<string, { actor: Party; from: OfferStatus[]; to: OfferStatus }>;
export type OfferAction = keyof typeof OFFER_TRANSITIONS;
export const OFFER_ACTIONS = Object.keys(OFFER_TRANSITIONS) as OfferAction[];

/** Expiry is read off the clock, so it needs no job. */
export function statusAt(offer: { status: OfferStatus; createdAt: number }, now: number): OfferStatus {
  return offer.status === 'pending' && offer.createdAt <= now - OFFER_LIFETIME ? 'expired' : offer.status;
}

export interface OfferSituation {
  status: OfferStatus;
  role: Party;
  ad: { status: AdStatus; reserved: boolean; sold: boolean };
}

/** Why this person cannot take this action now, or null if they can. */
export function obstacleTo(action: OfferAction, { status, role, ad }: OfferSituation): string | null {
  const { actor, from } = OFFER_TRANSITIONS[action];
  if (role !== actor) return `Only the ${actor} can ${action} this offer`;
  if (!(from as readonly OfferStatus[]).includes(status)) return `This offer is already ${status}`;
  if (ad.sold) return 'This game is already sold';
  if (action === 'accept' && !isOpen(ad.status)) return 'This ad is no longer available';
  if (action === 'accept' && ad.reserved) return 'You have accepted another offer on this ad. Call that deal off first';
  return null;
}

export function allowedActions(situation: OfferSituation): OfferAction[] {
  return OFFER_ACTIONS.filter(action => obstacleTo(action, situation) === null);
}
