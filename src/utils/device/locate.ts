import { blur, type Position } from '#src/utils/rules/place/distance';
import { geolocation } from './geolocation';

export type NoPosition = 'refused' | 'unavailable';

const PERMISSION_DENIED = 1;

/** The device's rough position. The exact one never leaves this function. */
export function locate(): Promise<Position | NoPosition> {
  return new Promise(resolve =>
    geolocation.getCurrentPosition(
      ({ coords }) => resolve(blur({ lat: coords.latitude, lng: coords.longitude })),
      ({ code }) => resolve(code === PERMISSION_DENIED ? 'refused' : 'unavailable'),
      { enableHighAccuracy: false, timeout: 15_000, maximumAge: 0 },
    ),
  );
}
