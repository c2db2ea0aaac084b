import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connection = createSlice({
  name: 'connection',
  initialState: { offline: false },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<{ offline: boolean }>) {
      state.offline = payload.offline;
    },
  },
});

export const { connectionChanged } = connection.actions;
