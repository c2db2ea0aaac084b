import { haversine, type Point } from '../../src/utils/rules/distance';
import type { Order } from './AdColumns';
import type { AdIndex } from './AdIndex';
import type { AdList } from './AdList';
import { comesBefore, type Shortlist, START } from './Shortlist';
import type { WordMatches } from './WordIndex';

/** Turns a haversine into a whole number that still tells neighbouring places apart. */
export const DISTANCE_SCALE = 1e14;

/** A query in the index's own terms. */
export interface Criteria {
  sortBy: Order | 'distance';
  platformBits: number;
  methodBits: number;
  lowestPrice: number;
  highestPrice: number;
  highestAge: number;
  text: { titles: WordMatches; editions: WordMatches } | null;
  area: { centre: Point; limit: number } | null;
}

/** Offers the shortlist every matching ad of the list that could still get in. */
export function scan(index: AdIndex, list: AdList, criteria: Criteria, best: Shortlist): void {
  const { age, price, traits, game, edition, spot } = index.columns;
  const { sortBy, platformBits, methodBits, lowestPrice, highestPrice, highestAge, text, area } = criteria;
  const { points } = index.grid;
  const ids = list.inOrder();
  const runsByAge = list.order === 'age';
  const runsInResultOrder = list.order === sortBy;

  let position = list.size;
  if (!runsByAge) position = list.countAfter({ key: lowestPrice, id: Infinity });
  if (runsInResultOrder && best.after !== START) position = Math.min(position, list.countAfter(best.after));

  while (position-- > 0) {
    const id = ids[position];
    if (runsByAge ? age[id] > highestAge : price[id] > highestPrice) return;
    if (runsInResultOrder && !comesBefore(runsByAge ? age[id] : price[id], id, best.bar)) return;

    if ((traits[id] & platformBits) === 0 || (traits[id] & methodBits) === 0) continue;
    if (price[id] < lowestPrice || price[id] > highestPrice || age[id] > highestAge) continue;
    if (text && (text.titles.masks[game[id]] | text.editions.masks[edition[id]]) !== text.titles.all) continue;
    const distance = area ? haversine(area.centre, points[spot[id]]) : 0;
    if (area && distance >= area.limit) continue;

    best.offer(sortBy === 'age' ? age[id] : sortBy === 'price' ? price[id] : Math.floor(distance * DISTANCE_SCALE), id);
  }
}
