import * as z from 'zod';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { REGIONS } from '#src/utils/rules/ad/copyFacts';
import {
  idField,
  moneyField,
  oneOf,
  platformField,
  readMoney,
  refuse,
  saying,
  textField,
} from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { cursorField } from '#src/utils/rules/core/paging';
import { cleanLine } from '#src/utils/rules/core/text';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { countryField } from '#src/utils/rules/member/accountInput';
import type { Position } from '#src/utils/rules/place/distance';
import { METHOD_IDS, POSTED_IDS, SORTS } from './searchTerms';

export const queryText = z
  .string(saying('invalid.searchText'))
  .max(LIMITS.queryLength, saying('invalid.tooLong', { max: LIMITS.queryLength }))
  .default('');

function numberField(min: number, max: number): z.ZodType<number> {
  const message = saying('invalid.numberRange', { min, max });
  return z.coerce.number(message).min(min, message).max(max, message);
}

function listField<Value extends string>(values: readonly Value[]): z.ZodOptional<z.ZodType<Value[]>> {
  const message = saying('invalid.listOf', { values: values.join(', ') });
  return z
    .string(message)
    .transform(text =>
      text
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .pipe(z.array(z.enum(values, message)))
    .optional();
}

export const [latitude, longitude] = [numberField(-90, 90), numberField(-180, 180)];
export const positionFields = { lat: latitude.optional(), lng: longitude.optional() };
/** What the member calls a position. Empty for a device's. */
export const placeLabel = textField(LIMITS.titleLength, cleanLine).default('');

export const viewerQuery = z.object(positionFields).transform(({ lat, lng }) => ({ position: positionOf(lat, lng) }));

export function positionOf(lat?: number, lng?: number): Position | null {
  return lat !== undefined && lng !== undefined ? { lat, lng } : null;
}

export const adQuery = z
  .object({
    q: queryText,
    gameId: idField('invalid.gameId').optional(),
    priceMin: moneyField,
    priceMax: moneyField,
    ...positionFields,
    maxKm: numberField(0, 25_000).optional(),
    posted: oneOf(POSTED_IDS).optional(),
    platforms: listField(PLATFORM_IDS),
    methods: listField(METHOD_IDS),
    regions: listField(REGIONS),
    conditions: listField(CONDITION_IDS),
    /** It leaves out the ads without a rating. */
    maxAge: numberField(0, 120).optional(),
    /** Without one, the closest titles come first, and then the newest. */
    sort: oneOf(SORTS).optional(),
    cursor: cursorField,
  })
  .transform((input, context) => {
    const { q, gameId, lat, lng, maxKm, posted, platforms, methods, regions, conditions, maxAge, sort, cursor } = input;
    const priceMin = readMoney(context, 'priceMin', input.priceMin, { max: 100 * LIMITS.maxPriceCents });
    const priceMax = readMoney(context, 'priceMax', input.priceMax, { max: 100 * LIMITS.maxPriceCents });
    if (priceMin !== null && priceMax !== null && priceMin > priceMax) {
      refuse(context, 'priceMax', 'invalid.priceOrder');
    }
    const position = positionOf(lat, lng);
    if (!position && (lat !== undefined || lng !== undefined || maxKm !== undefined || sort === 'nearest')) {
      refuse(context, lat === undefined ? 'lat' : 'lng', 'invalid.position');
    }
    return {
      q,
      gameId,
      priceMin,
      priceMax,
      position,
      maxKm,
      posted,
      platforms,
      methods,
      regions,
      conditions,
      maxAge,
      sort,
      cursor,
    };
  });
export type AdQuery = z.output<typeof adQuery>;

export const gameQuery = z.object({ q: queryText, platform: platformField.optional(), cursor: cursorField });
export type GameQuery = z.output<typeof gameQuery>;

export const placeQuery = z.object({ q: queryText, country: countryField.optional() });

export const gameRequest = z.object({
  title: textField(LIMITS.titleLength, cleanLine).min(1, saying('invalid.title')),
  platformId: platformField.nullish(),
});
