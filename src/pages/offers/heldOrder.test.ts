import fc from 'fast-check';
import { waitsForMe } from '#src/utils/rules/offer/offerStates';
import { keepOrder, NOTHING_SHOWN } from './heldOrder';

const listed = offers =>
  offers
    .filter(({ status }) => status !== 'countered')
    .sort((a, b) => Number(waitsForMe(b)) - Number(waitsForMe(a)) || b.id - a.id);

/** A seller's offers after one buyer's move. `root` names the negotiation, which the app is never told. */
function play(offers, [buyerId, move]) {
  const id = String(offers.length + 1);
  const open = offers.find(offer => offer.buyerId === buyerId && offer.status === 'pending');
  const fresh = { id, root: id, adId: '1', buyerId, role: 'seller', proposedBy: 'buyer', parentOfferId: null };
  if (!open) return [...offers, { ...fresh, status: 'pending' }];
  const answered = offers.map(offer => (offer === open ? { ...offer, status: move } : offer));
  if (move !== 'countered') return answered;
  const proposedBy = open.proposedBy === 'buyer' ? 'seller' : 'buyer';
  return [...answered, { ...open, id, proposedBy, parentOfferId: open.id }];
}

const moves = fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.constantFrom('countered', 'countered', 'declined')));

test('whatever happens between readings, no card moves or doubles, and every offer is shown or counted', () => {
  fc.assert(
    fc.property(fc.array(moves), readings => {
      let [offers, order] = [[], NOTHING_SHOWN];
      for (const between of readings) {
        offers = between.reduce(play, offers);
        const [before, latest] = [order.shown, listed(offers)];
        order = keepOrder(order, latest);
        const roots = order.shown.map(card => card.root);
        expect(roots.slice(0, before.length)).toEqual(before.map(card => card.root));
        expect(new Set(roots).size).toBe(roots.length);
        const current = order.shown.filter(card => card.status !== 'countered');
        expect(latest).toEqual(expect.arrayContaining(current));
        expect(current.length + order.heldBack).toBe(latest.length);
        expect(order.hasLostCard).toBe(false);
        // Terms that I can accept never appear on a card that I was already reading.
        before.forEach((card, index) => waitsForMe(order.shown[index]) && expect(order.shown[index].id).toBe(card.id));
      }
    }),
    { seed: 11, numRuns: 300 },
  );
});

test('a next page is added at once, and a card that fell behind the pages is kept and looked for', () => {
  const [third, second, first] = listed(['a', 'b', 'c'].map(buyer => [buyer]).reduce(play, []));
  const firstPage = keepOrder(NOTHING_SHOWN, [third, second]);
  expect(keepOrder(firstPage, [third, second, first])).toMatchObject({ shown: [third, second, first], heldBack: 0 });
  expect(keepOrder(firstPage, [second, first])).toMatchObject({ shown: [third, second, first], hasLostCard: true });
});
