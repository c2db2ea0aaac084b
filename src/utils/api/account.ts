import type { AdCount } from '#src/utils/rules/ad/adViews';
import type { CodeDelivery, CodeRequest, Session, User } from '#src/utils/rules/member/accountViews';
import type { Language } from '#src/utils/text/catalogues';
import { api, TAGS } from './api';

export interface ProfileChanges {
  displayName?: string;
  placeId?: string;
  contactEmail?: string;
  emailAlerts?: boolean;
  language?: Language;
}

export interface SignInLink {
  email: string;
  link: string;
}

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    sendCode: build.mutation<CodeRequest, { email: string }>({
      query: body => ({ method: 'POST', path: '/auth/code', body }),
    }),
    codeDelivery: build.query<CodeDelivery, string>({ query: id => ({ path: `/auth/code/${id}` }) }),
    verifyLink: build.mutation<Session, SignInLink & { termsVersion?: string }>({
      query: body => ({ method: 'POST', path: '/auth/link', body }),
    }),
    verifyCode: build.mutation<Session, { email: string; code: string; termsVersion?: string }>({
      query: body => ({ method: 'POST', path: '/auth/verify', body }),
    }),
    signOut: build.mutation<unknown, void>({ query: () => ({ method: 'POST', path: '/auth/signout' }) }),
    loadProfile: build.mutation<User, void>({ query: () => ({ path: '/me' }) }),
    saveProfile: build.mutation<User, ProfileChanges>({
      query: body => ({ method: 'PATCH', path: '/me', body }),
      invalidatesTags: ['Ad', 'Wishlist'],
    }),
    countAdsAt: build.mutation<AdCount, string>({ query: placeId => ({ path: '/me/ads/count', query: { placeId } }) }),
    moveAds: build.mutation<unknown, string>({
      query: fromPlaceId => ({ method: 'POST', path: '/me/ads/move', body: { fromPlaceId } }),
      invalidatesTags: TAGS,
    }),
    exportData: build.mutation<string, void>({
      query: () => ({ path: '/me/export', isLarge: true }),
      transformResponse: data => JSON.stringify(data, null, 2),
    }),
    deleteAccount: build.mutation<unknown, void>({
      query: () => ({ method: 'DELETE', path: '/me' }),
      invalidatesTags: ['Search'],
    }),
  }),
});

export const {
  useSendCodeMutation,
  useCodeDeliveryQuery,
  useVerifyLinkMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useSaveProfileMutation,
  useCountAdsAtMutation,
  useMoveAdsMutation,
  useExportDataMutation,
  useDeleteAccountMutation,
} = accountApi;
