import type { Translator } from '#src/utils/text/translator';
import type { Activity, EndReason, StepKind } from './activityViews';
import { allowedActions, obstacleTo, type OfferAction, type OfferStatus } from './offerStates';
import type { Offer } from './offerViews';

// The one account of a deal. Every screen, mail and push takes its state, turn, words and actions from here.

export type DealState = OfferStatus | 'calledOff' | 'completed' | 'ended';

export interface DealAccount {
  state: DealState;
  /** Whose answer it waits for. An offer that cannot be accepted now waits for nobody. */
  turn: 'mine' | 'theirs' | null;
  /** It is pending, or agreed and not yet handed over. */
  isUnderWay: boolean;
  /** A word or two, for a badge. */
  label: string;
  /** What comes next, if anything does. */
  next: string | null;
  actions: OfferAction[];
}

function stateOf({ status, completed, calledOff, endedBecause }: Offer): DealState {
  if (completed) return 'completed';
  if (calledOff) return 'calledOff';
  return endedBecause ? 'ended' : status;
}

function nextStepOf(t: Translator, offer: Offer, turn: DealAccount['turn']): string | null {
  const { status, role, proposedBy, otherName: name, ad, offeredAd } = offer;
  if (status === 'accepted' && !ad.sold)
    return t(role === 'seller' || offeredAd ? 'deal.markSoldLater' : 'deal.arrange', { name });
  if (status !== 'pending') return null;
  if (turn) return t(turn === 'mine' ? 'deal.waitsForYou' : 'deal.waitingFor', { name });
  return t((role !== proposedBy && obstacleTo('accept', offer)) || 'deal.onHold');
}

export function accountOf(t: Translator, offer: Offer): DealAccount {
  const { status, role, proposedBy, ad, offeredAd } = offer;
  const state = stateOf(offer);
  const isOnHold = status === 'pending' && (ad.reserved || Boolean(offeredAd?.reserved));
  const turn = status !== 'pending' || isOnHold ? null : role === proposedBy ? 'theirs' : 'mine';
  return {
    state,
    turn,
    isUnderWay: status === 'pending' || (state === 'accepted' && !ad.sold),
    label: t(turn === 'mine' ? 'offer.yourTurn' : isOnHold ? 'offer.onHold' : `offer.status.${state}`),
    next: nextStepOf(t, offer, turn),
    actions: allowedActions(offer),
  };
}

/** Who did what, and why. `name` is the other side's. */
export function stepText(
  t: Translator,
  step: Pick<Activity, 'kind' | 'isMine' | 'reason' | 'price'>,
  name: string,
): string {
  const { kind, isMine, price } = step;
  const reason = step.reason as EndReason | null;
  if (reason) {
    const why = t(isMine && reason === 'suspended' ? 'deal.youAreSuspended' : `ending.${reason}`);
    return kind === 'adEnded' ? why : t(kind === 'calledOff' ? 'deal.offBecause' : 'deal.endedBecause', { why });
  }
  return t(`deal.step.${kind as Exclude<StepKind, 'adEnded'>}.${isMine ? 'mine' : 'theirs'}`, {
    name,
    price: price ?? 0,
  });
}

/** An offer shows as itself, and needs no line beside it. */
export function isProposal({ kind }: Pick<Activity, 'kind'>): boolean {
  return kind === 'offered' || kind === 'countered';
}

export function offerName(t: Translator, { role, proposedBy, parentOfferId, otherName }: Offer): string {
  const kind = parentOfferId ? 'counter' : 'first';
  return role === proposedBy ? t(`offer.yours.${kind}`) : t(`offer.theirs.${kind}`, { name: otherName });
}
