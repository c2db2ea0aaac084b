import * as z from 'zod';
import { HANDOVER_IDS } from '#src/utils/rules/ad/adTerms';
import type { Ad } from '#src/utils/rules/ad/adViews';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import {
  conditionField,
  idField,
  moneyField,
  NO_TOP_UP,
  payerField,
  platformField,
  readMoney,
  readTopUp,
  refuse,
  saying,
  textField,
  type Problems,
} from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { centsOf } from '#src/utils/rules/core/money';
import { cleanText } from '#src/utils/rules/core/text';
import { isForAdults } from '#src/utils/rules/game/ageRatings';
import { PLATFORMS } from '#src/utils/rules/game/platforms';
import { phrase, type Phrase } from '#src/utils/text/phrase';
import { OFFER_STATUSES } from './offerStates';
import { commonHandovers, pricesOf, type OfferType } from './offerTerms';
import type { Offer } from './offerViews';

function adIdsField(max: number): z.ZodType<number[], string[] | null | undefined> {
  return z
    .array(idField('invalid.adId'), saying('invalid.adId'))
    .max(max, saying('invalid.tooManyGames', { max: LIMITS.gamesOnOneSide }))
    .nullish()
    .transform(ids => [...new Set(ids)]);
}

const shared = {
  handover: z.enum(HANDOVER_IDS, saying('invalid.handover')),
  message: textField(LIMITS.messageLength, cleanText)
    .nullish()
    .transform(text => text ?? ''),
  /** Needed for a game that is rated 18. */
  isAdult: z.boolean(saying('invalid.boolean')).optional(),
  /** The version of the ad that the buyer read, so that nobody agrees to terms they never saw. */
  adUpdatedAt: z.string().max(40).optional(),
  /** Further ads of the same seller, and the versions of them that the buyer read, by id. */
  extraAdIds: adIdsField(LIMITS.gamesOnOneSide - 1),
  extraUpdatedAt: z.record(z.string(), z.string().max(40)).optional(),
};

const priceOffer = z
  .object({ type: z.literal('price'), amount: moneyField, ...shared })
  .transform((input, context) => ({
    ...input,
    ...NO_TOP_UP,
    amount: readMoney(context, 'amount', input.amount, { min: LIMITS.minPriceCents, required: 'invalid.yourPrice' }),
    offeredAdIds: [],
    offeredGameId: null,
    offeredPlatformId: null,
    offeredCondition: null,
  }));

const COPY_ERRORS = {
  offeredGameId: 'invalid.offeredGame',
  offeredPlatformId: 'invalid.platform',
  offeredCondition: 'invalid.condition',
} as const;

/** The copies are some of the buyer's ads, or one that is described by its game, platform and condition. */
const exchangeOffer = z
  .object({
    type: z.literal('exchange'),
    offeredAdId: idField('invalid.ownAd').nullish(),
    offeredAdIds: adIdsField(LIMITS.gamesOnOneSide),
    offeredGameId: idField(COPY_ERRORS.offeredGameId).nullish(),
    offeredPlatformId: platformField.nullish(),
    offeredCondition: conditionField.nullish(),
    topUpAmount: moneyField,
    topUpPayer: payerField,
    ...shared,
  })
  .transform(({ offeredAdId, ...input }, context) => {
    const offeredAdIds = [...new Set([...(offeredAdId ? [offeredAdId] : []), ...input.offeredAdIds])];
    if (offeredAdIds.length > LIMITS.gamesOnOneSide)
      refuse(context, 'offeredAdIds', phrase('invalid.tooManyGames', { max: LIMITS.gamesOnOneSide }));
    const { offeredGameId = null, offeredPlatformId = null, offeredCondition = null } = input;
    const copy = { offeredGameId, offeredPlatformId, offeredCondition };
    for (const field of Object.keys(copy) as (keyof typeof copy)[])
      if (offeredAdIds.length === 0 && !copy[field]) refuse(context, field, COPY_ERRORS[field]);
    return { ...input, ...copy, offeredAdIds, amount: null, ...readTopUp(context, input) };
  });

/** The field to blame for the game that is offered. */
export function offeredField(offer: OfferInput): 'offeredAdId' | 'offeredGameId' {
  return offer.offeredAdIds.length > 0 ? 'offeredAdId' : 'offeredGameId';
}

export const offerInput = z.discriminatedUnion('type', [priceOffer, exchangeOffer], saying('invalid.offerType'));
export type OfferInput = z.output<typeof offerInput>;

type OfferedCopy = { gameId: string | number; platformId: string };

function takesOneOf({ exchangeGameId, exchangePlatformId }: Listing, copies: OfferedCopy[]): boolean {
  const isWanted = ({ gameId, platformId }: OfferedCopy): boolean =>
    String(gameId) === exchangeGameId && (exchangePlatformId ?? platformId) === platformId;
  return exchangeGameId === null || copies.some(isWanted);
}

/** Why an ad cannot be part of an offer of this type, or null. */
function obstacleToAdding(extra: Listing, type: OfferType): Phrase | null {
  if (type === 'price') return extra.priceMode === 'swap' ? 'invalid.swapOnly' : null;
  return extra.exchangeMode === 'off' ? 'invalid.noExchange' : null;
}

