import { CLOSENESS, closenessForAds } from '#server/features/search/typed/closeness';
import { neededOn } from '#server/features/search/typed/fitting';
import type { Understood } from '#server/features/search/typed/understand';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import type { AdIndex } from './AdIndex';
import type { GameIndex } from './GameIndex';
import type { FoundGames } from './GameRanks';
import { type Source, sourceOf, unionOf } from './Source';

/** A search text in the index's own terms. */
export interface TextCriteria {
  /** By game and by edition, the typed words that it has. */
  titleMasks: Int32Array;
  editionMasks: Int32Array;
  /** By platform number, the words that game and edition must have between them. */
  needed: number[];
  /** By game, for one that has those words by itself. Other ads are the least close. */
  closeness: Uint8Array;
  /** A text that names only a platform fits all of its ads equally. */
  isAboutTitle: boolean;
  /** For each closeness, lists that hold all of its ads. */
  sources: Source[];
}

export const LEAST_CLOSE = CLOSENESS.begunWords;

/** Reused, since a search is over before the next one starts. */
let closeness = new Uint8Array(0);

/** A provisional game counts while it has ads, so that an abandoned one never stands in the way of a correction. */
export function understandForAds(ads: AdIndex, games: GameIndex, text: string): Understood<FoundGames> {
  return games.search(text, {
    seesProvisional: id => ads.countOf(id) > 0,
    editionMasks: reading => {
      const { ids, masks } = ads.editions.words.match(reading.meanings);
      return [...new Set(ids.map(id => masks[id]))];
    },
  });
}

export function textCriteria(ads: AdIndex, games: GameIndex, found: FoundGames): TextCriteria {
  const { reading, matches } = found;
  const { aboutTitle, platforms } = reading;
  const editions = ads.editions.words.match(reading.meanings);
  if (closeness.length < matches.masks.length) closeness = new Uint8Array(matches.masks.length);

  const gameIds = Object.values(CLOSENESS).map((): number[] => []);
  for (const id of found.ids) {
    if (ads.countOf(id) === 0 || (matches.masks[id] & aboutTitle) !== aboutTitle) continue;
    closeness[id] = closenessForAds(games.ranks.closeness(found, id));
    gameIds[closeness[id]].push(id);
  }
  const sources = gameIds.map(ids => ads.ofGames(ids));
  const byEdition = editions.ids.map(id => ads.editions.adsOf(id)).filter(list => list !== undefined);
  const byPlatform = aboutTitle === 0 ? platforms.map(platform => ads.byPlatform(platform)) : [];
  sources[LEAST_CLOSE] = unionOf([sources[LEAST_CLOSE], sourceOf(byEdition), sourceOf(byPlatform)]);

  return {
    titleMasks: matches.masks,
    editionMasks: editions.masks,
    needed: PLATFORM_IDS.map(platform => neededOn(platform, reading)),
    closeness,
    isAboutTitle: aboutTitle !== 0,
    sources,
  };
}
