import type { SqlBool, Updateable } from 'kysely';
import type { Row, Tables } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { PARTIES } from '#src/utils/rules/ad/adTerms';
import { DAY, HOUR } from '#src/utils/rules/core/time';
import { trackingUrl } from '#src/utils/rules/offer/handoverInput';
import { ADDRESS_KEPT_DAYS, isDue, OBJECTION_TIME_DAYS, type DealProgress } from '#src/utils/rules/offer/handoverSteps';
import { confirmers } from '#src/utils/rules/offer/offerStates';
import type { Offer } from '#src/utils/rules/offer/offerViews';

// How far an agreed deal has come, and what the clock has to do about it next.

const STALLED_AFTER = 3 * DAY;
export const MEETING_REMINDER = 2 * HOUR;

type Deal = Row<'offers'> & { parcels: Row<'parcels'>[]; isBlocked?: SqlBool };

export function progressOf(deal: Deal): Pick<Offer, keyof DealProgress | 'completesAt' | 'stalled'> {
  const { type, handover, meetingAt, meetingPlace, meetingBy } = deal;
  const completesAt = timesOf(deal).complete;
  return {
    type,
    handover,
    confirmedBy: confirmers(deal),
    completesAt: completesAt ? new Date(completesAt).toISOString() : null,
    stalled: deal.status === 'accepted' && deal.completedAt === null && deal.isStalled === 1,
    meeting:
      meetingAt && meetingBy
        ? {
            at: new Date(meetingAt).toISOString(),
            place: meetingPlace ?? '',
            proposedBy: meetingBy,
            agreed: deal.isMeetingAgreed === 1,
          }
        : null,
    parcels: deal.parcels.map(({ recipientId, name, street, postcode, town, country, carrier, trackingNumber }) => ({
      to: recipientId === deal.sellerId ? 'seller' : 'buyer',
      address: deal.isBlocked ? null : { name, street, postcode, town, country },
      shipment: carrier && { carrier, trackingNumber, trackingUrl: trackingUrl({ carrier, trackingNumber }) },
    })),
  };
}

export type Chore = 'erase' | 'complete' | 'remindOfMeeting' | 'remind';

/** When each of the clock's chores is due, if it is to be done at all. */
export function timesOf(deal: Deal): Partial<Record<Chore, number | false>> {
  if (deal.status !== 'accepted') return {};
  if (deal.completedAt !== null)
    return {
      erase: (deal.parcels.length > 0 || deal.meetingAt !== null) && deal.completedAt + ADDRESS_KEPT_DAYS * DAY,
    };
  const claimedAt = deal.sellerConfirmedAt ?? deal.buyerConfirmedAt;
  const meetingAt = deal.isMeetingAgreed === 1 && claimedAt === null && deal.meetingAt;
  return {
    complete: claimedAt !== null && claimedAt + OBJECTION_TIME_DAYS * DAY,
    remindOfMeeting: deal.isMeetingReminded === 0 && !!meetingAt && meetingAt - MEETING_REMINDER,
    remind: deal.isStalled === 0 && Math.max(deal.steppedAt ?? 0, meetingAt || 0) + STALLED_AFTER,
  };
}

/** The one way to change an agreed deal's row. It works out whose turn it is, and when the clock is next needed. */
export async function planDeal({ db }: Transaction, id: number, changes: Updateable<Tables['offers']>): Promise<void> {
  const before = await db.selectFrom('offers').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const parcels = await db.selectFrom('parcels').selectAll().where('offerId', '=', id).execute();
  const deal = { ...before, ...changes, parcels };
  const isUnderWay = deal.status === 'accepted' && deal.completedAt === null;
  const [isSellerDue, isBuyerDue] = PARTIES.map(role => Number(isUnderWay && isDue(role, progressOf(deal))));
  const times = Object.values(timesOf(deal)).filter(time => time !== false);
  const dueAt = times.length > 0 ? Math.min(...times) : null;
  await db
    .updateTable('offers')
    .set({ ...changes, isSellerDue, isBuyerDue, dueAt })
    .where('id', '=', id)
    .execute();
}

/** The same for a step of either side's, from which the three days start anew. */
export function noteStep(context: Transaction, id: number, changes: Updateable<Tables['offers']> = {}): Promise<void> {
  return planDeal(context, id, { ...changes, steppedAt: context.now(), isStalled: 0 });
}

/** Where the two live and meet is kept no longer than the deal needs it. */
export async function eraseWhereabouts(context: Transaction, id: number): Promise<void> {
  await context.db.deleteFrom('parcels').where('offerId', '=', id).execute();
  await planDeal(context, id, { meetingAt: null, meetingPlace: null, meetingBy: null, isMeetingAgreed: 0 });
}
