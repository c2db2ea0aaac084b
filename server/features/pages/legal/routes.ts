import { PUBLIC } from '#server/infra/http/access';
import type { Api } from '#server/infra/http/api';
import { LEGAL_PAGE_IDS, legalPageView } from '#src/utils/rules/core/legalViews';
import type { LegalPages } from './pages';

export function legalRoutes(api: Api, pages: LegalPages): void {
  for (const id of LEGAL_PAGE_IDS)
    api.get(
      `/legal/${id}`,
      { config: PUBLIC, schema: { response: { 200: legalPageView } } },
      async ({ context }) => pages[id][context.t.language],
    );
}
