import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';

import { AppProviders } from './AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import type { AppServices } from './services/AppServices';
import { createAppStore } from './store/createAppStore';

void preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement {
  const [store] = useState(() => createAppStore(services));

  return (
    <AppProviders services={services} store={store}>
      <AppNavigation />
    </AppProviders>
  );
}
