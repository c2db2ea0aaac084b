import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session, User } from '#src/utils/rules/member/accountViews';

export interface SessionState {
  token: string | null;
  user: User | null;
  /** The server ended the session; the member did not sign out. */
  expired: boolean;
  /** The keychain could not be read, and may hold a token. */
  isLocked: boolean;
  /** The sign-in that is under way. It is kept here, so that closing a sheet to read the mail does not lose it. */
  codeRequest: { email: string; requestId: string; isRepeat: boolean } | null;
  /** The sign-in form's fields, which likewise outlast a look at the terms. */
  typed: { email: string; code: string };
}

export const SIGNED_OUT: SessionState = {
  token: null,
  user: null,
  expired: false,
  isLocked: false,
  codeRequest: null,
  typed: { email: '', code: '' },
};

export const session = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Session>) => ({ ...SIGNED_OUT, ...payload }),
    sessionLoaded: (state, { payload }: PayloadAction<SessionState>) =>
      state.isLocked ? { ...payload, codeRequest: state.codeRequest, typed: state.typed } : state,
    codeRequested(state, { payload }: PayloadAction<SessionState['codeRequest']>) {
      state.codeRequest = payload;
    },
    signInTyped(state, { payload }: PayloadAction<Partial<SessionState['typed']>>) {
      Object.assign(state.typed, payload);
    },
    signedOut: () => SIGNED_OUT,
    sessionExpired: () => ({ ...SIGNED_OUT, expired: true }),
    profileChanged(state, { payload }: PayloadAction<User>) {
      if (state.token && (state.user ?? payload).id === payload.id) state.user = payload;
    },
  },
});

export const { signedIn, sessionLoaded, codeRequested, signInTyped, signedOut, sessionExpired, profileChanged } =
  session.actions;
