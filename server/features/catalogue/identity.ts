// Whether two things with one title are one game. A wrong join is worse than a duplicate.
import { joinList, readMap, splitList, type Row } from '#server/infra/db/schema';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { LAUNCH_YEARS } from './launchYears';
import { allPlatforms, isInstalment, romanNumerals, type GameRecord } from './record';

/** What is known of which game a stored entry or an imported row is. */
export type Identity = Pick<
  Row<'games'>,
  'title' | 'titleKey' | 'igdbId' | 'sourceIds' | 'releaseYear' | 'platforms' | 'platformYears' | 'elsewhere'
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
  /** From an instalment of a series to a port or a remaster. Remakes come later. */
  latePort: 10,
  /** Between the launches of consoles that came out together. */
  oneLaunch: 2,
  /** Between the launches of consoles that share their games. */
  contemporaries: 4,
  /** Between the launches of a console and its successor. */
  generation: 7,
  /** Before and after its launch, the years of the games that a console gets. */
  beforeLaunch: 3,
  afterLaunch: 9,
  /** The same for the last yearly editions that an old console gets. */
  lastInstalments: 12,
};

/** The reasons to take two for one game, the surest first. */
const REASONS = [
  'sameRelease',
  'sameYear',
  'otherRegion',
  'knownPort',
  'likelyPort',
  'likelyOriginal',
  'hasThePlatforms',
  'sharesAPlatform',
  'sameEra',
  'latePort',
] as const;
type Reason = (typeof REASONS)[number];

const platformsOf = (game: Identity): PlatformId[] => splitList<PlatformId>(game.platforms);
const launchesOf = (platforms: PlatformId[]): number[] => platforms.map(platform => LAUNCH_YEARS[platform]);

const idFrom = (source: string, game: Identity): string | undefined =>
  splitList(game.sourceIds).find(id => id.startsWith(`${source}:`));
const spread = (years: number[]): number => Math.max(...years) - Math.min(...years);
const anyWithin = (span: number, some: number[], others: number[]): boolean =>
  some.some(one => others.some(other => Math.abs(one - other) <= span));

/** A first year dates no platform: it may be that of the arcade, or of Japan. IGDB's is taken for consoles of one launch. */
export function platformYearsOf(
  { releaseYear, isFirstYear, igdbId }: Pick<GameRecord, 'releaseYear' | 'isFirstYear' | 'igdbId'>,
  platforms: PlatformId[],
): string {
  const isUndated = igdbId ? spread(launchesOf(platforms)) > SPAN.oneLaunch : isFirstYear;
  if (releaseYear === null || isUndated) return '';
  return joinList(platforms.map(platform => `${platform}:${releaseYear}`).sort());
}

/** What is known of a game once another is found to be the same. */
export function joined(
  game: Identity,
  other: Identity,
): Pick<Identity, 'releaseYear' | 'platforms' | 'platformYears' | 'sourceIds'> {
  const years = [game.releaseYear, other.releaseYear].filter(year => year !== null);
  const elsewhere = readMap(game.elsewhere);
  const union = (field: 'platforms' | 'platformYears' | 'sourceIds'): string[] => [
    ...new Set([
      ...splitList(game[field]),
      ...splitList(other[field]).filter(item => !(platformIn(item) in elsewhere)),
    ]),
  ];
  const isYearSettled = game.igdbId !== null || game.elsewhere !== '';
  return {
    releaseYear: (isYearSettled && game.releaseYear) || (years.length > 0 ? Math.min(...years) : null),
    platforms: joinList(allPlatforms(union('platforms') as PlatformId[])),
    platformYears: joinList(union('platformYears').sort()),
    sourceIds: joinList(union('sourceIds').sort()),
  };
}

/** Of a platform, a year on one, or a libretro id: `ps3`, `ps3:2013` or `libretro:ps3:BLES-01807`. */
export function platformIn(item: string): string {
  return item.replace(/^libretro:/, '').split(':')[0];
}

/** A source that has an id for each of the two holds them for two games. */
export function haveOwnIds(game: Identity, other: Identity): boolean {
  return (game.igdbId !== null && other.igdbId !== null) || areTwoItems(game, other);
}

function areTwoItems(game: Identity, other: Identity): boolean {
  const [one, another] = [game, other].map(each => idFrom('wikidata', each));
  return Boolean(one && another && one !== another);
}

/** One list does not name one game twice on a platform, nor give it two first years. */
export function areListedApart(one: Identity, other: Identity): boolean {
  const platforms = splitList(one.platformYears).map(platformIn);
  const haveFirstYears = [one, other].every(game => game.releaseYear !== null && game.platformYears === '');
  return (
    one.releaseYear !== other.releaseYear &&
    (haveFirstYears || splitList(other.platformYears).some(release => platforms.includes(platformIn(release))))
  );
}

export interface Match<Game> {
  /** The games that fit best. With more than one, title, platform and year do not say which it is. */
  games: Game[];
  /** Whether it is enough to know that the newcomer is one of them. */
  isAmongThem: boolean;
  /** Whether they have the newcomer's very year. */
  isExact: boolean;
}

