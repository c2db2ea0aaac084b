import { isOpen, type AdStatus } from '#src/utils/rules/ad/adStates';
import { otherParty, PARTIES, type Party } from '#src/utils/rules/ad/adTerms';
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

/** Once either side says that the handover has happened, only the other's answer can end a deal. */
export function isStillOpen(offer: { status: OfferStatus; createdAt: number } & Confirmations, now: number): boolean {
  return statusAt(offer, now) === 'pending' || (offer.status === 'accepted' && confirmers(offer).length === 0);
}

type Confirmations = Record<`${Party}ConfirmedAt`, number | null>;

export function confirmers(offer: Confirmations): Party[] {
  return PARTIES.filter(role => offer[`${role}ConfirmedAt`] !== null);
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
  confirmedBy: Party[];
  items: { owner: Party; ad: AdState | null }[];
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
  const { status, role, items } = offer;
  const anyOf = (owner: Party, isSo: (ad: AdState) => boolean): boolean =>
    items.some(item => item.owner === owner && item.ad !== null && isSo(item.ad));
  const actor = actorOf(action, offer);
  if (role !== actor) return `obstacle.onlyBy.${actor}.${action}`;
  if (status !== 'pending' && !(status === 'accepted' && OFFER_TRANSITIONS[action].callsOff))
    return `obstacle.already.${status}`;
  if (offer.confirmedBy.length > 0 || anyOf('seller', ad => ad.sold)) return 'obstacle.sold';
  if (action === 'decline' || action === 'withdraw') return null;

  if (action === 'counter' && offer.isPurchase && items.length === 1) return 'obstacle.fixedPrice';
  if (anyOf('seller', ad => !isOpen(ad.status))) return 'obstacle.adGone';
  if (anyOf('buyer', ad => !isOpen(ad.status))) return 'obstacle.offeredGameGone';
  if (action !== 'accept') return null;

  // A reservation counts whether its ad was asked for or offered, so one copy is never in two deals.
  if (anyOf(role, ad => ad.reserved)) return 'obstacle.yoursReserved';
  if (!anyOf(otherParty(role), ad => ad.reserved)) return null;
  return role === 'seller' ? 'obstacle.offeredGameReserved' : 'obstacle.gameReserved';
}

/** From when the offer was accepted, and again from when its deal was completed. */
export function isInRatingTime(offer: { acceptedAt: number | null; completedAt: number | null }, now: number): boolean {
  return offer.acceptedAt !== null && now < (offer.completedAt ?? offer.acceptedAt) + RATING_DAYS * DAY;
}

export function allowedActions(situation: OfferSituation): OfferAction[] {
  return OFFER_ACTIONS.filter(action => obstacleTo(action, situation) === null);
}
