// Whether two things with one title are one game. A wrong join is worse than a duplicate.
import { joinList, type Row, splitList } from '#server/infra/db/schema';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { LAUNCH_YEARS } from './launchYears';
import { allPlatforms, type GameRecord, loneLetters } from './record';

/** What is known of which game a stored entry or an imported row is. */
export type Identity = Pick<
  Row<'games'>,
  'title' | 'titleKey' | 'igdbId' | 'releaseYear' | 'platforms' | 'platformYears'
>;

/** In years. */
const SPAN = {
  /** Between one game's releases in two regions. */
  regions: 1,
  /** From a game to a port that only its title speaks for. */
  unknownPort: 2,
  /** From a game to a port that it is known to have, on a console that was already out. */
  knownPort: 3,
  /** From the launch of a newer console to a known port on it. */
  knownPortToNewConsole: 6,
  /** Between the launches of consoles that came out together. */
  oneLaunch: 2,
  /** Between the launches of consoles that share their games. */
  contemporaries: 4,
  /** Between the launches of a console and its successor. */
  generation: 7,
  /** Before and after its launch, the years of the games that a console gets. */
  beforeLaunch: 3,
  afterLaunch: 9,
};

/** The reasons to take two for one game, the surest first. */
const REASONS = [
  'sameRelease',
  'sameYear',
  'otherRegion',
  'knownPort',
  'likelyPort',
  'hasThePlatforms',
  'sharesAPlatform',
  'sameEra',
] as const;
type Reason = (typeof REASONS)[number];

const platformsOf = (game: Identity): PlatformId[] => splitList<PlatformId>(game.platforms);
const launchesOf = (platforms: PlatformId[]): number[] => platforms.map(platform => LAUNCH_YEARS[platform]);
const spread = (years: number[]): number => Math.max(...years) - Math.min(...years);
const anyWithin = (span: number, some: number[], others: number[]): boolean =>
  some.some(one => others.some(other => Math.abs(one - other) <= span));

/** A first year does not date the platforms of a game that has been ported over the years. */
export function platformYearsOf(
  { releaseYear, isFirstYear, igdbId }: Pick<GameRecord, 'releaseYear' | 'isFirstYear' | 'igdbId'>,
  platforms: PlatformId[],
): string {
  const wasPorted = (isFirstYear || igdbId) && spread(launchesOf(platforms)) > SPAN.oneLaunch;
  if (releaseYear === null || wasPorted) return '';
  return joinList(platforms.map(platform => `${platform}:${releaseYear}`).sort());
}

/** What is known of a game once another is found to be the same. */
export function joined(game: Identity, other: Identity): Pick<Identity, 'releaseYear' | 'platforms' | 'platformYears'> {
  const years = [game.releaseYear, other.releaseYear].filter(year => year !== null);
  const union = (field: 'platforms' | 'platformYears', inOrder: (items: string[]) => string[]): string =>
    game[field] === '' || game[field] === other[field]
      ? other[field]
      : joinList(inOrder([...splitList(game[field]), ...splitList(other[field])]));
  return {
    releaseYear: (game.igdbId && game.releaseYear) || (years.length > 0 ? Math.min(...years) : null),
    platforms: union('platforms', platforms => allPlatforms(platforms as PlatformId[])),
    platformYears: union('platformYears', releases => [...new Set(releases)].sort()),
  };
}

export interface Match<Game> {
  /** The games that fit best. With more than one, title, platform and year do not say which it is. */
  games: Game[];
  /** Whether it is enough to know that the newcomer is one of them. */
  isAmongThem: boolean;
}

/** Compares a newcomer with the games that have one of its title's keys. */
export function bestMatch<Game extends Identity>(games: Game[], newcomer: Identity): Match<Game> {
  const reasons = games.map(game => reasonToJoin(game, newcomer));
  const best = REASONS.find(reason => reasons.includes(reason));
  return {
    games: best ? games.filter((_, position) => reasons[position] === best) : [],
    isAmongThem: best === 'sameRelease' || best === 'sameYear' || best === 'hasThePlatforms',
  };
}

