import { kmBetween, type Position, toPoint } from '#src/utils/rules/place/distance';

const SAME_TOWN_KM = 15;
// The outskirts of a large city are farther from its centre.
const SAME_AREA_KM = 30;

export function kmApart(a: Position, b: Position): number {
  return kmBetween(toPoint(a), toPoint(b));
}

export function isSameTown(a: Position, b: Position): boolean {
  return kmApart(a, b) <= SAME_TOWN_KM;
}

export function isSameArea(a: Position, b: Position): boolean {
  return kmApart(a, b) <= SAME_AREA_KM;
}

export function centreOf(positions: Position[]): Position {
  const mean = (axis: keyof Position): number =>
    Number((positions.reduce((sum, position) => sum + position[axis], 0) / positions.length).toFixed(4));
  return { lat: mean('lat'), lng: mean('lng') };
}
