import { type InitialState, NavigationContainer } from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Screen } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useListPetsQuery } from '@/store/petsApi';
import { loadSession } from '@/store/sessionThunks';
import { useAppTheme } from '@/theme';

import { BackgroundTasks } from './BackgroundTasks';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

/** Holds the splash screen until the session and its pets have loaded from the phone's storage. */
export function AppNavigation({ initialState }: { initialState?: InitialState }): ReactElement {
  const { t } = useTranslation();
  const { navigationTheme } = useAppTheme();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.session.status);
  const isSignedIn = status === 'signedIn';
  const pets = useListPetsQuery(undefined, { skip: !isSignedIn });
  const hasFailed = status === 'failed' || pets.isError;
  const isLoading = !hasFailed && (status === 'loading' || (isSignedIn && !pets.currentData));

  useEffect(() => {
    if (status === 'loading') void dispatch(loadSession());
  }, [dispatch, status]);

  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  if (isLoading) return <Screen>{null}</Screen>;
  if (hasFailed) {
    return (
      <Screen>
        <ErrorState message={t('errors.storage')} onRetry={isSignedIn ? pets.refetch : () => dispatch(loadSession())} />
      </Screen>
    );
  }
  return (
    <NavigationContainer theme={navigationTheme} linking={linking} initialState={initialState}>
      <RootNavigator />
      {isSignedIn && <BackgroundTasks />}
    </NavigationContainer>
  );
}
