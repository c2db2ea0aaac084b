import fc from 'fast-check';
import { CardCache } from './CardCache';

test('gives each card as it was last set or not at all, and bytes that it gave out never change', () => {
  // Large enough to fill all slabs several times, and some fill a slab to its last byte.
  const size = fc.oneof(fc.integer({ min: 1, max: 600_000 }), fc.constant(2 ** 19 - 4));
  const steps = fc.sample(fc.tuple(fc.integer({ min: 1, max: 200 }), size), { seed: 3, numRuns: 300 });
  const cache = new CardCache();
  const latest = new Map();
  const handedOut = steps.map(([id, length], turn) => {
    const card = Buffer.alloc(length, `${turn},`);
    cache.set(id, card);
    latest.set(id, card);
    return [card, cache.get(id)];
  });

  expect(handedOut.filter(([card, given]) => !card.equals(given))).toHaveLength(0);
  const kept = [...latest.keys()].filter(id => cache.get(id));
  expect(kept.filter(id => !latest.get(id).equals(cache.get(id)))).toEqual([]);
  expect(kept.length).toBeGreaterThan(1);
  expect(kept.length).toBeLessThan(latest.size);
});
