import type { AdCount } from '#src/utils/rules/ad/adViews';
import type { Page } from '#src/utils/rules/core/paging';
import { ADDRESS_PATHS, type AddressPurpose } from '#src/utils/rules/member/accountInput';
import type { CodeDelivery, CodeRequest, Device, Session, User } from '#src/utils/rules/member/accountViews';
import type { Language } from '#src/utils/text/catalogues';
import { api, PRIVATE, TAGS } from './api';

export interface ProfileChanges {
  displayName?: string;
  placeId?: string;
  contactEmail?: string;
  emailAlerts?: boolean;
  pushDeals?: boolean;
  pushWishes?: boolean;
  language?: Language;
}

export interface SignInLink {
  email: string;
  link: string;
}

export const accountApi = api.enhanceEndpoints({ addTagTypes: ['Devices'] }).injectEndpoints({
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
    askForAddress: build.mutation<unknown, { purpose: AddressPurpose; email: string }>({
      query: ({ purpose, email }) => ({ method: 'POST', path: ADDRESS_PATHS[purpose], body: { email } }),
    }),
    confirmAddress: build.mutation<User, { purpose: AddressPurpose; code: string }>({
      query: ({ purpose, code }) => ({ method: 'POST', path: `${ADDRESS_PATHS[purpose]}/confirm`, body: { code } }),
    }),
    devices: build.query<Page<Device>, void>({
      ...PRIVATE,
      query: () => ({ path: '/me/sessions' }),
      providesTags: ['Devices'],
    }),
    signOutOthers: build.mutation<unknown, void>({
      query: () => ({ method: 'DELETE', path: '/me/sessions' }),
      invalidatesTags: ['Devices'],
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

  useSaveProfileMutation,
  useCountAdsAtMutation,
  useMoveAdsMutation,
  useAskForAddressMutation,
  useConfirmAddressMutation,
  useDevicesQuery,
  useSignOutOthersMutation,
  useDeleteAccountMutation,
} = accountApi;
