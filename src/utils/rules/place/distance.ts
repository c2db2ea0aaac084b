export interface Position {
  lat: number;
  lng: number;
}

/** A position on the unit sphere, so that comparing distances needs no trigonometry. */
export interface Point {
  x: number;
  y: number;
  z: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;
export const FARTHEST_KM = Math.ceil(Math.PI * EARTH_RADIUS_KM);

export function toPoint({ lat, lng }: Position): Point {
  const ring = Math.cos(lat * RADIANS);
  return { x: ring * Math.cos(lng * RADIANS), y: ring * Math.sin(lng * RADIANS), z: Math.sin(lat * RADIANS) };
}

/** The haversine of the angle between two points: a quarter of their squared chord. */
export function haversine(a: Point, b: Point): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return (x * x + y * y + z * z) / 4;
}

export function haversineOfKm(km: number): number {
  return km >= Math.PI * EARTH_RADIUS_KM ? Infinity : Math.sin(km / (2 * EARTH_RADIUS_KM)) ** 2;
}

/** Whole kilometres, as a card shows them. */
export function kmBetween(a: Point, b: Point): number {
  return Math.round(2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine(a, b)))));
}

/** Two decimals are about a kilometre: enough to sort ads, too little to find a home. */
export function blur({ lat, lng }: Position): Position {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}
