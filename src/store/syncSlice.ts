import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncStatus } from '@/services/sync/syncStatus';

import { sessionClosed } from './sessionSlice';

const initialState: SyncStatus = {
  state: 'waiting',
  unsyncedCount: 0,
  refusedCount: 0,
  isPullComplete: false,
  isRetrying: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusReported(state, action: PayloadAction<SyncStatus>) {
      // An equal status keeps the state's identity, so that no screen renders again.
      Object.assign(state, action.payload);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => initialState),
});

export const { syncStatusReported } = syncSlice.actions;
