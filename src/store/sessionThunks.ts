import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { deleteUserData, openUserSession } from '@/services/UserSession';

import { baseApi } from './baseApi';
import { updatePreferences } from './preferencesSlice';
import {
  type Account,
  accountRemoved,
  sessionClosed,
  sessionFailed,
  sessionOpened,
  type SessionState,
} from './sessionSlice';
import type { StoreContext } from './StoreContext';

type SessionThunk = ThunkAction<Promise<void>, { session: SessionState }, StoreContext, UnknownAction>;

/** Stops the session's requests and queues. Its data stays on the phone. */
function closeSession(): SessionThunk {
  return async (dispatch, _getState, context) => {
    const { session } = context;
    context.session = null;
    dispatch(sessionClosed());
    await session?.close();
    await context.services.tokenStorage.deleteToken();
  };
}

function openSession(account: Account, token: string): SessionThunk {
  return async (dispatch, _getState, context) => {
    context.session = await openUserSession(context.services, {
      userId: account.id,
      token,
      onUnauthorized: () => void dispatch(closeSession()),
    });
    dispatch(baseApi.util.resetApiState());
    dispatch(sessionOpened(account));
  };
}

/** Opens the stored session at launch. It needs no network. */
export function loadSession(): SessionThunk {
  return async (dispatch, getState, { services }) => {
    try {
      const { account } = getState().session;
      const token = await services.tokenStorage.getToken();
      // The iOS keychain survives a reinstall, so a token without an account is discarded.
      await dispatch(account && token ? openSession(account, token) : closeSession());
    } catch {
      dispatch(sessionFailed());
    }
  };
}

export function startSession(account: Account, token: string): SessionThunk {
  return async (dispatch, getState, { services }) => {
    if (getState().session.account?.id !== account.id) {
      dispatch(accountRemoved());
      await services.notifications.cancelAllNotifications();
    }
    await dispatch(openSession(account, token));
    // The token is stored last, so that an interruption cannot pair it with the previous account.
    await services.tokenStorage.setToken(token);
    dispatch(updatePreferences({ hasSignedInBefore: true }));
  };
}

/** Closes the session and removes the user's data from this phone. */
export function deleteSession(): SessionThunk {
  return async (dispatch, getState, { services }) => {
    // The account outlives a session that a 401 has already closed.
    const { account } = getState().session;
    if (!account) return;
    await dispatch(closeSession());
    dispatch(accountRemoved());
    dispatch(baseApi.util.resetApiState());
    await services.notifications.cancelAllNotifications();
    await deleteUserData(services, account.id);
  };
}
