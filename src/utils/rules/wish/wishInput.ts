import * as z from 'zod';
import { REGIONS } from '#src/utils/rules/ad/copyFacts';
import { idField, moneyField, oneOf, platformField, readMoney, saying } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { latitude, longitude, placeLabel } from '#src/utils/rules/search/searchInput';

const FARTHEST_WISH_KM = 25_000;
const BAD_DISTANCE = saying('invalid.distance', { max: FARTHEST_WISH_KM });

const terms = z.object({
  platformId: platformField.nullish(),
  maxPrice: moneyField,
  maxKm: z.number(BAD_DISTANCE).int(BAD_DISTANCE).min(1, BAD_DISTANCE).max(FARTHEST_WISH_KM, BAD_DISTANCE).nullish(),
  near: z.object({ lat: latitude, lng: longitude, label: placeLabel }, saying('invalid.position')).nullish(),
  region: oneOf(REGIONS).nullish(),
  boxedOnly: z.boolean(saying('invalid.boolean')).optional(),
  alertsOn: z.boolean(saying('invalid.boolean')).optional(),
});

/** A field that is left out stays as it is, and null clears it. The price goes in as euros and comes out as cents. */
export const wishChanges = terms.transform((input, context) => ({
  ...input,
  maxPrice:
    input.maxPrice === undefined
      ? undefined
      : readMoney(context, 'maxPrice', input.maxPrice, { min: LIMITS.minPriceCents }),
}));
export type WishChanges = z.output<typeof wishChanges>;

export const wishInput = z
  .object({
    gameId: idField('invalid.game'),
    /** That of an item which was removed, to put it back. */
    createdAt: z.iso.datetime(saying('invalid.createdAt')).optional(),
  })
  .and(wishChanges);
export type WishInput = z.output<typeof wishInput>;
