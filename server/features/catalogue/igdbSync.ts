import * as z from 'zod';
import { PLATFORM_IDS, type PlatformId } from '../../../src/utils/rules/platforms';
import { cleanLine, cleanText } from '../../../src/utils/rules/text';
import { HOUR } from '../../../src/utils/rules/time';
import type { Context } from '../../context';
import { readFact, writeFact } from '../../infra/db/facts';
import { inTransaction } from '../../infra/db/transaction';
import { UserError } from '../../infra/errors';
import { emptyTally, type Tally } from '../../infra/text/tally';
import type { Progress } from '../../infra/text/terminal';
import type { IgdbClient } from './igdbClient';
import { mergeBatch } from './merge';
import type { GameRecord } from './record';

const IGDB_PLATFORMS: Partial<Record<PlatformId, number>> = {
  ps1: 7,
  ps2: 8,
  ps3: 9,
  ps4: 48,
  ps5: 167,
  psp: 38,
  vita: 46,
  xbox: 11,
  xbox360: 12,
  xboxone: 49,
  xboxseries: 169,
  nes: 18,
  snes: 19,
  n64: 4,
  gamecube: 21,
  wii: 5,
  wiiu: 41,
  switch: 130,
  switch2: 508,
  ds: 20,
  '3ds': 37,
};

const FIELDS = 'name,summary,first_release_date,platforms,cover.image_id,screenshots.image_id,videos.video_id';
// Games, bundles, remakes, remasters and ports; no add-ons, and no editions of another entry.
const WANTED = `platforms = (${Object.values(IGDB_PLATFORMS).join(',')}) & game_type = (0,3,4,8,9,10,11) & version_parent = null`;
const PAGE_SIZE = 500;
const MAX_MEDIA = 10;

// IGDB leaves out any field that it has no value for, and gives a bare id for a link that it cannot expand.
const optional = <Value extends z.ZodType>(value: Value) => value.optional().catch(undefined);
const mediaId = z.string().regex(/^[\w-]+$/);
const image = optional(z.object({ image_id: mediaId }));
const igdbGame = z.object({
  id: z.number(),
  name: optional(z.string()),
  summary: optional(z.string()),
  first_release_date: optional(z.number()),
  platforms: optional(z.array(z.number())),
  cover: image,
  screenshots: optional(z.array(image)),
  videos: optional(z.array(optional(z.object({ video_id: mediaId })))),
});

interface SyncState {
  /** Unix seconds; games not changed since then are already here. */
  since: number;
  /** A pass that was interrupted. */
  pass?: { startedAt: number; lastId: number };
}

export async function syncIgdb(context: Context, ask: IgdbClient, progress?: Progress): Promise<Tally> {
  const { since, pass: interrupted } = (await readFact<SyncState>(context.db, 'igdbSync')) ?? { since: 0 };
  if (interrupted) context.log(`Going on after IGDB game ${interrupted.lastId}`);
  // An hour of overlap covers a difference between our clock and IGDB's.
  const pass = interrupted ?? { startedAt: Math.floor((context.now() - HOUR) / 1000), lastId: 0 };
  const changed = since ? ` & updated_at >= ${since}` : '';
  const tally = emptyTally();
  let read = 0;

  for (;;) {
    const page = z
      .array(igdbGame)
      .safeParse(
        await ask(
          `fields ${FIELDS}; where id > ${pass.lastId} & ${WANTED}${changed}; sort id asc; limit ${PAGE_SIZE};`,
        ),
      );
    if (!page.success) throw new UserError('IGDB answered with something other than a list of games');
    if (page.data.length === 0) break;
    pass.lastId = Math.max(...page.data.map(game => game.id));
    await inTransaction(context, async ({ db }) => {
      await mergeBatch(
        db,
        page.data.map(toRecord).filter(game => game.title && game.platforms.length > 0),
        tally,
      );
      await writeFact(db, 'igdbSync', { since, pass } satisfies SyncState);
    });
    progress?.((read += page.data.length));
  }
  await writeFact(context.db, 'igdbSync', { since: pass.startedAt } satisfies SyncState);
  return tally;
}

function toRecord(game: z.output<typeof igdbGame>): GameRecord {
  const imageUrl = (size: string, id: string): string =>
    `https://images.igdb.com/igdb/image/upload/t_${size}/${id}.jpg`;
  return {
    igdbId: game.id,
    title: cleanLine(game.name ?? ''),
    releaseYear:
      game.first_release_date === undefined ? null : new Date(game.first_release_date * 1000).getUTCFullYear(),
    platforms: PLATFORM_IDS.filter(platform => game.platforms?.includes(IGDB_PLATFORMS[platform] ?? 0)),
    coverUrl: game.cover && imageUrl('cover_big', game.cover.image_id),
    screenshotUrls: game.screenshots
      ?.flatMap(shot => (shot ? imageUrl('screenshot_big', shot.image_id) : []))
      .slice(0, MAX_MEDIA),
    videoUrls: game.videos
      ?.flatMap(video => (video ? `https://www.youtube.com/watch?v=${video.video_id}` : []))
      .slice(0, MAX_MEDIA),
    description: cleanText(game.summary ?? ''),
  };
}