/** Whether one offer of this type can ask for all these ads. The first may be reserved, as it could be by itself. */
export function goTogether(ads: Listing[], type: OfferType): boolean {
  return (
    commonHandovers(ads).length > 0 &&
    ads.every((ad, index) => !obstacleToAdding(ad, type) && !(index > 0 && ad.reserved))
  );
}

/** What is wrong with a well-formed offer, given the ads that it asks for and the copies that it gives. */
export function offerMismatches(offer: OfferInput, ad: Ad, extras: Listing[], copies: OfferedCopy[]): Problems {
  const errors: Problems = {};
  const ads = [ad, ...extras];
  if (!commonHandovers(ads).includes(offer.handover)) errors.handover = 'invalid.handoverNotOffered';
  if (ads.some(isForAdults) && !offer.isAdult) errors.isAdult = 'invalid.confirmAge';
  const unfit = extras.find(
    extra => obstacleToAdding(extra, offer.type) || (offer.type === 'exchange' && !takesOneOf(extra, copies)),
  );
  if (unfit) errors.extraAdIds = phrase('invalid.notOnTheseTerms', { title: unfit.title });

  const obstacle = obstacleToAdding(ad, offer.type);
  const { asked, least, isFixed } = pricesOf(ads);
  if (obstacle) errors.type = obstacle;
  else if (offer.type === 'exchange') {
    const { exchangeGame: game, exchangePlatformId: platformId } = ad;
    if (game && !takesOneOf(ad, copies))
      errors[offeredField(offer)] = platformId
        ? phrase('invalid.onlyForGameOn', { title: game.title, platform: PLATFORMS[platformId].name })
        : phrase('invalid.onlyForGame', { title: game.title });
  } else if (isFixed && offer.amount !== centsOf(asked)) {
    errors.amount = phrase('invalid.priceIsFixed', { price: asked });
  } else if ((offer.amount ?? 0) < centsOf(least)) {
    errors.amount = phrase('invalid.belowMinimum', { price: least });
  }
  return errors;
}

/** `from` is the state that the caller saw: a withdrawal that crosses an acceptance must lose, not undo it. */
export const answerInput = z
  .object({ from: z.enum(OFFER_STATUSES, saying('invalid.from')).optional() })
  .nullish()
  .transform(input => ({ from: input?.from ?? 'pending' }));

/** A price offer is countered with `amount`, and an exchange with the top-up, where none means a straight swap. */
export const counterInput = z
  .object({
    amount: moneyField,
    topUpAmount: moneyField,
    topUpPayer: payerField,
    message: shared.message,
    dropAdIds: adIdsField(2 * LIMITS.gamesOnOneSide),
  })
  .transform((input, context) => ({
    dropAdIds: input.dropAdIds,
    message: input.message,
    amount: readMoney(context, 'amount', input.amount, { min: LIMITS.minPriceCents }),
    ...readTopUp(context, input),
  }));
export type CounterInput = z.output<typeof counterInput>;

export function keptItems<Item extends { adId: string | number | null }>(
  items: Item[],
  dropAdIds: (string | number)[],
): Item[] {
  return items.filter(item => !dropAdIds.some(id => String(id) === String(item.adId)));
}

/** What is wrong with a well-formed counter, given the offer that it answers. */
export function counterMismatches(counter: CounterInput, offer: Offer): Problems {
  const kept = keptItems(offer.items, counter.dropAdIds);
  const isDropping = counter.dropAdIds.length > 0;
  if (kept.length + counter.dropAdIds.length !== offer.items.length) return { dropAdIds: 'invalid.notInOffer' };
  if (offer.items.some(item => !kept.some(({ owner }) => owner === item.owner)))
    return { dropAdIds: 'invalid.keepOneGame' };
  if (offer.isPurchase && !isDropping) return { dropAdIds: 'invalid.dropToCounter' };
  if (offer.type === 'price') {
    if (counter.amount === null) return { amount: 'invalid.yourPrice' };
    return !isDropping && counter.amount === centsOf(offer.amount ?? 0) ? { amount: 'invalid.samePrice' } : {};
  }
  if (counter.amount !== null) return { amount: 'invalid.counterWithTopUp' };
  const isSame =
    (counter.topUpAmount ?? 0) === centsOf(offer.topUpAmount ?? 0) && counter.topUpPayer === offer.topUpPayer;
  return isSame && !isDropping ? { topUpAmount: 'invalid.sameTopUp' } : {};
}

const dealField = idField('invalid.dealId').nullish();

/**
 * `offerId` is the accepted offer that the game went to, or null for someone else. Left out, it is any accepted offer.
 * `seenOfferId` is the one that the seller knew of, so that a later deal is not called off unasked.
 */
export const saleInput = z
  .object({ offerId: dealField, seenOfferId: dealField })
  .nullish()
  .transform(input => ({ offerId: input?.offerId, seenOfferId: input?.seenOfferId }));
