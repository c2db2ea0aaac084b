import { type Area, distanceKey, type KeyRanges } from '#server/features/search/adKeys';
import { comesBefore, type Shortlist, START } from '#server/infra/db/Shortlist';
import { haversine } from '#src/utils/rules/place/distance';
import type { Order } from './AdColumns';
import { type AdIndex, PLATFORM_SHIFT } from './AdIndex';
import type { AdList } from './AdList';
import { LEAST_CLOSE, type TextCriteria } from './adText';

/** A query in the index's own terms. */
export interface Criteria extends KeyRanges {
  sortBy: Order | 'distance';
  /** By platform number. */
  platforms: boolean[] | null;
  kinds: boolean[] | null;
  gameId?: number;
  notSellers: ReadonlySet<number> | null;
  methodBits: number;
  text: TextCriteria | null;
  /** Only ads that fit the text just this well. */
  closeness: number | null;
  area: Area | null;
}

/** Offers the shortlist every matching ad of the list that could still get in. */
export function scan(index: AdIndex, list: AdList, criteria: Criteria, best: Shortlist): void {
  const { age, price, traits, kind, game, edition, spot, seller } = index.columns;
  const { sortBy, gameId, platforms, methodBits, lowestPrice, highestPrice, highestAge, text, closeness, area } =
    criteria;
  const { notSellers, kinds } = criteria;
  const { spots } = index.grid;
  const ids = list.inOrder();
  const runsInResultOrder = list.order === sortBy;
  const keys = index.columns[list.order];

  // The filter on the list's own order, and the cursor, cut off its ends.
  const [lowest, highest] = list.order === 'age' ? [0, highestAge] : [lowestPrice, highestPrice];
  const end = keys[ids[0]] > highest ? list.countAfter({ key: highest, id: 0 }) : 0;
  let position = lowest > 0 ? list.countAfter({ key: lowest, id: Infinity }) : list.size;
  if (runsInResultOrder && best.after !== START) position = Math.min(position, list.countAfter(best.after));

  while (position-- > end) {
    const id = ids[position];
    if (runsInResultOrder && !comesBefore(keys[id], id, best.bar)) return;

    // Each column read is a likely cache miss, so the check that refuses most ads comes first.
    const distance = area ? haversine(area.centre, spots.at(list.spot ?? spot[id])) : 0;
    if (area && distance >= area.limit) continue;
    const key = sortBy === 'distance' ? distanceKey(distance) : sortBy === 'age' ? age[id] : price[id];
    if (!comesBefore(key, id, best.bar)) continue;

    const platform = traits[id] >> PLATFORM_SHIFT;
    if ((platforms && !platforms[platform]) || (traits[id] & methodBits) === 0) continue;
    if (price[id] < lowestPrice || price[id] > highestPrice || age[id] > highestAge) continue;
    if ((gameId && game[id] !== gameId) || (kinds && !kinds[kind[id]])) continue;
    if (text) {
      const left = text.needed[platform] & ~text.titleMasks[game[id]];
      if (left !== 0 && (left & ~text.editionMasks[edition[id]]) !== 0) continue;
      if (closeness !== null && closeness !== (left === 0 ? text.closeness[game[id]] : LEAST_CLOSE)) continue;
    }
    if (notSellers?.has(seller[id])) continue;
    best.offer(key, id);
  }
}
