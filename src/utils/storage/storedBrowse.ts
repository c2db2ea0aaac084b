import type { Unsubscribe } from '@reduxjs/toolkit';
import * as z from 'zod';
import { openedQuery } from '#src/utils/device/browserPage';
import { searchInAddress } from '#src/utils/navigation/searchAddress';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { cardView, type Card } from '#src/utils/rules/ad/cardViews';
import { REGIONS } from '#src/utils/rules/ad/copyFacts';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { METHOD_IDS, POSTED_IDS, SORTS } from '#src/utils/rules/search/searchTerms';
import {
  NO_FILTERS,
  NO_SEARCH,
  NO_VISITS,
  withoutDistances,
  type BrowseState,
  type Filters,
  type Search,
  type ViewerLocation,
  type Visits,
} from '#src/utils/state/browse';
import type { Store } from '#src/utils/state/store';
import { keepStored, readStored, type Format } from './deviceStorage';

/** Of the device, only the choice is kept: by the next start it may be anywhere. */
const LOCATION: Format<ViewerLocation | 'device'> = {
  schema: z.union([z.literal('device'), z.object({ lat: z.number(), lng: z.number(), label: z.string() })]),
  // eslint-disable-next-line text/no-sentences -- what 0.1.0 stored
  migrations: [(old: ViewerLocation) => (old.label === 'Your location' ? 'device' : old)],
};

const FILTERS = {
  schema: z.object({
    priceMin: z.string(),
    priceMax: z.string(),
    maxKm: z.number().nullable(),
    posted: z.enum(POSTED_IDS).nullable(),
    platforms: z.array(z.enum(PLATFORM_IDS)),
    methods: z.array(z.enum(METHOD_IDS)),
    regions: z.array(z.enum(REGIONS)),
    conditions: z.array(z.enum(CONDITION_IDS)),
    maxAge: z.number().nullable(),
    sort: z.enum(SORTS),
  }),
  migrations: [(old: object) => ({ ...old, regions: [], conditions: [], maxAge: null })],
} satisfies Format<Filters>;
const CACHED_SEARCH: Format<Search> = { schema: z.object({ text: z.string(), filters: FILTERS.schema }) };
const VISITS: Format<Visits> = { schema: z.object({ lastAt: z.number().nullable(), newSince: z.number().nullable() }) };

const CACHED_PAGE: Format<Card[]> = { schema: z.array(cardView), migrations: [withoutDistances] };

/** A search in the address that opened the page goes before the filters that were kept. */
export async function loadBrowse(): Promise<BrowseState> {
  const [location, filters, cachedPage, cachedSearch, visits] = await Promise.all([
    readStored('location', LOCATION),
    readStored('filters', FILTERS),
    readStored('cachedPage', CACHED_PAGE),
    readStored('cachedSearch', CACHED_SEARCH),
    readStored('visits', VISITS),
  ]);
  return {
    ...(searchInAddress(openedQuery) ?? { text: '', filters: filters ?? NO_FILTERS }),
    ...(location === 'device' ? { location: null, device: 'locating' } : { location, device: 'unused' }),
    cachedPage: cachedPage ?? [],
    cachedSearch: cachedSearch ?? NO_SEARCH,
    visits: visits ?? NO_VISITS,
  };
}

export function keepBrowseSaved(store: Store): Unsubscribe[] {
  return [
    keepStored(store, 'location', LOCATION, ({ browse }) => (browse.device === 'unused' ? browse.location : 'device')),
    keepStored(store, 'filters', FILTERS, ({ browse }) => browse.filters),
    keepStored(store, 'cachedPage', CACHED_PAGE, ({ browse }) => browse.cachedPage),
    keepStored(store, 'cachedSearch', CACHED_SEARCH, ({ browse }) => browse.cachedSearch),
    keepStored(store, 'visits', VISITS, ({ browse }) => browse.visits),
  ];
}
