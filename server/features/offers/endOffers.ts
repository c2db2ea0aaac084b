// Ends offers that have lost their ad or one of their parties.
import { isAmongOffersOf, isWaiting } from '#server/features/ads/offerSql';
import type { Db } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { allRows, type Stage } from '#server/infra/jobs/stages';
import { steppedJob, workInSteps } from '#server/infra/jobs/steps';
import { PARTIES, type Party } from '#src/utils/rules/ad/adTerms';
import type { EndReason } from '#src/utils/rules/offer/activityViews';
import { isStillOpen } from '#src/utils/rules/offer/offerStates';
import { endOffersAs, MOVED_OFFER_FIELDS, moveOffers, type Why } from './moveOffers';

function selectOffersToEnd(db: Db) {
  return db.selectFrom('offers').select([...MOVED_OFFER_FIELDS, 'offers.createdAt', 'proposedBy']);
}

type Offers = ReturnType<typeof selectOffersToEnd>;

interface Ending extends Why {
  among: (offers: Offers, now: number) => Offers;
  actor: Party;
  /** Otherwise a seller declines and a buyer withdraws, whoever made the offer. */
  asByHand?: boolean;
}

/** Ends those of the offers that are still open. */
export function endOffers({ among, actor, asByHand, ...why }: Ending): Stage {
  return allRows({
    rows: ({ db, now }) => among(selectOffersToEnd(db), now()),
    order: 'offers.id',
    act(context, offers) {
      const open = offers.filter(offer => isStillOpen(offer, context.now()));
      if (asByHand) return endOffersAs(context, open, actor, why);
      return moveOffers(context, open, actor === 'seller' ? 'decline' : 'withdraw', actor, why);
    },
  });
}

export function endOffersOfMember(memberId: number, reason: EndReason): Stage[] {
  return PARTIES.map(role =>
    endOffers({ among: offers => offers.where(`offers.${role}Id`, '=', memberId), actor: role, reason }),
  );
}

interface UpTo {
  reason: EndReason;
  /** Later offers name the ad as it is now. */
  lastOfferId: number;
}

const pendingUpTo = (offers: Offers, now: number, { lastOfferId }: UpTo): Offers =>
  offers.where(isWaiting(now)).where('offers.id', '<=', lastOfferId);

export const declineOffers = steppedJob<UpTo & { adId: number }>('decline offers', work => [
  endOffers({
    among: (offers, now) => pendingUpTo(offers, now, work).where(isAmongOffersOf(work.adId, 'seller')),
    adId: work.adId,
    actor: 'seller',
    reason: work.reason,
  }),
]);

export const withdrawOffers = steppedJob<UpTo & { offeredAdId: number }>('withdraw offers', work => [
  endOffers({
    among: (offers, now) => pendingUpTo(offers, now, work).where(isAmongOffersOf(work.offeredAdId, 'buyer')),
    adId: work.offeredAdId,
    actor: 'buyer',
    asByHand: true,
    reason: work.reason,
  }),
]);

/** By the role of the ad's owner: `seller` in the offers on the ad, and `buyer` in those made with it. */
export type Reasons = Record<Party, EndReason>;

export async function endPendingOffers(context: Transaction, adId: number, reasons: Reasons): Promise<void> {
  const { last } = await context.db
    .selectFrom('offers')
    .select(offer => offer.fn.max<number | null>('id').as('last'))
    .executeTakeFirstOrThrow();
  const lastOfferId = last ?? 0;
  await workInSteps(context, declineOffers, { adId, reason: reasons.seller, lastOfferId });
  await workInSteps(context, withdrawOffers, { offeredAdId: adId, reason: reasons.buyer, lastOfferId });
}
