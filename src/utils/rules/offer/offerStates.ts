import { isOpen, type AdStatus } from '#src/utils/rules/ad/adStates';
import { otherParty, type Party } from '#src/utils/rules/ad/adTerms';
import { DAY } from '#src/utils/rules/core/time';
import type { Phrase } from '#src/utils/text/phrase';

export const OFFER_STATUSES = ['pending', 'accepted', 'declined', 'countered', 'withdrawn', 'expired'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

export const OFFER_BOXES = ['received', 'sent'] as const;
export type OfferBox = (typeof OFFER_BOXES)[number];

export const OFFER_LIFETIME = 7 * DAY;
export const RATING_DAYS = 30;

/**
 * Drives both the app's buttons and the server's 409s. `by` is who may act on a pending offer, and `callsOff` who may
 * end a deal this way, whichever side proposed it.
 */
export const OFFER_TRANSITIONS = {
  accept: { by: 'recipient', callsOff: null, to: 'accepted' },
  counter: { by: 'recipient', callsOff: null, to: 'countered' },
  decline: { by: 'recipient', callsOff: 'seller', to: 'declined' },
  withdraw: { by: 'proposer', callsOff: 'buyer', to: 'withdrawn' },
} as const satisfies Record<string, { by: 'proposer' | 'recipient'; callsOff: Party | null; to: OfferStatus }>;
export type OfferAction = keyof typeof OFFER_TRANSITIONS;
export const OFFER_ACTIONS = Object.keys(OFFER_TRANSITIONS) as OfferAction[];

/** Expiry is read off the clock, so it needs no job. */
export function statusAt(offer: { status: OfferStatus; createdAt: number }, now: number): OfferStatus {
  return offer.status === 'pending' && offer.createdAt <= now - OFFER_LIFETIME ? 'expired' : offer.status;
}

/** A deal that ended in a sale is history, not an open offer. */
export function isStillOpen(
  offer: { status: OfferStatus; createdAt: number; soldAt: number | null },
  now: number,
): boolean {
  return statusAt(offer, now) === 'pending' || (offer.status === 'accepted' && !offer.soldAt);
}

interface AdState {
  status: AdStatus;
  reserved: boolean;
  sold: boolean;
}

export interface OfferSituation {
  status: OfferStatus;
  role: Party;
  proposedBy: Party;
  isPurchase: boolean;
  calledOff: boolean;
  ad: AdState;
  offeredAd: AdState | null;
}

export function actorOf(
  action: OfferAction,
  { status, proposedBy, calledOff }: Pick<OfferSituation, 'status' | 'proposedBy' | 'calledOff'>,
): Party {
  const { by, callsOff } = OFFER_TRANSITIONS[action];
  if (callsOff && (status === 'accepted' || calledOff)) return callsOff;
  return by === 'proposer' ? proposedBy : otherParty(proposedBy);
}

/** Why this person cannot take this action now, or null if they can. */
export function obstacleTo(action: OfferAction, offer: OfferSituation): Phrase | null {
  const { status, role, ad, offeredAd } = offer;
  const actor = actorOf(action, offer);
  if (role !== actor) return `obstacle.onlyBy.${actor}.${action}`;
  if (status !== 'pending' && !(status === 'accepted' && OFFER_TRANSITIONS[action].callsOff))
    return `obstacle.already.${status}`;
  if (ad.sold) return 'obstacle.sold';
  if (action === 'decline' || action === 'withdraw') return null;

  if (action === 'counter' && offer.isPurchase) return 'obstacle.fixedPrice';
  if (!isOpen(ad.status)) return 'obstacle.adGone';
  if (offeredAd && !isOpen(offeredAd.status)) return 'obstacle.offeredGameGone';
  if (action !== 'accept') return null;

  // A reservation counts whether its ad was asked for or offered, so one copy is never in two deals.
  const [mine, theirs] = role === 'seller' ? [ad, offeredAd] : [offeredAd, ad];
  if (mine?.reserved) return 'obstacle.yoursReserved';
  if (!theirs?.reserved) return null;
  return role === 'seller' ? 'obstacle.offeredGameReserved' : 'obstacle.gameReserved';
}

/** From when the offer was accepted, and again from when its deal was completed. */
export function isInRatingTime(offer: { acceptedAt: number | null; completedAt: number | null }, now: number): boolean {
  return offer.acceptedAt !== null && now < (offer.completedAt ?? offer.acceptedAt) + RATING_DAYS * DAY;
}

export function allowedActions(situation: OfferSituation): OfferAction[] {
  return OFFER_ACTIONS.filter(action => obstacleTo(action, situation) === null);
}
