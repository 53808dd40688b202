import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';
import { type Persistor, persistStore } from 'redux-persist';

import { AppProviders } from './AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import type { AppServices } from './services/AppServices';
import { type AppStore, createAppStore } from './store/createAppStore';

void preventAutoHideAsync();

interface PersistedStore {
  store: AppStore;
  persistor: Persistor;
}

// When Android recreates the activity, App mounts again in the same JavaScript runtime. A second store would open a
// second session on the same SQLite connection, and the transactions of the two would interleave.
let persistedStore: PersistedStore | undefined;

function getPersistedStore(services: AppServices): PersistedStore {
  if (!persistedStore) {
    const store = createAppStore(services);
    persistedStore = { store, persistor: persistStore(store) };
  }
  return persistedStore;
}

export function App({ services }: { services: AppServices }): ReactElement {
  const [{ store, persistor }] = useState(() => getPersistedStore(services));

  return (
    <AppProviders services={services} store={store} persistor={persistor}>
      <AppNavigation />
    </AppProviders>
  );
}
