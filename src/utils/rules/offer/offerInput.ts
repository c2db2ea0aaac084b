import * as z from 'zod';
import { HANDOVER_IDS, handoversOf } from '#src/utils/rules/ad/adTerms';
import type { Ad } from '#src/utils/rules/ad/adViews';
import {
  conditionField,
  type FieldErrors,
  idField,
  moneyField,
  NO_TOP_UP,
  payerField,
  platformField,
  readMoney,
  readTopUp,
  refuse,
  textField,
} from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { centsOf, formatMoney } from '#src/utils/rules/core/money';
import { cleanText } from '#src/utils/rules/core/text';
import { PLATFORMS } from '#src/utils/rules/game/platforms';
import { OFFER_STATUSES } from './offerStates';
import type { Offer } from './offerViews';

const shared = {
  handover: z.enum(HANDOVER_IDS, 'Choose a handover'),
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
    amount: readMoney(context, 'amount', input.amount, { min: LIMITS.minPriceCents, required: 'Enter your price' }),
    offeredAdId: null,
    offeredGameId: null,
    offeredPlatformId: null,
    offeredCondition: null,
  }));

const COPY_ERRORS = {
  offeredGameId: 'Choose the game you offer',
  offeredPlatformId: 'Choose a platform',
  offeredCondition: 'Choose a condition',
};

/** The copy is one of the buyer's ads, or is described by its game, platform and condition. */
const exchangeOffer = z
  .object({
    type: z.literal('exchange'),
    offeredAdId: idField('Choose one of your own ads').nullish(),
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

export const offerInput = z.discriminatedUnion('type', [priceOffer, exchangeOffer], 'Choose price or exchange');
export type OfferInput = z.output<typeof offerInput>;

/** What is wrong with a well-formed offer, given the ad that it is for. An offered ad's copy must be filled in. */
export function offerMismatches(offer: OfferInput, ad: Ad): FieldErrors {
  const errors: FieldErrors = {};
  if (!handoversOf(ad).includes(offer.handover)) errors.handover = 'The seller does not offer this handover';

  if (offer.type === 'exchange') {
    if (ad.exchangeMode === 'off') errors.type = 'This ad takes no exchanges';
    else if (ad.exchangeGame) {
      const { exchangeGame: game, exchangePlatformId: platformId } = ad;
      if (game.id !== String(offer.offeredGameId) || (platformId && platformId !== offer.offeredPlatformId))
        errors[offeredField(offer)] =
          `The seller only swaps for ${game.title}${platformId ? ` on ${PLATFORMS[platformId].name}` : ''}`;
    }
  } else if (ad.priceMode === 'fixed' && ad.price !== null && offer.amount !== centsOf(ad.price)) {
    errors.amount = `The price is fixed at ${formatMoney(ad.price)}`;
  } else if (ad.minOffer !== null && (offer.amount ?? 0) < centsOf(ad.minOffer)) {
    errors.amount = `The seller takes offers from ${formatMoney(ad.minOffer)}`;
  }
  return errors;
}

/** `from` is the state that the caller saw: a withdrawal that crosses an acceptance must lose, not undo it. */
export const answerInput = z
  .object({ from: z.enum(OFFER_STATUSES, 'Use pending or accepted').optional() })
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
export function counterMismatches(counter: CounterInput, offer: Offer): FieldErrors {
  if (offer.type === 'price') {
    if (counter.amount === null) return { amount: 'Enter your price' };
    return counter.amount === centsOf(offer.amount ?? 0) ? { amount: 'Change the price, or accept the offer' } : {};
  }
  if (counter.amount !== null) return { amount: 'An exchange is countered with a top-up' };
  const isSame =
    (counter.topUpAmount ?? 0) === centsOf(offer.topUpAmount ?? 0) && counter.topUpPayer === offer.topUpPayer;
  return isSame ? { topUpAmount: 'Change the top-up, or accept the offer' } : {};
}

const dealField = idField('Give the id of the accepted offer, or null').nullish();

/**
 * `offerId` is the accepted offer that the game went to, or null for someone else. Left out, it is any accepted offer.
 * `seenOfferId` is the one that the seller knew of, so that a later deal is not called off unasked.
 */
export const saleInput = z
  .object({ offerId: dealField, seenOfferId: dealField })
  .nullish()
  .transform(input => ({ offerId: input?.offerId, seenOfferId: input?.seenOfferId }));
