import { readMap, splitLines, splitList, type Db, type Row } from '#server/infra/db/schema';
import { groupBy } from '#server/infra/lists';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { Elsewhere } from './games';
import { entriesWithKeys, keysOfNames, keysOfTitle } from './gamesNamed';
import type { Namesakes, Release } from './releases';

/** Without an id until it is inserted. */
export type Game = Omit<Row<'games'>, 'id' | 'revision'> & { id?: number };

/** The stored games that a batch of an import may be about. */
export class StoredGames {
  private readonly byId: Map<number, Game>;
  private readonly byTitleKey: Map<string, Game[]>;
  private readonly bySourceId = new Map<string | number, Game>();
  private readonly byNameKey = new Map<string, Game[]>();

  /** Only the games up to `lastId` are found by other names, so that an import's batch borders decide nothing. */
  static async read(db: Db, titles: Namesakes[], lastId: number): Promise<StoredGames> {
    const records = titles.flatMap(title => title.items);
    const keys = [
      ...titles.flatMap(title => title.keys),
      ...records.flatMap(record => [
        ...keysOfNames(record.title, record.otherNames ?? []),
        ...(record.sourceIds ?? []),
      ]),
    ];
    const games = db.selectFrom('games').selectAll().where('isProvisional', '=', 0);
    const found = await entriesWithKeys(db, keys);
    const igdbIds = records.flatMap(record => record.igdbId ?? []);
    if (igdbIds.length > 0) found.push(...(await games.where('igdbId', 'in', igdbIds).execute()));
    const linked = found.flatMap(game => game.mergedInto ?? Object.values(readMap<Elsewhere>(game.elsewhere)));
    if (linked.length > 0) found.push(...(await games.where('id', 'in', linked).execute()));
    return new StoredGames(found, lastId);
  }

  private constructor(rows: Row<'games'>[], lastId: number) {
    this.byId = new Map(rows.sort((one, other) => one.id - other.id).map(game => [game.id, game]));
    const games = [...this.byId.values()];
    this.byTitleKey = groupBy(games, game => game.titleKey);
    for (const game of games) {
      this.noteIds(game);
      if (Number(game.id) > lastId) continue;
      for (const key of keysOfNames(game.title, splitLines(game.otherNames)))
        this.byNameKey.set(key, [...(this.byNameKey.get(key) ?? []), game]);
    }
  }

  noteIds(game: Game): void {
    for (const id of idsOf(game)) this.bySourceId.set(id, game);
  }

  withIdOf(release: Release): Game | undefined {
    return idsOf(release)
      .map(id => this.bySourceId.get(id))
      .find(Boolean);
  }

  titled(keys: string[]): Game[] {
    return keys.flatMap(key => this.byTitleKey.get(key) ?? []);
  }

  /** One's title is a name of the other. Two other names can be alike by chance, as initials are. */
  otherwiseNamed({ title, records }: Release): Game[] {
    const own = keysOfTitle(title);
    const keys = keysOfNames(
      title,
      records.flatMap(record => record.otherNames ?? []),
    );
    const named = (key: string): Game[] =>
      (this.byNameKey.get(key) ?? []).filter(game => own.includes(key) || keysOfTitle(game.title).includes(key));
    return [...new Set(keys.flatMap(named))];
  }

  /** The entry that takes a release in this one's place, after a join or a split. */
  standingFor(entry: Game, { platforms }: Release): Game {
    const game = this.byId.get(entry.mergedInto ?? 0) ?? entry;
    if (game.elsewhere === '') return game;
    const holders = new Set(
      splitList<PlatformId>(platforms).map(platform => readMap<Elsewhere>(game.elsewhere)[platform]),
    );
    const holder = holders.size === 1 ? this.byId.get([...holders][0] ?? 0) : undefined;
    return holder?.mergedInto === null ? holder : game;
  }
}

function idsOf({ igdbId, sourceIds }: Game | Release): (string | number)[] {
  return igdbId === null ? splitList(sourceIds) : [igdbId, ...splitList(sourceIds)];
}
