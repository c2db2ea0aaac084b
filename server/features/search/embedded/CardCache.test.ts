import fc from 'fast-check';
import { CardCache } from './CardCache';

test('gives each card as it was last set or not at all, and keeps the newest', () => {
  const step = fc.record({
    act: fc.constantFrom('set', 'set', 'set', 'set', 'forget', 'clear'),
    id: fc.integer({ min: 1, max: 12 }),
    language: fc.constantFrom('en', 'de'),
    length: fc.oneof(fc.integer({ min: 1, max: 400 }), fc.constant(250)),
  });
  fc.assert(
    fc.property(fc.array(step, { size: 'large' }), steps => {
      const cache = new CardCache(1_000);
      const latest = new Map();
      for (const [turn, { act, id, language, length }] of steps.entries()) {
        const card = ''.padEnd(length, `${turn}\xe4`);
        if (act === 'set') {
          cache.set(id, language, card);
          latest.set(id, { ...latest.get(id), [language]: card });
          expect(cache.get(id, language)).toBe(card);
        } else {
          cache[act](id);
          latest[act === 'clear' ? 'clear' : 'delete'](id);
        }
        for (const other of steps.slice(0, 12))
          expect([undefined, latest.get(other.id)?.[other.language]]).toContain(cache.get(other.id, other.language));
      }
    }),
    { seed: 3, numRuns: 60 },
  );
});
