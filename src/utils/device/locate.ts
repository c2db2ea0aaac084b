import { blur, type Position } from '#src/utils/rules/place/distance';
import { geolocation } from './geolocation';

/** The device's rough position, or null if it is refused or unknown. The exact one never leaves this function. */
export function locate(): Promise<Position | null> {
  return new Promise(resolve =>
    geolocation.getCurrentPosition(
      ({ coords }) => resolve(blur({ lat: coords.latitude, lng: coords.longitude })),
      () => resolve(null),
      { enableHighAccuracy: false, timeout: 15_000, maximumAge: 0 },
    ),
  );
}
