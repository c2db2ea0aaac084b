import fc from 'fast-check';
import { kmBetween, toPoint } from './distance';

const degrees = limit => fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map(value => value / 1e4);
const position = fc.record({ lat: degrees(90), lng: degrees(180) });

test('Berlin is 878 km from Paris', () => {
  expect(kmBetween(toPoint({ lat: 52.52, lng: 13.41 }), toPoint({ lat: 48.86, lng: 2.35 }))).toBe(878);
});

test('distances agree with the textbook haversine formula', () => {
  const radians = value => (value * Math.PI) / 180;
  fc.assert(
    fc.property(position, position, (a, b) => {
      const h =
        Math.sin(radians(a.lat - b.lat) / 2) ** 2 +
        Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(a.lng - b.lng) / 2) ** 2;
      expect(kmBetween(toPoint(a), toPoint(b))).toBe(Math.round(2 * 6371 * Math.asin(Math.min(1, Math.sqrt(h)))));
    }),
    { seed: 3, numRuns: 1_000 },
  );
});
