import { ageKey, methodsOf, NO_PRICE, type IndexedAd } from '#server/features/search/adKeys';
import { copiedInto, roomFor } from '#server/features/search/columns';
import { listedPrice } from '#src/utils/rules/ad/adTerms';
import { PLATFORM_IDS, type PlatformId } from '#src/utils/rules/game/platforms';
import { METHOD_IDS, type Method } from '#src/utils/rules/search/searchTerms';
import { AdColumns } from './AdColumns';
import { AdList } from './AdList';
import { kindOf } from './copyKinds';
import { Editions } from './Editions';
import { Grid } from './Grid';
import type { Source } from './Source';

/** How far an ad's traits are shifted to give its platform's position in `PLATFORM_IDS`. */
export const PLATFORM_SHIFT = METHOD_IDS.length;

export function methodBits(methods: readonly Method[]): number {
  return methods.reduce((bits, method) => bits | (1 << METHOD_IDS.indexOf(method)), 0);
}

/** The active ads, listed by date and by price, and by date within each game, edition, platform, spot and map cell. */
export class AdIndex {
  readonly columns = new AdColumns();
  readonly grid = new Grid(this.columns);
  readonly byAge = new AdList(this.columns, 'age');
  readonly byPrice = new AdList(this.columns, 'price');
  readonly editions = new Editions(this.columns);
  private readonly byGame = new Map<number, AdList>();
  /** The sizes of those lists, side by side, since one word can match thousands of games. */
  private countByGame = new Int32Array(0);
  private readonly byPlatformNumber = new Map<number, AdList>();

  put(ad: IndexedAd): void {
    const { columns } = this;
    const { id } = ad;
    columns.makeRoomFor(id);
    if (columns.traits[id] !== 0) {
      for (const list of this.listsOf(id)) list.remove(id);
      this.countByGame[columns.game[id]]--;
      this.editions.forgetIfUnused(columns.edition[id]);
    }
    columns.traits[id] = 0;
    if (ad.status !== 'active') return;

    columns.age[id] = ageKey(ad.createdAt);
    columns.price[id] = listedPrice(ad) ?? NO_PRICE;
    columns.traits[id] = (PLATFORM_IDS.indexOf(ad.platformId) << PLATFORM_SHIFT) | methodBits(methodsOf(ad));
    columns.kind[id] = kindOf(ad);
    columns.seller[id] = ad.sellerId;
    columns.game[id] = ad.gameId;
    columns.edition[id] = ad.edition === null ? 0 : this.editions.idOf(ad.edition);
    columns.spot[id] = this.grid.spotAt(ad);
    for (const list of this.listsOf(id)) list.add(id);
    if (ad.gameId >= this.countByGame.length)
      this.countByGame = copiedInto(new Int32Array(roomFor(ad.gameId)), this.countByGame);
    this.countByGame[ad.gameId]++;
  }

  countOf(gameId: number): number {
    return gameId < this.countByGame.length ? this.countByGame[gameId] : 0;
  }

  ofGames(gameIds: number[]): Source {
    return {
      order: 'age',
      size: gameIds.reduce((sum, id) => sum + this.countOf(id), 0),
      listCount: gameIds.length,
      lists: () => gameIds.map(id => this.byGame.get(id)).filter(list => list !== undefined),
    };
  }

  byPlatform(platform: PlatformId): AdList {
    return this.listIn(this.byPlatformNumber, PLATFORM_IDS.indexOf(platform));
  }

  private listsOf(id: number): AdList[] {
    const { game, edition, traits, spot } = this.columns;
    const lists = [
      this.byAge,
      this.byPrice,
      this.listIn(this.byGame, game[id]),
      this.listIn(this.byPlatformNumber, traits[id] >> PLATFORM_SHIFT),
      ...this.grid.listsOf(spot[id]),
    ];
    return lists.concat(this.editions.adsOf(edition[id]) ?? []);
  }

  private listIn(lists: Map<number, AdList>, key: number): AdList {
    let list = lists.get(key);
    if (!list) lists.set(key, (list = new AdList(this.columns, 'age')));
    return list;
  }
}
