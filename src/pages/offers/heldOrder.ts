import { waitsForMe } from '#src/utils/rules/offer/offerStates';
import type { Offer } from '#src/utils/rules/offer/offerViews';

/** The cards of a list that is being read. */
export interface HeldOrder {
  /** Each in its latest known state, and in the place where it first showed. */
  shown: Offer[];
  /** The last card as it was when it was placed. Whatever sorts after it can be added without moving anything. */
  end: Offer | undefined;
  /** Offers that would have to go above some card. */
  heldBack: number;
  /** Whether some card is not among the pages that were read, so that its state is unknown. */
  hasLostCard: boolean;
}

export const NOTHING_SHOWN: HeldOrder = { shown: [], end: undefined, heldBack: 0, hasLostCard: false };

/** The server's order: what waits for me, then the rest, each newest first. */
function sortsAfter(offer: Offer, other: Offer): boolean {
  return waitsForMe(offer) === waitsForMe(other) ? Number(offer.id) < Number(other.id) : waitsForMe(other);
}

/** A buyer has one open negotiation on an ad at a time, so their next offer, if a counter, continues this one. */
function counterTo(offer: Offer, sameBuyerAndAd: Offer[] = []): Offer | undefined {
  if (offer.status !== 'pending' && offer.status !== 'countered') return undefined;
  const next = sameBuyerAndAd.find(({ id }) => Number(id) > Number(offer.id));
  return next?.parentOfferId ? next : undefined;
}

const buyerAndAd = ({ buyerId, adId }: Offer): string => `${buyerId} ${adId}`;

function oldestFirstByBuyerAndAd(offers: Offer[]): Map<string, Offer[]> {
  const groups = new Map<string, Offer[]>();
  for (const offer of [...offers].sort((a, b) => Number(a.id) - Number(b.id))) {
    const group = groups.get(buyerAndAd(offer));
    if (group) group.push(offer);
    else groups.set(buyerAndAd(offer), [offer]);
  }
  return groups;
}

/** Brings the cards up to date with the server's list, and moves none of them. */
export function keepOrder(before: HeldOrder, latest: Offer[]): HeldOrder {
  const unplaced = new Map(latest.map(offer => [offer.id, offer]));
  const groups = oldestFirstByBuyerAndAd(latest);
  const counters = new Set<Offer>();
  let hasLostCard = false;

  const updated = before.shown.map((card): Offer => {
    const now = unplaced.get(card.id) ?? counterTo(card, groups.get(buyerAndAd(card)));
    // An answer that was on its way during my counter still has the offer that I countered.
    if (card.parentOfferId) unplaced.delete(card.parentOfferId);
    if (!now) {
      hasLostCard = true;
      return card;
    }
    // The other side's counter is news, and must not change the terms behind a button.
    if (now.id !== card.id && now.proposedBy !== now.role) {
      counters.add(now);
      return { ...card, status: 'countered' };
    }
    unplaced.delete(now.id);
    return now;
  });

  const { end } = before;
  const added = [...unplaced.values()].filter(offer => !counters.has(offer) && (!end || sortsAfter(offer, end)));
  return {
    shown: [...updated, ...added],
    end: added.at(-1) ?? end,
    heldBack: unplaced.size - added.length,
    hasLostCard,
  };
}
