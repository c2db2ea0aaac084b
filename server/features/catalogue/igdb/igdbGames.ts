import * as z from 'zod';
import type { GameRecord } from '#server/features/catalogue/record';
import { cleanLine, cleanText } from '#src/utils/rules/core/text';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { otherNamesOf } from './igdbNames';
import { IGDB_PLATFORM_IDS, portsOf } from './igdbPlatforms';

const MAX_MEDIA = 10;

// IGDB leaves out any field that it has no value for, and gives a bare id for a link that it cannot expand.
const optional = <Value extends z.ZodType>(value: Value) => value.optional().catch(undefined);
const listOf = <Item extends z.ZodType>(item: Item) =>
  optional(z.array(optional(item))).transform(items => items?.filter(one => one !== undefined) ?? []);
const text = optional(z.string());
const number = optional(z.number());
const mediaId = z.string().regex(/^[\w-]+$/);
const image = z.object({ image_id: mediaId });

/** What to ask IGDB's games endpoint for, and how to read each entry of its answer. */
export interface Listing<Entry> {
  fields: string[];
  where: string;
  entry: z.ZodType<Entry>;
}

const igdbGame = z.object({
  id: z.number(),
  name: text,
  summary: text,
  first_release_date: number,
  total_rating_count: optional(z.int32().nonnegative()),
  platforms: listOf(z.number()),
  release_dates: listOf(z.object({ platform: number, status: number })),
  game_localizations: listOf(z.object({ name: text })),
  alternative_names: listOf(z.object({ name: text, comment: text })),
  cover: optional(image),
  screenshots: listOf(image),
  videos: listOf(z.object({ video_id: mediaId })),
});
export type IgdbGame = z.output<typeof igdbGame>;

export const GAMES: Listing<IgdbGame> = {
  fields: [
    'name',
    'summary',
    'first_release_date',
    'total_rating_count',
    'platforms',
    'release_dates.platform',
    'release_dates.status',
    'game_localizations.name',
    'alternative_names.name',
    'alternative_names.comment',
    'cover.image_id',
    'screenshots.image_id',
    'videos.video_id',
  ],
  // Games, bundles, remakes, remasters and ports; no add-ons, and no editions of another entry.
  where: `platforms = (${IGDB_PLATFORM_IDS.join(',')}) & game_type = (0,3,4,8,9,10,11) & version_parent = null`,
  entry: igdbGame,
};

const igdbEdition = z.object({ id: z.number(), name: text, version_parent: number });
export type IgdbEdition = z.output<typeof igdbEdition>;

/** An edition is an entry of its own that names its game. The game has no link back. */
export const EDITIONS: Listing<IgdbEdition> = {
  fields: ['name', 'version_parent'],
  where: 'version_parent != null',
  entry: igdbEdition,
};

export interface IgdbRecord extends GameRecord {
  igdbId: number;
  cancelledPlatforms: PlatformId[];
}

function imageUrl(size: string, id: string): string {
  return `https://images.igdb.com/igdb/image/upload/t_${size}/${id}.jpg`;
}

export function toRecord(game: IgdbGame, editions: IgdbEdition[]): IgdbRecord {
  const title = cleanLine(game.name ?? '');
  const { released, cancelled } = portsOf(game.platforms, game.release_dates);
  const ownEditions = editions.filter(edition => edition.version_parent === game.id);
  return {
    igdbId: game.id,
    title,
    releaseYear:
      game.first_release_date === undefined ? null : new Date(game.first_release_date * 1000).getUTCFullYear(),
    platforms: released,
    cancelledPlatforms: cancelled,
    otherNames: otherNamesOf(title, [...game.game_localizations, ...game.alternative_names, ...ownEditions]),
    popularity: game.total_rating_count,
    coverUrl: game.cover && imageUrl('cover_big', game.cover.image_id),
    screenshotUrls: game.screenshots.slice(0, MAX_MEDIA).map(shot => imageUrl('screenshot_big', shot.image_id)),
    videoUrls: game.videos.slice(0, MAX_MEDIA).map(video => `https://www.youtube.com/watch?v=${video.video_id}`),
    description: cleanText(game.summary ?? ''),
  };
}
