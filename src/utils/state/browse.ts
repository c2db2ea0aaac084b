import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Position } from '../rules/distance';
import type { PlatformId } from '../rules/platforms';
import type { Method, Posted, Sort } from '../rules/searchTerms';
import type { Card } from '../rules/views';

export interface Filters {
  priceMin: string;
  priceMax: string;
  maxKm: number | null;
  posted: Posted | null;
  platforms: PlatformId[];
  methods: Method[];
  sort: Sort;
}

export interface ViewerLocation extends Position {
  label: string;
}

export interface BrowseState {
  filters: Filters;
  location: ViewerLocation | null;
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
  sort: 'newest',
};
export const NEW_BROWSE: BrowseState = { filters: NO_FILTERS, location: null, cachedPage: [] };

export const browse = createSlice({
  name: 'browse',
  initialState: NEW_BROWSE,
  reducers: {
    filtersChanged(state, { payload }: PayloadAction<Partial<Filters>>) {
      Object.assign(state.filters, payload);
    },
    locationChanged(state, { payload }: PayloadAction<ViewerLocation | null>) {
      state.location = payload;
    },
    pageCached(state, { payload }: PayloadAction<Card[]>) {
      state.cachedPage = payload;
    },
  },
});

export const { filtersChanged, locationChanged, pageCached } = browse.actions;
