import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiSchemas } from '@/types/ApiSchemas';

export type Account = ApiSchemas['Account'];

export interface SessionState {
  status: 'loading' | 'failed' | 'signedOut' | 'signedIn';
  /** The cached account. It stays after a 401, because that user's data is still on the phone. */
  account: Account | null;
}

const initialState: SessionState = { status: 'loading', account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (_state, action: PayloadAction<Account>): SessionState => ({
      status: 'signedIn',
      account: action.payload,
    }),
    sessionClosed(state) {
      state.status = 'signedOut';
    },
    sessionFailed(state) {
      state.status = 'failed';
    },
    accountUpdated(state, action: PayloadAction<Account>) {
      if (state.account?.id !== action.payload.id) return;
      // The introduction can finish offline, before the server knows of it.
      state.account = { ...action.payload, introSeen: action.payload.introSeen || state.account.introSeen };
    },
    accountRemoved(state) {
      state.account = null;
    },
  },
});

export const { accountRemoved, accountUpdated, sessionClosed, sessionFailed, sessionOpened } = sessionSlice.actions;
