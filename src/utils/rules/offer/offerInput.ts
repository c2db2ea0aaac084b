import * as z from 'zod';
import { HANDOVER_IDS, handoversOf } from '#src/utils/rules/ad/adTerms';
import type { Ad } from '#src/utils/rules/ad/adViews';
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
import { PLATFORMS } from '#src/utils/rules/game/platforms';
import { phrase } from '#src/utils/text/phrase';
import { OFFER_STATUSES } from './offerStates';
import type { Offer } from './offerViews';

const shared = {
  handover: z.enum(HANDOVER_IDS, saying('invalid.handover')),
  message: textField(LIMITS.messageLength, cleanText)
    .nullish()
    .transform(text => text ?? ''),
  /** The version of the ad that the buyer read, so that nobody agrees to terms they never saw. */
  adUpdatedAt: z.string().max(40).optional(),
};

const priceOffer = z
  .object({ type: z.literal('price'), amount: moneyField, ...shared })
  .transform((input, context) => ({
    ...input,
    ...NO_TOP_UP,
    amount: readMoney(context, 'amount', input.amount, { min: LIMITS.minPriceCents, required: 'invalid.yourPrice' }),
    offeredAdId: null,
    offeredGameId: null,
    offeredPlatformId: null,
    offeredCondition: null,
  }));

const COPY_ERRORS = {
  offeredGameId: 'invalid.offeredGame',
  offeredPlatformId: 'invalid.platform',
  offeredCondition: 'invalid.condition',
} as const;

/** The copy is one of the buyer's ads, or is described by its game, platform and condition. */
const exchangeOffer = z
  .object({
    type: z.literal('exchange'),
    offeredAdId: idField('invalid.ownAd').nullish(),
    offeredGameId: idField(COPY_ERRORS.offeredGameId).nullish(),
    offeredPlatformId: platformField.nullish(),
    offeredCondition: conditionField.nullish(),
    topUpAmount: moneyField,
    topUpPayer: payerField,
    ...shared,
  })
  .transform((input, context) => {
    const { offeredAdId = null, offeredGameId = null, offeredPlatformId = null, offeredCondition = null } = input;
    const copy = { offeredGameId, offeredPlatformId, offeredCondition };
    for (const field of Object.keys(copy) as (keyof typeof copy)[])
      if (!offeredAdId && !copy[field]) refuse(context, field, COPY_ERRORS[field]);
    return { ...input, ...copy, offeredAdId, amount: null, ...readTopUp(context, input) };
  });

/** The field to blame for the game that is offered. */
export function offeredField(offer: OfferInput): 'offeredAdId' | 'offeredGameId' {
  return offer.offeredAdId ? 'offeredAdId' : 'offeredGameId';
}

export const offerInput = z.discriminatedUnion('type', [priceOffer, exchangeOffer], saying('invalid.offerType'));
export type OfferInput = z.output<typeof offerInput>;

/** What is wrong with a well-formed offer, given the ad that it is for. An offered ad's copy must be filled in. */
export function offerMismatches(offer: OfferInput, ad: Ad): Problems {
  const errors: Problems = {};
  if (!handoversOf(ad).includes(offer.handover)) errors.handover = 'invalid.handoverNotOffered';

  if (offer.type === 'exchange') {
    if (ad.exchangeMode === 'off') errors.type = 'invalid.noExchange';
    else if (ad.exchangeGame) {
      const { exchangeGame: game, exchangePlatformId: platformId } = ad;
      if (game.id !== String(offer.offeredGameId) || (platformId && platformId !== offer.offeredPlatformId))
        errors[offeredField(offer)] = platformId
          ? phrase('invalid.onlyForGameOn', { title: game.title, platform: PLATFORMS[platformId].name })
          : phrase('invalid.onlyForGame', { title: game.title });
    }
  } else if (ad.priceMode === 'fixed' && ad.price !== null && offer.amount !== centsOf(ad.price)) {
    errors.amount = phrase('invalid.priceIsFixed', { price: ad.price });
  } else if (ad.minOffer !== null && (offer.amount ?? 0) < centsOf(ad.minOffer)) {
    errors.amount = phrase('invalid.belowMinimum', { price: ad.minOffer });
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
  .object({ amount: moneyField, topUpAmount: moneyField, topUpPayer: payerField, message: shared.message })
  .transform((input, context) => ({
    message: input.message,
    amount: readMoney(context, 'amount', input.amount, { min: LIMITS.minPriceCents }),
    ...readTopUp(context, input),
  }));
export type CounterInput = z.output<typeof counterInput>;

/** What is wrong with a well-formed counter, given the offer that it answers. */
export function counterMismatches(counter: CounterInput, offer: Offer): Problems {
  if (offer.type === 'price') {
    if (counter.amount === null) return { amount: 'invalid.yourPrice' };
    return counter.amount === centsOf(offer.amount ?? 0) ? { amount: 'invalid.samePrice' } : {};
  }
  if (counter.amount !== null) return { amount: 'invalid.counterWithTopUp' };
  const isSame =
    (counter.topUpAmount ?? 0) === centsOf(offer.topUpAmount ?? 0) && counter.topUpPayer === offer.topUpPayer;
  return isSame ? { topUpAmount: 'invalid.sameTopUp' } : {};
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
