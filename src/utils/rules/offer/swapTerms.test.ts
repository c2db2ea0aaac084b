import fc from 'fast-check';
import { NO_TOP_UP } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { centsOf } from '#src/utils/rules/core/money';
import { offerTotal } from './offerTerms';
import { suggestedTopUp } from './swapTerms';

const priced = (price, minOffer = null) => ({ price, minOffer, ...NO_TOP_UP });
const stating = (topUpAmount, topUpPayer) => ({ ...priced(10), topUpAmount, topUpPayer });
const cents = fc.integer({ min: LIMITS.minPriceCents, max: LIMITS.maxPriceCents });

test('the suggestion evens out any two prices to the cent', () => {
  fc.assert(
    fc.property(cents, cents, (theirs, mine) => {
      const topUp = suggestedTopUp([priced(theirs / 100)], [priced(mine / 100)]);
      expect(mine + centsOf(offerTotal({ ...topUp, amount: null, deliveryCost: null }))).toBe(theirs);
      expect(topUp.topUpAmount).toBe(Math.abs(theirs - mine) / 100 || null);
    }),
    { seed: 2027 },
  );
});

test.each([
  ['a stated top-up goes first', { ...priced(40), topUpAmount: 3, topUpPayer: 'seller' }, priced(10), [3, 'seller']],
  ['my own ad’s terms count', priced(14), stating(10, 'buyer'), [10, 'seller']],
  ['terms that agree', stating(3, 'buyer'), stating(5, 'seller'), [3, 'buyer']],
  ['terms that clash meet halfway', stating(4, 'buyer'), stating(10, 'buyer'), [3, 'seller']],
  ['a minimum offer stands in for a price', priced(null, 15), priced(10), [5, 'buyer']],
  ['equal prices need none', priced(10), priced(10), [null, null]],
  ['their ad has no price', priced(null, 0), priced(10), [null, null]],
  ['my ad has no price', priced(10), priced(null), [null, null]],
])('%s', (_name, theirs, mine, [topUpAmount, topUpPayer]) => {
  expect(suggestedTopUp([theirs], [mine])).toEqual({ topUpAmount, topUpPayer });
});
