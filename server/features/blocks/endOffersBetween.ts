import { hasBlocked, holds } from '#server/features/members/blocks';
import { endOffersAs, MOVED_OFFER_FIELDS } from '#server/features/offers/moveOffers';
import type { Transaction } from '#server/infra/db/transaction';
import { ROWS_PER_STEP, steppedJob } from '#server/infra/jobs/steps';
import { otherParty, type Party } from '#src/utils/rules/ad/adTerms';
import { isStillOpen } from '#src/utils/rules/offer/offerStates';

interface Parting {
  blockerId: number;
  blockedId: number;
  /** The blocker's. */
  role: Party;
  afterId: number;
}

const ROLES: Party[] = ['seller', 'buyer'];

export const endOffersBetween = steppedJob<Parting>('end offers after a block', async (context, work) => {
  // Once the block is lifted, the two may have made new offers.
  if (!(await holds(context.db, hasBlocked(work.blockerId, work.blockedId)))) return null;
  for (const role of ROLES.slice(ROLES.indexOf(work.role))) {
    const afterId = await endSome(context, role === work.role ? work : { ...work, role, afterId: 0 });
    if (afterId !== null) return { ...work, role, afterId };
  }
  return null;
});

/**
 * Each offer ends as the blocker could have ended it by hand, so neither its state nor its mail tells of a block.
 * Returns the id to go on after, or null.
 */
async function endSome(context: Transaction, { blockerId, blockedId, role, afterId }: Parting): Promise<number | null> {
  const offers = await context.db
    .selectFrom('offers')
    .innerJoin('ads', 'ads.id', 'offers.adId')
    .select([...MOVED_OFFER_FIELDS, 'offers.createdAt', 'proposedBy', 'soldAt'])
    .where(`offers.${role}Id`, '=', blockerId)
    .where(`offers.${otherParty(role)}Id`, '=', blockedId)
    .where('offers.id', '>', afterId)
    .orderBy('offers.id')
    .limit(ROWS_PER_STEP)
    .execute();
  const open = offers.filter(offer => isStillOpen(offer, context.now()));
  await endOffersAs(context, open, role);
  return offers[ROWS_PER_STEP - 1]?.id ?? null;
}
