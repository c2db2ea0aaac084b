import * as z from 'zod';
import type { Draft, DraftsState } from '#src/utils/drafts/drafts';
import { CONDITION_IDS, EXCHANGE_MODES, PARTIES, PRICE_MODES } from '#src/utils/rules/ad/adTerms';
import { photoView } from '#src/utils/rules/ad/cardViews';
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
    }),
  ),
});

export const STORED_HABITS: Format<DraftsState['habits']> = {
  schema: z.record(text, habits.extend({ takesAnyGame: z.boolean().optional() })),
};

function withExchangePlatform(old: { form: object; base: { form: object } | null; sent: object[] }): object {
  const onAny = (oldForm: object): object => ({ ...oldForm, exchangePlatformId: null });
  const base = old.base && { ...old.base, form: onAny(old.base.form) };
  return { ...old, form: onAny(old.form), base, sent: old.sent.map(onAny) };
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
    shelf: z.object({ id: text, position: z.number(), refusal: text.nullable() }).nullable(),
  }),
  migrations: [
    (old: object) => ({ ...old, base: null, sent: [] }),
    withExchangePlatform,
    (old: object) => ({ ...old, shelf: null }),
  ],
};
