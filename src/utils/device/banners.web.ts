import { useMetaQuery } from '#src/utils/api/api';

export function useBannerSource(): string | null {
  return useMetaQuery().data?.banner?.imageUrl ?? null;
}

/** The operator's banner is a plain picture, with no options to choose from. */
export function usePrivacyOptions(): null {
  return null;
}
