import fc from 'fast-check';
import { kmBetween, toPoint } from '#src/utils/rules/place/distance';
import { areaAround } from './area';

const degrees = most => fc.integer({ min: -most * 100, max: most * 100 }).map(hundredths => hundredths / 100);
const position = (lat, lng) => fc.record({ lat: degrees(lat), lng: degrees(lng) });

test('an area holds every point within its distance, also near a pole and across the date line', () => {
  fc.assert(
    fc.property(position(90, 180), fc.oneof(position(1, 1), position(10, 170)), (centre, step) => {
      const lat = Math.max(-90, Math.min(90, centre.lat + step.lat));
      const lng = ((centre.lng + step.lng + 540) % 360) - 180;
      const { south, north, west, east } = areaAround([centre], kmBetween(toPoint(centre), toPoint({ lat, lng })));
      return south <= lat && lat <= north && west <= lng && lng <= east;
    }),
    { seed: 14, numRuns: 3_000 },
  );
});
