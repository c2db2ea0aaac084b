import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { accountApi } from '#src/utils/api/account';
import type { api } from '#src/utils/api/api';
import { profileChanged, type SessionState } from './session';

export type ProfileState = { session: SessionState; api: ReturnType<typeof api.reducer> };

/** A thunk that learns what another device, or a link in mail, has changed. */
export async function refreshProfile(
  dispatch: ThunkDispatch<ProfileState, unknown, UnknownAction>,
  getState: () => ProfileState,
): Promise<void> {
  const { token, user } = getState().session;
  if (!token) return;
  const { data } = await dispatch(accountApi.endpoints.loadProfile.initiate());
  // A profile that was saved in the meantime is newer than this answer.
  const now = getState().session;
  if (data && token === now.token && user === now.user) dispatch(profileChanged(data));
}
