import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api } from '#src/utils/api/api';
import { deviceLanguages, servedLanguage } from '#src/utils/device/language';
import type { Language } from '#src/utils/text/catalogues';
import { firstSpoken } from '#src/utils/text/translator';

export interface LanguageState {
  /** In Account, on this device or by the member on any. */
  chosen: Language | null;
  /** The marketplace's, for a device whose languages we do not speak. */
  usual: Language | null;
}

export const language = createSlice({
  name: 'language',
  initialState: { chosen: null, usual: null } as LanguageState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.chosen = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(api.endpoints.meta.matchFulfilled, (state, { payload }) => {
      state.usual = firstSpoken([payload.defaultLanguage]) ?? null;
    }),
});

export const { languageChosen } = language.actions;

export function languageOf({ chosen, usual }: LanguageState): Language {
  return chosen ?? firstSpoken([...deviceLanguages(), servedLanguage]) ?? usual ?? 'en';
}
