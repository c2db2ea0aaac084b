import { createListenerMiddleware, isRejectedWithValue } from '@reduxjs/toolkit';
import { apiError } from '../api/http';
import { refreshProfile } from './refreshProfile';
import type { AppDispatch, RootState } from './store';

/** A 403 can mean a suspension or a lost role, and the profile says which and why. */
export const noticeSuspension = createListenerMiddleware();

noticeSuspension.startListening.withTypes<RootState, AppDispatch>()({
  matcher: isRejectedWithValue,
  async effect({ payload }, { dispatch }) {
    if (apiError(payload).status === 403) await dispatch(refreshProfile);
  },
});
