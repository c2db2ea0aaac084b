import { inBatches } from '#server/infra/db/bulk';
import { insertAllRevised } from '#server/infra/db/revisions';
import { splitList, type Db } from '#server/infra/db/schema';
import { emptyTally, type Tally } from '#server/infra/text/tally';
import type { Progress } from '#server/infra/text/terminal';
import { wordsOf } from '#server/infra/text/words';
import { detailsFrom, type Sources } from './details';
import { NO_DETAILS, updateGame } from './games';
import { areListedApart, bestMatch, haveOwnIds, joined, type Match } from './identity';
import { TELLING_WORDS, withLookalikes } from './lookalikes';
import { withOtherNames } from './otherNames';
import type { GameRecord } from './record';
import { groupByTitle, releasesOf, type Namesakes, type Release } from './releases';
import { StoredGames, type Game } from './storedGames';

// Ids and other names are looked up in `gameNames`, so call `indexNewNames` before an import.

interface Options {
  /** Nothing that is stored is replaced, and what may be one of several stored games is not added. */
  onlyFillGaps?: boolean;
  /** Members' writes wait for one batch, and their searches until the index has taken it in. Smaller ones take longer in all. */
  titlesPerBatch?: number;
}

interface Found {
  entry: Game;
  isSure: boolean;
}

type Touched = Map<Game, Sources & { before: Game }>;

/** All records with one title are in one batch, so batch borders decide nothing. The tally counts games. */
export async function mergeGames(
  db: Db,
  records: GameRecord[],
  progress?: Progress,
  options?: Options,
): Promise<Tally> {
  const tally = emptyTally();
  const { lastId } = await db
    .selectFrom('games')
    .select(game => game.fn.max<number | null>('id').as('lastId'))
    .executeTakeFirstOrThrow();
  await inBatches(
    db,
    groupByTitle(await withLookalikes(db, records)),
    (transaction, titles) => mergeTitles(transaction, titles, tally, lastId ?? 0, options),
    progress,
    options?.titlesPerBatch,
  );
  return tally;
}

/** Adds new games and fills in known ones. No game loses its id or a platform, so no ad breaks. Call it inside a transaction. */
export async function mergeBatch(db: Db, records: GameRecord[], tally: Tally, options?: Options): Promise<void> {
  if (records.length > 0) await mergeTitles(db, groupByTitle(records), tally, Infinity, options);
}

async function mergeTitles(
  db: Db,
  titles: Namesakes[],
  tally: Tally,
  lastId: number,
  { onlyFillGaps }: Options = {},
): Promise<void> {
  const stored = await StoredGames.read(db, titles, lastId);
  const touched: Touched = new Map();

  /** Finds or makes the release's game. Returns the list that its records belong on, if it is sure of the game. */
  function place(release: Release, namesakes: Game[], placed: Map<Release, Game>): GameRecord[] | undefined {
    const taken = [...placed].flatMap(([other, entry]) => (areListedApart(release, other) ? entry : []));
    const isFree = (entry: Game): boolean => !taken.includes(entry);
    const known = stored.withIdOf(release);
    const found = known
      ? { entry: known, isSure: true }
      : findByNames(
          stored,
          namesakes.filter(isFree),
          stored.otherwiseNamed(release).filter(isFree),
          release,
          onlyFillGaps,
        );
    if (!found && release.records.every(record => record.onlyIfKnown)) return undefined;

    const entry = found?.entry ?? blankGame(release);
    if (!found) namesakes.push(entry);
    const game = stored.standingFor(entry, release);
    const sources = touched.get(game) ?? { before: { ...game }, replacing: [], filling: [] };
    touched.set(game, sources);
    if (found && !found.isSure) return undefined;
    placed.set(release, entry);

    // A second IGDB entry with the same title and year, or one that was merged away, does not speak for the game.
    const isTwin = release.igdbId && game.igdbId && release.igdbId !== game.igdbId;
    if (onlyFillGaps || isTwin || entry !== game) {
      const gains = joined(game, known ? { ...release, sourceIds: '' } : release);
      const keepsYear = game.releaseYear && !release.records[0].isFirstYear;
      Object.assign(game, gains, keepsYear && { releaseYear: game.releaseYear });
      return sources.filling;
    }
    Object.assign(game, joined(game, release), namingBy(release, game));
    stored.noteIds(game);
    return sources.replacing;
  }

  for (const title of titles) {
    const namesakes = stored.titled(title.keys);
    const releases = releasesOf(title);
    const placed = new Map<Release, Game>();
    // Details are handed out once all of a title's games are known, as they will be when the file comes again.
    if (releases.length > 1)
      for (const release of inMatchingOrder(releases, namesakes)) place(release, namesakes, placed);
    for (const release of releases) {
      const list = place(release, namesakes, placed);
      for (const record of release.records) list?.push(record);
    }
  }
  await writeChanges(db, touched, tally);
}

