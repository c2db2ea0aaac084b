import * as z from 'zod';
import { cardView } from '#src/utils/rules/ad/cardViews';
import { gameSummaryView } from '#src/utils/rules/game/gameViews';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';

const platformId = z.enum(PLATFORM_IDS);

const searchPage = z.object({
  nextCursor: z.string().nullable(),
  /** The text that was searched in place of a misspelt one. */
  corrected: z.string().optional(),
});

export const gamePageView = searchPage.extend({
  items: z.array(gameSummaryView),
  /** The one platform that the text names. */
  platformId: platformId.optional(),
  /** With no items: the platforms that have such a game, and the text without its platform words. */
  elsewhere: z.object({ q: z.string(), platforms: z.array(platformId) }).optional(),
});
export type GamePage = z.output<typeof gamePageView>;

/** A search near the one that missed, which does find ads. */
export const wayOnView = z.object({
  /** `platform` puts `platformId` in place of the platforms, `distance` sets `maxKm`, and `all` drops every filter. */
  kind: z.enum(['platform', 'distance', 'all']),
  /** The text to search with. */
  q: z.string(),
  platformId: platformId.optional(),
  /** Absent for any distance. */
  maxKm: z.number().optional(),
  /** Counted up to a page; `more` says that there are others. */
  count: z.number(),
  more: z.boolean(),
});
export type WayOn = z.output<typeof wayOnView>;

export const missView = z.object({
  /** No game has such a name, nobody sells it, or its ads are on other platforms or outside the filters. */
  reason: z.enum(['unknown', 'unlisted', 'filtered']),
  /** The game that the text most likely means. */
  game: gameSummaryView.optional(),
  /** The one platform that the text names. */
  platformId: platformId.optional(),
  waysOn: z.array(wayOnView),
});
export type Miss = z.output<typeof missView>;

export const adPageView = searchPage.extend({
  items: z.array(cardView),
  /** The edition that was typed, if no copy has it. The items are then the game's other copies. */
  missingEdition: z.string().optional(),
  /** The text names only platforms. */
  namesNoTitle: z.literal(true).optional(),
  /** With `gameId`: the sellers' names, by the ad's id. */
  sellerNames: z.record(z.string(), z.string()).optional(),
  /** On a first page with no items. */
  miss: missView.optional(),
});
export type AdPage = z.output<typeof adPageView>;

/** `more` says that counting stopped there. */
export const foundCountView = z.object({ count: z.number(), more: z.literal(true).optional() });
export type FoundCount = z.output<typeof foundCountView>;
