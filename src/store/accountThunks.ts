import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { runOperation } from './baseApi';
import type { SessionState } from './sessionSlice';
import { deleteSession } from './sessionThunks';
import type { StoreContext } from './StoreContext';

const SIGN_OUT_TIMEOUT_MS = 3000;

/** These operations cannot be mutations, because `deleteSession` aborts every running endpoint. */
type SessionEndThunk = ThunkAction<
  Promise<{ data?: unknown; error?: unknown }>,
  { session: SessionState },
  StoreContext,
  UnknownAction
>;

export function signOut(): SessionEndThunk {
  return (dispatch, _getState, { session }) =>
    runOperation(async () => {
      // Neither a network error nor a 401, which would close the session first, may prevent the local deletion.
      await session?.http
        .post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS, validateStatus: () => true })
        .catch(() => undefined);
      await dispatch(deleteSession());
    });
}

export function deleteAccount(): SessionEndThunk {
  return (dispatch, _getState, { session }) =>
    runOperation(async () => {
      if (!session) throw new Error('deleteAccount requires an open session');
      await session.http.delete('/me');
      await dispatch(deleteSession());
    });
}
