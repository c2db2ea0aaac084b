import { otherParty } from '#src/utils/rules/ad/adTerms';
import type { Translator } from '#src/utils/text/translator';
import { REMINDER_KINDS, type Activity, type EndReason, type ReminderKind, type StepKind } from './activityViews';
import { isDue, parcelTo, stepFor, type HandoverStep } from './handoverSteps';
import { allowedActions, obstacleTo, type OfferAction, type OfferStatus } from './offerStates';
import type { Offer } from './offerViews';

// The one account of a deal. Every screen, mail and push takes its state, turn, words and actions from here.

export type DealState = OfferStatus | 'calledOff' | 'completed' | 'disputed' | 'ended';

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
  /** The member's next step towards the handover. */
  step: HandoverStep | null;
}

function stateOf({ status, completed, calledOff, disputed, endedBecause }: Offer): DealState {
  if (disputed) return 'disputed';
  if (completed) return 'completed';
  if (calledOff) return 'calledOff';
  return endedBecause ? 'ended' : status;
}

/** The other side has let three days pass, and this one has sent nothing that a call-off would lose. */
export function isLeftWaiting(offer: Offer): boolean {
  const { role, stalled, confirmedBy } = offer;
  return stalled && confirmedBy.length === 0 && !stepFor(role, offer) && !parcelTo(otherParty(role), offer)?.shipment;
}

function handoverNote(t: Translator, offer: Offer, step: HandoverStep | null): string {
  const { role, otherName: name, confirmedBy } = offer;
  const isClaimed = confirmedBy.length > 0;
  if (isClaimed) return t(step ? 'deal.next.answerClaim' : 'deal.next.awaitConfirmation', { name });
  if (step) return t(`deal.next.${step === 'confirm' ? offer.handover : step}`, { name });
  if (isLeftWaiting(offer)) return t('deal.reminder.stalled', { name });
  return t(`deal.awaiting.${stepFor(otherParty(role), offer) ?? 'confirm'}`, { name });
}

function nextStepOf(t: Translator, offer: Offer, turn: DealAccount['turn']): string | null {
  const { status, role, proposedBy, otherName: name } = offer;
  if (status !== 'pending') return null;
  if (turn) return t(turn === 'mine' ? 'deal.waitsForYou' : 'deal.waitingFor', { name });
  return t((role !== proposedBy && obstacleTo('accept', offer)) || 'deal.onHold');
}

export function accountOf(t: Translator, offer: Offer): DealAccount {
  const { status, role, proposedBy, items } = offer;
  const state = stateOf(offer);
  const isAgreed = state === 'accepted';
  const isOnHold = status === 'pending' && items.some(item => item.ad?.reserved);
  const answering = status !== 'pending' || isOnHold ? null : role === proposedBy ? 'theirs' : 'mine';
  const turn = isAgreed && isDue(role, offer) ? 'mine' : answering;
  const step = isAgreed ? stepFor(role, offer) : null;
  return {
    state,
    turn,
    step,
    isUnderWay: status === 'pending' || isAgreed,
    label: t(
      answering === 'mine'
        ? 'offer.yourTurn'
        : turn === 'mine'
          ? 'offer.yourStep'
          : isOnHold
            ? 'offer.onHold'
            : `offer.status.${state}`,
    ),
    next: isAgreed ? handoverNote(t, offer, step) : nextStepOf(t, offer, turn),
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
  if (REMINDER_KINDS.some(each => each === kind)) return t(`deal.reminder.${kind as ReminderKind}`, { name });
  return t(`deal.step.${kind as Exclude<StepKind, 'adEnded' | ReminderKind>}.${isMine ? 'mine' : 'theirs'}`, {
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
