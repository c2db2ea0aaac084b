import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session, User } from '../rules/views';

export interface SessionState {
  token: string | null;
  user: User | null;
  /** The server ended the session; the member did not sign out. */
  expired: boolean;
}

export const SIGNED_OUT: SessionState = { token: null, user: null, expired: false };

export const session = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Session>) => ({ ...payload, expired: false }),
    signedOut: () => SIGNED_OUT,
    sessionExpired: () => ({ ...SIGNED_OUT, expired: true }),
    profileChanged(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
  },
});

export const { signedIn, signedOut, sessionExpired, profileChanged } = session.actions;