/** A stored game goes to the release with its very year before one with a year near it can take it. */
function inMatchingOrder(releases: Release[], stored: Game[]): Release[] {
  const hasStoredYear = ({ releaseYear }: Release): number =>
    Number(releaseYear !== null && stored.some(game => game.releaseYear === releaseYear));
  return [...releases].sort((one, other) => hasStoredYear(other) - hasStoredYear(one));
}

/** The title counts before other names, unless only those lead to the very year: Europe's "Castlevania" of 2001 is not that of 1986. */
function findByNames(
  stored: StoredGames,
  titled: Game[],
  named: Game[],
  release: Release,
  addsNoDouble?: boolean,
): Found | undefined {
  const standing = titled.map(game => stored.standingFor(game, release));
  const byTitle = bestMatch(titled, release);
  const byName = matchByOtherName(named, release);
  const isBetterNamed = byName.isExact && !byTitle.isExact && !byName.games.some(game => standing.includes(game));
  return (
    (isBetterNamed ? undefined : findEntry(stored, byTitle, release, addsNoDouble)) ??
    findEntry(stored, byName, release)
  );
}

/** A row without a year can be one of several stored games. It is then not a new game, and is sure of none. */
function findEntry(
  stored: StoredGames,
  { games, isAmongThem }: Match<Game>,
  release: Release,
  addsNoDouble?: boolean,
): Found | undefined {
  const standing = (game: Game): Game => stored.standingFor(game, release);
  const isOneGame = new Set(games.map(standing)).size === 1;
  if (!isOneGame && !isAmongThem)
    return addsNoDouble && games.length > 0 ? { entry: games[0], isSure: false } : undefined;
  const undated = games.find(game => standing(game).releaseYear === null);
  const entry = undated ?? games.find(game => standing(game) === game) ?? games[0];
  return { entry, isSure: isOneGame || release.releaseYear !== null || undated !== undefined };
}

/** Another name says less than a title, so a short one must also share a platform. */
function matchByOtherName(named: Game[], release: Release): Match<Game> {
  const platforms = splitList(release.platforms);
  const games = named.filter(
    game =>
      (splitList(game.platforms).some(platform => platforms.includes(platform)) ||
        isTelling(game.title, release.title)) &&
      !haveOwnIds(game, release) &&
      game.titleKey !== release.titleKey,
  );
  return bestMatch(games, release, true);
}

function isTelling(...titles: string[]): boolean {
  return titles.every(title => wordsOf(title).length >= TELLING_WORDS);
}

function blankGame({ title, titleKey, releaseYear }: Release): Game {
  return { ...NO_DETAILS, title, titleKey, releaseYear, platforms: '' };
}

/** IGDB's title and year replace a list's. */
function namingBy({ igdbId, title, titleKey, releaseYear }: Release, game: Game): Partial<Game> {
  if (!igdbId) return {};
  const otherNames = withOtherNames(title, game.otherNames, game.igdbId ? [] : [game.title]);
  return { igdbId, title, titleKey, otherNames, ...(releaseYear && game.elsewhere === '' && { releaseYear }) };
}

async function writeChanges(db: Db, touched: Touched, tally: Tally): Promise<void> {
  const added: Game[] = [];
  for (const [game, sources] of touched) {
    Object.assign(game, detailsFrom(game, sources));
    if (game.id === undefined) {
      added.push(game);
      tally.added++;
      continue;
    }
    const changed = (Object.keys(game) as (keyof Game)[]).filter(field => game[field] !== sources.before[field]);
    // What only helps later matching is no news to the operator.
    tally[changed.some(field => field !== 'platformYears' && field !== 'sourceIds') ? 'updated' : 'unchanged']++;
    if (changed.length > 0)
      await updateGame(db, game.id, Object.fromEntries(changed.map(field => [field, game[field]])));
  }
  await insertAllRevised(db, 'games', added);
}
