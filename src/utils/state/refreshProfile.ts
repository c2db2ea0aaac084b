import { accountApi } from '../api/account';
import { profileChanged } from './session';
import type { AppDispatch, RootState } from './store';

/** A thunk that learns what another device, or a link in mail, has changed. */
export async function refreshProfile(dispatch: AppDispatch, getState: () => RootState): Promise<void> {
  const { token, user } = getState().session;
  if (!token) return;
  const { data } = await dispatch(accountApi.endpoints.loadProfile.initiate());
  // A profile that was saved in the meantime is newer than this answer.
  const now = getState().session;
  if (data && token === now.token && user === now.user) dispatch(profileChanged(data));
}
