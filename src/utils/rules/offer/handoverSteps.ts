// What an agreed deal needs next from each side. The app's main button, the badge and the reminders all ask this.
import { otherParty, type Handover, type Party } from '#src/utils/rules/ad/adTerms';
import type { OfferType } from './offerTerms';

/** Without an objection in this time, one side's word completes a deal. */
export const OBJECTION_TIME_DAYS = 14;
export const ADDRESS_KEPT_DAYS = 30;

export type HandoverStep = 'meet' | 'agree' | 'address' | 'ship' | 'confirm';

export interface DealProgress {
  type: OfferType;
  handover: Handover;
  meeting: { proposedBy: Party; agreed: boolean } | null;
  parcels: { to: Party; shipment: object | null }[];
  confirmedBy: Party[];
}

export function getsParcel(role: Party, { type, handover }: Pick<DealProgress, 'type' | 'handover'>): boolean {
  return handover === 'cod' && (role === 'buyer' || type === 'exchange');
}

export function parcelTo<Parcel extends { to: Party }>(role: Party, deal: { parcels: Parcel[] }): Parcel | undefined {
  return deal.parcels.find(parcel => parcel.to === role);
}

/** Null while this side can only wait. */
export function stepFor(role: Party, deal: DealProgress): HandoverStep | null {
  const { handover, meeting, confirmedBy } = deal;
  if (confirmedBy.length > 0) return confirmedBy.includes(role) ? null : 'confirm';
  if (handover === 'in_person') {
    if (!meeting) return 'meet';
    return meeting.agreed ? 'confirm' : meeting.proposedBy === role ? null : 'agree';
  }
  const [mine, theirs] = [parcelTo(role, deal), parcelTo(otherParty(role), deal)];
  if (getsParcel(role, deal) && !mine) return 'address';
  if (theirs && !theirs.shipment) return 'ship';
  return mine?.shipment ? 'confirm' : null;
}

/** Whether the deal waits for this side. A meeting can be fixed in words, and a parcel may still be on its way. */
export function isDue(role: Party, deal: DealProgress): boolean {
  const step = stepFor(role, deal);
  return step === 'confirm' ? deal.confirmedBy.length > 0 : step !== null && step !== 'meet';
}
