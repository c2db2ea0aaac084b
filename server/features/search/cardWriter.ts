import { selectCards, toCard, type CardRow } from '#server/features/ads/cards';
import { prepare } from '#server/infra/db/prepare';
import type { Db } from '#server/infra/db/schema';
import { cardView } from '#src/utils/rules/ad/cardViews';
import { kmBetween, toPoint, type Position } from '#src/utils/rules/place/distance';
import type { Translator } from '#src/utils/text/translator';
import type { Bytes, KeptCards } from './engine';
import { keptJson, NO_IDS } from './keptJson';
import { serializerFor } from './serializer';

const serializeCard = serializerFor(cardView.omit({ distanceKm: true }));

/** The JSON of each card. */
export type CardWriter = (t: Translator, ids: number[], viewer: Position | null) => Promise<Bytes[]>;

/** The distance differs for each viewer, so a card is kept up to that value. */
function openCard(t: Translator, row: CardRow): string {
  return `${serializeCard(toCard(t, row)).slice(0, -1)},"distanceKm":`;
}

/**
 * Returns a function that writes the cards of up to a page of ads, with their distances from the viewer.
 * An index may be behind, so an ad that is no longer active gets no card.
 */
export function cardWriter(db: Db, kept?: KeptCards): CardWriter {
  const readCards = prepare(db, selectCards(db).select(['status', 'lat', 'lng']).where('ads.id', 'in', NO_IDS));

  const readActive: typeof readCards = async ids => (await readCards(ids)).filter(row => row.status === 'active');
  const jsonOf = keptJson(kept, 'ads', readActive, openCard);

  return async (t, ids, viewer) => {
    const from = viewer && toPoint(viewer);
    const cards: Bytes[] = [];
    (await jsonOf(t, ids)).forEach((card, position) => {
      if (!card) return;
      const at = from && (card.row ? toPoint(card.row) : kept?.pointOf(ids[position]));
      cards.push(`${card.json}${from && at ? kmBetween(from, at) : null}}`);
    });
    return cards;
  };
}
