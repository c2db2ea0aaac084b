import { inBatches } from '#server/infra/db/bulk';
import { insertAllRevised } from '#server/infra/db/revisions';
import type { Db, Row } from '#server/infra/db/schema';
import { emptyTally, type Tally } from '#server/infra/text/tally';
import type { Progress } from '#server/infra/text/terminal';
import { detailsFrom, type Sources } from './details';
import { NO_DETAILS, updateGame } from './games';
import { bestMatch, joined } from './identity';
import type { GameRecord } from './record';
import { groupByTitle, type Namesakes, type Release, releasesOf } from './releases';

/** Without an id until it is inserted. */
type Game = Omit<Row<'games'>, 'id' | 'revision'> & { id?: number };

interface Options {
  /** Nothing that is stored is replaced. */
  onlyFillGaps?: boolean;
}

/** The stored games that a batch may be about. */
interface Stored {
  byId: Map<number, Row<'games'>>;
  byIgdbId: Map<number | null, Game>;
  byKey: Map<string, Game[]>;
}

/** All records with one title are in one batch, so batch borders decide nothing. The tally counts games. */
export async function mergeGames(db: Db, records: GameRecord[], progress?: Progress): Promise<Tally> {
  const tally = emptyTally();
  await inBatches(
    db,
    groupByTitle(records),
    (transaction, titles) => mergeTitles(transaction, titles, tally),
    progress,
  );
  return tally;
}

/** Adds new games and fills in known ones. No game loses its id or a platform, so no ad breaks. Call it inside a transaction. */
export async function mergeBatch(db: Db, records: GameRecord[], tally: Tally, options?: Options): Promise<void> {
  if (records.length > 0) await mergeTitles(db, groupByTitle(records), tally, options);
}

async function mergeTitles(db: Db, titles: Namesakes[], tally: Tally, { onlyFillGaps }: Options = {}): Promise<void> {
  const stored = await readStored(db, titles);
  const survivorOf = (game: Game): Game => stored.byId.get(game.mergedInto ?? 0) ?? game;
  const touched = new Map<Game, Sources & { before: Game }>();

  /** Finds or makes the release's game. Returns the list that its records belong on, if it is sure of the game. */
  function place(release: Release, namesakes: Game[]): GameRecord[] | undefined {
    const known = release.igdbId ? stored.byIgdbId.get(release.igdbId) : undefined;
    const found = known ? { entry: known, isSure: true } : findEntry(namesakes, release, survivorOf);
    const entry = found?.entry ?? blankGame(release);
    if (!found) namesakes.push(entry);
    const game = survivorOf(entry);
    const sources = touched.get(game) ?? { before: { ...game }, replacing: [], filling: [] };
    touched.set(game, sources);
    if (found && !found.isSure) return undefined;

    // A second IGDB entry with the same title and year, or one that was merged away, does not speak for the game.
    const isTwin = release.igdbId && game.igdbId && release.igdbId !== game.igdbId;
    if (onlyFillGaps || isTwin || entry !== game) {
      Object.assign(game, joined(game, release), game.releaseYear && { releaseYear: game.releaseYear });
      return sources.filling;
    }
    Object.assign(game, joined(game, release), namingBy(release));
    if (release.igdbId) stored.byIgdbId.set(release.igdbId, game);
    return sources.replacing;
  }

  for (const title of titles) {
    const namesakes = title.keys.flatMap(key => stored.byKey.get(key) ?? []);
    const releases = releasesOf(title);
    // Details are handed out once all of a title's games are known, as they will be when the file comes again.
    if (releases.length > 1) for (const release of inMatchingOrder(releases, namesakes)) place(release, namesakes);
    for (const release of releases) {
      const list = place(release, namesakes);
      for (const record of release.records) list?.push(record);
    }
  }
  await writeChanges(db, touched, tally);
}

async function readStored(db: Db, titles: Namesakes[]): Promise<Stored> {
  const keys = titles.flatMap(title => title.keys);
  const igdbIds = titles.flatMap(title => title.items.flatMap(record => record.igdbId ?? []));
  const games = db.selectFrom('games').selectAll();
  const byTitle = await games.where('titleKey', 'in', keys).where('isProvisional', '=', 0).execute();
  const fromIgdb = igdbIds.length > 0 ? await games.where('igdbId', 'in', igdbIds).execute() : [];
  const survivorIds = [...byTitle, ...fromIgdb].flatMap(game => game.mergedInto ?? []);
  const survivors = survivorIds.length > 0 ? await games.where('id', 'in', survivorIds).execute() : [];

  const byId = new Map([...byTitle, ...fromIgdb, ...survivors].map(game => [game.id, game]));
  const oldestFirst = [...byId.values()].sort((one, other) => one.id - other.id);
  const byKey = new Map<string, Game[]>();
  for (const game of oldestFirst)
    if (!game.isProvisional) byKey.set(game.titleKey, [...(byKey.get(game.titleKey) ?? []), game]);
  return { byId, byKey, byIgdbId: new Map(oldestFirst.map(game => [game.igdbId, game])) };
}

/** A stored game goes to the release with its very year before one with a year near it can take it. */
function inMatchingOrder(releases: Release[], stored: Game[]): Release[] {
  const hasStoredYear = ({ releaseYear }: Release): number =>
    Number(releaseYear !== null && stored.some(game => game.releaseYear === releaseYear));
  return [...releases].sort((one, other) => hasStoredYear(other) - hasStoredYear(one));
}

/** A row without a year can be one of several stored games. It is then not a new game, and is sure of none. */
function findEntry(
  namesakes: Game[],
  release: Release,
  survivorOf: (game: Game) => Game,
): { entry: Game; isSure: boolean } | undefined {
  const { games, isAmongThem } = bestMatch(namesakes, release);
  const isOneGame = new Set(games.map(survivorOf)).size === 1;
  if (!isOneGame && !isAmongThem) return undefined;
  const undated = games.find(game => survivorOf(game).releaseYear === null);
  const entry = undated ?? games.find(game => game.mergedInto === null) ?? games[0];
  return { entry, isSure: isOneGame || release.releaseYear !== null || undated !== undefined };
}

function blankGame({ title, titleKey, releaseYear }: Release): Game {
  return { ...NO_DETAILS, title, titleKey, releaseYear, platforms: '' };
}

/** IGDB's title and year replace a list's. */
function namingBy({ igdbId, title, titleKey, releaseYear }: Release): Partial<Game> {
  return igdbId ? { igdbId, title, titleKey, ...(releaseYear && { releaseYear }) } : {};
}

async function writeChanges(db: Db, touched: Map<Game, Sources & { before: Game }>, tally: Tally): Promise<void> {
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
    tally[changed.some(field => field !== 'platformYears') ? 'updated' : 'unchanged']++;
    if (changed.length > 0)
      await updateGame(db, game.id, Object.fromEntries(changed.map(field => [field, game[field]])));
  }
  await insertAllRevised(db, 'games', added);
}
