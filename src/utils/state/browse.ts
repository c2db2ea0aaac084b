import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { NoPosition } from '#src/utils/device/locate';
import type { Condition } from '#src/utils/rules/ad/adTerms';
import type { Card } from '#src/utils/rules/ad/cardViews';
import type { Region } from '#src/utils/rules/ad/copyFacts';
import { MINUTE } from '#src/utils/rules/core/time';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { kmBetween, toPoint, type Position } from '#src/utils/rules/place/distance';
import type { Method, Posted, Sort } from '#src/utils/rules/search/searchTerms';
import { sessionExpired, signedOut } from './session';

export interface Filters {
  priceMin: string;
  priceMax: string;
  maxKm: number | null;
  posted: Posted | null;
  platforms: PlatformId[];
  methods: Method[];
  regions: Region[];
  conditions: Condition[];
  maxAge: number | null;
  sort: Sort;
}

export interface Search {
  text: string;
  filters: Filters;
}

export interface ViewerLocation extends Position {
  /** Empty for the device's. */
  label: string;
  isDevice?: boolean;
}

export interface BrowseState extends Search {
  /** The position in use: a typed place, or where the device has been found since the app started. */
  location: ViewerLocation | null;
  /** Anything but `unused` means that distances are to be measured from the device. */
  device: 'unused' | 'locating' | 'located' | 'failed';
  /** The last first page that arrived, for when the server cannot be reached. */
  cachedPage: Card[];
  /** The search that it came from. */
  cachedSearch: Search;
  visits: Visits;
}

export interface Visits {
  /** When Browse last got ads. */
  lastAt: number | null;
  /** When the visit before this one ended. */
  newSince: number | null;
}

/** A longer absence ends a visit. */
const VISIT_GAP = 30 * MINUTE;
/** A device's position is rough, and each new one starts the list anew. */
const LEAST_MOVE_KM = 3;

export const NO_FILTERS: Filters = {
  priceMin: '',
  priceMax: '',
  maxKm: null,
  posted: null,
  platforms: [],
  methods: [],
  regions: [],
  conditions: [],
  maxAge: null,
  sort: 'newest',
};
export const NO_SEARCH: Search = { text: '', filters: NO_FILTERS };
export const NO_VISITS: Visits = { lastAt: null, newSince: null };
const NEW_BROWSE: BrowseState = {
  ...NO_SEARCH,
  location: null,
  device: 'unused',
  cachedPage: [],
  cachedSearch: NO_SEARCH,
  visits: NO_VISITS,
};

/** Puts an ad's new facts on its card in a draft list, or for an id takes the card out. */
export function followAd(cards: Card[], ad: Card | string): void {
  const index = cards.findIndex(({ id }) => id === (typeof ad === 'string' ? ad : ad.id));
  if (index < 0) return;
  if (typeof ad === 'string') cards.splice(index, 1);
  else Object.assign(cards[index], ad, { distanceKm: cards[index].distanceKm });
}

export function deviceLocation(position: Position): ViewerLocation {
  return { ...position, label: '', isDevice: true };
}

/** Kept cards may be shown somewhere else, so they name their town. */
export function withoutDistances(cards: Card[]): Card[] {
  return cards.map(card => ({ ...card, distanceKm: null }));
}

export const browse = createSlice({
  name: 'browse',
  initialState: NEW_BROWSE,
  reducers: {
    textChanged(state, { payload }: PayloadAction<string>) {
      state.text = payload;
    },
    filtersChanged(state, { payload }: PayloadAction<Partial<Filters>>) {
      Object.assign(state.filters, payload);
    },
    locationChanged(state, { payload }: PayloadAction<ViewerLocation | null>) {
      state.location = payload;
      state.device = payload?.isDevice ? 'located' : 'unused';
    },
    deviceAsked(state) {
      state.device = 'locating';
    },
    deviceAnswered(state, { payload }: PayloadAction<Position | NoPosition>) {
      // A place that was chosen in the meantime stands.
      if (state.device !== 'locating') return;
      const last = state.location;
      if (payload === 'refused') state.location = null;
      else if (payload !== 'unavailable' && (!last || kmBetween(toPoint(last), toPoint(payload)) >= LEAST_MOVE_KM))
        state.location = deviceLocation(payload);
      state.device = state.location ? 'located' : 'failed';
    },
    pageArrived(
      state,
      { payload: { cards, search, at } }: PayloadAction<{ cards: Card[]; search: Search; at: number }>,
    ) {
      const { visits } = state;
      if (visits.lastAt !== null && at - visits.lastAt > VISIT_GAP) visits.newSince = visits.lastAt;
      visits.lastAt = at;
      if (cards.length > 0) Object.assign(state, { cachedPage: withoutDistances(cards), cachedSearch: search });
    },
    savedSearchOpened(state, { payload: { seenAt, ...search } }: PayloadAction<Search & { seenAt: number }>) {
      Object.assign(state, search, { visits: { lastAt: null, newSince: seenAt } });
    },
    adSeen(state, { payload }: PayloadAction<Card>) {
      followAd(state.cachedPage, payload);
    },
    pageForgotten(state) {
      state.cachedPage = [];
    },
    adLeftMarket(state, { payload }: PayloadAction<string>) {
      followAd(state.cachedPage, payload);
    },
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => NEW_BROWSE),
});

export const {
  textChanged,
  filtersChanged,
  locationChanged,
  deviceAsked,
  deviceAnswered,
  pageArrived,
  pageForgotten,
  savedSearchOpened,
  adSeen,
  adLeftMarket,
} = browse.actions;
