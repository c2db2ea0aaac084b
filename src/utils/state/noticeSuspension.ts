import { createListenerMiddleware, isRejectedWithValue } from '@reduxjs/toolkit';
import { apiError } from '#src/utils/api/http';
import { type ProfileState, refreshProfile } from './refreshProfile';

/** A 403 can mean a suspension or a lost role, and the profile says which and why. */
export const noticeSuspension = createListenerMiddleware<ProfileState>();

noticeSuspension.startListening({
  matcher: isRejectedWithValue,
  async effect({ payload }, { dispatch }) {
    if (apiError(payload).status === 403) await dispatch(refreshProfile);
  },
});
