import { otherParty } from '#src/utils/rules/ad/adTerms';
import { RATING_DAYS } from '#src/utils/rules/offer/offerStates';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import type { RatingInput } from '#src/utils/rules/offer/ratingInput';
import { phrase, type Phrase } from '#src/utils/text/phrase';
import type { Context } from '#server/context';
import { findOffer, toOffer } from '#server/features/offers/read';
import type { Row } from '#server/infra/db/schema';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { conflict } from '#server/infra/errors';

/** Only words the refusal. `canRate` is the rule. */
function whyNotRatable({ myRating, otherId, status, calledOff }: Offer): Phrase {
  if (myRating) return 'refusal.alreadyRated';
  if (status !== 'accepted' && !calledOff) return 'refusal.noDealToRate';
  if (otherId === null) return 'refusal.memberDeleted';
  return phrase('refusal.ratingTimeOver', { days: RATING_DAYS });
}

async function count({ db }: Transaction, memberId: number, positive: boolean, change: 1 | -1): Promise<void> {
  const column = positive ? 'goodRatings' : 'badRatings';
  await db
    .updateTable('users')
    .set(column, user => user(column, '+', change))
    .where('id', '=', memberId)
    .execute();
}

/** Two friends could otherwise deal again and again to pile up ratings. */
async function retireEarlierRating(context: Transaction, raterId: number, ratedId: number): Promise<void> {
  const earlier = await context.db
    .selectFrom('ratings')
    .select(['id', 'positive'])
    .where('raterId', '=', raterId)
    .where('ratedId', '=', ratedId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!earlier) return;
  await context.db.updateTable('ratings').set({ isLatest: 0 }).where('id', '=', earlier.id).execute();
  await count(context, ratedId, Boolean(earlier.positive), -1);
}

type NewRating = RatingInput & Pick<Row<'ratings'>, 'offerId' | 'raterId' | 'ratedId'>;

/** Keeps the rated member's counts in step with the rows. */
export async function addRating(context: Transaction, rating: NewRating): Promise<void> {
  const { raterId, ratedId, positive } = rating;
  await retireEarlierRating(context, raterId, ratedId);
  await context.db
    .insertInto('ratings')
    .values({ ...rating, positive: Number(positive), isLatest: 1, createdAt: context.now() })
    .execute();
  await count(context, ratedId, positive, 1);
}

export function rateDeal(outer: Context, offerId: number, raterId: number, input: RatingInput): Promise<Offer> {
  return inTransaction(outer, async context => {
    const row = await findOffer(context, offerId);
    const offer = toOffer(context, row, raterId);
    if (!offer.canRate) throw conflict(whyNotRatable(offer));

    await addRating(context, { offerId, raterId, ratedId: row[`${otherParty(offer.role)}Id`], ...input });
    return toOffer(context, await findOffer(context, offerId), raterId);
  });
}
