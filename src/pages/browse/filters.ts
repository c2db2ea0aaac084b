import type { SearchParams } from '#src/utils/api/ads';
import { addressOf } from '#src/utils/navigation/searchAddress';
import type { Position } from '#src/utils/rules/place/distance';
import { NO_FILTERS, type Filters, type Search } from '#src/utils/state/browse';

/** Without a place, whatever needs one is left out. */
export function searchParams(text: string, filters: Filters, location: Position | null): SearchParams {
  if (location) return { ...addressOf({ text, filters }), lat: location.lat, lng: location.lng };
  const sort = filters.sort === 'nearest' ? NO_FILTERS.sort : filters.sort;
  return addressOf({ text, filters: { ...filters, maxKm: null, sort } });
}

export function needsPlace({ maxKm, sort }: Partial<Filters>): boolean {
  return Boolean(maxKm) || sort === 'nearest';
}

/** How many of the sheet's settings differ from their defaults. */
export function activeCount(filters: Filters): number {
  const { priceMin, priceMax, ...others } = addressOf({ text: '', filters });
  return Object.keys(others).length + Number(Boolean(priceMin ?? priceMax));
}

export function isNarrowed({ text, filters }: Search): boolean {
  return text !== '' || isFiltered(filters);
}

/** The order leaves out no ad, so it does not count. */
export function isFiltered(filters: Filters): boolean {
  return activeCount({ ...filters, sort: NO_FILTERS.sort }) > 0;
}
