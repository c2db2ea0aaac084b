import fc from 'fast-check';
import { askingRange, soldRange, usualPrice } from './priceGuide';

const SEEDED = { seed: 14 };
const price = fc.integer({ min: 50, max: 500_000 });

test('further ads of a seller at higher prices move no figure', () => {
  const ads = fc.array(fc.record({ price, sellerId: fc.nat(5) }), { minLength: 1 });
  fc.assert(
    fc.property(ads, fc.array(price), (all, extras) => {
      const dearer = extras.map(extra => ({ ...all[0], price: all[0].price + extra }));
      expect(askingRange([...all, ...dearer])).toEqual(askingRange(all));
      expect(askingRange(all)?.count).toBe(new Set(all.map(ad => ad.sellerId)).size);
    }),
    SEEDED,
  );
});

test('no number of deals among three accounts makes a sold figure', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ price, sellerId: fc.nat(2), buyerId: fc.nat(2) })), sales => !soldRange(sales)),
    SEEDED,
  );
});

test('the usual price is what was paid, or else what is asked', () => {
  const [sold, asking] = [20, 30].map(median => ({ count: 3, low: 1, median, high: 99 }));
  expect(usualPrice({ sold, asking })).toBe(20);
  expect(usualPrice({ sold: null, asking })).toBe(30);
  expect(usualPrice({ sold: null, asking: null })).toBeNull();
});
