import { crc32 } from 'node:zlib';
import type { PictureMap } from '#server/features/catalogue/record';
import { joinList, readMap, splitList, writeMap, type Row } from '#server/infra/db/schema';
import type { GamePicture } from '#src/utils/rules/game/gameViews';
import { forPlatform } from '#src/utils/rules/game/pictureUrls';
import type { PlatformId } from '#src/utils/rules/game/platforms';

// A game's pictures, and the addresses on this server that stand for them.

type Covers = Pick<Row<'games'>, 'coverUrl' | 'covers'>;
export type PictureColumns = Covers & Pick<Row<'games'>, 'screenshotUrls' | 'shots'>;

/** One picture, with the addresses at which it may be. */
export interface Slot extends Pick<GamePicture, 'kind' | 'platformId'> {
  urls: string[];
}

const shortHash = (text: string): string => crc32(text).toString(36);

/** The demo draws its pictures itself. */
export const isOnThisServer = (url: string): boolean => url.startsWith('/');

function slotsIn(map: string, kind: Slot['kind']): Slot[] {
  return Object.entries(readMap<PictureMap>(map)).map(([key, urls]) => ({
    kind,
    platformId: key === 'any' ? null : (key as PlatformId),
    urls,
  }));
}

/** The best first: that of the platform, then those for any platform, then the others. */
export function coversOf({ coverUrl, covers }: Covers, platformId?: PlatformId): Slot[] {
  const mapped = slotsIn(covers, 'cover');
  const main: Slot[] =
    coverUrl && !isOnThisServer(coverUrl) ? [{ kind: 'cover', platformId: null, urls: [coverUrl] }] : [];
  // A list's first cover is also that of its platform.
  const isShared = mapped.some(slot => slot.urls[0] === coverUrl);
  const rank = (slot: Slot): number =>
    slot.platformId === platformId ? 0 : slot.platformId === null || slot.urls[0] === coverUrl ? 1 : 2;
  return [...(isShared ? [] : main), ...mapped].sort((one, other) => rank(one) - rank(other));
}

export function screenshotsOf({ screenshotUrls, shots }: PictureColumns): Slot[] {
  const listed = splitList(screenshotUrls).map((url): Slot => ({ kind: 'screenshot', platformId: null, urls: [url] }));
  return [...listed, ...slotsIn(shots, 'screenshot')];
}

export function slotsOf(game: PictureColumns): Slot[] {
  return [...coversOf(game), ...screenshotsOf(game)].filter(slot => !isOnThisServer(slot.urls[0]));
}

export function slotKey({ urls }: Slot): string {
  return shortHash(urls[0]);
}

export function slotLink(gameId: number, slot: Slot): string {
  if (isOnThisServer(slot.urls[0])) return slot.urls[0];
  const link = `/games/${gameId}/pictures/${slotKey(slot)}`;
  return slot.platformId ? forPlatform(link, slot.platformId) : link;
}

/** It changes with the covers, so that devices can keep it for long. */
export function coverLink(gameId: number, { coverUrl, covers }: Covers, platformId?: PlatformId): string | null {
  if (covers === '' && (coverUrl === null || isOnThisServer(coverUrl))) return coverUrl;
  const link = `/games/${gameId}/cover?v=${shortHash(coverUrl + covers)}`;
  return platformId ? forPlatform(link, platformId) : link;
}

export function withoutRemoved(game: PictureColumns, removed: string[]): PictureColumns {
  const { coverUrl, screenshotUrls, covers, shots } = game;
  if (removed.length === 0) return { coverUrl, screenshotUrls, covers, shots };
  const isKept = (url: string): boolean => !removed.includes(url);
  const keptOf = (map: string): string =>
    writeMap(Object.fromEntries(Object.entries(readMap<PictureMap>(map)).filter(([, urls]) => urls.every(isKept))));
  return {
    coverUrl: coverUrl && isKept(coverUrl) ? coverUrl : null,
    screenshotUrls: joinList(splitList(screenshotUrls).filter(isKept)),
    covers: keptOf(covers),
    shots: keptOf(shots),
  };
}
