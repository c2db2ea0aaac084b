import { FARTHEST_KM, type Position } from '#src/utils/rules/place/distance';

/** In degrees, with its edges. */
export interface Area {
  south: number;
  north: number;
  west: number;
  east: number;
}

const RADIANS = Math.PI / 180;

/** Holds every point whose distance from one of the positions is `km` or less, once it is rounded. */
export function areaAround(positions: Position[], km: number): Area {
  const reach = ((km + 1) / FARTHEST_KM) * 180;
  const [lats, lngs] = [positions.map(({ lat }) => lat), positions.map(({ lng }) => lng)];
  const [south, north] = [Math.min(...lats) - reach, Math.max(...lats) + reach];
  // A degree of longitude is shortest at the edge that is nearest to a pole.
  const steepest = Math.max(-south, north);
  const sideways = steepest < 90 ? reach / Math.cos(steepest * RADIANS) : Infinity;
  const [west, east] = [Math.min(...lngs) - sideways, Math.max(...lngs) + sideways];
  return west < -180 || east > 180 ? { south, north, west: -180, east: 180 } : { south, north, west, east };
}
