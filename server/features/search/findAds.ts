import { FARTHEST_KM, haversineOfKm, type Point, toPoint } from '../../../src/utils/rules/distance';
import type { Cursor } from '../../../src/utils/rules/paging';
import type { AdQuery } from '../../../src/utils/rules/searchInput';
import { POSTED_WITHIN } from '../../../src/utils/rules/searchTerms';
import { ageKey, NO_PRICE } from './AdColumns';
import { type AdIndex, methodBits } from './AdIndex';
import type { AdList } from './AdList';
import { type GameIndex, platformBits } from './GameIndex';
import { cheapestSource, type Source, sourceOf } from './plan';
import { type Criteria, DISTANCE_SCALE, scan } from './scan';
import { Shortlist } from './Shortlist';
import { queryWords } from './WordIndex';

const SORT_KEYS = { newest: 'age', cheapest: 'price', nearest: 'distance' } as const;
const RINGS_KM = [8, 24, 72, 216, 648];

/** The ids and sort keys of one page of ads, and of one more if there is one. */
export function findAds(ads: AdIndex, games: GameIndex, query: AdQuery, now: number): Cursor[] {
  const criteria = criteriaOf(ads, games, query, now);
  const filtered: Source[] = [];
  if (criteria.text) filtered.push(textSource(ads, criteria.text));
  if (query.platforms?.length)
    filtered.push(sourceOf([...new Set(query.platforms)].map(platform => ads.byPlatform(platform))));

  const within = (area: Criteria['area']): Shortlist => {
    const inArea = { ...criteria, area };
    const sources = area ? [...filtered, sourceOf(ads.grid.listsNear(area.centre, area.limit))] : filtered;
    const best = new Shortlist(query.cursor);
    for (const list of cheapestSource(ads, inArea, sources).lists) scan(ads, list, inArea, best);
    return best;
  };

  const { position, maxKm = FARTHEST_KM } = query;
  if (!position || (query.sort !== 'nearest' && query.maxKm === undefined)) return within(null).entries;

  const centre = toPoint(position);
  if (query.sort === 'nearest') {
    for (const km of RINGS_KM) {
      const ring = circle(centre, km);
      if (km >= maxKm) break;
      if (ring.limit * DISTANCE_SCALE <= (query.cursor?.key ?? 0)) continue;
      const best = within(ring);
      if (best.isFull) return best.entries;
    }
  }
  return within(circle(centre, maxKm)).entries;
}

/** The filter compares the rounded figure on the card, so 25 km reaches to just under 25.5. */
function circle(centre: Point, km: number): NonNullable<Criteria['area']> {
  return { centre, limit: haversineOfKm(Math.floor(km) + 0.5) };
}

function criteriaOf(ads: AdIndex, games: GameIndex, query: AdQuery, now: number): Criteria {
  const { q, platforms, methods, priceMin, priceMax, posted } = query;
  const words = q.trim() === '' ? null : queryWords(q);
  return {
    sortBy: SORT_KEYS[query.sort],
    platformBits: platforms?.length ? platformBits(platforms) : -1,
    methodBits: methods?.length ? methodBits(methods) : -1,
    lowestPrice: priceMin ?? 0,
    // An ad without a price is outside every range.
    highestPrice: priceMax ?? (priceMin === null ? NO_PRICE : NO_PRICE - 1),
    highestAge: ageKey(posted ? now - POSTED_WITHIN[posted] : 0),
    text: words && { titles: games.titles.match(words), editions: ads.editions.words.match(words) },
    area: null,
  };
}

/** A matching ad has every word in its title, or else at least one in its edition. */
function textSource(ads: AdIndex, { titles, editions }: NonNullable<Criteria['text']>): Source {
  const lists: AdList[] = [];
  const include = (list: AdList | undefined): unknown => list && lists.push(list);
  for (const id of titles.ids) if (titles.masks[id] === titles.all) include(ads.byGame.get(id));
  for (const id of editions.ids) include(ads.editions.adsOf(id));
  return sourceOf(lists);
}
