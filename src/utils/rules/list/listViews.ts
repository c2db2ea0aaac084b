import { z } from 'zod';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { REGIONS } from '#src/utils/rules/ad/copyFacts';
import { gameSummaryView } from '#src/utils/rules/game/gameViews';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';

/** One copy that a pasted line names. What is not known is null. */
const listItemView = z.object({
  line: z.string(),
  /** The part of the line that was taken for the title. */
  title: z.string(),
  game: gameSummaryView.nullable(),
  platformId: z.enum(PLATFORM_IDS).nullable(),
  price: z.number().nullable(),
  priceMode: z.enum(['fixed', 'offers']),
  condition: z.enum(CONDITION_IDS).nullable(),
  edition: z.string().nullable(),
  region: z.enum(REGIONS).nullable(),
  hasManual: z.boolean().nullable(),
  /** Nothing was guessed. Otherwise one of `choices` may be meant, and a price that was unclear is left out. */
  sure: z.boolean(),
  choices: z.array(gameSummaryView),
});
export type ListItem = z.output<typeof listItemView>;

export const resolvedListView = z.object({
  items: z.array(listItemView),
  /** The lines that name no game, apart from headers and headings. */
  skipped: z.array(z.string()),
  /** The lines for which there was no room, under their header and heading, ready to be sent again. */
  rest: z.string(),
});
export type ResolvedList = z.output<typeof resolvedListView>;
