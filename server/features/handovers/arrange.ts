import { tellParties, type Happening } from '#server/features/notifications/notify';
import { announce } from '#server/features/offers/offerMail';
import { MEETING_REMINDER, noteStep } from '#server/features/offers/progress';
import type { OfferRow } from '#server/features/offers/read';
import { findDealUnderWay } from '#server/features/selling/confirmDeal';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict, invalid } from '#server/infra/errors';
import { otherParty, type Handover } from '#src/utils/rules/ad/adTerms';
import { DAY } from '#src/utils/rules/core/time';
import { ADDRESS_FIELDS, type Address, type MeetingInput, type Shipment } from '#src/utils/rules/offer/handoverInput';
import { getsParcel, parcelTo } from '#src/utils/rules/offer/handoverSteps';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { phrase } from '#src/utils/text/phrase';

// The steps between a deal and its handover. Sending the same again changes nothing.

const FARTHEST_AHEAD = 60 * DAY;

async function findDealBy(
  context: Transaction,
  id: number,
  memberId: number,
  handover: Handover,
): Promise<[OfferRow, Offer]> {
  const [row, offer] = await findDealUnderWay(context, id, memberId);
  if (offer.handover !== handover) throw conflict(`refusal.dealIsBy.${offer.handover}`);
  if (offer.confirmedBy.length > 0) throw conflict('refusal.alreadyHandedOver');
  if (row.isBlocked) throw conflict('refusal.offerClosed');
  return [row, offer];
}

/** A correction shows in the app and as a push, but must not be a way to send any number of mails. */
function tell(context: Transaction, deal: OfferRow, step: Happening, isCorrection: boolean): Promise<unknown> {
  return isCorrection ? tellParties(context, [{ ...deal, offerId: deal.id }], step) : announce(context, [deal], step);
}

/** The other side's own time and place agree to it. Any other is a new proposal. */
export async function setMeeting(
  context: Transaction,
  id: number,
  memberId: number,
  { at, place }: MeetingInput,
): Promise<void> {
  const [deal, { role: actor }] = await findDealBy(context, id, memberId, 'in_person');
  const [meetingAt, now] = [Date.parse(at), context.now()];
  const isSame = deal.meetingAt === meetingAt && deal.meetingPlace === place;
  if (isSame && (deal.isMeetingAgreed || deal.meetingBy === actor)) return;
  if (meetingAt < now) throw invalid({ at: 'invalid.meetingPassed' });
  if (meetingAt > now + FARTHEST_AHEAD)
    throw invalid({ at: phrase('invalid.meetingTooFar', { days: FARTHEST_AHEAD / DAY }) });

  const agreement = { isMeetingAgreed: 1, isMeetingReminded: Number(meetingAt - MEETING_REMINDER <= now) };
  await noteStep(
    context,
    id,
    isSame ? agreement : { meetingAt, meetingPlace: place, meetingBy: actor, isMeetingAgreed: 0 },
  );
  const isCorrection = deal.meetingBy === actor && !deal.isMeetingAgreed;
  await tell(context, deal, { kind: isSame ? 'meetingAgreed' : 'meetingProposed', actor }, isCorrection);
}

export async function setAddress(
  context: Transaction,
  id: number,
  recipientId: number,
  address: Address,
): Promise<void> {
  const [deal, offer] = await findDealBy(context, id, recipientId, 'cod');
  if (!getsParcel(offer.role, offer)) throw conflict('refusal.getsNoParcel');
  const parcel = parcelTo(offer.role, offer);
  if (ADDRESS_FIELDS.every(field => parcel?.address?.[field] === address[field])) return;
  if (parcel?.shipment) throw conflict('refusal.alreadySent');

  await context.db
    .insertInto('parcels')
    .values({ offerId: id, recipientId, ...address })
    .onConflict(clash => clash.columns(['offerId', 'recipientId']).doUpdateSet(address))
    .execute();
  await noteStep(context, id);
  await tell(context, deal, { kind: 'addressGiven', actor: offer.role }, Boolean(parcel));
}

export async function setShipment(
  context: Transaction,
  id: number,
  senderId: number,
  shipment: Shipment,
): Promise<void> {
  const [deal, offer] = await findDealBy(context, id, senderId, 'cod');
  const parcel = deal.parcels.find(each => each.recipientId !== senderId);
  if (!parcel)
    throw conflict(getsParcel(otherParty(offer.role), offer) ? 'refusal.noAddressYet' : 'refusal.sendsNoParcel');
  if (parcel.carrier === shipment.carrier && parcel.trackingNumber === shipment.trackingNumber) return;

  await context.db
    .updateTable('parcels')
    .set(shipment)
    .where('offerId', '=', id)
    .where('recipientId', '=', parcel.recipientId)
    .execute();
  await noteStep(context, id);
  await tell(context, deal, { kind: 'shipped', actor: offer.role }, parcel.carrier !== null);
}
