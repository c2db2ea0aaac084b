import { kmBetween, type Position, toPoint } from '../../../src/utils/rules/distance';
import { PAGE_SIZE } from '../../../src/utils/rules/paging';
import { cardView } from '../../../src/utils/rules/views';
import type { Db } from '../../infra/db/open';
import { prepare } from '../../infra/db/prepare';
import { selectCards, toCard } from '../ads/cards';
import type { Mirror } from './Mirror';
import { serializerFor } from './serializer';

const serializeCard = serializerFor(cardView.omit({ distanceKm: true }));
const NO_IDS = Array<number>(PAGE_SIZE).fill(0);

/** Returns a function that gives the cards of up to a page of ads as JSON, with their distances from the viewer. */
export function cardWriter(db: Db, mirror: Mirror): (ids: number[], viewer: Position | null) => Promise<string[]> {
  const { ads, cards } = mirror;
  const readCards = prepare(db, selectCards(db).where('ads.id', 'in', NO_IDS));

  return async (ids, viewer) => {
    // A card is kept without its closing brace, since the distance differs for each viewer.
    const unclosed = ids.map(id => cards.get(id));
    const missing = ids.filter((_id, position) => unclosed[position] === undefined);
    if (missing.length > 0) {
      const { version } = mirror;
      for (const row of await readCards(Object.assign([...NO_IDS], missing))) {
        const json = serializeCard(toCard(row)).slice(0, -1);
        unclosed[ids.indexOf(row.id)] = json;
        // Otherwise the row may be older than a change that the mirror has already taken in.
        if (mirror.version === version) cards.set(row.id, json);
      }
    }
    const from = viewer && toPoint(viewer);
    return ids.map(
      (id, position) =>
        `${unclosed[position]},"distanceKm":${from && kmBetween(from, ads.grid.points[ads.columns.spot[id]])}}`,
    );
  };
}
