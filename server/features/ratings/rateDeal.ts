import type { Context } from '#server/context';
import { findOffer, toOffer, type OfferRow } from '#server/features/offers/read';
import type { Row } from '#server/infra/db/schema';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { conflict, invalid } from '#server/infra/errors';
import { idsOf } from '#server/infra/jobs/stages';
import { hasAddress } from '#server/infra/text/addresses';
import { hasLink } from '#server/infra/text/contactDetails';
import { hasPhoneNumber } from '#server/infra/text/phoneNumbers';
import { otherParty } from '#src/utils/rules/ad/adTerms';
import { RATING_DAYS } from '#src/utils/rules/offer/offerStates';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import type { RatingInput } from '#src/utils/rules/offer/ratingInput';
import { phrase, type Phrase } from '#src/utils/text/phrase';
import { recount } from './counting';

/** Only words the refusal. `canRate` is the rule. */
function whyNotRatable({ myRating, otherId, status, calledOff }: Offer, row: OfferRow): Phrase {
  if (myRating) return 'refusal.alreadyRated';
  if (status !== 'accepted' && !calledOff) return 'refusal.noDealToRate';
  if (otherId === null) return 'refusal.memberDeleted';
  if (row.hasLaterDeal) return 'refusal.laterDeal';
  return phrase('refusal.ratingTimeOver', { days: RATING_DAYS });
}

type NewRating = RatingInput & Pick<Row<'ratings'>, 'offerId' | 'raterId' | 'ratedId'>;

/** It takes the place of the rater's earlier one, or two friends could deal again and again to pile up ratings. */
export async function addRating(context: Transaction, rating: NewRating): Promise<void> {
  const { db, now } = context;
  const earlier = await db
    .updateTable('ratings')
    .set({ isLatest: 0 })
    .where('raterId', '=', rating.raterId)
    .where('ratedId', '=', rating.ratedId)
    .where('isLatest', '=', 1)
    .returning('id')
    .execute();
  const added = await db
    .insertInto('ratings')
    .values({ ...rating, positive: Number(rating.positive), isLatest: 1, createdAt: now() })
    .returning('id')
    .execute();
  await recount(context, idsOf([...earlier, ...added]));
}

export function rateDeal(outer: Context, offerId: number, raterId: number, input: RatingInput): Promise<Offer> {
  return inTransaction(outer, async context => {
    const row = await findOffer(context, offerId);
    const offer = toOffer(context, row, raterId);
    if (!offer.canRate) throw conflict(whyNotRatable(offer, row));
    if ([hasAddress, hasLink, hasPhoneNumber].some(isIn => isIn(input.text)))
      throw invalid({ text: 'refusal.ratingWithContact' });

    await addRating(context, { offerId, raterId, ratedId: row[`${otherParty(offer.role)}Id`], ...input });
    return toOffer(context, await findOffer(context, offerId), raterId);
  });
}
