import fc from 'fast-check';
import { priceRange, soldRange, usualPrice } from './priceGuide';

const SEEDED = { seed: 14 };
const price = fc.integer({ min: 50, max: 500_000 });

test('counts by price give what the single prices give', () => {
  const counts = fc.array(fc.record({ price, copies: fc.integer({ min: 1, max: 4 }) }), { minLength: 1 });
  fc.assert(
    fc.property(counts, rows => {
      const all = rows.flatMap(row => Array(row.copies).fill(row.price)).sort((a, b) => a - b);
      const [below, above] = [all[(all.length - 1) >> 1], all[all.length >> 1]];
      expect(priceRange(rows)).toEqual({
        count: all.length,
        low: all[0] / 100,
        median: Math.round((below + above) / 2) / 100,
        high: all[all.length - 1] / 100,
      });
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
