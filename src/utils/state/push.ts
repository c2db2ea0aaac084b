import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type PushPermission = 'unsupported' | 'undecided' | 'granted' | 'denied';

interface PushState {
  /** Null until the device has been asked. */
  permission: PushPermission | null;
  /** The member has said no on this device, and is not asked again. Account still has the way to it. */
  isDeclined: boolean;
}

export const push = createSlice({
  name: 'push',
  initialState: { permission: null, isDeclined: false } as PushState,
  reducers: {
    permissionKnown(state, { payload }: PayloadAction<PushPermission>) {
      state.permission = payload;
    },
    pushDeclined(state) {
      state.isDeclined = true;
    },
  },
});

export const { permissionKnown, pushDeclined } = push.actions;
