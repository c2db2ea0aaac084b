import { hasBlocked, holds } from '#server/features/members/blocks';
import { endOffers } from '#server/features/offers/endOffers';
import { steppedJob } from '#server/infra/jobs/steps';
import { otherParty, PARTIES } from '#src/utils/rules/ad/adTerms';

/** Each offer ends as the blocker could have ended it by hand, so neither its state nor its mail tells of a block. */
export const endOffersBetween = steppedJob<{ blockerId: number; blockedId: number }>(
  'end offers after a block',
  ({ blockerId, blockedId }) =>
    PARTIES.map(role =>
      endOffers({
        among: offers =>
          offers.where(`offers.${role}Id`, '=', blockerId).where(`offers.${otherParty(role)}Id`, '=', blockedId),
        actor: role,
        asByHand: true,
      }),
    ),
  // Once the block is lifted, the two may have made new offers.
  { isWanted: ({ db }, { blockerId, blockedId }) => holds(db, hasBlocked(blockerId, blockedId)) },
);
