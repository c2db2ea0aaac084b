import { selectCards, toCard, type CardRow } from '#server/features/ads/cards';
import { prepare } from '#server/infra/db/prepare';
import type { Db } from '#server/infra/db/schema';
import { cardView } from '#src/utils/rules/ad/cardViews';
import { PAGE_SIZE } from '#src/utils/rules/core/paging';
import { FARTHEST_KM, kmBetween, toPoint, type Point, type Position } from '#src/utils/rules/place/distance';
import type { Translator } from '#src/utils/text/translator';
import type { KeptCards } from './engine';
import { serializerFor } from './serializer';

const serializeCard = serializerFor(cardView.omit({ distanceKm: true }));
const NO_IDS = Array<number>(PAGE_SIZE).fill(0);

/** The JSON of a list of cards, in pieces and without its brackets. As bytes, kept cards are only copied to be sent. */
export type CardWriter = (t: Translator, ids: number[], viewer: Position | null) => Promise<Uint8Array[]>;

/** The distance differs for each viewer, so a card is kept up to that value, with the comma that goes before it. */
function openCard(t: Translator, row: CardRow): Uint8Array {
  return Buffer.from(`,${serializeCard(toCard(t, row)).slice(0, -1)},"distanceKm":`);
}

const NO_DISTANCE = Buffer.from('null}');
const endings = Array<Uint8Array | undefined>(FARTHEST_KM + 1);

function endingFor(from: Point | null, at: Point): Uint8Array {
  if (!from) return NO_DISTANCE;
  const km = kmBetween(from, at);
  return (endings[km] ??= new TextEncoder().encode(`${km}}`));
}

/**
 * Returns a function that writes the cards of up to a page of ads, with their distances from the viewer.
 * An index may be behind, so an ad that is no longer active gets no card.
 */
export function cardWriter(db: Db, kept?: KeptCards): CardWriter {
  const readCards = prepare(db, selectCards(db).select(['status', 'lat', 'lng']).where('ads.id', 'in', NO_IDS));

  return async (t, ids, viewer) => {
    const cache = kept?.cards(t.language);
    const from = viewer && toPoint(viewer);
    const cards = ids.map(id => {
      const start = cache?.get(id);
      return kept && start && { start, ending: endingFor(from, kept.pointOf(id)) };
    });
    const missing = ids.filter((_id, position) => cards[position] === undefined);
    if (missing.length > 0) {
      const version = kept?.version();
      for (const row of await readCards(Object.assign([...NO_IDS], missing))) {
        if (row.status !== 'active') continue;
        const start = openCard(t, row);
        cards[ids.indexOf(row.id)] = { start, ending: endingFor(from, toPoint(row)) };
        // Otherwise the row may be older than a change that the engine has already taken in.
        if (kept?.version() === version) cache?.set(row.id, start);
      }
    }
    const pieces: Uint8Array[] = [];
    for (const card of cards)
      if (card) pieces.push(pieces.length > 0 ? card.start : card.start.subarray(1), card.ending);
    return pieces;
  };
}
