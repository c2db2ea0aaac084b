import { announceTo } from '#server/features/offers/offerMail';
import { eraseWhereabouts, planDeal, progressOf, timesOf, type Chore } from '#server/features/offers/progress';
import { findOffer, type OfferRow } from '#server/features/offers/read';
import { completeUnopposed } from '#server/features/selling/confirmDeal';
import type { Transaction } from '#server/infra/db/transaction';
import { eachRow } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import type { Party } from '#src/utils/rules/ad/adTerms';
import { MINUTE } from '#src/utils/rules/core/time';
import type { ReminderKind } from '#src/utils/rules/offer/activityViews';
import { stepFor } from '#src/utils/rules/offer/handoverSteps';

// What the clock does about agreed deals.

const CHORES: Record<Chore, (context: Transaction, deal: OfferRow) => Promise<void>> = {
  erase: (context, deal) => eraseWhereabouts(context, deal.id),
  complete: completeUnopposed,
  async remindOfMeeting(context, deal) {
    await planDeal(context, deal.id, { isMeetingReminded: 1 });
    // After an outage it may be over.
    if (Number(deal.meetingAt) > context.now())
      await announceTo(context, deal, { seller: 'meetingSoon', buyer: 'meetingSoon' });
  },
  async remind(context, deal) {
    await planDeal(context, deal.id, { isStalled: 1 });
    const kindFor = (role: Party): ReminderKind => (stepFor(role, progressOf(deal)) ? 'reminded' : 'stalled');
    await announceTo(context, deal, { seller: kindFor('seller'), buyer: kindFor('buyer') });
  },
};

/** Each chore sets the time of the next, so a deal is selected until none is due. */
async function doNextChore(context: Transaction, id: number): Promise<void> {
  const deal = await findOffer(context, id);
  const due = Object.entries(timesOf(deal)).find(([, time]) => time && time <= context.now());
  await (due ? CHORES[due[0] as Chore](context, deal) : planDeal(context, id, {}));
}

export const followDeals = steppedJob(
  'follow deals',
  () => [
    eachRow({
      rows: ({ db, now }) => db.selectFrom('offers').select('id').where('dueAt', '<=', now()),
      act: (context, { id }) => doNextChore(context, id),
    }),
  ],
  { every: 5 * MINUTE },
);
