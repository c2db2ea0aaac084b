import { useMetaQuery } from '#src/utils/api/api';
import { servedSiteName } from '#src/utils/device/servedPage';

export function useSiteName(): string {
  return useMetaQuery().data?.siteName ?? servedSiteName;
}
