import fc from 'fast-check';
import { byMember, evenTrade } from './trades';

const ad = (id, price) => ({ id, gameId: id, price, minOffer: null });
const everyPair = (mine, theirs) =>
  mine.flatMap((own, one) =>
    theirs.map((other, two) => ({ mine: ad(`m${one}`, own), theirs: ad(`t${two}`, other), handover: 'cod' })),
  );
const prices = ({ mine, theirs }) => [mine, theirs].map(ads => ads.map(({ price }) => price));

test('two games of 15 € go for one of 30 €, and one for one goes first among equals', () => {
  expect(prices(evenTrade(everyPair([15, 15, 50], [30])))).toEqual([[15, 15], [30]]);
  expect(prices(evenTrade(everyPair([15, 15, 30], [30])))).toEqual([[30], [30]]);
  expect(prices(evenTrade(everyPair([null, 12], [10, null])))).toEqual([[12], [10]]);
});

test('no single pair is more even than the suggestion', () => {
  const shelf = fc.array(fc.integer({ min: 1, max: 80 }), { minLength: 1, maxLength: 10 });
  const sum = some => some.reduce((total, price) => total + price, 0);
  fc.assert(
    fc.property(shelf, shelf, (mine, theirs) => {
      const [given, got] = prices(evenTrade(everyPair(mine, theirs)));
      expect(Math.abs(sum(given) - sum(got))).toBeLessThanOrEqual(
        Math.min(...mine.flatMap(own => theirs.map(other => Math.abs(own - other)))),
      );
    }),
    { seed: 2027 },
  );
});

test('a member’s matches on a later page join their card', () => {
  const page = (...members) => ({ items: members.map(otherId => ({ otherId })), nextCursor: null });
  const cards = byMember([page('a', 'b', 'a'), page('b', 'c')]).flatMap(({ items }) => items);
  expect(cards.map(({ id, swaps }) => id + swaps.length)).toEqual(['a2', 'b2', 'c1']);
});
