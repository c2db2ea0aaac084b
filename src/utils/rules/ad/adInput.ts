import * as z from 'zod';
import {
  conditionField,
  idField,
  moneyField,
  NO_TOP_UP,
  oneOf,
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
import { cleanLine, cleanText } from '#src/utils/rules/core/text';
import { AGE_RATINGS } from '#src/utils/rules/game/ageRatings';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import { EXCHANGE_MODES, PRICE_MODES } from './adTerms';
import { REGIONS } from './copyFacts';

const game = z.object({
  gameId: idField('invalid.game'),
  platformId: platformField,
  edition: textField(LIMITS.editionLength, cleanLine)
    .nullish()
    .transform(edition => edition || null),
});

/** In an edit of the same game, an optional fact that is left out stays as it is. */
const condition = z.object({
  condition: conditionField,
  region: oneOf(REGIONS).nullish(),
  hasManual: z.boolean(saying('invalid.boolean')).nullish(),
  /** It counts only for a game that the catalogue has no rating for. */
  ageRating: oneOf(AGE_RATINGS).nullish(),
});

const price = z
  .object({ priceMode: z.enum(PRICE_MODES, saying('invalid.priceMode')), price: moneyField, minOffer: moneyField })
  .transform((input, context) => {
    if (input.priceMode === 'swap') return { priceMode: input.priceMode, price: null, minOffer: null };
    const fixed = input.priceMode === 'fixed';
    const asking = readMoney(context, 'price', input.price, {
      min: LIMITS.minPriceCents,
      required: fixed ? 'invalid.priceRequired' : undefined,
    });
    const minOffer = fixed ? null : readMoney(context, 'minOffer', input.minOffer);
    // No buyer can offer less.
    if (minOffer) readMoney(context, 'minOffer', input.minOffer, { min: LIMITS.minPriceCents });
    if (asking !== null && minOffer !== null && minOffer > asking) {
      refuse(context, 'minOffer', 'invalid.minimumAbovePrice');
    }
    return { priceMode: input.priceMode, price: asking, minOffer };
  });

const exchange = z
  .object({
    exchangeMode: z.enum(EXCHANGE_MODES, saying('invalid.exchangeMode')).default('off'),
    exchangeGameId: idField('invalid.wantedGame').nullish(),
    /** Null for any platform. */
    exchangePlatformId: platformField.nullish(),
    topUpAmount: moneyField,
    topUpPayer: payerField,
    priceMode: z.unknown().optional(),
  })
  .refine(input => input.priceMode !== 'swap' || input.exchangeMode !== 'off', {
    path: ['exchangeMode'],
    message: saying('invalid.swapOnlyNeedsExchange'),
  })
  .transform((input, context) => ({
    exchangeMode: input.exchangeMode,
    exchangeGameId:
      input.exchangeMode === 'specific'
        ? (input.exchangeGameId ?? refuse(context, 'exchangeGameId', 'invalid.wantedGame'))
        : null,
    exchangePlatformId: input.exchangeMode === 'specific' ? (input.exchangePlatformId ?? null) : null,
    ...(input.exchangeMode === 'off' ? NO_TOP_UP : readTopUp(context, input)),
  }));

const handover = z
  .object({
    inPerson: z.boolean(saying('invalid.boolean')).default(false),
    codEnabled: z.boolean(saying('invalid.boolean')).default(false),
    deliveryCost: moneyField,
    placeId: idField('invalid.place').nullish(),
    town: textField(LIMITS.queryLength, cleanLine).nullish(),
  })
  .transform((input, context) => {
    if (!input.inPerson && !input.codEnabled) refuse(context, 'inPerson', 'invalid.noHandover');
    const rule = { max: LIMITS.maxDeliveryCents, required: 'invalid.deliveryCostRequired' } as const;
    return {
      ...input,
      deliveryCost: input.codEnabled ? readMoney(context, 'deliveryCost', input.deliveryCost, rule) : null,
    };
  });

const content = z.object({
  description: textField(LIMITS.descriptionLength, cleanText)
    .nullish()
    .transform(text => text ?? ''),
  photos: z
    .array(z.string(saying('invalid.photoId')).max(64, saying('invalid.photoId')), saying('invalid.photoIds'))
    .max(LIMITS.photosPerAd, saying('invalid.tooManyPhotos', { max: LIMITS.photosPerAd }))
    .refine(ids => new Set(ids).size === ids.length, saying('invalid.photoTwice'))
    .default([]),
});

/** The catalogue cannot vouch for a provisional game, so its ad has to show the copy. */
export function photoErrors(game: Pick<GameSummary, 'provisional'> | null, photoCount: number): Problems {
  return game?.provisional && photoCount === 0 ? { photos: 'invalid.photoNeeded' } : {};
}

/** One schema a wizard step. Amounts go in as euros and come out as cents. */
export const AD_SECTIONS = { game, condition, price, exchange, handover, content };

export const adInput = game.and(condition).and(price).and(exchange).and(handover).and(content);
export type AdInput = z.output<typeof adInput>;
/** Drafts, the export and search each have a table by this, so a new field fails to compile until they all know it. */
export type AdField = keyof z.input<typeof adInput>;

export const adEdit = adInput.and(
  z.object({ updatedAt: z.iso.datetime({ offset: true, error: saying('invalid.updatedAt') }).optional() }),
);

export const priceChange = z.object({ price: moneyField });

export const SEVERAL_ACTIONS = ['pause', 'resume', 'delete'] as const;
export const severalAds = z.object({
  ids: z
    .array(idField('invalid.adId'), saying('invalid.adId'))
    .max(LIMITS.gamesOnShelf, saying('invalid.tooManyGames', { max: LIMITS.gamesOnShelf })),
  action: oneOf(SEVERAL_ACTIONS),
});
