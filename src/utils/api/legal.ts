import type { LegalPage, LegalPageId } from '#src/utils/rules/core/legalViews';
import { api } from './api';

export const { useLegalPageQuery } = api.injectEndpoints({
  endpoints: build => ({
    // Not kept, so that nobody reads terms that have since changed.
    legalPage: build.query<LegalPage, LegalPageId>({ query: id => ({ path: `/legal/${id}` }), keepUnusedDataFor: 0 }),
  }),
});
