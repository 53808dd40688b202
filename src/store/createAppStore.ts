import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import type { AppServices } from '@/services/AppServices';

import { baseApi } from './baseApi';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import type { StoreContext } from './StoreContext';
import { syncMiddleware } from './syncMiddleware';
import { syncSlice } from './syncSlice';

// Records stay in SQLite, because AsyncStorage fails near 2 MB on Android.
const rootReducer = combineReducers({
  preferences: persistReducer({ key: 'preferences', storage: AsyncStorage, timeout: 0 }, preferencesSlice.reducer),
  session: persistReducer(
    { key: 'session', storage: AsyncStorage, timeout: 0, whitelist: ['account'] },
    sessionSlice.reducer,
  ),
  sync: syncSlice.reducer,
  [baseApi.reducerPath]: baseApi.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: AppServices): AppStore {
  const context: StoreContext = { services, session: null };
  return configureStore({
    reducer: rootReducer,
    // The development checks walk every cached list on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, syncMiddleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
