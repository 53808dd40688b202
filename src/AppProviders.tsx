import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { Persistor } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import { AppErrorBoundary, OverlayProvider } from './components';
import { getSystemLanguage, i18n } from './i18n';
import { type AppServices, AppServicesContext, useServices } from './services/AppServices';
import type { AppStore } from './store/createAppStore';
import { usePreferences } from './store/hooks';
import { AppThemeProvider, fontAssets } from './theme';

function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance, language } = usePreferences();
  const { setColorScheme } = useServices();
  const locales = useLocales();
  const resolvedLanguage = language === 'system' ? getSystemLanguage(locales) : language;

  useLayoutEffect(() => {
    void i18n.changeLanguage(resolvedLanguage);
  }, [resolvedLanguage]);

  useLayoutEffect(() => {
    setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setColorScheme]);

  return <AppThemeProvider appearance={appearance}>{children}</AppThemeProvider>;
}

interface AppProvidersProps {
  services: AppServices;
  store: AppStore;
  persistor: Persistor;
  children: ReactNode;
}

export function AppProviders({ services, store, persistor, children }: AppProvidersProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppServicesContext value={services}>
      <StoreProvider store={store}>
        <PersistGate persistor={persistor}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PreferencesProvider>
                  <AppErrorBoundary>
                    <OverlayProvider>{children}</OverlayProvider>
                  </AppErrorBoundary>
                </PreferencesProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistGate>
      </StoreProvider>
    </AppServicesContext>
  );
}
