import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InitialState } from '@react-navigation/native';
import { act, cleanupAsync, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { persistStore } from 'redux-persist';

import { AppProviders } from '@/AppProviders';
import { AppNavigation } from '@/navigation/AppNavigation';
import { openUserSession, type UserSession } from '@/services/UserSession';
import { baseApi } from '@/store/baseApi';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import type { Preferences } from '@/store/preferencesSlice';
import type { Account } from '@/store/sessionSlice';
import type { RootStackParamList } from '@/types/navigation';

import { buildAccount } from './builders';
import { createTestServices, type TestServices } from './createTestServices';
import { type RecordSet, storeRecords } from './RecordSet';

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

interface RenderOptions {
  /** Opens above the tabs. A tab is `{ name: 'Tabs', params: { screen } }`. */
  route?: Route;
  account?: Partial<Account>;
  preferences?: Partial<Preferences>;
  /** Stored on the phone as already synced. */
  records?: RecordSet;
  readOnlyPetIds?: string[];
  /** Pass these to configure a stand-in before the launch. */
  services?: TestServices;
  /** Writes other local data before the launch. */
  prepareSession?: (session: UserSession) => Promise<unknown>;
}

export interface RenderedApp {
  services: TestServices;
  store: AppStore;
  user: ReturnType<typeof userEvent.setup>;
  getSession(): UserSession;
}

let runningStore: AppStore | undefined;

function findSession(store: AppStore): UserSession | null {
  return store.dispatch((_dispatch, _getState, context) => context.session);
}

/** Runs the queries, requests and renders that are ready to run. */
export async function flushUpdates(): Promise<void> {
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

async function closeApp(): Promise<void> {
  if (!runningStore) return;
  const store = runningStore;
  runningStore = undefined;
  await cleanupAsync();
  await findSession(store)?.close();
  store.dispatch(baseApi.util.resetApiState());
}

afterEach(async () => {
  await closeApp();
  await AsyncStorage.clear();
});

/** Launches the whole app on what `services` and AsyncStorage hold. A second call is a relaunch. */
export async function launchApp(services = createTestServices(), initialState?: InitialState): Promise<RenderedApp> {
  if (runningStore) await flushUpdates();
  await closeApp();
  // The whole app also renders on its own timers and background tasks, which no test can wrap in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const store = createAppStore(services);
  runningStore = store;
  render(
    <AppProviders services={services} store={store} persistor={persistStore(store)}>
      <AppNavigation initialState={initialState} />
    </AppProviders>,
  );
  await waitFor(() => expect(screen.queryAllByText(/./, { includeHiddenElements: true })).not.toHaveLength(0));
  await flushUpdates();

  function getSession(): UserSession {
    const session = findSession(store);
    if (!session) throw new Error('getSession was called while signed out');
    return session;
  }
  return { services, store, getSession, user: userEvent.setup() };
}

async function persistSlice(key: string, slice: object): Promise<void> {
  const entries = Object.entries(slice).map(([name, value]) => [name, JSON.stringify(value)]);
  await AsyncStorage.setItem(`persist:${key}`, JSON.stringify(Object.fromEntries(entries)));
}

/** Launches the whole app for a signed-in user, with the real store, navigation and SQL, on the fake server. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const { route, records = {}, readOnlyPetIds = [], services = createTestServices() } = options;
  const account = buildAccount(options.account);
  services.server.state.accounts.push(account);
  services.server.state.readOnlyPetIds.push(...readOnlyPetIds);
  await services.tokenStorage.setToken(account.id);
  await persistSlice('session', { account });
  await persistSlice('preferences', options.preferences ?? {});

  const session = await openUserSession(services, { userId: account.id, token: account.id, onUnauthorized: jest.fn() });
  await session.database.runTransaction(async (transaction) => {
    await storeRecords(transaction, records);
    for (const petId of readOnlyPetIds)
      await transaction.runAsync('UPDATE pets SET isReadOnly = 1 WHERE id = ?', [petId]);
  });
  await options.prepareSession?.(session);
  await session.close();

  return launchApp(services, route && { routes: route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route] });
}
