import * as z from 'zod';
import { AGE_RATINGS } from './ageRatings';
import { PLATFORM_IDS } from './platforms';

export const gameSummaryView = z.object({
  id: z.string(),
  title: z.string(),
  platforms: z.array(z.enum(PLATFORM_IDS)),
  releaseYear: z.number().nullable(),
  coverUrl: z.string().nullable(),
  /** Made by a member, and not yet confirmed. Its ads need a photo. */
  provisional: z.boolean().optional(),
});
export type GameSummary = z.output<typeof gameSummaryView>;

export const gameView = gameSummaryView.extend({
  screenshotUrls: z.array(z.string()),
  videoUrls: z.array(z.string()),
  description: z.string(),
  /** The Wikipedia article that the description is from. Whoever shows the one must link to the other. */
  articleUrl: z.string().nullable(),
  fromIgdb: z.boolean(),
  /** At most one of each board. */
  ageRatings: z.array(z.enum(AGE_RATINGS)),
  /** Why it cannot be listed, if so. */
  barredReason: z.string().nullable().default(null),
});
export type Game = z.output<typeof gameView>;

/** One of a game's pictures, for a moderator. */
export const gamePictureView = z.object({
  key: z.string(),
  url: z.string(),
  kind: z.enum(['cover', 'screenshot']),
  platformId: z.enum(PLATFORM_IDS).nullable(),
});
export type GamePicture = z.output<typeof gamePictureView>;
