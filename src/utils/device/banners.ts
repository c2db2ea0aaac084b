import { useIsFocused } from '@react-navigation/native';
import { api } from '#src/utils/api/api';
import { useAppDispatch } from '#src/utils/state/store';
import { type AdConsent, bannerUnitId, changeAdConsent, gatherAdConsent } from './adMob';

// As a query, consent is gathered once for all screens, and again when the connection returns.
const consentApi = api.injectEndpoints({
  endpoints: build => ({
    adConsent: build.query<AdConsent, void>({ queryFn: async () => ({ data: await gatherAdConsent() }) }),
  }),
});

function useAdConsent(): AdConsent | undefined {
  // A form that is still due must not come up over another screen, such as the wizard.
  const refetchOnReconnect = useIsFocused();
  return consentApi.useAdConsentQuery(undefined, { skip: !bannerUnitId(), refetchOnReconnect }).data;
}

/** Null while there are no banners to ask for. When it changes, those on show are out of date. */
export function useBannerSource(): string | null {
  return useAdConsent()?.choices ?? null;
}

/** The function that opens Google's privacy options, where the member must be offered them. */
export function usePrivacyOptions(): (() => Promise<void>) | null {
  const dispatch = useAppDispatch();
  if (!useAdConsent()?.needsPrivacyOptions) return null;
  return async () => {
    const consent = await changeAdConsent();
    dispatch(consentApi.util.updateQueryData('adConsent', undefined, () => consent));
  };
}
