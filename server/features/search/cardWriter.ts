import { kmBetween, type Point, type Position, toPoint } from '../../../src/utils/rules/distance';
import { PAGE_SIZE } from '../../../src/utils/rules/paging';
import { cardView } from '../../../src/utils/rules/views';
import type { Db } from '../../infra/db/open';
import { prepare } from '../../infra/db/prepare';
import { selectCards, toCard } from '../ads/cards';
import type { KeptCards } from './engine';
import { serializerFor } from './serializer';

const serializeCard = serializerFor(cardView.omit({ distanceKm: true }));
const NO_IDS = Array<number>(PAGE_SIZE).fill(0);

export type CardWriter = (ids: number[], viewer: Position | null) => Promise<string[]>;

/**
 * Returns a function that gives the cards of up to a page of ads as JSON, with their distances from the viewer.
 * An index may be behind, so an ad that is no longer active gets no card.
 */
export function cardWriter(db: Db, kept?: KeptCards): CardWriter {
  const readCards = prepare(db, selectCards(db).select(['status', 'lat', 'lng']).where('ads.id', 'in', NO_IDS));

  return async (ids, viewer) => {
    const from = viewer && toPoint(viewer);
    // A card is kept without its closing brace, since the distance differs for each viewer.
    const closed = (json: string, at: Point): string => `${json},"distanceKm":${from && kmBetween(from, at)}}`;
    const cards = ids.map(id => {
      const json = kept?.cards.get(id);
      return kept && json && closed(json, kept.pointOf(id));
    });
    const missing = ids.filter((_id, position) => cards[position] === undefined);
    if (missing.length > 0) {
      const version = kept?.version();
      for (const row of await readCards(Object.assign([...NO_IDS], missing))) {
        if (row.status !== 'active') continue;
        const json = serializeCard(toCard(row)).slice(0, -1);
        cards[ids.indexOf(row.id)] = closed(json, toPoint(row));
        // Otherwise the row may be older than a change that the engine has already taken in.
        if (kept && kept.version() === version) kept.cards.set(row.id, json);
      }
    }
    return cards.filter(card => card !== undefined);
  };
}
