import type { SearchParams } from '../../utils/api/ads';
import type { Filters, ViewerLocation } from '../../utils/state/browse';

export function searchParams(q: string, filters: Filters, location: ViewerLocation | null): SearchParams {
  const { priceMin, priceMax, maxKm, posted, platforms, methods, sort } = filters;
  const params = {
    q,
    priceMin,
    priceMax,
    maxKm,
    posted,
    platforms: platforms.join(),
    methods: methods.join(),
    sort,
    lat: location?.lat,
    lng: location?.lng,
  };
  return Object.fromEntries(
    Object.entries(params).flatMap(([name, value]) => (value || value === 0 ? [[name, value]] : [])),
  );
}

/** How many of the sheet's settings differ from their defaults. */
export function activeCount({ priceMin, priceMax, maxKm, posted, platforms, methods, sort }: Filters): number {
  return [priceMin || priceMax, maxKm, posted, platforms.length, methods.length, sort !== 'newest'].filter(Boolean)
    .length;
}