function reasonToJoin(game: Identity, newcomer: Identity): Reason | undefined {
  const isSameYear = game.releaseYear !== null && game.releaseYear === newcomer.releaseYear;
  if (game.igdbId !== null && newcomer.igdbId !== null) return isSameYear ? 'sameYear' : undefined;
  const releases = splitList(game.platformYears);
  if (splitList(newcomer.platformYears).some(release => releases.includes(release))) return 'sameRelease';
  if (isSameYear) return 'sameYear';

  // X is taken for 10 only in one year, and V for 5 only in one year or on one platform.
  if (game.titleKey !== newcomer.titleKey) return undefined;
  const shared = platformsOf(newcomer).filter(platform => platformsOf(game).includes(platform));
  if (shared.length === 0 && loneLetters(game.title) !== loneLetters(newcomer.title)) return undefined;
  // IGDB names all of a game's platforms, so a game on none of them is another.
  if (shared.length === 0 && newcomer.igdbId !== null) return undefined;

  if (game.releaseYear === null || newcomer.releaseYear === null) return reasonWithoutYear(game, newcomer, shared);
  return shared.length > 0
    ? reasonOnSharedPlatforms(game, newcomer, shared, [game.releaseYear, newcomer.releaseYear])
    : reasonOnOtherPlatforms(game, newcomer);
}

/** A year from before the console's launch is the game's first, and says nothing about this platform. */
function yearsOn(game: Identity, platform: PlatformId): number[] {
  return splitList(game.platformYears)
    .filter(release => release.startsWith(`${platform}:`))
    .map(release => Number(release.slice(platform.length + 1)))
    .filter(year => !(year < LAUNCH_YEARS[platform]));
}

function knownYears(game: Identity): number[] {
  const first = game.releaseYear === null ? [] : [game.releaseYear];
  return [...first, ...platformsOf(game).flatMap(platform => yearsOn(game, platform))];
}

function reasonOnSharedPlatforms(
  game: Identity,
  newcomer: Identity,
  shared: PlatformId[],
  [firstYear, year]: [number, number],
): Reason | undefined {
  // A game comes out once on a platform.
  const cameOutTwice = shared.some(platform =>
    yearsOn(newcomer, platform).some(one =>
      yearsOn(game, platform).some(other => Math.abs(one - other) > SPAN.regions),
    ),
  );
  if (cameOutTwice) return undefined;
  const yearsThere = shared.flatMap(platform => yearsOn(game, platform));
  if (anyWithin(SPAN.regions, [year], [firstYear, ...yearsThere])) return 'otherRegion';

  const lastYearOfPort = (launch: number): number =>
    launch >= firstYear ? launch + SPAN.knownPortToNewConsole : firstYear + SPAN.knownPort;
  const mayBePort = newcomer.igdbId === null && yearsThere.length === 0 && year > firstYear;
  return mayBePort && launchesOf(shared).some(launch => year >= launch && year <= lastYearOfPort(launch))
    ? 'knownPort'
    : undefined;
}

function reasonOnOtherPlatforms(game: Identity, newcomer: Identity): Reason | undefined {
  const areContemporaries = anyWithin(
    SPAN.contemporaries,
    launchesOf(platformsOf(game)),
    launchesOf(platformsOf(newcomer)),
  );
  const span = areContemporaries ? SPAN.unknownPort : SPAN.regions;
  return anyWithin(span, knownYears(game), knownYears(newcomer)) ? 'likelyPort' : undefined;
}

function reasonWithoutYear(game: Identity, newcomer: Identity, shared: PlatformId[]): Reason | undefined {
  if (newcomer.releaseYear === null && shared.length === platformsOf(newcomer).length) return 'hasThePlatforms';
  const [undated, other] = newcomer.releaseYear === null ? [newcomer, game] : [game, newcomer];
  const further = platformsOf(undated).filter(platform => !shared.includes(platform));
  if (!further.every(platform => isOfEra(other, LAUNCH_YEARS[platform]))) return undefined;
  return shared.length > 0 ? 'sharesAPlatform' : 'sameEra';
}

/** Whether the game was being sold in the days of the console with this launch. */
function isOfEra(game: Identity, launch: number): boolean {
  const { releaseYear } = game;
  const launches = launchesOf(platformsOf(game));
  if (releaseYear === null) return spread([launch, ...launches]) <= SPAN.generation;
  return [...knownYears(game), ...launches.filter(year => year > releaseYear)].some(
    year => year >= launch - SPAN.beforeLaunch && year <= launch + SPAN.afterLaunch,
  );
}

/** The order in which to match things with one title: what says most about itself first, then the oldest. */
export function byCertainty(one: Identity, other: Identity): number {
  const rank = (game: Identity): number => (game.releaseYear === null ? 2 : game.igdbId || !game.platformYears ? 0 : 1);
  const newestLaunch = (game: Identity): number => Math.max(0, ...launchesOf(platformsOf(game)).filter(Boolean));
  return (
    rank(one) - rank(other) ||
    (one.releaseYear ?? 0) - (other.releaseYear ?? 0) ||
    platformsOf(other).length - platformsOf(one).length ||
    // Without years, it is the newest consoles that share most games.
    newestLaunch(other) - newestLaunch(one)
  );
}
