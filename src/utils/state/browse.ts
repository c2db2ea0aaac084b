import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Condition } from '#src/utils/rules/ad/adTerms';
import type { Card } from '#src/utils/rules/ad/cardViews';
import type { Region } from '#src/utils/rules/ad/copyFacts';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { Position } from '#src/utils/rules/place/distance';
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
}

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
const NEW_BROWSE: BrowseState = { text: '', filters: NO_FILTERS, location: null, device: 'unused', cachedPage: [] };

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
    deviceAnswered(state, { payload }: PayloadAction<Position | null>) {
      // A place that was chosen in the meantime stands.
      if (state.device !== 'locating') return;
      state.device = payload ? 'located' : 'failed';
      if (!payload) state.location = null;
      else state.location = Object.assign(state.location ?? {}, deviceLocation(payload));
    },
    pageCached(state, { payload }: PayloadAction<Card[]>) {
      state.cachedPage = withoutDistances(payload);
    },
    adLeftMarket(state, { payload }: PayloadAction<string>) {
      state.cachedPage = state.cachedPage.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => NEW_BROWSE),
});

export const { textChanged, filtersChanged, locationChanged, deviceAsked, deviceAnswered, pageCached, adLeftMarket } =
  browse.actions;
