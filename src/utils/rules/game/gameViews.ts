import * as z from 'zod';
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
  fromIgdb: z.boolean(),
  /** Why it cannot be listed, if so. */
  barredReason: z.string().nullable().default(null),
});
export type Game = z.output<typeof gameView>;