/** Compares a newcomer with the games that have one of its title's keys, or with those that share another name with it. */
export function bestMatch<Game extends Identity>(
  games: Game[],
  newcomer: Identity,
  byOtherName?: boolean,
): Match<Game> {
  const reasons = games.map(game =>
    reasonToJoin(game, byOtherName ? { ...newcomer, titleKey: game.titleKey } : newcomer),
  );
  if (games.length === 1 && !byOtherName && mayBeLatePort(games[0], newcomer)) reasons[0] ??= 'latePort';
  const best = REASONS.find(reason => reasons.includes(reason));
  const isExact = best === 'sameRelease' || best === 'sameYear';
  return {
    games: best ? games.filter((_, position) => reasons[position] === best) : [],
    isAmongThem: isExact || best === 'hasThePlatforms',
    isExact,
  };
}

function reasonToJoin(game: Identity, newcomer: Identity): Reason | undefined {
  const isSameYear = game.releaseYear !== null && game.releaseYear === newcomer.releaseYear;
  if (areTwoItems(game, newcomer)) return undefined;
  if (game.igdbId !== null && newcomer.igdbId !== null) return isSameYear ? 'sameYear' : undefined;
  const releases = splitList(game.platformYears);
  if (splitList(newcomer.platformYears).some(release => releases.includes(release))) return 'sameRelease';

  const shared = platformsOf(newcomer).filter(platform => platformsOf(game).includes(platform));
  // IV is taken for 4 only on one platform, or in one year on consoles of one time.
  const areNumberedAlike = shared.length > 0 || romanNumerals(game.title) === romanNumerals(newcomer.title);
  if (isSameYear && (areNumberedAlike || areContemporaries(game, newcomer))) return 'sameYear';
  // X is taken for 10 only in one year.
  if (!areNumberedAlike || game.titleKey !== newcomer.titleKey) return undefined;
  // IGDB names all of a game's platforms, so a game on none of them is another.
  if (shared.length === 0 && newcomer.igdbId !== null) return undefined;

  if (game.releaseYear === null || newcomer.releaseYear === null) return reasonWithoutYear(game, newcomer, shared);
  const years: Years = [game.releaseYear, newcomer.releaseYear];
  if (shared.length === 0) return reasonOnOtherPlatforms(game, newcomer, years);
  // libretro has the years of few regions, so they do not tell its game from the one that a console is known to have.
  return (
    reasonOnSharedPlatforms(game, newcomer, shared, years) ??
    (idFrom('libretro', newcomer) ? 'hasThePlatforms' : undefined)
  );
}

/** Only for a title that one stored game has. With several, a remake is among them, and the port could be of either. */
function mayBeLatePort(game: Identity, newcomer: Identity): boolean {
  const [platforms, others] = [platformsOf(game), platformsOf(newcomer)];
  if (
    !isInstalment(game.title) ||
    game.titleKey !== newcomer.titleKey ||
    romanNumerals(game.title) !== romanNumerals(newcomer.title) ||
    (game.igdbId ?? newcomer.igdbId) !== null ||
    areTwoItems(game, newcomer) ||
    others.some(platform => platforms.includes(platform))
  )
    return false;
  if (game.releaseYear !== null && newcomer.releaseYear !== null)
    return Math.abs(game.releaseYear - newcomer.releaseYear) <= SPAN.latePort;
  const [year, undatedOn] =
    newcomer.releaseYear === null ? [game.releaseYear, others] : [newcomer.releaseYear, platforms];
  return (
    year !== null &&
    launchesOf(undatedOn).every(launch => year >= launch - SPAN.latePort && year <= launch + SPAN.lastInstalments)
  );
}

/** The game's first year, and the newcomer's. */
type Years = [number, number];

/** By the consoles that they began on, so that no port makes a bridge to the next generation. */
function areContemporaries(game: Identity, other: Identity): boolean {
  const isPort = (each: Identity, platform: PlatformId): boolean =>
    yearsOn(each, platform).length > 0 && !yearsOn(each, platform).includes(Number(each.releaseYear));
  const firstLaunches = (each: Identity): number[] =>
    launchesOf(platformsOf(each).filter(platform => !isPort(each, platform)));
  return anyWithin(SPAN.contemporaries, firstLaunches(game), firstLaunches(other));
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
  [firstYear, year]: Years,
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

  // The stored year may be that of Europe, and the newcomer's the first anywhere.
  const isFirstYear = newcomer.platformYears === '' && yearsThere.includes(firstYear);
  if (isFirstYear && year < firstYear && firstYear - year <= SPAN.knownPort) return 'knownPort';

  const lastYearOfPort = (launch: number): number =>
    launch >= firstYear ? launch + SPAN.knownPortToNewConsole : firstYear + SPAN.knownPort;
  const mayBePort =
    newcomer.igdbId === null && newcomer.platformYears !== '' && yearsThere.length === 0 && year > firstYear;
  return mayBePort && launchesOf(shared).some(launch => year >= launch && year <= lastYearOfPort(launch))
    ? 'knownPort'
    : undefined;
}

function reasonOnOtherPlatforms(game: Identity, newcomer: Identity, [firstYear, year]: Years): Reason | undefined {
  const isNear = areContemporaries(game, newcomer)
    ? anyWithin(SPAN.unknownPort, knownYears(game), knownYears(newcomer))
    : anyWithin(SPAN.regions, [firstYear], [year]);
  if (!isNear) return undefined;
  return year > firstYear ? 'likelyPort' : 'likelyOriginal';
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
