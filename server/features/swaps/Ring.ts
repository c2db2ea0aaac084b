import { expressionBuilder, sql, type SqlBool } from 'kysely';
import type { Db, Row, Tables } from '#server/infra/db/schema';
import { idsOf } from '#server/infra/jobs/stages';
import type { Area } from './area';
import type { Candidate, Interest, Opening } from './interest';
import { isAmong, isUpForSwap } from './sides';

/** Up to so many games are looked up in a wishlist one by one. For more, it is quicker to go through the wishlist. */
const FEW_GAMES = 3;
const FEW_PLACES = 250;
/** The first read at a place, which is doubled until it is a whole one. */
const FIRST_ROWS = 50;

const ad = expressionBuilder<Tables, 'ads'>();

export function adsFor(db: Db, gameIds: number[]) {
  return db.selectFrom('ads').where(isUpForSwap).where('ads.gameId', 'in', gameIds);
}

type Ads = ReturnType<typeof adsFor>;

/** The ads for the wanted games that lie in one area and not in a smaller one. */
export class Ring {
  constructor(
    private readonly db: Db,
    private readonly interest: Interest,
    readonly outer: Area,
    private readonly inner: Area | null,
  ) {}

  private othersAds(gameIds: number[] = this.interest.wanted): Ads {
    return adsFor(this.db, gameIds).where('sellerId', '!=', this.interest.memberId);
  }

  ads(gameIds?: number[]): Ads {
    const ads = this.othersAds(gameIds).where(isIn(this.outer));
    return this.inner ? ads.where(ad.not(isIn(this.inner))) : ads;
  }

  async *whole(perRead: number): AsyncGenerator<Candidate[]> {
    for (let last: Mark | undefined; ;) {
      const fromGameId = last?.gameId ?? 0;
      let ads = this.ads(this.interest.wanted.filter(gameId => gameId >= fromGameId));
      if (last) ads = ads.where(comesAfter(last));
      const rows = await this.withKeenness(ads.orderBy('gameId').orderBy('lat').orderBy('id').limit(perRead))
        .orderBy('gameId')
        .orderBy('lat')
        .orderBy('id')
        .execute();
      yield rows.filter(row => row.isKeen);
      if (rows.length < perRead) return;
      last = rows[rows.length - 1];
    }
  }

  /** The same in the page's order, so that it can stop early. That pays only where the places are few. */
  async *placeByPlace(perRead: number, opening: Opening): AsyncGenerator<Candidate[]> {
    const places = await this.ads()
      .select(['lat', 'lng'])
      .distinct()
      .limit(FEW_PLACES + 1)
      .execute();
    if (places.length > FEW_PLACES) return yield* this.whole(perRead);
    for (const place of places.sort((one, other) => opening.kmTo(one) - opening.kmTo(other))) {
      const here = this.othersAds().where('lat', '=', place.lat).where('lng', '=', place.lng);
      let { upTo } = opening.idsAt(place);
      for (
        let size = Math.min(FIRST_ROWS, perRead);
        opening.idsAt(place).above < upTo;
        size = Math.min(2 * size, perRead)
      ) {
        const rows = await this.withKeenness(here.where('id', '<=', upTo).orderBy('id', 'desc').limit(size)).execute();
        yield rows.filter(row => row.isKeen);
        upTo = rows.length < size ? 0 : Math.min(...idsOf(rows)) - 1;
      }
    }
  }

  /** Whether each ad's seller wants an offered game. It is not filtered by, so the limit also bounds the wishlists looked into. */
  private withKeenness(ads: Ads) {
    const { offered } = this.interest;
    const wishes = ad.selectFrom('wishes').select('wishes.userId').whereRef('wishes.userId', '=', 'ads.sellerId');
    const wishesForOne = ad.exists(
      offered.length <= FEW_GAMES
        ? wishes.where('wishes.gameId', 'in', offered)
        : wishes.where(isAmong('wishes.gameId', offered)),
    );
    const isKeen = ad.or([isAmong('ads.exchangeGameId', offered), ad('exchangeGameId', 'is', null).and(wishesForOne)]);
    return this.db
      .selectFrom(ads.select(['id', 'gameId', 'lat', 'lng', 'sellerId', 'exchangeGameId']).as('ads'))
      .select(['id', 'gameId', 'lat', 'lng'])
      .select(sql<SqlBool>`${isKeen}`.as('isKeen'));
  }
}

type Mark = Pick<Row<'ads'>, 'gameId' | 'lat' | 'id'>;

function isIn({ south, north, west, east }: Area) {
  return ad.and([ad.between('lat', south, north), ad.between('lng', west, east)]);
}

/** Among the ads for the mark's game and later ones. */
function comesAfter({ gameId, lat, id }: Mark) {
  return ad.or([ad('gameId', '!=', gameId), ad('lat', '>', lat), ad('lat', '=', lat).and('id', '>', id)]);
}
