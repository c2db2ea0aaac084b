import * as z from 'zod';
import type { Draft, DraftsState } from '#src/utils/drafts/drafts';
import { CONDITION_IDS, EXCHANGE_MODES, PARTIES, PRICE_MODES } from '#src/utils/rules/ad/adTerms';
import { photoView } from '#src/utils/rules/ad/cardViews';
import { REGIONS } from '#src/utils/rules/ad/copyFacts';
import { AGE_RATINGS } from '#src/utils/rules/game/ageRatings';
import { gameSummaryView } from '#src/utils/rules/game/gameViews';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { placeNameView } from '#src/utils/rules/place/placeViews';
import type { Format } from './deviceStorage';

const text = z.string();
const habits = z.object({
  platformId: z.enum(PLATFORM_IDS).nullable(),
  inPerson: z.boolean(),
  codEnabled: z.boolean(),
  deliveryCost: text,
});

const form = habits.extend({
  game: gameSummaryView.nullable(),
  edition: text,
  condition: z.enum(CONDITION_IDS).nullable(),
  region: z.enum(REGIONS).nullable(),
  hasManual: z.boolean().nullable(),
  ageRating: z.enum(AGE_RATINGS).nullable(),
  priceMode: z.enum(PRICE_MODES),
  price: text,
  minOffer: text,
  exchangeMode: z.enum(EXCHANGE_MODES),
  exchangeGame: gameSummaryView.nullable(),
  exchangePlatformId: z.enum(PLATFORM_IDS).nullable(),
  topUpAmount: text,
  topUpPayer: z.enum(PARTIES).nullable(),
  place: placeNameView.nullable(),
  description: text,
  photos: z.array(
    z.object({
      key: text,
      local: z.object({ uri: text, bytes: z.number() }).optional(),
      uploaded: photoView.optional(),
      refusal: text.optional(),
      hindrance: text.optional(),
    }),
  ),
});

export const STORED_HABITS: Format<DraftsState['habits']> = {
  schema: z.record(text, habits.extend({ takesAnyGame: z.boolean().optional() })),
};

export const STORED_DROPPED: Format<DraftsState['dropped']> = {
  schema: z.record(text, z.object({ ownerId: text, title: text, at: z.number(), adId: text.nullish() })),
};

export const STORED_LISTS_LEFT: Format<DraftsState['listsLeft']> = {
  schema: z.record(text, z.object({ skipped: z.array(text), rest: text })),
};

/** A migration that adds fields to each form that a draft holds. */
function withFields(fields: object): (old: { form: object; base: { form: object } | null; sent: object[] }) => object {
  const filled = (oldForm: object): object => ({ ...oldForm, ...fields });
  return old => ({
    ...old,
    form: filled(old.form),
    base: old.base && { ...old.base, form: filled(old.base.form) },
    sent: old.sent.map(filled),
  });
}

export const STORED_DRAFT: Format<Draft> = {
  schema: z.object({
    id: text,
    ownerId: text,
    adId: text.nullable(),
    step: z.number(),
    form,
    savedAt: z.number(),
    base: z.object({ form, version: text.nullable() }).nullable(),
    sent: z.array(form),
    shelf: z
      .object({
        id: text,
        position: z.number(),
        refusal: text.nullable(),
        pasted: z.object({ line: text, title: text, choices: z.array(gameSummaryView) }).optional(),
      })
      .nullable(),
  }),
  migrations: [
    (old: object) => ({ ...old, base: null, sent: [] }),
    withFields({ exchangePlatformId: null }),
    (old: object) => ({ ...old, shelf: null }),
    withFields({ region: null, hasManual: null, ageRating: null }),
  ],
};
