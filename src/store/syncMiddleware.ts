import { isAction, type Middleware, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from './baseApi';
import { sessionOpened } from './sessionSlice';
import type { StoreContext } from './StoreContext';
import { runSync } from './syncThunks';

// Remote mutations count too: a household change or a purchase changes what the server delivers.
const TRIGGER_ACTION_TYPES = [sessionOpened.type, `${baseApi.reducerPath}/executeMutation/fulfilled`];

/** Syncs when a session opens and after each successful mutation. */
export const syncMiddleware: Middleware<object, unknown, ThunkDispatch<unknown, StoreContext, UnknownAction>> =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (isAction(action) && TRIGGER_ACTION_TYPES.includes(action.type)) void dispatch(runSync());
    return result;
  };
